import { DAY, type Time, toInstant, workedSteps } from '@dispatch/domain';
import type { Sql } from '../database/database';

interface Visit {
  taskId: string;
  technicianId: string;
  startedAt: Time;
  /** The first arrival since the start, which may belong to a later visit. */
  arrivedAt: Time | null;
  endedAt: Time | null;
}

/** The server opened no visit for refused steps, so those of accepted work are read from the steps. */
async function visitsOfAcceptedWork(sql: Sql, taskId: string): Promise<Visit[]> {
  const rows = await sql
    .selectFrom('events')
    .select(['id', 'kind', 'toStatus', 'at', 'byUserId', 'acceptedEventId'])
    .where('taskId', '=', taskId)
    .orderBy('seq')
    .execute();
  const steps = workedSteps(rows.map((row) => ({ ...row, at: toInstant(row.at), time: row.at })));
  return steps.flatMap(({ toStatus, byUserId, time }, index) => {
    if (toStatus !== 'en_route') return [];
    const arrival = steps[index + 1]?.toStatus === 'on_site' ? steps[index + 1] : undefined;
    const last = steps[index + (arrival ? 2 : 1)];
    return {
      taskId,
      technicianId: byUserId,
      startedAt: time,
      arrivedAt: arrival?.time ?? null,
      endedAt: last?.time ?? time,
    };
  });
}

/** The visits that began from `start` until just before `end`. */
export async function visitsBegun(sql: Sql, start: Time, end: Time): Promise<Visit[]> {
  const stored = await sql
    .selectFrom('visits')
    .select((eb) => [
      'taskId',
      'technicianId',
      'startedAt',
      'endedAt',
      eb
        .selectFrom('events')
        .select((event) => event.fn.min('at').as('at'))
        .whereRef('events.taskId', '=', 'visits.taskId')
        .whereRef('byUserId', '=', 'visits.technicianId')
        .where('kind', '=', 'status')
        .where('toStatus', '=', 'on_site')
        .whereRef('at', '>=', 'visits.startedAt')
        .as('arrivedAt'),
    ])
    .where('startedAt', '>=', start)
    .where('startedAt', '<', end)
    .execute();
  const accepted = await sql
    .selectFrom('tasks')
    .innerJoin('events', 'events.taskId', 'tasks.id')
    .select(['taskId', 'technicianId'])
    .where('completedAt', '>=', start)
    .where('completedAt', '<', end + DAY)
    .where('acceptedEventId', 'is not', null)
    .execute();

  let visits: Visit[] = stored;
  for (const { taskId, technicianId } of accepted) {
    const isOwn = (visit: Visit): boolean =>
      visit.taskId === taskId && visit.technicianId === technicianId;
    const own = (await visitsOfAcceptedWork(sql, taskId)).filter(
      (visit) => isOwn(visit) && visit.startedAt >= start && visit.startedAt < end,
    );
    visits = [...visits.filter((visit) => !isOwn(visit)), ...own];
  }
  return visits;
}
