import { oneAtATime, type ServerClock, type Tracker } from '@dispatch/client';
import { type Fix, isLocationOff, locationStateOf, type RawFix, readFixes } from '@dispatch/domain';
import { isInForeground, onForegroundChange } from '@/platform/app-activity';
import { watchFixes } from '@/platform/location';

interface OwnPosition {
  /** The latest fix, from the tracker or from a watch. */
  position(): Fix | null;
  /** Returns a function that ends this caller's interest. */
  watch(): () => void;
  isWanted(): boolean;
  stop(): Promise<void>;
}

/** The technician's own dot. Fixes that are not the tracker's stay in memory, and are never sent. */
export function createOwnPosition(
  tracker: Tracker,
  clock: ServerClock,
  onMove: () => void,
): OwnPosition {
  const inTurn = oneAtATime();
  const watchers = new Set<object>();
  let position = tracker.store.getState().position;
  let stopWatching: (() => void) | null = null;

  async function takeFixes(delivered: RawFix[]): Promise<void> {
    const offsetMs = clock.offset.getState() ?? 0;
    position = readFixes(delivered, { now: clock.now(), offsetMs }).at(-1) ?? position;
    onMove();
  }

  async function startOrStop(): Promise<void> {
    const state = tracker.store.getState();
    // The toggle is about the admin: it does not hide technicians from themselves.
    const isAllowed = !isLocationOff(locationStateOf({ ...state, sharingEnabled: true }));
    if (watchers.size > 0 && isAllowed && !state.shouldTrack && isInForeground()) {
      // The permission may have gone since it was read, which the next check shows.
      stopWatching ??= await watchFixes(takeFixes).catch(() => null);
    } else {
      stopWatching?.();
      stopWatching = null;
    }
  }
  const update = (): Promise<void> => inTurn(startOrStop);

  const stopListening = [
    onForegroundChange(update),
    tracker.store.subscribe((state, before) => {
      if (state.position && state.position !== before.position) ({ position } = state);
      void update();
    }),
  ];

  return {
    position: () => position,
    isWanted: () => watchers.size > 0,
    watch() {
      const watcher = {};
      watchers.add(watcher);
      void update();
      return () => {
        watchers.delete(watcher);
        void update();
      };
    },
    stop() {
      for (const stop of stopListening) stop();
      watchers.clear();
      return update();
    },
  };
}
