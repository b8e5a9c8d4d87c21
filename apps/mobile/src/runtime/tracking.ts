import {
  oneAtATime,
  type ServerClock,
  type Technician,
  type TrackerState,
  type Work,
} from '@dispatch/client';
import { type RawFix, SECOND } from '@dispatch/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { isInForeground, onForegroundChange } from '@/platform/app-activity';
import { browserSharing } from '@/platform/browser-sharing';
import { reportCrash } from '@/platform/crash-reports';
import { askForLocation, readDeviceLocation, startFixes, stopFixes } from '@/platform/location';
import { createOwnPosition } from './own-position';
import { runVisitReminders } from './visit-reminders';

/** The quick settings can switch location off without the app leaving the screen. */
const DEVICE_CHECK_MS = 10 * SECOND;

export interface LocationView extends Omit<TrackerState, 'shouldTrack'> {
  /** The device has been told to deliver fixes, and has agreed. */
  isTracking: boolean;
  /** The newest fix of this visit, which is what the admin gets. */
  visitPosition: TrackerState['position'];
  /** Since when, on the server's clock. */
  trackingSince: number;
  /** Whether asking for the permission would show the system's dialog. */
  canAsk: boolean;
}

export interface TechnicianRuntime {
  work: Work;
  /** Its `position` is the newest known, on a visit or off it. Check its age before showing it. */
  location: StoreApi<LocationView>;
  /** Rejects if the phone cannot save the choice, as `takeOver` does. */
  setSharing(on: boolean): Promise<void>;
  /** Makes this device the one that tracks the visit. */
  takeOver(): Promise<void>;
  requestLocationPermission(): Promise<void>;
  /** Asks for the permission, once in a visit, if sharing is on and lacks it. */
  askForLocationIfNeeded(): Promise<void>;
  dismissArrivalPrompt(): void;
  dismissDeparturePrompt(): void;
  /** Keeps the technician's own dot moving, until the function returned is called. */
  watchOwnPosition(): () => void;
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
  const own = createOwnPosition(tracker, clock, () => publish());
  let stream: 'unknown' | 'running' | 'stopped' = 'unknown';
  let trackingSince = clock.now();
  let canAsk = true;
  let askedForVisitId: string | undefined;
  let isStopped = false;

  function view(): LocationView {
    const { shouldTrack, ...state } = tracker.store.getState();
    const isTracking = shouldTrack && stream === 'running';
    const positions = { visitPosition: state.position, position: own.position() };
    return { ...state, isTracking, trackingSince, canAsk, ...positions };
  }
  const location = createStore(view);
  const publish = (): void => location.setState(view(), true);

  /** After sign-out the tracker refuses everything, which is no fault. */
  const report = (error: unknown): void => (isStopped ? undefined : reportCrash(error));

  async function startOrStopFixes(): Promise<void> {
    if (isStopped) return;
    if (tracker.store.getState().shouldTrack) {
      if (stream === 'running' || !isInForeground()) return;
      await startFixes();
      stream = 'running';
      trackingSince = clock.now();
    } else if (stream !== 'stopped') {
      // The stream is all that keeps a hidden app awake, so send the final report before stopping.
      if (!isInForeground() && (await tracker.recordInBackground([]))) return;
      await stopFixes();
      stream = 'stopped';
    }
  }
  const settle = (): Promise<void> => inTurn(startOrStopFixes).catch(report).then(publish);

  async function checkDevice(): Promise<void> {
    try {
      const access = await readDeviceLocation();
      ({ canAsk } = access);
      await tracker.setDeviceLocation(access);
    } catch (error) {
      report(error);
    }
  }

  /** A reboot or the system may have ended the stream and left its registration. */
  async function restartFixes(): Promise<void> {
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

  async function requestLocationPermission(): Promise<void> {
    await askForLocation().catch(report);
    await checkDevice();
    await settle();
  }

  // `canAsk` is no guide here: Android's library also clears it when a dialog is only dismissed.
  // Where the user has refused for good, asking shows nothing.
  async function askForLocationIfNeeded(): Promise<void> {
    await checkDevice();
    const { sharingEnabled, permission, visit } = tracker.store.getState();
    const isMissing = permission === 'undetermined' || permission === 'denied';
    if (!sharingEnabled || !isMissing || visit?.id === askedForVisitId) return;
    askedForVisitId = visit?.id;
    await requestLocationPermission();
  }

  // Nothing may be recorded under a permission that was withdrawn while the app was closed.
  await checkDevice();
  void settle();
  // After a reload, Safari and Firefox have forgotten that location was allowed.
  const { visit, permission, isTrackedElsewhere, needsTap } = tracker.store.getState();
  if (browserSharing && visit && permission === 'undetermined' && !isTrackedElsewhere && !needsTap)
    void askForLocationIfNeeded();
  const reminders = runVisitReminders(tracker, work, clock);
  const deviceTimer = setInterval(() => {
    if (!tracker.store.getState().visit && !own.isWanted()) return;
    void checkDevice()
      .then(() => tracker.record([]).catch(report))
      .then(settle);
  }, DEVICE_CHECK_MS);
  const stopListening = [
    ...(browserSharing
      ? [
          browserSharing.askForLockInTaps(),
          onForegroundChange((inFront) => tracker.setPageHidden(!inFront)),
        ]
      : []),
    onForegroundChange((inFront) => inFront && void restartFixes()),
    tracker.store.subscribe(({ shouldTrack }, before) => {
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
      await Promise.all([settle(), reminders.stop(), own.stop()]);
    },
    runtime: {
      ...{ work, location, requestLocationPermission, askForLocationIfNeeded },
      setSharing: tracker.setSharing,
      async takeOver() {
        await tracker.takeOver();
        void askForLocationIfNeeded();
      },
      dismissArrivalPrompt: () => void tracker.dismissArrivalPrompt().catch(report),
      dismissDeparturePrompt: () => void tracker.dismissDeparturePrompt().catch(report),
      watchOwnPosition: own.watch,
    },
  };
}
