import { HOUR, machineOf, MINUTE } from '@dispatch/domain';
import type { Handler } from '../../context/handler';
import type { Sql } from '../../database/database';
import { completedTasks, type DayRange } from '../../rows/completed-tasks';
import { type CellValue, writeWorkbook } from './workbook';

const TIME = { width: 18, numFmt: 'yyyy-mm-dd hh:mm' };
const COLUMNS = [
  { header: 'Number', width: 9 },
  { header: 'Customer', width: 28 },
  { header: 'Address', width: 40 },
  { header: 'Machine', width: 26 },
  { header: 'Title', width: 30 },
  { header: 'Type', width: 13 },
  { header: 'Technician', width: 20 },
  { header: 'Started travel', ...TIME },
  { header: 'Arrived', ...TIME },
  { header: 'Completed', ...TIME },
  { header: 'Minutes travelling', width: 17 },
  { header: 'Minutes on site', width: 15 },
  { header: 'Resolution', width: 60 },
];

/** A zone's offset changes only on a quarter of an hour. */
const OFFSET_STEP_MS = HOUR / 4;

/** A spreadsheet has no time zones, so each instant becomes what the shop's clock showed. */
function wallClockIn(timeZone: string | undefined): (instant: string | null) => Date | null {
  const format = new Intl.DateTimeFormat('sv', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'medium',
  });
  const offsets = new Map<number, number>();
  return (instant) => {
    if (instant === null) return null;
    const ms = Date.parse(instant);
    const step = ms - (ms % OFFSET_STEP_MS);
    const offset =
      offsets.get(step) ?? Date.parse(`${format.format(step).replace(' ', 'T')}Z`) - step;
    offsets.set(step, offset);
    return new Date(ms + offset);
  };
}

const minutes = (ms: number | null): number | null =>
  ms === null ? null : Math.round(ms / MINUTE);

async function* taskRows(sql: Sql, range: DayRange): AsyncGenerator<CellValue[]> {
  const onWallClock = wallClockIn(range.timeZone);
  for await (const { task, travelStartedAt, arrivedAt, travelMs, onSiteMs } of completedTasks(
    sql,
    range,
  )) {
    yield [
      task.number,
      task.customer.name,
      task.customer.addressText,
      machineOf(task),
      task.title,
      task.type,
      task.technician?.name ?? null,
      ...[travelStartedAt, arrivedAt, task.completedAt].map(onWallClock),
      minutes(travelMs),
      minutes(onSiteMs),
      task.resolutionNote,
    ];
  }
}

export const exportTasks: Handler<'exportTasks'> = ({ db }, { query }) =>
  writeWorkbook('Completed jobs', COLUMNS, taskRows(db.sql, query));
