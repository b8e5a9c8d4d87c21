import { keyType, type Migration, runScript } from './migration';

export const visits: Migration = (sql, engine) =>
  runScript(
    sql,
    `alter table visits add column "customerId" ${keyType(engine)};
     alter table visits add column "arrivedAt" bigint;
     alter table visits add column "endedBy" text;
     alter table visits add column "timeUncertain" integer not null default 0`,
  );
