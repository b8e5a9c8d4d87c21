import { applyAcceptedWork, isDeletable } from '@dispatch/domain';
import { commit } from '../context/commit';
import type { Handler } from '../context/handler';
import { because, RequestError } from '../foundation/request-error';
import { loadVisibleTask } from '../rows/task-rows';
import { loadUser } from '../rows/user-rows';
import { applyTaskEdit, requireVersion } from './edit-task';
import { addTask } from './new-task';
import { notifyOfChanges } from './notifications';
import { setDeleted } from './save-task';
import { recordStatusChange } from './status-change';
import { findEvent, toEvent } from './timeline';

export const createTask: Handler<'createTask'> = (context, { caller, body }) =>
  commit(context, async (tx) => {
    const change = await addTask(tx, caller, body);
    await notifyOfChanges(tx, caller, [change]);
    return change.task;
  });

export const editTask: Handler<'editTask'> = (context, { caller, id, body }) =>
  commit(context, async (tx) => {
    const { version, ...edit } = body;
    const stored = await loadVisibleTask(tx.sql, caller, id);
    requireVersion(stored.task, version);
    const change = await applyTaskEdit(tx, caller, stored, edit);
    await notifyOfChanges(tx, caller, [change]);
    return change.task;
  });

export const deleteTask: Handler<'deleteTask'> = (context, { caller, id }) =>
  commit(context, async (tx) => {
    const { task } = await loadVisibleTask(tx.sql, caller, id);
    if (!isDeletable(task.status)) throw new RequestError('task_not_deletable');
    await setDeleted(tx, task, true);
    return undefined;
  });

export const acceptWork: Handler<'acceptWork'> = (context, { caller, id, body }) =>
  commit(context, async (tx) => {
    const { task, statusAt } = await loadVisibleTask(tx.sql, caller, id);
    const row = await findEvent(tx.sql, body.eventId);
    if (row?.taskId !== id) throw because('illegal_transition', 'unknown_event');
    const outcome = applyAcceptedWork(task, toEvent(row, caller));
    if (!outcome.ok) throw new RequestError(outcome.code, { values: outcome.values });
    requireVersion(task, body.version);

    const { name, phone, state } = await loadUser(tx.sql, row.byUserId);
    const completed = { ...outcome.task, technician: { id: row.byUserId, name, phone, state } };
    // The entry has the time of the admin's decision, which is when another holder's visit ends.
    const entry = { at: Math.max(tx.now, statusAt), note: row.note, acceptedEventId: row.id };
    return (await recordStatusChange(tx, caller, task, { ...outcome, task: completed }, entry))
      .task;
  });
