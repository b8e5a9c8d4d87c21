import { randomBytes } from 'node:crypto';
import { SECOND } from '@dispatch/domain';
import { withTimeLimit } from '../foundation/time-limit';
import type { Database } from './database';

const TIME_LIMIT_MS = 2 * SECOND;
/** Anyone may ask, so a flood of checks must not become a flood of syncs to disk. */
const WRITE_PAUSE_MS = SECOND;
/** A full disk can still have room for a few bytes, but not for more than any step writes. */
const PROBE_BYTES = { usual: 16, afterOutage: 128 * 1024 };

export interface HealthCheck {
  /** Whether the database can be read and written. Answers within two seconds. */
  isHealthy(): Promise<boolean>;
  /** Tells it that a request found the database away or full. */
  noteOutage(): void;
}

export function createHealthCheck(db: Database): HealthCheck {
  let hadOutage = false;
  let writtenAt = -Infinity;
  let running: Promise<boolean> | undefined;

  async function probe(): Promise<boolean> {
    try {
      await db.sql.selectFrom('users').select('id').limit(1).execute();
      if (!hadOutage && performance.now() - writtenAt < WRITE_PAUSE_MS) return true;
      // Random, so that the database can neither compress nor skip it.
      const padding = randomBytes(PROBE_BYTES[hadOutage ? 'afterOutage' : 'usual']).toString('hex');
      await db.writeUnordered((sql) => sql.updateTable('healthProbe').set({ padding }).execute());
      writtenAt = performance.now();
      hadOutage = false;
      return true;
    } catch (error) {
      if (!db.isOutage(error)) throw error;
      hadOutage = true;
      return false;
    }
  }

  return {
    isHealthy() {
      running ??= withTimeLimit(probe(), TIME_LIMIT_MS, false).finally(() => (running = undefined));
      return running;
    },
    noteOutage: () => void (hadOutage = true),
  };
}
