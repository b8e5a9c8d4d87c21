import { copyFileSync } from 'node:fs';
import type { RouteName } from '@dispatch/domain';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import type { TestServer } from '@dispatch/testing/server/test-server';
import { startForTest, tempFolder } from '@dispatch/testing/engines';
import { Person } from '@dispatch/testing/shop/person';
import { PASSWORD } from '@dispatch/testing/shop/shop';
import { sqliteFile } from '../data-folder';
import firstRelease from './fixtures/first-release.json';
import answered11 from './fixtures/release-1.1.json';
import release12 from './fixtures/release-1.2.json';

// Release 1.1 ended one visit at its cancellation, five minutes before its refused completion.
const release11 = structuredClone(answered11);
release11.replies.find(({ route }) => route === 'listWorkTotals')!.reply.totals![2]!.onSiteMs *= 2;

async function signIn({ app }: TestServer, email: string) {
  const { token } = await new Person(app).call('signIn', { body: { email, password: PASSWORD } });
  return new Person(app, { token });
}

// Each fixture is a shop as that release wrote it, with what that release answered about it.
// Never regenerate one: a change to the tables is a new migration that all of them must survive.
describe.each([
  { release: '1.0', file: 'first-release.sqlite', recorded: firstRelease, lastVersion: 5 },
  { release: '1.1', file: 'release-1.1.sqlite', recorded: release11, lastVersion: 6 },
  { release: '1.2', file: 'release-1.2.sqlite', recorded: release12, lastVersion: 5 },
])('a database of release $release', ({ file, recorded, lastVersion }) => {
  function openFixture() {
    const dataDir = tempFolder();
    copyFileSync(new URL(`fixtures/${file}`, import.meta.url), sqliteFile(dataDir));
    return startForTest({ dataDir, now: () => recorded.now });
  }

  test('opens whole, and work carries on in it', async () => {
    const server = await openFixture();
    const admin = await signIn(server, 'admin@example.com');
    for (const { route, reply, ...args } of recorded.replies)
      expect(await admin.call(route as RouteName, args), route).toMatchObject(reply);

    const technician = await signIn(server, 'technician-a@example.com');
    const task = await technician.move({ id: recorded.visitId }, 'on_site', 'completed');
    expect(task).toMatchObject({ status: 'completed', version: lastVersion });
  });

  test('gets the same tables and indexes as a new one', async () => {
    const schemaOf = async ({ context }: TestServer) =>
      (await sql`select sql from sqlite_master order by name`.execute(context.db.sql)).rows;
    expect(await schemaOf(await openFixture())).toEqual(await schemaOf(await startForTest()));
  });
});
