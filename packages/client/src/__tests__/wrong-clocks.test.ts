import { HOUR, MINUTE, SECOND } from '@dispatch/domain';
import { expect, test } from 'vitest';
import { FATES } from '@dispatch/testing/phone/network';
import { northOfPin, startWorkday } from '@dispatch/testing/phone/workday';

const errorOf = (instant: string, trueMs: number) => Math.abs(Date.parse(instant) - trueMs);

test.each([3, -3])(
  'a clock %i h off gives true times, after an offline restart and if put right before the sync',
  async (hours) => {
    const { shop, phone, network, time, taskId } = await startWorkday({ skewMs: hours * HOUR });
    network.set(FATES.offline);
    await time.pass(10 * MINUTE);
    await phone.start();
    const tappedAt = time.now();
    await phone.tap(taskId, 'accepted');
    await time.pass(10 * MINUTE);

    phone.skewMs = 0;
    await phone.reconnect();

    const accepted = (await shop.events(taskId)).at(-1)!;
    expect(errorOf(accepted.at, tappedAt)).toBeLessThan(SECOND);
    expect(accepted).toMatchObject({ toStatus: 'accepted', timeUncertain: false });
    expect(phone.clock.now()).toBe(time.now());
  },
);

test('a reset to 1970 before Complete loses nothing, keeps the order and shows doubt', async () => {
  const { shop, phone, network, time, taskId } = await startWorkday();
  network.set(FATES.offline);
  await phone.tapThrough(taskId, 'accepted', 'en_route', 'on_site');
  phone.skewMs = -time.now();
  await phone.tapThrough(taskId, 'completed');
  network.set(FATES.delivered);
  await time.pass(MINUTE);

  const events = await shop.events(taskId);
  const times = events.map(({ at }) => at);
  expect(times).toEqual(times.toSorted());
  expect(events.filter(({ timeUncertain }) => timeUncertain)).toMatchObject([
    { kind: 'status', toStatus: 'completed' },
  ]);
});

test.each(['phone', 'satellite'])(
  'a fix with %s time gets its true time on a phone whose clock is wrong',
  async (source) => {
    const { shop, phone, time, taskId } = await startWorkday({ skewMs: -3 * HOUR });
    await phone.tapThrough(taskId, 'accepted', 'en_route');
    const takenAt = time.now();
    const fix = phone.fixAt(northOfPin(500));
    await phone.app.tracker.record([source === 'phone' ? fix : { ...fix, timestamp: takenAt }]);
    await time.pass(MINUTE);

    const [point] = await shop.trail(taskId);
    expect(errorOf(point!.at, takenAt)).toBeLessThan(SECOND);
  },
);

test.each([3, -3])(
  'the dot moves on within a minute of a %i h jump in mid-visit',
  async (hours) => {
    const { shop, phone, time, taskId, technicianId, travel } = await startWorkday();
    await phone.tapThrough(taskId, 'accepted', 'en_route');
    await travel(30);
    phone.skewMs = hours * HOUR;
    await travel(60, { fromM: 1450 });

    const row = await shop.liveRow(technicianId);
    expect(errorOf(row!.lastSeenAt!, time.now())).toBeLessThan(12 * SECOND);
  },
);
