import {
  lockedReason,
  type NewTask,
  type RefusedTask,
  type Task,
  type TaskEdit,
} from '@dispatch/domain';
import { settlePause } from '../attention/entries';
import { commit, type Transaction } from '../context/commit';
import type { Caller, Handler } from '../context/handler';
import type { Sql } from '../database/database';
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

/** True after a move whose reply was lost, and after another admin's equal move. */
function isAlreadyThere(task: Task, to: TaskEdit): boolean {
  return Object.entries(to).every(([field, value]) => task[field as keyof TaskEdit] === value);
}

async function wasOnlyAccepted(sql: Sql, task: Task, since: number): Promise<boolean> {
  if (task.version !== since + 1) return false;
  const acceptance = await sql
    .selectFrom('events')
    .select('seq')
    .where('taskId', '=', task.id)
    .where('version', '=', task.version)
    .where((eb) => eb.and({ kind: 'status', fromStatus: 'assigned', toStatus: 'accepted' }))
    .executeTakeFirst();
  return acceptance !== undefined;
}

export const moveTasks: Handler<'moveTasks'> = (context, { caller, body: { tasks, ...to } }) =>
  commit(context, async (tx) => {
    const { done, refused } = await forEachTask(tx, caller, tasks, async (stored, { version }) => {
      const { task } = stored;
      const locked = lockedReason(task);
      const isCurrent = version === task.version || (await wasOnlyAccepted(tx.sql, task, version));
      if (!isCurrent && !locked && isAlreadyThere(task, to)) return { task, notify: [] };
      if (!isCurrent) throw because('version_conflict', 'task_changed');
      if (locked) throw because('illegal_transition', locked);

      const change = await applyTaskEdit(tx, caller, stored, to);
      if (to.scheduledFor !== undefined) await settlePause(tx, task);
      return change;
    });
    return { moved: done, refused };
  });

/** Refuses a second copy for one day, also of the same machine's same work from another round. */
async function requireNotBooked(sql: Sql, copy: NewTask): Promise<void> {
  const { id, followsTaskId, customerId, machineId, title, scheduledFor } = copy;
  const booked = await sql
    .selectFrom('tasks')
    .select(['id', 'seq', 'followsTaskId', 'title'])
    .where('customerId', '=', customerId)
    .where(machineId ? 'machineId' : 'followsTaskId', '=', machineId ?? followsTaskId ?? null)
    .where('scheduledFor', 'is not distinct from', scheduledFor ?? null)
    .where('closedAt', 'is', null)
    .where('deletedAt', 'is', null)
    .execute();
  const twin = booked.find(
    (other) =>
      other.followsTaskId === followsTaskId ||
      (other.title === title && other.id !== followsTaskId),
  );
  if (twin && !booked.some((other) => other.id === id))
    throw new RequestError('illegal_transition', {
      values: { reason: 'already_booked', number: twin.seq },
    });
}

export const bookAgain: Handler<'bookAgain'> = (context, { caller, body: { tasks, ...booking } }) =>
  commit(context, async (tx) => {
    const { done, refused } = await forEachTask(tx, caller, tasks, async ({ task }, { newId }) => {
      const noTime = booking.scheduledFor === null && { scheduledTime: null };
      const copy = { ...(await copyOf(tx.sql, task)), ...noTime, ...booking, id: newId };
      await requireNotBooked(tx.sql, copy);
      return addTask(tx, caller, copy);
    });
    return { booked: done, refused };
  });

export const createTasks: Handler<'createTasks'> = (context, { caller, body }) =>
  commit(context, async (tx) => {
    const changes: TaskChange[] = [];
    for (const input of body.tasks) changes.push(await addTask(tx, caller, input));
    await notifyOfChanges(tx, caller, changes);
    return { tasks: changes.map(({ task }) => task) };
  });
