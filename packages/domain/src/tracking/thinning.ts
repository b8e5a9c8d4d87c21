import { isInFuture, SECOND } from '../time';
import type { Fix } from './fixes';
import { distanceM } from '../geometry';

export const PING_INTERVAL_MS = 30 * SECOND;
export const PING_DISTANCE_M = 50;

/** How often a device is asked for a fix. */
export const FIX_INTERVAL_MS = 5 * SECOND;

/** Waiting for one more fix would overrun the interval. */
const KEEP_AFTER_MS = PING_INTERVAL_MS - FIX_INTERVAL_MS;
/** About 200 km/h. */
const TOP_SPEED_M_PER_S = 55;
/** Just under the usual time between fixes, so that the next one can confirm a jump. */
const JUMP_CONFIRMED_AFTER_MS = 4 * SECOND;
/** A move that only a gap in the fixes makes possible. The first fix after a gap is often wrong. */
const LONG_MOVE_M = 300;
/** A long move is believed by itself if no other fix comes in this time. */
const LONG_MOVE_WAIT_MS = 2 * FIX_INTERVAL_MS;

/** What thinning remembers between fixes. */
export interface Track {
  /** The newest fix that became a ping. */
  kept: Fix;
  /** The newest fix that was believed, kept or not. */
  latest: Fix;
  /** The first fix of a jump or a long move, until a later one agrees with it. */
  doubted: Fix | null;
}

export interface Thinned {
  track: Track | null;
  keep: Fix[];
}

function isReachable(from: Fix, to: Fix): boolean {
  const reach = Math.max(PING_DISTANCE_M, (TOP_SPEED_M_PER_S * (to.at - from.at)) / SECOND);
  return distanceM(from, to) <= reach + (from.accuracyM ?? 0) + (to.accuracyM ?? 0);
}

function withoutDrift(kept: Fix, fix: Fix): Fix {
  const isDrift = distanceM(kept, fix) < (fix.accuracyM ?? 0);
  return isDrift ? { ...fix, lat: kept.lat, lon: kept.lon } : fix;
}

function believe(track: Track, fix: Fix): Thinned {
  const keep: Fix[] = [];
  let { kept } = track;
  // This fix came late, so the one that was passed over is needed after all.
  if (fix.at - kept.at > PING_INTERVAL_MS && track.latest.at > kept.at) {
    kept = withoutDrift(kept, track.latest);
    keep.push(kept);
  }
  const steady = withoutDrift(kept, fix);
  if (steady.at - kept.at >= KEEP_AFTER_MS || distanceM(kept, steady) >= PING_DISTANCE_M) {
    kept = steady;
    keep.push(kept);
  }
  return { track: { kept, latest: fix, doubted: null }, keep };
}

function isShortMove(from: Fix, to: Fix): boolean {
  return isReachable(from, to) && distanceM(from, to) <= LONG_MOVE_M + (to.accuracyM ?? 0);
}

function thinOne(track: Track | null, fix: Fix, now: number): Thinned {
  // A track timed by a clock that ran fast would otherwise outrank every true fix for hours.
  const wasAhead =
    track && isInFuture(track.latest.at, Math.max(now, fix.at)) && fix.at >= now - PING_INTERVAL_MS;
  if (!track || wasAhead) return { track: { kept: fix, latest: fix, doubted: null }, keep: [fix] };
  const { latest, doubted } = track;
  if (fix.at <= latest.at) return { track, keep: [] };

  const agrees = doubted !== null && fix.at > doubted.at && isReachable(doubted, fix);
  if (agrees && isReachable(latest, doubted)) {
    const confirmed = believe(track, doubted);
    const next = thinOne(confirmed.track, fix, now);
    return { track: next.track, keep: [...confirmed.keep, ...next.keep] };
  }
  const hasLasted = agrees && fix.at - doubted.at >= JUMP_CONFIRMED_AFTER_MS;
  if (hasLasted || isShortMove(latest, fix)) return believe(track, fix);
  return { track: agrees ? track : { ...track, doubted: fix }, keep: [] };
}

/** Picks the pings from a dense stream of fixes: one after 50 m, and one at least every 30 s. */
export function thin(
  track: Track | null,
  fixes: readonly Fix[],
  { notBefore, now }: { notBefore: number; now: number },
): Thinned {
  const thinned: Thinned = { track, keep: [] };
  function add(next: Thinned): void {
    thinned.track = next.track;
    thinned.keep.push(...next.keep);
  }
  for (const fix of fixes) if (fix.at >= notBefore) add(thinOne(thinned.track, fix, now));

  const last = thinned.track;
  const hasWaited = last?.doubted && now - last.doubted.at >= LONG_MOVE_WAIT_MS;
  if (hasWaited && last.doubted && isReachable(last.latest, last.doubted))
    add(believe(last, last.doubted));
  return thinned;
}
