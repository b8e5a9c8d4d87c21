import { DAY, HOUR, MINUTE, SECOND } from '@dispatch/domain';
import { describe, expect, test } from 'vitest';
import { openSqlite } from '../../node-sqlite';
import { openLocalDatabase } from '../storage/database';
import { tablesOf } from '../storage/tables';
import { FATES } from '@dispatch/testing/phone/network';
import { startWorkday } from '@dispatch/testing/phone/workday';

const WHOLE_JOB = ['accepted', 'en_route', 'on_site', 'completed'] as const;

/** The admin confirms, which ends the phone's sign-in. */
async function confirm({
  shop,
  phone,
}: Pick<Awaited<ReturnType<typeof startWorkday>>, 'shop' | 'phone'>) {
  await shop.admin.call('confirmRestore');
  await phone.signInAgain();
  await phone.start();
  await phone.reconnect();
  await shop.time.pass(SECOND);
}

describe('after a restore', () => {
  test('the phone sends its work again, with its true times, and never shows it undone', async () => {
    const { shop, phone, time, taskId } = await startWorkday();
    const restore = await shop.backUp();
    await shop.edit(taskId, { description: 'Bring a belt' });
    await phone.refresh();
    await phone.tapThrough(taskId, 'accepted', 'en_route');
    await phone.app.work.addNote(taskId, 'The hook is worn');
    await phone.tapThrough(taskId, 'on_site', 'completed');
    const work = async () =>
      (await shop.events(taskId))
        .filter(({ byUserId }) => byUserId === phone.account.user.id)
        .map(({ id, kind, toStatus, note, at, timeUncertain }) => [
          id,
          kind,
          toStatus,
          note,
          at,
          timeUncertain,
        ]);
    const before = await work();

    await time.pass(13 * DAY);
    await restore();
    await phone.start();
    const statuses = new Set<string | undefined>();
    phone.app.work.store.subscribe(() => statuses.add(phone.shown(taskId)?.status));
    await phone.reconnect();

    expect(before).toHaveLength(5);
    expect(await work()).toEqual(before);
    expect([...statuses]).toEqual(['completed']);
    expect(phone.state).toMatchObject({ sync: 'synced', notices: [], restore: { resentCount: 5 } });
    expect((await shop.admin.call('getRestoreNotice')).notice).toMatchObject({
      technicianNames: ['Technician A'],
    });

    await shop.admin.call('dismissRestoreNotice');
    await phone.app.work.dismissRestore();
    await phone.refresh();
    expect([await shop.admin.call('getRestoreNotice'), phone.state.restore]).toEqual([
      { notice: null },
      null,
    ]);
  });

  test('a new step waits for the lost ones, also through a restart in between', async () => {
    const { shop, phone, network, time, taskId, timeline } = await startWorkday();
    const restore = await shop.backUp();
    await phone.tapThrough(taskId, 'accepted', 'en_route');
    await restore();
    let attempts = 0;
    network.fate = ({ path }) =>
      path.endsWith('/transition') && attempts++ > 0 ? FATES.offline : {};
    await phone.tapThrough(taskId, 'on_site');
    await phone.start();
    expect(phone.state.steps.map(({ toStatus }) => toStatus)).toEqual([
      'accepted',
      'en_route',
      'on_site',
    ]);

    network.set(FATES.delivered);
    await time.pass(MINUTE);
    expect(await timeline()).toEqual(['status accepted', 'status en_route', 'status on_site']);
  });

  test('a lost step is noticed, although an older one was acknowledged after it', async () => {
    const { shop, phone, network, time, taskId, secondTask, timeline } = await startWorkday();
    const otherId = await secondTask();
    network.spoil(`${taskId}/transition`, FATES.lostReply);
    await phone.tapThrough(taskId, 'accepted');
    const restore = await shop.backUp();
    await phone.tap(otherId, 'unassigned', 'Out of area');
    await time.pass(MINUTE);
    await restore();
    await phone.reconnect();

    expect(await timeline(otherId)).toEqual(['status unassigned']);
  });

  test('a lost step is noticed, although another device has already sent the newest one again', async () => {
    const { shop, phone, taskId, secondTask, secondDevice, timeline } = await startWorkday();
    const otherId = await secondTask();
    const tablet = await secondDevice();
    const restore = await shop.backUp();
    await phone.tapThrough(taskId, 'accepted');
    await tablet.tapThrough(otherId, 'accepted');
    await phone.refresh();
    await restore();
    await tablet.reconnect();
    await phone.reconnect();

    expect(await timeline()).toEqual(['status accepted']);
  });

  test('work on a lost task reaches Needs attention, where the admin can accept it', async () => {
    const { shop, phone, time, technicianId } = await startWorkday();
    const restore = await shop.backUp();
    const customer = await shop.addCustomer({ name: 'Harbour Sails', addressText: '3 Dock Road' });
    const { id } = await shop.addTask(technicianId, {
      customerId: customer.id,
      title: 'Walking foot jams',
      description: 'Second floor',
    });
    await phone.refresh();
    await phone.app.work.addNote(id, 'Needs a new belt');
    await phone.tapThrough(id, ...WHOLE_JOB);
    const { completedAt } = await shop.task(id);
    await time.pass(HOUR);
    await restore();
    await phone.reconnect();
    await confirm({ shop, phone });

    const entry = (await shop.admin.call('listAttention')).items.find(
      ({ task }) => task.id === id,
    )!;
    expect(entry.task).toMatchObject({
      status: 'unassigned',
      title: 'Walking foot jams',
      description: 'Second floor',
      customer: { name: 'Harbour Sails', addressText: '3 Dock Road', lat: customer.lat },
    });
    expect(entry.refusedSteps.flatMap(({ note }) => note ?? [])).toEqual([
      'Needs a new belt',
      'Retimed the hook',
    ]);
    expect(phone.state).toMatchObject({
      restore: { lostTitles: ['Walking foot jams'] },
      notices: [{ kind: 'refused', taskId: id, cause: { code: 'task_lost' } }],
    });

    const body = { version: entry.task.version, eventId: entry.acceptableEventId };
    expect(await shop.admin.call('acceptWork', { id, body })).toMatchObject({
      completedAt,
      technicianId,
    });
  });

  test('work on a lost task waits for the confirmation, and holds up no other visit', async () => {
    const { shop, phone, time, taskId, secondTask, timeline } = await startWorkday();
    const restore = await shop.backUp();
    const lostId = await secondTask();
    await phone.tapThrough(lostId, ...WHOLE_JOB);
    await restore();
    await phone.tapThrough(taskId, 'accepted', 'en_route');
    await time.pass(MINUTE);
    await phone.start();
    await phone.reconnect();

    expect(await timeline()).toEqual(['status accepted', 'status en_route']);
    expect(await shop.admin.outcome('getTask', { id: lostId })).toBe('not_found');
    expect(phone.state).toMatchObject({ sync: 'saved', handIns: [{ task: { id: lostId } }] });
    expect(phone.state.steps.map(({ toStatus }) => toStatus)).toEqual(WHOLE_JOB);

    await confirm({ shop, phone });
    expect((await timeline(lostId)).slice(-4)).toEqual(WHOLE_JOB.map((to) => `refused ${to}`));
    expect(phone.state).toMatchObject({ sync: 'synced', handIns: [], steps: [] });
  });

  test('a lost job that was not begun comes back too, and so does one that was declined', async () => {
    const { shop, phone, secondTask } = await startWorkday();
    const restore = await shop.backUp();
    const [waiting, declined] = [await secondTask(), await secondTask()];
    await phone.tap(declined, 'unassigned', 'Out of area');
    await phone.reconnect();
    await restore();
    await phone.reconnect();
    await confirm({ shop, phone });

    const { items } = await shop.admin.call('listAttention');
    const about = (id: string) => items.find(({ task }) => task.id === id);
    expect(about(waiting)).toMatchObject({
      kind: 'recovered',
      technician: { name: 'Technician A' },
    });
    expect(about(declined)).toMatchObject({
      task: { title: 'Yearly service', customer: { name: 'Corner Alterations' } },
      refusedSteps: [{ note: 'Out of area' }],
    });
  });

  test('work on a task whose assignment was lost is kept on that task', async () => {
    const { shop, phone, technicianId } = await startWorkday();
    const { id } = await shop.addTask(null);
    const restore = await shop.backUp();
    await shop.edit(id, { technicianId });
    await phone.refresh();
    await phone.tapThrough(id, 'accepted');
    await restore();
    await phone.reconnect();
    await confirm({ shop, phone });

    expect((await shop.events(id)).at(-1)).toMatchObject({
      toStatus: 'accepted',
      refusalCode: 'task_lost',
    });
    expect(await shop.task(id)).toMatchObject({ status: 'unassigned', version: 1 });
  });

  test('a version that is used again does not complete the job for another customer', async () => {
    const { shop, phone, network, taskId, timeline } = await startWorkday();
    const restore = await shop.backUp();
    await shop.edit(taskId, { description: 'Bring a belt' });
    await phone.refresh();
    network.set(FATES.offline);
    await phone.tapThrough(taskId, ...WHOLE_JOB);
    await restore();
    const switched = await shop.edit(taskId, { customerId: (await shop.addCustomer()).id });
    expect(switched.version).toBe(2);
    await phone.reconnect();

    expect((await timeline()).slice(-4)).toEqual(WHOLE_JOB.map((status) => `refused ${status}`));
    expect(await shop.task(taskId)).toMatchObject({ status: 'assigned' });
    expect((await shop.admin.call('listAttention')).items).toMatchObject([
      { acceptableEventId: null },
    ]);
  });

  test('work that was refused for a cancellation that is now lost is applied', async () => {
    const { shop, phone, taskId, timeline } = await startWorkday();
    const restore = await shop.backUp();
    await shop.cancel(taskId);
    await phone.tapThrough(taskId, 'accepted');
    await restore();
    await phone.reconnect();

    expect(await timeline()).toEqual(['status accepted']);
    expect(phone.state.notices).toEqual([]);
  });

  test('a lost edit is not blamed on the admin', async () => {
    const { shop, phone, taskId } = await startWorkday();
    const restore = await shop.backUp();
    await shop.edit(taskId, { title: 'Loose belt' });
    await phone.refresh();
    await phone.tapThrough(taskId, 'accepted');
    await restore();
    await phone.reconnect();

    expect(phone.state.notices).toMatchObject([
      { kind: 'edited', cause: { code: 'server_restored' }, changes: [{ to: 'Skipped stitches' }] },
    ]);
  });

  test('a technician whose account was lost, and who is invited again, still has their work', async () => {
    const { shop, phone, time } = await startWorkday();
    const restore = await shop.backUp();
    phone.account = await shop.hire('Technician B');
    const { id } = await shop.addTask(phone.account.user.id);
    await phone.startWithLocationAllowed();
    await phone.tapThrough(id, ...WHOLE_JOB);
    await restore();
    await phone.reconnect();
    expect(phone.authLoss).toBe('expired');

    await shop.admin.call('confirmRestore');
    phone.account = await shop.hire('Technician B');
    await time.until(phone.start());
    await phone.reconnect();
    await time.pass(SECOND);
    expect((await shop.admin.call('listAttention')).items).toMatchObject([
      { task: { id }, note: 'Retimed the hook', technician: { id: phone.account.user.id } },
    ]);
  });
});

