import { type Migration, runScript } from './migration';

const SCHEMA = `
  alter table customers add column "isPinApproximate" integer not null default 0;
  alter table customers add column version integer not null default 1
`;

export const customers: Migration = (sql) => runScript(sql, SCHEMA);
