export { exportTasks } from './export';
export { listVisits } from './read';
export { listWorkTotals } from './totals';
