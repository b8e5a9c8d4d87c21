import { HOUR, MINUTE, SECOND, toInstant } from '@dispatch/domain';
import { describe, expect, test } from 'vitest';
import { errorAnswer, FATES, verdictAnswer } from '@dispatch/testing/phone/network';
import { startWorkday } from '@dispatch/testing/phone/workday';

describe('a tap', () => {
  test('shows at once with no network, and arrives later with its own time', async () => {
    const { shop, phone, network, time, taskId } = await startWorkday();
    network.set(FATES.offline);
    const tappedAt = toInstant(time.now());

    await phone.tap(taskId, 'accepted');
    expect(phone.shown(taskId)).toMatchObject({ status: 'accepted', sync: 'saved' });
    expect(phone.shown(taskId)!.events.at(-1)).toMatchObject({ isQueued: true, at: tappedAt });

    await time.pass(HOUR);
    expect(phone.state.isOffline).toBe(true);
    await phone.reconnect();
    expect((await shop.events(taskId)).at(-1)).toMatchObject({
      toStatus: 'accepted',
      at: tappedAt,
    });
    expect(phone.state).toMatchObject({ sync: 'synced', isOffline: false, lastError: null });
    expect(phone.shown(taskId)!.events).toEqual(await shop.events(taskId));
  });

  test('moves one step when it is doubled on a slow link', async () => {
    const { phone, network, time, taskId, timeline } = await startWorkday();
    network.set({ upMs: 3 * SECOND });

    const results = await Promise.all([
      phone.tap(taskId, 'accepted'),
      phone.tap(taskId, 'accepted'),
    ]);
    await time.pass(MINUTE);

    expect(results).toMatchObject([{ ok: true }, { code: 'already_moved' }]);
    expect(await timeline()).toEqual(['status accepted']);
  });

  test('cannot start a second visit until the first is paused, also offline', async () => {
    const { phone, network, taskId, secondTask, timeline } = await startWorkday();
    const otherId = await secondTask();
    network.set(FATES.offline);
    await phone.tapThrough(otherId, 'accepted');
    await phone.tapThrough(taskId, 'accepted', 'en_route');

    expect(await phone.tap(otherId, 'en_route')).toEqual({
      ok: false,
      code: 'visit_in_progress',
      message: 'Finish or pause your current visit first',
    });
    await phone.tapThrough(taskId, 'accepted');
    await phone.tapThrough(otherId, 'en_route');
    await phone.reconnect();

    expect(await timeline(otherId)).toEqual(['status accepted', 'status en_route']);
    expect(phone.state).toMatchObject({ visit: { id: otherId }, notices: [] });
  });

  test.each(['', 'Done', 'x'.repeat(5001), 'Nul \0 inside'])(
    'with a resolution note that the server would refuse is stopped on the phone (%#)',
    async (note) => {
      const { phone, taskId } = await startWorkday();
      await phone.tapThrough(taskId, 'accepted', 'en_route', 'on_site');

      expect(await phone.tap(taskId, 'completed', note)).toMatchObject({ code: 'invalid_request' });
      expect(phone.state).toMatchObject({ steps: [], visit: { status: 'on_site' } });
    },
  );

  test('never looks saved when the disk is full, and works again once there is room', async () => {
    const { phone, time, taskId, timeline } = await startWorkday();
    const { raw } = phone.disk;
    raw.pragma(`max_page_count = ${raw.pragma('page_count', { simple: true })}`);
    const reason = 'Too far away. '.repeat(350);

    expect(await phone.tap(taskId, 'unassigned', reason)).toMatchObject({ code: 'not_saved' });
    await time.pass(MINUTE);
    expect(phone.shown(taskId)).toMatchObject({ status: 'assigned', sync: 'synced' });
    expect(await timeline()).toEqual([]);

    raw.pragma('max_page_count = 10000');
    expect(await phone.tap(taskId, 'unassigned', reason)).toEqual({ ok: true });
  });

  test('redraws only its own task, and an unchanged poll redraws none', async () => {
    const { phone, time, taskId, secondTask } = await startWorkday();
    const otherId = await secondTask();
    await phone.refresh();
    const { tasks } = phone.state;
    await phone.refresh();
    expect(phone.state.tasks).toBe(tasks);

    const other = phone.shown(otherId);
    await phone.tap(taskId, 'accepted');
    await time.pass(SECOND);
    await phone.refresh();
    expect(phone.shown(otherId)).toBe(other);
  });
});

