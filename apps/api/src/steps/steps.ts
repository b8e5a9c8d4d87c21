import {
  applyChange,
  distanceM,
  isOnVisit,
  positionOf,
  type Reply,
  settleTime,
  type Status,
  type Task,
  type TaskEvent,
  toInstant,
  timeOrNull,
} from '@dispatch/domain';
import { raiseRefusal } from '../attention/entries';
import { commit, type Transaction } from '../context/commit';
import type { Context } from '../context/context';
import type { Caller, Call, Handler } from '../context/handler';
import { found, invalid, RequestError } from '../foundation/request-error';
import { notify } from '../notifications/inbox';
import { findOpenVisit } from '../rows/visit-rows';
import { announceTask, setDeleted } from '../tasks/save-task';
import { recordStatusChange } from '../tasks/status-change';
import { findTask, isVisibleTo, loadVisibleTask, type StoredTask } from '../rows/task-rows';
import { appendEvent, type Entry, everHeld, findEvent, toEvent } from '../tasks/timeline';

/** A status change, or a note when it has no `toStatus`. */
type Step = Omit<Call<'transition'>['body'], 'toStatus'> & { toStatus?: Status };

interface StepRequest {
  tx: Transaction;
  caller: Caller;
  stored: StoredTask;
  step: Step;
}

/** A refusal is returned, not thrown, so that its timeline entry commits. */
type Verdict = Reply<'transition'> | RequestError;
type RefusalCode = NonNullable<TaskEvent['refusalCode']>;

function taskForCaller({ caller, stored }: StepRequest): Task | null {
  return isVisibleTo(caller, stored) ? stored.task : null;
}

function hasLostTask({ caller, stored: { task } }: StepRequest): boolean {
  return (
    caller.role === 'technician' && (task.technicianId !== caller.id || task.status === 'cancelled')
  );
}

function finalRefusal(request: StepRequest, code: RefusalCode, message?: string): RequestError {
  return new RequestError(code, { message, resumable: false, task: taskForCaller(request) });
}

function entryOf(
  { tx, caller, stored, step }: StepRequest,
  notBefore?: number,
): Entry & { at: number } {
  const time = settleTime(timeOrNull(step.at) ?? tx.now, { notBefore, now: tx.now });
  const isPartOfVisit =
    caller.role === 'technician' &&
    step.toStatus !== undefined &&
    (isOnVisit(step.toStatus) || step.toStatus === 'completed' || isOnVisit(stored.task.status));
  // Off a visit, no position is recorded.
  const position = isPartOfVisit ? positionOf(step) : null;
  const pin = positionOf(stored.task.customer);
  return {
    id: step.id ?? undefined,
    note: step.note ?? null,
    at: time.at,
    timeUncertain: time.timeUncertain ? 1 : 0,
    ...position,
    distanceToPinM: position && pin && Math.round(distanceM(position, pin)),
  };
}

/** The task stays as it is, but the work is kept on its timeline and the admins are told. */
async function refuse(
  request: StepRequest,
  code: RefusalCode,
  message?: string,
): Promise<RequestError> {
  const { tx, caller, stored, step } = request;
  // With no id a status step cannot be told from its own retry, so it would be kept many times.
  if (caller.role === 'admin' || (step.toStatus && !step.id))
    return finalRefusal(request, code, message);

  const { task } = stored;
  if (stored.isDeleted) await setDeleted(tx, task, false);
  const entry = entryOf(request);
  await appendEvent(tx, task, caller, 'refused', {
    ...entry,
    fromStatus: step.toStatus ? task.status : null,
    toStatus: step.toStatus ?? null,
    refusalCode: code,
    refusalMessage: message ?? null,
  });
  await raiseRefusal(tx, {
    taskId: task.id,
    technicianId: caller.id,
    note: step.note ?? null,
    refusedStatus: step.toStatus ?? null,
    since: entry.at,
  });
  await notify(tx, { kind: 'refused', to: 'admins' }, task, caller);
  announceTask(tx, task);
  return finalRefusal({ ...request, stored: { ...stored, isDeleted: false } }, code, message);
}

/** The outcome that this step had the first time, if it came before. */
async function earlierVerdict(request: StepRequest): Promise<Verdict | undefined> {
  const { tx, caller, stored, step } = request;
  const row = step.id ? await findEvent(tx.sql, step.id) : undefined;
  if (!row) return undefined;
  const isSameStep =
    row.taskId === stored.task.id &&
    row.byUserId === caller.id &&
    row.toStatus === (step.toStatus ?? null) &&
    row.kind !== 'edit';
  if (!isSameStep) return new RequestError('id_reused');
  if (row.refusalCode)
    return finalRefusal(request, row.refusalCode, row.refusalMessage ?? undefined);
  return { task: taskForCaller(request), event: toEvent(row, caller) };
}

async function judgeStatusStep(request: StepRequest, toStatus: Status): Promise<Verdict> {
  const { tx, caller, stored, step } = request;
  const { task } = stored;
  const isTechnician = caller.role === 'technician';
  const version = step.version ?? task.version;

  if (hasLostTask(request)) return refuse(request, 'version_conflict');
  if (version !== task.version) {
    const onlyDetailsChanged = version >= stored.statusVersion && version < task.version;
    return onlyDetailsChanged
      ? new RequestError('version_conflict', { resumable: true, task })
      : refuse(request, 'version_conflict');
  }

  const visit = isTechnician ? await findOpenVisit(tx.sql, caller.id) : undefined;
  const entry = entryOf(request, stored.statusAt);
  const outcome = applyChange(task, caller, {
    toStatus,
    note: step.note,
    at: toInstant(entry.at),
    hasOtherVisit: visit !== undefined && visit.taskId !== task.id,
  });
  if (!outcome.ok) {
    return outcome.code === 'invalid_request'
      ? invalid('note', outcome.message)
      : refuse(request, outcome.code, outcome.message);
  }
  const { task: after, event } = await recordStatusChange(tx, caller, task, outcome, entry);
  return { task: taskForCaller({ ...request, stored: { ...stored, task: after } }), event };
}

async function judgeNote(request: StepRequest): Promise<Verdict> {
  const { task } = request.stored;
  if (hasLostTask(request)) return refuse(request, 'version_conflict');
  announceTask(request.tx, task);
  return {
    task,
    event: await appendEvent(request.tx, task, request.caller, 'note', entryOf(request)),
  };
}

/** A former holder's step is still judged, also on a task that was deleted. */
async function loadForStep({ sql }: Transaction, caller: Caller, id: string): Promise<StoredTask> {
  if (caller.role === 'admin') return loadVisibleTask(sql, caller, id);
  const stored = await findTask(sql, id);
  return found(stored && (await everHeld(sql, caller.id, stored.task)) ? stored : null);
}

async function takeStep(
  context: Context,
  { caller, id, body: step }: { caller: Caller; id: string; body: Step },
): Promise<Reply<'transition'>> {
  const verdict = await commit(context, async (tx) => {
    const request: StepRequest = { tx, caller, step, stored: await loadForStep(tx, caller, id) };
    const earlier = await earlierVerdict(request);
    return (
      earlier ?? (step.toStatus ? judgeStatusStep(request, step.toStatus) : judgeNote(request))
    );
  });
  if (verdict instanceof RequestError) throw verdict;
  return verdict;
}

export const transition: Handler<'transition'> = takeStep;

export const addNote: Handler<'addNote'> = async (context, call) => {
  const { event } = await takeStep(context, call);
  return { event };
};
