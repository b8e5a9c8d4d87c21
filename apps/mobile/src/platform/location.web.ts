import { SECOND, type DeviceLocation, type Position, type RawFix } from '@dispatch/domain';
import { NO_POSITION, toFix, type FixHandler } from './fixes';

// With no cached answers allowed, a fix is as old as its arrival; browsers' own stamps disagree.
const FRESH: PositionOptions = { enableHighAccuracy: true, maximumAge: 0 };
const ASK_AGAIN_MS = 5 * SECOND;

let handleFixes: FixHandler = async () => {};
let watchId: number | null = null;
let askAgain: ReturnType<typeof setTimeout> | undefined;
/** Safari keeps saying "prompt" after the user has answered. */
let lastAnswer: DeviceLocation['permission'] = 'undetermined';

function noteFix({ coords }: GeolocationPosition): RawFix {
  lastAnswer = 'granted';
  return toFix(coords, Date.now());
}

function noteError(error: GeolocationPositionError): void {
  lastAnswer = error.code === error.PERMISSION_DENIED ? 'denied' : 'granted';
}

export async function readDeviceLocation(): Promise<DeviceLocation> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return { permission: state === 'prompt' ? lastAnswer : state, servicesEnabled: true };
}

export async function askForLocation(): Promise<void> {
  await currentFix().catch(() => undefined);
}

export function receiveFixes(handle: FixHandler): void {
  handleFixes = handle;
}

function watch(): void {
  unwatch();
  const deliver = (fixes: RawFix[]): void => {
    // A watch is silent while the device stands still, but a new one answers at once.
    clearTimeout(askAgain);
    askAgain = setTimeout(watch, ASK_AGAIN_MS);
    void handleFixes(fixes);
  };
  watchId = navigator.geolocation.watchPosition(
    (position) => deliver([noteFix(position)]),
    (error) => {
      noteError(error);
      deliver([]);
    },
    FRESH,
  );
}

function unwatch(): void {
  clearTimeout(askAgain);
  if (watchId !== null) navigator.geolocation.clearWatch(watchId);
  watchId = null;
}

export const startFixes = async (): Promise<void> => watch();
export const stopFixes = async (): Promise<void> => unwatch();

export function currentFix(): Promise<RawFix> {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      (position) => resolve(noteFix(position)),
      (error) => {
        noteError(error);
        reject(new Error(lastAnswer === 'denied' ? whyDenied() : NO_POSITION));
      },
      { ...FRESH, timeout: 15 * SECOND },
    );
  });
}

function whyDenied(): string {
  return window.isSecureContext
    ? 'Location is not allowed. Allow it in the browser’s settings for this site'
    : 'The browser only gives its location to a page on HTTPS';
}

export async function currentPosition(): Promise<Position> {
  const { lat, lon } = await currentFix();
  return { lat, lon };
}
