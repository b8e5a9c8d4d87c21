import type { SqlConnection } from '@dispatch/client';
import { openDatabaseAsync } from 'expo-sqlite';

/** Android's shared handles can be closed by the garbage collector, so this one is its own. */
export function openSqlite(name: string): Promise<SqlConnection> {
  return openDatabaseAsync(name, { useNewConnection: true });
}
