import * as z from 'zod';
import * as field from '../input/fields';
import { attentionItemSchema, workloadSchema } from '../records/dispatch';
import { eventSchema } from '../records/event';
import { statusSchema } from '../records/status';
import * as task from '../records/task';
import { filter, nextCursor, pageQuery, type Route, searchText } from './route';

const statusList = z
  .string()
  .transform((list) => list.split(',').map((status) => status.trim().toLowerCase()))
  .pipe(z.array(statusSchema));

const taskCountsQuery = z.strictObject({ technicianId: filter(field.id), q: searchText });

const tasksQuery = pageQuery.extend({
  ...taskCountsQuery.shape,
  status: filter(statusList),
  customerId: filter(field.id),
});

const workloadQuery = z.strictObject({
  taskId: filter(field.id),
  day: filter(field.calendarDay),
});

export const taskRoutes = {
  listTasks: {
    endpoint: 'GET /tasks',
    summary: 'Tasks, newest first',
    access: 'member',
    query: tasksQuery,
    reply: z.object({ tasks: z.array(task.taskSchema), nextCursor }),
  },
  countTasks: {
    endpoint: 'GET /tasks/counts',
    summary: 'How many tasks have each status',
    access: 'admin',
    query: taskCountsQuery,
    reply: z.object({ counts: z.record(statusSchema, z.number()) }),
  },
  createTask: {
    endpoint: 'POST /tasks',
    summary: 'Create a task, assigned or not',
    access: 'admin',
    body: task.newTaskInput,
    status: 201,
    reply: task.taskSchema,
  },
  getTask: {
    endpoint: 'GET /tasks/:id',
    summary: 'A task',
    access: 'member',
    reply: task.taskSchema,
  },
  editTask: {
    endpoint: 'PATCH /tasks/:id',
    summary: 'Edit, assign, reassign or clear',
    access: 'admin',
    body: task.taskEditInput,
    reply: task.taskSchema,
  },
  deleteTask: {
    endpoint: 'DELETE /tasks/:id',
    summary: 'Delete an unassigned or cancelled task',
    access: 'admin',
    status: 204,
  },
  listEvents: {
    endpoint: 'GET /tasks/:id/events',
    summary: 'The timeline, oldest first',
    access: 'member',
    reply: z.object({ events: z.array(eventSchema) }),
  },
  listWorkloads: {
    endpoint: 'GET /team/workload',
    summary: 'Active technicians, least busy first',
    access: 'admin',
    query: workloadQuery,
    reply: z.object({ technicians: z.array(workloadSchema) }),
  },
  listAttention: {
    endpoint: 'GET /attention',
    summary: 'What needs an admin, newest first',
    access: 'admin',
    reply: z.object({ items: z.array(attentionItemSchema) }),
  },
  dismissAttention: {
    endpoint: 'DELETE /attention/:id',
    summary: 'Dismiss an entry for every admin',
    access: 'admin',
    status: 204,
  },
} as const satisfies Record<string, Route>;
