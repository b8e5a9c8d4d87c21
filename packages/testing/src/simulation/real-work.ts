import { isOnVisit, type Status, type TaskEvent } from '@dispatch/domain';
import type { Ending } from './check-steps';
import type { FieldWorker } from './field-worker';
import type { WitnessedStep } from './witness';

interface RealVisit {
  taskId: string;
  assignmentId: string;
  startedAt: number;
  arrivedAt: number | null;
  endedAt: number | null;
}

/** What one technician really did, from the taps that were seen and the true time of each. */
export interface RealWork {
  visits: RealVisit[];
  /** By assignment id: where the technician's own taps leave its task. */
  statuses: Map<string, Status>;
  /** The furthest that one of their clocks was from the truth. */
  clockErrorMs: number;
}

export const endsAssignment = ({ kind, isLate, toStatus, acceptedEventId }: TaskEvent) =>
  kind === 'status' &&
  !isLate &&
  (!!acceptedEventId || ['assigned', 'unassigned', 'cancelled'].includes(toStatus!));

/** Infinity while it lasts, and 0 if a restore has lost it. */
function assignmentEnd({ taskId, assignmentId }: RealVisit | WitnessedStep, ending: Ending) {
  const changes = ending.timelines.get(taskId)!.filter(endsAssignment);
  const index = changes.findIndex(({ id }) => id === ending.assignments.get(assignmentId));
  return index < 0 ? 0 : changes[index + 1] ? Date.parse(changes[index + 1]!.at) : Infinity;
}

const isOnTrip = ({ fromStatus, toStatus }: WitnessedStep) =>
  isOnVisit(fromStatus!) || isOnVisit(toStatus!);

/** A tap that the server stopped at once, or that only said again what it knew, was no work. */
function withoutIdleTaps(taps: WitnessedStep[], ending: Ending) {
  const entryOf = ({ id, taskId }: WitnessedStep) =>
    ending.timelines.get(taskId)!.find((event) => event.id === id);
  const made = taps.filter(entryOf);
  return made.filter((tap, index) => {
    const wasStopped =
      entryOf(tap)!.refusalCode === 'visit_in_progress' || assignmentEnd(tap, ending) <= tap.trueAt;
    const next = made.slice(index + 1).find(({ taskId }) => taskId === tap.taskId);
    return tap.toStatus !== 'en_route' || !wasStopped || isOnVisit(next?.fromStatus ?? 'accepted');
  });
}

function visitsFrom(taps: WitnessedStep[], ending: Ending) {
  const visits: RealVisit[] = [];
  let open: (RealVisit & { lastTapAt: number }) | undefined;
  function leave(at: number) {
    if (!open) return;
    const completion = ending.timelines
      .get(open.taskId)!
      .find(
        ({ kind, toStatus, isLate }) => kind === 'status' && toStatus === 'completed' && !isLate,
      );
    const ended = assignmentEnd(open, ending);
    const limit = ended < Infinity || !completion ? ended : Date.parse(completion.at);
    const endedAt = Math.min(at, Math.max(limit, open.lastTapAt));
    open.endedAt = endedAt < Infinity ? endedAt : null;
  }
  const lasts = (on: RealVisit | WitnessedStep) => assignmentEnd(on, ending) === Infinity;

  for (const tap of taps) {
    const { taskId, assignmentId, toStatus, trueAt } = tap;
    const goesOn = toStatus !== 'en_route' && open?.taskId === taskId && lasts(open) === lasts(tap);
    if (!goesOn && isOnVisit(toStatus!)) {
      leave(trueAt);
      const times = { startedAt: trueAt, arrivedAt: null, endedAt: null, lastTapAt: trueAt };
      visits.push((open = { taskId, assignmentId, ...times }));
    } else if (!goesOn) continue;
    open!.lastTapAt = trueAt;
    if (toStatus === 'on_site') open!.arrivedAt ??= trueAt;
    if (isOnVisit(toStatus!)) continue;
    open!.endedAt = trueAt;
    open = undefined;
  }
  leave(Infinity);
  return visits;
}

/** Null if a clock jumped, or two devices were tapped too close together for their clocks to tell. */
export function realWorkOf(devices: FieldWorker[], ending: Ending): RealWork | null {
  const taps = devices
    .flatMap(({ witness }, device) => witness.steps.map((step) => ({ ...step, device })))
    .filter(({ toStatus }) => toStatus)
    .sort((a, b) => a.trueAt - b.trueAt);
  if (taps.some(({ hadSteadyClock }) => !hadSteadyClock)) return null;
  const clockErrorMs = Math.max(0, ...taps.map(({ at, trueAt }) => Math.abs(at - trueAt)));
  const onTrips = taps.filter(isOnTrip);
  const isUnclear = onTrips.some((tap, index) => {
    const before = onTrips[index - 1] ?? tap;
    const margins = [
      before.device === tap.device ? Infinity : (tap.trueAt - before.trueAt) / 2,
      tap.toStatus === 'en_route' ? Math.abs(assignmentEnd(tap, ending) - tap.trueAt) : Infinity,
    ];
    return Math.min(...margins) <= clockErrorMs;
  });
  if (isUnclear) return null;

  const visits = visitsFrom(withoutIdleTaps(onTrips, ending), ending);
  const statuses = new Map<string, Status>(taps.map((tap) => [tap.assignmentId, 'accepted']));
  for (const { assignmentId, arrivedAt, endedAt } of visits)
    if (endedAt === null) statuses.set(assignmentId, arrivedAt === null ? 'en_route' : 'on_site');
  for (const { assignmentId, toStatus } of taps)
    if (toStatus === 'completed') statuses.set(assignmentId, toStatus);
  return { visits, statuses, clockErrorMs };
}
