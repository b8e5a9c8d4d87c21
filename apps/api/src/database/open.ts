import { accessSync, constants, existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Migrator, sql as raw } from 'kysely';
import type { Settings } from '../foundation/settings';
import { reasonOf, StartupError } from '../foundation/startup-error';
import type { Database } from './database';
import { migrationsFor } from './migrations';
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

/** Unless told, Kysely takes a migration table in any other schema of the database for its own. */
async function ownSchema({ engine, sql }: Database): Promise<string | undefined> {
  if (engine === 'sqlite') return undefined;
  const { rows } = await raw<{ name: string }>`select current_schema() as name`.execute(sql);
  return rows[0]?.name;
}

/** Closes the database if it cannot be brought up to date. */
export async function migrate(db: Database): Promise<Database> {
  try {
    const { error } = await new Migrator({
      db: db.sql,
      provider: migrationsFor(db.engine),
      migrationTableSchema: await ownSchema(db),
    }).migrateToLatest();
    if (error) throw error;
    return db;
  } catch (error) {
    await db.close();
    if (!/previously executed migration .* is missing/.test(reasonOf(error))) throw error;
    throw new StartupError('The database was written by a newer version: upgrade this program');
  }
}

/** Node's own recursive mkdir never returns on a file system that takes no folders, such as /proc. */
function makeFolder(folder: string): void {
  if (existsSync(folder)) return;
  const parent = path.dirname(folder);
  if (parent !== folder) makeFolder(parent);
  mkdirSync(folder, { mode: 0o700 });
}

function openDataDir(dataDir: string): Database {
  const file = sqliteFile(dataDir);
  makeFolder(dataDir);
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
