import { type Status, STATUSES, taskFor, taskNumberIn } from '@dispatch/domain';
import type { Context } from '../context/context';
import type { Handler } from '../context/handler';
import { pageOf, readCursor, seqCursor } from '../foundation/paging';
import { loadVisibleTask, selectTasks, type TaskRow, toTask } from '../rows/task-rows';
import { storedCounts } from './counts';
import { conditionOf, type TaskFilter } from './filter';
import { timelinesOf } from './timeline';

export const listTasks: Handler<'listTasks'> = async (context, { caller, query }) => {
  const { sql } = context.db;
  const { q, limit, cursor } = query;
  const before = cursor ? readCursor(cursor, seqCursor) : undefined;
  const technicianId = caller.role === 'admin' ? query.technicianId : caller.id;
  if ((query.technicianId ?? technicianId) !== technicianId) return { tasks: [], nextCursor: null };

  const condition = await conditionOf(context, { ...query, technicianId });
  const matches = sql.selectFrom('tasks').select('seq').where(condition);
  const read = (numbers: typeof matches): Promise<TaskRow[]> =>
    selectTasks(sql).where('tasks.seq', 'in', numbers).orderBy('tasks.seq', 'desc').execute();

  // The task whose number was typed leads the first page.
  const number = q ? taskNumberIn(q) : null;
  const numbered = number && !before ? await read(matches.where('seq', '=', number)) : [];
  let page = matches.orderBy('seq', 'desc').limit(limit + 1);
  if (number) page = page.where('seq', '<>', number);
  if (before) page = page.where('seq', '<', before);
  const others = await read(page);

  const { rows, nextCursor } = pageOf([...numbered, ...others], limit, ({ seq }) =>
    seq === number ? (others[0]?.seq ?? 0) + 1 : seq,
  );
  return { tasks: rows.map((row) => taskFor(caller, toTask(row))), nextCursor };
};

async function countByStatus(
  context: Context,
  filter: TaskFilter,
): Promise<{ status: Status; count: number }[]> {
  const { technicianId, timeZone, ...narrower } = filter;
  if (!Object.values(narrower).some(Boolean)) return storedCounts(context.db.sql, technicianId);
  return context.db.sql
    .selectFrom('tasks')
    .select((eb) => ['status', eb.fn.countAll<number>().as('count')])
    .where(await conditionOf(context, filter))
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
  taskFor(caller, (await loadVisibleTask(db.sql, caller, id)).task);

export const listEvents: Handler<'listEvents'> = ({ db }, { caller, id }) =>
  db.snapshot(async (sql) => {
    await loadVisibleTask(sql, caller, id);
    return { events: await timelinesOf(sql, caller, [id]) };
  });
