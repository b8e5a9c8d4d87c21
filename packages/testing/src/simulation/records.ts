import { timelinesOf } from '@dispatch/api/tasks/timeline';
import { selectVisits } from '@dispatch/api/visits/read';
import type { Status, TaskEvent, VisitTimes } from '@dispatch/domain';
import type { TimedShop } from '../phone/timed-shop';

/** What the server holds when a history ends. The API would hide deleted tasks. */
export interface ServerRecords {
  /** By task id. */
  timelines: Map<string, TaskEvent[]>;
  /** For each step that repeated its technician's own, the id of the entry that stands for it. */
  repeats: Map<string, string>;
  pingIds: Set<string>;
  /** By task id. */
  statuses: Map<string, Status>;
  /** Oldest first. */
  visits: (VisitTimes & { technicianId: string; taskId: string })[];
}

export async function readRecords(shop: TimedShop, taskIds: string[]): Promise<ServerRecords> {
  const { sql } = shop.server.context.db;
  const timelines = new Map<string, TaskEvent[]>(taskIds.map((id) => [id, []]));
  for (const event of await timelinesOf(sql, shop.admin.user, taskIds)) {
    timelines.get(event.taskId)!.push(event);
  }
  const repeats = await sql.selectFrom('repeatedSteps').select(['id', 'eventId']).execute();
  const pings = await sql.selectFrom('pings').select('id').where('taskId', 'in', taskIds).execute();
  const tasks = await sql
    .selectFrom('tasks')
    .select(['id', 'status'])
    .where('id', 'in', taskIds)
    .execute();
  return {
    statuses: new Map(tasks.map(({ id, status }) => [id, status])),
    visits: await selectVisits(sql).where('taskId', 'in', taskIds).execute(),
    timelines,
    repeats: new Map(repeats.map(({ id, eventId }) => [id, eventId])),
    pingIds: new Set(pings.map(({ id }) => id)),
  };
}

/** Each task's present assignment id, with the timeline entry that began that assignment. */
export function readAssignments(shop: TimedShop, taskIds: string[]) {
  return shop.server.context.db.sql
    .selectFrom('tasks')
    .innerJoin('events', 'events.taskId', 'tasks.id')
    .select(['assignmentId', 'events.id as entryId'])
    .where('tasks.id', 'in', taskIds)
    .where('kind', '=', 'status')
    .whereRef('events.version', '=', 'assignedVersion')
    .execute();
}
