export * from './contact';
export * from './fixes';
export * from './sharing';
export * from './thinning';
