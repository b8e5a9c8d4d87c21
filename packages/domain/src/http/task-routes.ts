import * as z from 'zod';
import * as field from '../input/fields';
import { LIMITS } from '../limits';
import {
  attentionItemSchema,
  daySchema,
  refusedTaskSchema,
  repairSchema,
  workloadSchema,
} from '../records/dispatch';
import { eventSchema } from '../records/event';
import { statusSchema } from '../records/status';
import * as task from '../records/task';
import { count, filter, nextCursor, pageQuery, type Route, searchText } from './route';

const statusList = z
  .string()
  .transform((list) => list.split(',').map((status) => status.trim().toLowerCase()))
  .pipe(z.array(statusSchema));

/** Says where "today" is, in place of the shop's own zone. */
const zoneQuery = z.strictObject({ timeZone: filter(field.timeZone) });

const taskCountsQuery = zoneQuery.extend({
  technicianId: filter(field.id),
  q: searchText,
  customerId: filter(field.id),
  machineId: filter(field.id),
  followsTaskId: filter(field.id),
  from: filter(field.calendarDay),
  to: filter(field.calendarDay),
  due: filter(
    z.enum(['open', 'overdue', 'undated', 'paused'], 'Give open, overdue, undated or paused'),
  ),
});

const tasksQuery = pageQuery.extend({ ...taskCountsQuery.shape, status: filter(statusList) });

const workloadQuery = zoneQuery.extend({
  taskId: filter(field.id),
  customerId: filter(field.id),
  day: filter(field.calendarDay),
});

const repairsQuery = z.strictObject({
  machineId: filter(field.id),
  limit: count({ default: 3, max: LIMITS.page.max }),
});

const tasks = z.array(task.taskSchema);
const refused = z.array(refusedTaskSchema);

export const taskRoutes = {
  listTasks: {
    endpoint: 'GET /tasks',
    summary: 'Tasks, newest first',
    access: 'member',
    query: tasksQuery,
    reply: z.object({ tasks, nextCursor }),
    sendsDeltas: true,
  },
  countTasks: {
    endpoint: 'GET /tasks/counts',
    summary: 'How many tasks have each status',
    access: 'admin',
    query: taskCountsQuery,
    reply: z.object({ counts: z.record(statusSchema, z.number()) }),
  },
  getDay: {
    endpoint: 'GET /tasks/day',
    summary: "A day's tasks and technicians, with overdue, undated and unassigned work",
    access: 'admin',
    query: zoneQuery.extend({ date: filter(field.calendarDay) }),
    reply: daySchema,
    sendsDeltas: true,
  },
  getWeek: {
    endpoint: 'GET /tasks/week',
    summary: 'How many stops each of seven days has',
    access: 'admin',
    query: zoneQuery.extend({ from: filter(field.scheduledDay) }),
    reply: z.object({
      days: z.array(z.object({ date: z.string(), stops: z.number(), unassigned: z.number() })),
    }),
  },
  createTask: {
    endpoint: 'POST /tasks',
    summary: 'Create a task, assigned or not',
    access: 'admin',
    body: task.newTaskInput,
    status: 201,
    reply: task.taskSchema,
  },
  createTasks: {
    endpoint: 'POST /tasks/batch',
    summary: 'Create up to 500 tasks, all or none',
    access: 'admin',
    body: task.newTasksInput,
    status: 201,
    reply: z.object({ tasks }),
  },
  moveTasks: {
    endpoint: 'POST /tasks/move',
    summary: 'Move up to 200 tasks to a technician, a day or a time',
    access: 'admin',
    body: task.moveInput,
    reply: z.object({ moved: tasks, refused }),
  },
  bookAgain: {
    endpoint: 'POST /tasks/book-again',
    summary: 'Make linked copies of up to 200 tasks',
    access: 'admin',
    body: task.bookAgainInput,
    reply: z.object({ booked: tasks, refused }),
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
  acceptWork: {
    endpoint: 'POST /tasks/:id/accept-work',
    summary: 'Complete a task from a refused completion',
    access: 'admin',
    body: task.acceptWorkInput,
    reply: task.taskSchema,
  },
  listUsualTitles: {
    endpoint: 'GET /tasks/titles',
    summary: 'The titles that recent tasks of several customers share, the commonest first',
    access: 'admin',
    reply: z.object({ titles: z.array(task.taskSchema.pick({ title: true, type: true })) }),
  },
  listRepairs: {
    endpoint: 'GET /customers/:id/repairs',
    summary: "The latest completed tasks of each of a customer's machines",
    access: 'admin',
    query: repairsQuery,
    reply: z.object({ repairs: z.array(repairSchema) }),
  },
  listEvents: {
    endpoint: 'GET /tasks/:id/events',
    summary: 'The timeline, oldest first',
    access: 'member',
    reply: z.object({ events: z.array(eventSchema) }),
  },
  countJobsBefore: {
    endpoint: 'GET /tasks/:id/jobs-before',
    summary: 'How many stops its technician makes first, or null unless it is waiting for them',
    access: 'admin',
    query: zoneQuery,
    reply: z.object({ count: z.number().nullable() }),
  },
  listWorkloads: {
    endpoint: 'GET /team/workload',
    summary: 'Active technicians, least busy first and away last',
    access: 'admin',
    query: workloadQuery,
    reply: z.object({ technicians: z.array(workloadSchema) }),
  },
  listAttention: {
    endpoint: 'GET /attention',
    summary: 'The 200 weightiest tasks and stops that need an admin, newest first',
    access: 'admin',
    query: zoneQuery,
    reply: z.object({ items: z.array(attentionItemSchema), total: z.number() }),
    sendsDeltas: true,
  },
  dismissAttention: {
    endpoint: 'DELETE /attention/:id',
    summary: 'Dismiss an entry for every admin',
    access: 'admin',
    query: zoneQuery,
    status: 204,
  },
} as const satisfies Record<string, Route>;