test('taking over a lost account keeps the work that both accounts have set aside', async () => {
  const sql = openSqlite();
  await openLocalDatabase(sql);
  const [former, present] = [tablesOf(sql, 'former'), tablesOf(sql, 'present')];
  await former.putDocument('notices', [{ id: 'older' }]);
  await present.putDocument('notices', [{ id: 'newer' }]);
  await present.adopt('former');
  expect((await present.readDocuments()).get('notices')).toEqual([
    { id: 'older' },
    { id: 'newer' },
  ]);
});

test("a successor who is given a technician's old e-mail inherits none of their work", async () => {
  const { shop, phone, network, time, taskId, timeline } = await startWorkday();
  const first = phone.account;
  network.set(FATES.offline);
  await phone.tapThrough(taskId, 'accepted');
  const body = { email: 'moved@example.com' };
  const user = await shop.admin.call('setMemberState', { id: first.user.id, body });

  phone.kill();
  network.set(FATES.delivered);
  phone.account = await shop.hire('Technician B', { email: first.user.email });
  await time.until(phone.start());
  expect([phone.state.steps, phone.state.tasks]).toEqual([[], []]);

  phone.account = { token: first.token, user };
  await time.until(phone.start());
  await phone.reconnect();
  expect(await timeline()).toEqual(['status accepted']);
});

test('a phone keeps sent steps for 14 days, whatever its clock does', async () => {
  const { phone, time, taskId } = await startWorkday();
  const kept = () => phone.disk.raw.prepare('SELECT count(*) FROM sent_steps').pluck().get();
  await phone.tap(taskId, 'accepted');
  phone.skewMs = -time.now();
  await time.pass(SECOND);
  await phone.refresh();
  await time.pass(14 * DAY - MINUTE);
  await phone.refresh();
  expect(kept()).toBe(1);

  await time.pass(2 * MINUTE);
  await phone.refresh();
  expect(kept()).toBe(0);
});
