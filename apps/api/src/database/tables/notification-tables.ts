import type { NotificationKind, Time, Topic } from '@dispatch/domain';

export interface NotificationTables {
  notifications: {
    seq: number;
    id: string;
    userId: string;
    kind: NotificationKind;
    taskId: string;
    taskTitle: string;
    byName: string;
    taskCount: number;
    text: string | null;
    customerName: string | null;
    hasOtherCustomers: 0 | 1;
    isUrgent: 0 | 1;
    /** JSON. */
    changes: string | null;
    isRead: 0 | 1;
    at: Time;
  };
  /** The notes that an admin has yet to see. A technician's phone keeps its own. */
  unreadNotes: { userId: string; eventId: string };
  changeCounters: { audience: string; topic: Topic; count: number };
}

export const NOTIFICATION_TABLES = ['notifications', 'unreadNotes', 'changeCounters'] as const;
