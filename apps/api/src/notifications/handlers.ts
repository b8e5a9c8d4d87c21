import { listNotifications } from './inbox';
import { waitForChanges } from './long-poll';

export const notificationHandlers = { listNotifications, waitForChanges };
