import { type Migration, runScript } from './migration';

export const search: Migration = (sql) =>
  runScript(
    sql,
    `
  drop index tasks_by_status;
  alter table tasks drop column search;
  create index tasks_by_status on tasks (status, seq);
  alter table tasks add column "changeSeq" bigint not null default 0;
  update tasks set "changeSeq" = seq;
  create index tasks_by_change on tasks ("changeSeq")
`,
  );
