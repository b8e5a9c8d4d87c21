import type { Engine } from '../database';
import { moveOutPastedRepairs } from './013-pasted-repairs';
import { keyType, type Migration, runScript } from './migration';

function schema(engine: Engine): string {
  // SQLite scans this index twice as fast as the table. PostgreSQL's index rows cannot be so long.
  const forSearch =
    engine === 'sqlite' ? ', "deletedAt", "technicianId", "customerId", search' : '';
  return `
    create table "derivedFormat" (version integer not null);
    alter table events drop column "refusalMessage";
    alter table events add column "refusalValues" text;

    drop index tasks_by_change;
    drop index tasks_by_status;
    alter table tasks drop column "changeSeq";
    alter table tasks add column "earlierRepairs" text;
    alter table tasks add column search ${keyType(engine)} not null default '';
    create index tasks_by_status on tasks (status, seq${forSearch})
  `;
}

/** Urgent work now needs attention until its travel starts. The entry borrows its task's id. */
const WATCH_ACCEPTED_URGENT_WORK = `
  insert into attention (seq, id, "taskId", kind, "technicianId", since, "showAt")
  select (select coalesce(max(seq), 0) from attention) + row_number() over (order by seq),
    id, id, 'urgent_not_accepted', "technicianId", "statusAt", "statusAt"
  from tasks where status = 'accepted' and priority = 'urgent' and not exists (
    select 1 from visits where "taskId" = tasks.id and "technicianId" = tasks."technicianId")
`;

export const taskFacts: Migration = async (sql, engine) => {
  await runScript(sql, schema(engine));
  await runScript(sql, WATCH_ACCEPTED_URGENT_WORK);
  await moveOutPastedRepairs(sql);
};
