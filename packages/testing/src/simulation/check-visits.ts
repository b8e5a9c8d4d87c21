import { addDays, dayIn, MINUTE } from '@dispatch/domain';
import { readXlsx } from 'hucre/xlsx';
import type { TimedShop } from '../phone/timed-shop';
import type { Ending } from './check-steps';
import { endsAssignment, type RealWork, realWorkOf } from './real-work';

function* checkStatuses({ statuses }: RealWork, ending: Ending) {
  for (const [taskId, events] of ending.timelines) {
    const present = events.findLast(endsAssignment)?.id;
    const [, status] = [...statuses].find(([id]) => ending.assignments.get(id) === present) ?? [];
    const stored = ending.statuses.get(taskId);
    if (status && status !== stored) yield `status: task ${taskId} is ${stored}, not ${status}`;
  }
}

function* checkTimes(
  { visits, clockErrorMs }: RealWork,
  technicianId: string,
  ending: Ending,
): Generator<string> {
  const stored = ending.visits.filter((visit) => visit.technicianId === technicianId);
  if (stored.length !== visits.length)
    return yield `minutes: ${stored.length} visits are stored, and ${visits.length} were made`;
  for (const [index, real] of visits.entries()) {
    for (const key of ['startedAt', 'arrivedAt', 'endedAt'] as const) {
      const offMs = (stored[index]![key] ?? 0) - (real[key] ?? 0);
      if (Math.abs(offMs) > clockErrorMs)
        yield `minutes: ${key} of visit ${index + 1}, for task ${real.taskId}, is ${offMs} ms off`;
    }
  }
}

/** Travel and time on site of each technician, as Team and as the export give them. */
async function readMinutes(shop: TimedShop, midnight: number) {
  const hoursAhead = ((36 - new Date(midnight).getUTCHours()) % 24) - 12;
  const timeZone = `Etc/GMT${hoursAhead > 0 ? '-' : '+'}${Math.abs(hoursAhead)}`;
  const to = dayIn(midnight, timeZone);
  const from = addDays(to, -1);
  const totalsOn = async (from: string, to: string) =>
    (await shop.admin.call('listWorkTotals', { query: { from, to, timeZone } })).totals;
  const whole = await totalsOn(from, to);
  const parts = [...(await totalsOn(from, from)), ...(await totalsOn(to, to))];
  const file = await shop.admin.call('exportTasks', { query: { from, to, timeZone } });
  const { sheets } = await readXlsx(file, { sheets: ['Visits'] });
  const [header = [], ...rows] = sheets[0]?.rows ?? [];
  const sum = (values: unknown[]) => values.reduce<number>((all, each) => all + Number(each), 0);

  return ({ id, name }: { id: string; name: string }) => {
    const onTeam = (totals: typeof whole) =>
      (['travelMs', 'onSiteMs'] as const).map(
        (key) =>
          sum(totals.filter((own) => own.technicianId === id).map((own) => own[key])) / MINUTE,
      );
    const own = rows.filter((row) => row[header.indexOf('Technician')] === name);
    const exported = ['Minutes travelling', 'Minutes on site'].map((column) =>
      sum(own.map((row) => row[header.indexOf(column)])),
    );
    return { whole: onTeam(whole), split: onTeam(parts), exported };
  };
}

/** The outcome is true, not only stored: it matches what each technician really did. */
export async function* checkVisits(
  shop: TimedShop,
  ending: Ending,
  { midnight, record }: { midnight: number; record(event: string): void },
) {
  const minutesOf = await readMinutes(shop, midnight);
  for (const id of new Set(ending.workers.map((worker) => worker.id))) {
    const devices = ending.workers.filter((worker) => worker.id === id);
    const { whole, split, exported } = minutesOf(devices[0]!.phone.account.user);
    if (`${whole}` !== `${split}` || `${whole}` !== `${exported}`)
      yield `totals: ${whole} minutes on Team, ${split} day by day, and ${exported} exported`;

    const real = realWorkOf(devices, ending);
    if (!real) continue;
    record(`work compared with the record, on ${devices.length} devices`);
    yield* [...checkStatuses(real, ending), ...checkTimes(real, id, ending)];
    const spentMs = real.visits.reduce(
      (all, { startedAt, endedAt }) => all + (endedAt ?? shop.time.now()) - startedAt,
      0,
    );
    const paid = whole[0]! + whole[1]!;
    // Each visit is rounded twice, by up to half a minute.
    if (Math.abs(paid * MINUTE - spentMs) > real.visits.length * (MINUTE + 2 * real.clockErrorMs))
      yield `minutes: ${paid} are counted, and ${Math.round(spentMs / MINUTE)} were spent`;
  }
}
