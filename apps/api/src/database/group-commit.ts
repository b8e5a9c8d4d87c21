import { setImmediate as nextTurn } from 'node:timers/promises';
import type BetterSqlite from 'better-sqlite3';
import type { Sql, DatabaseJob } from './database';

/** Bounds how long one group keeps readers waiting. */
const MAX_GROUP = 128;
const QUIET_TURNS = 8;
const MAX_GATHER_MS = 10;

interface Job {
  work: DatabaseJob<unknown>;
  resolve(value: unknown): void;
  reject(error: unknown): void;
}

/**
 * Commits the writes that arrive together with one sync to disk. Each has its own savepoint, so one
 * that fails takes no other with it, and none is answered before the commit.
 */
export function groupCommit(
  file: BetterSqlite.Database,
  sql: Sql,
): <T>(work: DatabaseJob<T>) => Promise<T> {
  const statement = (text: string): (() => void) => {
    const ready = file.prepare(text);
    return () => void ready.run();
  };
  const begin = statement('begin immediate');
  const mark = statement('savepoint job');
  const keep = statement('release job');
  const undo = statement('rollback to job');
  const commit = statement('commit');
  const rollBack = statement('rollback');
  const waiting: Job[] = [];

  async function runGroup(connection: Sql, jobs: Job[]): Promise<(() => void)[]> {
    const answers: (() => void)[] = [];
    begin();
    try {
      for (const job of jobs) {
        mark();
        try {
          const value = await job.work(connection);
          answers.push(() => job.resolve(value));
        } catch (error) {
          // A full disk makes SQLite give up the whole transaction.
          if (!file.inTransaction) throw error;
          undo();
          answers.push(() => job.reject(error));
        }
        keep();
      }
      commit();
      return answers;
    } finally {
      if (file.inTransaction) rollBack();
    }
  }

  /**
   * Node accepts one connection in each turn of its event loop, so a sync in every turn would keep
   * a reconnecting fleet outside for seconds. On a quiet server these turns take microseconds.
   */
  async function gather(): Promise<void> {
    const deadline = performance.now() + MAX_GATHER_MS;
    let quietTurns = 0;
    do {
      const before = waiting.length;
      await nextTurn();
      quietTurns = waiting.length === before ? quietTurns + 1 : 0;
    } while (
      quietTurns < QUIET_TURNS &&
      waiting.length < MAX_GROUP &&
      performance.now() < deadline
    );
  }

  async function flush(): Promise<void> {
    await gather();
    const jobs = waiting.splice(0, MAX_GROUP);
    if (waiting.length > 0) void flush();
    try {
      const answers = await sql.connection().execute((connection) => runGroup(connection, jobs));
      for (const answer of answers) answer();
    } catch (error) {
      for (const job of jobs) job.reject(error);
    }
  }

  return <T>(work: DatabaseJob<T>) =>
    new Promise<T>((resolve, reject) => {
      if (waiting.push({ work, resolve, reject }) === 1) void flush();
    });
}
