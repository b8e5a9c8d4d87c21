import { listNotifications, readNotifications } from './inbox';
import { waitForChanges } from './long-poll';
import { listUnreadNotes, readNotes } from './unread-notes';

export const notificationHandlers = {
  listNotifications,
  readNotifications,
  listUnreadNotes,
  readNotes,
  waitForChanges,
};
