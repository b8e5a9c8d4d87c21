import { applyChange, isVisitStep, rulesFrom, toInstant } from '@dispatch/domain';
import type { Transaction } from '../context/commit';
import type { Caller } from '../context/handler';
import { errorAt, found, RequestError } from '../foundation/request-error';
import { findTask, requireVisible } from '../rows/task-rows';
import { recordStatusChange } from '../tasks/status-change';
import { everHeld } from '../tasks/timeline';
import { findOpenVisit } from '../visits/rows';
import { requireMark } from './history-marks';
import { followHandIn } from './lost-tasks';
import { recordNote } from './notes';
import { endedCode, refusalError, refuse } from './refusals';
import { earlierVerdict } from './repeats';
import { judgeStatusStep } from './status-steps';
import {
  entryOf,
  holdsTask,
  type NoteStep,
  resumable,
  type StatusStep,
  type Step,
  type StepRequest,
  type Verdict,
} from './step';

async function judgeAdminsStep(request: StepRequest<StatusStep>): Promise<Verdict> {
  const { tx, caller, step } = request;
  const { task, statusVersion, statusAt } = request.stored;
  const version = step.version ?? task.version;
  if (version !== task.version) {
    const onlyDetailsChanged = version >= statusVersion && version < task.version;
    return onlyDetailsChanged ? resumable(request) : refusalError(request, 'version_conflict');
  }
  const entry = entryOf(request, statusAt);
  const outcome = applyChange(task, caller, { ...step, at: toInstant(entry.at) });
  if (outcome.ok) return recordStatusChange(tx, caller, task, outcome, entry);
  return outcome.code === 'invalid_request'
    ? errorAt('note', outcome)
    : refusalError(request, outcome.code, outcome.values);
}

async function judgeNote(request: StepRequest<NoteStep>): Promise<Verdict> {
  if (request.caller.role === 'technician' && !holdsTask(request))
    return refuse(request, { code: await endedCode(request) }, entryOf(request));
  return { task: request.stored.task, event: await recordNote(request) };
}

/** Only a technician takes these steps, and only a technician's phone names an assignment. */
function isTechniciansStep(step: Step): boolean {
  if (step.kind === 'note') return false;
  return !!step.assignmentId || step.toStatus === 'accepted' || isVisitStep(step);
}

/**
 * A former holder's step is still judged, also on a task that was deleted, and also once they have
 * been made an admin while it waited on their phone.
 */
async function requestFor(
  tx: Transaction,
  caller: Caller,
  taskId: string,
  step: Step,
): Promise<StepRequest> {
  const stored = await findTask(tx.sql, taskId);
  const mayBeWork = caller.role === 'technician' || isTechniciansStep(step) || stored?.isDeleted;
  if (stored && mayBeWork && (await everHeld(tx.sql, caller.id, stored.task)))
    return { tx, caller: { ...caller, role: 'technician' }, stored, step };
  return {
    tx,
    caller,
    step,
    stored: requireVisible(caller, found(caller.role === 'admin' ? stored : null)),
  };
}

async function judge(request: StepRequest): Promise<Verdict> {
  const { caller, step } = request;
  const earlier = await earlierVerdict(request);
  if (earlier) return earlier;
  if (step.kind === 'note') return judgeNote({ ...request, step });
  return (caller.role === 'admin' ? judgeAdminsStep : judgeStatusStep)({ ...request, step });
}

async function judgeWithRest(
  tx: Transaction,
  caller: Caller,
  taskId: string,
  step: Step,
): Promise<Verdict> {
  const rest = (step.kind === 'status' && step.restOfVisit) || [];
  const open = rest.length > 0 && (await findOpenVisit(tx.sql, caller.id));
  const verdict = await judge(await requestFor(tx, caller, taskId, step));
  if (!open || open.taskId === taskId || verdict instanceof RequestError) return verdict;

  // Beside another visit the rest is taken at once, so that work which is over never shows as live.
  const isFirstTry = verdict.event.receivedAt === toInstant(tx.now);
  let latest = verdict;
  for (const next of isFirstTry ? rest : []) {
    const { assignmentId, customerId } = step as StatusStep;
    const after = next.after ?? [latest.event.id];
    const fromStatus = next.fromStatus ?? latest.event.toStatus;
    // One that cannot follow is left to be judged when it is sent by itself.
    if (!fromStatus || !rulesFrom(fromStatus, 'technician').some(({ to }) => to === next.toStatus))
      break;
    const given = { ...next, fromStatus, assignmentId, customerId, after, isResent: true };
    const outcome = await judge(await requestFor(tx, caller, taskId, { ...given, kind: 'status' }));
    if (outcome instanceof RequestError) break;
    latest = outcome;
  }
  return { task: latest.task, event: verdict.event };
}

/** Judges one step and writes what comes of it. */
export async function takeStep(
  tx: Transaction,
  caller: Caller,
  namedTaskId: string,
  given: Step,
): Promise<Verdict> {
  await requireMark(tx.sql, given.knownMark);
  const { taskId, step } = await followHandIn(tx, caller, namedTaskId, given);
  const verdict = await judgeWithRest(tx, caller, taskId, step);
  // The task that the phone named is gone, even if the one that stands for it is on their list.
  if (taskId !== namedTaskId)
    (verdict instanceof RequestError ? verdict.body : verdict).task = null;
  return verdict;
}
