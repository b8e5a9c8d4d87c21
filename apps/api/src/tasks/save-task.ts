import { isOnVisit, isOpen, machineOf, type Task, toInstant, timeOrNull } from '@dispatch/domain';
import { v7 as newId } from 'uuid';
import { reviewAttention } from '../attention/entries';
import type { Transaction } from '../context/commit';
import { nextSeq } from '../database/database';
import { searchText } from '../database/search';
import type { Tables } from '../database/tables';
import { found, RequestError } from '../foundation/request-error';
import { ADMINS } from '../context/change-feed';
import { recount } from './counts';
import { findTask, selectTasks, type StoredTask, toTask } from '../rows/task-rows';

type ClosedPlace = 'closedAddress' | 'closedLat' | 'closedLon' | 'closedPinApproximate';
type Columns = Pick<
  Tables['tasks'],
  Exclude<keyof Task & keyof Tables['tasks'], 'id'> | ClosedPlace | 'search'
>;

function searchTextOf(task: Task): string {
  const { name, addressText } = task.customer;
  return searchText(task.title, name, addressText, machineOf(task), task.description);
}

function columnsOf(task: Task): Columns {
  const { id, number, customer, machine, technician, ...columns } = task;
  const place = isOpen(task.status) ? null : customer;
  return {
    ...columns,
    closedAddress: place && place.addressText,
    closedLat: place && place.lat,
    closedLon: place && place.lon,
    closedPinApproximate: place && (place.isPinApproximate ? 1 : 0),
    search: searchTextOf(task),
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
  await recount(tx.sql, before, after);
  await reviewAttention(tx, before, after, statusAt);
  for (const task of [before, after]) if (task) announceTask(tx, task);

  const wasOpen = before !== null && isOpen(before.status);
  const isNowOpen = after !== null && isOpen(after.status);
  if (wasOpen !== isNowOpen || before?.technicianId !== after?.technicianId)
    tx.announce(ADMINS, 'team');
  if (isNowOpen && !wasOpen) {
    // A customer with an open task is never hidden, even one who was deleted while it was closed.
    const { numUpdatedRows } = await tx.sql
      .updateTable('customers')
      .set({ deletedAt: null })
      .where('id', '=', after.customerId)
      .where('deletedAt', 'is not', null)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0) tx.announce(ADMINS, 'customers');
  }
}

export async function insertTask(
  tx: Transaction,
  fields: Omit<Task, 'number'>,
): Promise<StoredTask> {
  const task = { ...fields, number: 0 };
  const progress = { statusVersion: task.version, statusAt: tx.now };
  const { seq } = await tx.sql
    .insertInto('tasks')
    .values({
      seq: nextSeq('tasks'),
      id: task.id,
      ...columnsOf(task),
      ...progress,
      remindedVersion: 0,
    })
    .returning('seq')
    .executeTakeFirstOrThrow();
  task.number = seq;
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
  // A reopened task shows its customer as they are now.
  const isReopened = isOpen(after.status) && !isOpen(before.status);
  return isReopened ? found(await findTask(tx.sql, after.id)).task : after;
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

/** Tasks show, and are found by, their customer and machine. Call this when either has changed. */
export async function refreshTasksOf(tx: Transaction, customerId: string): Promise<void> {
  const rows = await selectTasks(tx.sql)
    .select('tasks.search')
    .where('tasks.customerId', '=', customerId)
    .execute();
  for (const row of rows) {
    const task = toTask(row);
    const search = searchTextOf(task);
    if (search !== row.search)
      await tx.sql.updateTable('tasks').set({ search }).where('seq', '=', row.seq).execute();
    tx.announce(ADMINS, 'tasks');
    if (isOpen(task.status)) tx.announce(task.technicianId, 'tasks');
  }
}
