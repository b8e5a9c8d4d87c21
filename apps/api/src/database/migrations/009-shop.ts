import { type Migration, runScript } from './migration';

export const shop: Migration = (sql) =>
  runScript(
    sql,
    `
    create table shop (
      name text,
      phone text,
      lat double precision,
      lon double precision,
      "timeZone" text,
      country text
    );
    insert into shop (name) values (null);

    alter table users add column "awayFrom" text;
    alter table tasks add column "plannedMinutes" integer;
    alter table tasks add column "showsEarlierRepairs" integer not null default 0;
    update customers set "importId" = null
      where "importId" in (select id from imports where "finishedAt" is not null);
    update machines set "importId" = null
      where "importId" in (select id from imports where "finishedAt" is not null);
    alter table machines add column notes text;
    alter table machines add column version integer not null default 1
    `,
  );
