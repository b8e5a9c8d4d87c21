import { type Migration, runScript } from './migration';

export const accounts: Migration = (sql) =>
  runScript(
    sql,
    `
    alter table users add column "awayUntil" text;
    alter table users add column "hasAlerts" integer;

    alter table sessions add column "isRevoked" integer not null default 0;
    update sessions set "isRevoked" = 1
      where "userId" in (select id from users where state = 'disabled');

    create table "healthProbe" (padding text not null);
    insert into "healthProbe" values ('')
    `,
  );
