import type { LocationState } from '../records/ping';
import { HOUR } from '../time';
import type { Fix } from './fixes';
import { distanceM, type Position } from '../geometry';

/** A visit open for this long has probably been forgotten. */
export const LONG_VISIT_MS = 4 * HOUR;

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

/** The one answer to "should this phone track now?", for the screens and the background task. */
export function shouldTrack(facts: Sharing & { isSignedIn: boolean; hasVisit: boolean }): boolean {
  return facts.isSignedIn && facts.hasVisit && !isLocationOff(locationStateOf(facts));
}

export function isAtPin(fix: Fix, pin: Position): boolean {
  return (fix.accuracyM ?? 0) <= 2 * ARRIVAL_RADIUS_M && distanceM(fix, pin) <= ARRIVAL_RADIUS_M;
}
