import { applyChange, isOnVisit, noteInput, toInstant, transitionInput } from '@dispatch/domain';
import type { Context } from '../state/context';
import type { Saved, Step } from '../storage/saved';
import { NO_TRACKING, trackingForTap } from '../tracking/step-tracking';
import type { TaskWithQueuedSteps } from '../state/overlay';
import type { StepResult, Tap } from './types';

/** The step to queue, or the reason against it. */
export type Decision = Step | Extract<StepResult, { ok: false }>;

const NOT_YOURS: Decision = {
  ok: false,
  code: 'already_moved',
  message: 'This task is no longer on your list',
};
const ALREADY_MOVED: Decision = {
  ok: false,
  code: 'already_moved',
  message: 'This task has already moved on',
};

function badNote({ issues }: { issues: { message: string }[] }): Decision {
  return { ok: false, code: 'invalid_request', message: issues.map((i) => i.message).join('. ') };
}

type Target = { task: Pick<TaskWithQueuedSteps['task'], 'id' | 'title'>; base: number };

function stepOn({ task, base }: Target, context: Context, now: number): Step {
  return {
    id: context.newId(now),
    taskId: task.id,
    taskTitle: task.title,
    toStatus: null,
    note: null,
    at: toInstant(now),
    base,
    ...NO_TRACKING,
  };
}

export function decideStep(context: Context, saved: Saved, tap: Tap, now: number): Decision {
  const tasks = context.overlay(saved);
  const drawn = tasks.find(({ task }) => task.id === tap.taskId);
  if (!drawn) return NOT_YOURS;
  if (drawn.task.status !== tap.from) return ALREADY_MOVED;

  const input = transitionInput.safeParse({ toStatus: tap.toStatus, note: tap.note });
  if (!input.success) return badNote(input.error);
  const { toStatus, note = null } = input.data;
  const hasOtherVisit = tasks.some((other) => other !== drawn && isOnVisit(other.task.status));
  const outcome = applyChange(
    drawn.task,
    { id: context.self.id, role: 'technician' },
    { toStatus, note, at: toInstant(now), hasOtherVisit },
  );
  if (!outcome.ok) return outcome;

  return {
    ...stepOn(drawn, context, now),
    toStatus,
    note,
    ...trackingForTap(context, saved, tap, now),
  };
}

export function decideNote(
  context: Context,
  saved: Saved,
  { taskId, note }: { taskId: string; note: string },
  now: number,
): Decision {
  // What was being typed when a task was taken away can still be sent, while its notice shows.
  const notice = saved.notices.find((about) => about.taskId === taskId);
  const target =
    context.overlay(saved).find(({ task }) => task.id === taskId) ??
    (notice && { task: { id: taskId, title: notice.taskTitle }, base: 0 });
  if (!target) return NOT_YOURS;
  const input = noteInput.safeParse({ note });
  return input.success
    ? { ...stepOn(target, context, now), note: input.data.note }
    : badNote(input.error);
}
