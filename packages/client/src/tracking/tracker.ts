import { type DeviceLocation, type Fix, type RawFix, SECOND, type Sharing } from '@dispatch/domain';
import type { StoreApi } from 'zustand/vanilla';
import type { Context } from '../context';
import { derivedStore, reuse } from '../derived-store';
import type { Sender } from '../sync/sender';
import { visitAmong } from '../work/overlay';
import { afterFixes, tracked } from './recording';

/** Android ends a background job after 15 s, some of which a cold start has used. */
const BACKGROUND_UPLOAD_MS = 10 * SECOND;

export interface TrackerState extends Sharing {
  /** Whether the device should be delivering fixes now. */
  shouldTrack: boolean;
  /** Also with sharing off. `id` differs for each Start travel; `startedAt` is server time. */
  visit: { id: string; taskId: string; startedAt: number } | null;
  /** The newest believed fix, while tracking. */
  position: Fix | null;
  arrivalPromptTaskId: string | null;
}

/** Each method rejects if the phone cannot save, and never for the network. */
export interface Tracker {
  store: StoreApi<TrackerState>;
  /** Takes fixes at any rate. Stores the ones worth a ping, and none unless it should track. */
  record(fixes: readonly RawFix[]): Promise<void>;
  /** Records, waits briefly for an upload that is due, and resolves to whether to go on tracking. */
  recordInBackground(fixes: readonly RawFix[]): Promise<boolean>;
  setDeviceLocation(device: DeviceLocation): Promise<void>;
  setSharing(on: boolean): Promise<void>;
  dismissArrivalPrompt(): Promise<void>;
}

export function createTracker(context: Context, sender: Sender): Tracker {
  const { clock, local, overlay } = context;

  const store = derivedStore<TrackerState>(context, (previous) => {
    const saved = local.saved.getState();
    const { sharingEnabled, permission, servicesEnabled } = saved.sharing;
    const visit = visitAmong(overlay(saved));
    const current = tracked(context, saved);
    const asksIfArrived =
      current?.progress?.arrivalPrompt === 'showing' && visit?.task.status === 'en_route';
    return {
      sharingEnabled,
      permission,
      servicesEnabled,
      shouldTrack: current !== null,
      visit: reuse(
        previous?.visit,
        visit && { id: visit.id, taskId: visit.task.id, startedAt: visit.startedAt },
      ),
      position: current?.progress?.track.latest ?? null,
      arrivalPromptTaskId: asksIfArrived ? visit.task.id : null,
    };
  });

  async function record(fixes: readonly RawFix[]): Promise<void> {
    // The system may deliver a few more fixes after sign-out, when the store is closed.
    if (!context.link.getState().isSignedIn) return;
    await local.commit((saved) => afterFixes(context, saved, fixes));
  }

  return {
    store,
    record,
    async recordInBackground(fixes) {
      await record(fixes);
      await new Promise<void>((resolve) => {
        const cancelTimer = clock.device.after(BACKGROUND_UPLOAD_MS, resolve);
        void sender.flush().then(cancelTimer).then(resolve);
      });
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
    setSharing: (on) =>
      local.commit(({ sharing }) =>
        sharing.sharingEnabled === on
          ? null
          : { sharing: { ...sharing, sharingEnabled: on, switchedOnAt: on ? clock.now() : 0 } },
      ),
    dismissArrivalPrompt: () =>
      local.commit(
        ({ progress }) => progress && { progress: { ...progress, arrivalPrompt: 'dismissed' } },
      ),
  };
}
