import { toInstant } from '@dispatch/domain';
import type { Visit } from '../state/overlay';
import type { Claim, SavedTracking } from '../storage/saved-tracking';

/** This device's claim on the given visit, if it has one. */
export function claimOn({ claim, progress }: SavedTracking, visit: Visit): Claim | null {
  const taskId = visit.task.id;
  // An unanswered claim names only its task: the server may keep another device's Start travel.
  if (claim?.taskId === taskId && (claim.answer?.visitId ?? visit.id) === visit.id) return claim;
  // Version 1.0 stored no claims, only what it had recorded.
  return progress?.visitId === visit.id
    ? { taskId, at: toInstant(visit.startedAt), answer: null }
    : null;
}

/** A device tracks from its own tap on, with or without a network, until it is told otherwise. */
export function tracksHere(claim: Claim | null): boolean {
  return claim !== null && (claim.answer?.isGranted ?? true);
}

export function wasRefused(claim: Claim | null): boolean {
  return claim?.answer?.isGranted === false;
}
