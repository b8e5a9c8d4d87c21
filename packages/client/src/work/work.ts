import { isOnVisit, isOpen, LIMITS } from '@dispatch/domain';
import type { Context } from '../state/context';
import { derivedStore, reuse } from '../state/derived-store';
import type { Saved } from '../storage/saved';
import type { Sender } from '../sync/sender';
import type { TaskWithQueuedSteps } from '../state/overlay';
import { trackingAfterStep } from '../tracking/step-tracking';
import { decideNote, decideStep, type Decision } from './taps';
import type { StepResult, SyncMark, Work, WorkState, WorkTask } from './types';

const FAILURES_UNTIL_NOT_SYNCED = 5;
const NOT_SAVED: StepResult = {
  ok: false,
  code: 'not_saved',
  message: 'This was not saved. Free some storage space on the phone and try again',
};

export function createWork(context: Context, sender: Sender): Work {
  const { clock, connection, local, overlay } = context;
  const shown = new WeakMap<TaskWithQueuedSteps, WorkTask>();

  function show(drawn: TaskWithQueuedSteps, waiting: SyncMark): WorkTask {
    const sync = drawn.hasQueuedSteps ? waiting : 'synced';
    const known = shown.get(drawn);
    const task = known?.sync === sync ? known : { ...drawn.task, events: drawn.events, sync };
    shown.set(drawn, task);
    return task;
  }

  function view(previous?: WorkState): WorkState {
    const saved = local.saved.getState();
    const { snapshot, notices, steps, pingCount } = saved;
    const { failures, isOffline, lastError, lastSyncAt } = connection.getState();
    const waiting = failures >= FAILURES_UNTIL_NOT_SYNCED ? 'not_synced' : 'saved';
    const tasks = overlay(saved).map((drawn) => show(drawn, waiting));
    // On a good connection a ping or two is always waiting its turn, which is no news.
    const isWaiting = steps.length > 0 || (pingCount > 0 && failures > 0);
    const closedCount = tasks.filter(({ status }) => !isOpen(status)).length;
    return {
      hasLoaded: snapshot !== null,
      tasks: reuse(previous?.tasks, tasks),
      visit: tasks.find(({ status }) => isOnVisit(status)) ?? null,
      hasOlderHistory: !!snapshot?.hasOlderHistory && closedCount < LIMITS.history.max,
      notices,
      steps,
      pingCount,
      sync: isWaiting ? waiting : 'synced',
      isOffline,
      lastError,
      lastSyncAt,
    };
  }

  type Decide = (saved: Saved, now: number) => Decision;

  async function queue(deciders: readonly Decide[]): Promise<StepResult> {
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
          saved = {
            ...saved,
            ...trackingAfterStep(saved, decision),
            steps: [...saved.steps, decision],
          };
        }
        return saved;
      });
    } catch {
      return NOT_SAVED;
    }
    if (result.ok) sender.hurry();
    return result;
  }

  const takeSteps: Work['takeSteps'] = (taps) =>
    queue(taps.map((tap) => (saved, now) => decideStep(context, saved, tap, now)));

  return {
    store: derivedStore(context, view),
    takeStep: (tap) => takeSteps([tap]),
    takeSteps,
    addNote: (taskId, note) =>
      queue([(saved, now) => decideNote(context, saved, { taskId, note }, now)]),
    refresh: sender.refresh,
    retryNow: sender.retryNow,
    loadOlderHistory: sender.loadOlderHistory,
    dismissNotice: (id) =>
      local.commit(({ notices }) => ({ notices: notices.filter((notice) => notice.id !== id) })),
  };
}
