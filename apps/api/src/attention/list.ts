import { LIMITS, toInstant } from '@dispatch/domain';
import { commit } from '../context/commit';
import type { Handler } from '../context/handler';
import { found } from '../foundation/request-error';
import { ADMINS } from '../context/change-feed';
import { selectTasks, toTask } from '../rows/task-rows';

export const listAttention: Handler<'listAttention'> = ({ db, now }) =>
  db.snapshot(async (sql) => {
    const entries = await sql
      .selectFrom('attention')
      .leftJoin('users', 'users.id', 'attention.technicianId')
      .selectAll('attention')
      .select(['name', 'phone', 'state'])
      .where('showAt', '<=', now())
      .orderBy('showAt', 'desc')
      .orderBy('seq', 'desc')
      .limit(LIMITS.page.max)
      .execute();
    if (entries.length === 0) return { items: [] };

    const taskIds = entries.map((entry) => entry.taskId);
    const rows = await selectTasks(sql).where('tasks.id', 'in', taskIds).execute();
    const tasks = new Map(rows.map((row) => [row.id, toTask(row)]));
    return {
      items: entries.map(({ technicianId: id, name, phone, state, ...entry }) => ({
        id: entry.id,
        kind: entry.kind,
        task: found(tasks.get(entry.taskId)),
        technician: id && name && state ? { id, name, phone, state } : null,
        note: entry.note,
        refusedStatus: entry.refusedStatus,
        since: toInstant(entry.since),
      })),
    };
  });

/** An entry that another admin has just dismissed is no error. */
export const dismissAttention: Handler<'dismissAttention'> = (context, { id }) =>
  commit(context, async (tx) => {
    await tx.sql.deleteFrom('attention').where('id', '=', id).execute();
    tx.announce(ADMINS, 'tasks');
    return undefined;
  });
