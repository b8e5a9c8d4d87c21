import {
  type Actor,
  type FieldChange,
  inTimelineOrder,
  type Task,
  type TaskEvent,
  technicianView,
  toInstant,
} from '@dispatch/domain';
import type { InferResult } from 'kysely';
import { v7 as newId } from 'uuid';
import type { Transaction } from '../context/commit';
import { nextSeq, type Sql } from '../database/database';
import type { Tables } from '../database/tables';
import { found } from '../foundation/request-error';

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely infers the row.
function selectEvents(sql: Sql) {
  return sql
    .selectFrom('events')
    .innerJoin('users as author', 'author.id', 'events.byUserId')
    .leftJoin('users as former', 'former.id', 'events.fromTechnicianId')
    .leftJoin('users as holder', 'holder.id', 'events.toTechnicianId')
    .selectAll('events')
    .select(['author.name as byName', 'former.name as fromName', 'holder.name as toName']);
}

export type EventRow = InferResult<ReturnType<typeof selectEvents>>[number];

function person(id: string | null, name: string | null): TaskEvent['toTechnician'] {
  return id && name ? { id, name } : null;
}

export function toEvent(row: EventRow, viewer: Actor, switchedAt?: number): TaskEvent {
  const event: TaskEvent = {
    id: row.id,
    taskId: row.taskId,
    kind: row.kind,
    fromStatus: row.fromStatus,
    toStatus: row.toStatus,
    byUserId: row.byUserId,
    byName: row.byName,
    note: row.note,
    at: toInstant(row.at),
    receivedAt: toInstant(row.receivedAt),
    timeUncertain: row.timeUncertain === 1,
    lat: row.lat,
    lon: row.lon,
    distanceToPinM: row.distanceToPinM,
    version: row.version,
    fromTechnician: person(row.fromTechnicianId, row.fromName),
    toTechnician: person(row.toTechnicianId, row.toName),
    changes: row.changes ? (JSON.parse(row.changes) as FieldChange[]) : [],
    refusalCode: row.refusalCode,
    workCustomerId: row.workCustomerId,
    acceptedEventId: row.acceptedEventId,
    isLate: row.isLate === 1,
    isAutomatic: row.isAutomatic === 1,
  };
  return viewer.role === 'admin' ? event : technicianView(event, viewer.id, switchedAt);
}

export function findEvent(sql: Sql, id: string): Promise<EventRow | undefined> {
  return selectEvents(sql).where('events.id', '=', id).executeTakeFirst();
}

/** Task by task, in the order in which the server took them. A late step stands at its own time. */
export async function timelinesOf(
  sql: Sql,
  viewer: Actor,
  taskIds: string[],
): Promise<TaskEvent[]> {
  if (taskIds.length === 0) return [];
  const rows = await selectEvents(sql).where('taskId', 'in', taskIds).orderBy('seq').execute();
  const byTask = new Map(taskIds.map((id) => [id, [] as TaskEvent[]]));
  const switches = rows.filter(({ formerCustomerId }) => formerCustomerId !== null);
  const switchedAt = new Map(switches.map(({ taskId, version }) => [taskId, version]));
  for (const row of rows)
    byTask.get(row.taskId)?.push(toEvent(row, viewer, switchedAt.get(row.taskId)));
  const events = [...byTask.values()].flatMap(inTimelineOrder);
  return events.filter(({ kind, changes }) => kind !== 'edit' || changes.length > 0);
}

/** Whom the task was for at an earlier version, or null where that was not recorded. */
export async function customerIdAt(sql: Sql, task: Task, version: number): Promise<string | null> {
  const nextSwitch = await sql
    .selectFrom('events')
    .select('formerCustomerId')
    .where('taskId', '=', task.id)
    .where('version', '>', version)
    .where('formerCustomerId', 'is not', null)
    .orderBy('seq')
    .limit(1)
    .executeTakeFirst();
  return nextSwitch ? nextSwitch.formerCustomerId || null : task.customerId;
}

/** The kind of the latest entry that shows the task in this technician's hands. */
export async function lastHeldThrough(
  sql: Sql,
  technicianId: string,
  taskId: string,
): Promise<TaskEvent['kind'] | undefined> {
  const entry = await sql
    .selectFrom('events')
    .select('kind')
    .where('taskId', '=', taskId)
    .where((eb) =>
      eb('toTechnicianId', '=', technicianId).or(
        eb.and({ kind: 'recovered', byUserId: technicianId }),
      ),
    )
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  return entry?.kind;
}

export async function everHeld(sql: Sql, technicianId: string, task: Task): Promise<boolean> {
  return (
    task.technicianId === technicianId || !!(await lastHeldThrough(sql, technicianId, task.id))
  );
}

/** What an entry may say. Left out, its id is new and its time is now. */
export type Entry = Partial<
  Omit<Tables['events'], 'seq' | 'taskId' | 'kind' | 'byUserId' | 'version' | 'receivedAt'>
>;

/** Returns the entry's id. `task` is the task as it stands after the entry. */
export async function insertEvent(
  { sql, now }: Transaction,
  task: Task,
  by: Actor,
  kind: TaskEvent['kind'],
  { id = newId(), ...entry }: Entry,
): Promise<string> {
  await sql
    .insertInto('events')
    .values({
      seq: nextSeq('events'),
      id,
      taskId: task.id,
      kind,
      byUserId: by.id,
      version: task.version,
      at: now,
      receivedAt: now,
      timeUncertain: 0,
      ...entry,
    })
    .execute();
  return id;
}

export async function loadEvent(sql: Sql, viewer: Actor, id: string): Promise<TaskEvent> {
  return toEvent(found(await findEvent(sql, id)), viewer);
}
