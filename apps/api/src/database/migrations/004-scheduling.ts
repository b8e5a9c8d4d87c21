import type { Engine } from '../database';
import { readPastEdits } from './004-past-edits';
import { keyType, type Migration, runScript } from './migration';

function schema(engine: Engine): string {
  const key = keyType(engine);
  return `
    alter table tasks add column "scheduledTime" ${key};
    alter table tasks add column "followsTaskId" ${key};
    alter table tasks add column "pauseReason" text;
    alter table tasks add column "assignmentId" ${key} not null default '';
    alter table tasks add column "editedVersion" integer not null default 0;
    alter table tasks add column "dismissedDay" ${key};
    alter table tasks add column "closedAddress" text;
    alter table tasks add column "closedLat" double precision;
    alter table tasks add column "closedLon" double precision;
    alter table tasks add column "closedPinApproximate" integer;
    alter table events add column "workCustomerId" ${key};
    alter table events add column "acceptedEventId" ${key};
    alter table events add column "formerCustomerId" ${key};

    create index open_tasks_by_customer on tasks ("customerId") where "closedAt" is null;
    create index visits_by_start on visits ("startedAt");
    create index tasks_by_machine on tasks ("machineId", seq) where "machineId" is not null;
    create index tasks_by_day on tasks ("scheduledFor", seq) where "scheduledFor" is not null;
    create index tasks_by_completion on tasks ("completedAt") where "completedAt" is not null;
    create index tasks_by_origin on tasks ("followsTaskId") where "followsTaskId" is not null
  `;
}

/** The assignment's own entry names it, so the same backup always gets the same ids. */
const NAME_ASSIGNMENTS = `
  update tasks set "assignmentId" = coalesce(
    (select min(id) from events
      where "taskId" = tasks.id and kind = 'status' and version = tasks."assignedVersion"),
    id)
`;

const KEEP_PAUSE_REASONS = `
  update tasks set "pauseReason" = (select note from events
    where "taskId" = tasks.id and kind = 'status' and version = tasks."statusVersion"
      and "fromStatus" in ('en_route', 'on_site'))
  where status = 'accepted'
`;

/** Shown eight hours into a visit that is open. The entry borrows the id of the visit's assignment. */
const WATCH_OPEN_VISITS = `
  insert into attention (seq, id, "taskId", kind, "technicianId", since, "showAt")
  select (select coalesce(max(seq), 0) from attention) + row_number() over (order by visits.seq),
    "assignmentId", "taskId", 'long_visit', visits."technicianId", "startedAt",
    "startedAt" + 8 * 3600000
  from visits join tasks on tasks.id = visits."taskId" where "endedAt" is null
`;

export const scheduling: Migration = async (sql, engine) => {
  await runScript(sql, schema(engine));
  for (const script of [NAME_ASSIGNMENTS, KEEP_PAUSE_REASONS, WATCH_OPEN_VISITS])
    await runScript(sql, script);
  await readPastEdits(sql);
};
