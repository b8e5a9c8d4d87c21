import { CLOCK_TOLERANCE_MS, isInFuture, isPastTrackingLimit, type Ping } from '@dispatch/domain';
import type { VisitRow } from '../visits/rows';

export type VisitSpan = Pick<
  VisitRow,
  'seq' | 'startedAt' | 'endedAt' | 'ownEndReceivedAt' | 'batches' | 'deviceId' | 'claimedAt'
>;

/** A visit goes on to its technician's own last step, but its positions end with its assignment. */
export function trackedPartOf(visit: VisitSpan & Pick<VisitRow, 'assignmentEndedAt'>): VisitSpan[] {
  const { assignmentEndedAt: limit, startedAt, endedAt, ownEndReceivedAt } = visit;
  if (limit === null) return [visit];
  if (limit < startedAt) return [];
  return (endedAt ?? Infinity) > limit
    ? [{ ...visit, endedAt: limit, ownEndReceivedAt: null }]
    : [{ ...visit, ownEndReceivedAt: ownEndReceivedAt && Math.min(ownEndReceivedAt, limit) }];
}

export interface Placement {
  visit: VisitSpan;
  at: number;
  timeUncertain: boolean;
}

export type RejectionCode = 'in_future' | 'outside_visit' | 'past_limit';

/** How far a time lies outside a visit; 0 within it. */
export function msOutside({ startedAt, endedAt }: VisitSpan, at: number): number {
  return Math.max(0, startedAt - at, at - (endedAt ?? Infinity));
}

/**
 * After a jump, the step that ended the visit may have a wrong time too, so the ping counts until
 * that step arrived. An admin's cancellation has a true time, and nothing after it is kept.
 */
function fitInto(visit: VisitSpan, at: number): number | null {
  const { startedAt, endedAt, ownEndReceivedAt } = visit;
  const isAfterCancellation =
    endedAt !== null && ownEndReceivedAt === null && at > endedAt + CLOCK_TOLERANCE_MS;
  return isAfterCancellation ? null : Math.max(startedAt, Math.min(at, ownEndReceivedAt ?? at));
}

/** Finds the visit that a ping belongs to, among its task's, and the time to store it under. */
export function placePing(
  ping: Pick<Ping, 'clockJumped' | 'timeUncertain'>,
  visits: readonly VisitSpan[],
  { claimed, now }: { claimed: number; now: number },
): Placement | RejectionCode {
  const hasJumped = ping.clockJumped || ping.timeUncertain;
  if (isInFuture(claimed, now) && !hasJumped) return 'in_future';

  const possible = Math.min(claimed, now);
  // The nearest, so that the tolerance does not show a paused visit's ping on the next one.
  const [visit] = visits.toSorted((a, b) => msOutside(a, possible) - msOutside(b, possible));
  if (!visit) return 'outside_visit';
  const isOutside = msOutside(visit, possible) > CLOCK_TOLERANCE_MS;
  if (isOutside && !hasJumped) return 'outside_visit';

  const at = isOutside ? fitInto(visit, possible) : possible;
  if (at === null) return 'outside_visit';
  if (isPastTrackingLimit(visit.startedAt, at)) return 'past_limit';
  return {
    visit,
    at,
    timeUncertain: !!ping.timeUncertain || isOutside || isInFuture(claimed, now),
  };
}
