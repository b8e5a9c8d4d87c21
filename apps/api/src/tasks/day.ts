import {
  addDays,
  dayIn,
  dayRange,
  groupIntoStops,
  isWorkOn,
  jobsBefore,
  wallClockAt,
  toInstant,
  VISIT_STATUSES,
} from '@dispatch/domain';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { Handler } from '../context/handler';
import type { Sql } from '../database/database';
import type { Tables } from '../database/tables';
import { isOverdueOn } from '../rows/due-tasks';
import { loadVisibleTask, openTasksOf, selectTasks, toTask } from '../rows/task-rows';
import { workloadsOf } from './workload';

const MAX_OF_DAY = 2000;
const MAX_WAITING = 500;
const DAYS_IN_WEEK = 7;

/** A task belongs to one day: the one on which it was completed, or else the one it is booked for. */
function belongsTo(
  eb: ExpressionBuilder<Tables, 'tasks'>,
  from: string,
  to: string,
  timeZone: string | undefined,
): Expression<SqlBool> {
  const { start, end } = dayRange(from, to, timeZone);
  return eb.or([
    eb.between('completedAt', start, end - 1),
    eb.between('scheduledFor', from, to).and('closedAt', 'is', null),
  ]);
}

/** The open tasks of other days that belong in view. Past the limit, those due last are cut. */
async function waitingOn(sql: Sql, date: string, today: string): Promise<number[]> {
  const rows = await sql
    .selectFrom('tasks')
    .select('seq')
    .where('closedAt', 'is', null)
    .where('deletedAt', 'is', null)
    .where('scheduledFor', 'is distinct from', date)
    .where((eb) =>
      eb.or([
        isOverdueOn(eb, today),
        eb('scheduledFor', 'is', null),
        eb('status', 'in', ['unassigned', ...VISIT_STATUSES]),
      ]),
    )
    .orderBy((eb) => eb('status', 'in', VISIT_STATUSES), 'desc')
    .orderBy((eb) => eb.fn.coalesce('scheduledFor', eb.val(today)))
    .orderBy('seq')
    .limit(MAX_WAITING + 1)
    .execute();
  return rows.map(({ seq }) => seq);
}

export const getDay: Handler<'getDay'> = ({ db, now }, { query }) =>
  db.snapshot(async (sql) => {
    const { timeZone } = query;
    const today = dayIn(now(), timeZone);
    const date = query.date ?? today;
    const ofDay = await sql
      .selectFrom('tasks')
      .select('seq')
      .where((eb) => belongsTo(eb, date, date, timeZone))
      .where('deletedAt', 'is', null)
      .execute();
    const waiting = await waitingOn(sql, date, today);

    const numbers = [
      ...ofDay.map(({ seq }) => seq).slice(0, MAX_OF_DAY),
      ...waiting.slice(0, MAX_WAITING),
    ];
    const rows =
      numbers.length > 0
        ? await selectTasks(sql).where('tasks.seq', 'in', numbers).orderBy('tasks.seq').execute()
        : [];
    return {
      date,
      today,
      tasks: rows.map(toTask),
      technicians: await workloadsOf(sql, now(), { day: date, timeZone }),
      isTruncated: numbers.length < ofDay.length + waiting.length,
    };
  });

export const getWeek: Handler<'getWeek'> = async ({ db, now }, { query }) => {
  const { timeZone } = query;
  const today = dayIn(now(), timeZone);
  const from = query.from ?? today;
  const dates = Array.from({ length: DAYS_IN_WEEK }, (_, offset) => addDays(from, offset));
  const select = db.sql
    .selectFrom('tasks')
    .select(['id', 'customerId', 'technicianId', 'status', 'scheduledFor', 'scheduledTime'])
    .select(['createdAt', 'completedAt'])
    .where('deletedAt', 'is', null);
  // A task that is read twice still makes one stop.
  const rows = await select
    .where((eb) => belongsTo(eb, from, addDays(from, DAYS_IN_WEEK - 1), timeZone))
    .unionAll(select.where((eb) => isOverdueOn(eb, today)))
    .unionAll(select.where('status', 'in', VISIT_STATUSES))
    .execute();
  const tasks = rows.map((row) => ({ ...row, createdAt: toInstant(row.createdAt) }));

  const days = dates.map((date) => {
    const { start, end } = dayRange(date, date, timeZone);
    const stops = groupIntoStops(
      tasks.filter(({ completedAt, ...task }) =>
        completedAt ? completedAt >= start && completedAt < end : isWorkOn(date, task, today),
      ),
    );
    const unassigned = stops.filter((stop) => stop.tasks[0].status === 'unassigned');
    return { date, stops: stops.length, unassigned: unassigned.length };
  });
  return { days };
};

export const countJobsBefore: Handler<'countJobsBefore'> = ({ db, now }, { caller, id, query }) =>
  db.snapshot(async (sql) => {
    const { task } = await loadVisibleTask(sql, caller, id);
    const held = task.technicianId ? await openTasksOf(sql, 'technicianId', task.technicianId) : [];
    const others = held.map((stored) => stored.task);
    return { count: jobsBefore(task, others, wallClockAt(now(), query.timeZone)) };
  });
