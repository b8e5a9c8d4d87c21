import { type DeviceLocation, FIX_INTERVAL_MS, SECOND, type RawFix } from '@dispatch/domain';
import { t } from '@lingui/core/macro';
import { noPosition, toFix, type FixHandler, type LocationAccess } from './fixes';
import { keepScreenOn } from './browser-sharing.web';

// With no cached answers allowed, a fix is as old as its arrival; browsers' own stamps disagree.
const FRESH: PositionOptions = { enableHighAccuracy: true, maximumAge: 0 };

let handleFixes: FixHandler = async () => {};
const running: (() => void)[] = [];
/** Safari keeps saying "prompt" after the user has answered. */
let lastAnswer: DeviceLocation['permission'] = 'undetermined';

function noteFix({ coords }: GeolocationPosition): RawFix {
  lastAnswer = 'granted';
  return toFix(coords, Date.now());
}

function noteError(error: GeolocationPositionError): void {
  lastAnswer = error.code === error.PERMISSION_DENIED ? 'denied' : 'granted';
}

export async function readDeviceLocation(): Promise<LocationAccess> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  const permission = state === 'prompt' ? lastAnswer : state;
  return { permission, servicesEnabled: true, canAsk: state === 'prompt' };
}

export async function askForLocation(): Promise<void> {
  await currentFix().catch(() => undefined);
}

export function receiveFixes(handle: FixHandler): void {
  handleFixes = handle;
}

function watch(handle: FixHandler): () => void {
  let watchId: number;
  let askAgain: ReturnType<typeof setTimeout> | undefined;

  function stop(): void {
    clearTimeout(askAgain);
    navigator.geolocation.clearWatch(watchId);
  }

  function deliver(fixes: RawFix[]): void {
    // A watch is silent while the device stands still, but a new one answers at once.
    clearTimeout(askAgain);
    askAgain = setTimeout(() => {
      stop();
      start();
    }, FIX_INTERVAL_MS);
    void handle(fixes);
  }

  function start(): void {
    watchId = navigator.geolocation.watchPosition(
      (position) => deliver([noteFix(position)]),
      (error) => {
        noteError(error);
        deliver([]);
      },
      FRESH,
    );
  }

  start();
  return stop;
}

export const watchFixes = async (handle: FixHandler): Promise<() => void> => watch(handle);

export async function startFixes(): Promise<void> {
  void stopFixes();
  running.push(
    watch((fixes) => handleFixes(fixes)),
    keepScreenOn(),
  );
}

export async function stopFixes(): Promise<void> {
  for (const stop of running.splice(0)) stop();
}

function currentFix(): Promise<RawFix> {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      (position) => resolve(noteFix(position)),
      (error) => {
        noteError(error);
        reject(lastAnswer === 'denied' ? new Error(whyDenied()) : noPosition());
      },
      { ...FRESH, timeout: 15 * SECOND },
    );
  });
}

function whyDenied(): string {
  return window.isSecureContext
    ? t`Location is not allowed. Allow it in the browser’s settings for this site`
    : t`The browser only gives its location to a page on HTTPS`;
}

export const currentPosition = currentFix;
