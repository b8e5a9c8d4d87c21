import { distanceM, type Position } from '../geometry';

/** More than an hour's drive. Nearer mistakes cannot be told from a new town. */
const FAR_M = 100_000;

/** How far a pin is from the shop's other pins, or null when it is near one or there are none. */
export function distanceIfFarM(pin: Position, others: readonly Position[]): number | null {
  const nearestM = Math.min(...others.map((other) => distanceM(pin, other)));
  return others.length > 0 && nearestM > FAR_M ? nearestM : null;
}

/** The places around the busiest one, which comes first. A stray pin does not widen the view. */
export function mainArea(places: readonly Position[]): Position[] {
  return places.filter((place) => distanceIfFarM(place, places.slice(0, 1)) === null);
}
