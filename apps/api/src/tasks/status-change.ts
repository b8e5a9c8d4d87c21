import { isOnVisit, type Outcome, type Task, type TaskEvent } from '@dispatch/domain';
import type { Caller } from '../context/handler';
import type { Transaction } from '../context/commit';
import { notify } from '../notifications/inbox';
import { endVisit, startVisit } from '../rows/visit-rows';
import { saveTask } from './save-task';
import { appendEvent, type Entry } from './timeline';

/** Writes what the task rules have allowed: the task, its visit, its entry and its notifications. */
export async function recordStatusChange(
  tx: Transaction,
  by: Caller,
  before: Task,
  allowed: Extract<Outcome<Task>, { ok: true }>,
  entry: Entry & { at: number },
): Promise<{ task: Task; event: TaskEvent }> {
  const technician = allowed.task.technicianId ? allowed.task.technician : null;
  const task = await saveTask(tx, before, { ...allowed.task, technician }, entry.at);

  const wasOnVisit = isOnVisit(before.status);
  if (wasOnVisit && !isOnVisit(task.status)) await endVisit(tx.sql, task.id, entry.at);
  if (!wasOnVisit && isOnVisit(task.status)) await startVisit(tx.sql, task.id, by.id, entry.at);

  const event = await appendEvent(tx, task, by, 'status', {
    ...entry,
    fromStatus: before.status,
    toStatus: task.status,
    fromTechnicianId: before.technicianId,
    toTechnicianId: task.technicianId,
  });
  for (const notification of allowed.notify) await notify(tx, notification, task, by);
  return { task, event };
}
