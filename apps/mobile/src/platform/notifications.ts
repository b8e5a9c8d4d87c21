import { t } from '@lingui/core/macro';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

// Local notifications only. Asking for a push token would contact a vendor.

const CHANNEL = 'tasks';

export interface TaskAlert {
  id: string;
  title: string;
  body: string;
  /** Null when there is nothing to open, as for a task that went to someone else. */
  taskId: string | null;
}

/** Android 13 offers the permission only once a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: t`Tasks`,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export async function askForNotifications(): Promise<void> {
  await createChannel();
  // Android 13 says "denied" before it has ever asked, so the status is no guide.
  await Notifications.requestPermissionsAsync();
}

/** Whether a notification would show. On Android, the app's one channel can be switched off alone. */
export async function notificationState(): Promise<'allowed' | 'refused' | 'unavailable'> {
  const { granted } = await Notifications.getPermissionsAsync();
  const channel =
    Platform.OS === 'android' ? await Notifications.getNotificationChannelAsync(CHANNEL) : null;
  return granted && channel?.importance !== Notifications.AndroidImportance.NONE
    ? 'allowed'
    : 'refused';
}

/** Shows it at once, or after a delay. A later one with the same id takes its place. */
export async function notify(alert: TaskAlert, delayMs = 0): Promise<void> {
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: alert.id,
    content: { title: alert.title, body: alert.body, data: { taskId: alert.taskId }, sound: true },
    trigger:
      delayMs > 0
        ? {
            type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
            seconds: Math.ceil(delayMs / 1000),
            channelId: CHANNEL,
          }
        : { channelId: CHANNEL },
  });
}

export async function withdrawNotification(id: string): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(id);
  await Notifications.dismissNotificationAsync(id);
}

export async function withdrawAllNotifications(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

/** Also reports the tap that launched the app. */
export function onNotificationTap(listener: (taskId: string) => void): () => void {
  const open = (response: Notifications.NotificationResponse | null): void => {
    const taskId = response?.notification.request.content.data?.taskId;
    if (typeof taskId !== 'string') return;
    Notifications.clearLastNotificationResponse();
    listener(taskId);
  };
  const subscription = Notifications.addNotificationResponseReceivedListener(open);
  open(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}
