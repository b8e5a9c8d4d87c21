import {
  applyCustomerEdit,
  type Customer,
  type CustomerDetail,
  type CustomerEdit,
  type NewCustomer,
} from '@dispatch/domain';
import type { Insertable } from 'kysely';
import { v7 as newId } from 'uuid';
import type { Transaction } from '../context/commit';
import { searchText } from '../database/search';
import type { Tables } from '../database/tables';
import type { Caller } from '../context/handler';
import { found, invalid, RequestError } from '../foundation/request-error';
import { ADMINS } from '../context/change-feed';
import { recordEdit } from '../tasks/editor';
import { refreshTasksOf, saveTask } from '../tasks/save-task';
import { openTasksOf } from '../rows/task-rows';
import { findCustomer, toCustomer, withMachines } from '../rows/customer-rows';

/** Folding can lengthen a name many times over, and an index entry or a cursor must stay short. */
const SORT_LENGTH = 120;

function searchColumns({
  name,
  addressText,
  phone,
}: Pick<Customer, 'name' | 'addressText'> & { phone?: string | null }): Pick<
  Tables['customers'],
  'sortName' | 'search' | 'addressSearch'
> {
  return {
    sortName: [...searchText(name)].slice(0, SORT_LENGTH).join(''),
    search: searchText(name, addressText, phone?.replaceAll(' ', '')),
    addressSearch: searchText(addressText),
  };
}

export function newCustomerRow(
  input: NewCustomer,
  createdBy: string,
  now: number,
): Insertable<Tables['customers']> {
  return {
    ...input,
    ...searchColumns(input),
    id: input.id ?? newId(),
    isPinApproximate: input.isPinApproximate && typeof input.lat === 'number' ? 1 : 0,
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

  const row = await sql
    .insertInto('customers')
    .values(newCustomerRow(input, caller.id, now))
    .returningAll()
    .executeTakeFirstOrThrow();
  announce(ADMINS, 'customers');
  return { ...toCustomer(row), machines: [] };
}

/** A new version of each open task makes the technician's next step show them where to go now. */
async function recordMove(tx: Transaction, caller: Caller, moved: Customer): Promise<void> {
  const { addressText, lat, lon, isPinApproximate } = moved;
  for (const { task } of await openTasksOf(tx.sql, 'customerId', moved.id)) {
    const edited = {
      ...task,
      customer: { ...task.customer, addressText, lat, lon, isPinApproximate },
      version: task.version + 1,
    };
    await recordEdit(tx, caller, task, edited);
    await saveTask(tx, task, edited);
  }
}

export async function editCustomer(
  tx: Transaction,
  caller: Caller,
  id: string,
  edit: CustomerEdit,
): Promise<CustomerDetail> {
  const before = found(await findCustomer(tx.sql, id));
  if (edit.version !== undefined && edit.version !== before.version)
    throw new RequestError('version_conflict', { message: 'Someone else changed this customer' });
  const result = applyCustomerEdit(before, edit);
  if (!result.ok) throw invalid(result.field, result.message);

  const after = result.customer;
  const differs = (field: keyof Customer): boolean => before[field] !== after[field];
  if (!(Object.keys(after) as (keyof Customer)[]).some(differs))
    return withMachines(tx.sql, before);
  if (differs('addressText') || differs('lat') || differs('lon'))
    await recordMove(tx, caller, after);

  const { name, phone, notes, addressText, lat, lon } = after;
  const row = await tx.sql
    .updateTable('customers')
    .set({
      ...{ name, phone, notes, addressText, lat, lon },
      ...searchColumns(after),
      isPinApproximate: after.isPinApproximate ? 1 : 0,
      version: before.version + 1,
      updatedAt: tx.now,
    })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await refreshTasksOf(tx, id);
  tx.announce(ADMINS, 'customers');
  return withMachines(tx.sql, toCustomer(row));
}

export async function deleteCustomer(tx: Transaction, id: string): Promise<undefined> {
  found(await findCustomer(tx.sql, id));
  if ((await openTasksOf(tx.sql, 'customerId', id)).length > 0)
    throw new RequestError('customer_has_open_tasks');
  await tx.sql.updateTable('customers').set({ deletedAt: tx.now }).where('id', '=', id).execute();
  tx.announce(ADMINS, 'customers', 'tasks');
}
