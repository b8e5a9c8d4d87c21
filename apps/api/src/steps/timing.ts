import {
  CLOCK_TOLERANCE_MS,
  isInFuture,
  isOnVisit,
  isVisitStep,
  type Status,
  type Time,
  timeOrNull,
  withoutFalseStarts,
} from '@dispatch/domain';
import type { Selectable } from 'kysely';
import type { Tables } from '../database/tables';
import type { Entry } from '../tasks/timeline';
import { readVisitSteps } from '../visits/steps';
import { entryOf, type StatusStep, type StepRequest } from './step';

type Request = StepRequest<StatusStep>;
export type EventFacts = Selectable<Tables['events']>;

/** A technician's status step, placed among their others. */
export interface TimedStep extends Request {
  /** The task's status entries and refused status steps, in the order of their arrival. */
  history: EventFacts[];
  /** The caller's entries that were applied or filed on the task's present assignment. */
  own: EventFacts[];
  /** The status that was on screen. */
  from: Status;
  entry: Entry & { at: Time };
  /** It was tapped just now, so its technician is still looking when the answer comes. */
  isLive: boolean;
  /** Its technician has since tapped another step on this task, or set off elsewhere. */
  isLate: boolean;
}

const SIGN_IN_LENGTH = 8;
const USUAL_FROM: Partial<Record<Status, Status>> = {
  unassigned: 'assigned',
  en_route: 'accepted',
  on_site: 'en_route',
  completed: 'on_site',
};

export const isApplied = ({ kind, isLate }: EventFacts): boolean => kind === 'status' && !isLate;

/** For a step that does not say what it followed: the last from its device, if it can be that one. */
function likelyPrevious(
  step: StatusStep,
  signIn: string,
  steps: EventFacts[],
): EventFacts | undefined {
  const last = steps.findLast((other) =>
    step.deviceId && other.deviceId
      ? step.deviceId === other.deviceId
      : signIn === (other.signIn ?? signIn),
  );
  const wasSeen = last?.kind === 'refused' || (last?.version ?? 0) <= (step.version ?? Infinity);
  return wasSeen && (step.fromStatus ?? last?.toStatus) === last?.toStatus ? last : undefined;
}

/** `hasEnded`: the assignment on which the step was tapped is not the present one. */
export async function placeInTime(request: Request, hasEnded: boolean): Promise<TimedStep> {
  const { tx, caller, step, stored } = request;
  const { task } = stored;
  const history = await tx.sql
    .selectFrom('events')
    .selectAll()
    .where('taskId', '=', task.id)
    .where('toStatus', 'is not', null)
    .orderBy('seq')
    .execute();
  const assignment = history.find((e) => isApplied(e) && e.version === task.assignedVersion);
  const tapped = history.filter((e) => e.byUserId === caller.id && !e.isAutomatic);
  const own = tapped.filter(({ kind, seq }) => kind === 'status' && seq > (assignment?.seq ?? 0));

  const seen = hasEnded
    ? tapped.at(-1)
    : history.findLast((e) => isApplied(e) && e.version <= (step.version ?? task.version));
  const from = step.fromStatus ?? USUAL_FROM[step.toStatus] ?? seen?.toStatus ?? 'assigned';
  const isPartOfVisit = isVisitStep({ fromStatus: from, toStatus: step.toStatus });

  // A step comes after those that its device had taken or shown, whatever its clock says.
  const claimed = Math.min(timeOrNull(step.at) ?? tx.now, tx.now);
  const range = { from: claimed + 1, to: tx.now + CLOCK_TOLERANCE_MS };
  const later = isPartOfVisit ? await readVisitSteps(tx.sql, caller.id, range) : [];
  const signIn = caller.tokenHash.slice(0, SIGN_IN_LENGTH);
  const followed = step.after
    ? [...tapped, ...later].filter(({ id }) => step.after?.includes(id))
    : [
        likelyPrevious(step, signIn, tapped),
        ...later.filter(({ deviceId }) => deviceId && deviceId === step.deviceId),
      ];
  const bounds = [...followed, hasEnded ? undefined : assignment].flatMap((e) => e?.at ?? []);
  const entry = entryOf(
    request,
    Math.max(...[Date.parse(task.createdAt), ...bounds].filter((at) => !isInFuture(at, tx.now))),
  );

  const isAfter = ({ at }: { at: Time }): boolean => at > entry.at && !isInFuture(at, tx.now);
  const hasSetOffSince = withoutFalseStarts(later).some((e) => isAfter(e) && isOnVisit(e.toStatus));
  return {
    ...request,
    history,
    own,
    from,
    entry: { ...entry, deviceId: step.deviceId, signIn, isVisitStep: isPartOfVisit ? 1 : 0 },
    isLive: !step.isResent && !step.restOfVisit?.length && tx.now - claimed <= CLOCK_TOLERANCE_MS,
    isLate:
      own.some((other) => isAfter(other) && (other.isVisitStep || !isPartOfVisit)) ||
      (isOnVisit(step.toStatus) && hasSetOffSince),
  };
}

/** The time from which visits have to be made anew. A step can give a refused start its visit. */
export function affectedSince({ history, caller, entry }: TimedStep): Time {
  const refused = history.filter((e) => e.refusalCode && e.isVisitStep && e.byUserId === caller.id);
  return Math.min(entry.at, ...refused.map(({ at }) => at));
}
