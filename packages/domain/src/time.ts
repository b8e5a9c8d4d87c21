/** Milliseconds since 1970. */
export type Time = number;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** How far a phone's time may be off before anyone is told. */
export const CLOCK_TOLERANCE_MS = 30 * SECOND;
const STALE_AFTER_MS = 5 * MINUTE;
export const LONG_POLL_MS = 25 * SECOND;

export function toInstant(ms: number): string {
  return new Date(ms).toISOString();
}

export function instantOrNull(ms: number | null): string | null {
  return ms === null ? null : toInstant(ms);
}

export function timeOrNull(instant: string | null | undefined): number | null {
  return instant ? Date.parse(instant) : null;
}

export function isStale(lastSeenMs: number, nowMs: number): boolean {
  return nowMs - lastSeenMs > STALE_AFTER_MS;
}

/** Such a time was written by a clock that ran ahead and has been corrected since. */
export function isInFuture(atMs: number, nowMs: number): boolean {
  return atMs > nowMs + CLOCK_TOLERANCE_MS;
}

/** Holds a phone's claimed time within what is possible, and says whether it moved much. */
export function settleTime(
  claimedMs: number,
  { notBefore = -Infinity, now }: { notBefore?: number; now: number },
): { at: number; timeUncertain: boolean } {
  const earliest = isInFuture(notBefore, now) ? -Infinity : notBefore;
  const at = Math.max(Math.min(claimedMs, now), earliest);
  return { at, timeUncertain: Math.abs(at - claimedMs) > CLOCK_TOLERANCE_MS };
}
