import type { Selectable } from 'kysely';
import { nextSeq, type Sql } from '../database/database';
import { prepared } from '../database/prepared';
import type { Tables } from '../database/tables';

export type Visit = Selectable<Tables['visits']>;

export const NO_POSITION = {
  lat: null,
  lon: null,
  accuracyM: null,
  lastSeenAt: null,
  checkpoints: null,
};

const selectOpen = prepared((sql, { technicianId }: { technicianId: string }) =>
  sql
    .selectFrom('visits')
    .innerJoin('tasks', 'tasks.id', 'visits.taskId')
    .selectAll('visits')
    .select('tasks.version as taskVersion')
    .where('visits.technicianId', '=', technicianId)
    .where('endedAt', 'is', null),
);

export async function findOpenVisit(
  sql: Sql,
  technicianId: string,
): Promise<(Visit & { taskVersion: number }) | undefined> {
  return (await selectOpen(sql, { technicianId }))[0];
}

/** A unique index refuses a second open visit, whatever the caller has checked. */
export async function startVisit(
  sql: Sql,
  taskId: string,
  technicianId: string,
  startedAt: number,
): Promise<void> {
  await sql
    .insertInto('visits')
    .values({ seq: nextSeq('visits'), taskId, technicianId, startedAt })
    .execute();
}

/** `ownEndReceivedAt` is now, if the technician ends it. */
export async function endVisit(
  sql: Sql,
  taskId: string,
  endedAt: number,
  ownEndReceivedAt: number | null = null,
): Promise<void> {
  await sql
    .updateTable('visits')
    .set({ endedAt, ownEndReceivedAt, ...NO_POSITION })
    .where('taskId', '=', taskId)
    .where('endedAt', 'is', null)
    .execute();
}

/** The device that took a visit's latest step tracks it, unless another has taken over since. */
export async function claimVisit(
  sql: Sql,
  {
    taskId,
    technicianId,
    deviceId,
    at,
  }: Record<'taskId' | 'technicianId' | 'deviceId', string> & { at: number },
): Promise<void> {
  await sql
    .updateTable('visits')
    .set({ deviceId, claimedAt: at })
    .where('taskId', '=', taskId)
    .where('technicianId', '=', technicianId)
    .where('endedAt', 'is', null)
    .where((eb) => eb('claimedAt', 'is', null).or('claimedAt', '<=', at))
    .execute();
}
