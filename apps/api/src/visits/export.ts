import {
  CHECK_REASON_LABELS,
  DAY,
  dayRange,
  HOUR,
  machineOf,
  MINUTE,
  type Task,
  type Time,
  totalMinutes,
  type Visit,
  type VisitEnd,
  type VisitMinutes,
  wallClockAt,
} from '@dispatch/domain';
import { sql as raw } from 'kysely';
import type { Handler } from '../context/handler';
import type { Sql } from '../database/database';
import { BATCH_SIZE, readInBatches } from '../foundation/batches';
import { type Column, type Sheet, writeWorkbook } from '../foundation/workbook';
import { selectTasks, toTask } from '../rows/task-rows';
import { selectVisits, toVisit } from './read';

interface Scope {
  sql: Sql;
  start: Time;
  end: Time;
  now: Time;
  timeZone: string;
  /** A spreadsheet has no time zones, so each instant becomes what the shop's clock showed. */
  onWallClock(instant: string | null | undefined): Date | null;
}

type DoneTask = Task & VisitMinutes & { visits: Visit[] };
type VisitOfTask = Visit & Pick<Task, 'number' | 'title'> & { customerName: string | null };
/** One person's visits on one day. */
type WorkDay = VisitMinutes & { day: Date; name: string; visits: number; toCheck: number };

const TIME = { width: 18, numFmt: 'yyyy-mm-dd hh:mm' };
const MINUTES: Column<VisitMinutes>[] = [
  { header: 'Minutes travelling', width: 17, of: (row) => row.travelMinutes },
  { header: 'Minutes on site', width: 15, of: (row) => row.onSiteMinutes },
];
const END_LABELS: Record<VisitEnd, string> = {
  completion: 'Completion',
  pause: 'Pause',
  later_start: 'Next visit',
  admin: 'Admin',
};

/** A zone's offset changes only on a quarter of an hour. */
const OFFSET_STEP_MS = HOUR / 4;

function wallClockIn(timeZone: string): Scope['onWallClock'] {
  const offsets = new Map<Time, number>();
  return (instant) => {
    if (!instant) return null;
    const ms = Date.parse(instant);
    const step = ms - (ms % OFFSET_STEP_MS);
    if (!offsets.has(step)) {
      const { day, time } = wallClockAt(step, timeZone);
      offsets.set(step, Date.parse(`${day}T${time}Z`) - step);
    }
    return new Date(ms + (offsets.get(step) ?? 0));
  };
}

async function* doneTasks({ sql, start, end, now }: Scope): AsyncGenerator<DoneTask> {
  const batches = readInBatches<Task>(async (last) => {
    const after = last?.completedAt ? Date.parse(last.completedAt) : start;
    const found = await selectTasks(sql)
      .where('tasks.completedAt', '>=', after)
      .where('tasks.completedAt', '<', end)
      .where(raw<boolean>`(tasks."completedAt", tasks.seq) > (${after}, ${last?.number ?? 0})`)
      .orderBy('tasks.completedAt')
      .orderBy('tasks.seq')
      .limit(BATCH_SIZE)
      .execute();
    return found.map(toTask);
  });
  for await (const tasks of batches) {
    const ids = tasks.map(({ id }) => id);
    const all = await selectVisits(sql).where('taskId', 'in', ids).execute();
    for (const task of tasks) {
      const visits = all.filter((row) => row.taskId === task.id).map((row) => toVisit(row, now));
      yield { ...task, visits, ...totalMinutes(visits) };
    }
  }
}

/** A row's times are those of the task's first visit, and its minutes add up all of them. */
function tasksSheet(scope: Scope): Sheet<DoneTask> {
  const { onWallClock, timeZone } = scope;
  const firstArrival = ({ visits }: DoneTask): Visit | undefined =>
    visits.find((visit) => visit.arrivedAt);
  const columns: Column<DoneTask>[] = [
    { header: 'Number', width: 9, of: (task) => task.number },
    { header: 'Customer', width: 28, of: (task) => task.customer.name },
    { header: 'Address', width: 40, of: (task) => task.customer.addressText },
    { header: 'Machine', width: 26, of: machineOf },
    { header: 'Title', width: 30, of: (task) => task.title },
    { header: 'Type', width: 13, of: (task) => task.type },
    { header: 'Technician', width: 20, of: (task) => task.technician?.name },
    { header: 'Started travel', ...TIME, of: (task) => onWallClock(task.visits[0]?.startedAt) },
    { header: 'Arrived', ...TIME, of: (task) => onWallClock(firstArrival(task)?.arrivedAt) },
    { header: 'Completed', ...TIME, of: (task) => onWallClock(task.completedAt) },
    ...MINUTES,
    { header: 'Resolution', width: 60, of: (task) => task.resolutionNote },
    { header: 'Phone', width: 20, of: (task) => task.customer.phone },
    { header: 'Time zone', width: 20, of: () => timeZone },
  ];
  return { name: 'Completed jobs', columns, rows: doneTasks(scope) };
}

