import {
  isAtPin,
  MINUTE,
  type Position,
  positionOf,
  type RawFix,
  readFixes,
  shouldTrack,
  thin,
  toInstant,
} from '@dispatch/domain';
import type { Context } from '../context';
import type { Update } from '../storage/local-store';
import type { Saved, VisitProgress } from '../storage/saved';
import { type Visit, visitAmong } from '../work/overlay';

/** An older fix may be far from where the step is tapped. */
const FRESH_FOR_STEP_MS = MINUTE;

/** The visit that this phone should be tracking now, and what it has recorded of it. */
export function tracked(
  { link, overlay }: Context,
  saved: Saved,
): { visit: Visit; progress: VisitProgress | null } | null {
  const visit = visitAmong(overlay(saved));
  const { isSignedIn } = link.getState();
  if (!shouldTrack({ ...saved.sharing, isSignedIn, hasVisit: !!visit }) || !visit) return null;
  return { visit, progress: saved.progress?.visitId === visit.id ? saved.progress : null };
}

export function positionForStep(context: Context, saved: Saved, now: number): Position | null {
  const fix = tracked(context, saved)?.progress?.track.latest;
  return fix && Math.abs(now - fix.at) <= FRESH_FOR_STEP_MS ? positionOf(fix) : null;
}

export function afterFixes(
  context: Context,
  saved: Saved,
  delivered: readonly RawFix[],
): Update | null {
  const current = tracked(context, saved);
  if (!current) return null;
  const { visit, progress } = current;
  const now = context.clock.now();
  const fixes = readFixes(delivered, { now, offsetMs: context.clock.offset.getState() ?? 0 });
  // The system may hand over a fix that it took while sharing was off.
  const { switchedOnAt } = saved.sharing;
  const notBefore = Math.max(visit.startedAt, switchedOnAt <= now ? switchedOnAt : 0);
  const { track, keep } = thin(progress?.track ?? null, fixes, { notBefore, now });
  if (!track || track === progress?.track) return null;

  const pin = positionOf(visit.task.customer);
  const prompt = progress?.arrivalPrompt ?? 'not_yet';
  const hasArrived = prompt === 'not_yet' && pin && isAtPin(track.latest, pin);
  return {
    progress: { visitId: visit.id, track, arrivalPrompt: hasArrived ? 'showing' : prompt },
    newPings: keep.map((fix) => ({
      ...fix,
      id: context.newId(fix.at),
      taskId: visit.task.id,
      at: toInstant(fix.at),
    })),
  };
}
