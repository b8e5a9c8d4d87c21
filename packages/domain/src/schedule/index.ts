export * from './appointments';
export * from './due';
export * from './next-job';
export * from './order';
export * from './stops';
