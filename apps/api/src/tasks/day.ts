import { DAY, dayIn, HOUR, VISIT_STATUSES } from '@dispatch/domain';
import type { Handler } from '../context/handler';
import type { Sql } from '../database/database';
import { selectTasks, toTask } from '../rows/task-rows';
import { workloadsOf } from './workload';

const MAX_OF_DAY = 2000;
const MAX_WAITING = 500;
/** No time zone is further than this from UTC. */
const MAX_OFFSET_MS = 14 * HOUR;

async function completedOn(sql: Sql, date: string, timeZone?: string): Promise<number[]> {
  const midnight = Date.parse(date);
  const rows = await sql
    .selectFrom('tasks')
    .select(['seq', 'completedAt'])
    .where('completedAt', '>=', midnight - MAX_OFFSET_MS)
    .where('completedAt', '<', midnight + DAY + MAX_OFFSET_MS)
    .where('scheduledFor', 'is distinct from', date)
    .execute();
  return rows.filter((row) => dayIn(row.completedAt ?? 0, timeZone) === date).map(({ seq }) => seq);
}

async function scheduledOn(sql: Sql, date: string): Promise<number[]> {
  const rows = await sql
    .selectFrom('tasks')
    .select('seq')
    .where('scheduledFor', '=', date)
    .where('status', '<>', 'cancelled')
    .where('deletedAt', 'is', null)
    .orderBy('seq')
    .execute();
  return rows.map(({ seq }) => seq);
}

/** The open tasks of other days that belong in view. Past the limit, those due last are cut. */
async function waitingOn(sql: Sql, date: string, today: string): Promise<number[]> {
  const rows = await sql
    .selectFrom('tasks')
    .select('seq')
    .where('closedAt', 'is', null)
    .where('deletedAt', 'is', null)
    .where('scheduledFor', 'is distinct from', date)
    .where((eb) =>
      eb.or([
        eb('scheduledFor', '<', today),
        eb('scheduledFor', 'is', null),
        eb('status', 'in', ['unassigned', ...VISIT_STATUSES]),
      ]),
    )
    .orderBy((eb) => eb('status', 'in', VISIT_STATUSES), 'desc')
    .orderBy((eb) => eb.fn.coalesce('scheduledFor', eb.val(today)))
    .orderBy('seq')
    .limit(MAX_WAITING + 1)
    .execute();
  return rows.map(({ seq }) => seq);
}

export const getDay: Handler<'getDay'> = ({ db, now }, { query }) =>
  db.snapshot(async (sql) => {
    const { timeZone } = query;
    const today = dayIn(now(), timeZone);
    const date = query.date ?? today;
    const ofDay = [...(await scheduledOn(sql, date)), ...(await completedOn(sql, date, timeZone))];
    const waiting = await waitingOn(sql, date, today);

    const numbers = [...ofDay.slice(0, MAX_OF_DAY), ...waiting.slice(0, MAX_WAITING)];
    const rows =
      numbers.length > 0
        ? await selectTasks(sql).where('tasks.seq', 'in', numbers).orderBy('tasks.seq').execute()
        : [];
    return {
      date,
      today,
      tasks: rows.map(toTask),
      technicians: await workloadsOf(sql, now(), { day: date, timeZone }),
      isTruncated: numbers.length < ofDay.length + waiting.length,
    };
  });
