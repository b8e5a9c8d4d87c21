import type * as Notifications from 'expo-notifications';
import { isIos, phone, subscribe, type LocalNotification } from './state';

const isDue = ({ dueAt }: LocalNotification) => dueAt <= Date.now();

function remove(which: (notification: LocalNotification) => boolean) {
  phone.notifications = phone.notifications.filter((notification) => !which(notification));
}

export const notifications = {
  AndroidImportance: { NONE: 2, HIGH: 6 } as never,
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' } as never,
  async setNotificationChannelAsync(id) {
    phone.channels.add(id);
    return null;
  },
  getNotificationChannelAsync: async (id) =>
    phone.channels.has(id) ? ({ id, importance: 6 } as never) : null,
  getPermissionsAsync: async () => ({ granted: phone.notificationGrant === 'granted' }) as never,
  async requestPermissionsAsync() {
    const canAsk = phone.notificationGrant === 'undetermined' && (isIos || phone.channels.size > 0);
    if (canAsk) phone.notificationGrant = phone.notificationAnswer;
    return { status: phone.notificationGrant } as never;
  },
  async scheduleNotificationAsync({ identifier: id = '', content, trigger }) {
    const { seconds = 0, channelId = '' } = trigger as { seconds?: number; channelId?: string };
    if (!isIos && !phone.channels.has(channelId)) throw new Error('No such channel');
    remove((notification) => notification.id === id);
    const dueAt = Date.now() + seconds * 1000;
    phone.notifications.push({ id, dueAt, ...content } as LocalNotification);
    return id;
  },
  cancelScheduledNotificationAsync: async (id) => remove((it) => it.id === id && !isDue(it)),
  cancelAllScheduledNotificationsAsync: async () => remove((it) => !isDue(it)),
  dismissNotificationAsync: async (id) => remove((it) => it.id === id && isDue(it)),
  dismissAllNotificationsAsync: async () => remove(isDue),
  addNotificationResponseReceivedListener: (listener) =>
    subscribe(phone.process.tapListeners, listener as never),
  getLastNotificationResponse: () => phone.lastTap as never,
  clearLastNotificationResponse: () => void (phone.lastTap = null),
} satisfies Partial<typeof Notifications>;

export function shownNotifications() {
  return phone.notificationGrant === 'granted' ? phone.notifications.filter(isDue) : [];
}

export function tapNotification(content: LocalNotification) {
  remove((notification) => notification === content);
  const tap = (phone.lastTap = { notification: { request: { content } } });
  for (const listener of phone.process.tapListeners) listener(tap);
}
