import { Person } from '@dispatch/testing/shop/person';
import { MINUTE, SECOND } from '@dispatch/domain';
import {
  killApp,
  pass,
  phone,
  quiet,
  reboot,
  runBackgroundPoll,
  setAppState,
  setOnline,
} from '../../../testing/phone';
import {
  onVisit,
  openApp,
  runtime,
  session,
  sessionState,
  signIn,
  step,
  takeCrashReports,
  technician,
  withAcceptedTask,
  work,
} from '../../../testing/runtime';
import { assignTask, CUSTOMER, SERVER_URL, shop } from '../../../testing/shop';

const storedToken = () => phone.keychain.get('token')?.value;
const asThePhone = () => new Person(shop.server.app, { token: storedToken() });

describe('starting', () => {
  test("a new install offers the build's server, and drops a token left in the keychain", async () => {
    phone.buildSettings = { serverUrl: SERVER_URL };
    phone.keychain.set('token', { value: 'left over', isReadableWhenLocked: false });
    await openApp();

    expect(sessionState()).toEqual({ phase: 'signed_out', serverUrl: SERVER_URL, reason: null });
    expect(storedToken()).toBeUndefined();
    expect(phone.requests).toEqual([]);
  });

  test("a native project's own settings outrank those that were read later", async () => {
    const own = { serverUrl: SERVER_URL };
    phone.buildSettings = { serverUrl: 'https://other.example.com', android: own, ios: own };
    await openApp();
    expect(sessionState()).toMatchObject({ serverUrl: SERVER_URL });
  });

  test('the token is kept in the keychain and nowhere else', async () => {
    await withAcceptedTask();
    expect(await asThePhone().call('me')).toMatchObject({
      role: 'technician',
    });
    expect([...phone.preferences.values()].join()).not.toContain(storedToken());
    expect(phone.database.serialize().includes(storedToken()!)).toBe(false);
  });

  test('after a restart with no network the whole job works, and arrives with its times', async () => {
    const { task } = await withAcceptedTask();
    reboot();
    phone.isOnline = false;
    await openApp();
    expect(work().tasks).toMatchObject([{ id: task.id, customer: CUSTOMER }]);

    await step(task, 'en_route');
    await step(task, 'on_site');
    jest.setSystemTime(Date.now() + 40 * MINUTE);
    const completedAt = new Date().toISOString();
    await step(task, 'completed', 'Timing adjusted');
    killApp();
    jest.setSystemTime(Date.now() + 90 * MINUTE);
    phone.isOnline = true;
    await openApp();

    expect(await shop.task(task)).toMatchObject({ status: 'completed', completedAt });
    expect(work().sync).toBe('synced');
  });

  test("an admin's phone opens no database and never asks for location", async () => {
    await openApp();
    await signIn({ email: shop.admin.email });
    expect(session()).toMatchObject({ technician: null, storageProblem: null });
    expect(phone).toMatchObject({ locationGrant: 'undetermined', process: { connections: 0 } });
  });

  test('storage that cannot open is reported, and is tried again on coming back', async () => {
    await openApp();
    phone.database.pragma('user_version = 99');
    await signIn(await shop.hire());
    expect(session()).toMatchObject({ technician: null, storageProblem: 'failed' });
    expect(takeCrashReports()).toHaveLength(1);

    phone.database.pragma('user_version = 0');
    await setAppState('background');
    await setAppState('active');
    expect(session().storageProblem).toBeNull();
    expect(work().hasLoaded).toBe(true);
    expect(phone.process.connections).toBe(1);
  });

  test('a changed phone number is still there after a restart', async () => {
    const { user } = await withAcceptedTask();
    await runtime().updateUser({ ...session().user, phone: '+49 170 1234567' });
    killApp();
    phone.isOnline = false;
    await openApp();
    expect(session().user).toMatchObject({ id: user.id, phone: '+49 170 1234567' });
  });
});

describe('the profile', () => {
  test('follows a change on another device at once, and one made while the app was closed', async () => {
    const { user } = await withAcceptedTask();
    await user.call('editProfile', { body: { phone: '5550100' } });
    await quiet();
    expect(session().user.phone).toBe('5550100');

    killApp();
    await shop.admin.call('setMemberState', { id: user.id, body: { name: 'Technician B' } });
    await openApp();
    expect(session().user.name).toBe('Technician B');
  });

  test.each(['kept', 'new'])('a promotion strands no step, under a %s sign-in', async (kind) => {
    const { user, task } = await withAcceptedTask();
    await setOnline(false);
    for (const status of ['en_route', 'on_site'] as const) await step(task, status);
    await step(task, 'completed', 'Retimed the hook');
    if (kind === 'new') await runtime().signOut();
    killApp();
    await shop.edit(task, { technicianId: null });
    await shop.admin.call('setMemberState', { id: user.id, body: { role: 'admin' } });
    await setOnline(true);
    await openApp();
    if (kind === 'new') await signIn(user);
    await pass(MINUTE);

    expect((await shop.events(task)).at(-1)).toMatchObject({ note: 'Retimed the hook' });
    expect(session().user.role).toBe('admin');
  });

  test('takes a new role with no new sign-in', async () => {
    const { id, email } = await shop.hire('Admin B', { role: 'admin' });
    await openApp();
    await signIn({ email });
    await shop.admin.call('setMemberState', { id, body: { role: 'technician' } });
    await quiet();
    await step(await assignTask(id).finally(quiet), 'accepted');
    expect((await shop.admin.call('countTasks')).counts.accepted).toBe(1);
  });
});

