import * as z from 'zod';
import * as field from '../input/fields';
import { notificationSchema, topicSchema } from '../records/notification';
import { BATCH_LIMITS } from '../records/task';
import { cursor, nextCursor, ok, pageQuery, type Route } from './route';

/** A newer server's topics are skipped. */
const knownTopics = z
  .array(z.string())
  .overwrite((topics) => topics.filter((topic) => topicSchema.safeParse(topic).success))
  .pipe(z.array(topicSchema));

const TOO_MANY = `Give 1 to ${BATCH_LIMITS.creation} ids`;
const ids = z.array(field.id, TOO_MANY).min(1, TOO_MANY).max(BATCH_LIMITS.creation, TOO_MANY);

const changesQuery = z.strictObject({ after: cursor });

export const notificationRoutes = {
  listNotifications: {
    endpoint: 'GET /notifications',
    summary: 'Your inbox, newest first',
    access: 'member',
    query: pageQuery,
    reply: z.object({
      notifications: z.array(notificationSchema),
      unreadCount: z.number(),
      /** The unread ones that are not routine. */
      bellCount: z.number().default(0),
      nextCursor,
    }),
  },
  readNotifications: {
    endpoint: 'POST /notifications/read',
    summary: 'Mark notifications as read: these ids, or one and all before it',
    access: 'member',
    body: z
      .strictObject({ throughId: field.id.optional(), ids: ids.optional() })
      .refine((body) => !body.throughId !== !body.ids, {
        path: ['throughId'],
        error: 'Give either throughId or ids',
      }),
    reply: ok,
  },
  listUnreadNotes: {
    endpoint: 'GET /unread-notes',
    summary: 'The notes by others that you have not marked as read',
    access: 'admin',
    reply: z.object({ notes: z.array(z.object({ id: z.string(), taskId: z.string() })) }),
  },
  readNotes: {
    endpoint: 'POST /unread-notes/read',
    summary: 'Mark notes as read',
    access: 'admin',
    body: z.strictObject({ ids }),
    reply: ok,
  },
  waitForChanges: {
    endpoint: 'GET /changes',
    summary: 'Wait up to 25 s for a change in your scope; without `after`, answers at once',
    access: 'member',
    query: changesQuery,
    reply: z.object({ cursor: z.string(), topics: knownTopics }),
  },
} as const satisfies Record<string, Route>;
