import type { LocationState } from '../records/ping';
import { HOUR } from '../time';

/** How long a visit is open before its technician is reminded of it. */
export const VISIT_REMINDER_MS = 4 * HOUR;
/** How long before it needs the admin's attention. */
export const LONG_VISIT_MS = 8 * HOUR;
/** How long before no more positions are recorded or stored. */
export const TRACKING_LIMIT_MS = 12 * HOUR;

export interface DeviceLocation {
  permission: 'undetermined' | 'granted' | 'approximate' | 'denied';
  servicesEnabled: boolean;
}

export interface Sharing extends DeviceLocation {
  sharingEnabled: boolean;
}

/** What the admin is told about a phone's location. */
export function locationStateOf(sharing: Sharing): LocationState {
  if (!sharing.sharingEnabled || !sharing.servicesEnabled) return 'off';
  if (sharing.permission === 'granted') return 'on';
  return sharing.permission === 'approximate' ? 'approximate' : 'denied';
}

export function isLocationOff(state: LocationState | null): boolean {
  return state === 'off' || state === 'denied';
}

export function isPastTrackingLimit(visitStartMs: number, atMs: number): boolean {
  return atMs - visitStartMs > TRACKING_LIMIT_MS;
}

interface TrackingFacts extends Sharing {
  isSignedIn: boolean;
  /** The technician's visit, if this device is the one that tracks it. */
  visit: { startedAt: number } | null;
  now: number;
}

/** The one answer to "should this phone track now?", for the screens and the background task. */
export function shouldTrack({ isSignedIn, visit, now, ...sharing }: TrackingFacts): boolean {
  return (
    isSignedIn &&
    visit !== null &&
    !isPastTrackingLimit(visit.startedAt, now) &&
    !isLocationOff(locationStateOf(sharing))
  );
}
