import type { Reason } from '../http/errors';
import type { TaskEvent } from '../records/event';
import { isHeld } from '../records/status';
import type { Task } from '../records/task';
import { isResolutionNote, type NotificationToSend, type RuleViolation } from './rules';

type RefusedEvent = Pick<TaskEvent, 'kind' | 'toStatus' | 'note' | 'workCustomerId'>;
type Target = Pick<Task, 'status' | 'customerId'>;

function reasonAgainst(task: Target, step: RefusedEvent): Reason | null {
  if (step.kind !== 'refused' || step.toStatus !== 'completed') return 'not_refused_work';
  if (task.status === 'completed') return 'already_completed';
  if (step.workCustomerId !== task.customerId) return 'other_customer';
  return isResolutionNote(step.note) ? null : 'no_resolution';
}

export function canAcceptWork(task: Target, step: RefusedEvent): boolean {
  return reasonAgainst(task, step) === null;
}

/** Completes the task for the technician whose completion was refused, with their time and note. */
export function applyAcceptedWork(
  task: Task,
  step: RefusedEvent & Pick<TaskEvent, 'byUserId' | 'at'>,
): { ok: true; task: Task; notify: NotificationToSend[] } | RuleViolation {
  const reason = reasonAgainst(task, step);
  if (reason) return { ok: false, code: 'illegal_transition', values: { reason } };

  const version = task.version + 1;
  const holder = isHeld(task.status) ? task.technicianId : null;
  const notify: NotificationToSend[] = [{ kind: 'work_accepted', to: { userId: step.byUserId } }];
  if (holder && holder !== step.byUserId)
    notify.push({ kind: 'reassigned_away', to: { userId: holder } });
  return {
    ok: true,
    task: {
      ...task,
      status: 'completed',
      technicianId: step.byUserId,
      resolutionNote: step.note,
      completedAt: step.at,
      version,
      assignedVersion: version,
      seenAt: null,
      cancelReason: null,
      declineReason: null,
      pauseReason: null,
    },
    notify,
  };
}
