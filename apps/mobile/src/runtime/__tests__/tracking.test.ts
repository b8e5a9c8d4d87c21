import {
  distanceM,
  HOUR,
  MINUTE,
  SECOND,
  TRACKING_LIMIT_MS,
  VISIT_REMINDER_MS,
} from '@dispatch/domain';
import {
  deliverFixes,
  fixAt,
  isIos,
  killApp,
  pass,
  phone,
  quiet,
  reboot,
  reportLocationError,
  runBackgroundPoll,
  setAppState,
  setOnline,
  shownNotifications,
} from '../../../testing/phone';
import {
  locationView,
  onVisit,
  openApp,
  runtime,
  sessionState,
  step,
  technician,
  withAcceptedTask,
  work,
} from '../../../testing/runtime';
import { CUSTOMER, shop } from '../../../testing/shop';

type DayOnVisit = Awaited<ReturnType<typeof onVisit>>;

const longestGapMs = (points: { at: string }[]) =>
  Math.max(...points.slice(1).map(({ at }, i) => Date.parse(at) - Date.parse(points[i]!.at)));
const queuedPings = () =>
  phone.database.prepare("SELECT count(*) FROM outbox WHERE kind = 'ping'").pluck().get();
const titles = () => shownNotifications().map(({ title }) => title);

