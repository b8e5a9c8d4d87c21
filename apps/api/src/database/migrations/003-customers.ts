import { type Migration, runScript } from './migration';

export const customers: Migration = (sql) =>
  runScript(sql, `alter table customers add column "isPinApproximate" integer not null default 0`);
