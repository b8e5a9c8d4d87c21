import { isOnVisit, type Status } from '@dispatch/domain';
import type { Body } from '../api/api';
import type { Context } from '../state/context';
import type { Saved, Step } from '../storage/saved';
import type { SavedTracking, StepTracking } from '../storage/saved-tracking';
import { positionForStep } from './recording';

export const NO_TRACKING: StepTracking = { position: null };

/** What a status step records of where it was tapped. */
export function trackingForTap(
  context: Context,
  saved: Saved,
  tap: { from: Status; toStatus: Status },
  now: number,
): StepTracking {
  return { position: isOnVisit(tap.from) ? positionForStep(context, saved, now) : null };
}

/** Saved in the same transaction as a step that was tapped on this device. */
export function trackingAfterStep(saved: Saved, step: Step): Partial<SavedTracking> {
  return { startedHere: step.toStatus === 'en_route' ? step.id : saved.startedHere };
}

/** The tracker's part of a status step's request. */
export function trackingFieldsOf(step: StepTracking): Partial<Body<'transition'>> {
  return { ...step.position };
}
