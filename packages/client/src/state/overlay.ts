import {
  applyChange,
  fitOfStep,
  isOnAssignment,
  isOnVisit,
  isVisitStep,
  type Status,
  type Task,
  type TaskEvent,
  type User,
  visitStartIn,
} from '@dispatch/domain';
import type { Saved, StatusStep, Step, TaskCopy } from '../storage/saved';

export type Self = Pick<User, 'id' | 'name'>;

/** A task as its technician sees it. */
export interface TaskWithQueuedSteps {
  task: Task;
  events: (TaskEvent & { isQueued?: boolean })[];
  /** The base that a new step on this task gets. */
  base: number;
  hasQueuedSteps: boolean;
}

export interface OpenVisit {
  /** The id of the step that began it. */
  id: string;
  task: Task;
  startedAt: number;
}

function queuedEvent(
  step: Step,
  before: Task,
  after: Task,
  self: Self,
): TaskWithQueuedSteps['events'][number] {
  const isStatus = step.kind === 'status';
  const holder = isStatus ? { id: self.id, name: self.name } : null;
  return {
    id: step.id,
    taskId: step.taskId,
    kind: step.kind,
    fromStatus: isStatus ? (step.fromStatus ?? before.status) : null,
    toStatus: step.toStatus,
    byUserId: self.id,
    byName: self.name,
    note: step.note,
    at: step.at,
    receivedAt: step.at,
    timeUncertain: false,
    lat: step.position?.lat ?? null,
    lon: step.position?.lon ?? null,
    distanceToPinM: null,
    version: after.version,
    fromTechnician: holder,
    toTechnician: after.technicianId ? holder : null,
    changes: [],
    refusalCode: null,
    workCustomerId: null,
    acceptedEventId: null,
    isLate: isStatus && after === before,
    isAutomatic: false,
    isQueued: true,
  };
}

/** The technician's own steps of visits, as far as these entries show them. */
export function ownVisitSteps<Event extends TaskEvent>(
  events: readonly Event[],
  self: Self,
): Event[] {
  return events.filter(
    (event) =>
      event.kind === 'status' &&
      event.byUserId === self.id &&
      !event.isAutomatic &&
      isVisitStep(event),
  );
}

/** The status that the server will apply the step to, or null if it will leave the task alone. */
function statusFor(step: StatusStep, status: Status, hasLaterStep: boolean): Status | null {
  const fit = fitOfStep(step, status);
  if (!isVisitStep(step) || !step.fromStatus) return fit === 'applies' ? status : null;
  if (status === 'completed' || (hasLaterStep && step.toStatus !== 'completed')) return null;
  return step.fromStatus;
}

function withSteps(copy: TaskCopy, steps: readonly Step[], self: Self): TaskWithQueuedSteps {
  let { task } = copy;
  let base = task.version;
  const events: TaskWithQueuedSteps['events'] = [...copy.events];
  let unseen = ownVisitSteps(copy.events, self).at(-1);
  for (const step of steps) {
    // Its reply was lost, and a refresh has brought its outcome since.
    if (copy.events.some(({ id }) => id === step.id)) continue;
    const before = task;
    if (step.kind === 'status') {
      const { toStatus, note, at, assignmentId } = step;
      if (!isOnAssignment({ assignmentId, version: step.base }, copy.task)) continue;
      if (unseen && isVisitStep(step) && (step.after?.includes(unseen.id) ?? true))
        unseen = undefined;
      const status = statusFor(step, task.status, !!unseen && unseen.at > at);
      const actor = { id: self.id, role: 'technician' } as const;
      const outcome = status && applyChange({ ...task, status }, actor, { toStatus, note, at });
      if (outcome?.ok) {
        task = { ...outcome.task, updatedAt: at };
        base = step.base;
      } else if (!isVisitStep(step)) continue;
    }
    events.push(queuedEvent(step, before, task, self));
  }
  return { task, events, base, hasQueuedSteps: steps.length > 0 };
}

export type Overlay = (saved: Pick<Saved, 'copies' | 'steps'>) => TaskWithQueuedSteps[];

/** Lays the queued steps over the server's copies, reusing the result for each task that has not changed. */
export function createOverlay(self: Self): Overlay {
  const cache = new WeakMap<TaskCopy, { steps: Step[]; result: TaskWithQueuedSteps }>();
  let last: (Pick<Saved, 'copies' | 'steps'> & { tasks: TaskWithQueuedSteps[] }) | undefined;

  function cachedWithSteps(copy: TaskCopy, queue: readonly Step[]): TaskWithQueuedSteps {
    const steps = queue.filter(({ taskId }) => taskId === copy.task.id);
    const known = cache.get(copy);
    if (known?.steps.length === steps.length && known.steps.every((step, i) => step === steps[i])) {
      return known.result;
    }
    const result = withSteps(copy, steps, self);
    cache.set(copy, { steps, result });
    return result;
  }

  const newestFirst = (
    { task: a }: TaskWithQueuedSteps,
    { task: b }: TaskWithQueuedSteps,
  ): number => Date.parse(b.createdAt) - Date.parse(a.createdAt) || (a.id < b.id ? 1 : -1);

  return ({ copies, steps }) => {
    if (last?.copies !== copies || last.steps !== steps) {
      const tasks = copies
        .map((copy) => cachedWithSteps(copy, steps))
        .filter(({ task }) => task.technicianId === self.id)
        .sort(newestFirst);
      last = { copies, steps, tasks };
    }
    return last.tasks;
  };
}

/** Two tasks can be on a visit until the server has heard all. The later start ends the other. */
export function visitAmong(tasks: readonly TaskWithQueuedSteps[]): OpenVisit | null {
  const visits = tasks
    .filter(({ task }) => isOnVisit(task.status))
    .map(({ task, events }) => {
      const start = visitStartIn(events);
      return { id: start?.id ?? task.id, task, startedAt: Date.parse(start?.at ?? task.updatedAt) };
    });
  return visits.sort((a, b) => b.startedAt - a.startedAt)[0] ?? null;
}
