import { closeSync, existsSync, fsyncSync, openSync, renameSync, rmSync } from 'node:fs';
import BetterSqlite from 'better-sqlite3';
import { existingSqliteFile } from '../database/open';
import type { Settings } from '../foundation/settings';
import { reasonOf, StartupError } from '../foundation/startup-error';

/** Copies one moment of a database that may be in use. `target` appears only once it is whole. */
export function backup(settings: Settings, target: string): string {
  if (settings.databaseUrl)
    throw new StartupError('With DATABASE_URL set, the data is in PostgreSQL: use pg_dump');
  const source = existingSqliteFile(settings.dataDir);
  if (existsSync(target)) throw new StartupError(`${target} already exists: choose another name`);

  const draft = `${target}.${process.pid}.partial`;
  try {
    const descriptor = openSync(draft, 'wx', 0o600);
    const live = new BetterSqlite(source, { fileMustExist: true });
    try {
      // Unlike SQLite's backup calls, this does not start over each time the server writes.
      live.prepare('vacuum into ?').run(draft);
      fsyncSync(descriptor);
    } finally {
      live.close();
      closeSync(descriptor);
    }
    renameSync(draft, target);
  } catch (error) {
    if (existsSync(draft)) rmSync(draft);
    throw new StartupError(`Cannot write ${target}: ${reasonOf(error)}`);
  }
  return `Saved a copy of the database as ${target}`;
}
