import {
  dayIn,
  HELD_STATUSES,
  HOUR,
  instantOrNull,
  isInFuture,
  isStale,
  type Position,
  pinFor,
  positionOf,
  type Workload,
} from '@dispatch/domain';
import type { Sql } from '../database/database';
import { PLACE } from '../rows/task-rows';

/** The longest calendar day, on which the clocks go back. */
const LONGEST_DAY_MS = 25 * HOUR;

export type Whereabouts = Position & Omit<NonNullable<Workload['distance']>, 'metres'>;

/**
 * Where each technician is best placed, by id: at the live position, or else at the job of today's
 * latest visit, or else at the last job that they hold for today.
 */
export async function whereaboutsOf(
  sql: Sql,
  now: number,
  timeZone: string | undefined,
): Promise<Map<string, Whereabouts>> {
  const today = dayIn(now, timeZone);
  const jobs = sql
    .selectFrom('tasks')
    .innerJoin('customers', 'customers.id', 'tasks.customerId')
    .select(['customers.name as customerName', ...PLACE]);
  const planned = await jobs
    .select('technicianId')
    .where('scheduledFor', '=', today)
    .where('status', 'in', HELD_STATUSES)
    .orderBy((eb) => eb.fn.coalesce('scheduledTime', eb.val('')))
    .orderBy('tasks.seq')
    .execute();
  const visited = await jobs
    .innerJoin('visits', 'visits.taskId', 'tasks.id')
    .select(['visits.technicianId', 'startedAt'])
    .where('startedAt', '>', now - LONGEST_DAY_MS)
    .orderBy('startedAt')
    .orderBy('visits.seq')
    .execute();
  const live = await sql
    .selectFrom('visits')
    .select(['technicianId', 'lat', 'lon', 'lastSeenAt'])
    .where('endedAt', 'is', null)
    .execute();

  // Each source replaces the less certain ones before it.
  const places = new Map<string, Whereabouts>();
  const atJobs = [
    ...planned.map((job) => ({ ...job, startedAt: null })),
    ...visited.filter(({ startedAt }) => dayIn(startedAt, timeZone) === today),
  ];
  for (const { technicianId, customerName, startedAt, ...job } of atJobs) {
    const pin = pinFor('distance', job);
    if (technicianId && pin)
      places.set(technicianId, {
        ...pin,
        source: 'job',
        at: instantOrNull(startedAt),
        customerName,
      });
  }
  for (const { technicianId, lastSeenAt, ...visit } of live) {
    const position = positionOf(visit);
    if (!position || lastSeenAt === null) continue;
    if (isStale(lastSeenAt, now) || isInFuture(lastSeenAt, now)) continue;
    const at = instantOrNull(lastSeenAt);
    places.set(technicianId, { ...position, source: 'live', at, customerName: null });
  }
  return places;
}
