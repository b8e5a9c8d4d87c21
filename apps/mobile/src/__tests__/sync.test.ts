import { SECOND } from '@dispatch/domain';
import { backUp } from '@dispatch/testing/phone/backup';
import { pass, phone, setOnline } from '../../testing/phone';
import {
  expectNoText,
  expectText,
  settle,
  signInAs,
  tap,
  tapRow,
  withRealScreens,
} from '../../testing/screens';
import { assignTask, shop } from '../../testing/shop';

withRealScreens();

async function openAssignedTask() {
  const user = await shop.hire();
  const task = await assignTask(user);
  await signInAs(user);
  await tapRow(`task-${task.id}`);
  return task;
}

test('with no signal, the Sync screen names the step and why it waits, and signing out warns', async () => {
  await openAssignedTask();
  await setOnline(false);
  await tap('Accept');
  await tap('My tasks', 'tab');
  await tap('Sync status');
  expectText('Accept · Skipping stitches', 'Waiting to try again', 'You are offline');

  await tap('Profile', 'tab');
  await tap('Sign out');
  expectText(/Not sent yet: 1 step.*you cannot sign in again/s);
});

test('a server that is out of reach is not blamed on a phone that is online', async () => {
  await openAssignedTask();
  // The request fails, while the system goes on saying that there is a network.
  jest.spyOn(shop.server.app, 'inject').mockRejectedValue(new Error('Connection refused') as never);
  await tap('Accept');

  expect(phone.isOnline).toBe(true);
  expectText('Cannot reach the server');
  expectNoText('You are offline');
});

test('after a restore, the open app sends its work again and says so', async () => {
  const task = await openAssignedTask();
  const restore = await backUp(shop.server);
  await tap('Accept');
  await restore();
  await setOnline(true);
  await pass(SECOND);
  await settle();

  expect((await shop.task(task)).status).toBe('accepted');
  expectText('The server was restored from a backup', /^Your work since then is sent again/);
  await tap('Dismiss');
  expectNoText('The server was restored from a backup');
});
