import { MINUTE, SECOND } from '@dispatch/domain';
import { describe, expect, test } from 'vitest';
import { FATES } from '@dispatch/testing/phone/network';
import { startWorkday } from '@dispatch/testing/phone/workday';

const CHANGED = { code: 'version_conflict' };

describe('when the admin only edited details', () => {
  test.each(['the refused step', 'a refresh'])(
    'the progress stays, and %s tells what changed',
    async (source) => {
      const { shop, phone, network, taskId, timeline } = await startWorkday();
      network.set(FATES.offline);
      await phone.tapThrough(taskId, 'accepted', 'en_route');
      await shop.edit(taskId, { priority: 'low' });
      await shop.edit(taskId, { priority: 'urgent' });
      if (source === 'a refresh') {
        network.spoil('/transition', FATES.offline, Infinity);
        await phone.refresh();
      }
      await phone.reconnect();

      expect(await timeline()).toEqual(['edit', 'edit', 'status accepted', 'status en_route']);
      expect(phone.state.notices).toMatchObject([
        {
          kind: 'edited',
          cause: CHANGED,
          changes: [{ field: 'priority', from: 'normal', to: 'urgent' }],
        },
      ]);
    },
  );

  test('a technician on the way is told of a new address', async () => {
    const { shop, phone, taskId } = await startWorkday();
    await phone.tapThrough(taskId, 'accepted', 'en_route');
    const id = phone.shown(taskId)!.customerId;
    await shop.admin.call('editCustomer', { id, body: { addressText: '9 Quay Road' } });
    await phone.refresh();

    expect(phone.state.notices).toMatchObject([
      { changes: [{ field: 'address', to: '9 Quay Road' }] },
    ]);
  });

  test('a phone in a pocket learns of a new address from its next upload', async () => {
    const { shop, phone, taskId, travel } = await startWorkday();
    await phone.tapThrough(taskId, 'accepted', 'en_route');
    await travel(15);
    const id = phone.shown(taskId)!.customerId;
    await shop.admin.call('editCustomer', { id, body: { addressText: '9 Quay Road' } });
    await travel(15, { fromM: 1225 });

    expect(phone.state.notices).toMatchObject([{ changes: [{ to: '9 Quay Road' }] }]);
  });

  test('an offer that is not yet answered just shows its new details', async () => {
    const { shop, phone, taskId } = await startWorkday();
    await shop.edit(taskId, { title: 'Broken needle bar' });
    await phone.refresh();

    expect(phone.state).toMatchObject({ tasks: [{ title: 'Broken needle bar' }], notices: [] });
  });

  test("a note's reply does not carry later steps past a reassignment", async () => {
    const { shop, phone, network, taskId, technicianId, timeline } = await startWorkday();
    network.set(FATES.offline);
    await phone.app.work.addNote(taskId, 'Bring needles');
    await phone.tapThrough(taskId, 'accepted');
    await shop.edit(taskId, { technicianId: null });
    await shop.edit(taskId, { technicianId });
    await phone.reconnect();

    expect((await timeline()).slice(2)).toEqual(['note', 'refused accepted']);
  });
});

