import { dayRange, MINUTE, type WorkTotals } from '@dispatch/domain';
import type { Handler } from '../context/handler';
import { selectVisits, toVisit } from './read';

/** A visit's minutes belong to the person who spent them, on the day that it began. */
export const listWorkTotals: Handler<'listWorkTotals'> = async ({ db, now }, { query }) => {
  const { start, end } = dayRange(query.from, query.to, query.timeZone);
  const done = await db.sql
    .selectFrom('tasks')
    .select((eb) => ['technicianId', eb.fn.countAll<number>().as('count')])
    .where('completedAt', '>=', start)
    .where('completedAt', '<', end)
    .groupBy('technicianId')
    .execute();
  const rows = await selectVisits(db.sql)
    .where('startedAt', '>=', start)
    .where('startedAt', '<', end)
    .execute();

  const totals = new Map<string, WorkTotals>();
  function totalsOf(technicianId: string): WorkTotals {
    const none = { technicianId, jobsDone: 0, travelMs: 0, onSiteMs: 0, visitsToCheck: 0 };
    const own = totals.get(technicianId) ?? none;
    totals.set(technicianId, own);
    return own;
  }
  for (const { technicianId, count } of done)
    if (technicianId) totalsOf(technicianId).jobsDone = count;
  for (const row of rows) {
    const { travelMinutes, onSiteMinutes, checkReasons } = toVisit(row, now());
    const own = totalsOf(row.technicianId);
    own.travelMs += travelMinutes * MINUTE;
    own.onSiteMs += onSiteMinutes * MINUTE;
    if (checkReasons.length > 0) own.visitsToCheck += 1;
  }
  return { totals: [...totals.values()] };
};
