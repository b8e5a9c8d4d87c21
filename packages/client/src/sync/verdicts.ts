import type { Reply, Task, TaskEvent } from '@dispatch/domain';
import { ApiError } from '../api/errors';
import type { Update } from '../storage/local-store';
import type { Cause, Saved, Step } from '../storage/saved';
import { noticeOfChange, noticeOfStep, withoutSteps } from './notices';
import { acknowledge } from './sent-steps';

export type StepReply = Reply<'addNote'> & { task?: Task | null };

/** Only this API's answer to this very step may take it out of the outbox. */
export function isVerdictOn(step: Step, error: unknown): error is ApiError {
  return error instanceof ApiError && error.body.stepId === step.id;
}

/** `task` is null once it is no longer the technician's, and undefined where a reply does not say. */
function withTask(
  saved: Saved,
  taskId: string,
  task: Task | null | undefined,
  event?: TaskEvent,
): Pick<Saved, 'copies' | 'notices'> {
  const known = saved.copies.find((copy) => copy.task.id === taskId);
  const others = saved.copies.filter((copy) => copy !== known);
  const current = task === undefined ? known?.task : task;
  const notices = known ? noticeOfChange(saved, known.task, current) : saved.notices;
  if (!current) return { copies: others, notices };

  const events = known?.events ?? [];
  const isNew = event && !events.some(({ id }) => id === event.id);
  return {
    copies: [...others, { ...known, task: current, events: isNew ? [...events, event] : events }],
    notices,
  };
}

/** Other steps were tapped on another assignment or version, and must be judged against that. */
function rebased(steps: readonly Step[], answered: Step, base: number): Step[] {
  const sharesBase = (step: Step): boolean =>
    step.taskId === answered.taskId &&
    step.assignmentId === answered.assignmentId &&
    step.base === answered.base;
  return steps.map((step) => (sharesBase(step) ? { ...step, base } : step));
}

export function afterSuccess(
  saved: Saved,
  step: Step,
  { task, event, historyMark = saved.historyMark }: StepReply,
): Update {
  // A time that the server found to lie in the future would pass unnoticed after a restore.
  const at = event.id === step.id && event.at < step.at ? event.at : step.at;
  const { steps, sent } = acknowledge(saved, { ...step, at });
  // It may have been set aside while its request was out.
  const notices = withoutSteps(saved.notices, [step]);
  return {
    ...withTask({ ...saved, notices }, step.taskId, task, event),
    sent,
    historyMark,
    steps: step.kind === 'status' ? rebased(steps, step, event.version) : steps,
  };
}

/** Takes a step out of the outbox, and keeps it where its technician can read and resend it. */
export function afterSetAside(saved: Saved, step: Step, cause: Cause | null): Update {
  return {
    steps: saved.steps.filter(({ id }) => id !== step.id),
    notices: noticeOfStep(saved.notices, step, 'set_aside', cause),
  };
}

export function afterVerdict(saved: Saved, step: Step, verdict: ApiError): Update {
  const { code, values, task, resumable, historyMark = saved.historyMark } = verdict.body;
  const { copies, notices } = withTask(saved, step.taskId, task);
  if (resumable && task && task.version !== step.base) {
    return { copies, notices, historyMark, steps: rebased(saved.steps, step, task.version) };
  }
  if (resumable !== false) {
    return { copies, ...afterSetAside({ ...saved, notices }, step, { code, values }) };
  }
  const isDueToRestore = step.isResent && verdict.code === 'version_conflict';
  const cause = isDueToRestore ? { code: 'server_restored' } : { code, values };
  return {
    copies,
    historyMark,
    ...acknowledge(saved, step),
    notices: noticeOfStep(notices, step, 'refused', cause),
  };
}
