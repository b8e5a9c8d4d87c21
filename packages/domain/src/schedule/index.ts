export * from './due';
export * from './next-job';
export * from './stops';
