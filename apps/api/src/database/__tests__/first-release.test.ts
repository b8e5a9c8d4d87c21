import { copyFileSync } from 'node:fs';
import type { RouteName } from '@dispatch/domain';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import type { TestServer } from '@dispatch/testing/server/test-server';
import { startForTest, tempFolder } from '@dispatch/testing/engines';
import { Person } from '@dispatch/testing/shop/person';
import { PASSWORD } from '@dispatch/testing/shop/shop';
import { sqliteFile } from '../data-folder';
import recorded from './fixtures/first-release.json';

// The fixture is a shop as version 1.0.0 wrote it, with what that version answered about it.
// Never regenerate it: a change to the tables is a new migration that this file must survive.
function openFixture() {
  const dataDir = tempFolder();
  copyFileSync(new URL('fixtures/first-release.sqlite', import.meta.url), sqliteFile(dataDir));
  return startForTest({ dataDir, now: () => recorded.now });
}

async function signIn({ app }: TestServer, email: string) {
  const { token } = await new Person(app).call('signIn', { body: { email, password: PASSWORD } });
  return new Person(app, { token });
}

test("the first release's database opens whole, and work carries on in it", async () => {
  const server = await openFixture();
  const admin = await signIn(server, 'admin@example.com');
  for (const { route, id, reply } of recorded.replies)
    expect(await admin.call(route as RouteName, { id }), route).toMatchObject(reply);

  const technician = await signIn(server, 'technician-a@example.com');
  const task = await technician.move({ id: recorded.visitId }, 'on_site', 'completed');
  expect(task).toMatchObject({ status: 'completed', version: 5 });
});

test('an upgraded database has the same tables and indexes as a new one', async () => {
  const schemaOf = async ({ context }: TestServer) =>
    (await sql`select sql from sqlite_master order by name`.execute(context.db.sql)).rows;
  expect(await schemaOf(await openFixture())).toEqual(await schemaOf(await startForTest()));
});
