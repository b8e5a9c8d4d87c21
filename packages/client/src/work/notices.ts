import { describeEdits, ERRORS, type FieldChange, isHeld, type Task } from '@dispatch/domain';
import type { Saved, Step } from '../storage/saved';
import type { Notice } from './types';

function withNotice(
  notices: Notice[],
  about: Pick<Notice, 'kind' | 'taskId' | 'taskTitle' | 'message'>,
  extend: (notice: Notice) => Partial<Notice>,
): Notice[] {
  const id = `${about.kind}:${about.taskId}`;
  // The first reason stands: later steps fail only because the first one did.
  const notice = notices.find((known) => known.id === id) ?? {
    ...about,
    id,
    changes: [],
    steps: [],
  };
  return [
    { ...notice, taskTitle: about.taskTitle, ...extend(notice) },
    ...notices.filter((other) => other !== notice),
  ];
}

/** Keeps a step that leaves the outbox unapplied where its technician can still read it. */
export function noticeOfStep(
  notices: Notice[],
  { id, taskId, taskTitle, toStatus, note, at }: Step,
  kind: 'refused' | 'set_aside',
  message: string,
): Notice[] {
  return withNotice(notices, { kind, taskId, taskTitle, message }, ({ steps }) => ({
    steps: [...steps, { id, toStatus, note, at }],
  }));
}

function combine(earlier: FieldChange[], later: FieldChange[]): FieldChange[] {
  const byField = new Map(earlier.map((change) => [change.field, change]));
  for (const change of later) {
    byField.set(change.field, { ...(byField.get(change.field) ?? change), to: change.to });
  }
  return [...byField.values()].filter(({ from, to }) => from !== to);
}

/** Tells a technician what the admin changed in a job that they have taken on. */
export function noticeOfEdit(
  { notices, steps }: Pick<Saved, 'notices' | 'steps'>,
  before: Task,
  after: Task,
): Notice[] {
  const isTakenOn = before.status !== 'assigned' || steps.some(({ taskId }) => taskId === after.id);
  const isSameJob = isHeld(before.status) && before.assignedVersion === after.assignedVersion;
  const changes = after.version > before.version ? describeEdits(before, after) : [];
  if (!isTakenOn || !isSameJob || changes.length === 0) return notices;

  const { message } = ERRORS.version_conflict;
  return withNotice(
    notices,
    { kind: 'edited', taskId: after.id, taskTitle: after.title, message },
    (notice) => ({ changes: combine(notice.changes, changes) }),
  ).filter((notice) => notice.kind !== 'edited' || notice.changes.length > 0);
}