describe('a locked phone', () => {
  test('uploads from a cold start', async () => {
    const { task } = await onVisit();
    killApp();
    phone.lock = 'locked';
    await pass(10 * SECOND);
    expect(await shop.trail(task)).toHaveLength(1);
  });

  test('whose token cannot be read keeps its pings and its sign-in', async () => {
    const { task } = await onVisit();
    killApp();
    phone.lock = 'never_unlocked';
    phone.requests = [];
    await pass(MINUTE);
    expect(phone.requests).toEqual([]);
    expect(work().pingCount).toBeGreaterThanOrEqual(2);

    const { pingCount } = work();
    phone.lock = 'unlocked';
    await openApp();
    expect(await shop.trail(task)).toHaveLength(pingCount);
  });
});

describe('when the sign-in ends', () => {
  async function queueWorkThenExpire() {
    const { user, task } = await withAcceptedTask();
    await setOnline(false);
    await step(task, 'en_route');
    await asThePhone().call('signOut');
    await setOnline(true);
    expect(sessionState()).toMatchObject({ phase: 'signed_out', reason: 'expired' });
    return { user, task };
  }

  test('queued work waits for the same user', async () => {
    const { user, task } = await queueWorkThenExpire();
    await signIn(user);
    expect((await shop.task(task)).status).toBe('en_route');
  });

  test('work queued before the account was disabled arrives after the next sign-in', async () => {
    const { user, task } = await withAcceptedTask();
    const oldToken = asThePhone();
    await setOnline(false);
    await step(task, 'en_route');
    await shop.setState(user, 'disabled');
    await shop.setState(user, 'active');
    await setOnline(true);
    expect(sessionState()).toMatchObject({ phase: 'signed_out', reason: 'expired' });

    await signIn(user);
    expect((await shop.task(task)).status).toBe('en_route');
    expect(await oldToken.outcome('me')).toBe('unauthenticated');
  });

  test('another user sees and sends none of it', async () => {
    const { user, task } = await queueWorkThenExpire();
    await signIn(await shop.hire('Technician B'));
    expect(work()).toMatchObject({ tasks: [], steps: [] });
    expect(await shop.events(task)).toHaveLength(2);

    await signIn(user);
    expect((await shop.task(task)).status).toBe('en_route');
  });

  test('an account disabled while the app was closed is told so on opening it', async () => {
    const { user } = await withAcceptedTask();
    killApp();
    await shop.admin.call('setMemberState', { id: user.id, body: { state: 'disabled' } });
    await runBackgroundPoll();
    await quiet();
    killApp();
    await openApp();
    expect(sessionState()).toMatchObject({ phase: 'signed_out', reason: 'disabled' });
  });

  test('signing out ends the token, the polls and the reminders', async () => {
    await onVisit();
    const oldToken = asThePhone();
    await runtime().signOut();
    await quiet();
    phone.requests = [];
    await pass(MINUTE);

    expect(await oldToken.outcome('me')).toBe('unauthenticated');
    expect(phone).toMatchObject({ requests: [], pollTask: null, notifications: [] });
  });

  test('signing out holds with no network and a full disk', async () => {
    await withAcceptedTask();
    Object.assign(phone, { isOnline: false, isDiskFull: true });
    await runtime().signOut();
    expect(takeCrashReports()).toHaveLength(1);
    killApp();
    await openApp();
    expect(sessionState()).toMatchObject({ phase: 'signed_out', serverUrl: SERVER_URL });
  });

  test('a refused sign-in leaves the present one alone', async () => {
    const { user } = await withAcceptedTask();
    await expect(signIn({ email: 'nobody@example.com' })).rejects.toThrow('Wrong e-mail');
    expect(session().user.id).toBe(user.id);
  });
});

test('on a full disk the app still opens, and a tap is refused rather than lost', async () => {
  const { task } = await withAcceptedTask();
  killApp();
  phone.isDiskFull = true;
  await openApp();
  const tap = { taskId: task.id, from: 'accepted', toStatus: 'en_route' } as const;
  expect(await technician().work.takeStep(tap)).toMatchObject({ ok: false, code: 'not_saved' });
  expect(work().tasks[0]?.status).toBe('accepted');
});
