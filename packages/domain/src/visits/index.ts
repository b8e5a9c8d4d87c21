export * from './from-steps';
export * from './minutes';
export * from './timeline';
