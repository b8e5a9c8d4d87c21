import type { TaskEvent } from '../records/event';
import { isOnVisit, type Status } from '../records/status';
import type { VisitEnd } from '../records/visit';
import type { Time } from '../time';
import type { VisitTimes } from './minutes';

/** A technician's Start travel, Arrived, Pause or completion, whether applied or refused. */
export interface VisitStep extends Pick<TaskEvent, 'taskId' | 'fromStatus' | 'refusalCode'> {
  toStatus: Status;
  at: Time;
  /** When the assignment that it was tapped on ended. 0 if a restore has lost that assignment. */
  assignmentEndedAt: Time | null;
  taskCompletedAt: Time | null;
}

export interface VisitOfSteps<Step> extends VisitTimes {
  endedBy: VisitEnd | null;
  steps: [Step, ...Step[]];
  /** Its Start travel is missing, or its end is only its last step. */
  isIncomplete: boolean;
}

/** A step of unknown origin may be a pause, so it counts. */
export function isVisitStep({
  fromStatus,
  toStatus,
}: Partial<Pick<TaskEvent, 'fromStatus' | 'toStatus'>>): boolean {
  if (toStatus === 'accepted') return fromStatus !== 'assigned';
  return !!toStatus && (isOnVisit(toStatus) || toStatus === 'completed');
}

/** A Start travel that could not begin a trip is no visit, unless its technician went on with it. */
export function withoutFalseStarts<Step extends VisitStep>(steps: readonly Step[]): Step[] {
  return steps.filter(({ taskId, toStatus, at, refusalCode, assignmentEndedAt }, index) => {
    const isTooLate = refusalCode !== null && at >= (assignmentEndedAt ?? Infinity);
    if (toStatus !== 'en_route' || !(isTooLate || refusalCode === 'visit_in_progress')) return true;
    const next = steps.slice(index + 1).find((step) => step.taskId === taskId);
    return !!next && next.toStatus !== 'en_route';
  });
}

/** A step from an assignment that has ended says nothing about a visit of the present one. */
function continues([first]: [VisitStep, ...VisitStep[]], step: VisitStep): boolean {
  return (
    step.toStatus !== 'en_route' &&
    step.taskId === first.taskId &&
    (step.assignmentEndedAt === null) === (first.assignmentEndedAt === null)
  );
}

function toVisit<Step extends VisitStep>(
  steps: [Step, ...Step[]],
  nextStartAt: Time | undefined,
): VisitOfSteps<Step> {
  const [first] = steps;
  const last = steps.at(-1) ?? first;
  const visit = {
    steps,
    startedAt: first.at,
    arrivedAt: steps.find(({ toStatus }) => toStatus === 'on_site')?.at ?? null,
    isIncomplete: first.toStatus !== 'en_route',
  };
  if (!isOnVisit(last.toStatus)) {
    const endedBy = last.toStatus === 'completed' ? 'completion' : 'pause';
    return { ...visit, endedAt: last.at, endedBy };
  }
  // A device that was behind may have tapped the last step on an earlier assignment.
  const closedAt = Math.max(
    ...steps.map((step) => step.assignmentEndedAt ?? step.taskCompletedAt ?? Infinity),
  );
  const endedAt = Math.max(closedAt, last.at);
  if (nextStartAt !== undefined && nextStartAt < endedAt)
    return { ...visit, endedAt: nextStartAt, endedBy: 'later_start' };
  if (endedAt === Infinity) return { ...visit, endedAt: null, endedBy: null };
  return {
    ...visit,
    endedAt,
    endedBy: last.assignmentEndedAt === null ? 'completion' : 'admin',
    isIncomplete: visit.isIncomplete || closedAt < last.at,
  };
}

/**
 * One technician's visits, from their steps in the order of the taps. No two overlap, no part of
 * one is negative, and only the last can be open.
 */
export function visitsOf<Step extends VisitStep>(steps: readonly Step[]): VisitOfSteps<Step>[] {
  const trips: [Step, ...Step[]][] = [];
  let open: [Step, ...Step[]] | undefined;
  for (const step of withoutFalseStarts(steps)) {
    if (open && continues(open, step)) {
      open.push(step);
      if (!isOnVisit(step.toStatus)) open = undefined;
    } else if (isOnVisit(step.toStatus)) trips.push((open = [step]));
  }
  return trips.map((trip, index) => toVisit(trip, trips[index + 1]?.[0].at));
}
