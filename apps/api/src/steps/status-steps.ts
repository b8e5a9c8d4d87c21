import {
  applyChange,
  distanceM,
  type ErrorValues,
  fitOfStep,
  isOnAssignment,
  isPastTrackingLimit,
  pinFor,
  positionOf,
  type Status,
  toInstant,
} from '@dispatch/domain';
import { errorAt, found } from '../foundation/request-error';
import { findTask } from '../rows/task-rows';
import { notifyOfChanges } from '../tasks/notifications';
import { announceTask } from '../tasks/save-task';
import { settlePin } from '../tasks/settle-pin';
import { updateVisits, writeStatusChange } from '../tasks/status-change';
import { type Entry, insertEvent, loadEvent } from '../tasks/timeline';
import { correctFutureTimes } from '../tracking/open-visit';
import { findOpenVisit } from '../visits/rows';
import { endedCode, type Refusal, refuse } from './refusals';
import { acceptRepeat } from './repeats';
import {
  holdsTask,
  resumable,
  type StatusStep,
  type StepRequest,
  taskForCaller,
  type Verdict,
} from './step';
import { affectedSince, type EventFacts, isApplied, placeInTime, type TimedStep } from './timing';

/** Off a visit, and past its limit, no position is recorded. */
function placeOf({ stored, step, own, entry }: TimedStep): Entry {
  const start =
    step.toStatus === 'en_route'
      ? entry
      : own.findLast(({ toStatus, at }) => toStatus === 'en_route' && at <= entry.at);
  const isTracked = entry.isVisitStep && !isPastTrackingLimit((start ?? entry).at, entry.at);
  const position = isTracked ? positionOf(step) : null;
  const pin = pinFor('distance', stored.task.customer);
  return { ...position, distanceToPinM: position && pin && Math.round(distanceM(position, pin)) };
}

/** Makes the visits anew, and returns the request with the task as it then stands. */
async function withVisitsUpdated(request: TimedStep): Promise<TimedStep> {
  const { tx, caller, stored, entry } = request;
  if (!entry.isVisitStep) return request;
  await updateVisits(tx, caller, affectedSince(request));
  if (stored.task.status === 'completed') await settlePin(tx, stored.task.id);
  return { ...request, stored: found(await findTask(tx.sql, stored.task.id)) };
}

/** The work of a refused step still counts for its technician's visits. */
async function refuseWork(
  request: TimedStep,
  problem: Refusal,
  entry: TimedStep['entry'],
): Promise<Verdict> {
  const error = await refuse(request, problem, entry);
  error.body.task = taskForCaller(await withVisitsUpdated(request));
  return error;
}

/** A step that its technician cannot have tapped is no part of a visit. */
function refuseAsIllegal(request: TimedStep, values?: ErrorValues): Promise<Verdict> {
  const { step, stored, entry } = request;
  const fromStatus = step.fromStatus ?? stored.task.status;
  return refuse(
    request,
    { code: 'illegal_transition', values },
    { ...entry, fromStatus, isVisitStep: 0 },
  );
}

/**
 * Puts the step to the task rules as if the task were in `from`. A step that is filed in the past
 * is on the timeline and counts for minutes, but leaves the task as it is.
 */
async function record(
  request: TimedStep,
  from: Status,
  { isInPast = false, hasOtherVisit = false },
): Promise<Verdict> {
  const { tx, caller, stored, step } = request;
  const { task } = stored;
  const entry = { ...request.entry, fromStatus: from };
  const change = { ...step, at: toInstant(entry.at), hasOtherVisit };
  const outcome = applyChange({ ...task, status: from }, caller, change);
  if (!outcome.ok) {
    if (outcome.code === 'invalid_request') return errorAt('note', outcome);
    if (outcome.code === 'illegal_transition') return refuseAsIllegal(request, outcome.values);
    return refuseWork(request, { code: outcome.code, values: outcome.values }, entry);
  }

  let after = task;
  let eventId: string;
  if (isInPast) {
    eventId = await insertEvent(tx, task, caller, 'status', {
      ...entry,
      ...placeOf(request),
      toStatus: step.toStatus,
      fromTechnicianId: caller.id,
      toTechnicianId: caller.id,
      isLate: 1,
    });
    announceTask(tx, task);
  } else {
    const written = await writeStatusChange(tx, caller, task, outcome, {
      ...entry,
      ...placeOf(request),
    });
    await notifyOfChanges(tx, caller, [written]);
    ({ task: after, eventId } = written);
  }
  const updated = await withVisitsUpdated({ ...request, stored: { ...stored, task: after } });
  return { task: taskForCaller(updated), event: await loadEvent(tx.sql, caller, eventId) };
}

