import { minutesOfDay, wallClockAt } from '../calendar';
import { isOpen } from '../records/status';
import { type Task, USUAL_MINUTES } from '../records/task';
import { HOUR, MINUTE, type Time } from '../time';
import type { Stop } from './stops';

const LATE_FROM_MINUTES = 15;
/** Whoever left the customer longer than this before the time came for another appointment. */
const EARLY_VISIT_MS = HOUR;

type Booked = Pick<Task, 'status' | 'scheduledFor' | 'scheduledTime'>;
type Visited = Booked & Pick<Task, 'lastVisit'>;

function hasArrived({ status, lastVisit }: Visited, bookedAt: Time): boolean {
  if (status === 'on_site' || status === 'completed') return true;
  if (!lastVisit?.arrivedAt || !lastVisit.endedAt) return false;
  return Date.parse(lastVisit.endedAt) >= bookedAt - EARLY_VISIT_MS;
}

/**
 * How late a stop is, given its tasks: null until its time today passed 15 minutes ago, and once
 * somebody has arrived for any of them. An earlier day's work is overdue instead.
 */
export function lateMinutes(
  stopTasks: readonly Visited[],
  nowMs: Time,
  timeZone?: string,
): number | null {
  const task = stopTasks.find(({ status }) => isOpen(status));
  if (!task?.scheduledTime) return null;
  const now = wallClockAt(nowMs, timeZone);
  const minutes = minutesOfDay(now.time) - minutesOfDay(task.scheduledTime);
  if (task.scheduledFor !== now.day || minutes < LATE_FROM_MINUTES) return null;
  return stopTasks.some((each) => hasArrived(each, nowMs - minutes * MINUTE)) ? null : minutes;
}

/** From and to, in minutes since the day's midnight. */
export interface Span {
  start: number;
  end: number;
}

type Planned = Booked & Pick<Task, 'plannedMinutes'>;

/** A stop is one appointment, however many machines it has: the longest of their lengths. */
export function lengthOf(stopTasks: readonly Pick<Task, 'plannedMinutes'>[]): number {
  const longest = Math.max(0, ...stopTasks.map(({ plannedMinutes }) => plannedMinutes ?? 0));
  return longest || USUAL_MINUTES;
}

export function bookedSpan({ tasks }: Stop<Planned>): Span | null {
  if (!tasks[0].scheduledTime) return null;
  const start = minutesOfDay(tasks[0].scheduledTime);
  return { start, end: start + lengthOf(tasks) };
}

export const doOverlap = (a: Span, b: Span): boolean => a.start < b.end && b.start < a.end;

/** The keys of one technician's unfinished stops whose booked times run into each other. */
export function overlappingStops(stops: readonly Stop<Planned>[]): Set<string> {
  const booked = stops.flatMap((stop) => {
    const span = stop.tasks.some(({ status }) => isOpen(status)) && bookedSpan(stop);
    return span ? { ...span, key: stop.key, day: stop.tasks[0].scheduledFor } : [];
  });
  const overlapping = booked.filter((a) =>
    booked.some((b) => a !== b && a.day === b.day && doOverlap(a, b)),
  );
  return new Set(overlapping.map(({ key }) => key));
}
