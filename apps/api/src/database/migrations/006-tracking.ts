import { type Migration, runScript } from './migration';

export const tracking: Migration = (sql) =>
  runScript(
    sql,
    `alter table visits add column "ownEndReceivedAt" bigint;
     alter table visits add column "deviceId" text;
     alter table visits add column "claimedAt" bigint;
     alter table visits add column "reportedAt" bigint;
     alter table visits add column "hasFix" integer;
     alter table visits add column checkpoints text;
     alter table visits add column batches integer not null default 0;
     update visits set "reportedAt" = "lastSeenAt" where "endedAt" is null;

     alter table pings add column "visitSeq" integer;
     alter table pings add column batch integer;
     alter table pings add column "timeUncertain" integer not null default 0`,
  );
