import { positionOf, type Task, taskCustomerSchema } from '@dispatch/domain';
import { IS_CURRENT } from '../database/current';
import type { Sql } from '../database/database';
import { conflictAt, invalidAt } from '../foundation/request-error';
import { findCustomer, MACHINE_COLUMNS } from '../rows/customer-rows';
import { findUserRow } from '../rows/user-rows';

// Each function loads a record that a task is about to refer to, or refuses at the form's field.

export async function requireCustomer(sql: Sql, id: string): Promise<Task['customer']> {
  const customer = await findCustomer(sql, id);
  if (!customer) throw invalidAt('customerId', 'unknown_customer');
  if (!positionOf(customer)) throw conflictAt('customerId', 'customer_has_no_pin');
  return { ...taskCustomerSchema.parse(customer), isDeleted: false };
}

export async function findListedMachine(
  sql: Sql,
  customerId: string,
  id: string | null,
): Promise<Task['machine']> {
  if (!id) return null;
  const machine = await sql
    .selectFrom('machines')
    .select(MACHINE_COLUMNS)
    .where('id', '=', id)
    .where(IS_CURRENT)
    .executeTakeFirst();
  return machine?.customerId === customerId ? machine : null;
}

export async function requireMachine(
  sql: Sql,
  customerId: string,
  id: string | null,
): Promise<Task['machine']> {
  const machine = await findListedMachine(sql, customerId, id);
  if (id && !machine) throw invalidAt('machineId', 'unknown_machine');
  return machine;
}

export async function requireTechnician(sql: Sql, id: string | null): Promise<Task['technician']> {
  if (!id) return null;
  const user = await findUserRow(sql, 'id', id);
  if (user?.role !== 'technician' || user.state !== 'active')
    throw conflictAt('technicianId', 'technician_not_active');
  return { id, name: user.name, phone: user.phone, state: user.state };
}
