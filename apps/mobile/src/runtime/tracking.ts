import { oneAtATime, type ServerClock, type Technician, type Work } from '@dispatch/client';
import { SECOND, type Position, type RawFix, type Sharing } from '@dispatch/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { isInForeground, onForegroundChange } from '@/platform/app-activity';
import { reportCrash } from '@/platform/crash-reports';
import {
  askForLocation,
  currentFix,
  readDeviceLocation,
  startFixes,
  stopFixes,
} from '@/platform/location';
import { runVisitReminders } from './visit-reminders';

/** The quick settings can switch location off without the app leaving the screen. */
const DEVICE_CHECK_MS = 10 * SECOND;

export interface LocationView extends Sharing {
  /** The device has been told to deliver fixes, and has agreed. */
  isTracking: boolean;
  position: (Position & { accuracyM: number | null }) | null;
  arrivalPromptTaskId: string | null;
}

export interface TechnicianRuntime {
  work: Work;
  location: StoreApi<LocationView>;
  /** Rejects if the phone cannot save the choice. */
  setSharing(on: boolean): Promise<void>;
  requestLocationPermission(): Promise<void>;
  dismissArrivalPrompt(): void;
  /** Finds the technician's own dot off a visit, if that is allowed. It is never recorded. */
  locateOnce(): Promise<void>;
}

interface Tracking {
  runtime: TechnicianRuntime;
  takeFixes(fixes: RawFix[]): Promise<void>;
  checkDevice(): Promise<void>;
  /** Resolves once the device does what the tracker says. */
  settle(): Promise<void>;
  stop(): Promise<void>;
}

/** Makes the device's stream of fixes follow the tracker's `shouldTrack`. */
export async function runTracking(
  { work, tracker }: Technician,
  clock: ServerClock,
): Promise<Tracking> {
  const inTurn = oneAtATime();
  let stream: 'unknown' | 'running' | 'stopped' = 'unknown';
  let foundOnce: LocationView['position'] = null;
  let isStopped = false;

  function view(): LocationView {
    const { shouldTrack, visit, position, ...rest } = tracker.store.getState();
    const isTracking = shouldTrack && stream === 'running';
    return { ...rest, isTracking, position: position ?? foundOnce };
  }
  const location = createStore(view);
  const publish = (): void => location.setState(view(), true);

  /** After sign-out the tracker refuses everything, which is no fault. */
  const report = (error: unknown): void => (isStopped ? undefined : reportCrash(error));

  async function steer(): Promise<void> {
    if (isStopped) return;
    if (tracker.store.getState().shouldTrack) {
      if (stream === 'running' || !isInForeground()) return;
      await startFixes();
      stream = 'running';
    } else if (stream !== 'stopped') {
      // The stream is all that keeps a hidden app awake, so its last words go out first.
      if (!isInForeground() && (await tracker.recordInBackground([]))) return;
      await stopFixes();
      stream = 'stopped';
    }
  }
  const settle = (): Promise<void> => inTurn(steer).catch(report).then(publish);

  async function checkDevice(): Promise<void> {
    await readDeviceLocation().then(tracker.setDeviceLocation).catch(report);
  }

  /** A reboot or the system may have ended the stream and left its registration. */
  async function startAfresh(): Promise<void> {
    await checkDevice();
    stream = 'unknown';
    await settle();
  }

  async function takeFixes(fixes: RawFix[]): Promise<void> {
    // A hidden Android app runs no timers between jobs, so each job looks for itself.
    if (fixes.length === 0 || !isInForeground()) await checkDevice();
    await (isInForeground() ? tracker.record(fixes) : tracker.recordInBackground(fixes)).catch(
      report,
    );
    if (!tracker.store.getState().shouldTrack) stream = 'unknown';
    await settle();
  }

  // Nothing may be recorded under a permission that was withdrawn while the app was closed.
  await checkDevice();
  void settle();
  const reminders = runVisitReminders(tracker, work, clock);
  const deviceTimer = setInterval(() => {
    if (tracker.store.getState().visit) void checkDevice().then(settle);
  }, DEVICE_CHECK_MS);
  const stopListening = [
    onForegroundChange((inFront) => inFront && void startAfresh()),
    tracker.store.subscribe(({ shouldTrack, position }, before) => {
      if (position) foundOnce = null;
      publish();
      if (shouldTrack !== before.shouldTrack) void settle();
    }),
  ];

  return {
    takeFixes,
    checkDevice,
    settle,
    async stop() {
      isStopped = true;
      clearInterval(deviceTimer);
      for (const stop of stopListening) stop();
      // A start that is under way must end before the sign-out's stop.
      await Promise.all([settle(), reminders.stop()]);
    },
    runtime: {
      work,
      location,
      setSharing: tracker.setSharing,
      dismissArrivalPrompt: () => void tracker.dismissArrivalPrompt().catch(report),
      async requestLocationPermission() {
        await askForLocation().catch(report);
        await checkDevice();
        await settle();
      },
      async locateOnce() {
        await checkDevice();
        const { permission, shouldTrack } = tracker.store.getState();
        if (shouldTrack || permission === 'undetermined' || permission === 'denied') return;
        const fix = await currentFix().catch(() => null);
        foundOnce = fix && { lat: fix.lat, lon: fix.lon, accuracyM: fix.accuracyM ?? null };
        publish();
      },
    },
  };
}
