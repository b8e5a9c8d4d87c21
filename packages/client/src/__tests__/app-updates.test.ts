import { readFileSync } from 'node:fs';
import { HOUR, MINUTE } from '@dispatch/domain';
import { expect, test } from 'vitest';
import { openLocalDatabase } from '../storage/database';
import { MIGRATIONS } from '../storage/migrations';
import { FATES } from '@dispatch/testing/phone/network';
import { Phone } from '@dispatch/testing/phone/phone';
import { openSqlite } from '../../node-sqlite';
import { startWorkday } from '@dispatch/testing/phone/workday';

const OWNER_ID = '01a2e99e-79cd-71c1-b13c-ddff4e3f4488';
const TASK_ID = '01a2e99e-79e0-762c-bf49-d9733e309c31';

test('the unsent work of a version 1.0 phone opens whole, and arrives', async () => {
  const { shop, time, technicianId, phone: before } = await startWorkday();
  await shop.addTask(technicianId, { id: TASK_ID });
  await before.refresh();
  await before.tapThrough(TASK_ID, 'accepted');
  before.kill();
  await time.pass(5 * MINUTE);

  const dump = readFileSync(new URL('fixtures/phone-1.0.sql', import.meta.url), 'utf8');
  const phone = new Phone(shop, before.account);
  phone.disk.raw.exec(dump.replaceAll(OWNER_ID, technicianId));
  phone.skewMs = -HOUR;
  phone.network.set(FATES.offline);
  await phone.start();

  expect(phone.state).toMatchObject({
    hasLoaded: true,
    visit: { id: TASK_ID, status: 'on_site', customer: { addressText: '1 Mill Lane' } },
    steps: [{ toStatus: 'en_route' }, { note: 'Gate code 1234' }, { toStatus: 'on_site' }],
    pingCount: 3,
    sync: 'not_synced',
    notices: [{ kind: 'refused', taskTitle: 'Yearly service' }],
  });
  expect(phone.tracking).toMatchObject({ shouldTrack: true, position: { lat: 48.2, lon: 11.6 } });
  expect(Math.abs(phone.clock.now() - time.now())).toBeLessThan(1000);

  await phone.reconnect();
  expect((await shop.events(TASK_ID)).slice(2)).toMatchObject([
    { kind: 'status', toStatus: 'en_route', at: '2030-03-04T08:00:03.560Z' },
    { kind: 'note', note: 'Gate code 1234' },
    { kind: 'status', toStatus: 'on_site', lat: 48.2 },
  ]);
  expect(await shop.trail(TASK_ID)).toHaveLength(3);
});

test('a migration that is cut short leaves nothing behind, and runs again', async () => {
  const disk = openSqlite();
  const failing = {
    ...disk,
    execAsync: (sql: string) =>
      sql === 'COMMIT' ? Promise.reject(new Error('disk I/O error')) : disk.execAsync(sql),
  };
  await expect(openLocalDatabase(failing)).rejects.toThrow('disk I/O error');

  await openLocalDatabase(disk);
  expect(disk.raw.pragma('user_version', { simple: true })).toBe(MIGRATIONS.length);
});

test("an older app leaves a newer app's database alone, and says why", async () => {
  const disk = openSqlite();
  disk.raw.pragma(`user_version = ${MIGRATIONS.length + 1}`);
  await expect(openLocalDatabase(disk)).rejects.toThrow('Update the app');
});
