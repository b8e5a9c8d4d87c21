import type * as Phone from './storage-keeping';

let asking: Promise<boolean> | undefined;

/**
 * Unless it agrees, a browser that is short of space may delete unsent work. Firefox passes the
 * question on to its user, so it is asked once for each page.
 */
export const isStorageKept: typeof Phone.isStorageKept = async () =>
  (await (asking ??= navigator.storage.persist().catch(() => false))) ||
  navigator.storage.persisted();
