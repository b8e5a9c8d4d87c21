import {
  applyChange,
  applyEdit,
  describeEdits,
  isHeld,
  type Task,
  type TaskEdit,
  toInstant,
} from '@dispatch/domain';
import type { Transaction } from '../context/commit';
import type { Caller } from '../context/handler';
import { errorAt, invalidAt, RequestError } from '../foundation/request-error';
import type { StoredTask } from '../rows/task-rows';
import type { TaskChange } from './notifications';
import { requireCustomer, requireMachine, requireTechnician } from './references';
import { saveTask } from './save-task';
import { writeStatusChange } from './status-change';
import { insertEvent } from './timeline';

export function requireVersion(task: Task, version: number): void {
  if (version === task.version) return;
  throw new RequestError('version_conflict', { resumable: false, task });
}

/** Assigns `edited` to a technician, or clears it, as one new version of the stored task. */
export function assignTask(
  tx: Transaction,
  by: Caller,
  stored: StoredTask,
  edited: Task,
  technician: Task['technician'],
): Promise<TaskChange> {
  const at = Math.max(tx.now, stored.statusAt);
  const outcome = applyChange({ ...edited, technician }, by, {
    toStatus: technician ? 'assigned' : 'unassigned',
    technicianId: technician?.id,
    at: toInstant(at),
  });
  if (!outcome.ok) throw new RequestError(outcome.code, { values: outcome.values });
  return writeStatusChange(tx, by, stored.task, outcome, { at });
}

/** Writes the timeline entry of the next version. Returns false when nobody could see a difference. */
async function insertEditEvent(
  tx: Transaction,
  by: Caller,
  before: Task,
  edited: Task,
): Promise<boolean> {
  const changes = describeEdits(before, edited);
  if (changes.length === 0) return false;
  await insertEvent(tx, { ...edited, version: before.version + 1 }, by, 'edit', {
    changes: JSON.stringify(changes),
    formerCustomerId: edited.customerId === before.customerId ? null : before.customerId,
  });
  return true;
}

/** Saves new details as the next version. The holder is told, and has yet to confirm them. */
export async function saveDetails(
  tx: Transaction,
  by: Caller,
  before: Task,
  edited: Task,
): Promise<TaskChange> {
  const version = before.version + 1;
  const isVisible = await insertEditEvent(tx, by, before, edited);
  const userId = isVisible && isHeld(before.status) ? before.technicianId : null;
  // A change that nobody is told of must not pass for the answer to the edit before it.
  const editedVersion = before.editedVersion === before.version ? version : before.editedVersion;
  const receipt = userId ? { editedVersion: version, seenAt: null } : { editedVersion };
  return {
    task: await saveTask(tx, before, { ...edited, ...receipt, version }),
    notify: userId ? [{ kind: 'edited', to: { userId } }] : [],
  };
}

/** Edits, assigns, reassigns or clears. Whatever it refuses, it refuses before writing anything. */
export async function applyTaskEdit(
  tx: Transaction,
  by: Caller,
  stored: StoredTask,
  edit: TaskEdit,
): Promise<TaskChange> {
  const { task } = stored;
  const outcome = applyEdit(task, edit);
  if (!outcome.ok) throw errorAt(outcome.field, outcome);
  const { technicianId, ...details } = outcome.details;
  const edited: Task = { ...task, ...details };
  if (edited.customerId !== task.customerId) {
    edited.customer = await requireCustomer(tx.sql, edited.customerId);
    edited.pauseReason = null;
  }
  if (edited.customerId !== task.customerId || edited.machineId !== task.machineId)
    edited.machine = await requireMachine(tx.sql, edited.customerId, edited.machineId);

  if (outcome.changesAssignment) {
    // Refused work brings a deleted task back, even one whose customer is deleted too.
    if (technicianId && edited.customer.isDeleted)
      throw invalidAt('customerId', 'unknown_customer');
    const technician =
      technicianId === task.technicianId
        ? task.technician
        : await requireTechnician(tx.sql, technicianId);
    await insertEditEvent(tx, by, task, edited);
    return assignTask(tx, by, stored, edited, technician);
  }
  const fields = Object.keys(details) as (keyof typeof details)[];
  return fields.some((field) => edited[field] !== task[field])
    ? saveDetails(tx, by, task, edited)
    : { task, notify: [] };
}
