import {
  type Customer,
  type CustomerDetail,
  isRough,
  type Machine,
  toInstant,
} from '@dispatch/domain';
import type { Selectable } from 'kysely';
import { IS_CURRENT } from '../database/current';
import type { Sql } from '../database/database';
import type { Tables } from '../database/tables';

export const MACHINE_COLUMNS = [
  'id',
  'customerId',
  'brand',
  'model',
  'serial',
  'notes',
  'version',
] as const;

export function toCustomer(row: Selectable<Tables['customers']>): Customer {
  return {
    id: row.id,
    name: row.name,
    phone: row.phone,
    addressText: row.addressText,
    lat: row.lat,
    lon: row.lon,
    pinPrecision: row.pinPrecision,
    isPinApproximate: isRough(row.pinPrecision),
    notes: row.notes,
    version: row.version,
    createdBy: row.createdBy,
    createdAt: toInstant(row.createdAt),
    updatedAt: toInstant(row.updatedAt),
  };
}

export async function findCustomer(
  sql: Sql,
  id: string,
  { evenDeleted = false } = {},
): Promise<Customer | undefined> {
  const row = await sql.selectFrom('customers').selectAll().where('id', '=', id).executeTakeFirst();
  return row && row.importId === null && (evenDeleted || row.deletedAt === null)
    ? toCustomer(row)
    : undefined;
}

export function machinesOf(sql: Sql, customerId: string): Promise<Machine[]> {
  return sql
    .selectFrom('machines')
    .select(MACHINE_COLUMNS)
    .where('customerId', '=', customerId)
    .where(IS_CURRENT)
    .orderBy('seq')
    .execute();
}

export async function withMachines(sql: Sql, customer: Customer): Promise<CustomerDetail> {
  return { ...customer, machines: await machinesOf(sql, customer.id) };
}
