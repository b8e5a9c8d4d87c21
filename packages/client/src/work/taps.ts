import {
  applyChange,
  i18n,
  isOnVisit,
  isVisitStep,
  messageOf,
  noteInput,
  toInstant,
  transitionInput,
} from '@dispatch/domain';
import type { Context } from '../state/context';
import { ownVisitSteps, type TaskWithQueuedSteps } from '../state/overlay';
import { summaryOf } from '../state/task-summary';
import type { Saved, Step } from '../storage/saved';
import { NO_TRACKING, trackingForTap } from '../tracking/step-tracking';
import type { StepResult, Tap } from './types';

/** The step to queue, or the reason against it. */
export type Decision = Step | Extract<StepResult, { ok: false }>;

const NOT_YOURS = /*i18n*/ 'This task is no longer on your list';
const ALREADY_MOVED = /*i18n*/ 'This task has already moved on';

const moved = (words: string): Decision => ({
  ok: false,
  code: 'already_moved',
  message: i18n._(words),
});

function badNote({ issues }: { issues: { message: string }[] }): Decision {
  return { ok: false, code: 'invalid_request', message: issues.map((i) => i.message).join('. ') };
}

type Target = Pick<Step, 'taskId' | 'taskTitle' | 'base' | 'assignmentId' | 'summary'>;

function targetOf({ task, base }: TaskWithQueuedSteps): Target {
  const assignmentId = task.assignmentId || null;
  return { taskId: task.id, taskTitle: task.title, base, assignmentId, summary: summaryOf(task) };
}

/** What was being typed when a task was taken away can still be sent, while its notice shows. */
function formerTarget({ notices, sent }: Saved, taskId: string): Target | undefined {
  const taskTitle = notices.find((notice) => notice.taskId === taskId)?.taskTitle;
  if (taskTitle === undefined) return undefined;
  const { summary } = sent.filter((step) => step.taskId === taskId).at(-1) ?? {};
  return {
    taskId,
    taskTitle,
    base: 0,
    assignmentId: null,
    summary: summary ?? { type: 'repair', customer: null },
  };
}

/** This device's last step of a visit, and the last own ones on screen: on this task, and on any. */
function stepsFollowed(
  { overlay, self }: Context,
  saved: Saved,
  shown: TaskWithQueuedSteps,
): string[] {
  const onScreen = overlay(saved).flatMap(({ events }) => ownVisitSteps(events, self).slice(-1));
  const followed = [
    [...saved.sent, ...saved.steps].filter(isVisitStep).at(-1),
    shown.events.filter(({ kind, byUserId }) => kind === 'status' && byUserId === self.id).at(-1),
    ownVisitSteps(shown.events, self).at(-1),
    onScreen.sort((a, b) => Date.parse(b.at) - Date.parse(a.at))[0],
  ];
  return [...new Set(followed.flatMap((step) => step?.id ?? []))];
}

export function decideStep(context: Context, saved: Saved, tap: Tap, now: number): Decision {
  const tasks = context.overlay(saved);
  const shown = tasks.find(({ task }) => task.id === tap.taskId);
  if (!shown) return moved(NOT_YOURS);
  if (shown.task.status !== tap.from) return moved(ALREADY_MOVED);

  const input = transitionInput.safeParse({ toStatus: tap.toStatus, note: tap.note });
  if (!input.success) return badNote(input.error);
  const { toStatus, note = null } = input.data;
  const at = toInstant(now);
  const hasOtherVisit = tasks.some((other) => other !== shown && isOnVisit(other.task.status));
  const outcome = applyChange(
    shown.task,
    { id: context.self.id, role: 'technician' },
    { toStatus, note, at, hasOtherVisit },
  );
  if (!outcome.ok) return { ok: false, code: outcome.code, message: messageOf(outcome) };

  return {
    id: context.newId(now),
    kind: 'status',
    fromStatus: tap.from,
    toStatus,
    note,
    at,
    after: tap.from === 'assigned' ? [] : stepsFollowed(context, saved, shown),
    ...targetOf(shown),
    ...trackingForTap(context, saved, tap, now),
  };
}

export function decideNote(
  context: Context,
  saved: Saved,
  { taskId, note }: { taskId: string; note: string },
  now: number,
): Decision {
  const shown = context.overlay(saved).find(({ task }) => task.id === taskId);
  const target = shown ? targetOf(shown) : formerTarget(saved, taskId);
  if (!target) return moved(NOT_YOURS);
  const input = noteInput.safeParse({ note });
  if (!input.success) return badNote(input.error);
  return {
    id: context.newId(now),
    kind: 'note',
    fromStatus: null,
    toStatus: null,
    note: input.data.note,
    at: toInstant(now),
    ...target,
    ...NO_TRACKING,
  };
}
