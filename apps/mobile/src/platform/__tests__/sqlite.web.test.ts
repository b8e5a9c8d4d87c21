import { SECOND } from '@dispatch/domain';

const mockOpen = jest.fn();
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: mockOpen }));

function open({ isSecureContext = true, isLockFree = true, isPrivate = false }) {
  jest.useFakeTimers();
  jest.resetModules();
  const request = async (_name: string, _options: object, hold: () => Promise<void>) =>
    isLockFree ? hold() : Promise.reject(new Error('TimeoutError'));
  Object.assign(window, { isSecureContext });
  const getDirectory = async () => (isPrivate ? Promise.reject(new Error('SecurityError')) : {});
  Object.assign(navigator, { locks: { request }, storage: { getDirectory } });
  Object.assign(AbortSignal, { timeout: () => undefined });
  return require('../sqlite').openSqlite('work.db');
}

test.each([
  ['needs_https', { isSecureContext: false }],
  ['private_tab', { isPrivate: true }],
  ['other_tab', { isLockFree: false }],
])(
  'a browser that cannot keep work says why (%s), without touching the file',
  async (problem, browser) => {
    mockOpen.mockClear();
    await expect(open(browser)).rejects.toMatchObject({ problem });
    expect(mockOpen).not.toHaveBeenCalled();
  },
);

test('an open that hangs ends in a failure, not an endless wait', async () => {
  mockOpen.mockReturnValue(new Promise(() => {}));
  const outcome = open({}).catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(30 * SECOND);
  expect(await outcome).toMatchObject({ problem: 'failed' });
});
