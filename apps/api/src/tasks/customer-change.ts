import { type Customer, describeMachine, type Machine } from '@dispatch/domain';
import { ADMINS } from '../context/change-feed';
import type { Transaction } from '../context/commit';
import type { Caller } from '../context/handler';
import { toTaskCustomer } from '../rows/customer-rows';
import { openTasksOf } from '../rows/task-rows';
import { refoldTasks } from './derived';
import { saveDetails } from './edit-task';
import { notifyOfChanges, type TaskChange } from './notifications';

/** Tasks show their customer and machine. Call this after either has changed. */
export async function refreshTasksOf(
  tx: Transaction,
  customerId: string,
  { isDeleted = false } = {},
): Promise<void> {
  // A deleted customer has only closed tasks, whose copies on the phones must lose phone and notes.
  const holders = await tx.sql
    .selectFrom('tasks')
    .select('technicianId')
    .distinct()
    .where('customerId', '=', customerId)
    .where('closedAt', isDeleted ? 'is not' : 'is', null)
    .execute();
  tx.announce(ADMINS, 'tasks');
  for (const { technicianId } of holders) tx.announce(technicianId, 'tasks');
}

/** Call this after saving a customer. A move is an edit of each open task, so its holder is told. */
export async function recordCustomerChange(
  tx: Transaction,
  by: Caller,
  before: Customer,
  after: Customer,
): Promise<void> {
  const hasMoved = (['addressText', 'lat', 'lon'] as const).some(
    (key) => before[key] !== after[key],
  );
  const customer = toTaskCustomer(before);
  const changes: TaskChange[] = [];
  for (const { task } of hasMoved ? await openTasksOf(tx.sql, 'customerId', after.id) : [])
    changes.push(await saveDetails(tx, by, { ...task, customer }, task));
  await notifyOfChanges(tx, by, changes);
  await refreshTasksOf(tx, after.id);
}

/** Call this after saving a machine. Another brand, model or serial is an edit of its open tasks. */
export async function recordMachineChange(
  tx: Transaction,
  by: Caller,
  before: Machine,
  after: Machine,
): Promise<void> {
  const isRenamed = describeMachine(before) !== describeMachine(after);
  const changes: TaskChange[] = [];
  for (const { task } of isRenamed ? await openTasksOf(tx.sql, 'customerId', after.customerId) : [])
    if (task.machineId === after.id)
      changes.push(await saveDetails(tx, by, { ...task, machine: before }, task));
  await notifyOfChanges(tx, by, changes);
  if (isRenamed) await refoldTasks(tx.sql, after.id);
  await refreshTasksOf(tx, after.customerId);
}
