import { type Actor, dayIn, OPEN_STATUSES, type Status, STATUSES } from '@dispatch/domain';
import type { Context } from '../context/context';
import type { Call, Handler } from '../context/handler';
import { filteredTasks, type TaskFilter } from '../search/task-filter';
import { pageOf, readCursor, seqCursor } from '../foundation/paging';
import { loadVisibleTask, selectTasks, toTask } from '../rows/task-rows';
import { storedCounts } from './counts';
import { timelinesOf } from './timeline';

type CountsQuery = Call<'countTasks'>['query'];
type ListQuery = Call<'listTasks'>['query'];
type Page = Awaited<ReturnType<Handler<'listTasks'>>>;

function filterOf(query: CountsQuery & { status?: Status[] }, now: number): TaskFilter {
  const { status, technicianId, customerId, machineId, followsTaskId, from, to, due } = query;
  return {
    statuses: due ? OPEN_STATUSES.filter((open) => status?.includes(open) ?? true) : status,
    technicianId,
    customerId,
    machineId,
    followsTaskId,
    isUndated: due === 'undated',
    from,
    to,
    before: due === 'overdue' ? dayIn(now, query.timeZone) : undefined,
  };
}

/** Null when a technician asks for another's tasks. */
function withinScope(filter: TaskFilter, { id, role }: Actor): TaskFilter | null {
  if (role === 'admin') return filter;
  return (filter.technicianId ?? id) === id ? { ...filter, technicianId: id } : null;
}

async function filteredPage(
  { db }: Context,
  filter: TaskFilter,
  limit: number,
  before?: number,
): Promise<Page> {
  // Naming every status steers SQLite onto the index that holds the technician.
  const statuses = filter.statuses ?? (filter.technicianId ? STATUSES : undefined);
  let page = filteredTasks(db.sql, { ...filter, statuses })
    .select('seq')
    .orderBy('seq', 'desc')
    .limit(limit + 1);
  if (before) page = page.where('seq', '<', before);
  const found = await selectTasks(db.sql)
    .where('tasks.seq', 'in', page)
    .orderBy('tasks.seq', 'desc')
    .execute();
  const { rows, nextCursor } = pageOf(found, limit, (row) => row.seq);
  return { tasks: rows.map(toTask), nextCursor };
}

/** The task whose number was typed leads the first page. */
async function searchedPage(
  { db, taskSearch }: Context,
  filter: TaskFilter,
  { q, limit }: Pick<ListQuery, 'limit'> & { q: string },
  before?: number,
): Promise<Page> {
  const index = await taskSearch.currentIndex();
  const numbered = before ? null : index.numbered(q, filter);
  const matches = [...(numbered ? [numbered] : []), ...index.page(q, filter, limit + 1, before)];
  const { rows: numbers, nextCursor } = pageOf(matches, limit, (number) =>
    number === numbered ? (matches[1] ?? 0) + 1 : number,
  );
  if (numbers.length === 0) return { tasks: [], nextCursor };

  const rows = await selectTasks(db.sql)
    .where('tasks.seq', 'in', numbers)
    .where('tasks.deletedAt', 'is', null)
    .execute();
  const tasks = rows
    // A task may have changed hands since the index was read.
    .filter(({ technicianId }) => technicianId === (filter.technicianId ?? technicianId))
    .sort((a, b) => numbers.indexOf(a.seq) - numbers.indexOf(b.seq));
  return { tasks: tasks.map(toTask), nextCursor };
}

export const listTasks: Handler<'listTasks'> = async (context, { caller, query }) => {
  const { q, limit, cursor } = query;
  const before = cursor ? readCursor(cursor, seqCursor) : undefined;
  const filter = withinScope(filterOf(query, context.now()), caller);
  if (!filter) return { tasks: [], nextCursor: null };
  return q
    ? searchedPage(context, filter, { q, limit }, before)
    : filteredPage(context, filter, limit, before);
};

async function countByStatus(
  { db, taskSearch, now }: Context,
  query: CountsQuery,
): Promise<{ status: Status; count: number }[]> {
  const { technicianId, timeZone, ...narrower } = query;
  if (!Object.values(narrower).some(Boolean)) return storedCounts(db.sql, technicianId);
  const filter = filterOf(query, now());
  if (query.q) return (await taskSearch.currentIndex()).count(query.q, filter);
  return filteredTasks(db.sql, filter)
    .select((eb) => ['status', eb.fn.countAll<number>().as('count')])
    .groupBy('status')
    .execute();
}

export const countTasks: Handler<'countTasks'> = async (context, { query }) => {
  const counts = Object.fromEntries(STATUSES.map((status) => [status, 0])) as Record<
    Status,
    number
  >;
  for (const { status, count } of await countByStatus(context, query)) counts[status] = count;
  return { counts };
};

export const getTask: Handler<'getTask'> = async ({ db }, { caller, id }) =>
  (await loadVisibleTask(db.sql, caller, id)).task;

export const listEvents: Handler<'listEvents'> = ({ db }, { caller, id }) =>
  db.snapshot(async (sql) => {
    await loadVisibleTask(sql, caller, id);
    return { events: await timelinesOf(sql, caller, [id]) };
  });
