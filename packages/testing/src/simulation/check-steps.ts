import { CLOCK_TOLERANCE_MS, type TaskEvent } from '@dispatch/domain';
import type { FieldWorker } from './field-worker';
import { endsAssignment } from './real-work';
import type { ServerRecords } from './records';
import type { WitnessedStep } from './witness';

/** Everything that is known when a history ends. */
export interface Ending extends ServerRecords {
  workers: FieldWorker[];
  assignments: Map<string, string>;
  restoredAt: number[];
}

export const statusEvents = (events: TaskEvent[]) => events.filter(({ kind }) => kind === 'status');
const nameOf = (step: WitnessedStep) => `step ${step.id} (${step.toStatus ?? 'note'})`;

/** Whether a step first left its device moments after the tap, with no later one behind it. */
function wasLive(step: WitnessedStep, { phone, witness }: FieldWorker) {
  const { sentAt = Infinity } =
    phone.network.log.find(({ request }) => request.body?.id === step.id) ?? {};
  const next = witness.steps
    .slice(witness.steps.indexOf(step) + 1)
    .find(({ assignmentId, toStatus }) => toStatus && assignmentId === step.assignmentId);
  const hadGoneOn =
    step.toStatus === 'en_route' && next?.fromStatus === 'en_route' && next.trueAt < sentAt;
  return !step.hadSteadyClock || (sentAt - step.trueAt <= 2 * CLOCK_TOLERANCE_MS && !hadGoneOn);
}

/** On its own assignment, only a live start or a decline is refused, and never on one device alone. */
function isFairRefusal(step: WitnessedStep, worker: FieldWorker, event: TaskEvent, ending: Ending) {
  if (worker.isOnlyDevice && ending.restoredAt.length === 0) return false;
  if (event.refusalCode === 'visit_in_progress') return wasLive(step, worker);
  return event.refusalCode === 'illegal_transition' && step.toStatus === 'unassigned';
}

function* checkVerdict(step: WitnessedStep, worker: FieldWorker, event: TaskEvent, ending: Ending) {
  const events = ending.timelines.get(step.taskId)!;
  const earlier = statusEvents(events.slice(0, events.indexOf(event)));
  const assignment = earlier.findLast(endsAssignment);
  const mayApply = step.toStatus
    ? assignment !== undefined && assignment.id === ending.assignments.get(step.assignmentId)
    : earlier.at(-1)?.toTechnician?.id === worker.id && earlier.at(-1)?.toStatus !== 'cancelled';

  if (event.kind !== 'refused') {
    if (!mayApply) yield `unseen: ${nameOf(step)} landed on an assignment that was not on screen`;
    return;
  }
  if (mayApply && step.toStatus === 'completed')
    yield `finished: ${nameOf(step)} was refused, and no admin or decline came between`;
  if (mayApply && !isFairRefusal(step, worker, event, ending)) {
    yield `false conflict: ${nameOf(step)} was refused as ${event.refusalCode}`;
  }
  if (event.workCustomerId !== step.customerId) yield `customer: ${nameOf(step)} names another`;
  if (event.lat !== null) yield `privacy: ${nameOf(step)} was refused and kept its position`;
}

function* checkTold(step: WitnessedStep, worker: FieldWorker, event: TaskEvent, ending: Ending) {
  const isShown = worker.phone.state.notices.some(({ steps }) =>
    steps.some(({ id }) => id === step.id),
  );
  const wasDismissed = worker.witness.dismissed.has(step.id);
  const restores = ending.restoredAt.filter((at) => at >= step.trueAt);
  // A request that wanders across a restore gets a second verdict, which nobody hears.
  const hasWandered = worker.phone.network.log.some(
    ({ request, sentAt, answeredAt = 0 }) =>
      request.body?.id === step.id && restores.some((at) => sentAt <= at && at <= answeredAt),
  );
  if (hasWandered) return;
  if (event.kind === 'refused') {
    if (!isShown && !wasDismissed)
      yield `visible: ${nameOf(step)} was refused and its technician not told`;
  } else if (isShown || (wasDismissed && restores.length === 0)) {
    yield `false conflict: ${nameOf(step)} was applied, but shown as refused`;
  }
}

