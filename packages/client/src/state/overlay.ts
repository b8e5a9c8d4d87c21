import {
  applyChange,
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
  const holder = step.toStatus && { id: self.id, name: self.name };
  return {
    id: step.id,
    taskId: step.taskId,
    kind: step.toStatus ? 'status' : 'note',
    fromStatus: step.toStatus && before.status,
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

function draw(copy: TaskCopy, steps: readonly Step[], self: Self): TaskWithQueuedSteps {
  let { task } = copy;
  let base = task.version;
  const events: TaskWithQueuedSteps['events'] = [...copy.events];
  for (const step of steps) {
    // Its reply was lost, and a refresh has brought its outcome since.
    if (copy.events.some(({ id }) => id === step.id)) continue;
    const before = task;
    const { toStatus, note, at } = step;
    if (toStatus) {
      if (step.base < copy.task.assignedVersion) continue;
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

/** Lays the queued steps over the server's copies, redrawing only the tasks that changed. */
export function createOverlay(self: Self): Overlay {
  const drawings = new WeakMap<TaskCopy, { steps: Step[]; drawn: TaskWithQueuedSteps }>();
  let last: (Pick<Saved, 'copies' | 'steps'> & { tasks: TaskWithQueuedSteps[] }) | undefined;

  function drawOnce(copy: TaskCopy, queue: readonly Step[]): TaskWithQueuedSteps {
    const steps = queue.filter(({ taskId }) => taskId === copy.task.id);
    const known = drawings.get(copy);
    if (known?.steps.length === steps.length && known.steps.every((step, i) => step === steps[i])) {
      return known.drawn;
    }
    const drawn = draw(copy, steps, self);
    drawings.set(copy, { steps, drawn });
    return drawn;
  }

  const newestFirst = (
    { task: a }: TaskWithQueuedSteps,
    { task: b }: TaskWithQueuedSteps,
  ): number => Date.parse(b.createdAt) - Date.parse(a.createdAt) || (a.id < b.id ? 1 : -1);

  return ({ copies, steps }) => {
    if (last?.copies !== copies || last.steps !== steps) {
      const tasks = copies
        .map((copy) => drawOnce(copy, steps))
        .filter(({ task }) => task.technicianId === self.id)
        .sort(newestFirst);
      last = { copies, steps, tasks };
    }
    return last.tasks;
  };
}

export function visitAmong(tasks: readonly TaskWithQueuedSteps[]): Visit | null {
  const drawn = tasks.find(({ task }) => isOnVisit(task.status));
  if (!drawn) return null;
  const { task, events } = drawn;
  const start = visitStartIn(events);
  return { id: start?.id ?? task.id, task, startedAt: Date.parse(start?.at ?? task.updatedAt) };
}
