import {
  byWorkOrder,
  type Day,
  dueOf,
  groupIntoStops,
  isFolded,
  isOnVisit,
  isWorkOn,
  type LiveTechnician,
  type Stop,
  type Task,
  type WallClock,
} from '@dispatch/domain';
import { counted, formatTime, joinParts } from '@/components/format';
import type { MapPin } from '@/components/map';
import { taskPin } from '@/components/map/task-pin';
import { formatProgress } from '@/components/tasks/stops';

/** Undated work that someone holds can wait, and would only crowd today's map. */
export function isOnMapOf(date: string, task: Task, today: string): boolean {
  const isWaiting = date === today && !task.scheduledFor && task.status === 'unassigned';
  return isWaiting || isWorkOn(date, task, today);
}

export function whenDue(task: Task, today: string): string | null {
  if (dueOf(task, today) === 'overdue') return 'Overdue';
  return task.scheduledTime && formatTime(task.scheduledTime);
}

function captionOf(task: Task, stop: Stop<Task>, today: string): string {
  if (task.status === 'unassigned') {
    const { length } = stop.tasks;
    return joinParts('Unassigned', isFolded(stop) ? counted(length, 'task') : whenDue(task, today));
  }
  if (isFolded(stop)) return joinParts(formatProgress(stop), task.technician?.name);
  // The technician's own pin says who is coming.
  return isOnVisit(task.status) ? '' : joinParts(whenDue(task, today), task.technician?.name);
}

/** The unassigned tasks that a tap on this one's pin assigns: its whole stop, if that is folded. */
export function assignedTogether(id: string, tasks: readonly Task[]): Task[] {
  const stop = groupIntoStops(tasks.filter(({ status }) => status === 'unassigned')).find((each) =>
    each.tasks.some((task) => task.id === id),
  );
  if (!stop) return [];
  return isFolded(stop) ? stop.tasks : stop.tasks.filter((task) => task.id === id);
}

function initialsOf(name: string): string {
  const letters = name.split(/\s+/).map(([first]) => first);
  return letters.slice(0, 2).join('');
}

/** A pin for each of a day's open tasks. Those of one stop lie together, and share a label. */
export function taskPins({ tasks, date }: Day, now: WallClock): MapPin[] {
  const today = now.day;
  return groupIntoStops([...tasks].sort(byWorkOrder(now))).flatMap((stop) => {
    const [first] = stop.tasks;
    // Whose it is still shows where there is no room for a label.
    const shortCaption = first.technician ? initialsOf(first.technician.name) : undefined;
    const pins = stop.tasks
      .filter((task) => isOnMapOf(date, task, today))
      .flatMap((task) => taskPin(task, captionOf(task, stop, today)))
      .map((pin) => (isOnVisit(pin.status) ? pin : { ...pin, shortCaption }));
    const isAssignedAsOne = isFolded(stop) && first.status === 'unassigned';
    // With no choice of its own, the chooser names the customer and the number of tasks.
    return isAssignedAsOne ? pins.slice(0, 1).map(({ choice, ...pin }) => pin) : pins;
  });
}

/** The destinations that the day's tasks lack, because they have yet to load or to catch up. */
export function missingDestinations(rows: readonly LiveTechnician[], pins: MapPin[]): MapPin[] {
  const known = new Set(pins.map(({ id }) => id));
  return rows.flatMap(({ taskId, destination, pinPrecision, status, customerName }) =>
    destination && !known.has(taskId)
      ? {
          id: taskId,
          testID: `job-${taskId}`,
          kind: 'customer',
          position: destination,
          status,
          pinPrecision,
          title: customerName,
        }
      : [],
  );
}
