import { distanceM, MINUTE, SECOND } from '@dispatch/domain';
import type * as Location from 'expo-location';
import { LocationAccuracy } from 'expo-location/src/Location.types';
import { isIos, phone, subscribe } from './state';

// Follows LocationModule.kt, LocationHelpers.kt, LocationTaskConsumer.kt, LocationModule.swift and
// EXLocationTaskConsumer.m of the installed expo-location, and PermissionsService.kt of its core.

/** Apple does not say how long it waits; any finite time shows the fault. */
const IOS_PAUSES_AFTER_MS = 5 * MINUTE;

const isAllowed = () => phone.locationGrant === 'precise' || phone.locationGrant === 'approximate';

const showsDialog = () => !isAllowed() && phone.locationGrant !== 'denied';

function permission() {
  const grant = phone.locationGrant;
  const isPrecise = grant === 'precise';
  // Android says "denied" for anything it has once asked about. It takes a dismissal for a block.
  const isUnasked = isIos ? showsDialog() : grant === 'undetermined';
  return {
    status: isAllowed() ? 'granted' : isUnasked ? 'undetermined' : 'denied',
    granted: isAllowed(),
    canAskAgain: grant !== 'denied' && (isIos || grant !== 'dismissed'),
    expires: 'never',
    ...(isIos
      ? { ios: { scope: 'whenInUse', accuracy: isPrecise ? 'full' : 'reduced' } }
      : { android: { accuracy: isPrecise ? 'fine' : isAllowed() ? 'coarse' : 'none' } }),
  } as Location.LocationPermissionResponse;
}

export function fixAt({ lat, lon } = phone.position, timestamp = Date.now()) {
  const accuracy = phone.locationGrant === 'approximate' ? 3000 : 8;
  const unknown = { altitude: null, altitudeAccuracy: null, heading: null, speed: null };
  return { timestamp, coords: { latitude: lat, longitude: lon, accuracy, ...unknown } };
}

export const location = {
  Accuracy: LocationAccuracy,
  getForegroundPermissionsAsync: async () => permission(),
  async requestForegroundPermissionsAsync() {
    if (showsDialog()) {
      phone.locationDialogs += 1;
      phone.locationGrant = phone.locationAnswer;
    }
    return permission();
  },
  hasServicesEnabledAsync: async () => phone.isLocationOn,
  async getCurrentPositionAsync() {
    if (!isAllowed() || !phone.isLocationOn) throw new Error('Location is unavailable');
    return fixAt();
  },
  async watchPositionAsync(_options, callback) {
    if (!isAllowed()) throw new Error('Not authorized to use location services');
    return subscribe(phone.process.positionWatchers, callback as never);
  },
  async startLocationUpdatesAsync(name, options = {}) {
    if (!isAllowed()) throw new Error('Not authorized to use location services');
    if (isIos && !phone.isLocationOn) throw new Error('Location services are disabled');
    if (!isIos && !options.foregroundService) throw new Error('No background permission');
    const isHidden = phone.appState === 'background';
    if (!isIos && isHidden) throw new Error('Cannot start a foreground service in the background');
    phone.locationTask = { name, options };
    // Android with location off, and iOS from the background, agree and then deliver nothing.
    if (phone.isLocationOn && !isHidden) phone.stream = { last: null, movedAt: Date.now() };
  },
} satisfies Partial<typeof Location>;

/** A watch needs no task, and gets nothing while the app is hidden. */
export function feedWatchers() {
  if (!isAllowed() || !phone.isLocationOn || phone.appState === 'background') return;
  for (const watcher of phone.process.positionWatchers) watcher(fixAt());
}

/** The fix that the system would deliver this second, given the options that it was asked with. */
export function dueFix() {
  const { stream, locationTask, position } = phone;
  if (!stream || !locationTask || !isAllowed() || !phone.isLocationOn) return null;
  const { options } = locationTask;
  const now = Date.now();
  const movedM = stream.last ? distanceM(stream.last, position) : Infinity;
  const waitedMs = now - (stream.last?.at ?? -Infinity);
  if (movedM > 0) stream.movedAt = now;

  if (isIos) {
    const mayPause = options.pausesUpdatesAutomatically ?? true;
    if (mayPause && now - stream.movedAt > IOS_PAUSES_AFTER_MS) return (phone.stream = null);
    if (movedM < (options.distanceInterval ?? 0)) return null;
  } else {
    const isHigh = options.accuracy === LocationAccuracy.High;
    if (waitedMs < (options.timeInterval ?? (isHigh ? 2 : 3) * SECOND)) return null;
    if (movedM < (options.distanceInterval ?? (isHigh ? 50 : 100))) return null;
  }
  stream.last = { ...position, at: now };
  return fixAt();
}
