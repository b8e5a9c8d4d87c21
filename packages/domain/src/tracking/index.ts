export * from './contact';
export * from './fixes';
export * from './progress';
export * from './prompts';
export * from './sharing';
export * from './thinning';
export * from './trail';
