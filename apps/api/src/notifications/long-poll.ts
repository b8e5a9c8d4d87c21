import { LONG_POLL_MS, type Reply, SECOND, topicSchema } from '@dispatch/domain';
import type { Sql } from '../database/database';
import type { Handler } from '../context/handler';
import { invalid, rateLimited } from '../foundation/request-error';
import { type Audience, audienceOf } from '../context/change-feed';

export const MAX_OPEN_POLLS = { own: 32, all: 10_000 };

const TOPICS = topicSchema.options;
const CURSOR = new RegExp(`^\\d+(\\.\\d+){${TOPICS.length - 1}}$`);

/**
 * A cursor holds one counter for each topic, and a topic has changed when its counter differs. It
 * is not a place in a sequence, so no order of commits, restart or other process can skip a change.
 */
async function changesSince(
  sql: Sql,
  audience: Audience,
  after: string | undefined,
): Promise<Reply<'waitForChanges'>> {
  const rows = await sql
    .selectFrom('changeCounters')
    .select(['topic', 'count'])
    .where('audience', '=', audience)
    .execute();
  const counts = TOPICS.map((topic) => rows.find((row) => row.topic === topic)?.count ?? 0);
  const seen = after?.split('.').map(Number) ?? counts;
  return { cursor: counts.join('.'), topics: TOPICS.filter((_, i) => counts[i] !== seen[i]) };
}

export const waitForChanges: Handler<'waitForChanges'> = async (
  { db, feed },
  { caller, query: { after }, onDisconnect },
) => {
  const audience = audienceOf(caller);
  if (!after) return changesSince(db.sql, audience, after);
  if (!CURSOR.test(after)) throw invalid('after', 'Use the cursor of an earlier reply');
  const open = feed.watchCounts(audience, caller.id);
  if (open.own >= MAX_OPEN_POLLS.own || open.all >= MAX_OPEN_POLLS.all)
    throw rateLimited(5 * SECOND);

  let isOver = false;
  let wake = (): void => {};
  const end = (): void => {
    isOver = true;
    wake();
  };
  const stopWatching = feed.watch(audience, { userId: caller.id, wake: () => wake() });
  const timeout = setTimeout(end, LONG_POLL_MS);
  onDisconnect(end);
  try {
    for (;;) {
      // Armed before the read, so a change that commits during the read is not slept through.
      const woken = new Promise<void>((resolve) => (wake = resolve));
      const changes = await changesSince(db.sql, audience, after);
      if (changes.topics.length > 0 || isOver || feed.isClosed()) return changes;
      await woken;
    }
  } finally {
    clearTimeout(timeout);
    stopWatching();
  }
};
