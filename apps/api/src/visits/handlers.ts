import { exportTasks } from './export';
import { listVisits } from './read';
import { listWorkTotals } from './totals';

export const visitHandlers = { exportTasks, listVisits, listWorkTotals };
