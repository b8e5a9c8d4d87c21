import { distanceM, MINUTE, positionOf, SECOND } from '@dispatch/domain';
import { expect, test } from 'vitest';
import { FATES } from '@dispatch/testing/phone/network';
import { Phone } from '@dispatch/testing/phone/phone';
import { northOfPin, startWorkday } from '@dispatch/testing/phone/workday';
import { pingOf } from '@dispatch/testing/shop/shop';

const ON_THE_ROAD = northOfPin(1000);
const IN_THE_OFFICE = northOfPin(9000);

async function withTwoDevices() {
  const day = await startWorkday();
  const { shop, phone, time, taskId } = day;
  await phone.tapThrough(taskId, 'accepted', 'en_route');
  const tablet = new Phone(shop, phone.account);
  await tablet.startWithLocationAllowed();

  /** Both get fixes. Returns where the admin saw the dot meanwhile. */
  async function watch(seconds: number) {
    const places = new Set<string>();
    for (let second = 0; second < seconds; second += 5) {
      await phone.app.tracker.record([phone.fixAt(ON_THE_ROAD)]);
      await tablet.app.tracker.record([tablet.fixAt(IN_THE_OFFICE)]);
      await time.pass(5 * SECOND);
      const dot = positionOf((await shop.liveRow())!);
      if (dot) places.add(distanceM(dot, ON_THE_ROAD) < 1 ? 'road' : 'office');
    }
    return [...places];
  }
  return { ...day, tablet, watch };
}

test('the device that took the step tracks, and the other says so and stays quiet', async () => {
  const { phone, tablet, watch } = await withTwoDevices();
  expect(await watch(120)).toEqual(['road']);

  expect(phone.tracking).toMatchObject({ shouldTrack: true, isTrackedElsewhere: false });
  expect(tablet.tracking).toMatchObject({ shouldTrack: false, isTrackedElsewhere: true });
  expect(tablet.network.sent('/pings')).toHaveLength(1);
});

test.each(['denied', 'undetermined'] as const)(
  'a second device whose permission is %s does not report "location off" over the phone on the road',
  async (permission) => {
    const { shop, phone, time, taskId, travel } = await startWorkday();
    await phone.tapThrough(taskId, 'accepted', 'en_route');
    await travel(10);
    const laptop = new Phone(shop, phone.account);
    await laptop.start();
    await laptop.app.tracker.setDeviceLocation({ permission, servicesEnabled: true });
    await laptop.refresh();

    for (let second = 0; second < 40; second += 2) {
      await time.pass(2 * SECOND);
      expect(await shop.liveRow()).toMatchObject({ location: 'on' });
    }
  },
);

test.each<[string, (tablet: Phone, taskId: string) => Promise<unknown>]>([
  ['Take over', (tablet) => tablet.app.tracker.takeOver()],
  ['the next step', (tablet, taskId) => tablet.tapThrough(taskId, 'on_site')],
])('%s moves the tracking to the other device, and it can be taken back', async (_, tap) => {
  const { phone, tablet, taskId, watch } = await withTwoDevices();
  await watch(30);
  await tap(tablet, taskId);
  await watch(15);
  expect(await watch(60)).toEqual(['office']);
  expect(phone.tracking).toMatchObject({ shouldTrack: false, isTrackedElsewhere: true });

  await phone.start();
  expect(phone.tracking.shouldTrack).toBe(false);
  await phone.app.tracker.takeOver();
  await watch(15);
  expect(await watch(60)).toEqual(['road']);
  expect(tablet.tracking.isTrackedElsewhere).toBe(true);
});

test('a phone that was offline during a take-over adds only its earlier pings', async () => {
  const { shop, phone, tablet, network, time, taskId, watch } = await withTwoDevices();
  network.set(FATES.offline);
  await watch(60);
  await tablet.app.tracker.takeOver();
  await watch(60);
  await phone.reconnect();
  await time.pass(MINUTE);

  const isOnRoad = (await shop.trail(taskId)).map((point) => distanceM(point, ON_THE_ROAD) < 1);
  expect(isOnRoad).toEqual([true, true, true, false, false, false]);
  expect(phone.state.pingCount).toBe(0);
  expect(phone.tracking.isTrackedElsewhere).toBe(true);
});

test("a second device does not get the visit while the first one's reports are lost", async () => {
  const { shop, phone, network, time, taskId } = await startWorkday();
  network.spoil('/pings', FATES.lostRequest, 3);
  await phone.tapThrough(taskId, 'accepted', 'en_route');
  const tablet = new Phone(shop, phone.account);
  await tablet.startWithLocationAllowed();
  await time.pass(SECOND);

  expect(tablet.tracking).toMatchObject({ shouldTrack: false, isTrackedElsewhere: true });
});

test('a visit that no device has claimed goes to the first that has its location', async () => {
  const { shop, phone, time, taskId, travel } = await startWorkday();
  const api = shop.apiFor(phone.account.token);
  for (const toStatus of ['accepted', 'en_route'] as const)
    await api.call('transition', { id: taskId, body: { toStatus } });
  await api.call('sendPings', { body: { pings: [pingOf({ id: taskId }, time.now())] } });
  const laptop = new Phone(shop, phone.account);
  await laptop.start();
  await laptop.refresh();
  await time.pass(SECOND);
  expect(await shop.liveRow()).toMatchObject({ location: 'on' });

  await phone.refresh();
  await time.pass(SECOND);
  await travel(35);
  expect(await shop.liveRow()).toMatchObject({ location: 'on', stale: false, hasFix: true });
  expect([phone, laptop].map(({ tracking }) => tracking.isTrackedElsewhere)).toEqual([false, true]);
});
