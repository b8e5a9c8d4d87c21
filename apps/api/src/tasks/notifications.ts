import {
  type FieldChange,
  isUrgent,
  type NotificationKind,
  type NotificationToSend,
  type Task,
} from '@dispatch/domain';
import type { Transaction } from '../context/commit';
import type { Caller } from '../context/handler';
import { notify } from '../notifications/inbox';

/** A task as an operation left it, and who has yet to be told. */
export interface TaskChange {
  task: Task;
  notify: NotificationToSend[];
}

const REASONS: Partial<Record<NotificationKind, keyof Task & `${string}${'Reason' | 'Note'}`>> = {
  paused: 'pauseReason',
  declined: 'declineReason',
  cancelled: 'cancelReason',
  completed: 'resolutionNote',
};

/** What the edit that made each task's present version changed, by task id. */
async function latestEdits(tx: Transaction, tasks: Task[]): Promise<Map<string, FieldChange[]>> {
  const rows = await tx.sql
    .selectFrom('events')
    .innerJoin('tasks', 'tasks.id', 'events.taskId')
    .select(['events.taskId', 'events.changes'])
    .where(
      'events.taskId',
      'in',
      tasks.map(({ id }) => id),
    )
    .where('events.kind', '=', 'edit')
    .whereRef('events.version', '=', 'tasks.version')
    .execute();
  return new Map(rows.map(({ taskId, changes }) => [taskId, JSON.parse(changes ?? '[]')]));
}

/** The new values that all these edits share. A description is too long to repeat. */
function sharedChanges([first = [], ...others]: FieldChange[][]): FieldChange[] {
  return first
    .filter(({ field, to }) =>
      others.every((edit) => edit.some((other) => other.field === field && other.to === to)),
    )
    .map(({ field, to }) => ({ field, from: null, to: field === 'description' ? null : to }));
}

/** Someone who loses a task in an edit must not learn its new customer or title. */
function beforeEdit(task: Task, edit: FieldChange[]): Task {
  const former = (field: FieldChange['field']): string | null | undefined =>
    edit.find((change) => change.field === field)?.from;
  const name = former('customer') ?? task.customer.name;
  return { ...task, title: former('title') ?? task.title, customer: { ...task.customer, name } };
}

/** Sends each person one notification of a kind, however many tasks. Urgent work gets its own. */
export async function notifyOfChanges(
  tx: Transaction,
  by: Caller,
  changes: TaskChange[],
): Promise<void> {
  const groups = new Map<string, { news: NotificationToSend; tasks: [Task, ...Task[]] }>();
  for (const { task, notify: notifications } of changes) {
    for (const news of notifications) {
      const key = JSON.stringify([news.kind, news.to, isUrgent(task)]);
      const group = groups.get(key);
      if (group) group.tasks.push(task);
      else groups.set(key, { news, tasks: [task] });
    }
  }
  for (const { news, tasks } of groups.values()) {
    const { kind } = news;
    const [first] = tasks;
    const edits =
      kind === 'edited' || kind === 'reassigned_away' ? await latestEdits(tx, tasks) : null;
    const editOf = ({ id }: Task): FieldChange[] => edits?.get(id) ?? [];
    const reason = REASONS[kind];
    await notify(tx, news, kind === 'edited' ? first : beforeEdit(first, editOf(first)), by, {
      taskCount: tasks.length,
      hasOtherCustomers: tasks.some(({ customerId }) => customerId !== first.customerId),
      text: reason && first[reason],
      changes: kind === 'edited' ? sharedChanges(tasks.map(editOf)) : [],
    });
  }
}
