import { type Task, taskCustomerSchema, timeOrNull } from '@dispatch/domain';
import { raiseAttention } from '../attention/entries';
import type { Transaction } from '../context/commit';
import type { Call, Caller } from '../context/handler';
import { createCustomer } from '../customers/editor';
import type { Sql } from '../database/database';
import { findTask } from '../rows/task-rows';
import { unassignedTask } from '../tasks/new-task';
import { announceTask, insertTask, setDeleted } from '../tasks/save-task';
import { everHeld, insertEvent } from '../tasks/timeline';
import { tellAdminsOfRestore } from './restores';

type LostTask = Call<'recoverTask'>['body'];

const UNKNOWN_CUSTOMER = { name: 'Unknown customer', addressText: 'Unknown address' };
const RECOVERY_NOTE =
  'This task was on this technician’s phone, but not on their list when the server was restored from a backup.';

async function recreateTask(tx: Transaction, caller: Caller, lost: LostTask): Promise<Task> {
  const known = await createCustomer(tx, caller, lost.customer ?? UNKNOWN_CUSTOMER);
  const customer = { ...taskCustomerSchema.parse(known), isDeleted: false };
  const input = { ...lost, priority: lost.priority ?? 'normal' };
  // No entry may be older than its task, so the task keeps its first age.
  const createdAt = Math.min(timeOrNull(lost.createdAt) ?? tx.now, tx.now);
  return (await insertTask(tx, unassignedTask(createdAt, input, customer))).task;
}

/**
 * Puts a task that a restore lost before the admins, and makes the caller one of its former
 * holders, so that their steps on it are kept as refused. It gives them nothing to read or to
 * move: the server has only a phone's word, so an admin decides.
 */
export async function recoverTask(tx: Transaction, caller: Caller, lost: LostTask): Promise<void> {
  const stored = await findTask(tx.sql, lost.id);
  if (stored && (await everHeld(tx.sql, caller.id, stored.task))) return;

  const task = stored?.task ?? (await recreateTask(tx, caller, lost));
  if (stored?.isDeleted) await setDeleted(tx, task, false);
  await insertEvent(tx, task, caller, 'note', { note: RECOVERY_NOTE, toTechnicianId: caller.id });
  await raiseAttention(tx, {
    taskId: task.id,
    kind: 'recovered',
    technicianId: caller.id,
    note: null,
  });
  await tellAdminsOfRestore(tx, caller);
  announceTask(tx, task);
}

/** Whether the technician has handed in this task after a restore. */
export async function wasRecoveredFrom(
  sql: Sql,
  technicianId: string,
  taskId: string,
): Promise<boolean> {
  const latest = await sql
    .selectFrom('events')
    .select('kind')
    .where('taskId', '=', taskId)
    .where('toTechnicianId', '=', technicianId)
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latest?.kind === 'note';
}