describe('when the admin took the task away', () => {
  test.each(['cancelled', 'unassigned'])(
    'a visit that becomes %s leaves a notice, with no step queued',
    async (status) => {
      const { shop, phone, taskId } = await startWorkday();
      await phone.tapThrough(taskId, 'accepted', 'en_route');
      await shop.edit(taskId, { priority: 'urgent' });
      await phone.refresh();
      await shop.move(shop.admin, taskId, status, 'Customer called');
      await phone.refresh();
      await phone.start();

      expect(phone.state.notices).toMatchObject([{ kind: 'withdrawn', taskId, cause: CHANGED }]);
    },
  );

  test('a note on a task that has just gone still reaches the admin', async () => {
    const { shop, phone, taskId, timeline } = await startWorkday();
    await phone.tapThrough(taskId, 'accepted');
    await shop.edit(taskId, { technicianId: null });
    await phone.refresh();

    expect(await phone.app.work.addNote(taskId, 'Already repaired')).toEqual({ ok: true });
    await phone.reconnect();
    expect((await timeline()).at(-1)).toMatch(/^refused/);
    expect(phone.state.notices).toMatchObject([
      { kind: 'refused', steps: [{ note: 'Already repaired' }] },
    ]);
  });

  test('all offline work is reported on both sides, until dismissed', async () => {
    const { shop, phone, network, taskId, timeline } = await startWorkday();
    await phone.tapThrough(taskId, 'accepted');
    network.set(FATES.offline);
    await shop.cancel(taskId);
    await phone.tapThrough(taskId, 'en_route', 'on_site', 'completed');
    await phone.reconnect();
    await phone.start();

    expect((await timeline()).slice(2)).toEqual([
      'refused en_route',
      'refused on_site',
      'refused completed',
    ]);
    expect(phone.shown(taskId)).toMatchObject({ status: 'cancelled', sync: 'synced' });
    expect(phone.shown(taskId)!.events).toHaveLength(6);
    expect(phone.state.notices).toMatchObject([
      { kind: 'refused', cause: CHANGED, steps: [{}, {}, { note: 'Retimed the hook' }] },
    ]);

    await phone.app.work.dismissNotices([phone.state.notices[0]!.id]);
    await phone.start();
    expect(phone.state.notices).toEqual([]);
  });

  test("a former holder's note is kept for the admin, and the task leaves the phone", async () => {
    const { shop, phone, network, taskId, timeline } = await startWorkday();
    network.set(FATES.offline);
    await phone.app.work.addNote(taskId, 'Gate code 1234');
    await shop.edit(taskId, { technicianId: (await shop.hire('Technician B')).user.id });
    await phone.reconnect();

    expect(await timeline()).toEqual(['status assigned', 'refused']);
    expect(phone.state).toMatchObject({
      tasks: [],
      notices: [{ kind: 'refused', steps: [{ note: 'Gate code 1234' }] }],
    });
  });

  test('and gave it back, old steps are not drawn and a new tap stands on its own', async () => {
    const { shop, phone, network, taskId, technicianId, timeline } = await startWorkday();
    network.spoil('/transition', FATES.unavailable, Infinity);
    await phone.tapThrough(taskId, 'accepted', 'en_route');
    await shop.edit(taskId, { technicianId: (await shop.hire('Technician B')).user.id });
    await shop.edit(taskId, { technicianId });
    await phone.refresh();
    expect(phone.shown(taskId)!.status).toBe('assigned');

    await phone.tapThrough(taskId, 'accepted');
    await phone.reconnect();
    expect((await timeline()).slice(2)).toEqual([
      'refused accepted',
      'refused en_route',
      'status accepted',
    ]);
  });
});

describe('a refresh', () => {
  test.each([8, 15])('that takes %i s never brings back a declined task', async (seconds) => {
    const { phone, network, time, taskId } = await startWorkday();
    network.spoil('/me/work', { downMs: seconds * SECOND });
    void phone.app.work.refresh();
    await time.pass(SECOND);
    await phone.tap(taskId, 'unassigned', 'Out of area');
    const counts = new Set([phone.state.tasks.length]);
    phone.app.work.store.subscribe(({ tasks }) => counts.add(tasks.length));
    await time.pass(MINUTE);

    expect([...counts]).toEqual([0]);
    expect(phone.state.steps).toEqual([]);
  });

  test('that already holds a step whose reply was lost draws it once', async () => {
    const { phone, network, time, taskId, timeline } = await startWorkday();
    network.spoil('/transition', FATES.lostReply, Infinity);
    await phone.tapThrough(taskId, 'accepted', 'en_route');
    await phone.refresh();
    expect(phone.shown(taskId)!.events.map(({ isQueued }) => !!isQueued)).toEqual([
      false,
      false,
      true,
    ]);

    await phone.tapThrough(taskId, 'on_site');
    network.set(FATES.delivered);
    await time.pass(MINUTE);
    expect(await timeline()).toEqual(['status accepted', 'status en_route', 'status on_site']);
  });

  test('tells the admin that a cancellation reached the phone, once it is stored', async () => {
    const { shop, phone, taskId } = await startWorkday();
    await shop.cancel(taskId);
    phone.beforeWrite = () => {
      throw new Error('database or disk is full');
    };
    await phone.refresh();
    expect((await shop.task(taskId)).seenAt).toBeNull();

    phone.beforeWrite = () => undefined;
    await phone.refresh();
    expect((await shop.task(taskId)).seenAt).not.toBeNull();
  });

  test('brings recent history, and older history when asked', async () => {
    const { shop, phone, technicianId } = await startWorkday();
    for (let count = 0; count < 25; count++) {
      await shop.cancel(await shop.addTask(technicianId));
    }
    await phone.refresh();
    expect([phone.state.tasks.length, phone.state.hasOlderHistory]).toEqual([21, true]);

    await shop.time.until(phone.app.work.loadOlderHistory());
    expect([phone.state.tasks.length, phone.state.hasOlderHistory]).toEqual([26, false]);
  });
});

test("a visit started on another phone refuses this one's with the server's message", async () => {
  const { shop, phone, taskId, secondTask } = await startWorkday();
  const otherId = await secondTask();
  await phone.tapThrough(taskId, 'accepted');
  await phone.tapThrough(otherId, 'accepted');
  const otherPhone = shop.apiFor(phone.account.token);
  await otherPhone.call('transition', { id: otherId, body: { toStatus: 'en_route' } });
  await phone.tapThrough(taskId, 'en_route');

  expect(phone.state).toMatchObject({
    visit: { id: otherId },
    notices: [{ taskId, cause: { code: 'visit_in_progress' } }],
  });
});
