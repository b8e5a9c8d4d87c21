import type { TaskEvent } from '../records/event';
import type { Status } from '../records/status';

/** How long a task has spent in a status over all its visits, counting a running one up to now. */
export function timeSpentIn(
  status: Status,
  events: readonly Pick<TaskEvent, 'kind' | 'toStatus' | 'at'>[],
  nowMs: number,
): number | null {
  const steps = events.filter((event) => event.kind === 'status');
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
