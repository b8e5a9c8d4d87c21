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
} from '@dispatch/domain';
import { raiseRefusal } from '../attention/entries';
import type { Caller } from '../auth/sessions';
import { commit, type Transaction } from '../commit';
import type { Context } from '../context';
import type { Call, Handler } from '../http/handler';
import { found, invalid, Refusal } from '../http/refusal';
import { timeOrNull } from '../instants';
import { notify } from '../notifications/inbox';
import { findOpenVisit } from '../tracking/visits';
import { announceTask, setDeleted } from './save-task';
import { recordStatusChange } from './status-change';
import { findTask, isVisibleTo, loadVisibleTask, type StoredTask } from './task-rows';
import { appendEvent, type Entry, everHeld, findEvent, toEvent } from './timeline';

/** A status change, or a note when it has no `toStatus`. */
type Step = Omit<Call<'transition'>['body'], 'toStatus'> & { toStatus?: Status };

interface Case {
  tx: Transaction;
  caller: Caller;
  stored: StoredTask;
  step: Step;
}

/** A refusal is returned, not thrown, so that its timeline entry commits. */
type Verdict = Reply<'transition'> | Refusal;
type RefusalCode = NonNullable<TaskEvent['refusalCode']>;

function taskForCaller({ caller, stored }: Case): Task | null {
  return isVisibleTo(caller, stored) ? stored.task : null;
}

function hasLostTask({ caller, stored: { task } }: Case): boolean {
  return (
    caller.role === 'technician' && (task.technicianId !== caller.id || task.status === 'cancelled')
  );
}

function finalRefusal(of: Case, code: RefusalCode, message?: string): Refusal {
  return new Refusal(code, { message, resumable: false, task: taskForCaller(of) });
}

function entryOf({ tx, caller, stored, step }: Case, notBefore?: number): Entry & { at: number } {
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
async function refuse(of: Case, code: RefusalCode, message?: string): Promise<Refusal> {
  const { tx, caller, stored, step } = of;
  // With no id a status step cannot be told from its own retry, so it would be kept many times.
  if (caller.role === 'admin' || (step.toStatus && !step.id))
    return finalRefusal(of, code, message);

  const { task } = stored;
  if (stored.isDeleted) await setDeleted(tx, task, false);
  const entry = entryOf(of);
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
  return finalRefusal({ ...of, stored: { ...stored, isDeleted: false } }, code, message);
}

/** The outcome that this step had the first time, if it came before. */
async function earlierVerdict(of: Case): Promise<Verdict | undefined> {
  const { tx, caller, stored, step } = of;
  const row = step.id ? await findEvent(tx.sql, step.id) : undefined;
  if (!row) return undefined;
  const isSameStep =
    row.taskId === stored.task.id &&
    row.byUserId === caller.id &&
    row.toStatus === (step.toStatus ?? null) &&
    row.kind !== 'edit';
  if (!isSameStep) return new Refusal('id_reused');
  if (row.refusalCode) return finalRefusal(of, row.refusalCode, row.refusalMessage ?? undefined);
  return { task: taskForCaller(of), event: toEvent(row, caller) };
}

async function judgeStatusStep(of: Case, toStatus: Status): Promise<Verdict> {
  const { tx, caller, stored, step } = of;
  const { task } = stored;
  const isTechnician = caller.role === 'technician';
  const version = step.version ?? task.version;

  if (hasLostTask(of)) return refuse(of, 'version_conflict');
  if (version !== task.version) {
    const onlyDetailsChanged = version >= stored.statusVersion && version < task.version;
    return onlyDetailsChanged
      ? new Refusal('version_conflict', { resumable: true, task })
      : refuse(of, 'version_conflict');
  }

  const visit = isTechnician ? await findOpenVisit(tx.sql, caller.id) : undefined;
  const entry = entryOf(of, stored.statusAt);
  const outcome = applyChange(task, caller, {
    toStatus,
    note: step.note,
    at: toInstant(entry.at),
    hasOtherVisit: visit !== undefined && visit.taskId !== task.id,
  });
  if (!outcome.ok) {
    return outcome.code === 'invalid_request'
      ? invalid('note', outcome.message)
      : refuse(of, outcome.code, outcome.message);
  }
  const { task: after, event } = await recordStatusChange(tx, caller, task, outcome, entry);
  return { task: taskForCaller({ ...of, stored: { ...stored, task: after } }), event };
}

async function judgeNote(of: Case): Promise<Verdict> {
  const { task } = of.stored;
  if (hasLostTask(of)) return refuse(of, 'version_conflict');
  announceTask(of.tx, task);
  return { task, event: await appendEvent(of.tx, task, of.caller, 'note', entryOf(of)) };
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
    const of: Case = { tx, caller, step, stored: await loadForStep(tx, caller, id) };
    const earlier = await earlierVerdict(of);
    return earlier ?? (step.toStatus ? judgeStatusStep(of, step.toStatus) : judgeNote(of));
  });
  if (verdict instanceof Refusal) throw verdict;
  return verdict;
}

export const transition: Handler<'transition'> = takeStep;

export const addNote: Handler<'addNote'> = async (context, call) => {
  const { event } = await takeStep(context, call);
  return { event };
};
