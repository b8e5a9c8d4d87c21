import type { Status } from '@dispatch/domain';
import { RequestError } from '../foundation/request-error';
import { type EventRow, findEvent, loadEvent, toEvent } from '../tasks/timeline';
import { recordNote } from './notes';
import { refusalError } from './refusals';
import { type StatusStep, type StepRequest, taskForCaller, type Verdict } from './step';

/** The entry that stands for a step's id, and the status that the step asked for. */
async function findStep(
  { tx }: StepRequest,
  id: string,
): Promise<{ row: EventRow; toStatus: Status | null } | undefined> {
  const own = await findEvent(tx.sql, id);
  if (own) return { row: own, toStatus: own.toStatus };
  const repeat = await tx.sql
    .selectFrom('repeatedSteps')
    .select(['eventId', 'toStatus'])
    .where('id', '=', id)
    .executeTakeFirst();
  const row = repeat && (await findEvent(tx.sql, repeat.eventId));
  return row && { row, toStatus: repeat.toStatus };
}

/** The outcome that this step had the first time, if its id came before. */
export async function earlierVerdict(request: StepRequest): Promise<Verdict | undefined> {
  const { caller, stored, step } = request;
  const earlier = step.id ? await findStep(request, step.id) : undefined;
  if (!earlier) return undefined;
  const { row, toStatus } = earlier;
  const isSameStep =
    row.taskId === stored.task.id &&
    row.byUserId === caller.id &&
    row.kind !== 'edit' &&
    toStatus === (step.kind === 'status' ? step.toStatus : null);
  if (!isSameStep) return new RequestError('id_reused');
  if (row.refusalCode)
    return refusalError(
      request,
      row.refusalCode,
      row.refusalValues ? JSON.parse(row.refusalValues) : undefined,
    );
  return { task: taskForCaller(request), event: toEvent(row, caller) };
}

/** Answers with the entry that the step repeats. Words that the entry lacks are kept as a note. */
export async function acceptRepeat(
  request: StepRequest<StatusStep>,
  earlier: { id: string; note: string | null },
): Promise<Verdict> {
  const { tx, caller, step } = request;
  const { id, toStatus, note, at } = step;
  const event =
    note && note !== earlier.note
      ? await recordNote({ ...request, step: { kind: 'note', note, at } })
      : await loadEvent(tx.sql, caller, earlier.id);
  if (id)
    await tx.sql.insertInto('repeatedSteps').values({ id, toStatus, eventId: event.id }).execute();
  return { task: taskForCaller(request), event };
}
