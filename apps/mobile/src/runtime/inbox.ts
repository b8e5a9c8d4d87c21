import { createPushGateway, type Api } from '@dispatch/client';
import { notificationHeadline, type Notification } from '@dispatch/domain';
import { showAlert, type TaskAlert } from '@/platform/alerts';
import { reportCrash } from '@/platform/crash-reports';
import { newId } from '@/platform/ids';
import { readPreference, writePreference } from '@/platform/preferences';
import type { SignIn } from './saved-sign-in';

export interface Inbox {
  /** Resolves once what is new is on show, since a background job may be frozen after it. */
  check(): Promise<void>;
  /** Tells the server which device this is, unless it knows. Never rejects. */
  register(): Promise<void>;
  close(): void;
}

async function readDeviceId(): Promise<string> {
  const id = (await readPreference('device-id')) ?? newId();
  await writePreference('device-id', id);
  return id;
}

function toAlert(message: Notification): TaskAlert {
  return {
    id: message.id,
    title: notificationHeadline(message),
    body: message.taskTitle,
    taskId: message.kind === 'reassigned_away' ? null : message.taskId,
  };
}

export async function openInbox(api: Api, { user, serverUrl }: SignIn): Promise<Inbox> {
  const key = `inbox ${user.id} ${serverUrl}`;
  // A full disk must not keep the app from opening.
  const deviceId = await readDeviceId().catch(newId);
  const gateway = createPushGateway({
    api,
    deviceId,
    memory: { read: () => readPreference(key), write: (value) => writePreference(key, value) },
  });
  let isRegistered = user.pushToken === deviceId;
  let showing = Promise.resolve();

  return {
    close: gateway.onMessage((message) => {
      showing = showing.then(() => showAlert(toAlert(message))).catch(reportCrash);
    }),
    async check() {
      await gateway.check().catch(reportCrash);
      await showing;
    },
    async register() {
      if (isRegistered) return;
      isRegistered = true;
      await gateway.registerToken().catch(() => (isRegistered = false));
    },
  };
}
