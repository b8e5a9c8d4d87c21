import {
  dayIn,
  distanceM,
  HELD_STATUSES,
  instantOrNull,
  isAwayOn,
  type Position,
  pinFor,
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

type Booking = Awaited<ReturnType<typeof bookingsOn>>[number];

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely infers the row.
function bookingsOn(sql: Sql, day: string) {
  return sql
    .selectFrom('tasks')
    .innerJoin('customers', 'customers.id', 'tasks.customerId')
    .select(['tasks.id', 'technicianId', 'customerId', 'scheduledTime', 'name'])
    .select(['lat', 'lon', 'pinPrecision'])
    .where('scheduledFor', '=', day)
    .where('status', 'in', HELD_STATUSES)
    .orderBy('scheduledTime', (order) => order.asc().nullsLast())
    .execute();
}

function timesOfStops(bookings: Booking[]): Workload['bookedTimes'] {
  const stops = bookings.map(
    ({ customerId, scheduledTime: time }) => [customerId + time, time] as const,
  );
  return [...new Map(stops).values()];
}

function placesOf(bookings: Booking[]): Whereabouts[] {
  return bookings.flatMap((booking) => {
    const pin = pinFor('distance', booking);
    return pin ? { ...pin, source: 'job', at: null, customerName: booking.name } : [];
  });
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
  return customer ? pinFor('distance', customer) : null;
}

function nearest(places: (Whereabouts | undefined)[], to: Position | null): Workload['distance'] {
  const distances = places.flatMap((place) => {
    if (!place || !to) return [];
    const { source, at, customerName } = place;
    return { metres: Math.round(distanceM(place, to)), source, at, customerName };
  });
  return distances.sort((a, b) => a.metres - b.metres)[0] ?? null;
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
  const bookings = query.day ? await bookingsOn(sql, query.day) : [];
  const declined = query.taskId ? await declineReasons(sql, query.taskId) : null;
  const destination = await destinationOf(sql, query);
  const today = dayIn(now, query.timeZone);
  const day = query.day ?? today;
  // Where someone is now says nothing about where they will be on a later day.
  const places = destination && day <= today && (await whereaboutsOf(sql, now, query.timeZone));

  const technicians = rows.map(({ lastContactAt, taskId, title, status, ...user }) => {
    const own = bookings.filter(({ technicianId }) => technicianId === user.id);
    const others = own.filter(({ id }) => id !== query.taskId);
    return {
      ...user,
      isAway: isAwayOn(day, user),
      openTaskCount: held.get(user.id) ?? 0,
      tasksOnDay: query.day ? own.length : null,
      bookedTimes: timesOfStops(own),
      visit: taskId && title && status ? { taskId, title, status } : null,
      lastContactAt: instantOrNull(lastContactAt),
      declineReason: declined?.get(user.id) ?? null,
      distance: nearest(places ? [places.get(user.id)] : placesOf(others), destination),
    };
  });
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
