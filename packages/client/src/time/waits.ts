import { SECOND } from '@dispatch/domain';

const LONGEST_BACKOFF_MS = 30 * SECOND;

/** `chance` is from 0 to 1. It keeps phones that lost the server together from returning together. */
export function backoffMs(failures: number, chance: number): number {
  const full = Math.min(LONGEST_BACKOFF_MS, SECOND * 2 ** (failures - 1));
  return Math.round((full * (1 + chance)) / 2);
}

/** What is left of a wait. A clock that was set back ends it, rather than stretching it. */
export function timeLeft(since: number | null, waitMs: number, now: number): number {
  return since === null || now < since ? 0 : Math.max(0, since + waitMs - now);
}
