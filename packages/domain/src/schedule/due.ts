import { isHeld, isOnVisit, isOpen } from '../records/status';
import type { Priority, Task } from '../records/task';

// `today` is the viewer's calendar day, as `scheduledFor` holds it.

export type Scheduled = Pick<
  Task,
  'status' | 'scheduledFor' | 'scheduledTime' | 'priority' | 'number'
>;

const DUE_ORDER = ['overdue', 'today', 'undated', 'later'] as const;
export type Due = (typeof DUE_ORDER)[number];

const URGENCY: Record<Priority, number> = { urgent: 0, normal: 1, low: 2 };
/** Work with no time of its own fills the day after the appointments. */
const NO_TIME = '24:00';

export function dueOf({ scheduledFor }: Pick<Task, 'scheduledFor'>, today: string): Due {
  if (scheduledFor === null) return 'undated';
  if (scheduledFor === today) return 'today';
  return scheduledFor < today ? 'overdue' : 'later';
}

export function isOverdue(task: Pick<Task, 'status' | 'scheduledFor'>, today: string): boolean {
  return isOpen(task.status) && dueOf(task, today) === 'overdue';
}

const compare = (a: string, b: string): number => Number(a > b) - Number(a < b);

/** The order of a day's work: overdue, today by time, undated, then later days. Urgency breaks ties. */
export function byDue(today: string): (a: Scheduled, b: Scheduled) => number {
  const rank = (task: Scheduled): number => DUE_ORDER.indexOf(dueOf(task, today));
  return (a, b) =>
    rank(a) - rank(b) ||
    compare(a.scheduledFor ?? '', b.scheduledFor ?? '') ||
    compare(a.scheduledTime ?? NO_TIME, b.scheduledTime ?? NO_TIME) ||
    URGENCY[a.priority] - URGENCY[b.priority] ||
    a.number - b.number;
}

/** One technician's open tasks in the order in which they will do them, the visit under way first. */
export function inWorkOrder<T extends Scheduled>(tasks: readonly T[], today: string): T[] {
  const due = byDue(today);
  return tasks
    .filter(({ status }) => isHeld(status))
    .sort((a, b) => Number(isOnVisit(b.status)) - Number(isOnVisit(a.status)) || due(a, b));
}
