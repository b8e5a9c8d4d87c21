import { describeProgress, isOpen, machineOf, type Stop, type Task } from '@dispatch/domain';
import { joinParts } from '@/components/format';
import { leadingTask } from '@/components/tasks/stops';

/** What a row or a tile says, whether it is one task or a folded stop. */
export interface TaskContent {
  /** The task whose status, date, customer and technician the row shows. */
  task: Task;
  title: string;
  detail: string;
  /** Why the last visit was paused, until the next one starts. */
  pause: string | null;
  isUrgent: boolean;
  testID: string;
}

const isUrgent = ({ priority, status }: Task): boolean => priority === 'urgent' && isOpen(status);

export function contentOfTask(task: Task): TaskContent {
  return {
    task,
    title: task.title,
    detail: joinParts(`#${task.number}`, machineOf(task)),
    pause: isOpen(task.status) ? task.pauseReason : null,
    isUrgent: isUrgent(task),
    testID: `task-${task.id}`,
  };
}

export function contentOfStop(stop: Stop<Task>, summary?: string): TaskContent {
  const task = leadingTask(stop);
  const isOneJob = stop.tasks.every(({ title }) => title === task.title);
  return {
    task,
    title: isOneJob ? task.title : `${task.title}, and more`,
    detail: summary ?? describeProgress(stop),
    pause: null,
    isUrgent: stop.tasks.some(isUrgent),
    testID: `stop-${stop.tasks[0].id}`,
  };
}
