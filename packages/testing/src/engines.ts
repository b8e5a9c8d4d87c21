import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, onTestFinished } from 'vitest';
import { startTestServer, type TestServer, type TestServerOptions } from './server/test-server';
import type { Person } from './shop/person';
import { findPostgres, type Postgres, startPostgres } from './server/postgres';
import { Shop } from './shop/shop';

class Clock {
  ms = Date.parse('2026-03-02T08:00:00Z');
  readonly now = () => this.ms;

  advance(ms: number) {
    this.ms += ms;
  }

  instant(offsetMs = 0) {
    return new Date(this.ms + offsetMs).toISOString();
  }
}

/** A shop on a server in this process, whose clock moves only when told. */
export class LocalShop extends Shop {
  constructor(
    admin: Person,
    readonly server: TestServer,
    readonly clock: Clock,
    private readonly options: TestServerOptions,
  ) {
    super(admin);
  }

  /** Another server on the same database: a second process, or this one after a restart. */
  startAgain() {
    return startForTest(this.options);
  }
}

export function tempFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'dispatch-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export async function startForTest(options: TestServerOptions = {}) {
  const server = await startTestServer(options);
  onTestFinished(server.close);
  return server;
}

export async function openShop(given: TestServerOptions = {}) {
  const clock = new Clock();
  const options = { now: clock.now, ...given };
  const server = await startForTest(options);
  return new LocalShop(await Shop.setUp(server.app, server.setupToken), server, clock, options);
}

/** A suite with a throwaway PostgreSQL server of its own. */
export function onPostgres(suite: (postgres: () => Postgres) => void) {
  const binaries = findPostgres();
  describe.skipIf(!binaries)('on PostgreSQL', () => {
    let postgres: Postgres;
    beforeAll(async () => void (postgres = await startPostgres(binaries!)));
    afterAll(() => postgres?.remove());
    suite(() => postgres);
  });
}

/** Runs a suite on a SQLite file and on PostgreSQL. */
export function onBothEngines(suite: (open: typeof openShop) => void) {
  describe('on SQLite', () => suite((options) => openShop({ dataDir: tempFolder(), ...options })));
  onPostgres((postgres) =>
    suite(async (options) => {
      const env = { DATABASE_URL: await postgres().createDatabase(), ...options?.env };
      return openShop({ ...options, env });
    }),
  );
}
