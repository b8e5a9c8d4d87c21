import { DAY, LIMITS } from '@dispatch/domain';
import { sql as raw } from 'kysely';
import type { Context } from '../context/context';
import { NO_POSITION } from '../visits/rows';

export const PING_LIFE_MS = LIMITS.pingDays * DAY;

/** Small enough that a request waiting behind one delete does not notice. */
const CHUNK = 250;

export async function deleteOldPings(
  { db, now, log }: Context,
  stopping: AbortSignal,
): Promise<void> {
  const cutOff = now() - PING_LIFE_MS;
  // A visit left open for a month still holds a copy of its last ping.
  await db.write((sql) =>
    sql
      .updateTable('visits')
      .set(NO_POSITION)
      .where('endedAt', 'is', null)
      .where('lastSeenAt', '<', cutOff)
      .execute(),
  );

  let total = 0;
  while (!stopping.aborted) {
    const { numDeletedRows } = await db.write((sql) => {
      const oldest = sql
        .selectFrom('pings')
        .select(['taskId', 'id'])
        .where('at', '<', cutOff)
        .orderBy('at')
        .limit(CHUNK);
      return sql
        .deleteFrom('pings')
        .where(raw<boolean>`("taskId", id) in ${oldest}`)
        .executeTakeFirstOrThrow();
    });
    total += Number(numDeletedRows);
    if (numDeletedRows < CHUNK) break;
  }
  if (total > 0) log.info({ pings: total }, 'Deleted old pings');
}
