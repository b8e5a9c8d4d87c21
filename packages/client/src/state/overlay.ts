import {
  applyChange,
  fitOfStep,
  isOnAssignment,
  isOnVisit,
  type Task,
  type TaskEvent,
  type User,
  visitStartIn,
} from '@dispatch/domain';
import type { Saved, Step, TaskCopy } from '../storage/saved';

export type Self = Pick<User, 'id' | 'name'>;

/** A task as its technician sees it. */
export interface TaskWithQueuedSteps {
  task: Task;
  events: (TaskEvent & { isQueued?: boolean })[];
  /** The base that a new step on this task gets. */
  base: number;
  hasQueuedSteps: boolean;
}

export interface Visit {
  /** The id of its Start travel. */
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
    fromStatus: isStatus ? before.status : null,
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
    isQueued: true,
  };
}

function withSteps(copy: TaskCopy, steps: readonly Step[], self: Self): TaskWithQueuedSteps {
  let { task } = copy;
  let base = task.version;
  const events: TaskWithQueuedSteps['events'] = [...copy.events];
  for (const step of steps) {
    // Its reply was lost, and a refresh has brought its outcome since.
    if (copy.events.some(({ id }) => id === step.id)) continue;
    const before = task;
    if (step.kind === 'status') {
      const { toStatus, note, at, assignmentId } = step;
      if (!isOnAssignment({ assignmentId, version: step.base }, copy.task)) continue;
      if (fitOfStep(step, task.status) !== 'applies') continue;
      const outcome = applyChange(
        task,
        { id: self.id, role: 'technician' },
        { toStatus, note, at },
      );
      if (!outcome.ok) continue;
      task = { ...outcome.task, updatedAt: at };
      base = step.base;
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

export function visitAmong(tasks: readonly TaskWithQueuedSteps[]): Visit | null {
  const visiting = tasks.find(({ task }) => isOnVisit(task.status));
  if (!visiting) return null;
  const { task, events } = visiting;
  const start = visitStartIn(events);
  return { id: start?.id ?? task.id, task, startedAt: Date.parse(start?.at ?? task.updatedAt) };
}
