import type { TaskEvent } from '../records/event';
import type { Status } from '../records/status';

export type TimedEntry = Pick<TaskEvent, 'kind' | 'toStatus' | 'at'> &
  Partial<Pick<TaskEvent, 'id' | 'byUserId' | 'acceptedEventId'>>;

/**
 * The status changes as they happened. When the admin has accepted refused work, the technician's
 * refused steps take the place of whatever was done to the task while their phone was offline.
 */
export function workedSteps<T extends TimedEntry>(events: readonly T[]): T[] {
  const acceptedId = events.find((event) => event.acceptedEventId)?.acceptedEventId;
  const end = acceptedId ? events.findIndex(({ id }) => id === acceptedId) : -1;
  const applied = events.filter(({ kind }) => kind === 'status');
  if (end < 0) return applied;

  const own = events
    .slice(0, end + 1)
    .filter(({ byUserId, toStatus }) => toStatus && byUserId === events[end]?.byUserId);
  const lastApplied = own.findLast(({ kind }) => kind === 'status');
  const refused = own.slice(lastApplied ? own.indexOf(lastApplied) + 1 : 0);
  const [first] = refused;
  // Steps that begin anew follow what happened before them. Others continue the last applied one.
  const beginsAnew = first?.toStatus === 'en_route' || first?.toStatus === 'accepted';
  const earlier =
    lastApplied && !beginsAnew
      ? applied.slice(0, applied.indexOf(lastApplied) + 1)
      : applied.filter(({ at }) => at <= (first?.at ?? ''));
  return [...earlier, ...refused];
}

/** How long a task has spent in a status over all its visits, counting a running one up to now. */
export function timeSpentIn(
  status: Status,
  events: readonly TimedEntry[],
  nowMs: number,
): number | null {
  const steps = workedSteps(events);
  const spans = steps.flatMap((step, index) => {
    if (step.toStatus !== status) return [];
    const next = steps[index + 1];
    return Math.max(0, (next ? Date.parse(next.at) : nowMs) - Date.parse(step.at));
  });
  return spans.length > 0 ? spans.reduce((sum, span) => sum + span) : null;
}

/** The Start travel of a task's latest visit. */
export function visitStartIn(events: readonly TaskEvent[]): TaskEvent | undefined {
  return events.findLast(({ kind, toStatus }) => kind === 'status' && toStatus === 'en_route');
}
