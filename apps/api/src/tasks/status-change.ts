import {
  applyChange,
  type NotificationToSend,
  type Task,
  type TaskEvent,
  type Time,
  timeOrNull,
  toInstant,
  VISIT_STATUSES,
  type Actor,
} from '@dispatch/domain';
import type { Transaction } from '../context/commit';
import type { Caller } from '../context/handler';
import { found } from '../foundation/request-error';
import { findTask } from '../rows/task-rows';
import { rebuildVisits } from '../visits/rebuild';
import { endAssignmentOfSteps } from '../visits/steps';
import { notifyOfChanges, type TaskChange } from './notifications';
import { announceTask, saveTask } from './save-task';
import { type Entry, insertEvent, loadEvent } from './timeline';

/** Writes what the task rules have allowed. After a step of a visit, call `updateVisits`. */
export async function writeStatusChange(
  tx: Transaction,
  by: Actor,
  before: Task,
  allowed: { task: Task; notify: NotificationToSend[] },
  entry: Entry & { at: number },
): Promise<TaskChange & { eventId: string }> {
  const technician = allowed.task.technicianId ? allowed.task.technician : null;
  const task = await saveTask(tx, before, { ...allowed.task, technician }, entry.at);

  const endsAssignment = task.assignmentId !== before.assignmentId;
  const eventId = await insertEvent(tx, task, by, 'status', {
    fromStatus: before.status,
    ...entry,
    toStatus: task.status,
    fromTechnicianId: before.technicianId,
    toTechnicianId: task.technicianId,
    endedAssignmentId: endsAssignment ? before.assignmentId : null,
  });

  const mayHaveSteps = endsAssignment && before.status !== 'unassigned';
  const since = mayHaveSteps ? await endAssignmentOfSteps(tx.sql, task.id, entry.at) : null;
  if (before.technicianId && since !== null) {
    await updateVisits(tx, { id: before.technicianId, role: 'technician' }, since);
    task.lastVisit = found(await findTask(tx.sql, task.id)).task.lastVisit;
  }
  return { task, notify: allowed.notify, eventId };
}

/** Makes a technician's visits anew, and pauses a task whose visit a later start has ended. */
export async function updateVisits(tx: Transaction, technician: Actor, since: Time): Promise<void> {
  const { openTaskId, changedTaskIds } = await rebuildVisits(tx, technician.id, since);
  if (changedTaskIds.size === 0) return;
  for (const id of changedTaskIds) announceTask(tx, found(await findTask(tx.sql, id)).task);
  const onVisit = await tx.sql
    .selectFrom('tasks')
    .select('id')
    .where('technicianId', '=', technician.id)
    .where('status', 'in', VISIT_STATUSES)
    .execute();
  for (const { id } of onVisit.filter((task) => task.id !== openTaskId)) {
    const { task, statusAt } = found(await findTask(tx.sql, id));
    const at = Math.max(statusAt, timeOrNull(task.lastVisit?.endedAt) ?? 0);
    const paused = applyChange(task, technician, { toStatus: 'accepted', at: toInstant(at) });
    if (paused.ok) await writeStatusChange(tx, technician, task, paused, { at, isAutomatic: 1 });
  }
}

/** As `writeStatusChange`, and sends its notifications. */
export async function recordStatusChange(
  tx: Transaction,
  by: Caller,
  before: Task,
  allowed: { task: Task; notify: NotificationToSend[] },
  entry: Entry & { at: number },
): Promise<{ task: Task; event: TaskEvent }> {
  const change = await writeStatusChange(tx, by, before, allowed, entry);
  await notifyOfChanges(tx, by, [change]);
  return { task: change.task, event: await loadEvent(tx.sql, by, change.eventId) };
}
