import { copyFileSync } from 'node:fs';
import { startForTest, tempFolder } from '@dispatch/testing/engines';
import { Person } from '@dispatch/testing/shop/person';
import { PASSWORD, Shop } from '@dispatch/testing/shop/shop';
import BetterSqlite from 'better-sqlite3';
import { expect, test } from 'vitest';
import recorded from '../../database/__tests__/fixtures/first-release.json';
import { sqliteFile } from '../../database/data-folder';
import { hashToken } from '../tokens';

const FIXTURE = new URL('../../database/__tests__/fixtures/first-release.sqlite', import.meta.url);

test('the upgrade ends the sign-ins of accounts that version 1.0 disabled, and no others', async () => {
  const dataDir = tempFolder();
  copyFileSync(FIXTURE, sqliteFile(dataDir));
  // The fixture holds only hashes, so each sign-in gets a known token: its owner's address.
  const file = new BetterSqlite(sqliteFile(dataDir)).function('hashToken', hashToken);
  file.exec(
    'update sessions set "tokenHash" = hashToken((select email from users where id = "userId"))',
  );
  file.close();

  const { app } = await startForTest({ dataDir, now: () => recorded.now });
  const shop = new Shop(new Person(app, { token: 'admin@example.com' }));
  const email = 'technician-b@example.com';
  const lostPhone = new Person(app, { token: email });
  expect(await lostPhone.outcome('me')).toBe('account_disabled');

  const { members } = await shop.admin.call('listTeam');
  await shop.setState(
    members.find((member) => member.email === email)!,
    'active',
  );
  expect(await lostPhone.outcome('me')).toBe('unauthenticated');
  expect(await shop.nobody.outcome('signIn', { body: { email, password: PASSWORD } })).toBe('ok');
});
