import { DAY, LIMITS } from '@dispatch/domain';
import type { Saved, SentStep, Step } from '../storage/saved';

const KEPT_MS = LIMITS.restoreDays * DAY;

/** Dates the steps sent since the last refresh, and drops those that have been kept long enough. */
export function sentAfterRefresh(
  sent: readonly SentStep[],
  serverNow: number,
): readonly SentStep[] {
  const isKept = ({ sentAt }: SentStep): boolean => serverNow - (sentAt ?? serverNow) <= KEPT_MS;
  if (sent.every((step) => step.sentAt !== null && isKept(step))) return sent;
  return sent
    .filter(isKept)
    .map((step) => (step.sentAt === null ? { ...step, sentAt: serverNow } : step));
}

/** Moves a step that is now on the server from the outbox to the sent steps. */
export function acknowledge(saved: Saved, step: Step): Pick<Saved, 'steps' | 'sent'> {
  return {
    steps: saved.steps.filter(({ id }) => id !== step.id),
    sent: [...saved.sent, { ...step, sentAt: null }],
  };
}
