import {
  DAY,
  distanceM,
  foldForSearch,
  LIMITS,
  machineOf,
  positionOf,
  type Task,
  timeOrNull,
} from '@dispatch/domain';
import type { Transaction } from '../context/commit';
import type { Call } from '../context/handler';
import { isSameHouse, readAddress } from '../customers/address';
import { IS_CURRENT } from '../database/current';
import type { Sql } from '../database/database';
import { selectTasks, toTask } from '../rows/task-rows';
import { customerSearchColumns } from '../search/folded-text';

// After a restore, an admin may type in again what was lost before a phone has handed it in.

export type LostTask = Call<'recoverTask'>['body'];

const SAME_PLACE_M = 150;

/** The id of a customer with the same name, at the same address or pin. */
export async function findCustomerEnteredAgain(
  sql: Sql,
  lost: NonNullable<LostTask['customer']>,
): Promise<string | undefined> {
  const { sortName, addressSearch } = customerSearchColumns(lost);
  const namesakes = await sql
    .selectFrom('customers')
    .select(['id', 'addressText', 'addressSearch', 'lat', 'lon', 'pinPrecision'])
    .where(IS_CURRENT)
    .where('sortName', '=', sortName)
    .orderBy('id')
    .execute();
  const lostPin = positionOf(lost);
  return namesakes.find((other) => {
    const pin = other.pinPrecision === 'exact' ? positionOf(other) : null;
    return (
      other.addressSearch === addressSearch ||
      isSameHouse(readAddress(other.addressText), readAddress(lost.addressText)) ||
      (pin && lostPin && distanceM(pin, lostPin) <= SAME_PLACE_M)
    );
  })?.id;
}

/** A newer task for the same customer, with the same title and no other machine or day. */
export async function findTaskEnteredAgain(
  { sql, now }: Transaction,
  lost: LostTask,
  customerId: string,
): Promise<Task | undefined> {
  const standIns = sql.selectFrom('handIns').select('taskId');
  const rows = await selectTasks(sql)
    .where('tasks.customerId', '=', customerId)
    .where('tasks.createdAt', '>', timeOrNull(lost.createdAt) ?? now - LIMITS.restoreDays * DAY)
    .where('tasks.deletedAt', 'is', null)
    .where('tasks.id', 'not in', standIns)
    .orderBy('tasks.seq')
    .execute();
  const differ = (a?: string | null, b?: string | null): boolean =>
    !!a && !!b && foldForSearch(a) !== foldForSearch(b);
  const alike = rows
    .map(toTask)
    .filter(
      (task) => !differ(task.title, lost.title) && !differ(machineOf(task), lost.machineText),
    );
  return alike.find((task) => !differ(task.scheduledFor, lost.scheduledFor));
}
