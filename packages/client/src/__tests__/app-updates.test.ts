import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { eventSchema, HOUR, MINUTE, taskSchema } from '@dispatch/domain';
import { expect, test } from 'vitest';
import { openLocalDatabase } from '../storage/database';
import { MIGRATIONS } from '../storage/migrations';
import { FATES } from '@dispatch/testing/phone/network';
import { Phone } from '@dispatch/testing/phone/phone';
import { openSqlite } from '../../node-sqlite';
import { startWorkday } from '@dispatch/testing/phone/workday';

const OWNER_ID = '01a2e99e-79cd-71c1-b13c-ddff4e3f4488';
const TASK_ID = '01a2e99e-79e0-762c-bf49-d9733e309c31';

const readFixture = (name: string) =>
  readFileSync(new URL(`fixtures/${name}`, import.meta.url), 'utf8');

/** The 1.0 phone of the fixture, offline, and a server that has accepted its task. */
async function update10Phone(furtherSql = '') {
  const { shop, time, technicianId, phone: before } = await startWorkday();
  await shop.addTask(technicianId, { id: TASK_ID });
  await before.refresh();
  await before.tapThrough(TASK_ID, 'accepted');
  before.kill();
  await time.pass(5 * MINUTE);

  const phone = new Phone(shop, before.account);
  phone.disk.raw.exec(
    (readFixture('phone-1.0.sql') + furtherSql).replaceAll(OWNER_ID, technicianId),
  );
  phone.skewMs = -HOUR;
  phone.network.set(FATES.offline);
  await phone.start();
  return { shop, time, phone };
}

