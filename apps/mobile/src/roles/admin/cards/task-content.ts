import type { Query } from '@dispatch/client';
import { isOpen, isUrgent, machineOf, receiptOf, type Stop, type Task } from '@dispatch/domain';
import { joinParts } from '@/components/format';
import { formatProgress, leadingTask, type StopRow } from '@/components/tasks/stops';

/** What a row or a card says, whether it is one task or a folded stop. */
export interface TaskContent {
  /** The task whose status, date, customer and technician it shows. */
  task: Task;
  tasks: readonly Task[];
  title: string;
  detail: string;
  /** Why the last visit was paused, until the next one starts. */
  pause: string | null;
  isUrgent: boolean;
  testID: string;
}

const pauseOf = (task: Task): string | null => (isOpen(task.status) ? task.pauseReason : null);

function contentOfTask(task: Task): TaskContent {
  return {
    task,
    tasks: [task],
    title: task.title,
    detail: joinParts(`#${task.number}`, machineOf(task), task.machine?.notes),
    pause: pauseOf(task),
    isUrgent: isUrgent(task),
    testID: `task-${task.id}`,
  };
}

function contentOfStop(stop: Stop<Task>, summary?: string): TaskContent {
  const { tasks } = stop;
  const task = leadingTask(stop);
  const isOneTitle = tasks.every(({ title }) => title === task.title);
  return {
    task,
    tasks,
    title: isOneTitle ? task.title : `${task.title}, and more`,
    detail: summary ?? formatProgress(stop),
    pause: tasks.map(pauseOf).find(Boolean) ?? null,
    isUrgent: tasks.some(isUrgent),
    testID: `stop-${tasks[0].id}`,
  };
}

export function contentOfRow(row: StopRow, summary?: string): TaskContent {
  return row.stop ? contentOfStop(row.stop, summary) : contentOfTask(row.task);
}

/**
 * What to say of a stop in place of its progress, when a filter or a page still to come may be
 * hiding some of its tasks.
 */
export function partialSummary(
  stop: Stop<Task>,
  filter: Query<'listTasks'>,
  lastLoaded: Task | undefined,
): string | undefined {
  if (lastLoaded && stop.tasks.includes(lastLoaded)) return `${stop.tasks.length} or more tasks`;
  return filter.status || filter.q || filter.due || filter.machineId
    ? `${stop.tasks.length} tasks`
    : undefined;
}

/** Said for as long as the holder's phone lacks the assignment, or its latest edit. */
export function receiptWarning(task: Task): string | null {
  const receipt = receiptOf(task);
  if (!receipt || receipt.seenAt || receipt.about === 'cancellation') return null;
  return `${receipt.about === 'edit' ? 'edit ' : ''}not on their phone yet`;
}
