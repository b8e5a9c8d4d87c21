import {
  type Actor,
  isRough,
  type PinPrecision,
  type Task,
  toInstant,
  instantOrNull,
} from '@dispatch/domain';
import { type InferResult, sql as raw } from 'kysely';
import type { Sql } from '../database/database';
import { because, found } from '../foundation/request-error';

/** A task with what only the server needs to know about it. */
export interface StoredTask {
  task: Task;
  statusVersion: number;
  statusAt: number;
  isDeleted: boolean;
}

/** A closed task keeps the address and pin that it had when it closed. */
export const PLACE = [
  raw<string>`coalesce("closedAddress", "addressText")`.as('addressText'),
  raw<number | null>`coalesce("closedLat", customers.lat)`.as('lat'),
  raw<number | null>`coalesce("closedLon", customers.lon)`.as('lon'),
  raw<PinPrecision | null>`coalesce("closedPinPrecision", "pinPrecision")`.as('pinPrecision'),
] as const;

/** Under names of their own, so that none makes a column of the task ambiguous. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely infers the row.
function visitTimes(sql: Sql) {
  return sql
    .selectFrom('visits')
    .select([
      'seq as visitSeq',
      'technicianId as visitorId',
      'startedAt as visitStartedAt',
      'arrivedAt as visitArrivedAt',
      'endedAt as visitEndedAt',
    ])
    .as('lastVisit');
}

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely infers the row.
export function selectTasks(sql: Sql) {
  return sql
    .selectFrom('tasks')
    .innerJoin('customers', 'customers.id', 'tasks.customerId')
    .leftJoin('machines', 'machines.id', 'tasks.machineId')
    .leftJoin('users', 'users.id', 'tasks.technicianId')
    .leftJoin(visitTimes(sql), (join) =>
      join.on('visitSeq', '=', (eb) =>
        eb
          .selectFrom('visits')
          .select('visits.seq')
          .whereRef('visits.taskId', '=', 'tasks.id')
          .orderBy('visits.startedAt', 'desc')
          .orderBy('visits.seq', 'desc')
          .limit(1),
      ),
    )
    .select([
      'visitorId',
      'visitStartedAt',
      'visitArrivedAt',
      'visitEndedAt',
      'tasks.seq',
      'tasks.id',
      'tasks.customerId',
      'machineId',
      'machineText',
      'type',
      'title',
      'description',
      'priority',
      'scheduledFor',
      'scheduledTime',
      'plannedMinutes',
      'showsEarlierRepairs',
      'earlierRepairs',
      'followsTaskId',
      'status',
      'technicianId',
      'resolutionNote',
      'cancelReason',
      'declineReason',
      'pauseReason',
      'tasks.createdAt',
      'tasks.updatedAt',
      'completedAt',
      'tasks.version',
      'assignedVersion',
      'assignmentId',
      'editedVersion',
      'seenAt',
      'customers.name as customerName',
      'customers.phone as customerPhone',
      'customers.deletedAt as customerDeletedAt',
      ...PLACE,
      'customers.notes',
      'brand',
      'model',
      'serial',
      'machines.notes as machineNotes',
      'machines.version as machineVersion',
      'users.name',
      'users.phone',
      'state',
    ]);
}

export type TaskRow = InferResult<ReturnType<typeof selectTasks>>[number];

export function toTask(row: TaskRow): Task {
  const { customerId, machineId, technicianId, brand, name, state } = row;
  const isDeleted = row.customerDeletedAt !== null;
  return {
    id: row.id,
    number: row.seq,
    customerId,
    machineId,
    machineText: row.machineText,
    type: row.type,
    title: row.title,
    description: row.description,
    priority: row.priority,
    scheduledFor: row.scheduledFor,
    scheduledTime: row.scheduledTime,
    plannedMinutes: row.plannedMinutes,
    showsEarlierRepairs: row.showsEarlierRepairs === 1,
    earlierRepairs: row.earlierRepairs ? JSON.parse(row.earlierRepairs) : [],
    followsTaskId: row.followsTaskId,
    status: row.status,
    technicianId,
    resolutionNote: row.resolutionNote,
    cancelReason: row.cancelReason,
    declineReason: row.declineReason,
    pauseReason: row.pauseReason,
    createdAt: toInstant(row.createdAt),
    updatedAt: toInstant(row.updatedAt),
    completedAt: instantOrNull(row.completedAt),
    version: row.version,
    assignedVersion: row.assignedVersion,
    assignmentId: row.assignmentId,
    editedVersion: row.editedVersion,
    seenAt: instantOrNull(row.seenAt),
    lastVisit:
      row.visitorId && row.visitStartedAt !== null
        ? {
            technicianId: row.visitorId,
            startedAt: toInstant(row.visitStartedAt),
            arrivedAt: instantOrNull(row.visitArrivedAt),
            endedAt: instantOrNull(row.visitEndedAt),
          }
        : null,
    customer: {
      id: customerId,
      name: row.customerName,
      phone: isDeleted ? null : row.customerPhone,
      addressText: row.addressText,
      lat: row.lat,
      lon: row.lon,
      pinPrecision: row.pinPrecision,
      isPinApproximate: isRough(row.pinPrecision),
      notes: isDeleted ? null : row.notes,
      isDeleted,
    },
    machine:
      machineId && brand
        ? {
            id: machineId,
            customerId,
            brand,
            model: row.model,
            serial: row.serial,
            notes: isDeleted ? null : row.machineNotes,
            version: row.machineVersion ?? 1,
          }
        : null,
    technician:
      technicianId && name && state ? { id: technicianId, name, phone: row.phone, state } : null,
  };
}

const STORED = ['statusVersion', 'statusAt', 'tasks.deletedAt'] as const;

function toStored(
  row: TaskRow & { statusVersion: number; statusAt: number; deletedAt: number | null },
): StoredTask {
  const { statusVersion, statusAt, deletedAt } = row;
  return { task: toTask(row), statusVersion, statusAt, isDeleted: deletedAt !== null };
}

/** Also finds a deleted task, and anybody's. */
export async function findTask(sql: Sql, id: string): Promise<StoredTask | undefined> {
  const row = await selectTasks(sql).select(STORED).where('tasks.id', '=', id).executeTakeFirst();
  return row && toStored(row);
}

