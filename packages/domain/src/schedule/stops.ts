import type { Task } from '../records/task';

export type StopTask = Pick<
  Task,
  'id' | 'customerId' | 'technicianId' | 'scheduledFor' | 'scheduledTime' | 'createdAt' | 'status'
>;

/** A few different jobs each deserve their row. The same job on several machines does not. */
const FOLD_FROM = { sameJob: 3, differentJobs: 6 };

/** The tasks that one technician does at one customer, on one day and at one time. */
export interface Stop<T> {
  key: string;
  tasks: [T, ...T[]];
  doneCount: number;
}

/** With no day, only tasks that were booked together share a stop. A cancelled task stands alone. */
export function stopKeyOf(task: StopTask): string {
  if (task.status === 'cancelled') return task.id;
  const { customerId, technicianId, scheduledFor, scheduledTime, createdAt } = task;
  return `${customerId} ${technicianId} ${scheduledFor ?? createdAt} ${scheduledTime}`;
}

export function isSameStop(a: StopTask, b: StopTask): boolean {
  return a.customerId === b.customerId && stopKeyOf(a) === stopKeyOf(b);
}

/** Each stop takes the place of its first task. Most stops have one. */
export function groupIntoStops<T extends StopTask>(tasks: readonly T[]): Stop<T>[] {
  const stops = new Map<string, Stop<T>>();
  for (const task of tasks) {
    const key = stopKeyOf(task);
    const known = stops.get(key);
    const stop: Stop<T> = known ?? { key, tasks: [task], doneCount: 0 };
    if (known) stop.tasks.push(task);
    if (task.status === 'completed') stop.doneCount += 1;
    stops.set(key, stop);
  }
  return [...stops.values()];
}

/** Whether a list shows the stop as one row, rather than a row for each task. */
export function isFolded({ tasks }: Stop<Pick<Task, 'title'>>): boolean {
  const isSameJob = tasks.every(({ title }) => title === tasks[0].title);
  return tasks.length >= FOLD_FROM[isSameJob ? 'sameJob' : 'differentJobs'];
}
