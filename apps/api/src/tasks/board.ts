import { type Status, STATUSES } from '@dispatch/domain';
import type { SelectQueryBuilder } from 'kysely';
import type { Sql } from '../database/database';
import { containsWords } from '../database/search';
import type { Tables } from '../database/tables';
import type { Handler } from '../context/handler';
import { pageOf, readCursor, seqCursor } from '../foundation/paging';
import { storedCounts } from './counts';
import { loadVisibleTask, selectTasks, toTask } from '../rows/task-rows';
import { timelinesOf } from './timeline';

type Filter = Partial<Record<'technicianId' | 'customerId' | 'q', string>>;

function matching(sql: Sql, filter: Filter): SelectQueryBuilder<Tables, 'tasks', object> {
  let select = sql.selectFrom('tasks').where('deletedAt', 'is', null);
  if (filter.technicianId) select = select.where('technicianId', '=', filter.technicianId);
  if (filter.customerId) select = select.where('customerId', '=', filter.customerId);
  if (filter.q) select = select.where(containsWords('search', filter.q));
  return select;
}

export const listTasks: Handler<'listTasks'> = async ({ db }, { caller, query }) => {
  let page = matching(db.sql, query)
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

export const countTasks: Handler<'countTasks'> = async ({ db }, { query }) => {
  const rows = query.q
    ? await matching(db.sql, query)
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
