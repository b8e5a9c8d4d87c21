import { distanceM, type Position, positionOf } from '../geometry';
import type { PinPrecision } from '../records/customer';
import type { TaskEvent } from '../records/event';
import type { TrailPoint } from '../records/ping';
import { MINUTE } from '../time';

/** Good enough to tell one building from the next. */
export const GOOD_FIX_M = 50;
/** Good enough to tell one street from the next. */
const STREET_FIX_M = 200;
/** Two good fixes of one place can be this far apart. */
const SAME_PLACE_M = 2 * GOOD_FIX_M;
const SHORTEST_WAY_M = 200;
const SHORTEST_STAY_MS = 5 * MINUTE;
const PLACE_FIELDS = ['customer', 'address', 'pin'];

type Fix = Pick<TrailPoint, 'technicianId' | 'lat' | 'lon' | 'accuracyM' | 'at'>;

export function precisionOfFix(accuracyM: number | null | undefined): PinPrecision {
  if (!accuracyM || accuracyM > STREET_FIX_M) return 'area';
  return accuracyM <= GOOD_FIX_M ? 'exact' : 'street';
}

/** The last Arrived, unless the task has since been given another customer, address or pin. */
export function arrivalIn(events: readonly TaskEvent[]): TaskEvent | undefined {
  const last = events.findLast(
    ({ kind, toStatus, changes }) =>
      (kind === 'status' && toStatus === 'on_site') ||
      changes.some(({ field }) => PLACE_FIELDS.includes(field)),
  );
  return last?.kind === 'status' ? last : undefined;
}

const msAfter = (earlier: { at: string }, later: { at: string }): number =>
  Date.parse(later.at) - Date.parse(earlier.at);

function goodFixesOf({ byUserId }: TaskEvent, trail: readonly Fix[]): Fix[] {
  return trail.filter(
    (fix) => fix.technicianId === byUserId && precisionOfFix(fix.accuracyM) === 'exact',
  );
}

/** Where a step was taken, if a good fix vouches for it. A step itself has no accuracy. */
export function vouchedPosition(step: TaskEvent, trail: readonly Fix[]): Position | null {
  const near = goodFixesOf(step, trail).filter((fix) => Math.abs(msAfter(step, fix)) <= MINUTE);
  const tapped = positionOf(step);
  if (tapped && near.some((fix) => distanceM(fix, tapped) <= GOOD_FIX_M)) return tapped;
  // Before Arrived they were still driving, and after the completion nothing is recorded.
  const onSite =
    step.toStatus === 'completed' ? near.at(-1) : near.find((fix) => msAfter(step, fix) >= 0);
  return positionOf(onSite ?? {});
}

/** The last Arrived, with its technician's own Start travel before it and completion after it. */
function visitIn(
  events: readonly TaskEvent[],
): Partial<Record<'start' | 'arrival' | 'completion', TaskEvent>> {
  const arrival = arrivalIn(events);
  const own = events.filter(
    ({ kind, byUserId }) => kind === 'status' && byUserId === arrival?.byUserId,
  );
  const at = own.findIndex((step) => step === arrival);
  const completion = own[at + 1]?.toStatus === 'completed' ? own[at + 1] : undefined;
  return { start: own[at - 1], arrival, completion };
}

/** Where the technician arrived, unless the last that is known of them there says otherwise. */
export function placeOfWork(events: readonly TaskEvent[], trail: readonly Fix[]): Position | null {
  const { arrival, completion } = visitIn(events);
  const place = arrival && vouchedPosition(arrival, trail);
  if (!place) return null;
  const last =
    (completion && (vouchedPosition(completion, trail) ?? positionOf(completion))) ??
    goodFixesOf(arrival, trail).findLast((fix) => msAfter(arrival, fix) >= 0);
  return !last || distanceM(last, place) <= SAME_PLACE_M ? place : null;
}

/**
 * The place of work, when it is sure enough to become the pin unasked: the technician travelled to
 * it, stayed, and completed there. A machine that was repaired at the shop says nothing of its owner.
 */
export function settledPlace(
  events: readonly TaskEvent[],
  trail: readonly Fix[],
  shop: Position | null,
): Position | null {
  const { start, arrival, completion } = visitIn(events);
  const place = placeOfWork(events, trail);
  if (!start || !arrival || !completion || !place) return null;
  const driven = goodFixesOf(arrival, trail).filter(
    (fix) => msAfter(start, fix) >= 0 && msAfter(fix, arrival) > 0,
  );
  const way = [positionOf(start) ?? place, ...driven];
  const isSure =
    way.some((fix) => distanceM(fix, place) >= SHORTEST_WAY_M) &&
    msAfter(arrival, completion) >= SHORTEST_STAY_MS &&
    !arrival.timeUncertain &&
    !completion.timeUncertain &&
    vouchedPosition(completion, trail) !== null;
  return isSure && !(shop && distanceM(shop, place) <= SAME_PLACE_M) ? place : null;
}
