import { phone, quiet } from '../../../testing/phone';
import { runtime, takeCrashReports, withAcceptedTask } from '../../../testing/runtime';

jest.unmock('@sentry/react-native');

const send = jest.fn<Promise<object>, [string, { body: string }]>(async () => ({
  status: 200,
  headers: new Map(),
}));

beforeEach(() => {
  send.mockClear();
  Object.assign(globalThis, { fetch: send, __DEV__: false, __SENTRY__: undefined });
  // On any other engine the SDK replaces the global Promise.
  const HermesInternal = { hasPromise: () => true, enablePromiseRejectionTracker() {} };
  Object.assign(globalThis, { HermesInternal });
});

async function crash(message: string) {
  require('../crash-reports').reportCrash(new Error(message));
  await quiet();
  await jest.advanceTimersByTimeAsync(5000);
  takeCrashReports();
  const body = send.mock.lastCall?.[1].body;
  return body && JSON.parse(body.split('\n')[2]!);
}

test('with no Sentry address, nothing leaves', async () => {
  await withAcceptedTask();
  await crash('Broken');
  expect(send).not.toHaveBeenCalled();
});

test('a report holds the error and the user id, and nothing else about anyone', async () => {
  phone.buildSettings = { sentryDsn: 'https://key@sentry.example.com/1' };
  const { user } = await withAcceptedTask();
  const sentry = require('@sentry/react-native');
  sentry.addBreadcrumb({ message: 'GET /geocode?q=Market' });
  sentry.setContext('device', { name: 'Market van' });
  sentry.setUser({ id: 'other', email: user.email });

  const event = await crash('Could not open /app/invite#token=secret');
  expect(send).toHaveBeenCalledTimes(1);
  expect(send.mock.lastCall![0]).toMatch(/^https:\/\/sentry\.example\.com\/api\/1\/envelope/);
  expect(send.mock.lastCall![1].body).not.toMatch(/Market|secret|Technician A|a@example/);
  expect(Object.keys(event).sort().join(' ')).toBe(
    'environment event_id exception level platform sdk timestamp user',
  );
  expect(event.user).toEqual({ id: user.id });
  expect(event.sdk.settings).toEqual({ infer_ip: 'never' });
  expect(event.exception.values[0].value).toBe('Could not open /app/invite');
  expect(event.exception.values[0].stacktrace.frames).not.toEqual([]);

  await runtime().signOut();
  expect((await crash('After sign-out')).user).toBeUndefined();
});
