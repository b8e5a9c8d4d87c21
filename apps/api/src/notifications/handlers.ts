import { listNotifications, readNotifications } from './inbox';
import { waitForChanges } from './long-poll';

export const notificationHandlers = { listNotifications, readNotifications, waitForChanges };
