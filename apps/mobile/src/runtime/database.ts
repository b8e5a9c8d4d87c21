import { openLocalDatabase, type LocalDatabase, type SqlConnection } from '@dispatch/client';
import { openSqlite } from '@/platform/sqlite';

let connection: SqlConnection | null = null;
let opening: Promise<LocalDatabase> | null = null;

async function open(): Promise<LocalDatabase> {
  connection ??= await openSqlite('work.db');
  return openLocalDatabase(connection);
}

/** One connection for the life of the process, whoever signs in. A failed open is tried again. */
export function sharedDatabase(): Promise<LocalDatabase> {
  return (opening ??= open().catch((error: unknown) => {
    opening = null;
    throw error;
  }));
}
