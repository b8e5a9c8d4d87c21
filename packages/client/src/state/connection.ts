import { PING_INTERVAL_MS, SECOND } from '@dispatch/domain';
import { ApiError, authLossOf, NetworkError } from '../api/errors';
import type { Saved } from '../storage/saved';
import { backoffMs, timeLeft } from '../time/waits';

const PINGS_PER_BATCH = { least: 10, most: 200 };
const UPLOAD_SPACING_MS = 5 * SECOND;
const STORAGE_FAILED = 'This phone could not save. Free some storage space';

/** How talking to the server has been going. Times are the device's, except `lastSyncAt`. */
export interface Connection {
  /** Failed attempts in a row to send what is queued. */
  failures: number;
  failedAt: number | null;
  backoffMs: number;
  batchSize: number;
  uploadedAt: number | null;
  /** The visit and location state last reported. */
  reported: string | null;
  latestNotificationId: string | null;
  isOffline: boolean;
  isSignedIn: boolean;
  lastError: string | null;
  lastSyncAt: string | null;
}

export const INITIAL_CONNECTION: Connection = {
  failures: 0,
  failedAt: null,
  backoffMs: 0,
  batchSize: PINGS_PER_BATCH.most,
  uploadedAt: null,
  reported: null,
  latestNotificationId: null,
  isOffline: false,
  isSignedIn: true,
  lastError: null,
  lastSyncAt: null,
};

/** How long until the outbox has a request to make; null if it has none in sight. */
export function timeUntilDue(
  connection: Connection,
  queue: Pick<Saved, 'steps' | 'pingCount'>,
  report: string | null,
  now: number,
): number | null {
  if (!connection.isSignedIn) return null;
  const backoff = timeLeft(connection.failedAt, connection.backoffMs, now);
  if (queue.steps.length > 0) return backoff;
  if (queue.pingCount === 0 && report === null) return null;
  // When tracking stops, the system may suspend the app before another turn comes.
  if (report === null || report !== connection.reported) return backoff;
  const spacing = queue.pingCount > 0 ? UPLOAD_SPACING_MS : PING_INTERVAL_MS;
  return Math.max(backoff, timeLeft(connection.uploadedAt, spacing, now));
}

/** What any failed request says about the connection. */
export function connectionStateFor(error: unknown): Partial<Connection> {
  const isFromRequest = error instanceof NetworkError || error instanceof ApiError;
  return {
    isOffline: error instanceof NetworkError,
    lastError: isFromRequest ? error.message : STORAGE_FAILED,
    ...(authLossOf(error) && { isSignedIn: false }),
  };
}

export function backedOff(
  connection: Connection,
  error: unknown,
  now: number,
  chance: number,
): Partial<Connection> {
  const failures = connection.failures + 1;
  const asked = error instanceof ApiError ? error.retryAfterMs : 0;
  return { failures, failedAt: now, backoffMs: Math.max(asked, backoffMs(failures, chance)) };
}

/** A weak signal may carry a small batch where a large one always times out. */
export function batchSizeAfter(size: number, error?: unknown): number {
  if (!error) return Math.min(PINGS_PER_BATCH.most, size + PINGS_PER_BATCH.least);
  const wasTooMuch =
    (error instanceof NetworkError && error.reason === 'timeout') ||
    (error instanceof ApiError && [408, 413].includes(error.status));
  return wasTooMuch ? Math.max(PINGS_PER_BATCH.least, Math.floor(size / 2)) : size;
}
