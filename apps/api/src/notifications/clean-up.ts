import { DAY, LIMITS } from '@dispatch/domain';
import type { Job } from '../context/jobs';

/** Small enough that a request waiting behind one delete does not notice. */
const CHUNK = 500;

export const deleteOldNotifications: Job = async ({ db, now }, stopping) => {
  const cutOff = now() - LIMITS.notificationDays * DAY;
  while (!stopping.aborted) {
    const { numDeletedRows } = await db.write((sql) => {
      const oldest = sql.selectFrom('notifications').select('seq').orderBy('seq').limit(CHUNK);
      return sql
        .deleteFrom('notifications')
        .where('seq', 'in', oldest)
        .where('at', '<', cutOff)
        .executeTakeFirstOrThrow();
    });
    if (numDeletedRows < CHUNK) return;
  }
};
