import { DAY, HOUR, MINUTE, SECOND, type Status } from '@dispatch/domain';
import { describe, expect, test } from 'vitest';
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
    expect(errorOf(row!.lastSeenAt!, time.now())).toBeLessThan(17 * SECOND);
  },
);

describe('60 fixes offline, with a jump of the clock after 20', () => {
  async function drive(jumpMs: number, { isSatellite = false, ending = [] as Status[] } = {}) {
    const day = await startWorkday();
    const { phone, network, time, taskId } = day;
    await phone.tapThrough(taskId, 'accepted', 'en_route');
    network.set(FATES.offline);
    const trueTimes: number[] = [];
    for (let index = 0; index < 60; index++) {
      if (index === 20) phone.skewMs = jumpMs;
      if (index === 40) await phone.start();
      const fix = phone.fixAt(northOfPin(1000 + 75 * index));
      await phone.app.tracker.record([isSatellite ? { ...fix, timestamp: time.now() } : fix]);
      trueTimes.push(time.now());
      await time.pass(5 * SECOND);
    }
    await phone.tapThrough(taskId, ...ending);
    return { ...day, trueTimes };
  }

  async function expectWholeTrail(day: Awaited<ReturnType<typeof drive>>) {
    day.network.set(FATES.delivered);
    await day.time.pass(MINUTE);
    const trail = await day.shop.trail(day.taskId);
    const latitudes = trail.map(({ lat }) => lat);
    expect(latitudes).toHaveLength(60);
    expect(latitudes).toEqual(latitudes.toSorted());
    const errors = trail.map(({ at }, index) => errorOf(at, day.trueTimes[index]!));
    expect(Math.max(...errors)).toBeLessThan(2 * SECOND);
    return trail.map(({ timeUncertain }) => timeUncertain);
  }

  test.each([-HOUR, HOUR, -2 * MINUTE, 2 * MINUTE, -20_000 * DAY])(
    'by %i ms keep their order and times, and those after it are marked',
    async (jumpMs) => {
      const marks = await expectWholeTrail(await drive(jumpMs));
      expect(marks).toEqual(marks.map((_, index) => index >= 20));
    },
  );

  test.each([-HOUR, HOUR, -2 * MINUTE])(
    'by %i ms are all kept when the visit also ends offline',
    async (jumpMs) => {
      const marks = await expectWholeTrail(
        await drive(jumpMs, { ending: ['on_site', 'completed'] }),
      );
      expect(marks.slice(20)).not.toContain(false);
    },
  );

  test.each([-HOUR, HOUR])('by %i ms keep their satellite times', async (jumpMs) => {
    await expectWholeTrail(await drive(jumpMs, { isSatellite: true }));
  });

  test('are put right even if the network returns hours later', async () => {
    const day = await drive(HOUR);
    day.phone.kill();
    await day.time.pass(3 * HOUR);
    await day.phone.start();
    expect((await expectWholeTrail(day)).filter(Boolean)).toHaveLength(40);
  });
});

test.each([HOUR, -HOUR])(
  'a whole visit made offline after a jump of %i ms keeps its trail in order',
  async (jumpMs) => {
    const { shop, phone, network, taskId, travel } = await startWorkday();
    network.set(FATES.offline);
    phone.skewMs = jumpMs;
    await phone.tapThrough(taskId, 'accepted', 'en_route');
    await travel(100);
    await phone.tapThrough(taskId, 'on_site', 'completed');
    await phone.reconnect();

    const trail = await shop.trail(taskId);
    expect(trail.map(({ lat }) => lat)).toEqual(trail.map(({ lat }) => lat).toSorted());
    expect(trail.map(({ timeUncertain }) => timeUncertain)).toEqual(Array(20).fill(true));
  },
);

test('a clock that jumps only as the network returns leaves the trail certain', async () => {
  const { shop, phone, network, time, taskId, travel } = await startWorkday();
  await phone.tapThrough(taskId, 'accepted', 'en_route');
  network.set(FATES.offline);
  const firstAt = time.now();
  await travel(100);
  phone.skewMs = HOUR;
  await phone.reconnect();
  await time.pass(MINUTE);

  const trail = await shop.trail(taskId);
  expect(trail.map(({ timeUncertain }) => timeUncertain)).toEqual(Array(20).fill(false));
  expect(errorOf(trail[0]!.at, firstAt)).toBeLessThan(SECOND);
});
