import { createPushGateway, type Api, type PushGateway, type ServerClock } from '@dispatch/client';
import { type Notification, ROUTINE_KINDS, shorten, taskToOpen } from '@dispatch/domain';
import { type News, showAlerts } from '@/platform/alerts';
import { reportCrash } from '@/platform/crash-reports';
import { newId } from '@/platform/ids';
import { notificationState } from '@/platform/notifications';
import { readPreference, writePreference } from '@/platform/preferences';
import {
  notificationDetail,
  notificationHeadline,
  notificationSubject,
} from './notification-words';
import type { SignIn } from './saved-sign-in';

export interface Inbox extends Pick<PushGateway, 'store' | 'markRead'> {
  /** Resolves once what is new is on show, since a background job may be frozen after it. */
  check(): Promise<void>;
  /** Tells the server which device this is and whether it can ring, unless it knows. Never rejects. */
  register(): Promise<void>;
  close(): void;
}

async function readDeviceId(): Promise<string> {
  const id = (await readPreference('device-id')) ?? newId();
  await writePreference('device-id', id);
  return id;
}

const LONGEST_NAME = 40;

function weightOf({ kind, isUrgent }: Notification): News['weight'] {
  if (ROUTINE_KINDS.some((routine) => routine === kind)) return 'routine';
  return isUrgent || ['declined', 'refused', 'cancelled'].includes(kind) ? 'pressing' : 'usual';
}

function toAlert(message: Notification, nowMs: number): News {
  const detail = notificationDetail(message, nowMs);
  const name = shorten(message.customerName ?? message.taskTitle, LONGEST_NAME);
  return {
    id: message.id,
    title: notificationHeadline(message),
    body: detail
      ? `${message.hasOtherCustomers ? notificationSubject(message) : name}: ${detail}`
      : notificationSubject(message),
    taskId: taskToOpen(message),
    weight: weightOf(message),
  };
}

export async function openInbox(
  api: Api,
  clock: ServerClock,
  { user, serverUrl }: SignIn,
): Promise<Inbox> {
  const key = `inbox ${user.id} ${serverUrl}`;
  // A full disk must not keep the app from opening.
  const deviceId = await readDeviceId().catch(newId);
  const gateway = createPushGateway({
    api,
    deviceId,
    memory: { read: () => readPreference(key), write: (value) => writePreference(key, value) },
  });
  let registered = user.pushToken === deviceId ? user.hasAlerts : null;
  const arrived: News[] = [];

  return {
    store: gateway.store,
    markRead: gateway.markRead,
    close: gateway.onMessage((message) => arrived.push(toAlert(message, clock.now()))),
    async check() {
      await gateway
        .check()
        .then(() => showAlerts(arrived.splice(0)))
        .catch(reportCrash);
    },
    async register() {
      const hasAlerts = (await notificationState().catch(reportCrash)) === 'allowed';
      if (hasAlerts === registered) return;
      registered = hasAlerts;
      await gateway.registerToken({ hasAlerts }).catch(() => (registered = null));
    },
  };
}