/** Adds each visit that it gives to `days`, so that the two sheets cannot differ. */
async function* visitsIn(scope: Scope, days: Map<string, WorkDay>): AsyncGenerator<VisitOfTask> {
  const { sql, start, end, now, onWallClock } = scope;
  const select = selectVisits(sql)
    .leftJoin('customers', 'customers.id', 'visits.customerId')
    .select(['tasks.seq as number', 'title', 'customers.name as customerName'])
    .where('startedAt', '<', end)
    .limit(BATCH_SIZE);
  type Row = Awaited<ReturnType<typeof select.execute>>[number];
  const batches = readInBatches<Row>(({ startedAt, seq } = { startedAt: start, seq: 0 } as Row) =>
    select
      .where('startedAt', '>=', startedAt)
      .where(raw<boolean>`("startedAt", visits.seq) > (${startedAt}, ${seq})`)
      .execute(),
  );
  for await (const rows of batches) {
    for (const row of rows) {
      const visit = { ...row, ...toVisit(row, now) };
      const day = new Date(Math.floor(Number(onWallClock(visit.startedAt)) / DAY) * DAY);
      const key = `${Number(day)} ${visit.technicianId}`;
      const before = days.get(key);
      days.set(key, {
        ...totalMinutes(before ? [before, visit] : [visit]),
        day,
        name: visit.technicianName,
        visits: (before?.visits ?? 0) + 1,
        toCheck: (before?.toCheck ?? 0) + Number(visit.checkReasons.length > 0),
      });
      yield visit;
    }
  }
}

function visitsSheet(scope: Scope, days: Map<string, WorkDay>): Sheet<VisitOfTask> {
  const { onWallClock, timeZone } = scope;
  const endOf = ({ endedBy }: Visit): string => (endedBy ? END_LABELS[endedBy] : 'Under way');
  const doubtsOf = ({ checkReasons }: Visit): string | null =>
    checkReasons.map((reason) => CHECK_REASON_LABELS[reason]).join('; ') || null;
  const columns: Column<VisitOfTask>[] = [
    { header: 'Number', width: 9, of: (visit) => visit.number },
    { header: 'Customer', width: 28, of: (visit) => visit.customerName },
    { header: 'Title', width: 30, of: (visit) => visit.title },
    { header: 'Technician', width: 20, of: (visit) => visit.technicianName },
    { header: 'Started travel', ...TIME, of: (visit) => onWallClock(visit.startedAt) },
    { header: 'Arrived', ...TIME, of: (visit) => onWallClock(visit.arrivedAt) },
    { header: 'Ended', ...TIME, of: (visit) => onWallClock(visit.endedAt) },
    { header: 'Ended by', width: 12, of: endOf },
    ...MINUTES,
    { header: 'To check', width: 36, of: doubtsOf },
    { header: 'Time zone', width: 20, of: () => timeZone },
  ];
  return { name: 'Visits', columns, rows: visitsIn(scope, days) };
}

function hoursSheet({ timeZone }: Scope, days: Map<string, WorkDay>): Sheet<WorkDay> {
  const hoursOf = (row: WorkDay): number =>
    ((row.travelMinutes + row.onSiteMinutes) * MINUTE) / HOUR;
  const columns: Column<WorkDay>[] = [
    { header: 'Day', width: 12, numFmt: 'yyyy-mm-dd', of: (row) => row.day },
    { header: 'Technician', width: 20, of: (row) => row.name },
    { header: 'Visits', width: 8, of: (row) => row.visits },
    ...MINUTES,
    { header: 'Hours', width: 8, numFmt: '0.00', of: hoursOf },
    { header: 'Visits to check', width: 15, of: (row) => row.toCheck },
    { header: 'Time zone', width: 20, of: () => timeZone },
  ];
  // A map's iterator also gives what is added before it is read.
  return { name: 'Hours', columns, rows: days.values() };
}

export const exportTasks: Handler<'exportTasks'> = (
  { db, now },
  { query: { from, to, ...query } },
) => {
  const timeZone = query.timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone;
  const scope = {
    sql: db.sql,
    start: from ? dayRange(from, from, timeZone).start : 0,
    end: (to && dayRange(to, to, timeZone).end) || Number.MAX_SAFE_INTEGER,
    now: now(),
    timeZone,
    onWallClock: wallClockIn(timeZone),
  };
  const days = new Map<string, WorkDay>();
  return writeWorkbook([tasksSheet(scope), visitsSheet(scope, days), hoursSheet(scope, days)]);
};
