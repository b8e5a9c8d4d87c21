import { type Topic, topicSchema } from '@dispatch/domain';
import type { Api } from '../api/api';
import { ApiError, authLossOf } from '../api/errors';
import type { ServerClock } from '../time/server-clock';
import { backoffMs } from '../time/waits';

/** Keeps a long poll open until the returned function is called or the sign-in ends. */
export function watchChanges(options: {
  api: Api;
  clock: ServerClock;
  onChange(topics: Topic[]): void;
  /** True once a poll has been held open and answered; false after a failure. */
  onWorking?(isWorking: boolean): void;
}): () => void {
  const watching = new AbortController();
  const { signal } = watching;
  let cursor: string | undefined;
  let failures = 0;
  let cancelRetry: (() => void) | undefined;

  function retry(error: unknown): void {
    if (signal.aborted || authLossOf(error)) return;
    options.onWorking?.(false);
    const refusal = error instanceof ApiError ? error : null;
    if (refusal?.code === 'invalid_request') cursor = undefined;
    failures += 1;
    const waitMs = Math.max(backoffMs(failures, Math.random()), refusal?.retryAfterMs ?? 0);
    cancelRetry = options.clock.device.after(waitMs, poll);
  }

  function poll(): void {
    options.api.call('waitForChanges', { query: { after: cursor }, signal }).then((reply) => {
      if (signal.aborted) return;
      // Anything may have changed before the first cursor. So it may while the server was away,
      // since a restored one counts the same numbers again.
      const isUnsure = cursor === undefined || failures > 0;
      const topics = isUnsure ? [...topicSchema.options] : reply.topics;
      options.onWorking?.(cursor !== undefined);
      cursor = reply.cursor;
      failures = 0;
      poll();
      if (topics.length > 0) options.onChange(topics);
    }, retry);
  }

  poll();
  return () => {
    watching.abort();
    cancelRetry?.();
  };
}
