import { instantOrNull } from '@dispatch/domain';
import type { Sql } from '../database/database';
import type { Handler } from '../context/handler';
import { heldTaskCounts } from './counts';
import { byName } from '../rows/user-rows';

async function openTasksOnDay(sql: Sql, day: string): Promise<Map<string | null, number>> {
  const rows = await sql
    .selectFrom('tasks')
    .select((eb) => ['technicianId', eb.fn.countAll<number>().as('count')])
    .where('scheduledFor', '=', day)
    .where('closedAt', 'is', null)
    .groupBy('technicianId')
    .execute();
  return new Map(rows.map((row) => [row.technicianId, row.count]));
}

async function declineReasons(sql: Sql, taskId: string): Promise<Map<string, string | null>> {
  const rows = await sql
    .selectFrom('events')
    .select(['byUserId', 'note'])
    .where('taskId', '=', taskId)
    .where('kind', '=', 'status')
    .where('toStatus', '=', 'unassigned')
    .whereRef('byUserId', '=', 'fromTechnicianId')
    .orderBy('seq')
    .execute();
  return new Map(rows.map((row) => [row.byUserId, row.note]));
}

export const listWorkloads: Handler<'listWorkloads'> = ({ db }, { query }) =>
  db.snapshot(async (sql) => {
    const rows = await sql
      .selectFrom('users')
      .leftJoin('visits', (join) =>
        join.onRef('visits.technicianId', '=', 'users.id').on('visits.endedAt', 'is', null),
      )
      .leftJoin('tasks', 'tasks.id', 'visits.taskId')
      .select(['users.id', 'name', 'lastContactAt', 'taskId', 'title', 'status'])
      .where('role', '=', 'technician')
      .where('state', '=', 'active')
      .execute();
    const held = await heldTaskCounts(sql);
    const onDay = query.day ? await openTasksOnDay(sql, query.day) : null;
    const declined = query.taskId ? await declineReasons(sql, query.taskId) : null;

    const technicians = rows.map(({ id, name, lastContactAt, taskId, title, status }) => ({
      id,
      name,
      openTaskCount: held.get(id) ?? 0,
      tasksOnDay: onDay && (onDay.get(id) ?? 0),
      visit: taskId && title && status ? { taskId, title, status } : null,
      lastContactAt: instantOrNull(lastContactAt),
      declineReason: declined?.get(id) ?? null,
    }));
    technicians.sort(
      (a, b) =>
        a.openTaskCount - b.openTaskCount ||
        (a.tasksOnDay ?? 0) - (b.tasksOnDay ?? 0) ||
        byName(a, b),
    );
    return { technicians };
  });
