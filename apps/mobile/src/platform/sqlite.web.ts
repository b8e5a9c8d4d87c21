import type { SqlConnection } from '@dispatch/client';
import { SECOND } from '@dispatch/domain';
import { withReplaceableWorker } from './sqlite-worker';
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

/** Safari and Firefox give a private tab no files. */
async function requireFileStorage(): Promise<void> {
  try {
    await navigator.storage.getDirectory();
  } catch {
    throw new StorageError('private_tab');
  }
}

function inTime<T>(opening: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    setTimeout(() => reject(new StorageError('failed')), OPEN_WAIT_MS);
    opening.then(resolve, reject);
  });
}

export async function openSqlite(name: string): Promise<SqlConnection> {
  if (!window.isSecureContext) throw new StorageError('needs_https');
  await requireFileStorage();
  if (!holdsLock) await takeLock(name);
  const sqlite = await inTime(import('expo-sqlite'));
  return withReplaceableWorker(() => inTime(sqlite.openDatabaseAsync(name)));
}
