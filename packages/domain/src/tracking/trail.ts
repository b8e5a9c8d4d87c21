import type { Position } from '../geometry';
import type { Trail, TrailPoint } from '../records/ping';
import { SILENCE_MS } from './contact';

export interface TrailPart {
  points: Position[];
  /** Joins the two ends of a silence; the way between them is not known. */
  isGap: boolean;
  /** The places and their order are right, but a clock jumped and the times may not be. */
  isUncertain: boolean;
}

/** The trail by time, after a reply that may hold only what is new. */
export function mergeTrail(known: readonly TrailPoint[], reply: Trail): readonly TrailPoint[] {
  if (reply.isWhole) return reply.points;
  if (reply.points.length === 0) return known;
  // The server writes every instant in one format, so they sort as text.
  return [...known, ...reply.points].sort((a, b) => Number(a.at > b.at) - Number(a.at < b.at));
}

/** Cuts a trail, given by time, at its silences. Two technicians' trails are never joined. */
export function splitTrail(points: readonly TrailPoint[]): TrailPart[] {
  const parts: TrailPart[] = [];
  const ends = new Map<string, { part: TrailPart; position: Position; at: number }>();
  for (const { technicianId, lat, lon, timeUncertain: isUncertain, ...point } of points) {
    const position = { lat, lon };
    const at = Date.parse(point.at);
    const end = ends.get(technicianId);
    const isJoined = end !== undefined && at - end.at <= SILENCE_MS;
    if (end && !isJoined)
      parts.push({ points: [end.position, position], isGap: true, isUncertain });

    let part = end?.part;
    if (!isJoined || part?.isUncertain !== isUncertain) {
      part = { points: isJoined ? [end.position] : [], isGap: false, isUncertain };
      parts.push(part);
    }
    part.points.push(position);
    ends.set(technicianId, { part, position, at });
  }
  return parts;
}
