import { migrate } from '@dispatch/api/database/open';
import { openSqlite } from '@dispatch/api/database/sqlite';
import { type Server, type ServerOptions, startServer } from '@dispatch/api/server';
import { readSettings } from '@dispatch/api/foundation/settings';

export interface TestServerOptions extends Pick<ServerOptions, 'now' | 'webRoot' | 'logStream'> {
  /** Opens a free port on loopback. Off by default: use `app.inject`. */
  listen?: boolean;
  dataDir?: string;
  env?: Record<string, string>;
}

/** `setupToken` is empty when the database already has an admin. */
export type TestServer = Server & { setupToken: string };

/** The real server, in memory unless a database is named, with no logs and cheap password hashes. */
export async function startTestServer({
  dataDir,
  env,
  listen = false,
  ...options
}: TestServerOptions = {}): Promise<TestServer> {
  const settings = readSettings({ PORT: '0', LOG_LEVEL: 'silent', DATA_DIR: dataDir, ...env });
  const isInMemory = !dataDir && !env?.DATA_DIR && !settings.databaseUrl;
  const server = await startServer(settings, {
    ...options,
    listen,
    hashCost: { N: 16, r: 1, p: 1 },
    database: isInMemory ? await migrate(openSqlite(':memory:')) : undefined,
  });
  return { ...server, setupToken: server.setupToken ?? '' };
}
