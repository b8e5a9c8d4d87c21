import type { SqlConnection } from '@dispatch/client';
import { requireOptionalNativeModule } from 'expo';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';
import { reportCrash } from './crash-reports';

/** The app's own module, in `modules/backup-exclusion`. Android has backups off altogether. */
const backupExclusion = requireOptionalNativeModule<{ exclude(path: string): Promise<void> }>(
  'BackupExclusion',
);

export async function openSqlite(name: string): Promise<SqlConnection> {
  // Android's shared handles can be closed by the garbage collector, so this one is its own.
  const connection = await openDatabaseAsync(name, { useNewConnection: true });
  // iCloud would hold customers' addresses, and could restore this queue onto another phone.
  // Opening has created the folder; marking it also covers the write-ahead log.
  await backupExclusion?.exclude(defaultDatabaseDirectory).catch(reportCrash);
  return connection;
}
