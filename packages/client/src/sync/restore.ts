import { isHeld, LIMITS, type Reply } from '@dispatch/domain';
import { ApiError } from '../api/errors';
import type { Context } from '../state/context';
import { lostTaskFromCopy } from '../state/task-summary';
import type { Update } from '../storage/local-store';
import type { Saved, Step } from '../storage/saved';
import { withoutSteps } from './notices';
import { afterChanges, fetchChanges, type RefreshOptions } from './refresh';

interface Losses {
  stepIds: Set<string>;
  taskIds: Set<string>;
  /** While the server has this mark, it has lost nothing more. */
  historyMark?: string | null;
}

export function isRestore(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'server_restored';
}

function tasksWorkedOn({ sent, steps }: Saved): Set<string> {
  return new Set([...sent, ...steps].map(({ taskId }) => taskId));
}

/** A step's reply changes a copy but not its tag, which a restore can make current again. */
function withoutDoubtfulTags(saved: Saved): Update {
  const workedOn = tasksWorkedOn(saved);
  return {
    copies: saved.copies.map((copy) =>
      workedOn.has(copy.task.id) ? { ...copy, tag: undefined } : copy,
    ),
    snapshot: saved.snapshot && { ...saved.snapshot, listId: null },
  };
}

/** Asks at least once, for the server's mark. */
async function findLosses({ api, local }: Context, signal: AbortSignal): Promise<Losses> {
  const saved = local.saved.getState();
  const { copies, sent } = saved;
  const workedOn = tasksWorkedOn(saved);
  const stepIds = sent.map(({ id }) => id);
  const taskIds = copies
    .filter(({ task }) => isHeld(task.status) || workedOn.has(task.id))
    .map(({ task }) => task.id);

  const losses: Losses = { stepIds: new Set(), taskIds: new Set() };
  do {
    const { max } = LIMITS.page;
    const body = { stepIds: stepIds.splice(0, max), taskIds: taskIds.splice(0, max) };
    const { lostStepIds, lostTaskIds, historyMark } = await api.call('reportRestore', {
      body,
      signal,
    });
    losses.historyMark ??= historyMark;
    for (const id of lostStepIds) losses.stepIds.add(id);
    for (const id of lostTaskIds) losses.taskIds.add(id);
  } while (stepIds.length + taskIds.length > 0);
  return losses;
}

/** The older copies and the steps that go on top of them are saved together, so no progress vanishes. */
function afterRestore(saved: Saved, losses: Losses, changes: Reply<'syncWork'>): Update {
  const resent = saved.sent
    .filter(({ id }) => losses.stepIds.has(id))
    .map(({ sentAt, ...step }): Step => ({ ...step, isResent: true }));
  const lost = saved.copies.map(({ task }) => task).filter(({ id }) => losses.taskIds.has(id));
  const notices = withoutSteps(saved.notices, resent);
  return {
    notices,
    ...afterChanges({ ...saved, notices }, changes, { code: 'server_restored' }),
    steps: [...resent, ...saved.steps],
    sent: saved.sent.filter(({ id }) => !losses.stepIds.has(id)),
    handIns: [
      ...saved.handIns,
      ...lost.map((task) => ({ task: lostTaskFromCopy(task), steps: [] })),
    ],
    restore: {
      resentCount: (saved.restore?.resentCount ?? 0) + resent.length,
      lostTitles: [...(saved.restore?.lostTitles ?? []), ...lost.map(({ title }) => title)],
    },
  };
}

/**
 * Keeps the tasks that a restored server lost for handing in, and queues again the steps that it lost. If
 * this is cut short, the next request is answered `server_restored` again.
 */
export async function recoverFromRestore(context: Context, options: RefreshOptions): Promise<void> {
  const { local } = context;
  const losses = await findLosses(context, options.signal);
  await local.commit(withoutDoubtfulTags);
  const changes = await fetchChanges(context, options, losses.historyMark ?? null);
  await local.commit((saved) => afterRestore(saved, losses, changes));
}
