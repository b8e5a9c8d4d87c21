import type * as Phone from './notifications';

// A page has toasts only, and they wait until it is looked at.

export const askForNotifications: typeof Phone.askForNotifications = async () => {};
export const notificationState: typeof Phone.notificationState = async () => 'unavailable';
export const notify: typeof Phone.notify = async () => {};
export const withdrawNotification: typeof Phone.withdrawNotification = async () => {};
export const withdrawAllNotifications: typeof Phone.withdrawAllNotifications = async () => {};
export const onNotificationTap: typeof Phone.onNotificationTap = () => () => {};
