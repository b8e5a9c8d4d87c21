import type { TaskEvent } from '@dispatch/domain';
import { notify } from '../notifications/inbox';
import { markNoteUnread } from '../notifications/unread-notes';
import { announceTask } from '../tasks/save-task';
import { insertEvent, loadEvent } from '../tasks/timeline';
import { entryOf, type NoteStep, type StepRequest } from './step';

/** Puts a note on the timeline, and tells the other side. */
export async function recordNote(request: StepRequest<NoteStep>): Promise<TaskEvent> {
  const { tx, caller, stored, step } = request;
  const { task } = stored;
  const eventId = await insertEvent(tx, task, caller, 'note', entryOf(request));
  const to =
    caller.role === 'admin' ? task.technicianId && { userId: task.technicianId } : 'admins';
  if (to) await notify(tx, { kind: 'note', to }, task, caller, { text: step.note });
  await markNoteUnread(tx, eventId, caller.id);
  announceTask(tx, task);
  return loadEvent(tx.sql, caller, eventId);
}
