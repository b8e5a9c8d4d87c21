import { addDays, DAY, dayIn, MINUTE } from '@dispatch/domain';
import {
  killApp,
  pass,
  phone,
  quiet,
  runBackgroundPoll,
  setAppState,
  setOnline,
  shownNotifications,
  tapNotification,
} from '../../../testing/phone';
import { openApp, signIn, step, withAcceptedTask, work } from '../../../testing/runtime';
import { assignTask, shop } from '../../../testing/shop';

function listenForOpening() {
  const opened = jest.fn();
  require('@/platform/alerts').onOpenAlert(opened);
  return opened;
}

test('an open app shows a toast at once, which opens its task', async () => {
  const { user } = await withAcceptedTask();
  const opened = listenForOpening();
  const task = await assignTask(user, 'Noisy motor');
  await quiet();

  expect(phone.process.toasts).toMatchObject([
    { title: 'New task for you', description: `${task.customer.name} · Noisy motor` },
  ]);
  expect(shownNotifications()).toEqual([]);
  expect(work().tasks).toHaveLength(2);
  phone.process.toasts[0]!.action!.onPress();
  expect(opened.mock.calls).toEqual([[task.id]]);
});

test('a task that went to someone else is announced with nothing to open', async () => {
  const { task } = await withAcceptedTask();
  await shop.edit(task, { technicianId: (await shop.hire('Technician B')).id });
  await quiet();
  expect(phone.process.toasts).toMatchObject([
    { description: `${task.customer.name} · ${task.title}`, action: undefined },
  ]);
});

test('a closed app learns of a task in its background poll, and a tap opens it once', async () => {
  const { user } = await withAcceptedTask();
  killApp();
  const task = await assignTask(user, 'Noisy motor');
  await runBackgroundPoll();
  expect(shownNotifications()).toMatchObject([
    { title: 'New task for you', body: `${task.customer.name} · Noisy motor` },
  ]);
  expect((await shop.task(task)).seenAt).not.toBeNull();

  killApp();
  tapNotification(shownNotifications()[0]!);
  await openApp();
  expect(listenForOpening().mock.calls).toEqual([[task.id]]);
  expect(listenForOpening()).not.toHaveBeenCalled();
  expect(phone.process.toasts).toEqual([]);
});

test('a new day is named as it stands when the alert arrives', async () => {
  const { task } = await withAcceptedTask();
  killApp();
  await shop.edit(task, { scheduledFor: addDays(dayIn(Date.now(), undefined), 1) });
  jest.setSystemTime(Date.now() + DAY);
  await runBackgroundPoll();
  expect(shownNotifications()).toMatchObject([{ body: `${task.customer.name}: New day: Today` }]);
});

test('the background poll also sends work that was left waiting', async () => {
  const { task } = await withAcceptedTask();
  await setOnline(false);
  await step(task, 'en_route');
  killApp();
  phone.isOnline = true;
  await runBackgroundPoll();
  expect((await shop.task(task)).status).toBe('en_route');
});

test("an admin's closed app hears of a decline", async () => {
  const user = await shop.hire();
  const task = await assignTask(user);
  await openApp();
  await signIn({ email: shop.admin.email });
  killApp();
  await shop.move(user, task, 'unassigned', 'Out of area');
  await runBackgroundPoll();
  expect(shownNotifications()).toMatchObject([{ title: 'Technician A declined a task' }]);
});

test('a toast never hides a decline behind later news, and counts what it stands for', async () => {
  const user = await shop.hire();
  const [declined, first, second] = [
    await assignTask(user),
    await assignTask(user),
    await assignTask(user),
  ];
  await openApp();
  await signIn({ email: shop.admin.email });
  await quiet();
  await shop.move(user, declined, 'unassigned', 'Out of area');
  await quiet();
  await user.call('addNote', { id: first.id, body: { note: 'Dog in the yard' } });
  for (const task of [first, second]) {
    await shop.move(user, task, 'accepted');
    await quiet();
  }
  const showing = Object.fromEntries(phone.process.toasts.map((toast) => [toast.id, toast]));
  expect(showing).toMatchObject({
    alert: {
      title: 'Technician A declined a task',
      description: `${declined.customer.name}: Out of area\n+ 1 more notification`,
    },
    routine: {
      title: 'Technician A accepted 2 tasks',
      description: expect.not.stringContaining('more'),
    },
  });
});

test('a toast after an absence counts all that came meanwhile', async () => {
  const { task } = await withAcceptedTask();
  await setAppState('background');
  for (let count = 0; count < 25; count++)
    await shop.admin.call('addNote', { id: task.id, body: { note: 'Ring twice' } });
  await setAppState('active');
  expect(phone.process.toasts.at(-1)!.description).toContain('24 more notifications');
});

test('with notifications denied, the list still refreshes on opening the app', async () => {
  phone.notificationAnswer = 'denied';
  const { user } = await withAcceptedTask();
  await setAppState('background');
  await assignTask(user);
  await quiet();
  expect(work().tasks).toHaveLength(1);

  await setAppState('active');
  expect(work().tasks).toHaveLength(2);
});

test('a hidden app asks for nothing, and a covered one carries on', async () => {
  await withAcceptedTask();
  await setAppState('inactive');
  phone.requests = [];
  await pass(MINUTE);
  expect(phone.requests).toContain('GET /notifications');

  await setAppState('background');
  phone.requests = [];
  await jest.advanceTimersByTimeAsync(10 * MINUTE);
  expect(phone.requests).toEqual([]);
});

test('the device registers an id of its own as the push token', async () => {
  const { user } = await withAcceptedTask();
  const { pushToken } = await user.call('me');
  expect(pushToken).toBe(phone.preferences.get('device-id'));
});
