import { bookAgain, createTasks, moveTasks } from './batches';
import { countTasks, getTask, listEvents, listTasks } from './board';
import { countJobsBefore, getDay, getWeek } from './day';
import { acceptWork, createTask, deleteTask, editTask } from './editor';
import { listRepairs } from './repairs';
import { listUsualTitles } from './usual-titles';
import { listWorkloads } from './workload';

export const taskHandlers = {
  acceptWork,
  bookAgain,
  countJobsBefore,
  countTasks,
  createTask,
  createTasks,
  deleteTask,
  editTask,
  getDay,
  getTask,
  getWeek,
  listEvents,
  listRepairs,
  listTasks,
  listUsualTitles,
  listWorkloads,
  moveTasks,
};
