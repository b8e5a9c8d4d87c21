export * from './durations';
export * from './edit-rules';
export * from './edits';
export * from './paper-view';
export * from './receipt';
export * from './refused-work';
export * from './rules';
export * from './step-fit';
