import { contactState, distanceM, HOUR, MINUTE, positionOf, SECOND } from '@dispatch/domain';
import { version } from 'uuid';
import { describe, expect, test } from 'vitest';
import { FATES } from '@dispatch/testing/phone/network';
import { northOfPin, startWorkday } from '@dispatch/testing/phone/workday';
import { UPLOAD_SPACING_MS } from '../sync/schedule';

async function startVisit() {
  const day = await startWorkday();
  await day.phone.tapThrough(day.taskId, 'accepted', 'en_route');
  return {
    ...day,
    row: async () => (await day.shop.liveRow(day.technicianId))!,
    inBackground: (metres: number) =>
      day.time.until(
        day.phone.app.tracker.recordInBackground([day.phone.fixAt(northOfPin(metres))]),
      ),
  };
}
type DayOnVisit = Awaited<ReturnType<typeof startVisit>>;

const gaps = (times: number[]) => times.slice(1).map((at, index) => at - times[index]!);

describe("the admin's dot", () => {
  test('appears as soon as the first fix is there', async () => {
    const { phone, time, row } = await startVisit();
    await phone.app.tracker.record([phone.fixAt(northOfPin(1000))]);
    await time.pass(100);
    expect(contactState(await row(), time.now())).toBe('live');
  });

  test('never turns grey while the technician stands still for 22 minutes', async () => {
    const { shop, time, taskId, travel, row } = await startVisit();
    for (let minute = 0; minute < 22; minute++) {
      await travel(60, { speed: 0 });
      expect(contactState(await row(), time.now())).toBe('live');
    }
    const times = (await shop.trail(taskId)).map(({ at }) => Date.parse(at));
    expect(Math.max(...gaps(times))).toBeLessThanOrEqual(30 * SECOND);
  });

  test('stays put when a parked phone reports one fix 10 km away, also from a cold start', async () => {
    const { shop, phone, taskId, travel } = await startVisit();
    await travel(25, { speed: 0 });
    await phone.start();
    await travel(5, { fromM: 11_000 });
    await phone.start();
    await travel(60, { speed: 0 });

    const trail = await shop.trail(taskId);
    expect(trail.length).toBeGreaterThan(2);
    expect(Math.max(...trail.map((point) => distanceM(point, northOfPin(1000))))).toBeLessThan(1);
  });

  test('does not appear for a first fix that is 20 minutes old', async () => {
    const { phone, time, row } = await startVisit();
    const timestamp = time.now() - 20 * MINUTE;
    await phone.app.tracker.record([{ ...northOfPin(900), timestamp }]);
    await time.pass(MINUTE);

    expect(await row()).toMatchObject({ lat: null, lastSeenAt: null });
    expect(phone.tracking.position).toBeNull();
  });

  test('says why it stopped: no fix, location off, or no contact', async () => {
    const { phone, network, time, travel, row } = await startVisit();
    const stateAfter = async (ms: number) => {
      await time.pass(ms);
      return contactState(await row(), time.now());
    };
    const allow = (permission: 'granted' | 'approximate' | 'denied') =>
      phone.app.tracker.setDeviceLocation({ permission, servicesEnabled: true });

    await travel(10);
    expect(await stateAfter(3 * MINUTE)).toBe('no_fix');
    await allow('denied');
    expect(await stateAfter(6 * SECOND)).toBe('location_off');
    await allow('approximate');
    expect(await stateAfter(6 * SECOND)).toBe('approximate');
    network.set(FATES.offline);
    expect(await stateAfter(6 * MINUTE)).toBe('no_contact');
    expect(await row()).toMatchObject({ stale: true });
    expect(phone.state).toMatchObject({ isOffline: true, sync: 'synced' });
  });

  test('says that positions are not arriving when only the uploads fail', async () => {
    const { phone, network, time, travel, row } = await startVisit();
    await travel(10);
    network.spoil('/pings', FATES.lostRequest, 1000);
    for (let round = 0; round < 6; round++) {
      await travel(30, { speed: 0, fromM: 1100 });
      await phone.refresh();
    }
    expect(contactState(await row(), time.now())).toBe('uploads_failing');
  });

  test('is approximate when a precise location is allowed but the fix is coarse', async () => {
    const { phone, time, row } = await startVisit();
    await phone.app.tracker.record([phone.fixAt(northOfPin(50), 3000)]);
    await time.pass(15 * SECOND);

    expect(contactState(await row(), time.now())).toBe('approximate');
    expect(phone.tracking.arrivalPromptTaskId).toBeNull();
  });
});

