import { isOnVisit, isOpen, LIMITS } from '@dispatch/domain';
import type { Context } from '../context';
import { derivedStore, reuse } from '../derived-store';
import type { Saved } from '../storage/saved';
import type { Sender } from '../sync/sender';
import type { TaskWithQueuedSteps } from './overlay';
import { decideNote, decideStep, type Decision } from './taps';
import type { StepResult, SyncMark, Work, WorkState, WorkTask } from './types';

const FAILURES_UNTIL_NOT_SYNCED = 5;
const NOT_SAVED: StepResult = {
  ok: false,
  code: 'not_saved',
  message: 'This was not saved. Free some storage space on the phone and try again',
};

export function createWork(context: Context, sender: Sender): Work {
  const { clock, link, local, overlay } = context;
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
    const { failures, isOffline, lastError, lastSyncAt } = link.getState();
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

  async function queue(decide: (saved: Saved, now: number) => Decision): Promise<StepResult> {
    const now = clock.now();
    let result: StepResult = { ok: true };
    try {
      await local.commit((saved) => {
        const decision = decide(saved, now);
        if ('ok' in decision) {
          result = decision;
          return null;
        }
        const startedHere = decision.toStatus === 'en_route' ? decision.id : saved.startedHere;
        return { steps: [...saved.steps, decision], startedHere };
      });
    } catch {
      return NOT_SAVED;
    }
    if (result.ok) sender.hurry();
    return result;
  }

  return {
    store: derivedStore(context, view),
    takeStep: (tap) => queue((saved, now) => decideStep(context, saved, tap, now)),
    addNote: (taskId, note) =>
      queue((saved, now) => decideNote(context, saved, { taskId, note }, now)),
    refresh: sender.refresh,
    retryNow: sender.retryNow,
    loadOlderHistory: sender.loadOlderHistory,
    dismissNotice: (id) =>
      local.commit(({ notices }) => ({ notices: notices.filter((notice) => notice.id !== id) })),
  };
}
