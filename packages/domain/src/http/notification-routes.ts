import * as z from 'zod';
import { notificationSchema, topicSchema } from '../records/notification';
import { cursor, nextCursor, pageQuery, type Route } from './route';

const changesQuery = z.strictObject({ after: cursor });

export const notificationRoutes = {
  listNotifications: {
    endpoint: 'GET /notifications',
    summary: 'Your inbox, newest first',
    access: 'member',
    query: pageQuery,
    reply: z.object({ notifications: z.array(notificationSchema), nextCursor }),
  },
  waitForChanges: {
    endpoint: 'GET /changes',
    summary: 'Wait up to 25 s for a change in your scope; without `after`, answers at once',
    access: 'member',
    query: changesQuery,
    reply: z.object({ cursor: z.string(), topics: z.array(topicSchema) }),
  },
} as const satisfies Record<string, Route>;
