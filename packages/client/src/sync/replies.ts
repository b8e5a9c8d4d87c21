import { ERRORS, type Reply, type Task, type TaskEvent } from '@dispatch/domain';
import { ApiError, authLossOf } from '../api/errors';
import type { Update } from '../storage/local-store';
import type { Saved, Step, TaskCopy } from '../storage/saved';
import { noticeOfChange, noticeOfStep } from './notices';

/** These say "not now". Any other 4xx would be the answer for ever. */
const TRY_AGAIN_STATUSES = [408, 413, 429];

export function isVerdict(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    !TRY_AGAIN_STATUSES.includes(error.status) &&
    !authLossOf(error)
  );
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
    copies: [...others, { task: current, events: isNew ? [...events, event] : events }],
    notices,
  };
}

/** Steps with another base were tapped on another assignment, and must be judged against that. */
function rebased(steps: readonly Step[], answered: Step, base: number): Step[] {
  return steps.map((step) =>
    step.taskId === answered.taskId && step.base === answered.base ? { ...step, base } : step,
  );
}

const without = (saved: Saved, step: Step): Step[] =>
  saved.steps.filter(({ id }) => id !== step.id);

export function afterSuccess(
  saved: Saved,
  step: Step,
  { task, event }: { task?: Task | null; event: TaskEvent },
): Update {
  const { copies, notices } = withTask(saved, step.taskId, task, event);
  const steps = without(saved, step);
  if (event.kind === 'refused') {
    const { message } = ERRORS.version_conflict;
    return { copies, steps, notices: noticeOfStep(notices, step, 'refused', message) };
  }
  return { copies, notices, steps: step.toStatus ? rebased(steps, step, event.version) : steps };
}

export function afterVerdict(saved: Saved, step: Step, verdict: ApiError): Update {
  const { task, resumable } = verdict.body;
  const { copies, notices } = withTask(saved, step.taskId, task);
  if (resumable && task && task.version !== step.base) {
    return { copies, notices, steps: rebased(saved.steps, step, task.version) };
  }
  const kind = verdict.status === 409 && verdict.code !== 'id_reused' ? 'refused' : 'set_aside';
  const reason = Object.values(verdict.fields)[0] ?? verdict.message;
  return {
    copies,
    steps: without(saved, step),
    notices: noticeOfStep(notices, step, kind, reason),
  };
}

/** Takes the server's copy whole. It never touches the steps, so it never moves a base. */
export function afterRefresh(saved: Saved, reply: Reply<'myWork'>): Update | null {
  const fresh = new Map(reply.tasks.map((task) => [task.id, { task, events: [] } as TaskCopy]));
  for (const event of reply.events) fresh.get(event.taskId)?.events.push(event);

  let { notices } = saved;
  let unchanged = 0;
  for (const known of saved.copies) {
    const copy = fresh.get(known.task.id);
    if (JSON.stringify(copy) === JSON.stringify(known)) {
      fresh.set(known.task.id, known);
      unchanged += 1;
    } else notices = noticeOfChange({ notices, steps: saved.steps }, known.task, copy?.task);
  }
  const { hasOlderHistory } = reply;
  const isSame =
    unchanged === fresh.size &&
    unchanged === saved.copies.length &&
    hasOlderHistory === saved.snapshot?.hasOlderHistory;
  return isSame ? null : { copies: [...fresh.values()], notices, snapshot: { hasOlderHistory } };
}
