export * from '../../../cards/task-content';
