import type { Task } from '../records/task';
import { dueOf, inWorkOrder, type Scheduled } from '../schedule';

type Job = Scheduled & Pick<Task, 'id' | 'technicianId'>;

/**
 * How many of `tasks` its technician will do first, or null unless it is held and not yet started.
 * For a later day only that day counts, since today's work will be done by then.
 */
export function jobsBefore(task: Job, tasks: readonly Job[], today: string): number | null {
  if (task.status !== 'assigned' && task.status !== 'accepted') return null;
  const isLater = dueOf(task, today) === 'later';
  const others = tasks.filter(
    (other) =>
      other.id !== task.id &&
      other.technicianId === task.technicianId &&
      (!isLater || other.scheduledFor === task.scheduledFor),
  );
  return inWorkOrder([task, ...others], today).indexOf(task);
}
