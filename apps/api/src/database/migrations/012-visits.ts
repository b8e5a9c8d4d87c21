import { type Kysely, sql as raw } from 'kysely';
import { keyType, type Migration, runScript } from './migration';

// The rules here are those of release 1.2, frozen. The live ones are in the domain's `visits`.

const endings = (condition: string, order: 'asc' | 'desc'): string => `(
  select ending.at from events ending
  where ending."taskId" = events."taskId" and ending.kind = 'status' and ${condition}
    and (ending."toStatus" in ('assigned', 'unassigned', 'cancelled')
      or ending."acceptedEventId" is not null)
  order by ending.seq ${order} limit 1)`;

const script = (key: string): string => `
  alter table events add column "endedAssignmentId" text;
  alter table events add column "isVisitStep" integer;
  alter table events add column "assignmentEndedAt" bigint;
  alter table events add column "deviceId" text;
  alter table events add column "signIn" text;
  alter table events add column "isLate" integer;
  alter table events add column "isAutomatic" integer;

  create table "handIns" (
    "lostTaskId" ${key} not null,
    "technicianId" ${key} not null references users (id),
    "taskId" ${key} not null references tasks (id),
    "lostCustomerId" ${key},
    "customerId" ${key},
    "isRecreated" integer not null,
    primary key ("lostTaskId", "technicianId")
  );

  alter table visits add column "customerId" ${key};
  alter table visits add column "startSeq" integer not null default 0;
  alter table visits add column "arrivedAt" bigint;
  alter table visits add column "endedBy" text;
  alter table visits add column "timeUncertain" integer not null default 0;
  alter table visits add column "assignmentEndedAt" bigint;
  create index last_visit_of_task on visits ("taskId", "startedAt", seq);
  create index visits_by_technician on visits ("technicianId", "startedAt");

  update events set "isVisitStep" = 1, "assignmentEndedAt" = case
      when "refusalCode" in ('version_conflict', 'task_lost') then coalesce(${endings(
        `ending.seq < events.seq and ending."fromTechnicianId" = events."byUserId"
          and ending."fromStatus" <> 'cancelled'`,
        'desc',
      )}, 0)
      else ${endings('ending.seq > events.seq', 'asc')} end
    where "acceptedEventId" is null and ("toStatus" in ('en_route', 'on_site', 'completed')
      or ("toStatus" = 'accepted' and "fromStatus" in ('en_route', 'on_site')));
  create index steps_by_technician on events ("byUserId", at) where "isVisitStep" = 1;

  update events set "isVisitStep" = 0 where "isVisitStep" = 1 and kind = 'refused' and exists (
    select 1 from visits where visits."technicianId" = events."byUserId"
      and visits."endedAt" is null and visits."startedAt" <= events.at)
`;

interface Step {
  seq: number;
  taskId: string;
  kind: string;
  fromStatus: string | null;
  toStatus: string;
  at: number;
  timeUncertain: number;
  refusalCode: string | null;
  assignmentEndedAt: number | null;
  completedAt: number | null;
  customerId: string | null;
}
type Trip = [Step, ...Step[]];
/** Its other columns go along unnamed. */
type Row = { seq: number; taskId: string; technicianId: string; endedAt: number | null };
type Db = Kysely<{ visits: Row }>;

const ROWS_PER_INSERT = 200;
const isOnVisit = (status: string | null): boolean => status === 'en_route' || status === 'on_site';

/** In the order of their arrival. */
async function readSteps(db: Db, technicianId: string): Promise<Step[]> {
  const { rows } = await raw<Step>`
    select events.seq, "taskId", kind, "fromStatus", "toStatus", at, "timeUncertain", "refusalCode",
      "assignmentEndedAt", "completedAt", coalesce("workCustomerId", (
        select "formerCustomerId" from events later where later."taskId" = events."taskId"
          and later.seq > events.seq and later."formerCustomerId" is not null
        order by later.seq limit 1), "customerId") as "customerId"
    from events join tasks on tasks.id = events."taskId"
    where "byUserId" = ${technicianId} and "isVisitStep" = 1 order by events.seq`.execute(db);
  return rows;
}

/** A refused step was stored with its phone's time, even one before the step that it went on from. */
function inOrderOfTaps(steps: Step[]): Step[] {
  const previous = new Map<string, Step>();
  for (const step of steps) {
    const before = previous.get(step.taskId);
    if (
      before &&
      isOnVisit(step.fromStatus) &&
      before.toStatus === step.fromStatus &&
      step.at < before.at
    )
      Object.assign(step, { at: before.at, timeUncertain: 1 });
    previous.set(step.taskId, step);
  }
  return steps.toSorted((a, b) => a.at - b.at || a.seq - b.seq);
}

