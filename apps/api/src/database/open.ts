import { accessSync, constants, existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Migrator } from 'kysely';
import type { Settings } from '../settings';
import { reasonOf, StartupError } from '../startup-error';
import type { Database } from './database';
import { firstRelease } from './migrations/001-first-release';
import { openSqlite } from './sqlite';

export function sqliteFile(dataDir: string): string {
  return path.join(dataDir, 'dispatch.sqlite');
}

/** For commands that must not leave an empty shop behind in a mistyped folder. */
export function existingSqliteFile(dataDir: string): string {
  const file = sqliteFile(dataDir);
  if (!existsSync(file)) throw new StartupError(`There is no database in DATA_DIR (${dataDir})`);
  return file;
}

export async function migrate(db: Database): Promise<Database> {
  const migrations = { '001-first-release': firstRelease(db.engine) };
  const migrator = new Migrator({
    db: db.sql,
    provider: { getMigrations: async () => migrations },
  });
  const { error } = await migrator.migrateToLatest();
  if (!error) return db;
  await db.close();
  if (/previously executed migration .* is missing/.test(reasonOf(error))) {
    throw new StartupError('The database was written by a newer version: upgrade this program');
  }
  throw error;
}

function openDataDir(dataDir: string): Database {
  const file = sqliteFile(dataDir);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  accessSync(dataDir, constants.W_OK);
  // SQLite would make the file readable by everyone, and it holds addresses and positions.
  if (!existsSync(file)) writeFileSync(file, '', { flag: 'a', mode: 0o600 });
  accessSync(file, constants.W_OK);
  return openSqlite(file);
}

export async function openDatabase({
  databaseUrl,
  dataDir,
}: Pick<Settings, 'databaseUrl' | 'dataDir'>): Promise<Database> {
  try {
    return await migrate(
      databaseUrl ? (await import('./postgres')).openPostgres(databaseUrl) : openDataDir(dataDir),
    );
  } catch (error) {
    if (error instanceof StartupError) throw error;
    const place = databaseUrl ? 'the database at DATABASE_URL' : `DATA_DIR (${dataDir})`;
    throw new StartupError(`Cannot use ${place}: ${reasonOf(error)}`);
  }
}
