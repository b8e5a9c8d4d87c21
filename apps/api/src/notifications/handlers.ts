export { listNotifications, readNotifications } from './inbox';
export { waitForChanges } from './long-poll';
export { listUnreadNotes, readNotes } from './unread-notes';