describe('during a visit', () => {
  test('nothing is tracked before Start travel, even with permission', async () => {
    phone.locationGrant = 'precise';
    const { task } = await withAcceptedTask();
    const stopWatching = technician().watchOwnPosition();
    await pass(40 * SECOND, { metersPerSecond: 5 });

    expect(locationView().isTracking).toBe(false);
    expect(distanceM(locationView().position!, phone.position)).toBeLessThan(1);
    expect(phone.locationTask).toBeNull();
    expect(phone.requests).not.toContain('POST /pings');
    expect(queuedPings()).toBe(0);
    expect(await shop.trail(task)).toEqual([]);

    await setAppState('background');
    expect(phone.process.positionWatchers.size).toBe(0);
    await setAppState('active');
    expect(phone.process.positionWatchers.size).toBe(1);
    stopWatching();
    await quiet();
    expect(phone.process.positionWatchers.size).toBe(0);
  });

  test.each(['expired', 'dismissed'] as const)(
    'a permission that was %s is asked for again at the next visit',
    async (grant) => {
      const { task } = await onVisit();
      await step(task, 'accepted');
      killApp();
      phone.locationGrant = grant;
      await openApp();
      await step(task, 'en_route');
      await technician().askForLocationIfNeeded();
      await pass(5 * SECOND);

      expect(phone.locationDialogs).toBe(2);
      expect(await shop.liveRow()).toMatchObject({ location: 'on', lat: 48.1 });
    },
  );

  test('a hidden app asks "Still on this visit?" once it has left the site', async () => {
    const { task } = await onVisit();
    await step(task, 'on_site');
    await setAppState('background');
    await pass(30 * SECOND, { metersPerSecond: 20 });
    expect(titles()).toEqual([]);
    await pass(40 * SECOND, { metersPerSecond: 20 });
    expect(titles()).toEqual(['Still on this visit?']);

    await step(task, 'completed', 'Timing adjusted');
    expect(titles()).toEqual([]);
  });

  test.each(['active', 'background'] as const)(
    'after 12 hours an app in the %s state stops the GPS, and says why',
    async (state) => {
      const { task } = await onVisit();
      await pass(5 * SECOND);
      await setAppState(state);
      jest.setSystemTime(Date.now() + TRACKING_LIMIT_MS);
      await pass(15 * SECOND, { metersPerSecond: 20 });

      expect(phone.locationTask).toBeNull();
      expect(locationView()).toMatchObject({ isTracking: false, isPastLimit: true });
      expect(titles()).toContain('Location sharing has stopped');
      expect(await shop.trail(task)).toHaveLength(1);
    },
  );

  test('an iPhone keeps the outbox out of its backups, also one that 1.0 created', async () => {
    await withAcceptedTask();
    const [folder] = phone.folders.values();
    folder!.isExcludedFromBackup = false;
    killApp();
    await openApp();
    expect([...phone.folders.values()]).toEqual([{ isExcludedFromBackup: isIos }]);
    expect(work().tasks).toHaveLength(1);
  });

  test('the dot follows a drive with the screen locked, with uploads 12 s apart or more', async () => {
    const { task } = await onVisit();
    expect(locationView().isTracking).toBe(true);
    phone.lock = 'locked';
    await setAppState('background');
    phone.requests = [];
    await pass(MINUTE, { metersPerSecond: 20 });

    expect((await shop.trail(task)).length + Number(queuedPings())).toBeGreaterThanOrEqual(11);
    // Android uploads only during a job, so up to 15 s of the drive may be waiting.
    expect(distanceM((await shop.liveRow()) as never, phone.position)).toBeLessThanOrEqual(15 * 20);
    expect(phone.requests.length).toBeLessThanOrEqual(5);
  });

  test('standing still for 22 minutes never turns the pin grey', async () => {
    const { task } = await onVisit();
    await setAppState('background');
    for (let minute = 0; minute < 22; minute++) {
      await pass(MINUTE);
      expect(Date.now() - Date.parse((await shop.liveRow())!.lastSeenAt!)).toBeLessThanOrEqual(
        35_000,
      );
    }
    expect(longestGapMs(await shop.trail(task))).toBeLessThanOrEqual(30 * SECOND);
  });

  test('asking the system itself for "30 s, 50 m" would lose a technician who stands still', async () => {
    await onVisit();
    Object.assign(phone.locationTask!, { options: { timeInterval: 30_000, distanceInterval: 50 } });
    await setAppState('background');
    await pass(6 * MINUTE);
    expect((await shop.liveRow())?.stale).toBe(true);
  });

  test('a first fix that is 20 minutes old is not shown as fresh', async () => {
    await onVisit();
    await deliverFixes([fixAt({ lat: 50, lon: 8 }, Date.now() - 20 * MINUTE)]);
    await quiet();
    expect(await shop.liveRow()).toMatchObject({ lat: null, lastSeenAt: null });
    expect(locationView().position).toBeNull();
  });

  test('pings from a tunnel arrive afterwards, with no tap and no reconnect event', async () => {
    const { task } = await onVisit();
    await setAppState('background');
    phone.isOnline = false;
    await pass(3 * MINUTE, { metersPerSecond: 2 });
    expect(await shop.trail(task)).toEqual([]);

    phone.isOnline = true;
    await pass(90 * SECOND);
    expect((await shop.trail(task)).length).toBeGreaterThanOrEqual(9);
    expect(longestGapMs(await shop.trail(task))).toBeLessThanOrEqual(30 * SECOND);
  });

  test('a process that the system starts for a fix records and uploads it', async () => {
    const { task } = await onVisit();
    killApp();
    await pass(20 * SECOND, { metersPerSecond: 15 });

    expect((await shop.trail(task)).length).toBeGreaterThanOrEqual(3);
    expect(phone.requests.slice(-3)).toEqual(Array(3).fill('POST /pings'));
  });

  test('screens and background jobs that start together share one connection', async () => {
    const { task } = await onVisit();
    killApp();
    await Promise.all([deliverFixes([fixAt()]), runBackgroundPoll(), openApp()]);
    await pass(5 * SECOND);

    expect(phone.process.connections).toBe(1);
    expect(await shop.trail(task)).toHaveLength(1);
  });

  test('after a reboot, opening the app resumes it, also with no network', async () => {
    const { task } = await onVisit();
    reboot();
    phone.isOnline = false;
    await runBackgroundPoll();
    expect(phone.stream).toBeNull();

    await openApp();
    await pass(5 * SECOND);
    expect(locationView().isTracking).toBe(true);
    await setOnline(true);
    expect(await shop.trail(task)).toHaveLength(1);
  });

  test('a hidden app asks "Arrived?" once at the pin, and changes no status', async () => {
    const { task } = await onVisit();
    await setAppState('background');
    phone.position = CUSTOMER;
    await pass(20 * SECOND);
    expect(titles()).toEqual(['Arrived?']);
    expect(locationView().arrivalPromptTaskId).toBe(task.id);

    technician().dismissArrivalPrompt();
    await pass(MINUTE);
    expect(titles()).toEqual([]);
    expect(locationView().arrivalPromptTaskId).toBeNull();
    expect((await shop.task(task)).status).toBe('en_route');
  });

  test('a hidden app tells of a new address', async () => {
    const { task } = await onVisit();
    await setAppState('background');
    await shop.admin.call('editCustomer', {
      id: task.customerId,
      body: { addressText: '9 Quay Road' },
    });
    await pass(35 * SECOND);
    expect(titles()).toEqual(['A task was changed']);
  });

  test('a visit left open for hours brings a reminder, even to a closed app', async () => {
    const { task } = await onVisit('denied');
    killApp();
    jest.setSystemTime(Date.now() + VISIT_REMINDER_MS - MINUTE);
    expect(titles()).toEqual([]);
    jest.setSystemTime(Date.now() + MINUTE);
    expect(shownNotifications()).toMatchObject([
      { title: 'Still on a visit?', data: { taskId: task.id } },
    ]);
  });

  test('a paused visit brings no reminder', async () => {
    const { task } = await onVisit();
    await step(task, 'accepted');
    jest.setSystemTime(Date.now() + VISIT_REMINDER_MS + HOUR);
    expect(titles()).toEqual([]);
  });
});

