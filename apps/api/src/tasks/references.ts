import { positionOf, type Task } from '@dispatch/domain';
import type { Sql } from '../database/database';
import { conflictAt, invalidAt } from '../foundation/request-error';
import { findCustomer, findMachine, toTaskCustomer } from '../rows/customer-rows';
import { findUserRow } from '../rows/user-rows';

// Each function loads a record that a task is about to refer to, or refuses at the form's field.

export async function requireCustomer(sql: Sql, id: string): Promise<Task['customer']> {
  const customer = await findCustomer(sql, id);
  if (!customer) throw invalidAt('customerId', 'unknown_customer');
  if (!positionOf(customer)) throw conflictAt('customerId', 'customer_has_no_pin');
  return toTaskCustomer(customer);
}

export async function findListedMachine(
  sql: Sql,
  customerId: string,
  id: string | null,
): Promise<Task['machine']> {
  const machine = id ? await findMachine(sql, id) : null;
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
