import {
  applyChange,
  CLOCK_TOLERANCE_MS,
  distanceM,
  isOnVisit,
  isPastTrackingLimit,
  pinFor,
  positionOf,
  type Task,
  timeOrNull,
  toInstant,
} from '@dispatch/domain';
import { errorAt, found, RequestError } from '../foundation/request-error';
import { findTask } from '../rows/task-rows';
import { findOpenVisit, type Visit } from '../rows/visit-rows';
import { recordStatusChange } from '../tasks/status-change';
import type { Entry } from '../tasks/timeline';
import { refuse } from './refusals';
import { earlierVerdict } from './repeats';
import { entryOf, type StatusStep, type StepRequest, taskForCaller, type Verdict } from './step';

type Request = StepRequest<StatusStep>;

/** Off a visit, and past its limit, no position is recorded. */
function placeOf({ caller, stored, step }: Request, visit: Visit | undefined, at: number): Entry {
  const isTracked = visit
    ? !isPastTrackingLimit(visit.startedAt, at)
    : caller.role === 'technician' && isOnVisit(step.toStatus);
  const position = isTracked ? positionOf(step) : null;
  const pin = pinFor('distance', stored.task.customer);
  return { ...position, distanceToPinM: position && pin && Math.round(distanceM(position, pin)) };
}

/** Whether a Start travel and the steps sent with it make a whole visit that ended before `open`. */
async function endedBefore(request: Request, open: Visit): Promise<boolean> {
  const { caller, stored, step } = request;
  const rest = step.restOfVisit ?? [];
  const endedAt = timeOrNull(rest.at(-1)?.at);
  if (endedAt === null || endedAt > open.startedAt + CLOCK_TOLERANCE_MS) return false;

  const ids = [step, ...rest].flatMap(({ id }) => id ?? []);
  if (new Set(ids).size < ids.length) return false;
  let task: Task = stored.task;
  for (const next of [step, ...rest]) {
    const outcome = applyChange(task, caller, { ...next, at: toInstant(endedAt) });
    if (!outcome.ok || (await earlierVerdict({ ...request, step: { ...next, kind: 'status' } })))
      return false;
    task = outcome.task;
  }
  return !isOnVisit(task.status);
}

/** All in one transaction, so that nobody ever sees the technician on two visits. */
async function applyPastVisit(request: Request, open: Visit): Promise<Verdict> {
  const { tx, stored, step } = request;
  // The database allows one open visit, so the present one is closed while the past one is played.
  const setEnd = (endedAt: number | null): Promise<unknown> =>
    tx.sql.updateTable('visits').set({ endedAt }).where('seq', '=', open.seq).execute();
  async function apply(next: StatusStep): Promise<Exclude<Verdict, RequestError>> {
    const current = found(await findTask(tx.sql, stored.task.id));
    const verdict = await applyStatusStep({ ...request, stored: current, step: next });
    if (verdict instanceof RequestError) throw verdict;
    return verdict;
  }

  await setEnd(tx.now);
  const start = await apply(step);
  let { task } = start;
  for (const next of step.restOfVisit ?? []) ({ task } = await apply({ ...next, kind: 'status' }));
  await setEnd(null);
  return { task, event: start.event };
}

/** Puts a step that is based on the task as it stands to the task rules and the one-visit rule. */
export async function applyStatusStep(request: Request): Promise<Verdict> {
  const { tx, caller, stored, step } = request;
  const { task } = stored;
  const open = caller.role === 'technician' ? await findOpenVisit(tx.sql, caller.id) : undefined;
  const ownVisit = open?.taskId === task.id ? open : undefined;
  const entry = entryOf(request, stored.statusAt);
  const outcome = applyChange(task, caller, {
    toStatus: step.toStatus,
    note: step.note,
    at: toInstant(entry.at),
    hasOtherVisit: open !== ownVisit,
  });
  if (!outcome.ok) {
    if (outcome.code === 'invalid_request') return errorAt('note', outcome);
    if (outcome.code === 'visit_in_progress' && open && (await endedBefore(request, open)))
      return applyPastVisit(request, open);
    return refuse(request, outcome.code, outcome.values);
  }
  const { task: after, event } = await recordStatusChange(tx, caller, task, outcome, {
    ...entry,
    ...placeOf(request, ownVisit, entry.at),
  });
  return { task: taskForCaller({ ...request, stored: { ...stored, task: after } }), event };
}
