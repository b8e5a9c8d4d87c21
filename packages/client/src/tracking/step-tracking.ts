import { isOnVisit, MINUTE, positionOf, type Status } from '@dispatch/domain';
import type { Body } from '../api/api';
import type { Context } from '../state/context';
import type { Saved, Step } from '../storage/saved';
import type { SavedTracking, StepTracking } from '../storage/saved-tracking';
import { startWatching } from '../time/clock-jumps';
import { currentVisit } from './recording';

/** An older fix may be far from where the step is tapped. */
const FRESH_FOR_STEP_MS = MINUTE;

export const NO_TRACKING: StepTracking = { position: null };

/** What a status step records of where it was tapped. */
export function trackingForTap(
  context: Context,
  saved: Saved,
  tap: { from: Status; toStatus: Status },
  now: number,
): StepTracking {
  const current = isOnVisit(tap.from) ? currentVisit(context, saved) : null;
  const fix = current?.isTracked ? current.progress?.track.latest : undefined;
  const position = fix && Math.abs(now - fix.at) <= FRESH_FOR_STEP_MS ? positionOf(fix) : null;
  return isOnVisit(tap.toStatus)
    ? { position, deviceId: saved.deviceId ?? context.newId(now) }
    : { position };
}

/** Saved in the same transaction as a step that was tapped on this device. */
export function trackingAfterStep(
  saved: Saved,
  { deviceId, taskId, toStatus, at }: Step,
  context: Context,
): Partial<SavedTracking> {
  if (!toStatus) return {};
  if (!isOnVisit(toStatus)) return saved.claim?.taskId === taskId ? { claim: null } : {};
  return {
    deviceId: deviceId ?? saved.deviceId,
    claim: { taskId, at, answer: null },
    ...(toStatus === 'en_route' && { clockWatch: startWatching(context.clock) }),
  };
}

/** The tracker's part of a status step's request. */
export function trackingFieldsOf({
  position,
  deviceId,
}: StepTracking): Partial<Body<'transition'>> {
  return { ...position, ...(deviceId && { deviceId }) };
}
