import { setImmediate as nextTurn } from 'node:timers/promises';

/**
 * Pings wake every admin's live map at the same moment, so equal requests that arrive together share
 * one read. It starts after the last of them came, and is therefore never older than a request.
 */
export function createSharedReads<T>(): (url: string, read: () => Promise<T>) => Promise<T> {
  const waiting = new Map<string, Promise<T>>();
  return (url, read) => {
    const result =
      waiting.get(url) ??
      nextTurn().then(() => {
        waiting.delete(url);
        return read();
      });
    waiting.set(url, result);
    return result;
  };
}
