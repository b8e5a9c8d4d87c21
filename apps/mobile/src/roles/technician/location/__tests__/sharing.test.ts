import { SECOND } from '@dispatch/domain';
import { killApp, pass, phone } from '../../../../../testing/phone';
import {
  expectText,
  launch,
  settle,
  signInAs,
  tap,
  tapRow,
  tapStep,
  withRealScreens,
} from '../../../../../testing/screens';
import { assignTask, shop } from '../../../../../testing/shop';

withRealScreens();

test('a visit asks for location once, and offers it again when "Only this time" has run out', async () => {
  const user = await shop.hire();
  const task = await assignTask(user);
  await shop.move(user, task, 'accepted');
  await signInAs(user);
  await tapRow(`task-${task.id}`);

  phone.locationAnswer = 'dismissed';
  await tapStep('Start travel');
  await tapStep('Arrived');
  expect(phone.locationDialogs).toBe(1);
  expectText('Not sharing your location');

  killApp();
  Object.assign(phone, { locationGrant: 'expired', locationAnswer: 'precise' });
  await launch();
  await tapRow(`task-${task.id}`);
  await tap('Allow location');
  expectText('Finding your position');
  await pass(5 * SECOND);
  await settle();
  expectText('Sharing your location');
  expect(await shop.liveRow()).toMatchObject({ location: 'on', lat: phone.position.lat });

  // The fix that the phone has is from the visit before.
  await tapStep('Pause');
  await tap('Pause visit');
  await tapStep('Start travel');
  expectText('Finding your position');
});
