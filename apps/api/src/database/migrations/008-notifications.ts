import { type Migration, runScript } from './migration';

/** What was there before counts as read, or everyone would start with years of unread news. */
export const notifications: Migration = (sql) =>
  runScript(
    sql,
    `alter table notifications add column "taskCount" integer not null default 1;
     alter table notifications add column text text;
     alter table notifications add column "isRead" integer not null default 1;
     create index unread_notifications on notifications ("userId", seq) where "isRead" = 0`,
  );
