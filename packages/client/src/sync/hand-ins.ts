import type { LostTask } from '@dispatch/domain';
import { ApiError } from '../api/errors';
import type { Context } from '../state/context';
import { lostTaskFromStep } from '../state/task-summary';
import type { Update } from '../storage/local-store';
import type { Saved, Step } from '../storage/saved';

const hasCode = (error: unknown, code: string): boolean =>
  error instanceof ApiError && error.code === code;

/** Resolves to false while no admin has confirmed the restore. */
async function offer({ api }: Context, body: LostTask, signal: AbortSignal): Promise<boolean> {
  try {
    await api.call('recoverTask', { body, signal });
  } catch (error) {
    if (hasCode(error, 'restore_unconfirmed')) return false;
    // A task that is refused must not hold up the others. Its steps get verdicts of their own.
    if (!hasCode(error, 'invalid_request')) throw error;
  }
  return true;
}

/** Waiting steps leave the outbox, where they would hold up later visits and their positions. */
function afterWaitBegins({ steps, handIns }: Saved, task: LostTask): Update {
  const earlier = handIns.find((handIn) => handIn.task.id === task.id);
  const waiting = steps.filter(({ taskId }) => taskId === task.id);
  return {
    steps: steps.filter(({ taskId }) => taskId !== task.id),
    handIns: [
      ...handIns.filter((handIn) => handIn !== earlier),
      { task, steps: [...(earlier?.steps ?? []), ...waiting] },
    ],
  };
}

function afterWaitEnds({ steps, handIns }: Saved, taskId: string): Update | null {
  const ended = handIns.find(({ task }) => task.id === taskId);
  if (!ended) return null;
  return { steps: [...ended.steps, ...steps], handIns: handIns.filter((each) => each !== ended) };
}

/** For a step whose task the server does not know. Resolves to whether it can be sent again now. */
export async function handInTaskOf(
  context: Context,
  step: Step,
  signal: AbortSignal,
): Promise<boolean> {
  const { local } = context;
  const kept = local.saved.getState().handIns.find(({ task }) => task.id === step.taskId);
  const task = kept?.task ?? lostTaskFromStep(step);
  // Steps that already wait go first.
  if (!kept?.steps.length && (await offer(context, task, signal))) return true;
  await local.commit((saved) => afterWaitBegins(saved, task));
  return false;
}

/** Offers the server its lost tasks, and puts the steps of those that it has back in the outbox. */
export async function sendHandIns(context: Context, signal: AbortSignal): Promise<void> {
  const { local } = context;
  const { handIns, copies } = local.saved.getState();
  let isConfirmed = true;
  for (const { task } of handIns) {
    const isBack = copies.some((copy) => copy.task.id === task.id);
    if (!isBack && isConfirmed) isConfirmed = await offer(context, task, signal);
    if (isBack || isConfirmed) await local.commit((saved) => afterWaitEnds(saved, task.id));
  }
}
