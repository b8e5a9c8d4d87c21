import type { Topic } from '@dispatch/domain';
import type { Context } from './context';
import type { Sql } from '../database/database';
import { CountChanges } from './task-counts';
import { type Audience, recordChanges } from './change-feed';

export interface Transaction {
  sql: Sql;
  now: number;
  /** Saved last, so a read of the counts in this transaction does not see them. */
  counts: CountChanges;
  /** Wakes that audience's long polls once this transaction is on disk. Null is nobody. */
  announce(audience: Audience | null, ...topics: Topic[]): void;
}

/**
 * Runs a change to the shop's records. Such changes run one at a time, also across processes, so
 * what `work` has read still holds when it writes. If it throws, nothing is kept.
 */
export async function commit<T>(
  { db, feed, now }: Context,
  work: (tx: Transaction) => Promise<T>,
): Promise<T> {
  const changes = new Map<Audience, Set<Topic>>();
  const announce: Transaction['announce'] = (audience, ...topics) => {
    if (audience) changes.set(audience, new Set([...(changes.get(audience) ?? []), ...topics]));
  };
  const result = await db.write(async (sql) => {
    const counts = new CountChanges();
    const outcome = await work({ sql, now: now(), counts, announce });
    await counts.save(sql);
    await recordChanges(db, sql, changes);
    return outcome;
  });
  for (const audience of changes.keys()) feed.wake(audience);
  return result;
}
