import { type Actor, SECOND, type Topic } from '@dispatch/domain';
import type { Logger } from 'pino';
import type { Database, Sql } from '../database/database';

/** A technician's id, or `ADMINS`, who all see the same. */
export type Audience = string;
export const ADMINS: Audience = 'admins';

const LIVE_PAUSE_MS = SECOND;

export function audienceOf({ id, role }: Actor): Audience {
  return role === 'admin' ? ADMINS : id;
}

/** The counters are the truth, and commit with the change. A wake only says "look at them now". */
export async function recordChanges(
  db: Database,
  tx: Sql,
  changes: Map<Audience, Iterable<Topic>>,
): Promise<void> {
  if (changes.size === 0) return;
  const rows = [...changes].flatMap(([audience, topics]) =>
    [...topics].map((topic) => ({ audience, topic, count: 1 })),
  );
  await tx
    .insertInto('changeCounters')
    .values(rows)
    .onConflict((row) =>
      row
        .columns(['audience', 'topic'])
        .doUpdateSet((eb) => ({ count: eb('changeCounters.count', '+', 1) })),
    )
    .execute();
  await db.broadcast(tx, [...changes.keys()]);
}

interface Watcher {
  userId: string;
  wake(): void;
}

/** This process's open long polls, and the means to wake them. */
export interface ChangeFeed {
  /** Returns the function that ends the watch. */
  watch(audience: Audience, watcher: Watcher): () => void;
  watchCounts(audience: Audience, userId: string): { own: number; all: number };
  wake(audience: Audience): void;
  /** Tells the admins that pings were stored: at once, then at most once a second. */
  positionsMoved(): void;
  isClosed(): boolean;
  close(): Promise<void>;
}

export async function createChangeFeed(db: Database, log: Logger): Promise<ChangeFeed> {
  const watchers = new Map<Audience, Set<Watcher>>();
  let watchCount = 0;
  let isClosed = false;
  let hasUntoldPings = false;
  let pause: NodeJS.Timeout | undefined;
  let telling = Promise.resolve();

  function wake(audience: Audience | null): void {
    const groups = audience === null ? watchers.values() : [watchers.get(audience) ?? []];
    for (const group of groups) for (const watcher of group) watcher.wake();
  }

  async function tellOfPings(): Promise<void> {
    hasUntoldPings = false;
    try {
      await db.write((tx) => recordChanges(db, tx, new Map([[ADMINS, ['live']]])));
      wake(ADMINS);
    } catch (error) {
      hasUntoldPings = true;
      log.warn({ err: error }, 'Could not announce new positions');
    }
  }

  function tellThenPause(): void {
    pause = undefined;
    if (!hasUntoldPings || isClosed) return;
    telling = tellOfPings();
    pause = setTimeout(tellThenPause, LIVE_PAUSE_MS).unref();
  }

  await db.listen(wake);
  // The last run may have died between storing a ping and telling of it.
  await tellOfPings();

  return {
    watch(audience, watcher) {
      const group = watchers.get(audience) ?? new Set();
      watchers.set(audience, group.add(watcher));
      watchCount += 1;
      return () => {
        watchCount -= 1;
        group.delete(watcher);
        if (group.size === 0) watchers.delete(audience);
      };
    },
    watchCounts: (audience, userId) => ({
      own: [...(watchers.get(audience) ?? [])].filter((watcher) => watcher.userId === userId)
        .length,
      all: watchCount,
    }),
    wake,
    positionsMoved() {
      hasUntoldPings = true;
      if (!pause) tellThenPause();
    },
    isClosed: () => isClosed,
    async close() {
      isClosed = true;
      clearTimeout(pause);
      wake(null);
      await telling;
      if (hasUntoldPings) await tellOfPings();
    },
  };
}
