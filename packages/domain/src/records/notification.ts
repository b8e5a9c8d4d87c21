import * as z from 'zod';
import { inSentence } from '../input/direction';

export const notificationSchema = z.object({
  id: z.string(),
  kind: z.enum([
    'assigned',
    'reassigned_away',
    'cancelled',
    'accepted',
    'declined',
    'completed',
    'refused',
  ]),
  taskId: z.string(),
  at: z.string(),
  /** The title as it stood when the notification was written. */
  taskTitle: z.string(),
  byName: z.string(),
});
export type Notification = z.infer<typeof notificationSchema>;
export type NotificationKind = Notification['kind'];

const HEADLINES: Record<NotificationKind, (byName: string) => string> = {
  assigned: () => 'New task for you',
  reassigned_away: () => 'A task was taken off your list',
  cancelled: () => 'Task cancelled',
  accepted: (byName) => `${byName} accepted a task`,
  declined: (byName) => `${byName} declined a task`,
  completed: (byName) => `${byName} completed a task`,
  refused: (byName) => `Work by ${byName} needs your attention`,
};

export function notificationHeadline({ kind, byName }: Notification): string {
  return HEADLINES[kind](inSentence(byName));
}

export const topicSchema = z.enum(['tasks', 'live', 'customers', 'team', 'notifications']);
export type Topic = z.infer<typeof topicSchema>;
