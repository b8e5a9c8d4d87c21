export { bookAgain, createTasks, moveTasks } from './batches';
export { countTasks, getTask, listEvents, listTasks } from './board';
export { countJobsBefore, getDay, getWeek } from './day';
export { acceptWork, createTask, deleteTask, editTask } from './editor';
export { listRepairs } from './repairs';
export { listUsualTitles } from './usual-titles';
export { listWorkloads } from './workload';
