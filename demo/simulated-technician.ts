import { randomBytes } from 'node:crypto';
import {
  createApi,
  createServerClock,
  type DeviceClock,
  openLocalDatabase,
  openTechnician,
  type WorkTask,
} from '@dispatch/client';
import { openSqlite } from '@dispatch/client/node-sqlite';
import {
  dueOf,
  inWorkOrder,
  MINUTE,
  type Position,
  positionOf,
  SECOND,
  type SignedIn,
  type Status,
  wallClockAt,
} from '@dispatch/domain';
import { type Drive, endOf, madeUpDrive, positionOn } from './drives';
import type { Whereabouts } from './morning';
import { resolutionFor } from './sample-shop';

const TICK_MS = 2 * SECOND;
const REPAIR_MS = 3 * MINUTE;
const BREAK_MS = 6 * SECOND;

/** Works through whatever is assigned, with the app's own outbox and tracker. Returns "stop". */
export async function startSimulatedTechnician(options: {
  serverUrl: string;
  account: SignedIn;
  device: DeviceClock;
  today: string;
  start: Whereabouts;
  askForWork(): Promise<unknown>;
}): Promise<() => Promise<void>> {
  const { serverUrl, account, device, today, start } = options;
  const clock = createServerClock(device);
  const { work, tracker, close } = await openTechnician({
    database: await openLocalDatabase(openSqlite()),
    serverUrl,
    user: account.user,
    api: createApi({ serverUrl, clock, getToken: () => account.token }),
    clock,
    randomBytes,
  });
  await tracker.setDeviceLocation({ permission: 'granted', servicesEnabled: true });
  // The morning's steps were not taken on this device.
  await work.refresh();
  await tracker.takeOver();

  let position: Position = positionOn(start.drive, start.spentMs);
  let doing: { what: string; since: number; drive: Drive } | undefined;

  function begin(what: string, task: WorkTask | undefined): NonNullable<typeof doing> {
    const since = device.now();
    if (task?.status !== 'en_route') return { what, since, drive: madeUpDrive(position, position) };
    // The drive that was under way when the demo opened carries on.
    if (!doing) return { what, since: since - start.spentMs, drive: start.drive };
    return { what, since, drive: madeUpDrive(position, positionOf(task.customer) ?? position) };
  }

  async function act(): Promise<void> {
    // Only a retry finds out that a disabled account has been enabled again.
    await (work.store.getState().lastError ? work.retryNow() : work.refresh());
    const tasks = inWorkOrder(work.store.getState().tasks, wallClockAt(clock.now()));
    const offered = tasks.find(({ status }) => status === 'assigned');
    if (offered)
      await work.takeStep({ taskId: offered.id, from: 'assigned', toStatus: 'accepted' });

    const task = tasks.find((each) => !each.pauseReason && dueOf(each, today) !== 'later');
    const what = [task?.id, task?.status, task?.customer.lat, task?.customer.lon].join();
    if (doing?.what !== what) doing = begin(what, task);
    const spentMs = device.now() - doing.since;
    const { lat, lon } = (position = positionOn(doing.drive, spentMs));
    await tracker.record([{ lat, lon, accuracyM: 8, timestamp: device.now() }]);

    if (!task) {
      if (spentMs >= BREAK_MS) await options.askForWork();
      return;
    }
    const next: Partial<Record<Status, [afterMs: number, toStatus: Status, note?: string]>> = {
      accepted: [BREAK_MS, 'en_route'],
      en_route: [endOf(doing.drive).afterMs, 'on_site'],
      on_site: [REPAIR_MS, 'completed', resolutionFor(task.title)],
    };
    const step = next[task.status];
    if (!step || spentMs < step[0]) return;
    await work.takeStep({ taskId: task.id, from: task.status, toStatus: step[1], note: step[2] });
  }

  let acting: Promise<void>;
  let cancelTimer: (() => void) | undefined;
  function tick(): Promise<void> {
    // The visitor may disable this technician or delete a customer, which only pauses the work.
    acting = act()
      .catch(() => undefined)
      .then(() => void (cancelTimer = device.after(TICK_MS, tick)));
    return acting;
  }
  await tick();

  return async () => {
    await acting;
    cancelTimer?.();
    await close();
  };
}
