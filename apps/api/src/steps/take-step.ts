import { type ErrorValues, fitOfStep, isOnAssignment, timeOrNull } from '@dispatch/domain';
import type { Transaction } from '../context/commit';
import type { Caller } from '../context/handler';
import { found, RequestError } from '../foundation/request-error';
import { findTask, loadVisibleTask } from '../rows/task-rows';
import { claimVisit } from '../rows/visit-rows';
import { everHeld } from '../tasks/timeline';
import { wasRecoveredFrom } from './lost-tasks';
import { recordNote } from './notes';
import { refuse } from './refusals';
import { acceptRepeat, earlierVerdict, ownDecline, ownEntry } from './repeats';
import { requireMark } from './restores';
import { applyStatusStep } from './status-steps';
import type { NoteStep, StatusStep, Step, StepRequest, Verdict } from './step';

function holdsTask({ caller, stored: { task } }: StepRequest): boolean {
  return task.technicianId === caller.id && task.status !== 'cancelled';
}

/** The assignment on which the step was tapped has ended, or a restore has lost it. */
async function refuseAsEnded(request: StepRequest, values?: ErrorValues): Promise<Verdict> {
  const isLost = await wasRecoveredFrom(request.tx.sql, request.caller.id, request.stored.task.id);
  return refuse(request, isLost ? 'task_lost' : 'version_conflict', values);
}

function resumable({ stored: { task } }: StepRequest): RequestError {
  return new RequestError('version_conflict', { resumable: true, task });
}

async function judgeAdminsStep(request: StepRequest<StatusStep>): Promise<Verdict> {
  const { task, statusVersion } = request.stored;
  const version = request.step.version ?? task.version;
  if (version === task.version) return applyStatusStep(request);
  const onlyDetailsChanged = version >= statusVersion && version < task.version;
  return onlyDetailsChanged ? resumable(request) : refuse(request, 'version_conflict');
}

async function judgeTechniciansStep(request: StepRequest<StatusStep>): Promise<Verdict> {
  const { stored, step } = request;
  const { task } = stored;
  const version = step.version ?? task.version;
  // After a restore a version can be ahead of the task's, which only an assignment's id can excuse.
  const isAhead = version > task.version && !step.assignmentId;

  if (!holdsTask(request) || isAhead || !isOnAssignment({ ...step, version }, task)) {
    const decline = await ownDecline(request);
    if (decline && step.toStatus === 'unassigned') return acceptRepeat(request, decline);
    return refuseAsEnded(request, decline && { reason: 'declined_elsewhere' });
  }
  if (version !== task.version) return resumable(request);

  const fit = fitOfStep(step, task.status);
  if (fit === 'applies') return applyStatusStep(request);
  const earlier = fit === 'repeat' && (await ownEntry(request, step.toStatus));
  if (earlier) return acceptRepeat(request, earlier);
  return refuse(request, 'illegal_transition', { reason: 'step_outdated', status: task.status });
}

async function judgeNote(request: StepRequest<NoteStep>): Promise<Verdict> {
  if (request.caller.role === 'technician' && !holdsTask(request)) return refuseAsEnded(request);
  return { task: request.stored.task, event: await recordNote(request) };
}

/** A former holder's step is still judged, also on a task that was deleted. */
async function loadForStep(
  { sql }: Transaction,
  caller: Caller,
  id: string,
): Promise<StepRequest['stored']> {
  if (caller.role === 'admin') return loadVisibleTask(sql, caller, id);
  const stored = await findTask(sql, id);
  return found(stored && (await everHeld(sql, caller.id, stored.task)) ? stored : null);
}

/** Judges one step and writes what comes of it. docs/sync.md gives the order. */
export async function takeStep(
  tx: Transaction,
  caller: Caller,
  taskId: string,
  step: Step,
): Promise<Verdict> {
  await requireMark(tx.sql, step.knownMark);
  const request = { tx, caller, step, stored: await loadForStep(tx, caller, taskId) };
  const earlier = await earlierVerdict(request);
  if (earlier) return earlier;
  if (step.kind === 'note') return judgeNote({ ...request, step });
  if (caller.role === 'admin') return judgeAdminsStep({ ...request, step });

  const verdict = await judgeTechniciansStep({ ...request, step });
  if (step.deviceId && !(verdict instanceof RequestError)) {
    const at = Math.min(timeOrNull(step.at) ?? tx.now, tx.now);
    await claimVisit(tx.sql, { taskId, technicianId: caller.id, deviceId: step.deviceId, at });
  }
  return verdict;
}
