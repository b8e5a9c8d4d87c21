import { LIMITS } from '@dispatch/domain';
import type { Context } from '../state/context';
import type { Step } from '../storage/saved';
import { trackingFieldsOf } from '../tracking/step-tracking';
import { afterRefresh, afterSuccess, afterVerdict, isVerdict } from './replies';

/** Sends one step and stores what came of it. Resolves to whether it was applied. */
export async function sendStep(
  { api, local }: Context,
  step: Step,
  signal: AbortSignal,
): Promise<boolean> {
  const { id, taskId, toStatus, note, at } = step;
  try {
    const reply = await (toStatus
      ? api.call('transition', {
          id: taskId,
          body: { id, toStatus, version: step.base, note, at, ...trackingFieldsOf(step) },
          signal,
        })
      : api.call('addNote', { id: taskId, body: { id, note: note ?? '', at }, signal }));
    await local.commit((saved) => afterSuccess(saved, step, reply));
    return reply.event.kind !== 'refused';
  } catch (error) {
    if (!isVerdict(error)) throw error;
    await local.commit((saved) => afterVerdict(saved, step, error));
    return false;
  }
}

/** The assignments and cancellations are confirmed only once they are on the phone's disk. */
export async function fetchWork(
  { api, local }: Context,
  history: number,
  signal: AbortSignal,
): Promise<void> {
  const reply = await api.call('myWork', { query: { history }, signal });
  await local.commit((saved) => afterRefresh(saved, reply));
  const tasks = reply.tasks
    .filter(({ seenAt }) => seenAt === null)
    .slice(0, LIMITS.page.max)
    .map(({ id, version }) => ({ id, version }));
  if (tasks.length > 0) await api.call('confirmSeen', { body: { tasks }, signal });
}
