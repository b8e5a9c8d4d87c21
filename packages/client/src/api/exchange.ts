import {
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
  isAxiosError,
} from 'axios';
import type { DeviceClock } from '../time/device-clock';
import { NetworkError } from './errors';

/** One request and whatever answers it in time. A later answer is never looked at. */
export function exchange(
  http: AxiosInstance,
  clock: DeviceClock,
  request: AxiosRequestConfig & { timeout: number },
  signal: AbortSignal | undefined,
): Promise<AxiosResponse<unknown>> {
  if (signal?.aborted) return Promise.reject(new NetworkError('cancelled'));

  return new Promise((resolve, reject) => {
    const connection = new AbortController();
    // Under Node, axios's own timeout restarts with every byte. On Android it is the only one
    // that runs in the background. So both are set.
    const cancelTimer = clock.after(request.timeout, () => giveUp('timeout'));
    const cancel = (): void => giveUp('cancelled');
    signal?.addEventListener('abort', cancel);

    function release(): void {
      cancelTimer();
      signal?.removeEventListener('abort', cancel);
    }

    function giveUp(reason: NetworkError['reason']): void {
      release();
      reject(new NetworkError(reason));
      connection.abort();
    }

    http.request({ ...request, signal: connection.signal }).then(
      (response) => {
        release();
        resolve(response);
      },
      (error: unknown) =>
        giveUp(isAxiosError(error) && error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable'),
    );
  });
}
