import type { LiveTechnician, TrailPoint } from '../records/ping';
import type { Position } from '../geometry';
import { isLocationOff } from './sharing';
import { PING_INTERVAL_MS } from './thinning';

/** One late report is bad luck; three missing in a row are a silence. */
const SILENCE_MS = 3 * PING_INTERVAL_MS;

export type ContactState = 'live' | 'approximate' | 'location_off' | 'no_fix' | 'no_contact';

/** Why a technician's dot is, or is not, moving. */
export function contactState(row: LiveTechnician, nowMs: number): ContactState {
  // A pocketed phone that is not tracking gets suspended, so its silence says nothing new.
  if (isLocationOff(row.location)) return 'location_off';

  const seenAt = row.lastSeenAt ? Date.parse(row.lastSeenAt) : -Infinity;
  const heardAt = Math.max(seenAt, row.lastContactAt ? Date.parse(row.lastContactAt) : -Infinity);
  if (nowMs - heardAt > SILENCE_MS) return 'no_contact';
  if (row.location === 'approximate') return 'approximate';
  return heardAt - seenAt > SILENCE_MS ? 'no_fix' : 'live';
}

export interface TrailPart {
  points: Position[];
  /** Joins the two ends of a silence; the way between them is not known. */
  isGap: boolean;
}

/** Cuts a trail, given by time, at its silences. Two technicians' trails are never joined. */
export function splitTrail(points: readonly TrailPoint[]): TrailPart[] {
  const parts: TrailPart[] = [];
  const ends = new Map<string, { part: TrailPart; position: Position; at: number }>();
  for (const point of points) {
    const position = { lat: point.lat, lon: point.lon };
    const at = Date.parse(point.at);
    const end = ends.get(point.technicianId);
    const continues = end && at - end.at <= SILENCE_MS;
    const part: TrailPart = continues ? end.part : { points: [], isGap: false };
    if (end && !continues) parts.push({ points: [end.position, position], isGap: true });
    if (!continues) parts.push(part);
    part.points.push(position);
    ends.set(point.technicianId, { part, position, at });
  }
  return parts;
}