const OWN_ENDINGS: Record<string, (visit: DayOnVisit) => Promise<unknown>> = {
  async completion({ task }) {
    await step(task, 'on_site');
    await step(task, 'completed', 'Timing adjusted');
  },
  'a pause': ({ task }) => step(task, 'accepted'),
  'the toggle': () => technician().setSharing(false),
  'sign-out': () => runtime().signOut(),
};

const ADMIN_ENDINGS: typeof OWN_ENDINGS = {
  cancellation: ({ task }) => shop.cancel(task),
  reassignment: async ({ task }) =>
    shop.edit(task, { technicianId: (await shop.hire('Technician B')).id }),
  'a disabled account': ({ user: { id } }) =>
    shop.admin.call('setMemberState', { id, body: { state: 'disabled' } }),
};

describe('tracking stops', () => {
  test.each(Object.entries({ ...OWN_ENDINGS, ...ADMIN_ENDINGS }))(
    'on %s, and a late job records nothing, also from a cold start',
    async (_cause, end) => {
      const visit = await onVisit();
      await pass(5 * SECOND);
      const { locationTask } = phone;
      await end(visit);
      await quiet();
      expect(phone.locationTask).toBeNull();

      for (const start of [() => undefined, killApp]) {
        start();
        phone.locationTask = locationTask;
        jest.setSystemTime(Date.now() + 10 * SECOND);
        await deliverFixes([fixAt({ lat: 48.101, lon: 11.5 })]);
        expect(phone.locationTask).toBeNull();
      }
      expect(await shop.trail(visit.task)).toHaveLength(1);
      expect(queuedPings()).toBe(0);
    },
  );

  test.each(Object.entries(ADMIN_ENDINGS))('within 35 s of %s in a pocket', async (cause, end) => {
    const visit = await onVisit();
    await setAppState('background');
    await pass(5 * SECOND);
    await end(visit);
    await pass(35 * SECOND);

    expect(phone.locationTask).toBeNull();
    if (cause === 'a disabled account') {
      expect(sessionState()).toMatchObject({ phase: 'signed_out', reason: 'disabled' });
    } else {
      expect(shownNotifications()).toMatchObject([
        { body: expect.stringContaining(visit.task.customer.name) },
      ]);
    }
  });

  test('until the toggle is back on, and the admin sees "location off" meanwhile', async () => {
    await onVisit();
    await technician().setSharing(false);
    await pass(5 * SECOND);
    expect((await shop.liveRow())?.location).toBe('off');

    await technician().setSharing(true);
    await pass(10 * SECOND);
    expect(await shop.liveRow()).toMatchObject({ location: 'on', lat: 48.1 });
  });
});

describe('both people see why the dot stopped, and the flow still works', () => {
  test.each([
    ['denied', false],
    ['approximate', true],
  ] as const)('when permission is %s', async (permission, isTracking) => {
    const { task } = await onVisit(permission);
    await pass(5 * SECOND);
    expect(locationView()).toMatchObject({ permission, isTracking });
    expect((await shop.liveRow())?.location).toBe(permission);

    await step(task, 'on_site');
    await step(task, 'completed', 'Timing adjusted');
    expect((await shop.task(task)).status).toBe('completed');
  });

  test('when permission is revoked in the settings, until it is given back', async () => {
    await onVisit();
    await setAppState('background');
    await pass(10 * SECOND);
    phone.locationGrant = 'denied';
    // iOS tells the running app; Android kills it.
    if (isIos) await reportLocationError();
    else {
      killApp();
      await runBackgroundPoll();
    }
    await pass(5 * SECOND);
    expect((await shop.liveRow())?.location).toBe('denied');
    expect(phone.locationTask).toBeNull();

    phone.locationGrant = 'precise';
    await openApp();
    await pass(5 * SECOND);
    expect((await shop.liveRow())?.location).toBe('on');
    expect(locationView().isTracking).toBe(true);
  });

  test('when location is switched off and on with the app on screen', async () => {
    await onVisit();
    phone.isLocationOn = false;
    await pass(15 * SECOND);
    expect(locationView()).toMatchObject({ servicesEnabled: false, isTracking: false });
    expect((await shop.liveRow())?.location).toBe('off');

    phone.isLocationOn = true;
    await pass(20 * SECOND);
    expect(await shop.liveRow()).toMatchObject({ location: 'on', lat: 48.1 });
    expect(work().visit).not.toBeNull();
  });
});
