import { accessSync, constants, existsSync, mkdirSync, realpathSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import BetterSqlite from 'better-sqlite3';
import { reasonOf, StartupError } from '../foundation/startup-error';

export function sqliteFile(dataDir: string): string {
  return path.join(dataDir, 'dispatch.sqlite');
}

/** While this file exists, the SQLite database beside it is out of date and is not used. */
export function movedMarker(dataDir: string): string {
  return path.join(dataDir, 'moved-to-postgres');
}

function refuseIfMoved(dataDir: string): void {
  if (!existsSync(movedMarker(dataDir))) return;
  throw new StartupError(
    `The shop in DATA_DIR was moved to PostgreSQL: set DATABASE_URL, and back it up with pg_dump. To use the old SQLite file all the same, delete ${movedMarker(dataDir)}`,
  );
}

/** For commands that must not leave an empty shop behind in a mistyped folder. */
export function existingSqliteFile(dataDir: string): string {
  refuseIfMoved(dataDir);
  const file = sqliteFile(dataDir);
  if (!existsSync(file)) throw new StartupError(`There is no database in DATA_DIR (${dataDir})`);
  return file;
}

/** Node's own recursive mkdir never returns on a file system that takes no folders, such as /proc. */
function makeFolder(folder: string): void {
  if (existsSync(folder)) return;
  const parent = path.dirname(folder);
  if (parent !== folder) makeFolder(parent);
  mkdirSync(folder, { mode: 0o700 });
}

/** Makes the folder and an empty file if need be, and checks that both can be written. */
export function prepareSqliteFile(dataDir: string): string {
  refuseIfMoved(dataDir);
  const file = sqliteFile(dataDir);
  makeFolder(dataDir);
  accessSync(dataDir, constants.W_OK);
  // SQLite would make the file readable by everyone, and it holds addresses and positions.
  if (!existsSync(file)) writeFileSync(file, '', { flag: 'a', mode: 0o600 });
  accessSync(file, constants.W_OK);
  return file;
}

/**
 * Keeps any other server off this database, and returns the function that lets it go. The lock is
 * SQLite's own, on an empty file: the system drops it when the process dies, and backups pass it by.
 */
export function lockDataFolder(dataDir: string): () => void {
  let lock: BetterSqlite.Database | undefined;
  try {
    lock = new BetterSqlite(`${realpathSync(prepareSqliteFile(dataDir))}.lock`, { timeout: 1000 });
    lock.exec('pragma journal_mode = memory; begin exclusive');
    return () => void lock?.close();
  } catch (error) {
    lock?.close();
    if (error instanceof StartupError) throw error;
    throw new StartupError(
      error instanceof BetterSqlite.SqliteError && error.code === 'SQLITE_BUSY'
        ? `Another server is already using DATA_DIR (${dataDir}): stop the server first. Several servers need PostgreSQL`
        : `Cannot use DATA_DIR (${dataDir}): ${reasonOf(error)}`,
    );
  }
}
