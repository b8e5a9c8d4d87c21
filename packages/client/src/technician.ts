import type { User } from '@dispatch/domain';
import { v7 } from 'uuid';
import { createStore } from 'zustand/vanilla';
import type { Api } from './api/api';
import type { Context } from './state/context';
import type { LocalDatabase } from './storage/database';
import { openLocalStore } from './storage/local-store';
import { INITIAL_CONNECTION } from './state/connection';
import { startSender } from './sync/sender';
import type { ServerClock } from './time/server-clock';
import { notingEndedVisits } from './tracking/ended-visits';
import { createTracker, type Tracker } from './tracking/tracker';
import { createOverlay } from './state/overlay';
import type { Work } from './work/types';
import { createWork } from './work/work';

export interface Technician {
  work: Work;
  tracker: Tracker;
  /** For sign-out: stops sending and recording. Unsent work stays for this user's next sign-in. */
  close(): Promise<void>;
}

/** Opens one technician's stored work, with no network, and starts sending what waits. */
export async function openTechnician(options: {
  database: LocalDatabase;
  serverUrl: string;
  user: Pick<User, 'id' | 'name' | 'email'>;
  api: Api;
  /** The same clock that `api` corrects. */
  clock: ServerClock;
  randomBytes(count: number): Uint8Array;
  /** The reply to an upload has shown that the inbox holds something new. */
  onInboxChanged?(): Promise<void>;
}): Promise<Technician> {
  const { api, clock, user, randomBytes } = options;
  const local = await openLocalStore(options.database, {
    id: user.id,
    account: `${user.email} ${options.serverUrl}`,
    async findLost(userIds) {
      const body = { stepIds: [], taskIds: [], userIds };
      return (await api.call('reportRestore', { body })).lostUserIds ?? [];
    },
  });
  const connection = createStore(() => INITIAL_CONNECTION);
  local.keep('connection', connection, (stored) => ({
    ...INITIAL_CONNECTION,
    ...stored,
    isSignedIn: true,
    isPageHidden: false,
  }));
  local.keep('clockOffset', clock.offset, (stored) => clock.offset.getState() ?? stored);

  const overlay = createOverlay(user);
  const context: Context = {
    self: user,
    api,
    clock,
    local: notingEndedVisits(local, overlay),
    connection,
    overlay,
    newId: (atMs) => v7({ msecs: Math.max(0, atMs), random: randomBytes(16) }),
    random: () => (randomBytes(1)[0] ?? 0) / 255,
    onInboxChanged: async () => options.onInboxChanged?.(),
  };
  const sender = startSender(context);
  return {
    work: createWork(context, sender),
    tracker: createTracker(context, sender),
    close() {
      sender.stop();
      return local.close();
    },
  };
}
