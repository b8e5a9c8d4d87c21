import {
  type DeviceLocation,
  type Fix,
  isPastTrackingLimit,
  isVisitStep,
  type RawFix,
  SECOND,
  type Sharing,
  toInstant,
} from '@dispatch/domain';
import type { StoreApi } from 'zustand/vanilla';
import { failuresOf, PINGS } from '../state/connection';
import type { Context } from '../state/context';
import { derivedStore, reuse } from '../state/derived-store';
import { isStartTravel } from '../storage/saved';
import { startWatching } from '../time/clock-jumps';
import { tracksHere } from './claims';
import { afterFixes, currentVisit } from './recording';

/** Android ends a background job after 15 s, some of which a cold start has used. */
const BACKGROUND_UPLOAD_MS = 10 * SECOND;
/** One failed upload is not worth a word. */
const FAILURES_WORTH_TELLING = 2;

export interface TrackerState extends Sharing {
  /** Whether the device should be delivering fixes now. */
  shouldTrack: boolean;
  /** Also with sharing off. `id` differs for each Start travel; `startedAt` is server time. */
  visit: { id: string; taskId: string; startedAt: number } | null;
  /** The visit's latest step, or a take-over, was on another device. */
  isTrackedElsewhere: boolean;
  /** A restore or a late step has brought the visit back. `takeOver` goes on with it. */
  needsTap: boolean;
  isPastLimit: boolean;
  /** The admin cannot see the visit yet, since its Start travel is still on the phone. */
  isStartUnsent: boolean;
  /** Positions are recorded, but wait on the phone. */
  areUploadsFailing: boolean;
  /** The visit's newest believed fix, however old. */
  position: Fix | null;
  arrivalPromptTaskId: string | null;
  departurePromptTaskId: string | null;
}

/** Each method rejects if the phone cannot save, and never for the network. */
export interface Tracker {
  store: StoreApi<TrackerState>;
  /**
   * Takes fixes at any rate. Stores the ones worth a ping, and none unless it should track.
   * With no fixes, it still notices what the passing of time has changed.
   */
  record(fixes: readonly RawFix[]): Promise<void>;
  /** Records, waits briefly for an upload that is due, and resolves to whether to go on tracking. */
  recordInBackground(fixes: readonly RawFix[]): Promise<boolean>;
  setDeviceLocation(device: DeviceLocation): Promise<void>;
  /** Tells the admin at once why a browser's positions will stop. */
  setPageHidden(isPageHidden: boolean): void;
  setSharing(on: boolean): Promise<void>;
  /** Makes this device the one that tracks the visit. */
  takeOver(): Promise<void>;
  dismissArrivalPrompt(): Promise<void>;
  dismissDeparturePrompt(): Promise<void>;
}

function viewOf(context: Context, previous?: TrackerState): TrackerState {
  const saved = context.local.saved.getState();
  const { sharingEnabled, permission, servicesEnabled } = saved.sharing;
  const current = currentVisit(context, saved);
  const { visit, claim = null, progress, isTracked = false, needsTap = false } = current ?? {};
  const task = isTracked ? visit?.task : undefined;
  // Pings wait for their Start travel, and that for the steps of earlier visits.
  const isStartUnsent = saved.steps.some(isStartTravel);
  const waitingKeys = [
    ...(saved.pingCount > 0 ? [PINGS] : []),
    ...(isStartUnsent ? saved.steps.filter(isVisitStep).map(({ taskId }) => taskId) : []),
  ];
  const connection = context.connection.getState();
  return {
    sharingEnabled,
    permission,
    servicesEnabled,
    shouldTrack: isTracked,
    visit: reuse(
      previous?.visit,
      visit ? { id: visit.id, taskId: visit.task.id, startedAt: visit.startedAt } : null,
    ),
    isTrackedElsewhere: !!visit && !needsTap && !tracksHere(claim),
    needsTap,
    isStartUnsent,
    isPastLimit: !!visit && isPastTrackingLimit(visit.startedAt, context.clock.now()),
    areUploadsFailing: waitingKeys.some(
      (key) => failuresOf(connection, key) >= FAILURES_WORTH_TELLING,
    ),
    position: progress?.track.latest ?? null,
    arrivalPromptTaskId:
      task?.status === 'en_route' && progress?.arrivalPrompt === 'showing' ? task.id : null,
    departurePromptTaskId:
      task?.status === 'on_site' && progress?.departurePrompt === 'showing' ? task.id : null,
  };
}

export function createTracker(context: Context, sender: { flush(): Promise<void> }): Tracker {
  const { clock, connection, local } = context;
  const store = derivedStore<TrackerState>(context, (previous) => viewOf(context, previous));

  async function record(fixes: readonly RawFix[]): Promise<void> {
    // The system may deliver a few more fixes after sign-out, when the store is closed.
    if (!connection.getState().isSignedIn) return;
    const view = viewOf(context, store.getState());
    if (view.isPastLimit !== store.getState().isPastLimit) store.setState(view, true);
    await local.commit((saved) => afterFixes(context, saved, fixes));
  }

  /** Android limits the time that an app's jobs may take, so none waits on a failing network. */
  function waitForUpload(): Promise<void> {
    const state = connection.getState();
    const upload = sender.flush();
    if (state.problem !== null || failuresOf(state, PINGS) > 0) return Promise.resolve();
    return new Promise((resolve) => {
      const cancelTimer = clock.device.after(BACKGROUND_UPLOAD_MS, resolve);
      void upload.then(cancelTimer).then(resolve);
    });
  }

  const dismiss = (prompt: 'arrivalPrompt' | 'departurePrompt'): Promise<void> =>
    local.commit(
      ({ progress }) => progress && { progress: { ...progress, [prompt]: 'dismissed' } },
    );

  return {
    store,
    record,
    async recordInBackground(fixes) {
      await record(fixes);
      await waitForUpload();
      // The job may be frozen as soon as it returns, so the retry time has to be on disk by then.
      await local.commit(() => null).catch(() => undefined);
      return store.getState().shouldTrack;
    },
    setDeviceLocation: ({ permission, servicesEnabled }) =>
      local.commit(({ sharing }) =>
        sharing.permission === permission && sharing.servicesEnabled === servicesEnabled
          ? null
          : { sharing: { ...sharing, permission, servicesEnabled } },
      ),
    setPageHidden(isPageHidden) {
      connection.setState({ isPageHidden });
      void sender.flush();
    },
    setSharing: (on) =>
      local.commit(({ sharing }) =>
        sharing.sharingEnabled === on
          ? null
          : { sharing: { ...sharing, sharingEnabled: on, switchedOnAt: on ? clock.now() : 0 } },
      ),
    takeOver: () =>
      local.commit((saved) => {
        const taskId = currentVisit(context, saved)?.visit.task.id;
        if (!taskId) return null;
        const claim = { taskId, at: toInstant(clock.now()), answer: null };
        return { claim, clockWatch: startWatching(clock) };
      }),
    dismissArrivalPrompt: () => dismiss('arrivalPrompt'),
    dismissDeparturePrompt: () => dismiss('departurePrompt'),
  };
}
