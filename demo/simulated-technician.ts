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
import { type Position, positionOf, SECOND, type SignedIn, type Status } from '@dispatch/domain';
import { type Drive, endOf, madeUpDrive, positionOn } from './drives';

const TICK_MS = 2 * SECOND;
const READING_MS = 4 * SECOND;
const REPAIR_MS = 40 * SECOND;
const BREAK_MS = 6 * SECOND;

/** Works through whatever is assigned, with the app's own outbox and tracker. Returns "stop". */
export async function startSimulatedTechnician(options: {
  serverUrl: string;
  account: SignedIn;
  device: DeviceClock;
  start: Position;
  /** The way to one customer. All other ways are made up. */
  recording?: { customerId: string; drive: Drive };
  askForWork(): Promise<unknown>;
}): Promise<() => Promise<void>> {
  const { serverUrl, account, device, recording } = options;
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

  let position = options.start;
  let doing: { what: string; since: number; drive: Drive } | undefined;

  function driveFor(task: WorkTask | undefined): Drive {
    if (task?.status !== 'en_route') return madeUpDrive(position, position);
    if (task.customerId === recording?.customerId) return recording.drive;
    return madeUpDrive(position, positionOf(task.customer) ?? position);
  }

  async function act(): Promise<void> {
    // Only a retry finds out that a disabled account has been enabled again.
    await (work.store.getState().lastError ? work.retryNow() : work.refresh());
    const { visit, tasks } = work.store.getState();
    const oldest = (wanted: Status): WorkTask | undefined =>
      tasks.findLast(({ status }) => status === wanted);
    const task = visit ?? oldest('accepted') ?? oldest('assigned');
    const what = [task?.id, task?.status, task?.customer.lat, task?.customer.lon].join();
    if (doing?.what !== what) doing = { what, since: device.now(), drive: driveFor(task) };
    const spentMs = device.now() - doing.since;
    const { lat, lon } = (position = positionOn(doing.drive, spentMs));
    await tracker.record([{ lat, lon, accuracyM: 8, timestamp: device.now() }]);

    if (!task) {
      if (spentMs >= BREAK_MS) await options.askForWork();
      return;
    }
    const next: Partial<Record<Status, [afterMs: number, toStatus: Status, note?: string]>> = {
      assigned: [READING_MS, 'accepted'],
      accepted: [0, 'en_route'],
      en_route: [endOf(doing.drive).afterMs, 'on_site'],
      on_site: [REPAIR_MS, 'completed', 'Adjusted, oiled and tested on scrap fabric'],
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