describe('a step that gets no verdict', () => {
  test('whose reply was lost makes one event, one push and no conflict', async () => {
    const { shop, phone, network, time, taskId, timeline } = await startWorkday();
    await phone.tapThrough(taskId, 'accepted', 'en_route', 'on_site');
    network.spoil('/transition', FATES.lostReply);
    await phone.tapThrough(taskId, 'completed');
    await time.pass(MINUTE);

    expect(network.sent('/transition')).toHaveLength(5);
    expect((await timeline()).slice(3)).toEqual(['status completed']);
    const { notifications } = await shop.admin.call('listNotifications');
    expect(notifications.filter(({ kind }) => kind === 'completed')).toHaveLength(1);
    expect(phone.state).toMatchObject({ sync: 'synced', notices: [] });
  });

  test('is "Not synced" from the fifth failure, and then syncs with no tap', async () => {
    const { phone, network, time, taskId, timeline } = await startWorkday();
    network.spoil('/transition', FATES.unavailable, 8);
    const attemptsAtMark = new Map<string, number>();
    phone.app.work.store.subscribe(({ tasks: [task] }) => {
      if (!attemptsAtMark.has(task!.sync)) {
        attemptsAtMark.set(task!.sync, network.sent('/transition').length);
      }
    });

    await phone.tap(taskId, 'accepted');
    await time.pass(3 * MINUTE);

    expect(Object.fromEntries(attemptsAtMark)).toEqual({ saved: 0, not_synced: 5, synced: 9 });
    expect(await timeline()).toEqual(['status accepted']);
  });

  test.each([
    ['a hanging request', FATES.lostRequest],
    ["a portal's page", FATES.portal],
    ["a portal's 401", { answer: { status: 401, data: 'Unauthorized' } }],
    ["a proxy's 404", { answer: { status: 404, data: '<html>No such site</html>' } }],
    ['JSON of another shape', { answer: { status: 200, data: '{"ok":true}' } }],
    ["a gateway's JSON 404", errorAnswer(404, 'not_found')],
    ["a gateway's JSON 400", errorAnswer(400, 'bad_request')],
    ["a gateway's JSON 401", errorAnswer(401, 'no_api_key')],
    ["a gateway's JSON 409", errorAnswer(409, 'version_conflict')],
    ['a redirect', { answer: { status: 301, data: '' } }],
    ['a redirect that turns the POST into a GET', FATES.redirected],
    ['a 408', errorAnswer(408, 'timeout')],
    ['a 413', errorAnswer(413, 'too_large')],
    ['a 429', errorAnswer(429, 'rate_limited')],
    ['a 500', errorAnswer(500, 'internal')],
  ])('is kept through %s, and sent with no reconnect event', async (_, fate) => {
    const { phone, network, time, taskId, timeline } = await startWorkday();
    network.set(fate);
    await phone.tap(taskId, 'accepted');
    await time.pass(10 * MINUTE);
    expect(phone.state).toMatchObject({ sync: 'not_synced', steps: [{ taskId }], notices: [] });
    expect(phone.authLoss).toBeNull();
    expect(phone.clock.now()).toBe(time.now());

    network.set(FATES.delivered);
    await time.pass(41 * SECOND);
    expect(await timeline()).toEqual(['status accepted']);
  });

  test('is retried ever more slowly, at uneven times, but at least every 30 s', async () => {
    const { phone, network, time, taskId } = await startWorkday();
    network.set(FATES.offline);
    await phone.tap(taskId, 'accepted');
    await time.pass(10 * MINUTE);

    const times = network.sent('/transition').map(({ sentAt }) => sentAt);
    const waits = times.slice(1).map((at, index) => at - times[index]!);
    expect(waits[0]).toBeLessThanOrEqual(SECOND);
    expect(Math.min(...waits.slice(5))).toBeGreaterThanOrEqual(15 * SECOND);
    expect(Math.max(...waits)).toBeLessThanOrEqual(30 * SECOND);
    expect(new Set(waits.slice(5)).size).toBeGreaterThan(1);
  });

  test('waits as long as a busy server asks, also across a restart', async () => {
    const { phone, network, time, taskId, timeline } = await startWorkday();
    network.spoil('/transition', errorAnswer(429, 'rate_limited', { 'retry-after': '50' }));
    await phone.tapThrough(taskId, 'accepted');
    await phone.start();

    await time.pass(48 * SECOND);
    expect(await timeline()).toEqual([]);
    await time.pass(2 * SECOND);
    expect(await timeline()).toEqual(['status accepted']);
  });

  test.each(['a reconnect', 'the next tap', 'a refresh that gets through'])(
    'is sent at once after %s',
    async (event) => {
      const { phone, network, time, taskId, timeline } = await startWorkday();
      network.set(FATES.offline);
      await phone.tap(taskId, 'accepted');
      while (network.sent('/transition').length < 7) await time.pass(SECOND);

      network.set(FATES.delivered);
      if (event === 'a reconnect') void phone.app.work.retryNow();
      else if (event === 'the next tap') void phone.app.work.addNote(taskId, 'Bring needles');
      else void phone.app.work.refresh();
      await time.pass(200);
      expect(await timeline()).toContain('status accepted');
    },
  );

  test('does not wait out a request that hangs on the network from before a reconnect', async () => {
    const { phone, network, time, taskId, timeline } = await startWorkday();
    network.set(FATES.lostRequest);
    await phone.tap(taskId, 'accepted');
    await time.pass(3 * SECOND);

    const reconnectedAt = time.now();
    await phone.reconnect();
    expect(time.now() - reconnectedAt).toBeLessThan(SECOND);
    expect(await timeline()).toEqual(['status accepted']);
  });

  test('gets through a slow link that reports a reconnect every few seconds', async () => {
    const { phone, network, time, taskId, timeline } = await startWorkday();
    network.set({ upMs: 2 * SECOND, downMs: 2 * SECOND });
    await phone.tap(taskId, 'accepted');
    await phone.tap(taskId, 'en_route');
    for (let count = 0; count < 12; count += 1) {
      await time.pass(3 * SECOND);
      void phone.app.work.retryNow();
    }
    expect(phone.state.steps).toEqual([]);
    expect(await timeline()).toEqual(['status accepted', 'status en_route']);
  });

  test('is not retried in a tight loop while its reply cannot be stored', async () => {
    const { phone, network, time, taskId, timeline } = await startWorkday();
    await phone.tap(taskId, 'accepted');
    phone.beforeWrite = () => {
      throw new Error('disk I/O error');
    };
    await time.pass(MINUTE);
    expect(network.sent('/transition').length).toBeLessThan(10);
    expect(phone.state.lastError).toBe('storage');

    phone.beforeWrite = () => undefined;
    await time.pass(MINUTE);
    expect(await timeline()).toEqual(['status accepted']);
    expect(phone.state.sync).toBe('synced');
  });
});

test('a step that the server will never take is set aside while the rest go on, and can be sent again', async () => {
  const { shop, phone, network, time, taskId, timeline } = await startWorkday();
  const writtenAt = toInstant(time.now());
  network.fate = (request) => (request.path.endsWith('/notes') ? verdictAnswer(request) : {});
  await phone.app.work.addNote(taskId, 'Needs a new belt');
  await phone.tap(taskId, 'accepted');
  await time.pass(SECOND);

  expect(await timeline()).toEqual(['status accepted']);
  expect(phone.state.notices).toMatchObject([
    {
      kind: 'set_aside',
      cause: { code: 'invalid_request' },
      steps: [{ note: 'Needs a new belt' }],
    },
  ]);

  await phone.start();
  network.set(FATES.delivered);
  await phone.app.work.sendAgain(phone.state.notices[0]!.id);
  await time.pass(SECOND);
  expect((await shop.events(taskId)).at(-1)).toMatchObject({
    note: 'Needs a new belt',
    at: writtenAt,
  });
  expect(phone.state).toMatchObject({ notices: [], sync: 'synced' });
});
