import type * as z from 'zod';
import type { Problem, Reason } from '../http/errors';
import { isHeld, isOpen } from '../records/status';
import type { Task, taskEditInput } from '../records/task';
import { fieldsThatAre, pick } from '../records/task-fields';

export type TaskEdit = Omit<z.output<typeof taskEditInput>, 'version'>;
/** Every field that an admin can edit. */
export type EditableFields = Pick<Task, keyof TaskEdit>;
type Schedule = Partial<Pick<Task, 'scheduledFor' | 'scheduledTime'>>;

export interface EditViolation extends Problem<'illegal_transition' | 'invalid_request'> {
  ok: false;
  field: keyof TaskEdit;
}

export interface AllowedEdit {
  ok: true;
  details: EditableFields;
  /** The edit assigns the task anew, or clears its technician. */
  changesAssignment: boolean;
}

/** Why the task's customer and technician can no longer change, or null while they can. */
export function lockedReason({ status }: Pick<Task, 'status'>): Reason | null {
  if (isOpen(status)) return null;
  return status === 'cancelled' ? 'task_cancelled' : 'task_completed';
}

/** What is wrong with the time field, or null. */
export function scheduleProblem({ scheduledFor, scheduledTime }: Schedule): Reason | null {
  return scheduledTime && !scheduledFor ? 'time_without_date' : null;
}

/** The rules of editing: returns the task's fields after the edit, or the reason against it. */
export function applyEdit(
  task: EditableFields & Pick<Task, 'status'>,
  edit: TaskEdit,
): AllowedEdit | EditViolation {
  const { customerId = task.customerId, technicianId = task.technicianId } = edit;
  const isOtherCustomer = customerId !== task.customerId;
  const isOtherTechnician = technicianId !== task.technicianId;
  const locked = lockedReason(task);
  if (locked && (isOtherCustomer || isOtherTechnician)) {
    const field = isOtherCustomer ? 'customerId' : 'technicianId';
    return { ok: false, code: 'illegal_transition', field, values: { reason: locked } };
  }

  // A task has one machine, so a listed one replaces a typed one and the reverse.
  const isNewText = Boolean(edit.machineText) && edit.machineText !== task.machineText;
  const isNewMachine = Boolean(edit.machineId) && edit.machineId !== task.machineId;
  const {
    machineId = isOtherCustomer || isNewText ? null : task.machineId,
    machineText = isNewMachine ? null : task.machineText,
    scheduledTime = edit.scheduledFor === null ? null : task.scheduledTime,
  } = edit;
  const edited = fieldsThatAre('edited');
  const given = pick(
    edit,
    edited.filter((field) => edit[field] !== undefined),
  );
  const details = { ...pick(task, edited), ...given, machineId, machineText, scheduledTime };
  const problem = scheduleProblem(details);
  if (problem)
    return {
      ok: false,
      code: 'invalid_request',
      field: 'scheduledTime',
      values: { reason: problem },
    };

  return {
    ok: true,
    details,
    // Another customer is another task, which its technician has yet to accept.
    changesAssignment: isOtherTechnician || (isOtherCustomer && isHeld(task.status)),
  };
}