export async function findTasks(sql: Sql, ids: string[]): Promise<Map<string, StoredTask>> {
  if (ids.length === 0) return new Map();
  const rows = await selectTasks(sql).select(STORED).where('tasks.id', 'in', ids).execute();
  return new Map(rows.map((row) => [row.id, toStored(row)]));
}

export function isVisibleTo(actor: Actor, { task, isDeleted }: StoredTask): boolean {
  return !isDeleted && (actor.role === 'admin' || task.technicianId === actor.id);
}

/** What is outside the actor's scope is not found. */
export function requireVisible(actor: Actor, stored: StoredTask | undefined): StoredTask {
  if (stored?.isDeleted && isVisibleTo(actor, { ...stored, isDeleted: false }))
    throw because('not_found', 'task_deleted');
  return found(stored && isVisibleTo(actor, stored) ? stored : null);
}

export async function loadVisibleTask(sql: Sql, actor: Actor, id: string): Promise<StoredTask> {
  return requireVisible(actor, await findTask(sql, id));
}

export async function openTasksOf(
  sql: Sql,
  owner: 'technicianId' | 'customerId',
  id: string,
): Promise<StoredTask[]> {
  const rows = await selectTasks(sql)
    .select(STORED)
    .where(`tasks.${owner}`, '=', id)
    .where('closedAt', 'is', null)
    .where('tasks.deletedAt', 'is', null)
    .execute();
  return rows.sort((a, b) => b.seq - a.seq).map(toStored);
}
