import { distanceM, positionOf } from '../geometry';
import { pinFor } from '../places';
import type { LiveTechnician } from '../records/ping';
import { isStale, SECOND } from '../time';
import { isApproximate, isLocationOff } from '../tracking';

export type Journey = Pick<
  LiveTechnician,
  | 'status'
  | 'location'
  | 'lat'
  | 'lon'
  | 'accuracyM'
  | 'lastSeenAt'
  | 'destination'
  | 'pinPrecision'
  | 'progress'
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
/** A pace that has lasted this long is more than a red light. */
const SUSTAINED_S = 180;
const STANDING_SPEED = 0.5;
const SPREAD = { early: 0.55, late: 1.4 };
const PARKING_MIN = 1;
/** Beyond this, single minutes would claim more than is known. */
const ROUND_FROM_MIN = 20;

function recentProgress({ progress, lastSeenAt }: Journey): { metres: number; seconds: number } {
  if (!progress || !lastSeenAt) return { metres: 0, seconds: 0 };
  const seconds = Math.max(0, Date.parse(lastSeenAt) - Date.parse(progress.at)) / SECOND;
  return { metres: progress.travelledM, seconds };
}

/** The likely and the longest time for the way, or null for someone who has been standing still. */
function secondsFor(
  remainingM: number,
  journey: Journey,
): { likely: number; longest: number } | null {
  const { metres, seconds } = recentProgress(journey);
  const isSustained = seconds >= SUSTAINED_S;
  if (isSustained && metres / seconds < STANDING_SPEED) return null;

  const countryShare = Math.min(1, remainingM / COUNTRY_FROM_M);
  const usual = USUAL_SPEED.town + countryShare * (USUAL_SPEED.country - USUAL_SPEED.town);
  // The last few minutes say little about the next hour.
  const overTheWay = (recent: number): number => recent + countryShare * 0.75 * (usual - recent);
  const likely =
    remainingM / overTheWay((metres + usual * USUAL_WEIGHT_S) / (seconds + USUAL_WEIGHT_S));
  // A jam may last, and some go on foot.
  const atTheirPace = isSustained ? remainingM / overTheWay(metres / seconds) : 0;
  return { likely, longest: Math.max(SPREAD.late * likely, atTheirPace) };
}

function rounded(minutes: number, round: (value: number) => number): number {
  return minutes < ROUND_FROM_MIN ? round(minutes) : 5 * round(minutes / 5);
}

/**
 * A rough range from the straight line and recent progress, since no road is known. There is none
 * from a position that is stale, coarse, no longer shared or standing still, and none to a pin that
 * marks only an area.
 */
export function estimateArrival(journey: Journey, nowMs: number): ArrivalRange | null {
  const { status, location, accuracyM, lastSeenAt, pinPrecision } = journey;
  const destination = pinFor('distance', { ...journey.destination, pinPrecision });
  const position = positionOf(journey);
  if (status !== 'en_route' || !position || !destination || !lastSeenAt) return null;
  const seenAt = Date.parse(lastSeenAt);
  if (isStale(seenAt, nowMs) || isLocationOff(location) || isApproximate(accuracyM)) return null;

  const time = secondsFor(DETOUR * distanceM(position, destination), journey);
  if (!time) return null;
  // Since the position was taken, they may have driven on or stood still.
  const ageS = Math.max(0, nowMs - seenAt) / SECOND;
  return {
    fromMin: rounded(Math.max(0, SPREAD.early * time.likely - ageS) / 60, Math.floor),
    toMin: rounded(time.longest / 60 + PARKING_MIN, Math.ceil),
  };
}
