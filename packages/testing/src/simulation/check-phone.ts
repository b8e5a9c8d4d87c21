import { isDeepStrictEqual } from 'node:util';
import { CLOCK_TOLERANCE_MS } from '@dispatch/domain';
import { type Ending, statusEvents } from './check-steps';
import type { FieldWorker } from './field-worker';
import type { WitnessedPing } from './witness';

/** Whether the server accepted the ping's visit, and the ping's time lies within it. */
function isOwed(
  ping: WitnessedPing,
  worker: FieldWorker,
  { timelines, restoredAt, visits }: Ending,
) {
  const statuses = statusEvents(timelines.get(ping.taskId)!);
  const start = statuses.findIndex(({ id }) => id === ping.visitId);
  const tap = worker.witness.steps.find(({ id }) => id === ping.visitId);
  // Positions are not kept for a restore, and a visit's other device may have taken over.
  if (start < 0 || !tap || restoredAt.some((at) => at >= tap.trueAt)) return false;
  const wasTrackedElsewhere = worker.phone.network
    .sent('/pings')
    .some(({ answer }) => String(answer?.data).includes(`"${ping.id}","code":"other_device"`));
  if (wasTrackedElsewhere && !worker.isOnlyDevice) return false;

  const end = statuses.slice(start + 1).find(({ toStatus }) => toStatus !== 'on_site');
  const { endedAt } = visits.findLast(
    ({ taskId, startedAt }) =>
      taskId === ping.taskId && startedAt <= Date.parse(statuses[start]!.at),
  )!;
  const at = Date.parse(ping.at);
  const latest = Math.min(
    ping.trueAt + CLOCK_TOLERANCE_MS,
    end ? Date.parse(end.at) : Infinity,
    endedAt ?? Infinity,
  );
  return at >= Date.parse(statuses[start]!.at) && at <= latest;
}

export function* checkPings(worker: FieldWorker, ending: Ending, record: (event: string) => void) {
  for (const ping of worker.witness.pings.filter((each) => isOwed(each, worker, ending))) {
    record('ping from an accepted visit');
    if (!ending.pingIds.has(ping.id)) yield `ping: ${ping.id} from an accepted visit was lost`;
  }
}

export function* checkDrained({ phone }: FieldWorker) {
  const { steps, pingCount, sync, notices } = phone.state;
  if (notices.some(({ kind }) => kind === 'set_aside')) yield 'drain: a step was set aside';
  const rows = phone.disk.raw.prepare('SELECT count(*) FROM outbox').pluck().get();
  if (steps.length > 0 || pingCount !== 0 || rows !== 0 || sync !== 'synced') {
    yield `drain: ${steps.length} steps and ${pingCount} pings are left, in ${rows} rows`;
  }
}

/** Read after a restart, so that it is the disk that agrees with the server. */
export async function checkAgreement({ phone }: FieldWorker) {
  await phone.refresh();
  const server = await phone.shop.apiFor(phone.account.token).call('myWork');
  await phone.start();
  const agrees =
    phone.state.tasks.length === server.tasks.length &&
    server.tasks.every((task) => {
      const shown = phone.shown(task.id);
      const events = server.events.filter(({ taskId }) => taskId === task.id);
      // The phone confirms a task as seen only after it has stored it.
      return isDeepStrictEqual(shown, { ...task, seenAt: shown?.seenAt, events, sync: 'synced' });
    });
  return agrees ? [] : ['agreement: the phone and the server show different tasks'];
}
