import { type ErrorValues, type Problem, type TaskEvent } from '@dispatch/domain';
import { raiseRefusal } from '../attention/entries';
import { RequestError } from '../foundation/request-error';
import { notify } from '../notifications/inbox';
import { announceTask, setDeleted } from '../tasks/save-task';
import { customerIdAt, type Entry, insertEvent } from '../tasks/timeline';
import { wasRecoveredFrom } from './lost-tasks';
import { type StepRequest, taskForCaller } from './step';

type RefusalCode = NonNullable<TaskEvent['refusalCode']>;

export type Refusal = Problem<RefusalCode>;

/** The assignment on which the step was tapped has ended, or a restore has lost it. */
export async function endedCode({ tx, caller, stored }: StepRequest): Promise<RefusalCode> {
  return (await wasRecoveredFrom(tx.sql, caller.id, stored.task.id))
    ? 'task_lost'
    : 'version_conflict';
}

export function refusalError(
  request: StepRequest,
  code: RefusalCode,
  values?: ErrorValues,
): RequestError {
  return new RequestError(code, { values, resumable: false, task: taskForCaller(request) });
}

async function workCustomerId({ tx, stored: { task }, step }: StepRequest): Promise<string | null> {
  const version = (step.kind === 'status' ? step.version : null) ?? task.version;
  return step.customerId ?? customerIdAt(tx.sql, task, version);
}

/**
 * The task stays as it is, but the work is kept on its timeline and the admins are told. Its
 * position is not kept, since the visit was never the technician's to make.
 */
export async function refuse(
  request: StepRequest,
  { code, values }: Refusal,
  entry: Entry & { at: number },
): Promise<RequestError> {
  const { tx, caller, stored, step } = request;
  // With no id a status step cannot be told from its own retry, so it would be kept many times.
  if (step.kind === 'status' && !step.id) return refusalError(request, code, values);

  const { task } = stored;
  if (stored.isDeleted) await setDeleted(tx, task, false);
  const toStatus = step.kind === 'status' ? step.toStatus : null;
  await insertEvent(tx, task, caller, 'refused', {
    ...entry,
    toStatus,
    workCustomerId: await workCustomerId(request),
    refusalCode: code,
    refusalValues: values ? JSON.stringify(values) : null,
  });
  await raiseRefusal(tx, {
    taskId: task.id,
    technicianId: caller.id,
    note: step.note ?? null,
    refusedStatus: toStatus,
    since: entry.at,
  });
  await notify(tx, { kind: 'refused', to: 'admins' }, task, caller, { text: step.note });
  announceTask(tx, task);
  return refusalError({ ...request, stored: { ...stored, isDeleted: false } }, code, values);
}
