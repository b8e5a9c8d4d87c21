export * from './arrival';
export * from './jobs-before';
