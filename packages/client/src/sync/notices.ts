import {
  describeEdits,
  type FieldChange,
  isHeld,
  isOnAssignment,
  type Task,
} from '@dispatch/domain';
import type { Cause, Notice, Saved, Step } from '../storage/saved';

/** The earlier news about the same task that each kind makes untrue, or says again. */
const REPLACES: Partial<Record<Notice['kind'], Notice['kind']>> = {
  withdrawn: 'edited',
  refused: 'withdrawn',
};

function withNotice(
  notices: Notice[],
  about: Pick<Notice, 'kind' | 'taskId' | 'taskTitle' | 'customer' | 'cause'>,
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
    ...notices.filter(
      (other) => other !== notice && other.id !== `${REPLACES[about.kind]}:${about.taskId}`,
    ),
  ];
}

/** Keeps a step that leaves the outbox unapplied where its technician can still read it. */
export function noticeOfStep(
  notices: Notice[],
  step: Step,
  kind: 'refused' | 'set_aside',
  cause: Cause | null,
): Notice[] {
  const { taskId, taskTitle, summary } = step;
  const customer = summary.customer
    ? { id: summary.customer.id, name: summary.customer.name }
    : null;
  return withNotice(notices, { kind, taskId, taskTitle, customer, cause }, ({ steps }) => ({
    steps: [...steps, step],
  }));
}

/** For steps that have got, or will get, a new verdict. */
export function withoutSteps(notices: Notice[], steps: readonly Step[]): Notice[] {
  const ids = new Set(steps.map(({ id }) => id));
  if (!notices.some((notice) => notice.steps.some(({ id }) => ids.has(id)))) return notices;
  return notices.flatMap((notice) => {
    const left = notice.steps.filter(({ id }) => !ids.has(id));
    if (left.length === notice.steps.length) return [notice];
    return left.length > 0 ? [{ ...notice, steps: left }] : [];
  });
}

const customerOf = ({ customer: { id, name } }: Task): Notice['customer'] => ({ id, name });

function combine(earlier: FieldChange[], later: FieldChange[]): FieldChange[] {
  const byField = new Map(earlier.map((change) => [change.field, change]));
  for (const change of later) {
    byField.set(change.field, { ...(byField.get(change.field) ?? change), to: change.to });
  }
  return [...byField.values()].filter(({ from, to }) => from !== to);
}

/** Tells a technician what the admin did to a job that they have taken on. No `after`: it is gone. */
export function noticeOfChange(
  { notices, steps }: Pick<Saved, 'notices' | 'steps'>,
  before: Task,
  after: Task | null | undefined,
  cause: Cause = { code: 'version_conflict' },
): Notice[] {
  if (!isHeld(before.status)) return notices;
  if (!after || !isOnAssignment(before, after)) {
    // An unanswered offer just goes, as it also does after the technician's own decline.
    if (before.status === 'assigned') return notices;
    const about = {
      taskId: before.id,
      taskTitle: before.title,
      customer: customerOf(before),
      cause,
    };
    return withNotice(notices, { ...about, kind: 'withdrawn' }, () => ({}));
  }

  const isTakenOn = before.status !== 'assigned' || steps.some(({ taskId }) => taskId === after.id);
  const changes = after.version === before.version ? [] : describeEdits(before, after);
  if (!isTakenOn || changes.length === 0) return notices;

  return withNotice(
    notices,
    {
      kind: 'edited',
      taskId: after.id,
      taskTitle: after.title,
      customer: customerOf(after),
      cause,
    },
    (notice) => ({ changes: combine(notice.changes, changes) }),
  ).filter((notice) => notice.kind !== 'edited' || notice.changes.length > 0);
}
