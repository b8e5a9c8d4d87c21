import {
  DAY,
  dayIn,
  HOUR,
  MINUTE,
  type Time,
  TRACKING_LIMIT_MS,
  type WorkTotals,
} from '@dispatch/domain';
import type { Handler } from '../context/handler';
import { visitsBegun } from './visits';

/** Every time zone is a whole number of quarter hours from UTC, and at most 14 hours ahead. */
function startOfDay(utcMidnight: Time, timeZone: string | undefined): Time {
  const day = dayIn(utcMidnight, 'UTC');
  let time = utcMidnight - 14 * HOUR;
  while (dayIn(time, timeZone) < day) time += 15 * MINUTE;
  return time;
}

/**
 * Time is counted by visit, so it goes to the person who spent it, also when the job was paused,
 * cancelled or finished by someone else.
 */
export const listWorkTotals: Handler<'listWorkTotals'> = async ({ db, now }, { query }) => {
  const start = startOfDay(Date.parse(query.from), query.timeZone);
  const end = startOfDay(Date.parse(query.to) + DAY, query.timeZone);
  const done = await db.sql
    .selectFrom('tasks')
    .select((eb) => ['technicianId', eb.fn.countAll<number>().as('count')])
    .where('completedAt', '>=', start)
    .where('completedAt', '<', end)
    .groupBy('technicianId')
    .execute();
  const visits = await visitsBegun(db.sql, start, end);

  const totals = new Map<string, WorkTotals>();
  function totalsOf(technicianId: string): WorkTotals {
    const own = totals.get(technicianId) ?? { technicianId, jobsDone: 0, travelMs: 0, onSiteMs: 0 };
    totals.set(technicianId, own);
    return own;
  }
  for (const { technicianId, count } of done)
    if (technicianId) totalsOf(technicianId).jobsDone = count;
  for (const { technicianId, startedAt, arrivedAt, endedAt } of visits) {
    // A visit that was left open over a weekend counts only for as long as it was tracked.
    const lengthMs = Math.max(0, Math.min((endedAt ?? now()) - startedAt, TRACKING_LIMIT_MS));
    // An arrival after this visit's end belongs to a later one.
    const travelMs = Math.min((arrivedAt ?? Infinity) - startedAt, lengthMs);
    totalsOf(technicianId).travelMs += travelMs;
    totalsOf(technicianId).onSiteMs += lengthMs - travelMs;
  }
  return { totals: [...totals.values()] };
};
