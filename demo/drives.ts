import { distanceM, type Position, SECOND } from '@dispatch/domain';

export interface Waypoint extends Position {
  /** Since the drive began. */
  afterMs: number;
}

/** By time, and never empty. */
export type Drive = [Waypoint, ...Waypoint[]];

const DEGREE_M = 111_195;
const TOWN_SPEED_M_PER_S = 10;
const BLOCKS = 4;

export function movedBy({ lat, lon }: Position, northM: number, eastM: number): Position {
  const eastDegrees = eastM / DEGREE_M / Math.cos((lat * Math.PI) / 180);
  return {
    lat: Math.max(-90, Math.min(90, lat + northM / DEGREE_M)),
    lon: ((((lon + eastDegrees + 180) % 360) + 360) % 360) - 180,
  };
}

function between(from: Position, to: Position, share: number): Position {
  return {
    lat: from.lat + (to.lat - from.lat) * share,
    lon: from.lon + (to.lon - from.lon) * share,
  };
}

/** Zigzags as through a grid of streets, with a waypoint at each corner. */
export function madeUpDrive(from: Position, to: Position): Drive {
  let last: Waypoint = { lat: from.lat, lon: from.lon, afterMs: 0 };
  const drive: Drive = [last];
  for (let block = 1; block <= BLOCKS; block++) {
    const next = between(from, to, (block - (block < BLOCKS ? Math.random() / 2 : 0)) / BLOCKS);
    for (const corner of [{ lat: next.lat, lon: last.lon }, next]) {
      const afterMs = last.afterMs + (distanceM(last, corner) / TOWN_SPEED_M_PER_S) * SECOND;
      last = { ...corner, afterMs };
      drive.push(last);
    }
  }
  return drive;
}

export function endOf(drive: Drive): Waypoint {
  return drive.at(-1) ?? drive[0];
}

export function positionOn(drive: Drive, afterMs: number): Position {
  const index = drive.findIndex((waypoint) => waypoint.afterMs > afterMs);
  const [from, to] = [drive[index - 1], drive[index]];
  if (!from || !to) return to ?? endOf(drive);
  return between(from, to, (afterMs - from.afterMs) / (to.afterMs - from.afterMs));
}
