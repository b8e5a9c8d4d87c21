import { isOnVisit, isOpen } from '../records/status';
import type { Task } from '../records/task';

// `today` is the shop's calendar day, as `scheduledFor` holds it.

type Dated = Pick<Task, 'status' | 'scheduledFor'>;

export type Due = 'overdue' | 'today' | 'undated' | 'later';

export function dueOf({ scheduledFor }: Pick<Task, 'scheduledFor'>, today: string): Due {
  if (scheduledFor === null) return 'undated';
  if (scheduledFor === today) return 'today';
  return scheduledFor < today ? 'overdue' : 'later';
}

export function isUrgent({ priority, status }: Pick<Task, 'priority' | 'status'>): boolean {
  return priority === 'urgent' && isOpen(status);
}

export function isOverdue(task: Dated, today: string): boolean {
  return isOpen(task.status) && dueOf(task, today) === 'overdue';
}

/** A day's open work is what is booked for it. Today's includes what is overdue or under way. */
export function isWorkOn(date: string, task: Dated, today: string): boolean {
  if (!isOpen(task.status)) return false;
  if (task.scheduledFor === date) return true;
  return date === today && (isOverdue(task, today) || isOnVisit(task.status));
}
