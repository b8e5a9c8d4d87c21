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
    isRead: 0 | 1;
    at: Time;
  };
  changeCounters: { audience: string; topic: Topic; count: number };
}

export const NOTIFICATION_TABLES = ['notifications', 'changeCounters'] as const;
