import {
  isOnVisit,
  isOpen,
  searchTextOf,
  type Task,
  toInstant,
  timeOrNull,
} from '@dispatch/domain';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { reviewAttention } from '../attention/entries';
import type { Transaction } from '../context/commit';
import type { Tables } from '../database/tables';
import { because, RequestError } from '../foundation/request-error';
import { ADMINS } from '../context/change-feed';
import { findCustomer, toTaskCustomer } from '../rows/customer-rows';
import type { StoredTask } from '../rows/task-rows';
import { earlierRepairsOf, refreshRepairsOf, repairsColumn } from './derived';

/** A confirmed restore skips the numbers that lost tasks may have had. */
const NEXT_NUMBER = sql<number>`(select max(used) + 1 from (
  select max(seq) as used from tasks union all select "skippedNumber" from "restoreState"
) as numbers)`;

type ClosedPlace = 'closedAddress' | 'closedLat' | 'closedLon' | 'closedPinPrecision';
type Columns = Pick<
  Tables['tasks'],
  Exclude<keyof Task & keyof Tables['tasks'], 'id'> | ClosedPlace | 'search'
>;

function columnsOf(task: Omit<Task, 'number'> & { number?: number }): Columns {
  const { id, number, customer, machine, technician, earlierRepairs, lastVisit, ...columns } = task;
  const place = isOpen(task.status) ? null : customer;
  return {
    ...columns,
    showsEarlierRepairs: task.showsEarlierRepairs ? 1 : 0,
    earlierRepairs: repairsColumn(earlierRepairs),
    search: searchTextOf(task),
    closedAddress: place && place.addressText,
    closedLat: place && place.lat,
    closedLon: place && place.lon,
    closedPinPrecision: place && place.pinPrecision,
    createdAt: Date.parse(task.createdAt),
    updatedAt: Date.parse(task.updatedAt),
    completedAt: timeOrNull(task.completedAt),
    seenAt: timeOrNull(task.seenAt),
  };
}

/** Wakes everyone who has the task on a screen. */
export function announceTask(tx: Transaction, task: Task): void {
  tx.announce(ADMINS, 'tasks');
  tx.announce(task.technicianId, 'tasks');
  if (isOnVisit(task.status)) tx.announce(ADMINS, 'live');
}

/** Keeps what is derived from tasks in step. Null is a task that does not exist, or is deleted. */
async function updateDerivedRecords(
  tx: Transaction,
  before: Task | null,
  after: Task | null,
  statusAt?: number,
): Promise<void> {
  if (before) tx.counts.add(before, -1);
  if (after) tx.counts.add(after, 1);
  await reviewAttention(tx, before, after, statusAt);
  for (const task of [before, after]) if (task) announceTask(tx, task);

  const wasOpen = before !== null && isOpen(before.status);
  const isNowOpen = after !== null && isOpen(after.status);
  if (wasOpen !== isNowOpen || before?.technicianId !== after?.technicianId)
    tx.announce(ADMINS, 'team');
  const repaired = [before, after].flatMap((task) => (task?.completedAt && task.machineId) || []);
  for (const machineId of new Set(repaired)) await refreshRepairsOf(tx, machineId);
}

export async function insertTask(
  tx: Transaction,
  given: Omit<Task, 'number'>,
): Promise<StoredTask> {
  const fields = { ...given, earlierRepairs: await earlierRepairsOf(tx.sql, given) };
  const progress = { statusVersion: fields.version, statusAt: tx.now };
  const { seq } = await tx.sql
    .insertInto('tasks')
    .values({
      seq: NEXT_NUMBER,
      id: fields.id,
      ...columnsOf(fields),
      ...progress,
      remindedVersion: 0,
    })
    .returning('seq')
    .executeTakeFirstOrThrow();
  const task = { ...fields, number: seq };
  await updateDerivedRecords(tx, null, task);
  return { task, ...progress, isDeleted: false };
}

/** Writes a new version of a task. `statusAt` is given when the change includes a status entry. */
export async function saveTask(
  tx: Transaction,
  before: Task,
  changed: Task,
  statusAt?: number,
): Promise<Task> {
  const after = { ...changed, updatedAt: toInstant(tx.now) };
  if (after.assignedVersion !== before.assignedVersion) after.assignmentId = newId();
  const isReopened = isOpen(after.status) && !isOpen(before.status);
  if (isReopened) {
    // A closed task shows its customer as they were, and an open one as they are now.
    const customer = await findCustomer(tx.sql, after.customerId);
    if (!customer) throw because('illegal_transition', 'customer_deleted');
    after.customer = toTaskCustomer(customer);
  }
  if (
    isReopened ||
    after.machineId !== before.machineId ||
    after.showsEarlierRepairs !== before.showsEarlierRepairs
  )
    after.earlierRepairs = await earlierRepairsOf(tx.sql, after);
  const { numUpdatedRows } = await tx.sql
    .updateTable('tasks')
    .set({
      ...columnsOf(after),
      // An assignment that has reached the phone needs no e-mail, even once an edit is unconfirmed.
      ...(before.seenAt !== null && { remindedVersion: before.assignedVersion }),
      ...(statusAt !== undefined && {
        statusAt,
        statusVersion: after.version,
        closedAt: isOpen(after.status) ? null : tx.now,
      }),
    })
    .where('id', '=', before.id)
    .where('version', '=', before.version)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) throw new RequestError('version_conflict', { resumable: false });
  await updateDerivedRecords(tx, before, after, statusAt);
  return after;
}

export async function setDeleted(tx: Transaction, task: Task, isDeleted: boolean): Promise<void> {
  await tx.sql
    .updateTable('tasks')
    .set({ deletedAt: isDeleted ? tx.now : null })
    .where('id', '=', task.id)
    .execute();
  await updateDerivedRecords(tx, isDeleted ? task : null, isDeleted ? null : task);
}

export async function markSeen(tx: Transaction, task: Task): Promise<void> {
  await tx.sql.updateTable('tasks').set({ seenAt: tx.now }).where('id', '=', task.id).execute();
  await reviewAttention(tx, task, { ...task, seenAt: toInstant(tx.now) });
  tx.announce(ADMINS, 'tasks');
}
