export * from './durations';
export * from './edits';
export * from './rules';
