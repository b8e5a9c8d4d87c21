import { isVisitStep, PING_INTERVAL_MS, SECOND } from '@dispatch/domain';
import { type Connection, PINGS, retryWait } from '../state/connection';
import { isStartTravel, type Saved, type Step } from '../storage/saved';
import { timeLeft } from '../time/waits';

/** An upload's headers and reply cost as much as four pings, so pings on the move share one. */
export const UPLOAD_SPACING_MS = 12 * SECOND;

export type OutboxRequest = { kind: 'step'; step: Step } | { kind: 'pings' };

export const retryKeyOf = (request: OutboxRequest): string =>
  request.kind === 'step' ? request.step.taskId : PINGS;

/** The first step of each task, except a Start travel that has an earlier visit before it. */
function sendableSteps(steps: readonly Step[]): Step[] {
  const taskIds = new Set<string>();
  const sendable: Step[] = [];
  let hasEarlierVisit = false;
  for (const step of steps) {
    if (!taskIds.has(step.taskId) && !(isStartTravel(step) && hasEarlierVisit)) sendable.push(step);
    taskIds.add(step.taskId);
    hasEarlierVisit ||= isVisitStep(step);
  }
  return sendable;
}

/** Null when there is nothing to upload, or the pings' Start travel may still be queued. */
function timeUntilUpload(
  connection: Connection,
  { steps, pingCount }: Saved,
  report: string | null,
  now: number,
): number | null {
  if (steps.some(isStartTravel) || (pingCount === 0 && report === null)) return null;
  // When tracking stops, the system may suspend the app before another turn comes.
  if (report === null || report !== connection.reported) return 0;
  return timeLeft(connection.uploadedAt, pingCount > 0 ? UPLOAD_SPACING_MS : PING_INTERVAL_MS, now);
}

/** The outbox's next request and how long until it is due; null if it has none in sight. */
export function nextRequest(
  connection: Connection,
  saved: Saved,
  report: string | null,
  now: number,
): { request: OutboxRequest; waitMs: number } | null {
  const { outage, retries } = connection;
  const failedAt = ({ taskId }: Step): number => retries[taskId]?.failedAt ?? -Number.MAX_VALUE;
  const due = (
    request: OutboxRequest,
    leastMs = 0,
  ): { request: OutboxRequest; waitMs: number } => ({
    request,
    waitMs: Math.max(leastMs, retryWait(outage, now), retryWait(retries[retryKeyOf(request)], now)),
  });

  // The admin is watching a visit, so it does not wait behind a round of accepts, nor do its pings.
  const onVisit = new Set(saved.steps.filter(isVisitStep).map(({ taskId }) => taskId));
  const canWait = (step: Step): boolean =>
    step.fromStatus === 'assigned' && !onVisit.has(step.taskId);
  // Tasks that keep failing take turns, so that none holds up the others.
  const steps = sendableSteps(saved.steps).sort(
    (a, b) => failedAt(a) - failedAt(b) || Number(canWait(a)) - Number(canWait(b)),
  );
  const candidates = steps.map((step) => due({ kind: 'step', step }));
  const uploadMs = timeUntilUpload(connection, saved, report, now);
  const goesFirst = !retries[PINGS] && steps.length > 1 && steps.every(canWait);
  if (uploadMs !== null)
    candidates[goesFirst ? 'unshift' : 'push'](due({ kind: 'pings' }, uploadMs));

  const soonest = Math.min(...candidates.map(({ waitMs }) => waitMs));
  return candidates.find(({ waitMs }) => waitMs === soonest) ?? null;
}
