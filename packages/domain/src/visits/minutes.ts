import type { CheckReason, Visit, VisitEnd } from '../records/visit';
import { MINUTE, type Time } from '../time';
import { isPastTrackingLimit, TRACKING_LIMIT_MS } from '../tracking/sharing';

export interface VisitTimes {
  startedAt: Time;
  arrivedAt: Time | null;
  endedAt: Time | null;
}

export type VisitMinutes = Pick<Visit, 'travelMinutes' | 'onSiteMinutes'>;

const MOST_MINUTES = TRACKING_LIMIT_MS / MINUTE;

/** The only place where time is rounded. Every total is a sum of these, so all totals agree. */
export function minutesOf({ startedAt, arrivedAt, endedAt }: VisitTimes, now: Time): VisitMinutes {
  const end = endedAt ?? now;
  const between = (from: Time, to: Time, most: number): number =>
    Math.min(most, Math.max(0, Math.round((to - from) / MINUTE)));
  const travelMinutes = between(startedAt, arrivedAt ?? end, MOST_MINUTES);
  return {
    travelMinutes,
    onSiteMinutes: between(arrivedAt ?? end, end, MOST_MINUTES - travelMinutes),
  };
}

export function totalMinutes(visits: readonly VisitMinutes[]): VisitMinutes {
  return {
    travelMinutes: visits.reduce((sum, visit) => sum + visit.travelMinutes, 0),
    onSiteMinutes: visits.reduce((sum, visit) => sum + visit.onSiteMinutes, 0),
  };
}

export function checkReasonsOf(
  visit: VisitTimes & { endedBy: VisitEnd | null; timeUncertain: boolean },
  now: Time,
): CheckReason[] {
  const reasons: CheckReason[] = [];
  if (visit.endedBy === 'later_start') reasons.push('later_start');
  if (isPastTrackingLimit(visit.startedAt, visit.endedAt ?? now)) reasons.push('too_long');
  if (visit.timeUncertain) reasons.push('time_uncertain');
  return reasons;
}
