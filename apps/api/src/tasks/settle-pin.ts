import { distanceM, isRough, positionOf, settledPlace, toInstant } from '@dispatch/domain';
import { ADMINS } from '../context/change-feed';
import type { Transaction } from '../context/commit';
import { findCustomer } from '../rows/customer-rows';
import { readShop } from '../rows/shop-rows';
import { findTask } from '../rows/task-rows';
import { refreshTasksOf } from './customer-change';
import { insertEvent, timelinesOf } from './timeline';

const PLACE = ['addressText', 'lat', 'lon', 'pinPrecision'] as const;

/**
 * Makes the place of a completed visit its customer's exact pin, if theirs is rough. Call it after
 * a completion and after that visit's late positions. The customer's other tasks get the pin with
 * no edit entry, since the address that their technicians go by is the same.
 */
export async function settlePin(tx: Transaction, taskId: string): Promise<void> {
  const { sql } = tx;
  const task = (await findTask(sql, taskId))?.task;
  if (task?.status !== 'completed' || !task.technicianId) return;
  if (!isRough(task.customer.pinPrecision)) return;
  const customer = await findCustomer(sql, task.customerId);
  const before = customer && positionOf(customer);
  if (!before || PLACE.some((key) => customer[key] !== task.customer[key])) return;

  const technician = { id: task.technicianId, role: 'technician' } as const;
  const pings = await sql
    .selectFrom('pings')
    .select(['technicianId', 'lat', 'lon', 'accuracyM', 'at'])
    .where('taskId', '=', taskId)
    .orderBy('at')
    .execute();
  const place = settledPlace(
    await timelinesOf(sql, technician, [taskId]),
    pings.map((ping) => ({ ...ping, at: toInstant(ping.at) })),
    positionOf(await readShop(sql)),
  );
  if (!place) return;

  await sql
    .updateTable('customers')
    .set({ ...place, pinPrecision: 'exact', version: customer.version + 1, updatedAt: tx.now })
    .where('id', '=', customer.id)
    .execute();
  await sql
    .updateTable('tasks')
    .set({ closedLat: place.lat, closedLon: place.lon, closedPinPrecision: 'exact' })
    .where('id', '=', taskId)
    .execute();
  const distanceToPinM = Math.round(distanceM(before, place));
  await insertEvent(tx, task, technician, 'pin_settled', { ...place, distanceToPinM });
  await refreshTasksOf(tx, customer.id);
  tx.announce(technician.id, 'tasks');
  tx.announce(ADMINS, 'customers');
}
