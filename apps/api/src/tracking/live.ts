import {
  instantOrNull,
  isInFuture,
  isStale,
  type LiveTechnician,
  positionOf,
  toInstant,
} from '@dispatch/domain';
import type { Handler } from '../context/handler';
import { prepared } from '../database/prepared';
import { NO_POSITION } from '../visits/rows';
import { checkpointsOf } from './open-visit';

const selectOpenVisits = prepared((sql) =>
  sql
    .selectFrom('visits')
    .innerJoin('users', 'users.id', 'visits.technicianId')
    .innerJoin('tasks', 'tasks.id', 'visits.taskId')
    .innerJoin('customers', 'customers.id', 'tasks.customerId')
    .select([
      'visits.technicianId',
      'users.name',
      'users.lastContactAt',
      'visits.taskId',
      'tasks.title',
      'tasks.status',
      'tasks.customerId',
      'customers.name as customerName',
      'customers.lat as pinLat',
      'customers.lon as pinLon',
      'customers.pinPrecision',
      'visits.startedAt',
      'visits.reportedAt',
      'visits.location',
      'visits.hasFix',
      'visits.lat',
      'visits.lon',
      'visits.accuracyM',
      'visits.lastSeenAt',
      'visits.checkpoints',
    ])
    .where('visits.endedAt', 'is', null)
    .where('users.state', '=', 'active')
    .orderBy('visits.technicianId'),
);

type Row = Awaited<ReturnType<typeof selectOpenVisits>>[number];

function toLiveTechnician(row: Row, now: number): LiveTechnician {
  // A time that the server wrote while its clock was ahead says nothing about an age.
  const known = (at: number | null): number | null =>
    at === null || isInFuture(at, now) ? null : at;
  const dot = known(row.lastSeenAt) === null ? NO_POSITION : row;
  const [earlier] = checkpointsOf(dot);
  return {
    technicianId: row.technicianId,
    name: row.name,
    taskId: row.taskId,
    taskTitle: row.title,
    status: row.status,
    customerId: row.customerId,
    customerName: row.customerName,
    destination: positionOf({ lat: row.pinLat, lon: row.pinLon }),
    pinPrecision: row.pinPrecision,
    startedAt: toInstant(row.startedAt),
    // An admin's app of release 1.1 knows no such state.
    location: row.location === 'hidden' ? 'on' : row.location,
    isPageHidden: row.location === 'hidden',
    lastContactAt: instantOrNull(known(row.lastContactAt)),
    reportedAt: instantOrNull(known(row.reportedAt)),
    hasFix: row.hasFix === null ? null : row.hasFix === 1,
    lat: dot.lat,
    lon: dot.lon,
    accuracyM: dot.accuracyM,
    lastSeenAt: instantOrNull(dot.lastSeenAt),
    stale: isStale(dot.lastSeenAt ?? known(row.startedAt) ?? -Infinity, now),
    progress:
      earlier && earlier.at !== dot.lastSeenAt ? { ...earlier, at: toInstant(earlier.at) } : null,
  };
}

export const listLive: Handler<'listLive'> = async (context) => {
  const rows = await selectOpenVisits(context.db.sql, {});
  const now = context.now();
  return { technicians: rows.map((row) => toLiveTechnician(row, now)) };
};
