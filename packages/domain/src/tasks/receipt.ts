import type { Task } from '../records/task';

/** The admin's latest change, and when the technician's phone confirmed it. */
export interface Receipt {
  about: 'assignment' | 'edit' | 'cancellation';
  seenAt: string | null;
}

type Versions = Pick<Task, 'version' | 'assignedVersion' | 'editedVersion'>;

/** Null once the technician has answered the change with a step, which says more than a receipt. */
export function receiptOf(
  task: Versions & Pick<Task, 'status' | 'technicianId' | 'seenAt'>,
): Receipt | null {
  const { status, seenAt } = task;
  if (!task.technicianId) return null;
  if (status === 'cancelled') return { about: 'cancellation', seenAt };
  if (task.editedVersion === task.version) return { about: 'edit', seenAt };
  return status === 'assigned' ? { about: 'assignment', seenAt } : null;
}

/** Whether a phone that holds this version has the latest assignment, edit or cancellation. */
export function confirmsReceipt(task: Versions, version: number): boolean {
  return version >= Math.max(task.assignedVersion, task.editedVersion) && version <= task.version;
}
