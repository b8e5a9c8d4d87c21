import { LIMITS, SECOND, toInstant } from '@dispatch/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { authLossOf } from '../api/errors';
import {
  afterDelivery,
  afterFailure,
  type Problem,
  problemFor,
  withoutWaits,
} from '../state/connection';
import type { Context } from '../state/context';
import { timeLeft } from '../time/waits';
import { currentReport } from '../tracking/ping-upload';
import { refreshWork } from './refresh';
import { isRestore, recoverFromRestore } from './restore';
import { nextRequest, type OutboxRequest, retryKeyOf } from './schedule';
import { sendStep } from './send-step';
import { followReply, uploadPings } from './upload';

/** At a reconnect, a request that has been out this long is taken to hang on the old network. */
const HANGING_AFTER_MS = 2 * SECOND;
/** A slow connection that keeps announcing itself would otherwise never finish a request. */
const ABANDON_AT_MOST_EVERY_MS = 30 * SECOND;

type Request = OutboxRequest | { kind: 'refresh' };

/** Times are the device's. */
export type SenderState =
  | { phase: 'idle' }
  | { phase: 'sending'; kind: Request['kind']; since: number; cancel(): void }
  /** With no problem, it waits for the next upload's turn. */
  | { phase: 'waiting'; until: number; problem: Problem | null; cancel(): void }
  | { phase: 'signed_out' }
  | { phase: 'stopped' };

export interface Sender {
  state: StoreApi<SenderState>;
  /** Sends what is due, and resolves when nothing more is. */
  flush(): Promise<void>;
  /** Resolves to whether it worked. */
  refresh(): Promise<boolean>;
  /** For a tap: these tasks' steps wait neither for a retry time nor for a refresh. */
  sendNow(taskIds: readonly string[]): void;
  retryNow(): Promise<void>;
  loadOlderHistory(): Promise<boolean>;
  stop(): void;
}

/**
 * Makes every request of one technician's phone, and decides when. They go one at a time, because
 * a refresh that overtook a step's reply would bring back the task as it was before the step.
 */
