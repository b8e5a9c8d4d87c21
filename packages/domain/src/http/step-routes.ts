import * as z from 'zod';
import * as field from '../input/fields';
import { LIMITS } from '../limits';
import { eventSchema } from '../records/event';
import {
  knownMark,
  lostTaskInput,
  noteInput,
  restoreNoticeSchema,
  TAG_LENGTH,
  transitionInput,
} from '../records/step';
import { taskSchema } from '../records/task';
import { count, ok, type Route } from './route';

const workQuery = z.strictObject({ history: count(LIMITS.history) });

/** Names the server's history so far. A step's reply has it if the step gave `knownMark`. */
const historyMark = z.string().nullable();
const MAX_TAGS = 20_000;
const ids = z.array(field.id).max(LIMITS.page.max);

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
  syncWork: {
    endpoint: 'POST /me/work',
    summary: 'The part of your work that differs from the copies that you have',
    access: 'technician',
    body: z.object({
      tags: z
        .string()
        .max(MAX_TAGS * TAG_LENGTH)
        .refine(({ length }) => length % TAG_LENGTH === 0, 'Join whole tags')
        .default(''),
      /** Stands for the tags, which are then left out. */
      listId: field.text(LIMITS.name).nullish(),
      history: count(LIMITS.history),
      knownMark,
    }),
    reply: z.object({
      changed: z.array(
        z.object({ tag: z.string(), task: taskSchema, events: z.array(eventSchema) }),
      ),
      /** Names the tags that the caller now has. Null: the one given is unknown, so send the tags. */
      listId: z.string().nullable(),
      staleTags: z.array(z.string()),
      now: z.string(),
      hasOlderHistory: z.boolean(),
      historyMark,
    }),
  },
  confirmSeen: {
    endpoint: 'POST /me/seen',
    summary: 'Confirm that these versions of your tasks are on the phone',
    access: 'technician',
    body: z.object({
      tasks: z
        .array(z.object({ id: field.id, version: field.version, assignmentId: field.id.nullish() }))
        .max(LIMITS.page.max),
    }),
    reply: ok,
  },
  transition: {
    endpoint: 'POST /tasks/:id/transition',
    summary: 'Move a task to another status',
    access: 'member',
    body: transitionInput,
    reply: z.object({
      task: taskSchema.nullable(),
      event: eventSchema,
      historyMark: historyMark.optional(),
    }),
  },
  addNote: {
    endpoint: 'POST /tasks/:id/notes',
    summary: 'Add a work note',
    access: 'member',
    body: noteInput,
    reply: z.object({ event: eventSchema, historyMark: historyMark.optional() }),
  },
  reportRestore: {
    endpoint: 'POST /me/restore',
    summary: 'Which of these steps, tasks and accounts a restore has lost',
    access: 'technician',
    body: z.object({ stepIds: ids, taskIds: ids, userIds: ids.optional() }),
    reply: z.object({
      lostStepIds: z.array(z.string()),
      lostTaskIds: z.array(z.string()),
      lostUserIds: z.array(z.string()).optional(),
      historyMark,
    }),
  },
  recoverTask: {
    endpoint: 'POST /me/lost-tasks',
    summary: 'Hand in a task that a confirmed restore lost, so that your steps on it can be kept',
    access: 'technician',
    body: lostTaskInput,
    reply: ok,
  },
  getRestoreNotice: {
    endpoint: 'GET /restore-notice',
    summary: 'Whether phones have noticed a restore',
    access: 'admin',
    reply: z.object({
      notice: restoreNoticeSchema.nullable(),
      /** Given from when a restore is confirmed until the notice is dismissed. */
      confirmedAt: z.string().optional(),
    }),
  },
  confirmRestore: {
    endpoint: 'POST /restore-notice/confirm',
    summary: 'Confirm a restore: end all other sign-ins, skip task numbers and take lost tasks',
    access: 'admin',
    status: 204,
  },
  dismissRestoreNotice: {
    endpoint: 'DELETE /restore-notice',
    summary: 'Dismiss the notice of a restore for all admins',
    access: 'admin',
    status: 204,
  },
} as const satisfies Record<string, Route>;
