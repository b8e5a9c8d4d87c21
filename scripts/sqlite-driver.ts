import { exec, spawnSync } from 'node:child_process';
import { promisify } from 'node:util';

const OPEN = "new (require('better-sqlite3'))(':memory:')";

/** Fetches or compiles the driver, unless it already loads in this version of Node. */
export async function prepareSqliteDriver(): Promise<void> {
  if (spawnSync(process.execPath, ['-e', OPEN]).status === 0) return;
  console.error('Building the SQLite driver');
  await promisify(exec)('npm rebuild better-sqlite3 --no-dry-run', {
    env: { JOBS: 'max', ...process.env },
  });
}
