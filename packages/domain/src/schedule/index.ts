export * from './due';
export * from './stops';
