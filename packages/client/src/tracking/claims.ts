import type { OpenVisit } from '../state/overlay';
import type { Claim, SavedTracking } from '../storage/saved-tracking';

/** This device's claim on the given visit, if it has one. */
export function claimOn({ claim }: SavedTracking, visit: OpenVisit): Claim | null {
  // An unanswered claim names only its task: the server may keep another device's Start travel.
  const isOnIt =
    claim?.taskId === visit.task.id && (claim.answer?.visitId ?? visit.id) === visit.id;
  return isOnIt ? claim : null;
}

/** A device tracks from its own tap on, with or without a network, until it is told otherwise. */
export function tracksHere(claim: Claim | null): boolean {
  return claim !== null && (claim.answer?.isGranted ?? true);
}

export function wasRefused(claim: Claim | null): boolean {
  return claim?.answer?.isGranted === false;
}
