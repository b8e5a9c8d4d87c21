import type { ErrorValues, TaskEvent } from '@dispatch/domain';
import { raiseRefusal } from '../attention/entries';
import { RequestError } from '../foundation/request-error';
import { notify } from '../notifications/inbox';
import { announceTask, setDeleted } from '../tasks/save-task';
import { customerIdAt, insertEvent } from '../tasks/timeline';
import { entryOf, type StepRequest, taskForCaller } from './step';

type RefusalCode = NonNullable<TaskEvent['refusalCode']>;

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
  code: RefusalCode,
  values?: ErrorValues,
): Promise<RequestError> {
  const { tx, caller, stored, step } = request;
  // With no id a status step cannot be told from its own retry, so it would be kept many times.
  if (caller.role === 'admin' || (step.kind === 'status' && !step.id))
    return refusalError(request, code, values);

  const { task } = stored;
  if (stored.isDeleted) await setDeleted(tx, task, false);
  const entry = entryOf(request);
  const statuses =
    step.kind === 'status'
      ? { fromStatus: step.fromStatus ?? task.status, toStatus: step.toStatus }
      : { fromStatus: null, toStatus: null };
  await insertEvent(tx, task, caller, 'refused', {
    ...entry,
    ...statuses,
    workCustomerId: await workCustomerId(request),
    refusalCode: code,
    refusalValues: values ? JSON.stringify(values) : null,
  });
  await raiseRefusal(tx, {
    taskId: task.id,
    technicianId: caller.id,
    note: step.note ?? null,
    refusedStatus: statuses.toStatus,
    since: entry.at,
  });
  await notify(tx, { kind: 'refused', to: 'admins' }, task, caller, { text: step.note });
  announceTask(tx, task);
  return refusalError({ ...request, stored: { ...stored, isDeleted: false } }, code, values);
}
