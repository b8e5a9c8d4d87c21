import { DAY, scheduleProblem, type Task, taskCustomerSchema, timeOrNull } from '@dispatch/domain';
import { v5 as idFromName } from 'uuid';
import { raiseAttention } from '../attention/entries';
import type { Transaction } from '../context/commit';
import type { Call, Caller } from '../context/handler';
import { createCustomer } from '../customers/editor';
import type { Sql } from '../database/database';
import { invalid } from '../foundation/request-error';
import { findCustomer } from '../rows/customer-rows';
import { findTask } from '../rows/task-rows';
import { unassignedTask } from '../tasks/new-task';
import { announceTask, insertTask } from '../tasks/save-task';
import { everHeld, insertEvent, lastHeldThrough } from '../tasks/timeline';
import { requireConfirmedRestore } from './restores';

type LostTask = Call<'recoverTask'>['body'];

const NOT_GIVEN = { name: '?', addressText: '?' };
const OLDEST_MS = 365 * DAY;

/** A deleted customer stays deleted. The tasks handed in for them share one new record. */
async function usableCustomerId(sql: Sql, id: string): Promise<string> {
  const isDeleted =
    !(await findCustomer(sql, id)) && (await findCustomer(sql, id, { evenDeleted: true }));
  return isDeleted ? usableCustomerId(sql, idFromName(id, idFromName.URL)) : id;
}

async function recreateTask(tx: Transaction, caller: Caller, lost: LostTask): Promise<Task> {
  const problem = scheduleProblem(lost);
  if (problem) throw invalid('scheduledTime', problem);
  const given = lost.customer && {
    ...lost.customer,
    id: await usableCustomerId(tx.sql, lost.customer.id),
    // The phone does not say how good the pin is.
    pinPrecision: 'area' as const,
  };
  const known = await createCustomer(tx, caller, given ?? NOT_GIVEN);
  const customer = { ...taskCustomerSchema.parse(known), isDeleted: false };
  // No entry may be older than its task, so the task keeps its first age.
  const claimed = timeOrNull(lost.createdAt) ?? tx.now;
  const createdAt = Math.max(tx.now - OLDEST_MS, Math.min(claimed, tx.now));
  return (await insertTask(tx, unassignedTask(createdAt, lost, customer))).task;
}

/**
 * Puts a task that a restore lost before the admins, and makes the caller one of its former
 * holders, so that their steps on it are kept as refused. It gives them nothing to read or to
 * move: the server has only a phone's word, so an admin decides.
 */
export async function recoverTask(tx: Transaction, caller: Caller, lost: LostTask): Promise<void> {
  await requireConfirmedRestore(tx);
  const stored = await findTask(tx.sql, lost.id);
  if (stored && (await everHeld(tx.sql, caller.id, stored.task))) return;
  // Refused work brings a deleted task back with its customer, which a phone's word must not do.
  if (stored?.isDeleted && stored.task.customer.isDeleted) return;

  const task = stored?.task ?? (await recreateTask(tx, caller, lost));
  await insertEvent(tx, task, caller, 'recovered', {});
  if (stored?.isDeleted) return;
  await raiseAttention(tx, {
    taskId: task.id,
    kind: 'recovered',
    technicianId: caller.id,
    note: null,
  });
  announceTask(tx, task);
}

/** Whether the technician has handed in this task after a restore, and not been given it since. */
export async function wasRecoveredFrom(
  sql: Sql,
  technicianId: string,
  taskId: string,
): Promise<boolean> {
  return (await lastHeldThrough(sql, technicianId, taskId)) === 'recovered';
}
