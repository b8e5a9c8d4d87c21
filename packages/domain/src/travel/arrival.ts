import { distanceM, positionOf } from '../geometry';
import type { LiveTechnician } from '../records/ping';
import { isStale, MINUTE, SECOND } from '../time';
import { isApproximate, isLocationOff } from '../tracking';

export type Journey = Pick<
  LiveTechnician,
  'status' | 'location' | 'lat' | 'lon' | 'accuracyM' | 'lastSeenAt' | 'destination' | 'progress'
>;

/** Whole minutes from now. */
export interface ArrivalRange {
  fromMin: number;
  toMin: number;
}

/** How much longer than the straight line a way by road usually is. */
const DETOUR = 1.3;
/** Metres a second, lights included. A long way is mostly driven on faster roads. */
const USUAL_SPEED = { town: 8, country: 18 };
const COUNTRY_FROM_M = 30_000;
/** The usual speed weighs as much as this long of measured progress, so one red light decides nothing. */
const USUAL_WEIGHT_S = 90;
const SPREAD = { early: 0.55, late: 1.6 };
const PARKING_MIN = 1;
/** Beyond this, single minutes would claim more than is known. */
const ROUND_FROM_MIN = 20;

function expectedSpeed(remainingM: number, { progress, lastSeenAt }: Journey): number {
  const countryShare = Math.min(1, remainingM / COUNTRY_FROM_M);
  const usual = USUAL_SPEED.town + countryShare * (USUAL_SPEED.country - USUAL_SPEED.town);
  if (!progress || !lastSeenAt) return usual;
  const measuredS = Math.max(0, Date.parse(lastSeenAt) - Date.parse(progress.at)) / SECOND;
  const recent = (progress.travelledM + usual * USUAL_WEIGHT_S) / (measuredS + USUAL_WEIGHT_S);
  // The last few minutes say little about the next hour.
  return recent + countryShare * 0.75 * (usual - recent);
}

function rounded(minutes: number, round: (value: number) => number): number {
  return minutes < ROUND_FROM_MIN ? round(minutes) : 5 * round(minutes / 5);
}

/**
 * A rough range from the straight line and recent progress, since no road is known. There is none
 * from a position that is stale, coarse, or no longer shared.
 */
export function estimateArrival(journey: Journey, nowMs: number): ArrivalRange | null {
  const { status, location, accuracyM, lastSeenAt, destination } = journey;
  const position = positionOf(journey);
  if (status !== 'en_route' || !position || !destination || !lastSeenAt) return null;
  const seenAt = Date.parse(lastSeenAt);
  if (isStale(seenAt, nowMs) || isLocationOff(location) || isApproximate(accuracyM)) return null;

  const remainingM = DETOUR * distanceM(position, destination);
  const minutes = ((remainingM / expectedSpeed(remainingM, journey)) * SECOND) / MINUTE;
  // Since the position was taken, they may have driven on or stood still.
  const ageMin = Math.max(0, nowMs - seenAt) / MINUTE;
  return {
    fromMin: rounded(Math.max(0, SPREAD.early * minutes - ageMin), Math.floor),
    toMin: rounded(SPREAD.late * minutes + PARKING_MIN, Math.ceil),
  };
}
