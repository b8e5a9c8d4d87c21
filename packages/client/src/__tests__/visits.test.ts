import { justCompleted, MINUTE } from '@dispatch/domain';
import { expect, test } from 'vitest';
import { FATES } from '@dispatch/testing/phone/network';
import { startWorkday } from '@dispatch/testing/phone/workday';

test('a visit and its pings do not wait behind a round of accepts', async () => {
  const { shop, phone, network, time, technicianId, travel } = await startWorkday();
  const { id: customerId } = await shop.addCustomer();
  for (let count = 0; count < 30; count++) await shop.addTask(technicianId, { customerId });
  await phone.refresh();
  network.set({ upMs: 200, downMs: 200 });
  const ids = phone.state.tasks.map(({ id }) => id);
  await phone.app.work.takeSteps(
    ids.map((taskId) => ({ taskId, from: 'assigned', toStatus: 'accepted' })),
  );
  await phone.tap(ids.at(-1)!, 'en_route');
  await travel(5);

  expect(await shop.liveRow()).toMatchObject({ taskId: ids.at(-1), lat: expect.any(Number) });
  await time.pass(MINUTE);
  expect(phone.state).toMatchObject({ steps: [], notices: [] });
});

test('a Start travel that is stuck shows as positions that do not arrive', async () => {
  const { phone, network, taskId, travel } = await startWorkday();
  await phone.tapThrough(taskId, 'accepted');
  network.spoil('/transition', FATES.portal, Infinity);
  await phone.tap(taskId, 'en_route');
  await travel(5);
  expect(phone.tracking).toMatchObject({ isStartUnsent: true, areUploadsFailing: true });
});

test('a trip whose cancellation was lost is not tracked until its technician goes on', async () => {
  const { shop, phone, taskId, travel } = await startWorkday();
  await phone.tapThrough(taskId, 'accepted', 'en_route');
  const restore = await shop.backUp();
  await shop.cancel(taskId);
  await phone.refresh();
  await restore();
  await phone.reconnect();
  await phone.start();
  await travel(40);
  expect(phone.tracking).toMatchObject({ needsTap: true, shouldTrack: false });
  expect(await shop.liveRow()).toMatchObject({ lat: null, location: 'off' });

  await phone.app.tracker.takeOver();
  await travel(10);
  expect(await shop.liveRow()).toMatchObject({ lat: expect.any(Number), location: 'on' });
});

test('nor is it tracked under a claim that format 2 kept after the cancellation', async () => {
  const { shop, phone, taskId, travel } = await startWorkday();
  await phone.tapThrough(taskId, 'accepted', 'en_route');
  const sql = phone.disk.raw;
  const claim = sql.prepare("SELECT value FROM documents WHERE name = 'claim'").pluck().get();
  const restore = await shop.backUp();
  await shop.cancel(taskId);
  await phone.refresh();
  phone.kill();
  sql.prepare("UPDATE documents SET value = ? WHERE name = 'claim'").run(claim);
  await restore();
  await phone.start();
  await phone.reconnect();
  await travel(40);
  expect(await shop.liveRow()).toMatchObject({ lat: null, location: 'off' });
});

test('a page that was closed while hidden is not reported as hidden once it is opened', async () => {
  const { shop, phone, taskId, travel } = await startWorkday();
  await phone.tapThrough(taskId, 'accepted', 'en_route');
  phone.app.tracker.setPageHidden(true);
  await travel(5);
  expect((await shop.liveRow())?.isPageHidden).toBe(true);

  await phone.start();
  await travel(40);
  expect((await shop.liveRow())?.isPageHidden).toBeFalsy();
});

test('after a trip elsewhere, a technician no longer counts as at the last site', async () => {
  const { shop, phone, time, taskId, secondTask } = await startWorkday();
  const elsewhere = await secondTask();
  const site = () => justCompleted(phone.state.tasks, time.now(), phone.state.lastTripTaskId)?.id;
  await phone.tapThrough(taskId, 'accepted', 'en_route', 'on_site', 'completed');
  expect(site()).toBe(taskId);

  await phone.tapThrough(elsewhere, 'accepted', 'en_route', 'accepted');
  expect(site()).toBeUndefined();
  await shop.edit(elsewhere, { technicianId: null });
  await phone.refresh();
  expect(site()).toBeUndefined();
});
