import {
  applyChange,
  describeEdits,
  isDeletable,
  isHeld,
  isOpen,
  positionOf,
  type Task,
  taskCustomerSchema,
  toInstant,
} from '@dispatch/domain';
import { v7 as newId } from 'uuid';
import { commit, type Transaction } from '../context/commit';
import { findCustomer, machinesOf } from '../rows/customer-rows';
import type { Sql } from '../database/database';
import type { Caller, Handler } from '../context/handler';
import { conflictAt, invalid, RequestError } from '../foundation/request-error';
import { findUserRow } from '../rows/user-rows';
import { insertTask, saveTask, setDeleted } from './save-task';
import { recordStatusChange } from './status-change';
import { findTask, loadVisibleTask, type StoredTask } from '../rows/task-rows';
import { appendEvent } from './timeline';

async function chooseCustomer(sql: Sql, id: string): Promise<Task['customer']> {
  const customer = await findCustomer(sql, id);
  if (!customer) throw invalid('customerId', 'This customer does not exist');
  if (!positionOf(customer)) throw conflictAt('customerId', 'customer_has_no_pin');
  return { ...taskCustomerSchema.parse(customer), isDeleted: false };
}

async function chooseMachine(
  sql: Sql,
  customerId: string,
  id: string | null,
): Promise<Task['machine']> {
  if (!id) return null;
  const machine = (await machinesOf(sql, customerId)).find((owned) => owned.id === id);
  if (!machine) throw invalid('machineId', "Choose one of this customer's machines");
  return machine;
}

async function chooseTechnician(sql: Sql, id: string | null): Promise<Task['technician']> {
  if (!id) return null;
  const user = await findUserRow(sql, 'id', id);
  if (user?.role !== 'technician' || user.state !== 'active')
    throw conflictAt('technicianId', 'technician_not_active');
  return { id, name: user.name, phone: user.phone, state: user.state };
}

/** Assigns `edited` to a technician, or clears it, as one new version of the stored task. */
async function assignTask(
  tx: Transaction,
  by: Caller,
  stored: StoredTask,
  edited: Task,
  technician: Task['technician'],
): Promise<Task> {
  const at = Math.max(tx.now, stored.statusAt);
  const outcome = applyChange({ ...edited, technician }, by, {
    toStatus: technician ? 'assigned' : 'unassigned',
    technicianId: technician?.id,
    at: toInstant(at),
  });
  if (!outcome.ok) throw new RequestError(outcome.code, { message: outcome.message });
  return (await recordStatusChange(tx, by, stored.task, outcome, { at })).task;
}

/** `edited` carries the new version. */
export async function recordEdit(
  tx: Transaction,
  by: Caller,
  before: Task,
  edited: Task,
): Promise<void> {
  const changes = JSON.stringify(describeEdits(before, edited));
  await appendEvent(tx, edited, by, 'edit', { changes });
}

export const createTask: Handler<'createTask'> = (context, { caller, body }) =>
  commit(context, async (tx) => {
    const existing = body.id && (await findTask(tx.sql, body.id));
    if (existing) return existing.task;

    const { customerId, machineId = null } = body;
    const customer = await chooseCustomer(tx.sql, customerId);
    const machine = await chooseMachine(tx.sql, customerId, machineId);
    const technician = await chooseTechnician(tx.sql, body.technicianId ?? null);
    const stored = await insertTask(tx, {
      id: body.id ?? newId(),
      customerId,
      machineId,
      machineText: body.machineText ?? null,
      type: body.type,
      title: body.title,
      description: body.description ?? null,
      priority: body.priority,
      scheduledFor: body.scheduledFor ?? null,
      scheduledTime: body.scheduledTime ?? null,
      followsTaskId: body.followsTaskId ?? null,
      status: 'unassigned',
      technicianId: null,
      resolutionNote: null,
      cancelReason: null,
      declineReason: null,
      pauseReason: null,
      createdAt: toInstant(tx.now),
      updatedAt: toInstant(tx.now),
      completedAt: null,
      // Assigning adds one, so that every task starts at version 1.
      version: technician ? 0 : 1,
      assignedVersion: 0,
      assignmentId: newId(),
      editedVersion: 0,
      seenAt: null,
      customer,
      machine,
      technician: null,
    });
    return technician ? assignTask(tx, caller, stored, stored.task, technician) : stored.task;
  });

export const editTask: Handler<'editTask'> = (context, { caller, id, body }) =>
  commit(context, async (tx) => {
    const stored = await loadVisibleTask(tx.sql, caller, id);
    const { task } = stored;
    const { version, technicianId = task.technicianId, ...details } = body;
    if (version !== task.version)
      throw new RequestError('version_conflict', { resumable: false, task });

    const edited: Task = { ...task, ...details };
    const isOtherCustomer = edited.customerId !== task.customerId;
    if ((isOtherCustomer || technicianId !== task.technicianId) && !isOpen(task.status)) {
      const message =
        task.status === 'cancelled' ? 'Reopen this task first' : 'A completed task is final';
      throw new RequestError('illegal_transition', { message });
    }
    if (isOtherCustomer) {
      edited.customer = await chooseCustomer(tx.sql, edited.customerId);
      edited.machineId = details.machineId ?? null;
    }
    if (isOtherCustomer || edited.machineId !== task.machineId)
      edited.machine = await chooseMachine(tx.sql, edited.customerId, edited.machineId);

    const next = { ...edited, version: version + 1 };
    const fields = Object.keys(details) as (keyof typeof details)[];
    const isEdited = fields.some((field) => edited[field] !== task[field]);
    if (isEdited) await recordEdit(tx, caller, task, next);

    if (technicianId !== task.technicianId) {
      return assignTask(tx, caller, stored, edited, await chooseTechnician(tx.sql, technicianId));
    }
    // Another customer is another job, which its technician has yet to accept.
    if (isOtherCustomer && isHeld(task.status))
      return assignTask(tx, caller, stored, edited, task.technician);
    return isEdited ? saveTask(tx, task, next) : task;
  });

export const deleteTask: Handler<'deleteTask'> = (context, { caller, id }) =>
  commit(context, async (tx) => {
    const { task } = await loadVisibleTask(tx.sql, caller, id);
    if (!isDeletable(task.status)) throw new RequestError('task_not_deletable');
    await setDeleted(tx, task, true);
    return undefined;
  });
