import { isOnVisit, type NotificationToSend, type Task, type TaskEvent } from '@dispatch/domain';
import type { Transaction } from '../context/commit';
import type { Caller } from '../context/handler';
import { findTask } from '../rows/task-rows';
import { endVisit, startVisit } from '../rows/visit-rows';
import { notifyOfChanges, type TaskChange } from './notifications';
import { saveTask } from './save-task';
import { type Entry, insertEvent, loadEvent } from './timeline';

/** Writes what the task rules have allowed: the task, its visit and its timeline entry. */
export async function writeStatusChange(
  tx: Transaction,
  by: Caller,
  before: Task,
  allowed: { task: Task; notify: NotificationToSend[] },
  entry: Entry & { at: number },
): Promise<TaskChange & { eventId: string }> {
  const technician = allowed.task.technicianId ? allowed.task.technician : null;
  const task = await saveTask(tx, before, { ...allowed.task, technician }, entry.at);

  const wasOnVisit = isOnVisit(before.status);
  if (wasOnVisit && !isOnVisit(task.status))
    await endVisit(tx.sql, task.id, entry.at, by.role === 'technician' ? tx.now : null);
  if (!wasOnVisit && isOnVisit(task.status)) await startVisit(tx.sql, task.id, by.id, entry.at);
  if (isOnVisit(task.status))
    await tx.sql
      .updateTable('visits')
      .set({ customerId: task.customerId, arrivedAt: task.status === 'on_site' ? entry.at : null })
      .where('taskId', '=', task.id)
      .where('endedAt', 'is', null)
      .execute();
  if (wasOnVisit || isOnVisit(task.status))
    task.lastVisit = (await findTask(tx.sql, task.id))?.task.lastVisit ?? null;

  const eventId = await insertEvent(tx, task, by, 'status', {
    ...entry,
    fromStatus: before.status,
    toStatus: task.status,
    fromTechnicianId: before.technicianId,
    toTechnicianId: task.technicianId,
  });
  return { task, notify: allowed.notify, eventId };
}

/** As `writeStatusChange`, and sends its notifications. */
export async function recordStatusChange(
  ...args: Parameters<typeof writeStatusChange>
): Promise<{ task: Task; event: TaskEvent }> {
  const [tx, by] = args;
  const change = await writeStatusChange(...args);
  await notifyOfChanges(tx, by, [change]);
  return { task: change.task, event: await loadEvent(tx.sql, by, change.eventId) };
}
