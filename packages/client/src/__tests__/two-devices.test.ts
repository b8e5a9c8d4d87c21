import { HOUR, MINUTE, toInstant } from '@dispatch/domain';
import { describe, expect, test } from 'vitest';
import { FATES } from '@dispatch/testing/phone/network';
import { startWorkday } from '@dispatch/testing/phone/workday';

const WHOLE_JOB = ['accepted', 'en_route', 'on_site', 'completed'] as const;

describe("a technician's own step from another device", () => {
  test('is no conflict: the job is done on a phone that missed the Accept on a tablet', async () => {
    const { shop, phone, network, taskId, secondDevice, timeline, travel } = await startWorkday();
    await (await secondDevice()).tapThrough(taskId, 'accepted');
    network.set(FATES.offline);
    await phone.tapThrough(taskId, 'accepted', 'en_route');
    await travel(30);
    await phone.tapThrough(taskId, 'on_site', 'completed');
    await phone.reconnect();

    expect(await timeline()).toEqual(WHOLE_JOB.map((status) => `status ${status}`));
    expect(await shop.trail(taskId)).toHaveLength(6);
    expect(phone.state).toMatchObject({ sync: 'synced', notices: [] });
    expect(await shop.admin.inbox()).toEqual(['completed', 'accepted']);
  });

  test('is not blamed on the admin when a round is longer than the history', async () => {
    const { phone, secondTask, secondDevice } = await startWorkday();
    const round = [];
    for (let count = 0; count < 23; count++) round.push(await secondTask());
    for (const id of round) await phone.tapThrough(id, 'accepted');
    const tablet = await secondDevice();
    for (const id of round) await phone.tapThrough(id, 'en_route', 'on_site', 'completed');
    await tablet.refresh();
    await tablet.refresh();

    expect(tablet.state.notices).toEqual([]);
    expect(tablet.state.tasks).toHaveLength(21);
  });

  test('does not turn a late Accept into a pause', async () => {
    const { phone, network, taskId, secondDevice, timeline } = await startWorkday();
    await (await secondDevice()).tapThrough(taskId, 'accepted', 'en_route');
    network.spoil('/transition', FATES.unavailable, Infinity);
    await phone.tapThrough(taskId, 'accepted');
    await phone.refresh();
    expect(phone.shown(taskId)!.status).toBe('en_route');

    await phone.reconnect();
    expect(await timeline()).toEqual(['status accepted', 'status en_route']);
  });

  test('keeps the words of a second completion, once, even if the reply is lost', async () => {
    const { shop, phone, network, time, taskId, secondDevice } = await startWorkday();
    await phone.tapThrough(taskId, 'accepted', 'en_route', 'on_site');
    await (await secondDevice()).tapThrough(taskId, 'completed');
    let attempts = 0;
    network.fate = () => (++attempts === 2 ? FATES.lostReply : {});
    await phone.tap(taskId, 'completed', 'Also oiled the race');
    await time.pass(MINUTE);

    expect((await shop.events(taskId)).slice(4)).toMatchObject([
      { toStatus: 'completed', note: 'Retimed the hook' },
      { kind: 'note', note: 'Also oiled the race' },
    ]);
    expect(phone.state).toMatchObject({ sync: 'synced', notices: [] });
  });

  test('is no conflict when both decline, and is named as the cause when one accepts', async () => {
    const { phone, time, taskId, secondDevice, timeline } = await startWorkday();
    const [tablet, laptop] = [await secondDevice(), await secondDevice()];
    await tablet.tap(taskId, 'unassigned', 'Out of area');
    await time.pass(MINUTE);
    await laptop.tap(taskId, 'unassigned', 'Out of area');
    await phone.tapThrough(taskId, 'accepted');

    expect(await timeline()).toEqual(['status unassigned', 'refused accepted']);
    expect(laptop.state).toMatchObject({ steps: [], notices: [] });
    expect(phone.state.notices).toMatchObject([
      { cause: { values: { reason: 'declined_elsewhere' } } },
    ]);
  });
});

describe('a visit made offline, while another is open on the server', () => {
  test('is taken with its times and trail if it ended before that one began', async () => {
    const day = await startWorkday();
    const { shop, phone, network, time, taskId, technicianId } = day;
    const otherId = await day.secondTask();
    const tablet = await day.secondDevice();
    network.set(FATES.offline);
    await phone.tapThrough(taskId, 'accepted', 'en_route');
    await day.travel(30);
    await phone.tapThrough(taskId, 'on_site');
    const completedAt = toInstant(time.now());
    await phone.tapThrough(taskId, 'completed');
    await time.pass(HOUR);
    await tablet.tapThrough(otherId, 'accepted', 'en_route');
    await phone.reconnect();

    expect(await day.timeline()).toEqual(WHOLE_JOB.map((status) => `status ${status}`));
    expect(await shop.task(taskId)).toMatchObject({ completedAt });
    expect(await shop.trail(taskId)).toHaveLength(6);
    expect(await shop.liveRow(technicianId)).toMatchObject({ taskId: otherId });
    expect(phone.state).toMatchObject({ notices: [], visit: { id: otherId } });
  });

  test('is taken, and ends the other, if the two overlap', async () => {
    const day = await startWorkday();
    const { shop, phone, network, time, taskId } = day;
    const otherId = await day.secondTask();
    const tablet = await day.secondDevice();
    network.set(FATES.offline);
    await phone.tapThrough(taskId, 'accepted', 'en_route');
    await tablet.tapThrough(otherId, 'accepted', 'en_route');
    await time.pass(HOUR);
    await phone.tapThrough(taskId, 'on_site', 'completed');
    await phone.reconnect();

    expect(await day.timeline()).toEqual(WHOLE_JOB.map((status) => `status ${status}`));
    expect(await shop.task(otherId)).toMatchObject({ status: 'accepted' });
    expect(phone.state).toMatchObject({ notices: [], visit: null });
  });
});
