import type { Query } from '@dispatch/client';

/** Each key starts with the topic whose changes outdate it. */
export const keys = {
  tasks: (filter: Query<'listTasks'>) => ['tasks', 'list', filter],
  taskCounts: (filter: Query<'countTasks'>) => ['tasks', 'counts', filter],
  task: (id: string) => ['tasks', 'one', id],
  allTasks: ['tasks'],
  allDays: ['tasks', 'day'],
  day: (date: string) => ['tasks', 'day', date],
  week: (from: string) => ['tasks', 'week', from],
  jobsBefore: (taskId: string) => ['tasks', 'jobs-before', taskId],
  stop: (key: string) => ['tasks', 'stop', key],
  events: (taskId: string) => ['tasks', 'events', taskId],
  hasNoTasks: ['tasks', 'none'],
  visits: (taskId: string) => ['tasks', 'visits', taskId],
  attention: ['tasks', 'attention'],
  workloads: (filter: Query<'listWorkloads'>) => ['tasks', 'workloads', filter],
  live: ['live', 'technicians'],
  trail: (taskId: string) => ['tasks', 'trail', taskId],
  customers: (search: string) => ['customers', 'list', search],
  customer: (id: string) => ['customers', 'one', id],
  notifications: ['notifications', 'list'],
  unreadNotes: ['notifications', 'unread-notes'],
  alertPermission: ['device', 'notifications'],
  team: ['team'],
  allCustomers: ['customers'],
  importProgress: ['import-progress'],
} as const;
