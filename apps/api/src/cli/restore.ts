import { copyFileSync, existsSync, renameSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import BetterSqlite from 'better-sqlite3';
import { existingSqliteFile, lockDataFolder, sqliteFile } from '../database/data-folder';
import type { Database } from '../database/database';
import { migrate, openDatabase } from '../database/open';
import { openSqlite } from '../database/sqlite';
import type { Settings } from '../foundation/settings';
import { reasonOf, StartupError } from '../foundation/startup-error';
import { confirmRestore } from '../steps/restores';
import { copyDatabase } from './backup';

const CONFIRMED = 'Everyone must sign in again. Check the team, and disable anyone who has left';

function readValue(file: string, query: string): unknown {
  const database = new BetterSqlite(file, { fileMustExist: true });
  try {
    return database.prepare(query).pluck().get();
  } finally {
    database.close();
  }
}

function highestNumberIn(file: string): number {
  try {
    return Number(readValue(file, 'select max(seq) from tasks'));
  } catch {
    // The file that is being replaced may be empty or damaged.
    return 0;
  }
}

async function confirmIn(db: Database, usedNumber = 0): Promise<void> {
  try {
    await db.write(async (sql) => {
      if (!(await sql.selectFrom('users').select('id').limit(1).executeTakeFirst()))
        throw new StartupError('The database holds no shop');
      await confirmRestore({ sql, now: Date.now(), announce: () => {} }, { usedNumber });
    });
  } finally {
    await db.close();
  }
}

/** Checks, upgrades and confirms a copy of the backup, so that a bad one changes nothing. */
async function prepare(backup: string, draft: string, usedNumber: number): Promise<void> {
  try {
    if (readValue(backup, 'pragma integrity_check') !== 'ok') throw new Error('it is damaged');
    if (!readValue(backup, "select 1 from sqlite_master where name = 'kysely_migration'"))
      throw new Error('it is not a backup of a shop');
    copyDatabase(backup, draft);
    await confirmIn(await migrate(openSqlite(draft)), usedNumber);
  } catch (error) {
    rmSync(draft, { force: true });
    throw new StartupError(`Cannot restore ${backup}: ${reasonOf(error)}`);
  }
}

/** Returns the name under which the file is kept, or null if it held nothing. */
function keepOldFile(live: string): string | null {
  if (statSync(live).size === 0) return null;
  const time = new Date().toISOString().replaceAll(':', '-');
  const kept = path.join(path.dirname(live), `before-restore-${time}.sqlite`);
  copyFileSync(live, kept);
  // Left in place, SQLite would play the old file's log into the new one.
  for (const suffix of ['-wal', '-shm'])
    if (existsSync(live + suffix)) renameSync(live + suffix, kept + suffix);
  return kept;
}

export async function restore({ databaseUrl, dataDir }: Settings, backup: string): Promise<string> {
  if (databaseUrl)
    throw new StartupError(
      'With DATABASE_URL set, the data is in PostgreSQL: use pg_restore, and then confirm-restore',
    );
  if (!existsSync(backup)) throw new StartupError(`There is no file ${backup}`);
  const unlock = lockDataFolder(dataDir);
  try {
    const live = sqliteFile(dataDir);
    const draft = `${live}.restoring`;
    for (const suffix of ['', '-wal', '-shm']) rmSync(draft + suffix, { force: true });
    await prepare(backup, draft, highestNumberIn(live));
    const kept = keepOldFile(live);
    renameSync(draft, live);
    return `Restored ${backup}${kept ? `, and kept the old database as ${kept}` : ''}\n${CONFIRMED}`;
  } finally {
    unlock();
  }
}

/** For a database that was put back by other means, such as pg_restore or a disk snapshot. */
export async function confirmOutsideRestore(settings: Settings): Promise<string> {
  if (!settings.databaseUrl) existingSqliteFile(settings.dataDir);
  await confirmIn(await openDatabase(settings));
  return `Confirmed the restore. ${CONFIRMED}`;
}
