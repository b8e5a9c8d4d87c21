import { MINUTE, SECOND, toInstant } from '@dispatch/domain';
import { describe, expect, onTestFinished, test } from 'vitest';
import { FATES } from '@dispatch/testing/phone/network';
import { TimedShop } from '@dispatch/testing/phone/timed-shop';
import { startWorkday } from '@dispatch/testing/phone/workday';

test('two tasks completed offline keep their own notes and times through a restart', async () => {
  const { shop, phone, network, time, taskId, secondTask } = await startWorkday();
  const jobs = [
    { id: taskId, resolutionNote: 'Retimed the hook', completedAt: '' },
    { id: await secondTask(), resolutionNote: 'Cleaned and oiled', completedAt: '' },
  ];
  network.set(FATES.offline);
  for (const job of jobs) {
    await phone.tapThrough(job.id, 'accepted', 'en_route', 'on_site');
    job.completedAt = toInstant(time.now());
    await phone.tap(job.id, 'completed', job.resolutionNote);
    await time.pass(20 * MINUTE);
  }
  const { tasks } = phone.state;

  await phone.start();
  expect(phone.state).toMatchObject({ hasLoaded: true, sync: 'not_synced', tasks });
  await phone.reconnect();

  for (const job of jobs) expect(await shop.task(job.id)).toMatchObject(job);
  expect(phone.state).toMatchObject({ sync: 'synced', notices: [] });
});

describe('queued work', () => {
  test("waits out a 401 for its own user, and is none of the next user's business", async () => {
    const { shop, phone, network, time, taskId, timeline } = await startWorkday();
    const owner = phone.account;
    await phone.expireToken();
    await phone.tapThrough(taskId, 'accepted', 'en_route');
    await time.pass(10 * MINUTE);
    expect(phone.authLoss).toBe('expired');
    expect(phone.tracking.shouldTrack).toBe(false);
    await phone.app.close();

    phone.account = await shop.hire('Technician B');
    await phone.start();
    await phone.reconnect();
    expect(phone.state).toMatchObject({ tasks: [], steps: [] });
    expect(network.sent('/transition')).toHaveLength(1);
    await phone.app.close();

    phone.account = owner;
    await phone.signInAgain();
    await phone.start();
    await time.pass(SECOND);
    expect(await timeline()).toEqual(['status accepted', 'status en_route']);
  });

  test('is kept while the account is disabled, and sent once it is enabled', async () => {
    const { shop, phone, network, time, taskId, technicianId: id, timeline } = await startWorkday();
    await shop.admin.call('setMemberState', { id, body: { state: 'disabled' } });
    await phone.tap(taskId, 'accepted');
    await time.pass(10 * MINUTE);
    expect(phone.authLoss).toBe('disabled');
    expect(network.sent('/transition')).toHaveLength(1);

    await shop.admin.call('setMemberState', { id, body: { state: 'active' } });
    await phone.signInAgain();
    await phone.reconnect();
    expect(await timeline()).toEqual(['status accepted']);
  });

  test('is never sent to another shop', async () => {
    const { phone, network, taskId, timeline } = await startWorkday();
    network.set(FATES.offline);
    await phone.tap(taskId, 'accepted');

    const otherShop = await TimedShop.open();
    onTestFinished(() => otherShop.server.close());
    phone.serverUrl = 'https://other.example.com';
    phone.account = await otherShop.hire();
    await phone.start();
    expect(phone.state).toMatchObject({ hasLoaded: false, tasks: [], steps: [] });
    await phone.reconnect();
    expect(await timeline()).toEqual([]);
  });

  test('follows its shop to a new address', async () => {
    const { phone, network, taskId, timeline } = await startWorkday();
    network.set(FATES.offline);
    await phone.tap(taskId, 'accepted');
    await phone.app.close();

    phone.serverUrl = 'https://new.example.com';
    await phone.signInAgain();
    await phone.start();
    expect(phone.state).toMatchObject({ sync: 'saved', steps: [{ toStatus: 'accepted' }] });
    await phone.reconnect();
    expect(await timeline()).toEqual(['status accepted']);
  });

  test('stays queued while a locked phone cannot read its token, and nobody is signed out', async () => {
    const { shop, phone, time, taskId, travel } = await startWorkday();
    await phone.tapThrough(taskId, 'accepted', 'en_route');
    phone.isLocked = true;
    await travel(60);
    expect([phone.state.pingCount, phone.authLoss]).toEqual([12, null]);

    phone.isLocked = false;
    await time.pass(MINUTE);
    expect(await shop.trail(taskId)).toHaveLength(12);
  });

  test('is not sent, and cannot be added to, after sign-out', async () => {
    const { phone, network, time, taskId } = await startWorkday();
    network.set(FATES.lostRequest);
    await phone.tapThrough(taskId, 'accepted');
    await phone.app.close();
    const requests = network.log.length;

    expect(await phone.tap(taskId, 'en_route')).toMatchObject({ ok: false });
    await phone.reconnect();
    await time.pass(10 * MINUTE);
    expect(network.log).toHaveLength(requests);
  });
});
