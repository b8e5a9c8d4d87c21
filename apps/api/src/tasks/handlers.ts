import { countTasks, getTask, listEvents, listTasks } from './board';
import { createTask, deleteTask, editTask } from './editor';
import { listWorkloads } from './workload';

export const taskHandlers = {
  countTasks,
  getTask,
  listEvents,
  listTasks,
  createTask,
  deleteTask,
  editTask,
  listWorkloads,
};
