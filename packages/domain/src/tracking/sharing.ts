import type { LocationState } from '../records/ping';
import { HOUR } from '../time';
import type { Fix } from './fixes';
import { distanceM, type Position } from '../geometry';

/** How long a visit is open before its technician is reminded of it. */
export const VISIT_REMINDER_MS = 4 * HOUR;
/** How long before it needs the admin's attention. */
export const LONG_VISIT_MS = 8 * HOUR;
/** How long before no more positions are recorded or stored. */
export const TRACKING_LIMIT_MS = 12 * HOUR;

const ARRIVAL_RADIUS_M = 100;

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

/** The one answer to "should this phone track now?", for the screens and the background task. */
export function shouldTrack(facts: Sharing & { isSignedIn: boolean; hasVisit: boolean }): boolean {
  return facts.isSignedIn && facts.hasVisit && !isLocationOff(locationStateOf(facts));
}

export function isAtPin(fix: Fix, pin: Position): boolean {
  return (fix.accuracyM ?? 0) <= 2 * ARRIVAL_RADIUS_M && distanceM(fix, pin) <= ARRIVAL_RADIUS_M;
}
