import type { LiveTechnician } from '../records/ping';
import { timeOrNull } from '../time';
import { isLocationOff, isPastTrackingLimit } from './sharing';
import { PING_INTERVAL_MS } from './thinning';

/** One report may be late by chance. After three intervals, something is wrong. */
export const SILENCE_MS = 3 * PING_INTERVAL_MS;

/** Satellites and Wi-Fi do better than this; a position from mobile masts does not. */
const PRECISE_WITHIN_M = 200;

export function isApproximate(accuracyM: number | null | undefined): boolean {
  return (accuracyM ?? 0) > PRECISE_WITHIN_M;
}

/** Whether a position may be shown without its age. */
export function isCurrentPosition(atMs: number, nowMs: number): boolean {
  return nowMs - atMs <= SILENCE_MS;
}

export type ContactState =
  | 'live'
  | 'approximate'
  | 'location_off'
  | 'no_fix'
  | 'uploads_failing'
  | 'no_contact'
  | 'page_hidden'
  | 'past_limit';

const msOf = (instant: string | null): number => timeOrNull(instant) ?? -Infinity;

/** Why a technician's dot is, or is not, moving. */
export function contactState(row: LiveTechnician, nowMs: number): ContactState {
  const startedAt = msOf(row.startedAt);
  // A pocketed phone that is not tracking gets suspended, so its silence says nothing new.
  if (isPastTrackingLimit(startedAt, nowMs)) return 'past_limit';
  if (isLocationOff(row.location)) return 'location_off';

  const seenAt = msOf(row.lastSeenAt);
  const heardAt = Math.max(seenAt, msOf(row.lastContactAt));
  // A desktop's browser goes on sharing behind other windows, and a phone's stops.
  if (row.isPageHidden && !isCurrentPosition(seenAt, nowMs)) return 'page_hidden';
  if (nowMs - heardAt > SILENCE_MS) return 'no_contact';
  if (isCurrentPosition(seenAt, nowMs))
    return row.location === 'approximate' || isApproximate(row.accuracyM) ? 'approximate' : 'live';

  const reportedAt = Math.max(startedAt, msOf(row.reportedAt));
  if (heardAt - reportedAt > SILENCE_MS) return 'uploads_failing';
  // A phone that is allowed only an approximate location gets a fix every few minutes.
  if (row.location === 'approximate') return 'approximate';
  if (row.hasFix === false) return 'no_fix';
  // Contact ended with the positions, and has yet to be missing for long enough by itself.
  if (heardAt - seenAt <= SILENCE_MS && nowMs - heardAt > PING_INTERVAL_MS) return 'no_contact';
  return row.hasFix ? 'uploads_failing' : 'no_fix';
}
