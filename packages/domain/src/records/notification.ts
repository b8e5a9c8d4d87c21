import * as z from 'zod';
import { fieldChangeSchema } from './event';

const KINDS = [
  'assigned',
  'reassigned_away',
  'cancelled',
  'edited',
  'work_accepted',
  'accepted',
  'declined',
  'completed',
  'paused',
  'note',
  'refused',
] as const;
export type NotificationKind = (typeof KINDS)[number];

/** Work that goes to plan. It is listed and shown as a toast, but not counted on the bell. */
export const ROUTINE_KINDS: readonly NotificationKind[] = ['accepted', 'completed'];

export const notificationSchema = z.object({
  id: z.string(),
  // Not a closed list: a newer server's kinds get a general headline.
  kind: z.string().describe(`Today one of ${KINDS.join(', ')}`),
  taskId: z.string(),
  at: z.string(),
  /** The title as it stood when the notification was written. */
  taskTitle: z.string(),
  byName: z.string(),
  /** Above 1, it stands for that many tasks, of which `taskId` is the first. */
  taskCount: z.number(),
  /** Of the first task. Null on a notification from before release 1.2. */
  customerName: z.string().nullable().default(null),
  hasOtherCustomers: z.boolean().default(false),
  isUrgent: z.boolean().default(false),
  /** What an edit changed on all of its tasks, with the new values only. */
  changes: z.array(fieldChangeSchema).default([]),
  /** The note, reason or resolution. */
  text: z.string().nullable(),
  isRead: z.boolean(),
});
export type Notification = z.infer<typeof notificationSchema>;

/** Null for a task that has left the reader's list. */
export function taskToOpen({ kind, taskId }: Notification): string | null {
  return kind === 'reassigned_away' ? null : taskId;
}

export const topicSchema = z.enum(['tasks', 'live', 'customers', 'team', 'notifications']);
export type Topic = z.infer<typeof topicSchema>;