describe('uploads', () => {
  test('keep their spacing at any rate of fixes, and their ids sort by time', async () => {
    const { phone, network, time } = await startVisit();
    for (let second = 0; second < 60; second++) {
      await phone.app.tracker.record([phone.fixAt(northOfPin(1000 + 30 * second))]);
      await time.pass(SECOND);
    }
    const uploads = network.sent('/pings').slice(1);
    expect(new Set(gaps(uploads.map(({ sentAt }) => sentAt)))).toEqual(
      new Set([UPLOAD_SPACING_MS]),
    );
    const ids = uploads
      .flatMap(({ request }) => request.body!.pings as { id: string }[])
      .map(({ id }) => id);
    expect(ids).toEqual(ids.toSorted());
    expect(version(ids[0]!)).toBe(7);
  });

  test('do not keep the last pings waiting when tracking stops', async () => {
    const { shop, phone, time, taskId, row } = await startVisit();
    await phone.app.tracker.record([phone.fixAt(northOfPin(1000))]);
    await phone.app.tracker.setSharing(false);
    await time.pass(100);

    expect(await shop.trail(taskId)).toHaveLength(1);
    expect(await row()).toMatchObject({ location: 'off' });
  });

  test('store a batch once when its reply is lost', async () => {
    const { shop, phone, network, time, taskId, travel } = await startVisit();
    network.spoil('/pings', FATES.lostReply, 2);
    await travel(40);
    await time.pass(MINUTE);

    expect(await shop.trail(taskId)).toHaveLength(8);
    expect(phone.state.pingCount).toBe(0);
  });

  test('are not held up by an invalid ping, and nor is the completion behind it', async () => {
    const { shop, phone, network, taskId, travel } = await startVisit();
    network.set(FATES.offline);
    await travel(20);
    phone.disk.raw.exec(
      `UPDATE outbox SET payload = json_set(payload, '$.lat', 999)
       WHERE seq = (SELECT min(seq) FROM outbox)`,
    );
    await phone.tapThrough(taskId, 'on_site', 'completed');
    await phone.reconnect();

    expect(await shop.task(taskId)).toMatchObject({ status: 'completed' });
    expect(await shop.trail(taskId)).toHaveLength(3);
    expect(phone.state).toMatchObject({ pingCount: 0, sync: 'synced' });
  });

  async function queueBacklog(count: number) {
    const day = await startWorkday();
    const { phone, time } = day;
    day.network.set(FATES.offline);
    await phone.tapThrough(day.taskId, 'accepted', 'en_route');
    const first = time.now();
    await time.pass(count * 2 * SECOND);
    await phone.app.tracker.record(
      Array.from({ length: count }, (_, index) => ({
        ...northOfPin(1000 + 60 * index),
        timestamp: first + (index + 1) * 2 * SECOND,
      })),
    );
    return day;
  }

  test('make board and dot current within 5 s of reconnecting with 2,000 pings queued', async () => {
    const { shop, phone, network, time, taskId, technicianId } = await queueBacklog(2000);
    await phone.tapThrough(taskId, 'on_site');
    network.set({ upMs: 150, downMs: 100 });
    void phone.app.work.retryNow();
    await time.pass(5 * SECOND);

    const row = await shop.liveRow(technicianId);
    expect(row).toMatchObject({ status: 'on_site', stale: false });
    expect(distanceM(positionOf(row!)!, northOfPin(1000 + 60 * 1999))).toBeLessThan(1);
    expect(await shop.trail(taskId)).toHaveLength(2000);
  });

  test('shrink until they fit through a weak signal', async () => {
    const { shop, network, time, taskId } = await queueBacklog(300);
    const sizeOf = (body?: { pings?: unknown }) =>
      (body?.pings as unknown[] | undefined)?.length ?? 0;
    network.fate = ({ body }) => (sizeOf(body) > 40 ? FATES.lostRequest : FATES.delivered);
    await time.pass(5 * MINUTE);

    const sizes = network.sent('/pings').map(({ request }) => sizeOf(request.body));
    expect(sizes.slice(0, 4)).toEqual([200, 100, 50, 25]);
    expect(await shop.trail(taskId)).toHaveLength(300);
  });
});

