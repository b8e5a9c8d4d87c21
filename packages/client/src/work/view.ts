import { isOpen, LIMITS } from '@dispatch/domain';
import type { StoreApi } from 'zustand/vanilla';
import { type Connection, failuresOf, isOutage, PINGS } from '../state/connection';
import type { Context } from '../state/context';
import { derivedStore, reuse } from '../state/derived-store';
import { type TaskWithQueuedSteps, visitAmong } from '../state/overlay';
import { isStartTravel, type Saved } from '../storage/saved';
import type { SyncStatus, WorkState, WorkTask } from './types';

const FAILURES_UNTIL_NOT_SYNCED = 5;

function syncStatusOf(connection: Connection, waitingKeys: string[]): SyncStatus {
  if (waitingKeys.length === 0) return 'synced';
  const isStuck = waitingKeys.some(
    (key) => failuresOf(connection, key) >= FAILURES_UNTIL_NOT_SYNCED,
  );
  return isStuck ? 'not_synced' : 'saved';
}

function lastTripOf({ copies, sent, steps }: Saved, selfId: string): string | undefined {
  const own = [...sent, ...steps].filter(isStartTravel).slice(-1);
  const stored = copies.flatMap(({ task: { id, lastVisit } }) =>
    lastVisit?.technicianId === selfId ? { taskId: id, at: lastVisit.startedAt } : [],
  );
  return [...own, ...stored].sort((a, b) => Date.parse(b.at) - Date.parse(a.at))[0]?.taskId;
}

/** The store that the technician's screens read. */
export function createWorkStore(context: Context): StoreApi<WorkState> {
  const { local, overlay } = context;
  const cache = new WeakMap<TaskWithQueuedSteps, WorkTask>();

  function toWorkTask(source: TaskWithQueuedSteps, connection: Connection): WorkTask {
    const sync = syncStatusOf(connection, source.hasQueuedSteps ? [source.task.id] : []);
    const known = cache.get(source);
    const task = known?.sync === sync ? known : { ...source.task, events: source.events, sync };
    cache.set(source, task);
    return task;
  }

  return derivedStore<WorkState>(context, (previous) => {
    const saved = local.saved.getState();
    const connection = context.connection.getState();
    const { snapshot, notices, restore, handIns, pingCount } = saved;
    const steps = [...handIns.flatMap((handIn) => handIn.steps), ...saved.steps];
    const { problem, retries, lastSyncAt } = connection;
    const tasks = overlay(saved).map((source) => toWorkTask(source, connection));
    const visitTaskId = visitAmong(overlay(saved))?.task.id;
    const closedCount = tasks.filter(({ status }) => !isOpen(status)).length;

    const waitingKeys = steps.map(({ taskId }) => taskId);
    // On a good connection a ping or two is always waiting its turn, which is no news.
    if (pingCount > 0 && failuresOf(connection, PINGS) > 0) waitingKeys.push(PINGS);
    const failing = Object.entries(retries).filter(([key]) => waitingKeys.includes(key));
    const blocked = failing
      .filter(([key, retry]) => key !== PINGS && !(problem && isOutage(retry.problem)))
      .map(([taskId, retry]) => [taskId, retry.problem.reason]);

    return {
      hasLoaded: snapshot !== null,
      tasks: reuse(previous?.tasks, tasks),
      visit: tasks.find(({ id }) => id === visitTaskId) ?? null,
      lastTripTaskId: lastTripOf(saved, context.self.id),
      hasOlderHistory: !!snapshot?.hasOlderHistory && closedCount < LIMITS.history.max,
      notices,
      restore,
      handIns,
      steps: reuse(previous?.steps, steps),
      blocked: reuse(previous?.blocked, Object.fromEntries(blocked)),
      pingCount,
      sync: syncStatusOf(connection, waitingKeys),
      isOffline: problem !== null && problem.reason !== 'storage',
      problem: reuse(previous?.problem, problem),
      lastError: (problem ?? failing[0]?.[1].problem)?.reason ?? null,
      lastSyncAt,
    };
  });
}
