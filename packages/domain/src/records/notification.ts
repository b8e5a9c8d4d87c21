import * as z from 'zod';
import { inSentence } from '../input/direction';

/** `tasks` is "a task", or "12 tasks". */
const HEADLINES = {
  assigned: (_, __, count) => (count > 1 ? `${count} new tasks for you` : 'New task for you'),
  reassigned_away: (_, tasks, count) =>
    `${count > 1 ? `${tasks} were` : 'A task was'} taken off your list`,
  cancelled: () => 'Task cancelled',
  edited: (_, tasks, count) => `${count > 1 ? `${tasks} were` : 'A task was'} changed`,
  accepted: (name, tasks) => `${name} accepted ${tasks}`,
  declined: (name, tasks) => `${name} declined ${tasks}`,
  completed: (name, tasks) => `${name} completed ${tasks}`,
  paused: (name) => `${name} paused a visit`,
  note: (name) => `${name} added a note`,
  refused: (name) => `Work by ${name} needs your attention`,
} satisfies Record<string, (name: string, tasks: string, count: number) => string>;

export type NotificationKind = keyof typeof HEADLINES;

export const notificationSchema = z.object({
  id: z.string(),
  // Not a closed list: a newer server's kinds get a general headline.
  kind: z.string().describe(`Today one of ${Object.keys(HEADLINES).join(', ')}`),
  taskId: z.string(),
  at: z.string(),
  /** The title as it stood when the notification was written. */
  taskTitle: z.string(),
  byName: z.string(),
  /** Above 1, it stands for that many tasks, of which `taskId` is the first. */
  taskCount: z.number(),
  /** The note or reason. */
  text: z.string().nullable(),
  isRead: z.boolean(),
});
export type Notification = z.infer<typeof notificationSchema>;

export function notificationHeadline({ kind, byName, taskCount }: Notification): string {
  const name = inSentence(byName);
  if (!Object.hasOwn(HEADLINES, kind)) return `News from ${name} about a task`;
  const tasks = taskCount > 1 ? `${taskCount} tasks` : 'a task';
  return HEADLINES[kind as NotificationKind](name, tasks, taskCount);
}

/** Null for a task that has left the reader's list. */
export function taskToOpen({ kind, taskId }: Notification): string | null {
  return kind === 'reassigned_away' ? null : taskId;
}

export const topicSchema = z.enum(['tasks', 'live', 'customers', 'team', 'notifications']);
export type Topic = z.infer<typeof topicSchema>;
