import * as z from 'zod';
import * as field from '../input/fields';
import { notificationSchema, topicSchema } from '../records/notification';
import { cursor, nextCursor, ok, pageQuery, type Route } from './route';

/** A newer server's topics are skipped. */
const knownTopics = z
  .array(z.string())
  .overwrite((topics) => topics.filter((topic) => topicSchema.safeParse(topic).success))
  .pipe(z.array(topicSchema));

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
      nextCursor,
    }),
  },
  readNotifications: {
    endpoint: 'POST /notifications/read',
    summary: 'Mark a notification and all before it as read',
    access: 'member',
    body: z.strictObject({ throughId: field.id }),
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