describe('the background job', () => {
  test('stores and uploads from a cold start', async () => {
    const { shop, phone, time, taskId, inBackground } = await startVisit();
    phone.kill();
    await time.pass(10 * SECOND);
    await phone.start();

    expect(await inBackground(1000)).toBe(true);
    expect(await shop.trail(taskId)).toHaveLength(1);
  });

  test('returns in good time on a hanging network, with the ping kept', async () => {
    const { phone, network, time, inBackground } = await startVisit();
    network.set(FATES.lostRequest);
    await time.pass(5 * SECOND);
    const startedAt = time.now();

    expect(await inBackground(1000)).toBe(true);
    expect(time.now() - startedAt).toBeLessThanOrEqual(10 * SECOND);
    await phone.start();
    expect(phone.state.pingCount).toBe(1);
  });

  test('returns at once while the network is failing, and the pings arrive when it is back', async () => {
    const { shop, phone, network, time, taskId, inBackground } = await startVisit();
    network.set(FATES.lostRequest);
    await inBackground(1000);
    await time.pass(UPLOAD_SPACING_MS + 10 * SECOND);

    for (let job = 1; job <= 24; job++) {
      const startedAt = time.now();
      await inBackground(1000 + 60 * job);
      expect(time.now()).toBe(startedAt);
      await time.pass(5 * SECOND);
    }
    expect(phone.tracking.areUploadsFailing).toBe(true);
    network.set(FATES.delivered);
    await time.pass(MINUTE);
    expect(await shop.trail(taskId)).toHaveLength(25);
    expect(phone.tracking.areUploadsFailing).toBe(false);
  });

  test('learns of a cancellation from its upload, and stops', async () => {
    const { shop, phone, time, taskId, inBackground } = await startVisit();
    await time.pass(UPLOAD_SPACING_MS);
    const { inboxChecks } = phone;
    await shop.cancel(taskId);

    expect(await inBackground(1000)).toBe(false);
    expect(phone.inboxChecks).toBe(inboxChecks + 1);
    expect((await shop.task(taskId)).seenAt).not.toBeNull();
  });

  test.each<[string, (visit: DayOnVisit) => Promise<unknown>]>([
    ['completion', ({ phone, taskId }) => phone.tapThrough(taskId, 'on_site', 'completed')],
    ['a pause', ({ phone, taskId }) => phone.tapThrough(taskId, 'accepted')],
    ['cancellation', ({ shop, phone, taskId }) => shop.cancel(taskId).then(() => phone.refresh())],
    [
      'reassignment',
      ({ shop, phone, taskId }) =>
        shop.edit(taskId, { technicianId: null }).then(() => phone.refresh()),
    ],
    ['the toggle', ({ phone }) => phone.app.tracker.setSharing(false)],
    [
      "the phone's switch",
      ({ phone }) =>
        phone.app.tracker.setDeviceLocation({ permission: 'granted', servicesEnabled: false }),
    ],
  ])('records nothing after %s, also from a cold start', async (_, end) => {
    const visit = await startVisit();
    await end(visit);
    visit.network.set(FATES.offline);

    expect(await visit.inBackground(1000)).toBe(false);
    await visit.phone.start();
    expect(await visit.inBackground(1100)).toBe(false);
    expect(visit.phone.state.pingCount).toBe(0);
  });

  test('records nothing after sign-out, and says to stop', async () => {
    const { phone, inBackground } = await startVisit();
    await phone.app.close();

    expect(await inBackground(1000)).toBe(false);
    await phone.start();
    expect(phone.state.pingCount).toBe(0);
  });
});

