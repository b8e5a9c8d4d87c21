import { isDeepStrictEqual } from 'node:util';
import {
  CLOCK_TOLERANCE_MS,
  isOnVisit,
  type PingReceipt,
  type TaskEvent,
  type TrailPoint,
} from '@dispatch/domain';
import type { FieldWorker } from './field-worker';
import type { WitnessedPing, WitnessedStep } from './witness';

/** What the admin can read of a task when a history ends. A deleted task has no trail. */
interface Outcome {
  events: TaskEvent[];
  trail: TrailPoint[] | null;
  /** The places in the timeline at which the task was deleted. */
  deletedBefore: number[];
}
export type Outcomes = Map<string, Outcome>;

const statusEvents = (events: TaskEvent[]) => events.filter(({ kind }) => kind === 'status');

function* checkStep(
  step: WitnessedStep,
  worker: FieldWorker,
  { events, deletedBefore }: Outcome,
): Generator<string> {
  const name = `step ${step.id} (${step.toStatus ?? 'note'})`;
  const [event, ...repeats] = events.filter(({ id }) => id === step.id);
  if (!event || repeats.length > 0) return yield `once: ${name} is not on the timeline once`;
  if (event.toStatus !== step.toStatus || event.note !== step.note) {
    yield `once: ${name} arrived altered`;
  }

  const isRefused = event.kind === 'refused';
  const wasReported =
    worker.witness.dismissed.has(step.id) ||
    worker.phone.state.notices.some(({ steps }) => steps.some(({ id }) => id === step.id));
  if (isRefused && !wasReported) yield `visible: ${name} was refused and its technician not told`;
  if (!isRefused && wasReported) yield `false conflict: ${name} was applied, but shown as refused`;

  const place = events.indexOf(event);
  const earlier = statusEvents(events.slice(0, place));
  const assignment = earlier.findLast(
    (e) => e.byUserId !== worker.id || e.toStatus === 'unassigned',
  );
  const mayApply = step.toStatus
    ? assignment?.version === step.assignedVersion
    : earlier.at(-1)?.toTechnician?.id === worker.id &&
      earlier.at(-1)?.toStatus !== 'cancelled' &&
      !deletedBefore.includes(place);
  if (isRefused && mayApply) yield `false conflict: ${name} was refused as ${event.refusalCode}`;
  if (!isRefused && !mayApply)
    yield `unseen: ${name} landed on an assignment that was not on screen`;

  const isTrue = Math.abs(Date.parse(event.at) - step.trueAt) <= CLOCK_TOLERANCE_MS;
  if (step.hadSteadyClock && (!isTrue || event.timeUncertain)) {
    yield `time: ${name} lost its true time`;
  }
}

export function* checkSteps(worker: FieldWorker, outcomes: Outcomes) {
  for (const [taskId, outcome] of outcomes) {
    const { events } = outcome;
    const tapped = worker.witness.steps.filter((step) => step.taskId === taskId);
    for (const step of tapped) yield* checkStep(step, worker, outcome);

    const arrived = events.filter(({ byUserId }) => byUserId === worker.id);
    if (arrived.map(({ id }) => id).join() !== tapped.map(({ id }) => id).join()) {
      yield `order: the timeline of ${taskId} is not what was tapped, in order`;
    }
    const times = statusEvents(events).map(({ at }) => at);
    if (times.join() !== times.toSorted().join()) yield `time: ${taskId} runs backwards`;
  }
}

/** Whether the server accepted the ping's visit, and the ping's time lies within it. */
function isOwed(ping: WitnessedPing, events: TaskEvent[]) {
  const statuses = statusEvents(events);
  const start = statuses.findIndex(({ id }) => id === ping.visitId);
  if (start < 0) return false;
  const end = statuses.slice(start).find(({ toStatus }) => !isOnVisit(toStatus!));
  const at = Date.parse(ping.at);
  const latest = Math.min(ping.trueAt + CLOCK_TOLERANCE_MS, end ? Date.parse(end.at) : Infinity);
  return at >= Date.parse(statuses[start]!.at) && at <= latest;
}

export function* checkPings(
  worker: FieldWorker,
  outcomes: Outcomes,
  record: (event: string) => void,
) {
  const taken = new Set(
    worker.phone.network.sent('/pings').flatMap(({ request, answer }) => {
      if (answer?.status !== 200) return [];
      const { rejected }: PingReceipt = JSON.parse(String(answer.data));
      const ids = (request.body!.pings as { id: string }[]).map(({ id }) => id);
      return ids.filter((id) => !rejected.some((ping) => ping.id === id));
    }),
  );
  for (const ping of worker.witness.pings) {
    const { events, trail } = outcomes.get(ping.taskId)!;
    const copies = trail
      ? trail.filter(({ technicianId, lat }) => technicianId === worker.id && lat === ping.lat)
          .length
      : Number(taken.has(ping.id));
    if (copies > 1) yield `ping: ${ping.id} was stored twice`;
    if (!isOwed(ping, events)) continue;
    record('ping from an accepted visit');
    if (copies === 0) yield `ping: ${ping.id} from an accepted visit was lost`;
  }
}

export function* checkDrained({ phone }: FieldWorker) {
  const { steps, pingCount, sync } = phone.state;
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
