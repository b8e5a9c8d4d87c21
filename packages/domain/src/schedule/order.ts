import type { WallClock } from '../calendar';
import { isHeld, isOnVisit, isOpen } from '../records/status';
import type { Priority, Task } from '../records/task';
import { dueOf } from './due';

export type Scheduled = Pick<
  Task,
  'status' | 'scheduledFor' | 'scheduledTime' | 'priority' | 'number'
>;

const RANKS = ['visit', 'urgent', 'overdue', 'today', 'undated', 'later'] as const;
const URGENCY: Record<Priority, number> = { urgent: 0, normal: 1, low: 2 };
const [DAY_START, DAY_END, NO_DATE] = ['', '24:00', '9999'];

/** Urgent work that cannot wait. Work that was promised for a later day or hour keeps it. */
export function isUrgentNow(task: Scheduled, now: WallClock): boolean {
  if (task.priority !== 'urgent' || !isOpen(task.status)) return false;
  const due = dueOf(task, now.day);
  return due === 'today' ? (task.scheduledTime ?? DAY_START) <= now.time : due !== 'later';
}

function rankOf(task: Scheduled, now: WallClock): number {
  if (isOnVisit(task.status)) return RANKS.indexOf('visit');
  return RANKS.indexOf(isUrgentNow(task, now) ? 'urgent' : dueOf(task, now.day));
}

/** With no time of its own, urgent work opens its day, and other work follows the appointments. */
const timeOf = ({ scheduledTime, priority }: Scheduled): string =>
  scheduledTime ?? (priority === 'urgent' ? DAY_START : DAY_END);

const compare = (a: string, b: string): number => Number(a > b) - Number(a < b);

/**
 * The order of a day: the visit under way, urgent work that is due, overdue work, then by time,
 * any time and no date. Later days follow.
 */
export function byWorkOrder(now: WallClock): (a: Scheduled, b: Scheduled) => number {
  return (a, b) =>
    rankOf(a, now) - rankOf(b, now) ||
    compare(a.scheduledFor ?? NO_DATE, b.scheduledFor ?? NO_DATE) ||
    compare(timeOf(a), timeOf(b)) ||
    URGENCY[a.priority] - URGENCY[b.priority] ||
    a.number - b.number;
}

/** The held tasks, in the order in which their technician will do them. */
export function inWorkOrder<T extends Scheduled>(tasks: readonly T[], now: WallClock): T[] {
  return tasks.filter(({ status }) => isHeld(status)).sort(byWorkOrder(now));
}
