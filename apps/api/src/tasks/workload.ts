import {
  dayIn,
  distanceM,
  instantOrNull,
  isAwayOn,
  type Position,
  positionOf,
  type Workload,
} from '@dispatch/domain';
import type { Sql } from '../database/database';
import type { Call, Handler } from '../context/handler';
import { heldTaskCounts } from './counts';
import { findCustomer } from '../rows/customer-rows';
import { findTask } from '../rows/task-rows';
import { byName } from '../rows/user-rows';
import { type Whereabouts, whereaboutsOf } from './whereabouts';

type Query = Partial<Call<'listWorkloads'>['query']>;

async function openTasksOnDay(sql: Sql, day: string): Promise<Map<string | null, number>> {
  const rows = await sql
    .selectFrom('tasks')
    .select((eb) => ['technicianId', eb.fn.countAll<number>().as('count')])
    .where('scheduledFor', '=', day)
    .where('closedAt', 'is', null)
    .groupBy('technicianId')
    .execute();
  return new Map(rows.map((row) => [row.technicianId, row.count]));
}

async function declineReasons(sql: Sql, taskId: string): Promise<Map<string, string | null>> {
  const rows = await sql
    .selectFrom('events')
    .select(['byUserId', 'note'])
    .where('taskId', '=', taskId)
    .where('kind', '=', 'status')
    .where('toStatus', '=', 'unassigned')
    .whereRef('byUserId', '=', 'fromTechnicianId')
    .orderBy('seq')
    .execute();
  return new Map(rows.map((row) => [row.byUserId, row.note]));
}

async function destinationOf(sql: Sql, { customerId, taskId }: Query): Promise<Position | null> {
  const customer = customerId
    ? await findCustomer(sql, customerId)
    : taskId && (await findTask(sql, taskId))?.task.customer;
  return customer ? positionOf(customer) : null;
}

function distanceOf(from: Whereabouts | undefined, to: Position | null): Workload['distance'] {
  if (!from || !to) return null;
  const { source, at, customerName } = from;
  return { metres: Math.round(distanceM(from, to)), source, at, customerName };
}

/** The active technicians, least busy first and those who are away last. */
export async function workloadsOf(sql: Sql, now: number, query: Query): Promise<Workload[]> {
  const rows = await sql
    .selectFrom('users')
    .leftJoin('visits', (join) =>
      join.onRef('visits.technicianId', '=', 'users.id').on('visits.endedAt', 'is', null),
    )
    .leftJoin('tasks', 'tasks.id', 'visits.taskId')
    .select(['users.id', 'name', 'phone', 'awayFrom', 'awayUntil', 'users.lastContactAt'])
    .select(['taskId', 'title', 'status'])
    .where('role', '=', 'technician')
    .where('state', '=', 'active')
    .execute();
  const held = await heldTaskCounts(sql);
  const onDay = query.day ? await openTasksOnDay(sql, query.day) : null;
  const declined = query.taskId ? await declineReasons(sql, query.taskId) : null;
  const destination = await destinationOf(sql, query);
  const places = destination && (await whereaboutsOf(sql, now, query.timeZone));
  const day = query.day ?? dayIn(now, query.timeZone);

  const technicians = rows.map(({ lastContactAt, taskId, title, status, ...user }) => ({
    ...user,
    isAway: isAwayOn(day, user),
    openTaskCount: held.get(user.id) ?? 0,
    tasksOnDay: onDay && (onDay.get(user.id) ?? 0),
    visit: taskId && title && status ? { taskId, title, status } : null,
    lastContactAt: instantOrNull(lastContactAt),
    declineReason: declined?.get(user.id) ?? null,
    distance: distanceOf(places?.get(user.id), destination),
  }));
  return technicians.sort(
    (a, b) =>
      Number(a.isAway) - Number(b.isAway) ||
      a.openTaskCount - b.openTaskCount ||
      (a.tasksOnDay ?? 0) - (b.tasksOnDay ?? 0) ||
      byName(a, b),
  );
}

export const listWorkloads: Handler<'listWorkloads'> = ({ db, now }, { query }) =>
  db.snapshot(async (sql) => ({ technicians: await workloadsOf(sql, now(), query) }));
