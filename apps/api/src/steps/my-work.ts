import { commit } from '../context/commit';
import type { Handler } from '../context/handler';
import { markSeen } from '../tasks/save-task';
import { findTask, isVisibleTo, openTasksOf, selectTasks, toTask } from '../rows/task-rows';
import { timelinesOf } from '../tasks/timeline';

export const myWork: Handler<'myWork'> = ({ db }, { caller, query: { history } }) =>
  db.snapshot(async (sql) => {
    const open = await openTasksOf(sql, 'technicianId', caller.id);
    const closed = await selectTasks(sql)
      .where('technicianId', '=', caller.id)
      .where('closedAt', 'is not', null)
      .where('tasks.deletedAt', 'is', null)
      .orderBy('closedAt', 'desc')
      .orderBy('tasks.seq', 'desc')
      .limit(history + 1)
      .execute();
    const tasks = [...open.map(({ task }) => task), ...closed.slice(0, history).map(toTask)];
    return {
      tasks,
      events: await timelinesOf(
        sql,
        caller,
        tasks.map(({ id }) => id),
      ),
      hasOlderHistory: closed.length > history,
    };
  });

export const confirmSeen: Handler<'confirmSeen'> = (context, { caller, body }) =>
  commit(context, async (tx) => {
    for (const { id, version } of body.tasks) {
      const stored = await findTask(tx.sql, id);
      if (!stored || !isVisibleTo(caller, stored)) continue;
      const { task } = stored;
      // A copy from before the latest assignment proves nothing about it.
      const isLatest = version >= task.assignedVersion && version <= task.version;
      if (isLatest && task.seenAt === null) await markSeen(tx, task);
    }
    return { ok: true };
  });
