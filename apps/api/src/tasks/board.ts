import { dayIn, type Status, STATUSES } from '@dispatch/domain';
import type { SelectQueryBuilder } from 'kysely';
import type { Sql } from '../database/database';
import { containsWords } from '../database/search';
import type { Tables } from '../database/tables';
import type { Call, Handler } from '../context/handler';
import { pageOf, readCursor, seqCursor } from '../foundation/paging';
import { storedCounts } from './counts';
import { loadVisibleTask, selectTasks, toTask } from '../rows/task-rows';
import { timelinesOf } from './timeline';

type Filter = Call<'countTasks'>['query'];

function matching(
  sql: Sql,
  filter: Filter,
  now: number,
): SelectQueryBuilder<Tables, 'tasks', object> {
  let select = sql.selectFrom('tasks').where('deletedAt', 'is', null);
  for (const key of ['technicianId', 'customerId', 'machineId', 'followsTaskId'] as const)
    if (filter[key]) select = select.where(key, '=', filter[key]);
  if (filter.from) select = select.where('scheduledFor', '>=', filter.from);
  if (filter.to) select = select.where('scheduledFor', '<=', filter.to);
  if (filter.due) select = select.where('closedAt', 'is', null);
  if (filter.due === 'undated') select = select.where('scheduledFor', 'is', null);
  if (filter.due === 'overdue')
    select = select.where('scheduledFor', '<', dayIn(now, filter.timeZone));
  if (filter.q) select = select.where(containsWords('search', filter.q));
  return select;
}

export const listTasks: Handler<'listTasks'> = async ({ db, now }, { caller, query }) => {
  let page = matching(db.sql, query, now())
    .select('seq')
    .orderBy('seq', 'desc')
    .limit(query.limit + 1);
  if (caller.role === 'technician') page = page.where('technicianId', '=', caller.id);
  // Naming every status steers SQLite onto the indexes that hold the text and the technician.
  const isNarrowed = query.q || query.technicianId || caller.role === 'technician';
  const statuses = query.status ?? (isNarrowed && !query.customerId ? STATUSES : undefined);
  if (statuses) page = page.where('status', 'in', [...new Set(statuses)]);
  if (query.cursor) page = page.where('seq', '<', readCursor(query.cursor, seqCursor));

  const found = await selectTasks(db.sql)
    .where('tasks.seq', 'in', page)
    .orderBy('tasks.seq', 'desc')
    .execute();
  const { rows, nextCursor } = pageOf(found, query.limit, (row) => row.seq);
  return { tasks: rows.map(toTask), nextCursor };
};

export const countTasks: Handler<'countTasks'> = async ({ db, now }, { query }) => {
  const { technicianId, timeZone, ...others } = query;
  const rows = Object.values(others).some(Boolean)
    ? await matching(db.sql, query, now())
        .select((eb) => ['status', eb.fn.countAll<number>().as('count')])
        .groupBy('status')
        .execute()
    : await storedCounts(db.sql, query.technicianId);
  const counts = Object.fromEntries(STATUSES.map((status) => [status, 0])) as Record<
    Status,
    number
  >;
  for (const { status, count } of rows) counts[status] = count;
  return { counts };
};

export const getTask: Handler<'getTask'> = async ({ db }, { caller, id }) =>
  (await loadVisibleTask(db.sql, caller, id)).task;

export const listEvents: Handler<'listEvents'> = ({ db }, { caller, id }) =>
  db.snapshot(async (sql) => {
    await loadVisibleTask(sql, caller, id);
    return { events: await timelinesOf(sql, caller, [id]) };
  });
