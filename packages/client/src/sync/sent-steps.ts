import { DAY } from '@dispatch/domain';
import type { Saved, SentStep, Step } from '../storage/saved';

const KEPT_MS = 14 * DAY;

export function withoutExpired(sent: readonly SentStep[], now: number): readonly SentStep[] {
  const kept = sent.filter(({ sentAt }) => now - sentAt <= KEPT_MS);
  return kept.length === sent.length ? sent : kept;
}

/** Moves a step that is now on the server from the outbox to the sent steps. */
export function acknowledge(saved: Saved, step: Step, now: number): Pick<Saved, 'steps' | 'sent'> {
  return {
    steps: saved.steps.filter(({ id }) => id !== step.id),
    sent: [...saved.sent, { ...step, sentAt: now }],
  };
}
