import { ApiError } from '@dispatch/client';
import { STATUS_LABELS, type Task } from '@dispatch/domain';

/** The task as it now stands, if the error is that someone else changed it first. */
export function newerTaskIn(error: unknown): Task | null {
  return error instanceof ApiError && error.code === 'version_conflict'
    ? (error.body.task ?? null)
    : null;
}

/** The server's words for a conflict blame "the admin", which an admin cannot act on. */
export function explainConflict(error: unknown): never {
  const task = newerTaskIn(error);
  if (!task) throw error;
  const holder = task.technician ? `, with ${task.technician.name}` : '';
  throw new Error(
    `This task has just changed: it is now ${STATUS_LABELS[task.status]}${holder}. Check it, then try again`,
  );
}
