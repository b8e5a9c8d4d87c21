import { Migrator, sql as raw } from 'kysely';
import type { Settings } from '../foundation/settings';
import { reasonOf, StartupError } from '../foundation/startup-error';
import { prepareSqliteFile } from './data-folder';
import type { Database } from './database';
import { migrationsFor } from './migrations';
import { openSqlite } from './sqlite';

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

export async function openDatabase({
  databaseUrl,
  dataDir,
}: Pick<Settings, 'databaseUrl' | 'dataDir'>): Promise<Database> {
  try {
    return await migrate(
      databaseUrl
        ? (await import('./postgres')).openPostgres(databaseUrl)
        : openSqlite(prepareSqliteFile(dataDir)),
    );
  } catch (error) {
    if (error instanceof StartupError) throw error;
    const place = databaseUrl ? 'the database at DATABASE_URL' : `DATA_DIR (${dataDir})`;
    throw new StartupError(`Cannot use ${place}: ${reasonOf(error)}`);
  }
}