export function startSender(context: Context): Sender {
  const { clock, connection, local } = context;
  const state = createStore<SenderState>(() => ({ phase: 'idle' }));
  const refreshCallers: ((succeeded: boolean) => void)[] = [];
  const repliesBeingFollowed = new Set<Promise<void>>();
  let history: number = LIMITS.history.default;

  const next = (): ReturnType<typeof nextRequest> =>
    nextRequest(
      connection.getState(),
      local.saved.getState(),
      currentReport(context),
      clock.device.now(),
    );

  async function perform(request: Request, signal: AbortSignal): Promise<void> {
    try {
      if (request.kind === 'refresh') await refreshWork(context, { history, signal });
      else if (request.kind === 'step') {
        if (!(await sendStep(context, request.step, signal))) void refresh();
      } else {
        const reply = await uploadPings(context, signal);
        if (reply) track(followReply(context, reply, refresh));
      }
    } catch (error) {
      if (!isRestore(error)) throw error;
      await recoverFromRestore(context, { history, signal });
      void refresh();
    }
  }

  function track(following: Promise<void>): void {
    repliesBeingFollowed.add(following);
    void following.finally(() => repliesBeingFollowed.delete(following));
  }

  function noteSuccess(request: Request): void {
    // Not every platform announces that the network is back.
    if (connection.getState().problem) connection.setState((before) => withoutWaits(before));
    connection.setState((before) => ({
      ...(request.kind !== 'refresh' && afterDelivery(before, retryKeyOf(request))),
      problem: null,
      lastSyncAt:
        local.saved.getState().steps.length > 0 ? before.lastSyncAt : toInstant(clock.now()),
    }));
  }

  function noteFailure(request: Request, error: unknown): void {
    if (authLossOf(error)) return connection.setState({ isSignedIn: false });
    const isUnsentWork =
      request.kind === 'step' || (request.kind === 'pings' && local.saved.getState().pingCount > 0);
    if (!isUnsentWork) return connection.setState({ problem: problemFor(error) });
    const failure = { key: retryKeyOf(request), error, now: clock.device.now() };
    connection.setState((before) => afterFailure(before, { ...failure, random: context.random() }));
  }

  async function send(request: Request): Promise<void> {
    const controller = new AbortController();
    const cancel = (): void => controller.abort();
    state.setState(
      { phase: 'sending', kind: request.kind, since: clock.device.now(), cancel },
      true,
    );
    // Those who ask during a refresh get the next one, since this one may miss what they ask about.
    const callers = request.kind === 'refresh' ? refreshCallers.splice(0) : [];
    try {
      await perform(request, controller.signal);
      noteSuccess(request);
      for (const resolve of callers) resolve(true);
    } catch (error) {
      if (controller.signal.aborted) refreshCallers.unshift(...callers);
      else {
        noteFailure(request, error);
        for (const resolve of callers) resolve(false);
      }
    }
    decide();
  }

  /** Steps go first, then a refresh that was asked for, then pings. */
  function decide(): void {
    const isStopped = state.getState().phase === 'stopped';
    if (isStopped || !connection.getState().isSignedIn) {
      for (const resolve of refreshCallers.splice(0)) resolve(false);
      return state.setState({ phase: isStopped ? 'stopped' : 'signed_out' }, true);
    }
    const upcoming = next();
    const due = upcoming?.waitMs === 0 ? upcoming.request : null;
    if (refreshCallers.length > 0 && due?.kind !== 'step') return void send({ kind: 'refresh' });
    if (due) return void send(due);
    if (!upcoming) return state.setState({ phase: 'idle' }, true);

    const { request, waitMs } = upcoming;
    const { problem, retries } = connection.getState();
    state.setState(
      {
        phase: 'waiting',
        until: clock.device.now() + waitMs,
        problem: problem ?? retries[retryKeyOf(request)]?.problem ?? null,
        cancel: clock.device.after(waitMs, wake),
      },
      true,
    );
  }

  function wake(): void {
    const current = state.getState();
    if (current.phase === 'waiting') current.cancel();
    if (current.phase !== 'sending') decide();
  }

  function refresh(): Promise<boolean> {
    return new Promise((resolve) => {
      refreshCallers.push(resolve);
      wake();
    });
  }

  async function flush(): Promise<void> {
    wake();
    if (state.getState().phase === 'sending') {
      await new Promise<void>((resolve) => {
        const unsubscribe = state.subscribe(({ phase }) => {
          if (phase === 'sending') return;
          unsubscribe();
          resolve();
        });
      });
    }
    await Promise.all(repliesBeingFollowed);
  }

  function abandonHangingRequest(): void {
    const current = state.getState();
    const now = clock.device.now();
    const isHanging =
      current.phase === 'sending' && timeLeft(current.since, HANGING_AFTER_MS, now) === 0;
    const { abandonedAt } = connection.getState();
    if (!isHanging || timeLeft(abandonedAt, ABANDON_AT_MOST_EVERY_MS, now) > 0) return;
    connection.setState({ abandonedAt: now });
    current.cancel();
  }

  local.saved.subscribe(wake);
  wake();

  return {
    state,
    flush,
    refresh,
    sendNow(taskIds) {
      connection.setState((before) => withoutWaits(before, taskIds));
      const current = state.getState();
      const isStepDue = next()?.request.kind === 'step' && next()?.waitMs === 0;
      if (isStepDue && current.phase === 'sending' && current.kind === 'refresh') current.cancel();
      wake();
    },
    async retryNow() {
      if (state.getState().phase === 'stopped') return;
      abandonHangingRequest();
      connection.setState((before) => ({
        ...withoutWaits(before),
        isSignedIn: true,
        uploadedAt: null,
      }));
      await Promise.all([refresh(), flush()]);
    },
    loadOlderHistory() {
      history = Math.min(LIMITS.history.max, history + LIMITS.history.default);
      return refresh();
    },
    stop() {
      const current = state.getState();
      connection.setState({ isSignedIn: false });
      state.setState({ phase: 'stopped' }, true);
      if ('cancel' in current) current.cancel();
      decide();
    },
  };
}