test('a long stop at the edge of the radius asks "Arrived?" once, and changes no status', async () => {
  const { shop, phone, taskId, travel } = await startVisit();
  let prompts = 0;
  for (let round = 0; round < 20; round++) {
    await travel(15, { fromM: round % 2 ? 85 : 115, speed: 0 });
    if (phone.tracking.arrivalPromptTaskId === taskId) prompts += 1;
    if (phone.tracking.arrivalPromptTaskId) await phone.app.tracker.dismissArrivalPrompt();
    if (round === 10) await phone.start();
  }
  expect(prompts).toBe(1);
  expect(await shop.task(taskId)).toMatchObject({ status: 'en_route' });

  await phone.tapThrough(taskId, 'accepted', 'en_route');
  await travel(5, { fromM: 20 });
  expect(phone.tracking.arrivalPromptTaskId).toBe(taskId);
  await phone.tapThrough(taskId, 'on_site');
  expect(phone.tracking.arrivalPromptTaskId).toBeNull();
});

test('a step carries a position only during a visit, with sharing on and a recent fix', async () => {
  const { shop, phone, time, taskId, travel } = await startVisit();
  await travel(5);
  await phone.tapThrough(taskId, 'accepted', 'en_route');
  await travel(5);
  await time.pass(5 * MINUTE);
  await phone.tapThrough(taskId, 'on_site');
  await travel(5);
  await phone.app.tracker.setSharing(false);
  await phone.tapThrough(taskId, 'completed');

  const located = (await shop.events(taskId)).filter(({ lat }) => lat !== null);
  expect(located).toMatchObject([{ fromStatus: 'en_route', toStatus: 'accepted' }]);
});

test('a fix taken while sharing was off is not recorded when it is switched on', async () => {
  const { phone, time } = await startVisit();
  await phone.app.tracker.setSharing(false);
  const privateFix = phone.fixAt(northOfPin(3000));
  await time.pass(10 * SECOND);
  await phone.app.tracker.setSharing(true);
  await phone.app.tracker.record([privateFix]);

  expect(phone.tracking).toMatchObject({ shouldTrack: true, position: null });
});

test('"Arrived?" goes away when the technician drives on, and comes back with them', async () => {
  const { phone, taskId, travel } = await startVisit();
  await travel(5, { fromM: 20 });
  expect(phone.tracking.arrivalPromptTaskId).toBe(taskId);
  await travel(30, { fromM: 80 });
  expect(phone.tracking.arrivalPromptTaskId).toBeNull();
  await travel(30, { fromM: 400, speed: -15 });
  expect(phone.tracking.arrivalPromptTaskId).toBe(taskId);
});

describe('a forgotten visit', () => {
  test('asks "Still on this visit?" a kilometre from the site, also where the pin is off', async () => {
    const { phone, taskId, travel } = await startVisit();
    await phone.tapThrough(taskId, 'on_site');
    await travel(60, { fromM: 3000, speed: 0 });
    await travel(60, { fromM: 3000 });
    expect(phone.tracking.departurePromptTaskId).toBeNull();
    await travel(30, { fromM: 3900 });
    expect(phone.tracking.departurePromptTaskId).toBe(taskId);

    await phone.app.tracker.dismissDeparturePrompt();
    await travel(30, { fromM: 4350 });
    expect(phone.tracking.departurePromptTaskId).toBeNull();
    await travel(120, { fromM: 4800, speed: -15 });
    await travel(80, { fromM: 3000 });
    expect(phone.tracking.departurePromptTaskId).toBe(taskId);
  });

  test('is tracked for 12 hours, and again after Pause and Start travel', async () => {
    const { shop, phone, time, taskId, travel, row, inBackground } = await startVisit();
    await phone.tapThrough(taskId, 'on_site');
    phone.kill();
    await time.pass(12 * HOUR - MINUTE);
    await phone.start();
    await travel(120, { speed: 0 });

    expect(phone.tracking).toMatchObject({ shouldTrack: false, isPastLimit: true });
    expect(await inBackground(1000)).toBe(false);
    expect(await shop.trail(taskId)).toHaveLength(3);
    expect(contactState(await row(), time.now())).toBe('past_limit');

    await phone.tapThrough(taskId, 'accepted', 'en_route');
    await travel(20);
    expect(contactState(await row(), time.now())).toBe('live');
  });
});
