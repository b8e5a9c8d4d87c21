import { copyFileSync } from 'node:fs';
import { startForTest, tempFolder } from '@dispatch/testing/engines';
import { Person } from '@dispatch/testing/shop/person';
import { PASSWORD, Shop } from '@dispatch/testing/shop/shop';
import BetterSqlite from 'better-sqlite3';
import { expect, test } from 'vitest';
import firstRelease from '../../database/__tests__/fixtures/first-release.json';
import release11 from '../../database/__tests__/fixtures/release-1.1.json';
import { sqliteFile } from '../../database/data-folder';
import { hashToken } from '../tokens';

/** A fixture holds only hashes, so each account's sign-in gets a known token: its e-mail. */
async function upgrade(fixture: string, now: number, change = '') {
  const dataDir = tempFolder();
  copyFileSync(
    new URL(`../../database/__tests__/fixtures/${fixture}`, import.meta.url),
    sqliteFile(dataDir),
  );
  const file = new BetterSqlite(sqliteFile(dataDir)).function('hashToken', hashToken);
  file.exec(
    `update or replace sessions set "tokenHash" = hashToken((select email from users where id = "userId")); ${change}`,
  );
  file.close();
  const { app } = await startForTest({ dataDir, now: () => now });
  return (token: string) => new Person(app, { token });
}

test('the upgrade ends every sign-in that release 1.0 made', async () => {
  const device = await upgrade('first-release.sqlite', firstRelease.now);
  const email = 'technician-b@example.com';
  expect(await device('technician-a@example.com').outcome('me')).toBe('unauthenticated');
  expect(await device(email).outcome('me')).toBe('account_disabled');

  const signIn = (as: string) =>
    device('').call('signIn', { body: { email: as, password: PASSWORD } });
  const shop = new Shop(device((await signIn('admin@example.com')).token));
  const { members } = await shop.admin.call('listTeam');
  await shop.setState(
    members.find((member) => member.email === email)!,
    'active',
  );
  expect(await device(email).outcome('me')).toBe('unauthenticated');
  expect((await signIn(email)).user.email).toBe(email);
});

test('a shop that 1.1 took over from 1.0 is signed out too', async () => {
  const beganEarlier = `update kysely_migration set timestamp = '2026-01-01T00:00:00.000Z' where name like '001%'`;
  const device = await upgrade('release-1.1.sqlite', release11.now, beganEarlier);
  expect(await device('admin@example.com').outcome('me')).toBe('unauthenticated');
});

test('going back to the backup from before the upgrade is noticed', async () => {
  const email = 'technician-a@example.com';
  const before = await upgrade('release-1.1.sqlite', release11.now);
  await before(email).call('addNote', { id: release11.visitId, body: { note: 'A note' } });
  const { historyMark: knownMark } = await before(email).call('syncWork', { body: {} });

  const after = await upgrade('release-1.1.sqlite', release11.now, 'delete from "restoreReports"');
  await after(email).try('syncWork', { body: { knownMark } });
  expect((await after('admin@example.com').call('getRestoreNotice')).notice).not.toBeNull();
});

test('a shop that 1.1 began stays signed in, and is asked for its record once', async () => {
  const admin = (await upgrade('release-1.1.sqlite', release11.now))('admin@example.com');
  expect(await admin.call('getShop')).toMatchObject({ name: null, isAskedFor: true });
  await admin.call('editShop', { body: {} });
  expect(await admin.call('getShop')).not.toHaveProperty('isAskedFor');
});
