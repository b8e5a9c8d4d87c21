import type { Status } from '../records/status';
import type { Task } from '../records/task';
import { rulesFrom } from './rules';

const WAY_TO_COMPLETED: readonly Status[] = ['accepted', 'en_route', 'on_site', 'completed'];

/** Whether a step was tapped on the task's present assignment. Without its id, the version decides. */
export function isOnAssignment(
  step: { assignmentId?: string | null; version: number },
  task: Pick<Task, 'assignmentId' | 'assignedVersion'>,
): boolean {
  return step.assignmentId && task.assignmentId
    ? step.assignmentId === task.assignmentId
    : step.version >= task.assignedVersion;
}

/**
 * What a technician's step means now that the task is in `status`, to which they may have moved it
 * from another device: the same as when it was tapped, something already done, or nothing.
 */
export function fitOfStep(
  { fromStatus, toStatus }: { fromStatus?: Status | null; toStatus: Status },
  status: Status,
): 'applies' | 'repeat' | 'overtaken' {
  const ruleFrom = (from: Status): unknown =>
    rulesFrom(from, 'technician').find(({ to }) => to === toStatus);
  if (!fromStatus || fromStatus === status) return 'applies';
  if (!ruleFrom(fromStatus)) return 'overtaken';
  if (ruleFrom(fromStatus) === ruleFrom(status)) return 'applies';
  const goal = WAY_TO_COMPLETED.indexOf(toStatus);
  return goal >= 0 && WAY_TO_COMPLETED.indexOf(status) >= goal ? 'repeat' : 'overtaken';
}
