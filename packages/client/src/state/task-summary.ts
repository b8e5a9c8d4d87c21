import { fieldsThatAre, pick, LIMITS, type LostTask, machineOf, type Task } from '@dispatch/domain';
import type { Step, TaskSummary } from '../storage/saved';

/** Leaves out the customer's phone and notes, since a step is kept after its task has gone. */
export function summaryOf(task: Task): TaskSummary {
  const { id, name, addressText, lat, lon } = task.customer;
  return {
    type: task.type,
    createdAt: task.createdAt,
    machineText: machineOf(task)?.slice(0, LIMITS.address) ?? null,
    customer: { id, name, addressText, lat, lon },
  };
}

export function lostTaskFromCopy(task: Task): LostTask {
  return { ...pick(task, fieldsThatAre('recovered')), ...summaryOf(task) };
}

export function lostTaskFromStep({ taskId, taskTitle, summary, at }: Step): LostTask {
  return { createdAt: at, ...summary, id: taskId, title: taskTitle };
}