/** The entry that ended the step's assignment. Without the assignment's id, the version decides. */
function endOfAssignment({ history, step, caller, stored }: TimedStep): EventFacts | undefined {
  const endings = history.filter(
    (entry) =>
      isApplied(entry) &&
      entry.fromTechnicianId === caller.id &&
      (entry.acceptedEventId ||
        ['assigned', 'unassigned', 'cancelled'].includes(`${entry.toStatus}`)),
  );
  const version = step.version ?? stored.task.version;
  const candidates = endings.filter(
    ({ endedAssignmentId }) => !endedAssignmentId || !step.assignmentId,
  );
  return (
    endings.find(
      ({ endedAssignmentId }) => step.assignmentId && endedAssignmentId === step.assignmentId,
    ) ??
    candidates.find((entry) => entry.version > version) ??
    candidates.findLast(({ fromStatus }) => fromStatus !== 'cancelled')
  );
}

async function judgeOnEndedAssignment(request: TimedStep): Promise<Verdict> {
  const { caller, step, from, entry } = request;
  const end = endOfAssignment(request);
  const isDeclined =
    end?.byUserId === caller.id && end.toStatus === 'unassigned' && step.fromStatus;
  if (isDeclined && step.toStatus === 'unassigned') return acceptRepeat(request, end);
  return refuseWork(
    request,
    {
      code: await endedCode(request),
      values: isDeclined ? { reason: 'declined_elsewhere' } : undefined,
    },
    { ...entry, fromStatus: from, assignmentEndedAt: end?.at ?? 0 },
  );
}

/** The entry that already says all that the step says. */
function repeatedEntry({ own, step, from, entry, isLive }: TimedStep): EventFacts | undefined {
  if (!entry.isVisitStep) return own.find(({ fromStatus }) => fromStatus === from);
  const latest = own.toSorted((a, b) => a.at - b.at).at(-1);
  if (step.toStatus === 'completed') return latest?.toStatus === 'completed' ? latest : undefined;
  // One that waited on its device is kept, since steps that are still to come may lie before it.
  return isLive ? own.findLast(({ toStatus }) => toStatus === step.toStatus) : undefined;
}

async function judgeOnAssignment(request: TimedStep, hasOtherVisit: boolean): Promise<Verdict> {
  const { stored, step, own, from, isLive } = request;
  const { status, version } = stored.task;
  const isAccept = from === 'assigned' && step.toStatus === 'accepted';
  const isDone = status === 'completed';
  if (request.isLate && !isAccept)
    return record(request, from, { isInPast: isDone || step.toStatus !== 'completed' });

  if ((step.version ?? version) !== version) {
    // Sent again on the new version, it would be taken for a Pause.
    if (isAccept && !step.fromStatus && status !== 'assigned')
      return refuse(request, { code: 'version_conflict' }, { ...request.entry, fromStatus: from });
    return resumable(request);
  }
  const fit = fitOfStep(step, status);
  if (fit === 'applies') return record(request, status, { hasOtherVisit });
  const repeated = fit === 'repeat' && repeatedEntry(request);
  if (repeated) return acceptRepeat(request, repeated);

  const wasOnScreen = !isLive || !!step.after || own.some(({ toStatus }) => toStatus === from);
  if (step.toStatus === 'unassigned' || !(wasOnScreen || isAccept))
    return refuseAsIllegal(request, { reason: 'step_outdated', status });
  return record(request, from, { isInPast: isDone || isAccept, hasOtherVisit });
}

/** Judges a technician's status step. docs/sync.md gives the order. */
export async function judgeStatusStep(request: StepRequest<StatusStep>): Promise<Verdict> {
  const { tx, caller, step } = request;
  const { task } = request.stored;
  const open = await findOpenVisit(tx.sql, caller.id);
  if (open) await correctFutureTimes(tx.sql, open, tx.now);

  const version = step.version ?? task.version;
  // After a restore a version can be ahead of the task's, which only an assignment's id can excuse.
  const isAhead = version > task.version && !step.assignmentId;
  const hasEnded = !holdsTask(request) || isAhead || !isOnAssignment({ ...step, version }, task);
  const timed = await placeInTime(request, hasEnded);
  if (hasEnded) return judgeOnEndedAssignment(timed);
  // The one-visit rule stops a live tap. Any other start ends the visit that was left open.
  return judgeOnAssignment(timed, timed.isLive && !!open && open.taskId !== task.id);
}
