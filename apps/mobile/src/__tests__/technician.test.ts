import { MINUTE, SECOND } from '@dispatch/domain';
import {
  isIos,
  killApp,
  openLink,
  pass,
  phone,
  runBackgroundPoll,
  setAppState,
  setOnline,
  shownNotifications,
  tapNotification,
} from '../../testing/phone';
import {
  button,
  expectNoText,
  expectText,
  launch,
  settle,
  signInAs,
  tap,
  tapRow,
  type,
  withRealScreens,
} from '../../testing/screens';
import { assignTask, CUSTOMER, PASSWORD, SERVER_URL, shop } from '../../testing/shop';

withRealScreens();

async function openAcceptedTask() {
  const user = await shop.hire();
  const task = await assignTask(user);
  await shop.move(user, task, 'accepted');
  await signInAs(user);
  await tapRow(`task-${task.id}`);
  return { user, task };
}

test('from an invite link to a completed repair, with the dot moving on the way', async () => {
  const user = await shop.invite();
  await launch();
  const server = encodeURIComponent(SERVER_URL);
  await openLink(`servicedispatch://invite?token=${user.inviteToken}&server=${server}`);
  await settle();
  await type('Password', PASSWORD);
  await tap('Continue');
  expectText('No tasks assigned');

  const task = await assignTask(user);
  await settle();
  expect(phone.process.toasts).toMatchObject([{ title: 'New task for you' }]);
  expectText('New');
  await tapRow(`task-${task.id}`);
  expectText(CUSTOMER.addressText, '48.12000, 11.50000');

  await tap('Accept');
  expect((await shop.events(task)).map(({ toStatus }) => toStatus)).toEqual([
    'assigned',
    'accepted',
  ]);

  await tap('Start travel');
  await pass(5 * SECOND);
  await settle();
  expectText('Sharing your location');
  expect(button('Mark complete')).toBeNull();
  await tap('Navigate');
  expect(phone.openedLinks).toEqual([
    expect.stringMatching(isIos ? /apple.*48\.12/ : /geo.*48\.12/),
  ]);
  await setAppState('background');
  await pass(20 * SECOND, { metersPerSecond: 10 });
  expect((await shop.liveRow())?.lat).toBeGreaterThan(48.1005);

  await setAppState('active');
  await tap('Arrived');
  await tap('Mark complete');
  await tap('Save');
  expect((await shop.task(task)).status).toBe('on_site');
  await type('Resolution note', 'Timing adjusted');
  await tap('Save');

  expect(await shop.task(task)).toMatchObject({
    status: 'completed',
    resolutionNote: 'Timing adjusted',
  });
  expect(phone.locationTask).toBeNull();
});

test('a tapped notification opens its task from a cold start, where it can be declined', async () => {
  const user = await shop.hire();
  await signInAs(user);
  killApp();
  const task = await assignTask(user);
  await runBackgroundPoll();
  tapNotification(shownNotifications()[0]!);
  await launch();

  await tap('Decline');
  await tap('Out of area');
  await tap('Decline task');
  expectText('No tasks assigned');
  expect(await shop.task(task)).toMatchObject({
    status: 'unassigned',
    technicianId: null,
    declineReason: 'Out of area',
  });
  expect((await shop.admin.call('listNotifications')).notifications).toMatchObject([
    { kind: 'declined' },
  ]);
});

test('after a restart with no network, a completion is kept and arrives with its time', async () => {
  const { task } = await openAcceptedTask();
  await tap('Start travel');
  await tap('Arrived');
  killApp();
  phone.isOnline = false;
  await launch();
  await tapRow(`task-${task.id}`);
  await tap('Mark complete');
  await type('Resolution note', 'Belt replaced');
  const tappedAt = Date.now();
  await tap('Save');
  expectText('You are offline', 'Saved on this phone');

  jest.setSystemTime(Date.now() + 45 * MINUTE);
  await setOnline(true);
  await settle();
  expectNoText('Saved on this phone');
  const { status, completedAt } = await shop.task(task);
  expect(status).toBe('completed');
  expect(Math.abs(Date.parse(completedAt!) - tappedAt)).toBeLessThan(SECOND);
});

test('setting off offline on a task that was cancelled meanwhile says so', async () => {
  const { task } = await openAcceptedTask();
  await setOnline(false);
  await shop.cancel(task);
  await tap('Start travel');
  await setOnline(true);
  await settle();

  expectText('This task was changed by the admin', 'Cancelled');
  expect(button('Arrived')).toBeNull();
  expect(phone.locationTask).toBeNull();
});

test('a second visit is blocked, with a way back to the first', async () => {
  const { user } = await openAcceptedTask();
  await tap('Start travel');
  const second = await assignTask(user, 'Noisy motor');
  await tap('Back');
  await tapRow(`task-${second.id}`);
  await tap('Accept');
  await tap('Start travel');

  expectText('Finish or pause your current visit first');
  expect((await shop.task(second)).status).toBe('accepted');
  await tap('Go to that visit');
  expect(button('Arrived')).not.toBeNull();
});

test('denied location gives a banner with the settings, and the other tabs tell the same', async () => {
  phone.locationAnswer = 'denied';
  await openAcceptedTask();
  await tap('Start travel');
  expectText('Location is not allowed', 'Not sharing your location');
  await tap('Open settings');
  expect(phone.openedLinks).toEqual(['settings']);
  await tap('Arrived');
  expect(await shop.liveRow()).toMatchObject({ status: 'on_site', location: 'denied' });

  await tap('Profile', 'tab');
  expectText('Location permission: denied');
  await setAppState('background');
  phone.locationGrant = 'precise';
  await setAppState('active');
  await pass(5 * SECOND);
  await tap('Map', 'tab');
  expectText('You', CUSTOMER.name, '2.2 km away');

  await tap('Profile', 'tab');
  await tap('Share location during visits', 'switch');
  expect(phone.locationTask).toBeNull();
  await tap('Sign out');
  await tap('Sign out anyway');
  expect(button('Sign in')).not.toBeNull();
});

test('on a full disk a tap says that it was not saved, and works once there is room', async () => {
  const { task } = await openAcceptedTask();
  phone.isDiskFull = true;
  await tap('Start travel');
  expectText(/not.*saved|could not save/i);
  expect((await shop.task(task)).status).toBe('accepted');

  phone.isDiskFull = false;
  await tap('Start travel');
  expectNoText(/not.*saved|could not save/i);
  expect((await shop.task(task)).status).toBe('en_route');
});
