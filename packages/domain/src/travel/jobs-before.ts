import type { WallClock } from '../calendar';
import { dueOf, groupIntoStops, inWorkOrder, type Scheduled, type StopTask } from '../schedule';

type Job = Scheduled & StopTask;

/**
 * How many stops among `tasks` its technician will make first, or null unless it is held and not
 * yet started. For a later day only that day counts, since today's work will be done by then.
 */
export function jobsBefore(task: Job, tasks: readonly Job[], now: WallClock): number | null {
  if (task.status !== 'assigned' && task.status !== 'accepted') return null;
  const isLater = dueOf(task, now.day) === 'later';
  const others = tasks.filter(
    (other) =>
      other.id !== task.id &&
      other.technicianId === task.technicianId &&
      (!isLater || other.scheduledFor === task.scheduledFor),
  );
  const stops = groupIntoStops(inWorkOrder([task, ...others], now));
  return stops.findIndex((stop) => stop.tasks.includes(task));
}
