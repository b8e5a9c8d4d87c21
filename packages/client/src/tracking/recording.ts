import {
  isInFuture,
  isPastTrackingLimit,
  pinFor,
  promptsAfter,
  type RawFix,
  readFixes,
  shouldTrack,
  thin,
} from '@dispatch/domain';
import type { Context } from '../state/context';
import { type OpenVisit, visitAmong } from '../state/overlay';
import type { Update } from '../storage/local-store';
import type { Saved } from '../storage/saved';
import type { Claim, VisitProgress } from '../storage/saved-tracking';
import { type QueuedPing, readClock, timingOf } from '../time/clock-jumps';
import { claimOn, tracksHere } from './claims';

export interface CurrentVisit {
  visit: OpenVisit;
  claim: Claim | null;
  /** It had ended and has come back, and nobody has tapped here since. */
  needsTap: boolean;
  /** What this device has recorded of it. */
  progress: VisitProgress | null;
  /** Whether this device should be tracking it now. */
  isTracked: boolean;
}

/** A tap here makes a claim, so an unclaimed visit that began with one has been over meanwhile. */
function hasComeBack({ endedVisitIds, steps, sent }: Saved, { id }: OpenVisit): boolean {
  return endedVisitIds.includes(id) || [...steps, ...sent].some((step) => step.id === id);
}

export function currentVisit(
  { clock, connection, overlay }: Context,
  saved: Saved,
): CurrentVisit | null {
  const visit = visitAmong(overlay(saved));
  if (!visit) return null;
  const claim = claimOn(saved, visit);
  return {
    visit,
    claim,
    needsTap: !claim && hasComeBack(saved, visit),
    progress: saved.progress?.visitId === visit.id ? saved.progress : null,
    isTracked: shouldTrack({
      ...saved.sharing,
      isSignedIn: connection.getState().isSignedIn,
      visit: tracksHere(claim) ? visit : null,
      now: clock.now(),
    }),
  };
}

export function afterFixes(
  context: Context,
  saved: Saved,
  delivered: readonly RawFix[],
): Update | null {
  const current = currentVisit(context, saved);
  if (!current?.isTracked) return null;
  const { visit, progress } = current;
  const clockWatch = readClock(saved.clockWatch, context.clock);
  const { offsetMs } = clockWatch;
  const now = clockWatch.deviceAt + offsetMs;
  const fixes = readFixes(delivered, { now, offsetMs }).filter(
    ({ at }) => !isPastTrackingLimit(visit.startedAt, Math.min(at, now)),
  );
  // The system may hand over a fix that it took before the visit, or while sharing was off.
  const starts = [visit.startedAt, saved.sharing.switchedOnAt];
  const notBefore = Math.max(0, ...starts.filter((at) => !isInFuture(at, now)));
  const { track, keep } = thin(progress?.track ?? null, fixes, { notBefore, now });
  if (!track || track === progress?.track) return null;

  const { id: taskId, status, customer } = visit.task;
  const prompts = promptsAfter(progress, track.latest, {
    status,
    pin: pinFor('arriving', customer),
  });
  return {
    clockWatch,
    progress: { visitId: visit.id, track, ...prompts },
    newPings: keep.map((fix): QueuedPing => ({
      ...fix,
      id: context.newId(fix.at),
      taskId,
      ...timingOf(fix, clockWatch),
    })),
  };
}
