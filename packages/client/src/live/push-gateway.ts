import { LIMITS, type Notification, type Reply } from '@dispatch/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Api } from '../api/api';
import { ApiError, NetworkError } from '../api/errors';
import { oneAtATime, sharedRun } from '../one-at-a-time';

/** Enough to hold all that is new, except after an absence. */
const NEWEST = 20;

export interface InboxState {
  /** Newest first. Null until they have been read from the server. */
  notifications: Notification[] | null;
  bellCount: number;
}

export interface PushGateway {
  store: StoreApi<InboxState>;
  /** Marks these as read, on all of the user's devices. Rejects like any call. */
  markRead(ids: string[]): Promise<void>;
  /** Stores this device's id as the user's push token. Rejects like any call. */
  registerToken(device?: { hasAlerts: boolean }): Promise<void>;
  /** Returns a function that removes the handler. */
  onMessage(handler: (message: Notification) => void): () => void;
  /** Reads the inbox and hands each new message over once. Never rejects for the network. */
  check(): Promise<void>;
}

/** Pushes without a vendor: the server's inbox, read whenever there is reason to. */
export function createPushGateway(options: {
  api: Api;
  deviceId: string;
  /** One text for this user on this server, kept across restarts: what was already shown. */
  memory: { read(): Promise<string | null>; write(value: string): Promise<void> };
}): PushGateway {
  const { api, memory } = options;
  const handlers = new Set<(message: Notification) => void>();

  const store = createStore<InboxState>(() => ({ notifications: null, bellCount: 0 }));

  const list = (limit: number): Promise<Reply<'listNotifications'>> =>
    api.call('listNotifications', { query: { limit } });

  async function deliver(): Promise<void> {
    if (handlers.size === 0) return;
    const { notifications, bellCount, nextCursor } = await list(NEWEST);
    store.setState({ notifications, bellCount });
    const shown = await memory.read();
    // Ids rather than a position, since messages need not commit in their order.
    const ids = JSON.stringify(notifications.map(({ id }) => id));
    if (ids === shown) return;
    // What was there before the first sign-in on this device is not news.
    if (shown === null) return memory.write(ids);
    const isKnown = ({ id }: Notification): boolean => shown.includes(id);
    const hasGap = nextCursor !== null && !notifications.some(isKnown);
    const recent = hasGap ? (await list(LIMITS.page.max)).notifications : notifications;
    const end = hasGap ? recent.findLastIndex(isKnown) : -1;
    const news = (end < 0 ? recent : recent.slice(0, end)).filter(
      (each) => !each.isRead && !isKnown(each),
    );
    await memory.write(ids);
    for (const message of news.reverse()) {
      for (const handler of handlers) handler(message);
    }
  }

  const check = sharedRun(oneAtATime(), () =>
    deliver().catch((error: unknown) => {
      if (!(error instanceof NetworkError || error instanceof ApiError)) throw error;
    }),
  );

  return {
    store,
    async markRead(ids) {
      await api.call('readNotifications', { body: { ids } });
      await check();
    },
    async registerToken(device) {
      await api.call('editProfile', { body: { pushToken: options.deviceId, ...device } });
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    check,
  };
}
