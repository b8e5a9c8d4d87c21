import { openLocalDatabase, type LocalDatabase, type SqlConnection } from '@dispatch/client';
import { onForegroundChange, onReconnect } from '@/platform/app-activity';
import { openSqlite } from '@/platform/sqlite';

let connection: SqlConnection | null = null;
let opening: Promise<LocalDatabase> | null = null;
const waiting = new Set<() => void>();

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

/** Resolves to whether the database is open now. */
export async function retryDatabase(): Promise<boolean> {
  const isOpen = await sharedDatabase().then(Boolean, () => false);
  if (isOpen) for (const onOpen of [...waiting]) onOpen();
  return isOpen;
}

/**
 * For a session whose database did not open. Closing another tab or freeing some space ends with a
 * return to the app, and a browser needs the network to fetch its SQLite.
 */
export function waitForDatabase(onOpen: () => void): () => void {
  waiting.add(onOpen);
  const stopListening = [
    onForegroundChange((inFront) => inFront && void retryDatabase()),
    onReconnect(() => void retryDatabase()),
  ];
  return () => {
    waiting.delete(onOpen);
    for (const stop of stopListening) stop();
  };
}