test('the unsent work of a version 1.0 phone opens whole, and arrives', async () => {
  const { shop, time, phone } = await update10Phone();

  expect(phone.state).toMatchObject({
    hasLoaded: true,
    visit: { id: TASK_ID, status: 'on_site', customer: { addressText: '1 Mill Lane' } },
    steps: [{ toStatus: 'en_route' }, { note: 'Gate code 1234' }, { toStatus: 'on_site' }],
    pingCount: 3,
    sync: 'not_synced',
    notices: [
      { kind: 'refused', taskTitle: 'Yearly service', cause: { code: 'version_conflict' } },
    ],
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

test("a 1.0 phone's steps get their kind and origin, and its tasks today's fields", async () => {
  const { phone } = await update10Phone();

  expect(phone.state.steps.map(({ kind, fromStatus }) => [kind, fromStatus])).toEqual([
    ['status', 'accepted'],
    ['note', null],
    ['status', 'en_route'],
  ]);
  const task = phone.shown(TASK_ID)!;
  expect(task).toMatchObject(taskSchema.parse(task));
  expect(eventSchema.array().safeParse(task.events).error).toBeUndefined();
});

test('what a 1.0 phone had stranded under another address, or set aside, arrives too', async () => {
  const owner = `${OWNER_ID} https://old.example.com`;
  const about = { taskId: TASK_ID, taskTitle: 'Skipped stitches' };
  const note = (text: string) => ({
    id: randomUUID(),
    toStatus: null,
    note: text,
    at: '2030-03-04T08:01:00.000Z',
  });
  const stranded = { ...note('Stranded'), ...about, base: 2, position: null };
  const notice = {
    ...about,
    id: `set_aside:${TASK_ID}`,
    kind: 'set_aside',
    message: 'Not found',
    changes: [],
    steps: [note('Set aside')],
  };
  const { shop, phone } = await update10Phone(`
    INSERT INTO outbox VALUES (9, '${owner}', '${stranded.id}', 'status', '${JSON.stringify(stranded)}');
    INSERT INTO documents VALUES ('${owner}', 'notices', '${JSON.stringify([notice])}');`);
  expect(phone.state.notices.map(({ kind }) => kind).sort()).toEqual(['refused', 'set_aside']);

  await phone.app.work.sendAgain(notice.id);
  await phone.reconnect();
  const notes = (await shop.events(TASK_ID)).flatMap((event) => event.note ?? []);
  expect(notes).toEqual(['Set aside', 'Gate code 1234', 'Stranded']);
});

test('the work of a version 1.1 phone opens whole, and arrives, also what it had already sent', async () => {
  const { shop, time, technicianId, phone: before } = await startWorkday();
  const task = await shop.addTask(technicianId);
  before.kill();
  await time.pass(5 * MINUTE);
  const phone = new Phone(shop, before.account);
  phone.disk.raw.exec(
    readFixture('phone-1.1.sql')
      .replaceAll('01a2eac8-2560-7433-b6a8-f33bc901fce5', technicianId)
      .replaceAll('01a2eac8-2575-70bb-b437-58a6a83f96e2', task.id)
      .replaceAll('01a2eac8-2577-7361-a3e3-00583564de79', task.assignmentId),
  );
  phone.skewMs = -HOUR;
  phone.network.set(FATES.offline);
  await phone.start();

  expect(phone.state).toMatchObject({
    visit: { id: task.id, status: 'on_site' },
    pingCount: 3,
    sync: 'not_synced',
    notices: [
      {
        kind: 'set_aside',
        customer: { name: 'Corner Alterations' },
        steps: [{ note: 'Bring a belt' }],
      },
    ],
  });
  expect(phone.state.notices[0]).not.toHaveProperty('message');
  expect(phone.tracking.shouldTrack).toBe(true);

  await phone.reconnect();
  expect((await shop.events(task)).slice(1)).toMatchObject([
    { kind: 'status', toStatus: 'accepted', at: '2030-03-04T08:00:00.100Z' },
    { kind: 'status', toStatus: 'en_route', at: '2030-03-04T08:00:02.600Z' },
    { kind: 'note', note: 'Gate code 1234' },
    { kind: 'status', toStatus: 'on_site' },
  ]);
  expect(await shop.trail(task)).toHaveLength(3);
});

test('the work of a version 1.2 phone opens whole, and arrives, also what waited for a restore', async () => {
  const { shop, time, technicianId, taskId, timeline, phone: before } = await startWorkday();
  before.kill();
  await time.pass(5 * MINUTE);
  const fixture = readFixture('phone-1.2.sql');
  const [, owner, task, assignment] = /owner (\S+) task (\S+) assignment (\S+)/.exec(fixture)!;
  const phone = new Phone(shop, before.account);
  phone.disk.raw.exec(
    fixture
      .replaceAll(owner!, technicianId)
      .replaceAll(task!, taskId)
      .replaceAll(assignment!, (await shop.task(taskId)).assignmentId),
  );
  phone.skewMs = -HOUR;
  phone.network.set(FATES.offline);
  await phone.start();

  expect(phone.state).toMatchObject({
    visit: {
      id: taskId,
      status: 'on_site',
      plannedMinutes: 90,
      earlierRepairs: [{ title: 'Yearly service' }],
      machine: { notes: 'Second floor' },
      customer: { pinPrecision: 'exact' },
      lastVisit: { technicianId },
    },
    pingCount: 3,
    notices: [
      { kind: 'set_aside', cause: { code: 'invalid_request' }, steps: [{ note: 'Bring a belt' }] },
    ],
    restore: { lostTitles: ['Noisy motor'] },
  });
  expect(phone.state.handIns).toHaveLength(1);
  expect(phone.tracking.shouldTrack).toBe(true);

  await shop.admin.call('confirmRestore');
  await phone.signInAgain();
  await phone.reconnect();
  await time.pass(MINUTE);
  expect(await timeline()).toEqual([
    'status accepted',
    'status en_route',
    'note',
    'status on_site',
  ]);
  expect(await shop.trail(taskId)).toHaveLength(3);
  expect((await shop.admin.call('listAttention')).items).toMatchObject([
    { task: { title: 'Noisy motor' }, refusedStatus: 'completed', note: 'Retimed the hook' },
  ]);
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
