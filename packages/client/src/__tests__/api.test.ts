import { HOUR, MINUTE, type Notification, SECOND, type Topic, topicSchema } from '@dispatch/domain';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { ApiError, createApi, createPushGateway, createServerClock, watchChanges } from '../index';
import { FATES } from '@dispatch/testing/phone/network';
import { startWorkday } from '@dispatch/testing/phone/workday';

async function connect({ overHttp = false, skewMs = 0 } = {}) {
  const day = await startWorkday({ listen: overHttp });
  const clock = createServerClock({ now: () => day.time.now() + skewMs, after: day.time.after });
  const onAuthLost = vi.fn();
  const api = createApi({
    serverUrl: overHttp ? day.shop.server.url! : '',
    adapter: overHttp ? undefined : day.network.adapter,
    getToken: () => day.phone.account.token,
    clock,
    onAuthLost,
  });
  return { ...day, api, clock, onAuthLost };
}

describe('the API client', () => {
  test('gets an unchanged reply as a 304, and returns the same object', async () => {
    const { api, shop, taskId } = await connect({ overHttp: true });
    const first = await api.call('getTask', { id: taskId });
    expect(await api.call('getTask', { id: taskId })).toBe(first);

    await shop.edit(taskId, { title: 'Loose belt' });
    expect(await api.call('getTask', { id: taskId })).toMatchObject({ title: 'Loose belt' });
  });

  test('names the bad fields of a refused request', async () => {
    const { api, taskId } = await connect({ overHttp: true });
    const error = await api.call('addNote', { id: taskId, body: { note: ' ' } }).catch((e) => e);

    expect(error).toBeInstanceOf(ApiError);
    expect(error).toMatchObject({ status: 400, fields: { note: 'Write a note' } });
  });

  test('keeps an odd id inside its own path', async () => {
    const { api } = await connect({ overHttp: true });
    await expect(api.call('getTask', { id: '../me' })).rejects.toBeInstanceOf(ApiError);
  });

  test('ends the sign-in for a dead token, and not for a mistyped password', async () => {
    const { api, onAuthLost } = await connect({ overHttp: true });
    const body = { currentPassword: 'mistyped', newPassword: 'another password' };
    await expect(api.call('changePassword', { body })).rejects.toBeInstanceOf(ApiError);
    expect(onAuthLost).not.toHaveBeenCalled();

    await api.call('signOut');
    await expect(api.call('me')).rejects.toMatchObject({ status: 401 });
    expect(onAuthLost).toHaveBeenCalledExactlyOnceWith('expired');
  });

  test("learns the server's time, and ignores what a slow trip cannot resolve", async () => {
    const { api, clock, network, time } = await connect({ skewMs: 3 * HOUR });
    await time.until(api.call('me'));
    const error = clock.now() - time.now();
    expect(Math.abs(error)).toBeLessThan(SECOND);

    network.set({ downMs: 9 * SECOND });
    await time.until(api.call('me'));
    expect(clock.now() - time.now()).toBe(error);
  });
});

describe('the long poll', () => {
  test('wakes the app for a new task, and goes on waiting', async () => {
    const { api, clock, shop, technicianId } = await connect({ overHttp: true });
    let wake: (topics: Topic[]) => void;
    const nextChange = () => new Promise<Topic[]>((resolve) => (wake = resolve));
    onTestFinished(watchChanges({ api, clock, onChange: (topics) => wake(topics) }));
    expect(await nextChange()).toContain('tasks');

    const { id: customerId } = await shop.addCustomer();
    for (let round = 0; round < 2; round++) {
      const [topics] = await Promise.all([
        nextChange(),
        shop.addTask(technicianId, { customerId }),
      ]);
      expect(topics).toContain('tasks');
    }
  });

  test('takes everything as changed after the server was out of reach', async () => {
    const { clock, time } = await connect();
    const unchanged = { cursor: '1', topics: [] };
    const call = vi
      .fn(() => new Promise(() => {}))
      .mockResolvedValueOnce(unchanged)
      .mockResolvedValueOnce(unchanged)
      .mockRejectedValueOnce(new Error('Connection refused'))
      .mockResolvedValueOnce(unchanged);
    const onChange = vi.fn();
    onTestFinished(watchChanges({ api: { call } as never, clock, onChange }));
    await time.pass(MINUTE);
    expect(onChange.mock.calls).toEqual([[topicSchema.options], [topicSchema.options]]);
  });

  test('backs off while the network is down, and asks no more once stopped', async () => {
    const { api, clock, network, time } = await connect();
    network.set(FATES.offline);
    const stop = watchChanges({ api, clock, onChange: vi.fn() });
    await time.pass(60 * SECOND);
    const attempts = network.sent('/changes').length;
    expect(attempts).toBeGreaterThan(4);
    expect(attempts).toBeLessThan(10);

    stop();
    await time.pass(HOUR);
    expect(network.sent('/changes')).toHaveLength(attempts);
  });
});

describe('pushes', () => {
  test('arrive once each and in order, across restarts and failures, but no old ones', async () => {
    const { api, shop, network, time, taskId, technicianId } = await connect();
    let stored: string | null = null;
    const memory = {
      read: async () => stored,
      write: async (text: string) => void (stored = text),
    };
    const received: Notification[] = [];
    const checkAfterRestart = () => {
      const gateway = createPushGateway({ api, deviceId: 'device-1', memory });
      gateway.onMessage((message) => received.push(message));
      return time.until(Promise.all([gateway.check(), gateway.check()]));
    };

    await checkAfterRestart();
    await shop.cancel(taskId);
    await shop.addTask(technicianId);
    network.spoil('/notifications', FATES.portal);
    for (let round = 0; round < 3; round++) await checkAfterRestart();

    expect(received.map(({ kind }) => kind)).toEqual(['cancelled', 'assigned']);
  });

  test("are registered under the device's own id", async () => {
    const { api } = await connect({ overHttp: true });
    const memory = { read: vi.fn(), write: vi.fn() };
    await createPushGateway({ api, deviceId: 'device-1', memory }).registerToken();

    expect(await api.call('me')).toMatchObject({ pushToken: 'device-1' });
  });
});
