import { MINUTE, SECOND } from '@dispatch/domain';
import { describe, expect, test } from 'vitest';
import { errorAnswer, FATES, type Request } from '@dispatch/testing/phone/network';
import { startWorkday } from '@dispatch/testing/phone/workday';
import { createApi, createServerClock } from '../index';

const isNote = ({ path }: Request) => path.endsWith('/notes');

describe('a note that a filter blocks', () => {
  test.each([
    ['an HTML 403', FATES.filtered],
    ['a dropped connection', FATES.offline],
    ['silence', FATES.lostRequest],
  ])("with %s holds up its own task's steps, and no other's", async (_, fate) => {
    const { phone, network, time, taskId, secondTask, timeline } = await startWorkday();
    const otherId = await secondTask();
    network.fate = (request) => (isNote(request) ? fate : {});
    await phone.app.work.addNote(taskId, 'Select from the table');
    await phone.tapThrough(taskId, 'accepted');
    await phone.tapThrough(otherId, 'accepted', 'en_route', 'on_site', 'completed');
    await time.pass(3 * MINUTE);

    expect(await timeline()).toEqual([]);
    expect(await timeline(otherId)).toHaveLength(4);
    expect([phone.shown(taskId)!.sync, phone.shown(otherId)!.sync]).toEqual([
      'not_synced',
      'synced',
    ]);

    network.set(FATES.delivered);
    await time.pass(MINUTE);
    expect(await timeline()).toEqual(['note', 'status accepted']);
  });

  test('does not stop the positions, and holds the next visit until it is set aside', async () => {
    const { shop, phone, network, time, taskId, secondTask, timeline, travel } =
      await startWorkday();
    const otherId = await secondTask();
    await phone.tapThrough(taskId, 'accepted', 'en_route');
    network.fate = (request) => (isNote(request) ? FATES.filtered : {});
    await phone.app.work.addNote(taskId, 'Select from the table');
    await travel(60);
    expect((await shop.trail(taskId)).length).toBeGreaterThanOrEqual(10);
    expect(network.sent('/notes').length).toBeLessThan(10);

    await phone.tapThrough(taskId, 'on_site', 'completed');
    await phone.tapThrough(otherId, 'accepted', 'en_route');
    await time.pass(MINUTE);
    expect(await timeline(otherId)).toEqual(['status accepted']);
    expect(phone.state).toMatchObject({
      isOffline: false,
      blocked: { [taskId]: expect.any(String) },
    });

    await phone.app.work.setAside(phone.state.steps[0]!.id);
    await time.pass(SECOND);
    expect(await timeline(otherId)).toEqual(['status accepted', 'status en_route']);
    expect(phone.state).toMatchObject({
      sync: 'synced',
      notices: [{ kind: 'set_aside', steps: [{ note: 'Select from the table' }] }],
    });
  });
});

test.each([
  ['unreachable', FATES.offline],
  ['timeout', FATES.lostRequest],
  ['server_down', FATES.unavailable],
  ['server_down', { answer: { status: 502, data: '<html>Bad gateway</html>' } }],
  ['busy', errorAnswer(429, 'rate_limited')],
  ['redirected', { answer: { status: 301, data: '' } }],
  ['not_the_api', errorAnswer(404, 'not_found')],
])('the sender says why it waits: %s (%#)', async (reason, fate) => {
  const { phone, network, time, taskId } = await startWorkday();
  const phases: unknown[] = [];
  phone.app.work.senderState.subscribe((state) =>
    phases.push(state.phase === 'waiting' ? state.problem?.reason : state.phase),
  );
  network.spoil('/transition', fate);
  await phone.tap(taskId, 'accepted');
  await time.pass(MINUTE);

  expect(phases).toEqual(['sending', reason, 'sending', 'idle']);
});

test('a redirect that the platform followed, dropping the token, ends no sign-in', async () => {
  let isSignedOut = false;
  const api = createApi({
    serverUrl: 'https://old.example.com',
    clock: createServerClock(),
    onAuthLost: () => (isSignedOut = true),
    adapter: async (config) => ({
      ...{ config, status: 401, statusText: '', headers: {} },
      data: { code: 'unauthenticated', message: 'Sign in to continue' },
      request: { responseURL: 'https://new.example.com/me' },
    }),
  });
  await expect(api.call('me')).rejects.toMatchObject({ reason: 'redirected' });
  expect(isSignedOut).toBe(false);
});

