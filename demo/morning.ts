import { randomUUID } from 'node:crypto';
import {
  MINUTE,
  type Position,
  positionOf,
  SECOND,
  type Status,
  type Task,
  toInstant,
} from '@dispatch/domain';
import { type Drive, endOf, madeUpDrive, positionOn } from './drives';
import {
  FACTORY_ROUND,
  type Job,
  JOBS,
  type Letter,
  LETTERS,
  OPENING_TIME,
  PAUSE_REASON,
} from './sample-day';
import { resolutionFor, type SampleShop } from './sample-shop';
import type { ShopClock } from './shop-clock';

const PING_EVERY_MS = 10 * SECOND;
const REPAIR_MS = 50 * MINUTE;
const MACHINE_MS = 26 * MINUTE;
/** How long ago a drive that is under way began. */
const DRIVEN_MS = 3 * MINUTE;

/** Where a technician is when the demo opens: this far into this drive. */
export interface Whereabouts {
  drive: Drive;
  spentMs: number;
}

interface Options {
  shop: SampleShop;
  clock: ShopClock;
  centre: Position;
  /** Takes the place of Technician B's drive. */
  recording?: { customerId: string; drive: Drive };
}

/** Books the day and plays it through the API up to the opening time, moving the server's clock. */
export async function playMorning(options: Options): Promise<Record<Letter, Whereabouts>> {
  const { shop, clock, centre, recording } = options;
  const opening = clock.at(OPENING_TIME);
  const script: [time: number, act: () => Promise<unknown>][] = [];
  const atTheShop = { drive: madeUpDrive(centre, centre), spentMs: 0 };
  const whereabouts = Object.fromEntries(LETTERS.map((letter) => [letter, atTheShop])) as Record<
    Letter,
    Whereabouts
  >;

  function step(time: number, who: Letter, { id }: Task, toStatus: Status, note?: string): void {
    const { api } = shop.technicians[who];
    script.push([time, () => api.call('transition', { id, body: { toStatus, note } })]);
  }

  /** Sets off at `start`, and uploads the way driven when it ends or the demo opens. */
  function travel(start: number, who: Letter, task: Task, drive: Drive): void {
    const spentMs = Math.min(endOf(drive).afterMs, opening - start);
    const pings = Array.from({ length: Math.floor(spentMs / PING_EVERY_MS) + 1 }, (_, index) => {
      const afterMs = index * PING_EVERY_MS;
      const { lat, lon } = positionOn(drive, afterMs);
      const at = toInstant(start + afterMs);
      return { id: randomUUID(), taskId: task.id, lat, lon, accuracyM: 8, at };
    });
    step(start, who, task, 'en_route');
    const body = { pings, location: 'on' } as const;
    script.push([start + spentMs, () => shop.technicians[who].api.call('sendPings', { body })]);
    whereabouts[who] = { drive, spentMs };
  }

  function play(
    { technician: who, state, time = OPENING_TIME }: Job,
    task: Task,
    workMs: number,
  ): void {
    if (!who || !state) return;
    step(clock.at('07:30'), who, task, 'accepted');
    if (state === 'accepted') return;

    const destination = positionOf(task.customer) ?? centre;
    const isRecorded = task.customerId === recording?.customerId;
    const drive = isRecorded
      ? recording.drive
      : madeUpDrive(endOf(whereabouts[who].drive), destination);
    if (state === 'en_route')
      return travel(opening - (isRecorded ? 0 : DRIVEN_MS), who, task, drive);

    const arrival = clock.at(time);
    travel(arrival - endOf(drive).afterMs, who, task, drive);
    step(arrival, who, task, 'on_site');
    if (state === 'paused') step(arrival + workMs, who, task, 'accepted', PAUSE_REASON);
    if (state === 'completed')
      step(arrival + workMs, who, task, 'completed', resolutionFor(task.title));
  }

  function bookingFor(job: Job, machine?: number): ReturnType<SampleShop['jobFor']> {
    const { customer, technician, time, daysLater = 0, priority, state } = job;
    const isRecorded = recording && technician === 'B' && state === 'en_route';
    return {
      ...shop.jobFor(customer, machine),
      ...(isRecorded && { customerId: recording.customerId, machineId: null }),
      technicianId: technician && shop.technicians[technician].user.id,
      scheduledFor: daysLater === null ? null : clock.day(daysLater),
      scheduledTime: time,
      priority,
    };
  }

  clock.set(clock.at('16:00', -2));
  const { tasks: round } = await shop.admin.api.call('createTasks', {
    body: {
      tasks: Array.from({ length: FACTORY_ROUND.machines }, (_, machine) =>
        bookingFor(FACTORY_ROUND, machine),
      ),
    },
  });
  for (const [machine, task] of round.entries()) {
    const { done } = FACTORY_ROUND;
    const startsAt = new Date(clock.at(FACTORY_ROUND.time) + machine * MACHINE_MS);
    const time = startsAt.toTimeString().slice(0, 5);
    const underWay = machine === done ? 'on_site' : 'accepted';
    play(
      { ...FACTORY_ROUND, time, state: machine < done ? 'completed' : underWay },
      task,
      MACHINE_MS - MINUTE,
    );
  }

  for (const job of JOBS) {
    const book = (): Promise<Task> => shop.admin.api.call('createTask', { body: bookingFor(job) });
    // Work that nobody has answered came in this morning.
    const isNew = !job.state && job.daysLater === undefined;
    if (isNew) script.push([opening - 2 * MINUTE, book]);
    else play(job, await book(), REPAIR_MS);
  }

  // The admin has kept up with the news until a little while ago.
  script.push([
    opening - 35 * MINUTE,
    async () => {
      const { api } = shop.admin;
      const [latest] = (await api.call('listNotifications')).notifications;
      if (latest) await api.call('readNotifications', { body: { throughId: latest.id } });
    },
  ]);

  for (const [time, act] of script.sort(([a], [b]) => a - b)) {
    clock.set(Math.max(time, clock.now()));
    await act();
  }
  clock.set(Math.max(opening, clock.now()));
  return whereabouts;
}
