import { i18n } from '@dispatch/domain';
import { afterDelivery } from '../state/connection';
import type { Context } from '../state/context';
import type { Saved } from '../storage/saved';
import { withoutSteps } from '../sync/notices';
import type { Sender } from '../sync/sender';
import { afterSetAside } from '../sync/verdicts';
import { trackingAfterStep } from '../tracking/step-tracking';
import { decideNote, decideStep, type Decision } from './taps';
import type { StepResult, Work } from './types';
import { createWorkStore } from './view';

const NOT_SAVED = /*i18n*/ 'This was not saved. Free some storage space on the phone and try again';

type Decide = (saved: Saved, now: number) => Decision;

export function createWork(context: Context, sender: Sender): Work {
  const { clock, connection, local } = context;

  async function queue(taskIds: string[], deciders: readonly Decide[]): Promise<StepResult> {
    const now = clock.now();
    let result: StepResult = { ok: true };
    try {
      await local.commit((before) => {
        let saved = before;
        for (const decide of deciders) {
          const decision = decide(saved, now);
          if ('ok' in decision) {
            result = decision;
            return null;
          }
          const tracking = trackingAfterStep(saved, decision, context);
          saved = { ...saved, ...tracking, steps: [...saved.steps, decision] };
        }
        return saved;
      });
    } catch {
      return { ok: false, code: 'not_saved', message: i18n._(NOT_SAVED) };
    }
    if (result.ok) sender.sendNow(taskIds);
    return result;
  }

  const takeSteps: Work['takeSteps'] = (taps) =>
    queue(
      taps.map(({ taskId }) => taskId),
      taps.map((tap) => (saved, now) => decideStep(context, saved, tap, now)),
    );

  async function setAside(stepId: string): Promise<void> {
    const step = local.saved.getState().steps.find(({ id }) => id === stepId);
    if (!step) return;
    await local.commit((saved) =>
      saved.steps.some(({ id }) => id === stepId) ? afterSetAside(saved, step, null) : null,
    );
    connection.setState((before) => afterDelivery(before, step.taskId));
    sender.sendNow([]);
  }

  async function sendAgain(noticeId: string): Promise<void> {
    await local.commit(({ notices, steps }) => {
      const notice = notices.find(({ id, kind }) => id === noticeId && kind === 'set_aside');
      if (!notice) return null;
      return { steps: [...notice.steps, ...steps], notices: withoutSteps(notices, notice.steps) };
    });
    sender.sendNow([]);
  }

  return {
    store: createWorkStore(context),
    senderState: sender.state,
    takeStep: (tap) => takeSteps([tap]),
    takeSteps,
    addNote: (taskId, note) =>
      queue([taskId], [(saved, now) => decideNote(context, saved, { taskId, note }, now)]),
    refresh: async () => void (await sender.refresh()),
    retryNow: sender.retryNow,
    loadOlderHistory: async () => void (await sender.loadOlderHistory()),
    dismissNotices: (ids) =>
      local.commit(({ notices }) => ({ notices: notices.filter(({ id }) => !ids.includes(id)) })),
    dismissRestore: () => local.commit(() => ({ restore: null })),
    setAside,
    sendAgain,
  };
}