function tripsOf(steps: Step[]): Trip[] {
  const trips: Trip[] = [];
  let open: Trip | undefined;
  for (const [index, step] of steps.entries()) {
    const { taskId, toStatus, refusalCode, assignmentEndedAt } = step;
    const isStart = toStatus === 'en_route';
    const isTooLate = refusalCode !== null && step.at >= (assignmentEndedAt ?? Infinity);
    if (isStart && (isTooLate || refusalCode === 'visit_in_progress')) {
      const next = steps.slice(index + 1).find((other) => other.taskId === taskId);
      if (!next || next.toStatus === 'en_route') continue;
    }
    const isSameAssignment =
      (open?.[0].assignmentEndedAt === null) === (assignmentEndedAt === null);
    if (!isStart && open?.[0].taskId === taskId && isSameAssignment) {
      open.push(step);
      if (!isOnVisit(toStatus)) open = undefined;
    } else if (isOnVisit(toStatus)) trips.push((open = [step]));
  }
  return trips;
}

function endOf(last: Step, nextStartAt: number): [at: number, by: string, isGuessed?: boolean] {
  if (!isOnVisit(last.toStatus))
    return [last.at, last.toStatus === 'completed' ? 'completion' : 'pause'];
  const closedAt = last.assignmentEndedAt ?? last.completedAt ?? Infinity;
  const endedAt = Math.max(closedAt, last.at);
  if (nextStartAt < endedAt) return [nextStartAt, 'later_start'];
  if (endedAt === Infinity) return [last.at, 'pause', true];
  return [endedAt, last.assignmentEndedAt === null ? 'completion' : 'admin', closedAt < last.at];
}

/** Each applied Start travel had made one row. Its visit keeps that row, and with it the trail. */
async function rebuild(db: Db, technicianId: string, newSeq: () => number): Promise<void> {
  const steps = await readSteps(db, technicianId);
  const stored = await db
    .deleteFrom('visits')
    .where('technicianId', '=', technicianId)
    .returningAll()
    .execute();
  const rowsByTask = new Map<string, Row[]>();
  for (const row of stored.sort((a, b) => a.seq - b.seq))
    rowsByTask.set(row.taskId, [...(rowsByTask.get(row.taskId) ?? []), row]);
  const rowOfStart = new Map(
    steps
      .filter(({ kind, toStatus }) => kind === 'status' && toStatus === 'en_route')
      .map((start) => [start, rowsByTask.get(start.taskId)?.shift()]),
  );

  const trips = tripsOf(inOrderOfTaps(steps));
  const rows = trips.map((trip, index) => {
    const [first] = trip;
    const row = rowOfStart.get(first);
    const [endedAt, endedBy, isGuessed] = endOf(
      trip.at(-1) ?? first,
      trips[index + 1]?.[0].at ?? Infinity,
    );
    const isOpen = row?.endedAt === null;
    const isUncertain = first.toStatus !== 'en_route' || trip.some((step) => step.timeUncertain);
    return {
      batches: 0,
      ...row,
      seq: row?.seq ?? newSeq(),
      taskId: first.taskId,
      technicianId,
      customerId: first.customerId || null,
      startSeq: first.seq,
      startedAt: first.at,
      arrivedAt: trip.find(({ toStatus }) => toStatus === 'on_site')?.at ?? null,
      endedAt: isOpen ? null : endedAt,
      endedBy: isOpen ? null : endedBy,
      timeUncertain: Number(isUncertain || (!isOpen && !!isGuessed)),
      assignmentEndedAt: first.assignmentEndedAt,
    };
  });
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT)
    await db
      .insertInto('visits')
      .values(rows.slice(start, start + ROWS_PER_INSERT))
      .execute();
}

export const visits: Migration = async (sql, engine) => {
  await runScript(sql, script(keyType(engine)));
  const db = sql as unknown as Db;
  const newest = await db
    .selectFrom('visits')
    .select('seq')
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  let seq = newest?.seq ?? 0;
  const { rows } = await raw<{ id: string }>`
    select distinct "byUserId" as id from events where "isVisitStep" = 1 order by 1`.execute(db);
  for (const { id } of rows) await rebuild(db, id, () => ++seq);
};
