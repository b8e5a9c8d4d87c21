import { type Migration, runScript } from './migration';

export const taskFacts: Migration = (sql) =>
  runScript(
    sql,
    `
    create table "derivedFormat" (version integer not null);
    alter table events drop column "refusalMessage";
    alter table events add column "refusalValues" text
    `,
  );
