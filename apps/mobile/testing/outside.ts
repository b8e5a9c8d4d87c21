import type { startTestServer } from '@dispatch/testing/server/test-server';
import type Sqlite from 'better-sqlite3';

/** Set by environment.js. */
export const { outside } = globalThis as unknown as {
  outside: {
    startTestServer: typeof startTestServer;
    Sqlite: typeof Sqlite;
    setTimeZone(zone: string): void;
  };
};
