import * as z from 'zod';
import * as field from '../input/fields';
import { LIMITS } from '../limits';
import { eventSchema } from '../records/event';
import { noteInput, transitionInput } from '../records/step';
import { taskSchema } from '../records/task';
import { count, ok, type Route } from './route';

const workQuery = z.strictObject({ history: count(LIMITS.history) });

export const stepRoutes = {
  myWork: {
    endpoint: 'GET /me/work',
    summary: 'One snapshot of your open tasks and latest closed ones, with timelines',
    access: 'technician',
    query: workQuery,
    reply: z.object({
      tasks: z.array(taskSchema),
      events: z.array(eventSchema),
      hasOlderHistory: z.boolean(),
    }),
  },
  confirmSeen: {
    endpoint: 'POST /me/seen',
    summary: 'Confirm that these versions of your tasks are on the phone',
    access: 'technician',
    body: z.object({
      tasks: z.array(z.object({ id: field.id, version: field.version })).max(LIMITS.page.max),
    }),
    reply: ok,
  },
  transition: {
    endpoint: 'POST /tasks/:id/transition',
    summary: 'Move a task to another status',
    access: 'member',
    body: transitionInput,
    reply: z.object({ task: taskSchema.nullable(), event: eventSchema }),
  },
  addNote: {
    endpoint: 'POST /tasks/:id/notes',
    summary: 'Add a work note',
    access: 'member',
    body: noteInput,
    reply: z.object({ event: eventSchema }),
  },
} as const satisfies Record<string, Route>;
