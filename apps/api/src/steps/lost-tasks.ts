import { type Customer, DAY, scheduleProblem, type Task, timeOrNull } from '@dispatch/domain';
import { v5 as idFromName } from 'uuid';
import { raiseAttention } from '../attention/entries';
import type { Transaction } from '../context/commit';
import type { Caller } from '../context/handler';
import { createCustomer } from '../customers/editor';
import type { Sql } from '../database/database';
import type { Tables } from '../database/tables';
import { found, invalidAt } from '../foundation/request-error';
import { findCustomer, toTaskCustomer } from '../rows/customer-rows';
import { findTask } from '../rows/task-rows';
import { saveDetails } from '../tasks/edit-task';
import { unassignedTask } from '../tasks/new-task';
import { announceTask, insertTask } from '../tasks/save-task';
import { everHeld, insertEvent, lastHeldThrough } from '../tasks/timeline';
import { findCustomerEnteredAgain, findTaskEnteredAgain, type LostTask } from './entered-again';
import { requireConfirmedRestore } from './restores';
import type { Step } from './step';

const NOT_GIVEN = { name: '?', addressText: '?' };
const OLDEST_MS = 365 * DAY;

/** A deleted customer stays deleted. The tasks handed in for them share one new record. */
async function usableCustomerId(sql: Sql, id: string): Promise<string> {
  const isDeleted =
    !(await findCustomer(sql, id)) && (await findCustomer(sql, id, { evenDeleted: true }));
  return isDeleted ? usableCustomerId(sql, idFromName(id, idFromName.URL)) : id;
}

async function customerFor(tx: Transaction, caller: Caller, lost: LostTask): Promise<Customer> {
  if (!lost.customer) return createCustomer(tx, caller, NOT_GIVEN);
  const ownId = await usableCustomerId(tx.sql, lost.customer.id);
  const isKnown = !!(await findCustomer(tx.sql, ownId));
  const id = (!isKnown && (await findCustomerEnteredAgain(tx.sql, lost.customer))) || ownId;
  // The phone does not say how good the pin is.
  return createCustomer(tx, caller, { ...lost.customer, id, pinPrecision: 'area' });
}

async function recreateTask(tx: Transaction, lost: LostTask, customer: Customer): Promise<Task> {
  const problem = scheduleProblem(lost);
  if (problem) throw invalidAt('scheduledTime', problem);
  // No entry may be older than its task, so the task keeps its first age.
  const claimed = timeOrNull(lost.createdAt) ?? tx.now;
  const createdAt = Math.max(tx.now - OLDEST_MS, Math.min(claimed, tx.now));
  return (await insertTask(tx, unassignedTask(createdAt, lost, toTaskCustomer(customer)))).task;
}

function handInsOf(sql: Sql, lostTaskId: string): Promise<Tables['handIns'][]> {
  return sql.selectFrom('handIns').selectAll().where('lostTaskId', '=', lostTaskId).execute();
}

/**
 * Puts a task that a restore lost before the admins, and makes the caller one of its former
 * holders, so that their steps on it are kept as refused. It gives them nothing to read or to
 * move: the server has only a phone's word, so an admin decides.
 */
export async function recoverTask(tx: Transaction, caller: Caller, lost: LostTask): Promise<void> {
  await requireConfirmedRestore(tx);
  const { sql } = tx;
  const handIns = await handInsOf(sql, lost.id);
  const stored = await findTask(sql, handIns[0]?.taskId ?? lost.id);
  const isHandedIn = handIns.some(({ technicianId }) => technicianId === caller.id);
  if (isHandedIn || (stored?.task.id === lost.id && (await everHeld(sql, caller.id, stored.task))))
    return;

  const keepsCustomer = stored && (stored.isDeleted || !lost.customer);
  const customer = keepsCustomer ? null : await customerFor(tx, caller, lost);
  const known = stored?.task ?? (await findTaskEnteredAgain(tx, lost, found(customer).id));
  const task = known ?? (await recreateTask(tx, lost, found(customer)));
  await sql
    .insertInto('handIns')
    .values({
      lostTaskId: lost.id,
      technicianId: caller.id,
      taskId: task.id,
      lostCustomerId: lost.customer?.id ?? null,
      customerId: customer?.id ?? null,
      isRecreated: known ? (handIns[0]?.isRecreated ?? 0) : 1,
    })
    .execute();
  await insertEvent(tx, task, caller, 'recovered', {});
  if (stored?.isDeleted || task.id !== lost.id) return;
  await raiseAttention(tx, {
    taskId: task.id,
    kind: 'recovered',
    technicianId: caller.id,
    note: null,
  });
  announceTask(tx, task);
}

/**
 * Gives a step on a task that was handed in the ids that its task and customer now have. A task
 * known only from phones, which no admin has assigned yet, goes to the customer that it was
 * completed for: an earlier holder may have handed it in with one that it had before.
 */
export async function followHandIn(
  tx: Transaction,
  caller: Caller,
  lostTaskId: string,
  step: Step,
): Promise<{ taskId: string; step: Step }> {
  const handIn = (await handInsOf(tx.sql, lostTaskId)).find(
    (own) => own.technicianId === caller.id,
  );
  if (!handIn) return { taskId: lostTaskId, step };
  const { taskId, lostCustomerId, customerId, isRecreated } = handIn;
  const isForSameCustomer = (step.customerId ?? lostCustomerId) === lostCustomerId;
  if (!customerId || !isForSameCustomer || !(await wasRecoveredFrom(tx.sql, caller.id, taskId)))
    return { taskId, step };

  const { task } = found(await findTask(tx.sql, taskId));
  const isCompletion = step.kind === 'status' && step.toStatus === 'completed';
  const isUntouched = isRecreated && task.status === 'unassigned' && task.assignedVersion <= 1;
  const customer = await findCustomer(tx.sql, customerId);
  if (isCompletion && isUntouched && customer && customerId !== task.customerId) {
    const moved = {
      customerId,
      customer: toTaskCustomer(customer),
      machineId: null,
      machine: null,
    };
    await saveDetails(tx, caller, task, { ...task, ...moved });
  }
  return { taskId, step: { ...step, customerId } };
}

/** Whether the technician has handed in this task after a restore, and not been given it since. */
export async function wasRecoveredFrom(
  sql: Sql,
  technicianId: string,
  taskId: string,
): Promise<boolean> {
  return (await lastHeldThrough(sql, technicianId, taskId)) === 'recovered';
}
