import { keepCurrent, type Api, type ServerClock, type Work } from '@dispatch/client';
import type { Topic } from '@dispatch/domain';
import { isInForeground, onForegroundChange, onNetworkChange } from '@/platform/app-activity';
import type { Inbox } from './inbox';

interface LiveUpdates {
  onChange(listener: (topics: Topic[]) => void): () => void;
  stop(): void;
}

/** Keeps an app that is on screen up to date. A hidden one asks for nothing. */
export function runLiveUpdates(parts: {
  api: Api;
  clock: ServerClock;
  inbox: Inbox;
  work: Work | undefined;
}): LiveUpdates {
  const { api, clock, inbox, work } = parts;
  const listeners = new Set<(topics: Topic[]) => void>();
  let stopWatching: (() => void) | undefined;

  function onChange(topics: Topic[]): void {
    void inbox.register();
    for (const listener of listeners) listener(topics);
  }

  function pause(): void {
    stopWatching?.();
  }

  function resume(): void {
    pause();
    void work?.retryNow();
    if (!isInForeground()) return;
    stopWatching = keepCurrent({ api, clock, work, checkInbox: inbox.check, onChange });
  }

  const stopListening = [
    onForegroundChange((inFront) => (inFront ? resume() : pause())),
    // Also when the network goes, since a long poll that hangs would hide that for half a minute.
    onNetworkChange(resume),
  ];
  if (isInForeground()) resume();

  return {
    onChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    stop() {
      pause();
      for (const stop of stopListening) stop();
    },
  };
}
