import { LIMITS, type PingReceipt, SECOND, toInstant } from '@dispatch/domain';
import { authLossOf } from '../api/errors';
import type { Context } from '../state/context';
import { oneAtATime, sharedRun } from '../one-at-a-time';
import type { Step } from '../storage/saved';
import { timeLeft } from '../time/waits';
import { currentReport, matchesReceipt, sendPings } from '../tracking/ping-upload';
import { backedOff, batchSizeAfter, timeUntilDue, connectionStateFor } from '../state/connection';
import { fetchWork, sendStep } from './requests';

/** At a reconnect, a request that has been out this long is taken to hang on the old network. */
const HANGING_AFTER_MS = 2 * SECOND;
/** A slow link that keeps announcing itself would otherwise never finish a request. */
const ABANDON_AT_MOST_EVERY_MS = 30 * SECOND;

export interface Sender {
  /** Sends what is due, and resolves when nothing more is. */
  flush(): Promise<void>;
  refresh(): Promise<void>;
  /** Ends the backoff. */
  hurry(): void;
  retryNow(): Promise<void>;
  loadOlderHistory(): Promise<void>;
  stop(): void;
}

/** Makes every request of one technician's phone, one at a time, and decides when. */
export function startSender(context: Context): Sender {
  const { clock, connection, local } = context;
  // A refresh that overtook a step's reply would bring back the task as it was before the step.
  const lane = oneAtATime();
  let underWay: { controller: AbortController; since: number } | null = null;
  let draining: Promise<void> | null = null;
  let cancelTimer: (() => void) | undefined;
  let history: number = LIMITS.history.default;
  let hasMissedChanges = false;
  let abandonedAt: number | null = null;
  let isStopped = false;

  const waitMs = (): number | null =>
    timeUntilDue(
      connection.getState(),
      local.saved.getState(),
      currentReport(context),
      clock.device.now(),
    );

  /** Resolves to whether the job ended well. `onFailure` is not called for a cancelled one. */
  async function attempt(
    job: (signal: AbortSignal) => Promise<void>,
    onFailure?: (error: unknown) => void,
  ): Promise<boolean> {
    if (!connection.getState().isSignedIn) return false;
    const controller = new AbortController();
    underWay = { controller, since: clock.device.now() };
    try {
      await job(controller.signal);
      connection.setState(({ failures, lastError, lastSyncAt }) => ({
        isOffline: false,
        lastError: failures > 0 ? lastError : null,
        lastSyncAt: local.saved.getState().steps.length > 0 ? lastSyncAt : toInstant(clock.now()),
      }));
      return true;
    } catch (error) {
      if (controller.signal.aborted) return false;
      connection.setState(connectionStateFor(error));
      if (!authLossOf(error)) onFailure?.(error);
      return false;
    } finally {
      underWay = null;
    }
  }

  function backOff(error: unknown): void {
    connection.setState((state) => backedOff(state, error, clock.device.now(), context.chance()));
  }

  async function pull(): Promise<boolean> {
    const wasOffline = connection.getState().isOffline;
    const succeeded = await attempt((signal) => fetchWork(context, history, signal));
    if (succeeded) hasMissedChanges = false;
    // Not every platform announces that the network is back.
    if (succeeded && wasOffline) hurry();
    return succeeded;
  }

  async function deliverStep(step: Step): Promise<void> {
    await attempt(async (signal) => {
      if (!(await sendStep(context, step, signal))) hasMissedChanges = true;
      connection.setState({ failures: 0, failedAt: null });
    }, backOff);
    if (hasMissedChanges && local.saved.getState().steps.length === 0) await pull();
  }

  /** A phone in a pocket has no long poll: the receipt is how it learns of a cancellation or an edit. */
  async function followHints(receipt: PingReceipt): Promise<void> {
    const { latestNotificationId } = receipt;
    const saved = local.saved.getState();
    const isCurrent = matchesReceipt(context, receipt);
    const hasMail = latestNotificationId !== connection.getState().latestNotificationId;
    if (!hasMail && (isCurrent || saved.steps.length > 0)) return;
    if (!(await pull()) || !hasMail) return;
    connection.setState({ latestNotificationId });
    await context.onInboxChanged().catch(() => undefined);
  }

  async function upload(): Promise<void> {
    const { batchSize } = connection.getState();
    const sent = { uploadedAt: clock.device.now(), reported: currentReport(context) };
    const hadPings = local.saved.getState().pingCount > 0;
    let receipt: PingReceipt | undefined;
    await attempt(
      async (signal) => {
        const batch = await local.nextPings(batchSize);
        if (!batch) return;
        receipt = await sendPings(context, batch, signal);
        const isBacklog = batch.pings.length === batchSize && local.saved.getState().pingCount > 0;
        connection.setState({
          ...(!isBacklog && sent),
          failures: 0,
          failedAt: null,
          batchSize: batchSizeAfter(batchSize),
        });
      },
      (error) => {
        // A report with no pings is not unsent work: the next one replaces it.
        connection.setState(hadPings ? { batchSize: batchSizeAfter(batchSize, error) } : sent);
        if (hadPings) backOff(error);
      },
    );
    if (receipt) await followHints(receipt);
  }

  async function sendNext(): Promise<void> {
    if (waitMs() !== 0) return;
    const [step] = local.saved.getState().steps;
    await (step ? deliverStep(step) : upload());
  }

  async function drain(): Promise<void> {
    do await lane(sendNext);
    while (waitMs() === 0);
    draining = null;
    void flush();
  }

  function flush(): Promise<void> {
    if (draining) return draining;
    cancelTimer?.();
    const wait = waitMs();
    if (wait === 0) return (draining = drain());
    if (wait !== null) cancelTimer = clock.device.after(wait, flush);
    return Promise.resolve();
  }

  function hurry(): void {
    connection.setState({ failedAt: null });
    void flush();
  }

  const refresh = sharedRun(lane, async () => void (await pull()));
  local.saved.subscribe(flush);
  void flush();

  return {
    flush,
    refresh,
    hurry,
    async retryNow() {
      if (isStopped) return;
      const now = clock.device.now();
      const mayAbandon = timeLeft(abandonedAt, ABANDON_AT_MOST_EVERY_MS, now) === 0;
      if (mayAbandon && underWay && timeLeft(underWay.since, HANGING_AFTER_MS, now) === 0) {
        abandonedAt = now;
        underWay.controller.abort();
      }
      connection.setState({ isSignedIn: true, failedAt: null, uploadedAt: null });
      await Promise.all([flush(), refresh()]);
    },
    loadOlderHistory() {
      history = Math.min(LIMITS.history.max, history + LIMITS.history.default);
      return refresh();
    },
    stop() {
      isStopped = true;
      connection.setState({ isSignedIn: false });
      underWay?.controller.abort();
      cancelTimer?.();
    },
  };
}
