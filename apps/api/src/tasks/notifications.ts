import type { NotificationToSend, Task } from '@dispatch/domain';
import type { Transaction } from '../context/commit';
import type { Caller } from '../context/handler';
import { notify } from '../notifications/inbox';

/** A task as an operation left it, and who has yet to be told. */
export interface TaskChange {
  task: Task;
  notify: NotificationToSend[];
}

/** Sends each person one notification of a kind, however many tasks it is about. */
export async function notifyOfChanges(
  tx: Transaction,
  by: Caller,
  changes: TaskChange[],
): Promise<void> {
  const groups = new Map<string, { first: NotificationToSend; task: Task; taskCount: number }>();
  for (const { task, notify: notifications } of changes) {
    for (const first of notifications) {
      const key = `${first.kind} ${first.to === 'admins' ? first.to : first.to.userId}`;
      const group = groups.get(key) ?? { first, task, taskCount: 0 };
      groups.set(key, { ...group, taskCount: group.taskCount + 1 });
    }
  }
  for (const { first, task, taskCount } of groups.values()) {
    const text = first.kind === 'paused' ? task.pauseReason : null;
    await notify(tx, first, task, by, { taskCount, text });
  }
}
