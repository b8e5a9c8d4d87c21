import { ApiError, NetworkError } from '../api/errors';
import { backoffMs, timeLeft } from '../time/waits';

const PINGS_PER_BATCH = { least: 10, most: 200 };

/** Why a request did not get through. */
export interface Problem {
  reason: NetworkError['reason'] | 'busy' | 'server_error' | 'storage';
}

/** Failed attempts in a row, and the wait after the last. `failedAt` is null once that is cut short. */
export interface Retry {
  failures: number;
  failedAt: number | null;
  backoffMs: number;
}

/** The key of the pings among the retries, whose other keys are task ids. */
export const PINGS = 'pings';

/** How talking to the server has been going. Times are the device's, except `lastSyncAt`. */
export interface Connection {
  /** What the last request said about the connection as a whole. */
  problem: Problem | null;
  /** Set while unsent work cannot reach the server. All of it waits. */
  outage: Retry | null;
  /** One for each task whose next step has failed, and for the pings. The others can pass. */
  retries: Record<string, Retry & { problem: Problem }>;
  batchSize: number;
  uploadedAt: number | null;
  /** The visit and location state last reported. */
  reported: string | null;
  /** In a browser, which then gives no fixes and may soon freeze the page. */
  isPageHidden: boolean;
  latestNotificationId: string | null;
  /** When a hanging request was last given up for a reconnect. */
  abandonedAt: number | null;
  isSignedIn: boolean;
  lastSyncAt: string | null;
}

export const INITIAL_CONNECTION: Connection = {
  problem: null,
  outage: null,
  retries: {},
  batchSize: PINGS_PER_BATCH.most,
  uploadedAt: null,
  reported: null,
  isPageHidden: false,
  latestNotificationId: null,
  abandonedAt: null,
  isSignedIn: true,
  lastSyncAt: null,
};

export function problemFor(error: unknown): Problem {
  if (error instanceof NetworkError) return { reason: error.reason };
  if (!(error instanceof ApiError)) return { reason: 'storage' };
  const { status } = error;
  if (status === 429) return { reason: 'busy' };
  if (status === 500) return { reason: 'server_error' };
  if (status === 408) return { reason: 'timeout' };
  // This API would have given a verdict, so "Not found" and the like are a gateway's words.
  return { reason: status > 500 ? 'server_down' : 'not_the_api' };
}

/** Whether other requests would fail too. A filter or a fault may object to just this one. */
export function isOutage({ reason }: Problem): boolean {
  return reason !== 'not_the_api' && reason !== 'server_error';
}

export function retryWait(retry: Retry | null | undefined, now: number): number {
  return retry ? timeLeft(retry.failedAt, retry.backoffMs, now) : 0;
}

/** Failed attempts in a row to send a task's next step, or the pings. */
export function failuresOf({ outage, retries }: Connection, key: string): number {
  return Math.max(outage?.failures ?? 0, retries[key]?.failures ?? 0);
}

export function afterFailure(
  connection: Connection,
  { key, error, now, random }: { key: string; error: unknown; now: number; random: number },
): Partial<Connection> {
  const problem = problemFor(error);
  const askedMs = error instanceof ApiError ? error.retryAfterMs : 0;
  function again(retry: Retry | null | undefined): Retry {
    const failures = (retry?.failures ?? 0) + 1;
    return { failures, failedAt: now, backoffMs: Math.max(askedMs, backoffMs(failures, random)) };
  }
  const own = { ...again(connection.retries[key]), problem };
  if (!isOutage(problem)) return { retries: { ...connection.retries, [key]: own } };
  // All work waits for the outage, so this task needs no wait of its own. Its failure time puts it last.
  const retries = { ...connection.retries, [key]: { ...own, backoffMs: 0 } };
  return { problem, outage: again(connection.outage), retries };
}

export function afterDelivery({ retries }: Connection, key: string): Partial<Connection> {
  const { [key]: delivered, ...others } = retries;
  return { outage: null, retries: delivered ? others : retries };
}

/** Ends the outage's wait, and those of the given tasks or of all. The failures still count. */
export function withoutWaits(
  { outage, retries }: Connection,
  keys: readonly string[] = Object.keys(retries),
): Partial<Connection> {
  const entries = Object.entries(retries).map(
    ([key, retry]) => [key, keys.includes(key) ? { ...retry, failedAt: null } : retry] as const,
  );
  return { outage: outage && { ...outage, failedAt: null }, retries: Object.fromEntries(entries) };
}

/** A weak signal may carry a small batch where a large one always times out. */
export function batchSizeAfter(size: number, error?: unknown): number {
  if (!error) return Math.min(PINGS_PER_BATCH.most, size + PINGS_PER_BATCH.least);
  const wasTooMuch =
    (error instanceof NetworkError && error.reason === 'timeout') ||
    (error instanceof ApiError && [408, 413].includes(error.status));
  return wasTooMuch ? Math.max(PINGS_PER_BATCH.least, Math.floor(size / 2)) : size;
}
