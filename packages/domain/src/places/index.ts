export type { PositionReading } from './coordinates';
export * from './precision';
export * from './read-position';
export * from './shop-area';
export * from './arrival';
