import { MINUTE } from '@dispatch/domain';
import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from 'axios';
import type { DeviceClock } from '../time/device-clock';
import { NetworkError } from './errors';

/**
 * A phone's own timeout covers the whole call, so it must leave room for a slow reply. It frees the
 * connection of an app in the background, where Android stops JavaScript's timers.
 */
const WHOLE_CALL_MS = 10 * MINUTE;

/** Makes one request, and gives up when no byte has moved for `silenceMs`. A later reply is ignored. */
export function exchange(
  http: AxiosInstance,
  clock: DeviceClock,
  request: AxiosRequestConfig,
  { silenceMs, signal }: { silenceMs: number; signal?: AbortSignal },
): Promise<AxiosResponse<unknown>> {
  if (signal?.aborted) return Promise.reject(new NetworkError('cancelled'));

  return new Promise((resolve, reject) => {
    const connection = new AbortController();
    const cancel = (): void => giveUp('cancelled');
    let heardAt = clock.now();
    let cancelTimer: (() => void) | null = clock.after(silenceMs, () => giveUp('timeout'));
    signal?.addEventListener('abort', cancel);

    function onProgress(): void {
      // axios delays progress events, so the last one can come after the reply.
      if (!cancelTimer) return;
      cancelTimer();
      heardAt = clock.now();
      cancelTimer = clock.after(silenceMs, () => giveUp('timeout'));
    }

    function release(): void {
      cancelTimer?.();
      cancelTimer = null;
      signal?.removeEventListener('abort', cancel);
    }

    function giveUp(reason: NetworkError['reason']): void {
      release();
      reject(new NetworkError(reason));
      connection.abort();
    }

    http
      .request({
        ...request,
        timeout: WHOLE_CALL_MS,
        onDownloadProgress: onProgress,
        // Only a file takes long to send, and watching any other would make a request dearer.
        ...(request.headers?.['Content-Type'] === 'application/octet-stream' && {
          onUploadProgress(event) {
            onProgress();
            request.onUploadProgress?.(event);
          },
        }),
        signal: connection.signal,
      })
      .then(
        (response) => {
          release();
          resolve(response);
        },
        // Android reports its own timeout as a plain network error, so the time that passed decides.
        () => giveUp(clock.now() - heardAt >= silenceMs ? 'timeout' : 'unreachable'),
      );
  });
}
