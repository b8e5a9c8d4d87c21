import { keyType, type Migration, runScript } from './migration';

/** An admin who has not yet heard of a task's note starts with that task's notes unread. */
export const unreadNotes: Migration = (sql, engine) =>
  runScript(
    sql,
    `alter table notifications add column "customerName" text;
     alter table notifications add column "hasOtherCustomers" integer not null default 0;
     alter table notifications add column "isUrgent" integer not null default 0;
     alter table notifications add column changes text;
     create table "unreadNotes" (
       "userId" ${keyType(engine)} not null references users (id),
       "eventId" ${keyType(engine)} not null references events (id),
       primary key ("userId", "eventId")
     );
     insert into "unreadNotes" ("userId", "eventId")
       select distinct n."userId", e.id
       from notifications n
       join users u on u.id = n."userId" and u.role = 'admin'
       join events e on e."taskId" = n."taskId" and e.kind = 'note' and e."receivedAt" >= n.at
       where n.kind = 'note' and n."isRead" = 0 and e."byUserId" <> n."userId"`,
  );
