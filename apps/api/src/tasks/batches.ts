import { lockedReason, type RefusedTask, type Task } from '@dispatch/domain';
import { commit, type Transaction } from '../context/commit';
import type { Caller, Handler } from '../context/handler';
import { because, RequestError } from '../foundation/request-error';
import { findTasks, requireVisible, type StoredTask } from '../rows/task-rows';
import { applyTaskEdit } from './edit-task';
import { addTask, copyOf } from './new-task';
import { notifyOfChanges, type TaskChange } from './notifications';

/** `operation` must refuse before it writes, since the other tasks' changes are kept. */
async function forEachTask<Item extends { id: string }>(
  tx: Transaction,
  by: Caller,
  items: Item[],
  operation: (stored: StoredTask, item: Item) => Promise<TaskChange>,
): Promise<{ done: Task[]; refused: RefusedTask[] }> {
  const unique = new Map(items.map((item) => [item.id, item]));
  const stored = await findTasks(tx.sql, [...unique.keys()]);
  const changes: TaskChange[] = [];
  const refused: RefusedTask[] = [];
  for (const [id, item] of unique) {
    try {
      changes.push(await operation(requireVisible(by, stored.get(id)), item));
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      refused.push({ id, code: error.body.code, message: error.message });
    }
  }
  await notifyOfChanges(tx, by, changes);
  return { done: changes.map(({ task }) => task), refused };
}

export const moveTasks: Handler<'moveTasks'> = (context, { caller, body: { tasks, ...edit } }) =>
  commit(context, async (tx) => {
    const { done, refused } = await forEachTask(tx, caller, tasks, (stored, { version }) => {
      if (version !== stored.task.version) throw because('version_conflict', 'task_changed');
      const locked = lockedReason(stored.task);
      if (locked) throw because('illegal_transition', locked);
      return applyTaskEdit(tx, caller, stored, edit);
    });
    return { moved: done, refused };
  });

export const bookAgain: Handler<'bookAgain'> = (context, { caller, body: { tasks, ...booking } }) =>
  commit(context, async (tx) => {
    const { done, refused } = await forEachTask(tx, caller, tasks, async ({ task }, { newId }) =>
      addTask(tx, caller, { ...(await copyOf(tx.sql, task)), ...booking, id: newId }),
    );
    return { booked: done, refused };
  });

export const createTasks: Handler<'createTasks'> = (context, { caller, body }) =>
  commit(context, async (tx) => {
    const changes: TaskChange[] = [];
    for (const input of body.tasks) changes.push(await addTask(tx, caller, input));
    await notifyOfChanges(tx, caller, changes);
    return { tasks: changes.map(({ task }) => task) };
  });
