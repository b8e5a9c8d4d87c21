import {
  closeSync,
  existsSync,
  fsyncSync,
  openSync,
  readdirSync,
  renameSync,
  rmSync,
} from 'node:fs';
import path from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import BetterSqlite from 'better-sqlite3';
import { existingSqliteFile } from '../database/data-folder';
import type { Settings } from '../foundation/settings';
import { reasonOf, StartupError } from '../foundation/startup-error';

/** A draft, or SQLite's journal of it, with the id of the process that writes it. */
const DRAFT = /^dispatch-backup\.(\d+)\.partial(-journal)?$/;

function isAnotherProcess(pid: number): boolean {
  try {
    return pid !== process.pid && process.kill(pid, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'EPERM';
  }
}

/** Removes this run's draft, and those of runs that were killed or lost power. */
function removeDrafts(folder: string): void {
  for (const name of readdirSync(folder)) {
    const pid = DRAFT.exec(name)?.[1];
    if (pid && !isAnotherProcess(Number(pid))) rmSync(path.join(folder, name), { force: true });
  }
}

export function copyDatabase(source: string, draft: string): void {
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
}

/** Copies one moment of a database that may be in use. `target` appears only once it is whole. */
export async function backup(settings: Settings, target: string): Promise<string> {
  if (settings.databaseUrl)
    throw new StartupError('With DATABASE_URL set, the data is in PostgreSQL: use pg_dump');
  const source = existingSqliteFile(settings.dataDir);
  if (existsSync(target)) throw new StartupError(`${target} already exists: choose another name`);

  let isInterrupted = false;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => (isInterrupted = true));
  const folder = path.dirname(target);
  const draft = path.join(folder, `dispatch-backup.${process.pid}.partial`);
  try {
    removeDrafts(folder);
    try {
      copyDatabase(source, draft);
      // The copy blocks the event loop, so a signal that came meanwhile is heard only in its next
      // full turn.
      await nextTurn().then(() => nextTurn());
      if (isInterrupted) throw new Error('the backup was interrupted');
      renameSync(draft, target);
    } finally {
      removeDrafts(folder);
    }
  } catch (error) {
    throw new StartupError(`Cannot write ${target}: ${reasonOf(error)}`);
  }
  return `Saved a copy of the database as ${target}`;
}
