import { type DeviceLocation, FIX_INTERVAL_MS, type RawFix } from '@dispatch/domain';
import { t } from '@lingui/core/macro';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { colors } from '@/theme';
import { noPosition, toFix, type FixHandler, type LocationAccess } from './fixes';

const TASK = 'visit-location';

// No platform offers "30 s or 50 m": Android wants both, and iOS ignores the time. So this asks
// for a dense stream, which the tracker thins.
const DENSE_STREAM = {
  accuracy: Location.Accuracy.High,
  timeInterval: FIX_INTERVAL_MS,
  distanceInterval: 0,
};

const updateOptions = (): Location.LocationTaskOptions => ({
  ...DENSE_STREAM,
  // iOS would otherwise pause for good once the technician stands still.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: t`Sharing your location`,
    notificationBody: t`Stops when you complete or pause the visit`,
    notificationColor: colors.primary,
  },
});

function toPermission(response: Location.LocationPermissionResponse): DeviceLocation['permission'] {
  if (!response.granted) return response.status === 'undetermined' ? 'undetermined' : 'denied';
  const isCoarse = response.android?.accuracy === 'coarse' || response.ios?.accuracy === 'reduced';
  return isCoarse ? 'approximate' : 'granted';
}

export async function readDeviceLocation(): Promise<LocationAccess> {
  const [response, servicesEnabled] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
  ]);
  return { permission: toPermission(response), servicesEnabled, canAsk: response.canAskAgain };
}

export async function askForLocation(): Promise<void> {
  await Location.requestForegroundPermissionsAsync();
}

/** Must run while the entry module loads: the system drops a task that it finds undefined. */
export function receiveFixes(handle: FixHandler): void {
  TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, ({ data }) =>
    // An error brings no fixes, and is still a chance to notice that permission has gone.
    handle((data?.locations ?? []).map(({ coords, timestamp }) => toFix(coords, timestamp))),
  );
}

let starting: Promise<void> = Promise.resolve();

/** Only works in the foreground. Starting again revives a registration whose service has gone. */
export function startFixes(): Promise<void> {
  return (starting = Location.startLocationUpdatesAsync(TASK, updateOptions()));
}

/** For whoever is about to leave the foreground. */
export function finishStartingFixes(): Promise<void> {
  return starting.catch(() => undefined);
}

export async function stopFixes(): Promise<void> {
  if (await TaskManager.isTaskRegisteredAsync(TASK)) await TaskManager.unregisterTaskAsync(TASK);
}

/** Fixes for the screen alone, with no background task. Resolves to a way to stop them. */
export async function watchFixes(handle: FixHandler): Promise<() => void> {
  const subscription = await Location.watchPositionAsync(
    { ...DENSE_STREAM, mayShowUserSettingsDialog: false },
    ({ coords, timestamp }) => void handle([toFix(coords, timestamp)]),
  );
  return () => subscription.remove();
}

export async function currentPosition(): Promise<Omit<RawFix, 'timestamp'>> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) throw new Error(t`Location is not allowed. Allow it in the phone’s settings`);
  const { coords } = await Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: false,
  }).catch(() => Promise.reject(noPosition()));
  return { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy };
}