describe('on a slow link', () => {
  test('a reply that is still arriving is not timed out', async () => {
    const { shop, phone, network, technicianId } = await startWorkday();
    await shop.addTask(technicianId);
    network.spoil('/me/work', { transferMs: 2 * MINUTE });
    await phone.refresh();

    expect(phone.state.tasks).toHaveLength(2);
  });

  test('a file that is still being sent is not timed out', async () => {
    const { network, time } = await startWorkday();
    const api = createApi({
      serverUrl: 'http://shop.test',
      clock: createServerClock(time),
      adapter: network.adapter,
    });
    network.set({
      upMs: 3 * MINUTE,
      answer: { status: 403, data: { code: 'forbidden', message: 'No' } },
    });
    const sending = api
      .call('importCustomers', { body: new Uint8Array(1) })
      .catch((error) => error);
    await time.pass(4 * MINUTE);
    expect(await sending).toMatchObject({ status: 403 });
  });

  test('a tap does not wait behind a refresh, which is then made again', async () => {
    const { shop, phone, network, time, taskId, technicianId, timeline } = await startWorkday();
    await shop.addTask(technicianId);
    network.spoil('/me/work', { transferMs: MINUTE });
    const refreshing = phone.app.work.refresh();
    await time.pass(SECOND);
    await phone.tap(taskId, 'accepted');
    await time.pass(100);
    expect(await timeline()).toEqual(['status accepted']);

    await time.until(refreshing);
    expect(phone.state.tasks).toHaveLength(2);
  });

  test('only the task that changed is fetched, and one that has gone is dropped', async () => {
    const { shop, phone, network, taskId, secondTask } = await startWorkday();
    const [, goneId] = [await secondTask(), await secondTask()];
    await phone.refresh();
    await shop.admin.call('addNote', { id: taskId, body: { note: 'Ring first' } });
    await shop.edit(goneId, { technicianId: null });
    await phone.start();
    await phone.refresh();

    const reply = JSON.parse(String(network.sent('/me/work').at(-1)!.answer!.data));
    expect(reply.changed).toMatchObject([{ task: { id: taskId } }]);
    expect(phone.state.tasks).toHaveLength(2);
    expect(phone.shown(goneId)).toBeUndefined();
  });

  test('a server that has forgotten what the phone holds is told, and still sends only the change', async () => {
    const { shop, phone, network, taskId, secondTask } = await startWorkday();
    await secondTask();
    await phone.refresh();
    const { adapter } = network;
    network.adapter = (config) =>
      adapter({ ...config, data: config.data.replace('"listId":"', '"listId":"x') });
    await shop.edit(taskId, { title: 'Loose belt' });
    await phone.refresh();

    const replies = network.sent('/me/work').map(({ answer }) => JSON.parse(String(answer!.data)));
    expect(replies.slice(-2)).toMatchObject([
      { listId: null },
      { changed: [{ task: { id: taskId } }] },
    ]);
    expect(phone.state.tasks.map(({ title }) => title)).toEqual(['Yearly service', 'Loose belt']);
  });

  test("Android's timeout, which looks like any network error, counts as a timeout", async () => {
    const { time } = await startWorkday();
    // In the background, Android runs none of the app's timers.
    const clock = createServerClock({ now: time.now, after: () => () => undefined });
    const failAfter = (ms: (timeout: number) => number) =>
      createApi({
        serverUrl: '',
        clock,
        adapter: ({ timeout = 0 }) =>
          new Promise((_, reject) =>
            time.after(ms(timeout), () => reject(new Error('Network Error'))),
          ),
      }).call('sendPings', { body: { pings: [] } });

    await expect(time.until(failAfter((timeout) => timeout))).rejects.toMatchObject({
      reason: 'timeout',
    });
    await expect(time.until(failAfter(() => SECOND))).rejects.toMatchObject({
      reason: 'unreachable',
    });
  });
});
