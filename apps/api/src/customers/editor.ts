import {
  applyCustomerEdit,
  type Customer,
  type CustomerDetail,
  type CustomerEdit,
  type NewCustomer,
  pick,
  precisionOf,
} from '@dispatch/domain';
import type { Insertable } from 'kysely';
import { v7 as newId } from 'uuid';
import type { Transaction } from '../context/commit';
import { customerSearchColumns } from '../search/folded-text';
import type { Tables } from '../database/tables';
import type { Caller } from '../context/handler';
import { because, found, invalid, RequestError } from '../foundation/request-error';
import { ADMINS } from '../context/change-feed';
import { recordCustomerChange, refreshTasksOf } from '../tasks/customer-change';
import { openTasksOf } from '../rows/task-rows';
import { findCustomer, toCustomer, withMachines } from '../rows/customer-rows';
import { requireOnePhone } from '../rows/shop-rows';
import { isStillSameHouse } from './address';

export function newCustomerRow(
  input: NewCustomer,
  createdBy: string,
  now: number,
): Insertable<Tables['customers']> {
  const { isPinApproximate, ...columns } = input;
  return {
    ...columns,
    ...customerSearchColumns(input),
    id: input.id ?? newId(),
    pinPrecision: precisionOf(input),
    createdBy,
    createdAt: now,
    updatedAt: now,
  };
}

export async function createCustomer(
  { sql, now, announce }: Transaction,
  caller: Caller,
  input: NewCustomer,
): Promise<CustomerDetail> {
  const existing = input.id && (await findCustomer(sql, input.id, { evenDeleted: true }));
  if (existing) return withMachines(sql, existing);
  await requireOnePhone(sql, input.phone);

  const row = await sql
    .insertInto('customers')
    .values(newCustomerRow(input, caller.id, now))
    .returningAll()
    .executeTakeFirstOrThrow();
  announce(ADMINS, 'customers');
  return { ...toCustomer(row), machines: [] };
}

export async function editCustomer(
  tx: Transaction,
  caller: Caller,
  id: string,
  edit: CustomerEdit,
): Promise<CustomerDetail> {
  const before = found(await findCustomer(tx.sql, id));
  if (edit.version !== undefined && edit.version !== before.version)
    throw because('version_conflict', 'customer_changed');
  if (edit.phone !== before.phone) await requireOnePhone(tx.sql, edit.phone);
  const isSameHouse = isStillSameHouse(before.addressText, edit.addressText ?? before.addressText);
  const result = applyCustomerEdit(before, edit, isSameHouse);
  if (!result.ok) throw invalid(result.field, result.message);

  const after = result.customer;
  const differs = (field: keyof Customer): boolean => before[field] !== after[field];
  if (!(Object.keys(after) as (keyof Customer)[]).some(differs))
    return withMachines(tx.sql, before);

  const row = await tx.sql
    .updateTable('customers')
    .set({
      ...pick(after, ['name', 'phone', 'notes', 'addressText', 'lat', 'lon', 'pinPrecision']),
      ...customerSearchColumns(after),
      version: before.version + 1,
      updatedAt: tx.now,
    })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await recordCustomerChange(tx, caller, before, after);
  tx.announce(ADMINS, 'customers');
  return withMachines(tx.sql, toCustomer(row));
}

export async function deleteCustomer(tx: Transaction, id: string): Promise<undefined> {
  found(await findCustomer(tx.sql, id));
  if ((await openTasksOf(tx.sql, 'customerId', id)).length > 0)
    throw new RequestError('customer_has_open_tasks');
  await tx.sql.updateTable('customers').set({ deletedAt: tx.now }).where('id', '=', id).execute();
  await refreshTasksOf(tx, id, { isDeleted: true });
  tx.announce(ADMINS, 'customers');
}
