import { distanceM, type Position, positionOf } from '../geometry';
import type { TaskEvent } from '../records/event';
import type { TrailPoint } from '../records/ping';
import { MINUTE } from '../time';

/** Good enough to tell one building from the next. */
export const GOOD_FIX_M = 50;
const PLACE_FIELDS = ['customer', 'address', 'pin'];

/** The last Arrived, unless the task has since been given another customer, address or pin. */
export function arrivalIn(events: readonly TaskEvent[]): TaskEvent | undefined {
  const last = events.findLast(
    ({ kind, toStatus, changes }) =>
      (kind === 'status' && toStatus === 'on_site') ||
      changes.some(({ field }) => PLACE_FIELDS.includes(field)),
  );
  return last?.kind === 'status' ? last : undefined;
}

/** Where the technician arrived, if a good fix vouches for it. A step itself has no accuracy. */
export function arrivalPosition(arrival: TaskEvent, trail: readonly TrailPoint[]): Position | null {
  const msAfter = ({ at }: TrailPoint): number => Date.parse(at) - Date.parse(arrival.at);
  const good = trail.filter(
    (point) =>
      point.technicianId === arrival.byUserId &&
      (point.accuracyM ?? Infinity) <= GOOD_FIX_M &&
      Math.abs(msAfter(point)) <= MINUTE,
  );
  const tapped = positionOf(arrival);
  if (tapped && good.some((point) => distanceM(point, tapped) <= GOOD_FIX_M)) return tapped;
  return positionOf(good.find((point) => msAfter(point) >= 0) ?? {});
}
