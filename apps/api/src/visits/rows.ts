import type { Selectable } from 'kysely';
import type { Sql } from '../database/database';
import { prepared } from '../database/prepared';
import type { Tables } from '../database/tables';

export type VisitRow = Selectable<Tables['visits']>;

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
): Promise<(VisitRow & { taskVersion: number }) | undefined> {
  return (await selectOpen(sql, { technicianId }))[0];
}
