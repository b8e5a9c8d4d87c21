import { ApiError } from '@dispatch/client';
import { STATUS_LABELS, type Task } from '@dispatch/domain';

export function describeChanged({ status, technician }: Task): string {
  const holder = technician ? `, with ${technician.name}` : '';
  return `This task has just changed: it is now ${STATUS_LABELS[status]}${holder}. Check it, then try again`;
}

/** The server's words for a conflict blame "the admin", which an admin cannot act on. */
export function explainConflict(error: unknown): never {
  const newer = error instanceof ApiError && error.code === 'version_conflict' && error.body.task;
  throw newer ? new Error(describeChanged(newer)) : error;
}
