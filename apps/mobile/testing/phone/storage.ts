import type * as SecureStore from 'expo-secure-store';
import { isIos, phone } from './state';

function refuseIfFull(isWrite = true) {
  if (phone.isDiskFull && isWrite) throw new Error('database or disk is full');
}

const DATABASE_FOLDER = '/app/Documents/SQLite';

/** expo-sqlite over real SQLite. A killed process's connection does nothing more. */
export const sqlite = {
  defaultDatabaseDirectory: DATABASE_FOLDER,
  async openDatabaseAsync() {
    const { process, database, folders } = phone;
    if (!folders.has(DATABASE_FOLDER))
      folders.set(DATABASE_FOLDER, { isExcludedFromBackup: false });
    process.connections += 1;
    const run = async <T>(sql: string, job: () => T) => {
      if (phone.process !== process) return new Promise<never>(() => {});
      refuseIfFull(/^\s*(insert|update|delete|replace|create)/i.test(sql));
      return job();
    };
    return {
      execAsync: (sql: string) => run(sql, () => void database.exec(sql)),
      runAsync: (sql: string, params: unknown[]) =>
        run(sql, () => database.prepare(sql).run(...params)),
      getAllAsync: (sql: string, params: unknown[]) =>
        run(sql, () => database.prepare(sql).all(...params)),
    };
  },
};

/** The app's own native modules. */
export function requireOptionalNativeModule(name: string) {
  if (name !== 'BackupExclusion' || !isIos) return null;
  return {
    async exclude(path: string) {
      const folder = phone.folders.get(path);
      if (!folder) throw new Error('The file doesn’t exist');
      folder.isExcludedFromBackup = true;
    },
  };
}

export const asyncStorage = {
  getItem: async (key: string) => phone.preferences.get(key) ?? null,
  async setItem(key: string, value: string) {
    refuseIfFull();
    phone.preferences.set(key, value);
  },
  getAllKeys: async () => [...phone.preferences.keys()],
  multiRemove: async (keys: string[]) => keys.forEach((key) => phone.preferences.delete(key)),
  removeItem: async (key: string) => void phone.preferences.delete(key),
};

const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

export const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  async getItemAsync(key) {
    const entry = phone.keychain.get(key);
    const isReadable =
      phone.lock === 'unlocked' ||
      (phone.lock === 'locked' && (!isIos || entry?.isReadableWhenLocked));
    if (!isReadable) throw new Error('User interaction is not allowed');
    return entry?.value ?? null;
  },
  async setItemAsync(key, value, options) {
    // iOS keeps an entry's first accessibility when its value is replaced.
    const isReadableWhenLocked =
      phone.keychain.get(key)?.isReadableWhenLocked ??
      options?.keychainAccessible === AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    phone.keychain.set(key, { value, isReadableWhenLocked });
  },
  deleteItemAsync: async (key) => void phone.keychain.delete(key),
} satisfies Partial<typeof SecureStore>;
