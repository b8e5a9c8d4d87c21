import { oneAtATime } from '../one-at-a-time';
import { MIGRATIONS } from './migrations';

export type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the client uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
}

export interface LocalDatabase {
  /** Lends the connection to one job at a time, so that no query joins another's transaction. */
  use<T>(job: (sql: SqlConnection) => Promise<T>): Promise<T>;
}

export async function inTransaction(sql: SqlConnection, job: () => Promise<void>): Promise<void> {
  try {
    await sql.execAsync('BEGIN IMMEDIATE');
    await job();
    await sql.execAsync('COMMIT');
  } catch (error) {
    // On a full disk SQLite has rolled back already, and refuses to do so again.
    await sql.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** Call once for the app's one connection, and share the result between screens and background. */
export async function openLocalDatabase(sql: SqlConnection): Promise<LocalDatabase> {
  await sql.execAsync(
    'PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL',
  );
  const [row] = await sql.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Error('The work on this phone was saved by a newer version. Update the app');
  }
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await inTransaction(sql, async () => {
      await migration(sql);
      await sql.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
  const queue = oneAtATime();
  return { use: (job) => queue(() => job(sql)) };
}
