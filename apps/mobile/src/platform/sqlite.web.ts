import type { SqlConnection } from '@dispatch/client';
import { SECOND } from '@dispatch/domain';
import { StorageError } from './storage-error';

/** Long enough for the page before a reload to let go. */
const LOCK_WAIT_MS = 2 * SECOND;
/** The open never ends if the network goes while its WebAssembly downloads. */
const OPEN_WAIT_MS = 30 * SECOND;

let holdsLock = false;

/** Only one tab can have the file open. The lock is held until this page closes. */
function takeLock(name: string): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(name, { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => {
        holdsLock = true;
        resolve();
        return new Promise(() => {});
      })
      .catch(() => reject(new StorageError('other_tab')));
  });
}

export async function openSqlite(name: string): Promise<SqlConnection> {
  if (!window.isSecureContext) throw new StorageError('needs_https');
  if (!holdsLock) await takeLock(name);
  return new Promise((resolve, reject) => {
    setTimeout(() => reject(new StorageError('failed')), OPEN_WAIT_MS);
    import('expo-sqlite').then((sqlite) => sqlite.openDatabaseAsync(name)).then(resolve, reject);
  });
}
