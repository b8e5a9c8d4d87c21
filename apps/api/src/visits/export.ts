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
  wallClockAt,
} from '@dispatch/domain';
import { sql as raw } from 'kysely';
import type { Handler } from '../context/handler';
import type { Sql } from '../database/database';
import { BATCH_SIZE, readInBatches } from '../foundation/batches';
import { type CellValue, type Sheet, writeWorkbook } from '../foundation/workbook';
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

/** One person's visits on one day, by day and id. */
type Hours = Map<string, { day: Date; visits: [Visit, ...Visit[]] }>;

const TIME = { width: 18, numFmt: 'yyyy-mm-dd hh:mm' };
const NUMBER = { header: 'Number', width: 9 };
const CUSTOMER = { header: 'Customer', width: 28 };
const TITLE = { header: 'Title', width: 30 };
const TECHNICIAN = { header: 'Technician', width: 20 };
const ZONE = { header: 'Time zone', width: 20 };
const TRAVEL_TIMES = [
  { header: 'Started travel', ...TIME },
  { header: 'Arrived', ...TIME },
];
const MINUTES = [
  { header: 'Minutes travelling', width: 17 },
  { header: 'Minutes on site', width: 15 },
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

/** A row's times are those of the task's first visit, and its minutes add up all of them. */
function tasksSheet({ sql, start, end, now, timeZone, onWallClock }: Scope): Sheet {
  async function* rows(): AsyncGenerator<CellValue[]> {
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
        const { customer } = task;
        const visits = all
          .filter(({ taskId }) => taskId === task.id)
          .map((row) => toVisit(row, now));
        const { travelMinutes, onSiteMinutes } = totalMinutes(visits);
        const arrivedAt = visits.find((visit) => visit.arrivedAt)?.arrivedAt;
        yield [
          ...[task.number, customer.name, customer.addressText, machineOf(task), task.title],
          ...[task.type, task.technician?.name ?? null],
          ...[visits[0]?.startedAt, arrivedAt, task.completedAt].map(onWallClock),
          ...[travelMinutes, onSiteMinutes, task.resolutionNote, customer.phone, timeZone],
        ];
      }
    }
  }
  const columns = [
    ...[
      NUMBER,
      CUSTOMER,
      { header: 'Address', width: 40 },
      { header: 'Machine', width: 26 },
      TITLE,
    ],
    ...[
      { header: 'Type', width: 13 },
      TECHNICIAN,
      ...TRAVEL_TIMES,
      { header: 'Completed', ...TIME },
    ],
    ...[...MINUTES, { header: 'Resolution', width: 60 }, { header: 'Phone', width: 20 }, ZONE],
  ];
  return { name: 'Completed jobs', columns, rows: rows() };
}

/** Adds each visit that it writes to `hours`, so that the two sheets cannot differ. */
function visitsSheet({ sql, start, end, now, timeZone, onWallClock }: Scope, hours: Hours): Sheet {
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

  async function* rows(): AsyncGenerator<CellValue[]> {
    for await (const batch of batches) {
      for (const row of batch) {
        const visit = toVisit(row, now);
        const times = [visit.startedAt, visit.arrivedAt, visit.endedAt].map(onWallClock);
        const day = new Date(Math.floor(Number(times[0]) / DAY) * DAY);
        const key = `${Number(day)} ${visit.technicianId}`;
        hours.set(key, { day, visits: [visit, ...(hours.get(key)?.visits ?? [])] });
        yield [
          ...[row.number, row.customerName, row.title, visit.technicianName, ...times],
          visit.endedBy ? END_LABELS[visit.endedBy] : 'Under way',
          ...[visit.travelMinutes, visit.onSiteMinutes],
          visit.checkReasons.map((reason) => CHECK_REASON_LABELS[reason]).join('; ') || null,
          timeZone,
        ];
      }
    }
  }
  const columns = [
    ...[NUMBER, CUSTOMER, TITLE, TECHNICIAN, ...TRAVEL_TIMES, { header: 'Ended', ...TIME }],
    ...[{ header: 'Ended by', width: 12 }, ...MINUTES, { header: 'To check', width: 36 }, ZONE],
  ];
  return { name: 'Visits', columns, rows: rows() };
}

function hoursSheet({ timeZone }: Scope, hours: Hours): Sheet {
  function* rows(): Generator<CellValue[]> {
    for (const { day, visits } of hours.values()) {
      const { travelMinutes, onSiteMinutes } = totalMinutes(visits);
      yield [
        ...[day, visits[0].technicianName, visits.length, travelMinutes, onSiteMinutes],
        ((travelMinutes + onSiteMinutes) * MINUTE) / HOUR,
        visits.filter(({ checkReasons }) => checkReasons.length > 0).length,
        timeZone,
      ];
    }
  }
  const columns = [
    ...[
      { header: 'Day', width: 12, numFmt: 'yyyy-mm-dd' },
      TECHNICIAN,
      { header: 'Visits', width: 8 },
    ],
    ...[...MINUTES, { header: 'Hours', width: 8, numFmt: '0.00' }],
    ...[{ header: 'Visits to check', width: 15 }, ZONE],
  ];
  return { name: 'Hours', columns, rows: rows() };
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
  const hours: Hours = new Map();
  return writeWorkbook([tasksSheet(scope), visitsSheet(scope, hours), hoursSheet(scope, hours)]);
};
