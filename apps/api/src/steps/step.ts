import { type Reply, settleTime, type Task, taskFor, timeOrNull } from '@dispatch/domain';
import type { Transaction } from '../context/commit';
import type { Call, Caller } from '../context/handler';
import { RequestError } from '../foundation/request-error';
import { isVisibleTo, type StoredTask } from '../rows/task-rows';
import type { Entry } from '../tasks/timeline';

export type StatusStep = Call<'transition'>['body'] & { kind: 'status' };
export type NoteStep = Call<'addNote'>['body'] & { kind: 'note' };
export type Step = StatusStep | NoteStep;

export interface StepRequest<Kind extends Step = Step> {
  tx: Transaction;
  caller: Caller;
  stored: StoredTask;
  step: Kind;
}

/** A refusal is returned, not thrown, so that its timeline entry commits. */
export type Verdict = Reply<'transition'> | RequestError;

export function taskForCaller({ caller, stored }: StepRequest): Task | null {
  return isVisibleTo(caller, stored) ? taskFor(caller, stored.task) : null;
}

export function holdsTask({ caller, stored: { task } }: StepRequest): boolean {
  return task.technicianId === caller.id && task.status !== 'cancelled';
}

export function resumable(request: StepRequest): RequestError {
  return new RequestError('version_conflict', { resumable: true, task: taskForCaller(request) });
}

/** The step's id, note and time, the last held between `notBefore` and now. */
export function entryOf(
  { tx, stored, step }: StepRequest,
  notBefore = Date.parse(stored.task.createdAt),
): Entry & { at: number } {
  const time = settleTime(timeOrNull(step.at) ?? tx.now, { notBefore, now: tx.now });
  return {
    id: step.id ?? undefined,
    note: step.note ?? null,
    at: time.at,
    timeUncertain: time.timeUncertain ? 1 : 0,
  };
}
