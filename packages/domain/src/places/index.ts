export type { PositionReading } from './coordinates';
export * from './read-position';
export * from './shop-area';
export * from './arrival';
