import type * as Phone from './browser-sharing';

// A browser gives no fixes once its screen is off, and drops the lock when the page is hidden.

let isWanted = false;
let wasGranted = false;
let lock: Promise<WakeLockSentinel | null> | undefined;

function release(): void {
  void lock?.then((held) => held?.release());
  lock = undefined;
}

function request(): void {
  const earlier = lock;
  // A browser may lack the lock, or refuse it to save its battery.
  lock = navigator.wakeLock?.request('screen').catch(() => null);
  void lock?.then((held) => (wasGranted ||= !!held));
  void earlier?.then((held) => held?.release());
  if (!isWanted) release();
}

export function keepScreenOn(): () => void {
  isWanted = true;
  request();
  return () => {
    isWanted = false;
    release();
  };
}

/** WebKit grants a page its first lock only during a tap, and a visit starts a moment after one. */
function askForLockInTaps(): () => void {
  const onTap = (): void => void ((isWanted || !wasGranted) && request());
  window.addEventListener('click', onTap, true);
  return () => window.removeEventListener('click', onTap, true);
}

export const browserSharing: typeof Phone.browserSharing = { askForLockInTaps };
