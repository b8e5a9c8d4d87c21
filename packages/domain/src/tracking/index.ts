export * from './contact';
export * from './fixes';
export * from './geometry';
export * from './sharing';
export * from './thinning';
