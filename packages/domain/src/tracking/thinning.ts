import { CLOCK_TOLERANCE_MS, SECOND } from '../time';
import type { Fix } from './fixes';
import { distanceM } from '../geometry';

export const PING_INTERVAL_MS = 30 * SECOND;
export const PING_DISTANCE_M = 50;

/** Fixes come about every 5 s, so waiting for the next one would overrun the interval. */
const KEEP_AFTER_MS = PING_INTERVAL_MS - 5 * SECOND;
/** About 200 km/h. */
const TOP_SPEED_M_PER_S = 55;
/** Just under the usual time between fixes, so that the next one can confirm a jump. */
const JUMP_CONFIRMED_AFTER_MS = 4 * SECOND;

/** What thinning remembers between fixes. */
export interface Track {
  /** The newest fix that became a ping. */
  kept: Fix;
  /** The newest fix that was believed, kept or not. */
  latest: Fix;
  /** The first fix of a jump that has not lasted yet. */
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

function thinOne(track: Track | null, fix: Fix, now: number): Thinned {
  // A track timed by a clock that ran fast would otherwise outrank every true fix for hours.
  const wasAhead =
    track &&
    track.latest.at > Math.max(now, fix.at) + CLOCK_TOLERANCE_MS &&
    fix.at >= now - PING_INTERVAL_MS;
  if (!track || wasAhead) return { track: { kept: fix, latest: fix, doubted: null }, keep: [fix] };
  if (fix.at <= track.latest.at) return { track, keep: [] };
  if (isReachable(track.latest, fix)) return believe(track, fix);

  const doubted = track.doubted && isReachable(track.doubted, fix) ? track.doubted : fix;
  if (fix.at - doubted.at >= JUMP_CONFIRMED_AFTER_MS) return believe(track, fix);
  return { track: { ...track, doubted }, keep: [] };
}

/** Picks the pings from a dense stream of fixes: one after 50 m, and one at least every 30 s. */
export function thin(
  track: Track | null,
  fixes: readonly Fix[],
  bounds: { notBefore: number; now: number },
): Thinned {
  const thinned: Thinned = { track, keep: [] };
  for (const fix of fixes) {
    if (fix.at < bounds.notBefore) continue;
    const next = thinOne(thinned.track, fix, bounds.now);
    thinned.track = next.track;
    thinned.keep.push(...next.keep);
  }
  return thinned;
}
