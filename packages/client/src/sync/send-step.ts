import { isOnVisit } from '@dispatch/domain';
import type { Body } from '../api/api';
import type { Context } from '../state/context';
import { isStartTravel, type Saved, type StatusStep, type Step } from '../storage/saved';
import { trackingFieldsOf } from '../tracking/step-tracking';
import { handInTaskOf } from './hand-ins';
import { afterSuccess, afterVerdict, isVerdictOn, type StepReply } from './verdicts';

function statusFieldsOf(step: StatusStep): Body<'transition'> {
  const { id, fromStatus, toStatus, note, at, after, summary } = step;
  const customerId = summary.customer?.id;
  return { id, fromStatus, toStatus, note, at, after, customerId, ...trackingFieldsOf(step) };
}

/** Shows the server that a Start travel is no live tap, which the one-visit rule would stop. */
function restOfVisit({ steps }: Saved, start: Step): Body<'transition'>[] {
  const later = steps
    .slice(steps.findIndex(({ id }) => id === start.id) + 1)
    .filter((step) => step.kind === 'status')
    .filter(
      ({ taskId, assignmentId }) => taskId === start.taskId && assignmentId === start.assignmentId,
    );
  const end = later.slice(0, 2).findIndex(({ toStatus }) => !isOnVisit(toStatus));
  return later.slice(0, end < 0 ? 1 : end + 1).map(statusFieldsOf);
}

function post({ api, local }: Context, step: Step, signal: AbortSignal): Promise<StepReply> {
  const saved = local.saved.getState();
  const knownMark = saved.historyMark;
  if (step.kind === 'note') {
    const { id, note, at, summary } = step;
    const body = { id, note, at, customerId: summary.customer?.id, knownMark };
    return api.call('addNote', { id: step.taskId, body, signal });
  }
  const body = {
    ...statusFieldsOf(step),
    version: step.base,
    assignmentId: step.assignmentId,
    isResent: step.isResent,
    knownMark,
    restOfVisit: isStartTravel(step) ? restOfVisit(saved, step) : undefined,
  };
  return api.call('transition', { id: step.taskId, body, signal });
}

/**
 * Sends one step and stores what came of it. Resolves to whether that was just what the phone
 * expected; if not, the server knows something that the phone does not.
 */
export async function sendStep(
  context: Context,
  step: Step,
  signal: AbortSignal,
): Promise<boolean> {
  const { local } = context;
  try {
    const reply = await post(context, step, signal).catch(async (error: unknown) => {
      // The server knows every former holder of a task, unless a restore has made it forget.
      if (!isVerdictOn(step, error) || error.code !== 'not_found') throw error;
      return (await handInTaskOf(context, step, signal)) ? post(context, step, signal) : null;
    });
    if (!reply) return false;
    await local.commit((saved) => afterSuccess(saved, step, reply));
    const isAsShown = !('task' in reply) || (reply.task?.status ?? 'unassigned') === step.toStatus;
    return reply.event.id === step.id && !reply.event.isLate && isAsShown;
  } catch (error) {
    if (!isVerdictOn(step, error)) throw error;
    await local.commit((saved) => afterVerdict(saved, step, error));
    return false;
  }
}
