import type { TaskEvent } from '../records/event';
import { isOnVisit } from '../records/status';
import { isVisitStep } from './from-steps';

/** Takes entries in the order of their arrival, and moves each late step back to its own time. */
export function inTimelineOrder(events: readonly TaskEvent[]): TaskEvent[] {
  const ordered: TaskEvent[] = [];
  for (const event of events) {
    const comesAfter = (other: TaskEvent): boolean =>
      other.kind === 'status' &&
      other.byUserId === event.byUserId &&
      other.at > event.at &&
      (isVisitStep(other) || event.isLate);
    const index = event.kind === 'status' ? ordered.findIndex(comesAfter) : -1;
    ordered.splice(index < 0 ? ordered.length : index, 0, event);
  }
  return ordered;
}

/** The entry that began the visit under way: its Start travel, or an Arrived that had none. */
export function visitStartIn(events: readonly TaskEvent[]): TaskEvent | undefined {
  let start: TaskEvent | undefined;
  for (const event of events) {
    const { kind, isLate, toStatus } = event;
    if (kind !== 'status' || isLate || !toStatus) continue;
    if (!isOnVisit(toStatus)) start = undefined;
    else if (toStatus === 'en_route' || !start) start = event;
  }
  return start;
}