/** A restore that loses only the record of a repeat loses no work: the entry stands for it. */
function answeredWith({ id }: WitnessedStep, { phone }: FieldWorker): string | undefined {
  const last = phone.network.log.findLast(
    ({ request, answer }) => request.body?.id === id && answer,
  );
  return JSON.parse(String(last?.answer?.data ?? '{}')).event?.id;
}

function* checkStep(step: WitnessedStep, worker: FieldWorker, ending: Ending): Generator<string> {
  const events = ending.timelines.get(step.taskId)!;
  const standInId = ending.repeats.get(step.id) ?? answeredWith(step, worker);
  const repeated = events.find(({ id }) => id === standInId && id !== step.id);
  if (repeated && !events.some(({ id }) => id === step.id)) {
    if (step.note && step.note !== repeated.note) yield `once: ${nameOf(step)} lost its note`;
    const isMidVisit = step.fromStatus !== 'assigned' && step.toStatus !== 'completed';
    if (isMidVisit && !wasLive(step, worker)) yield `once: ${nameOf(step)} was taken for a repeat`;
    return;
  }
  const event = events.find(({ id }) => id === step.id);
  if (!event) return yield `once: ${nameOf(step)} is not on the server`;
  if (event.toStatus !== step.toStatus || event.note !== step.note) {
    yield `once: ${nameOf(step)} arrived altered`;
  }
  yield* checkVerdict(step, worker, event, ending);
  yield* checkTold(step, worker, event, ending);

  // A step comes after those that it saw, which a device with a jumping clock may have made.
  const isHeldBack = ending.workers.some(
    ({ id, witness }) => id === worker.id && witness !== worker.witness && !witness.hasSteadyClock,
  );
  const isTrue = Math.abs(Date.parse(event.at) - step.trueAt) <= CLOCK_TOLERANCE_MS;
  if (step.hadSteadyClock && !isHeldBack && (!isTrue || event.timeUncertain)) {
    yield `time: ${nameOf(step)} lost its true time`;
  }
}

function* checkOrder(worker: FieldWorker, ending: Ending) {
  const tappedAnywhere = new Set(
    ending.workers.flatMap(({ witness }) => witness.steps.map(({ id }) => id)),
  );
  const standIns = new Set(ending.repeats.values());
  for (const [taskId, events] of ending.timelines) {
    const own = events.filter(
      ({ byUserId, kind, isAutomatic }) =>
        byUserId === worker.id && !['recovered', 'edit'].includes(kind) && !isAutomatic,
    );
    if (own.some(({ id }) => !tappedAnywhere.has(id) && !standIns.has(id))) {
      yield `once: the timeline of ${taskId} has an entry that nobody tapped`;
    }
    // A late step, or one of a visit that is taken whole, goes ahead of notes and refused steps.
    const mayPassNotes = !worker.isOnlyDevice || ending.restoredAt.length > 0;
    const places = (steps: WitnessedStep[]) =>
      steps.map((step) => own.findIndex(({ id }) => id === step.id)).filter((place) => place >= 0);
    const { steps } = worker.witness;
    const kindOf = (step: WitnessedStep) => own.find(({ id }) => id === step.id)?.kind;
    const groups = mayPassNotes
      ? ['status', 'note', 'refused'].map((kind) => steps.filter((step) => kindOf(step) === kind))
      : [steps];
    if (groups.map(places).some((list) => list.some((place, i) => place < (list[i - 1] ?? 0)))) {
      yield `order: the timeline of ${taskId} is not in the order of the taps`;
    }
    // One device's Accept stands for another's, whose steps may be earlier.
    const times = statusEvents(events)
      .filter((e) => e.fromStatus !== 'assigned')
      .map(({ at }) => at);
    if (times.join() !== times.toSorted().join()) yield `time: ${taskId} runs backwards`;
  }
}

/** Every step that was ever saved on this device is on the server, once, and rightly judged. */
export function* checkSteps(worker: FieldWorker, ending: Ending) {
  for (const step of worker.witness.steps) yield* checkStep(step, worker, ending);
  yield* checkOrder(worker, ending);
  if (worker.phone.state.restore && ending.restoredAt.length === 0) {
    yield 'restore: a phone reported one that never happened';
  }
}
