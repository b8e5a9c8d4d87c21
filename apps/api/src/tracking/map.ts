import { setImmediate as nextTurn } from 'node:timers/promises';
import { isStale, type Reply, toInstant, instantOrNull } from '@dispatch/domain';
import type { Context } from '../context/context';
import { prepared } from '../database/prepared';
import type { Handler } from '../context/handler';
import { loadVisibleTask } from '../rows/task-rows';
import { PING_LIFE_MS } from './clean-up';

const selectOpenVisits = prepared((sql) =>
  sql
    .selectFrom('visits')
    .innerJoin('users', 'users.id', 'visits.technicianId')
    .innerJoin('tasks', 'tasks.id', 'visits.taskId')
    .select([
      'visits.technicianId',
      'name',
      'taskId',
      'title',
      'status',
      'location',
      'lastContactAt',
      'lat',
      'lon',
      'accuracyM',
      'lastSeenAt',
      'startedAt',
    ])
    .where('endedAt', 'is', null)
    .where('state', '=', 'active')
    .orderBy('visits.technicianId'),
);

async function readLive(context: Context): Promise<Reply<'listLive'>> {
  const rows = await selectOpenVisits(context.db.sql, {});
  const now = context.now();
  return {
    technicians: rows.map((row) => ({
      technicianId: row.technicianId,
      name: row.name,
      taskId: row.taskId,
      taskTitle: row.title,
      status: row.status,
      location: row.location,
      lastContactAt: instantOrNull(row.lastContactAt),
      lat: row.lat,
      lon: row.lon,
      accuracyM: row.accuracyM,
      lastSeenAt: instantOrNull(row.lastSeenAt),
      stale: isStale(row.lastSeenAt ?? row.startedAt, now),
    })),
  };
}

const nextRead = new WeakMap<Context, Promise<Reply<'listLive'>>>();

/**
 * New positions wake every admin at the same moment, so requests that arrive together share one
 * read. It starts after the last of them came, and is therefore never older than a request.
 */
export const listLive: Handler<'listLive'> = (context) => {
  const read =
    nextRead.get(context) ??
    nextTurn().then(() => {
      nextRead.delete(context);
      return readLive(context);
    });
  nextRead.set(context, read);
  return read;
};

export const getTrail: Handler<'getTrail'> = async ({ db, now }, { caller, id }) => {
  await loadVisibleTask(db.sql, caller, id);
  let select = db.sql
    .selectFrom('pings')
    .select(['technicianId', 'lat', 'lon', 'accuracyM', 'at'])
    .where('taskId', '=', id)
    .orderBy('at')
    .orderBy('id');
  if (caller.role === 'technician') select = select.where('technicianId', '=', caller.id);
  // The clean-up runs hourly, and what it has yet to delete is already nobody's to see.
  const oldest = now() - PING_LIFE_MS;
  const rows = (await select.execute()).filter(({ at }) => at >= oldest);
  return { points: rows.map((row) => ({ ...row, at: toInstant(row.at) })) };
};
