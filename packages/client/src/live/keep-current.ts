import { MINUTE, SECOND, type Topic } from '@dispatch/domain';
import type { Api } from '../api/api';
import type { ServerClock } from '../time/server-clock';
import { timeLeft } from '../time/waits';
import type { Work } from '../work/types';
import { watchChanges } from './watch-changes';

/** For a network whose proxy swallows long polls. */
const POLL_MS = { work: 5 * SECOND, inbox: 15 * SECOND };
/** While the long poll works, a poll finds nothing and only costs data. */
const SLOW_POLL_MS = 5 * MINUTE;

/** Keeps the inbox, and a technician's work, up to date until the returned function is called. */
export function keepCurrent(parts: {
  api: Api;
  clock: ServerClock;
  work: Work | undefined;
  checkInbox(): Promise<void>;
  onChange(topics: Topic[]): void;
}): () => void {
  const { api, clock, work } = parts;
  const { device } = clock;
  let isLongPollWorking = false;
  let isStopped = false;

  function poll(read: () => Promise<void> | undefined, everyMs: number): () => void {
    let readAt = device.now();
    let cancel = device.after(everyMs, tick);
    function isDue(): boolean {
      const isCovered = isLongPollWorking && !work?.store.getState().problem;
      return !isCovered || timeLeft(readAt, SLOW_POLL_MS, device.now()) === 0;
    }
    async function tick(): Promise<void> {
      if (isDue()) {
        readAt = device.now();
        await read();
      }
      if (!isStopped) cancel = device.after(everyMs, () => void tick());
    }
    return () => cancel();
  }

  const stops = [
    poll(() => work?.refresh(), POLL_MS.work),
    poll(parts.checkInbox, POLL_MS.inbox),
    watchChanges({
      api,
      clock,
      onWorking: (isWorking) => (isLongPollWorking = isWorking),
      onChange(topics) {
        if (topics.includes('tasks') || topics.includes('customers')) void work?.refresh();
        if (topics.includes('notifications')) void parts.checkInbox();
        parts.onChange(topics);
      },
    }),
  ];
  return () => {
    isStopped = true;
    for (const stop of stops) stop();
  };
}
