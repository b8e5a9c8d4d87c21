import type { Position } from '../geometry';

/** A position as the device reports it. Its time may be the phone's or a satellite's. */
export interface RawFix extends Position {
  accuracyM?: number | null;
  timestamp: number;
}

/** A usable position, timed on the server's clock. */
export interface Fix extends Position {
  accuracyM: number | null;
  at: number;
}

function isUsable({ lat, lon, timestamp }: RawFix): boolean {
  return (
    Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && !Number.isNaN(new Date(timestamp).getTime())
  );
}

/** Android says 0, and iOS a negative number, for "unknown". */
function knownAccuracy(accuracyM: RawFix['accuracyM']): number | null {
  return accuracyM && accuracyM > 0 && accuracyM < Infinity ? Math.ceil(accuracyM) : null;
}

/** Six decimals are about ten centimetres; more only cost data. */
const rounded = (degrees: number): number => Math.round(degrees * 1e6) / 1e6;

/**
 * Puts one delivery of fixes in order, on the server's clock. Satellite time is right already, so
 * the phone's correction is added only if it brings the newest fix nearer to now.
 */
export function readFixes(
  delivered: readonly RawFix[],
  clock: { now: number; offsetMs: number },
): Fix[] {
  const usable = delivered.filter(isUsable).sort((a, b) => a.timestamp - b.timestamp);
  const age = clock.now - (usable.at(-1)?.timestamp ?? 0);
  const correction = Math.abs(age - clock.offsetMs) <= Math.abs(age) ? clock.offsetMs : 0;
  return usable.map((fix) => ({
    lat: rounded(fix.lat),
    lon: rounded(fix.lon),
    accuracyM: knownAccuracy(fix.accuracyM),
    at: Math.round(fix.timestamp + correction),
  }));
}
