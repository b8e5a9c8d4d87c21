import {
  type Customer,
  type CustomerDetail,
  isRough,
  type Machine,
  type Task,
  taskCustomerSchema,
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

export function toTaskCustomer(customer: Customer): Task['customer'] {
  return { ...taskCustomerSchema.parse(customer), isDeleted: false };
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

export function findMachine(sql: Sql, id: string): Promise<Machine | undefined> {
  return sql
    .selectFrom('machines')
    .select(MACHINE_COLUMNS)
    .where('id', '=', id)
    .where(IS_CURRENT)
    .executeTakeFirst();
}

export async function withMachines(sql: Sql, customer: Customer): Promise<CustomerDetail> {
  const machines = await sql
    .selectFrom('machines')
    .select(MACHINE_COLUMNS)
    .where('customerId', '=', customer.id)
    .where(IS_CURRENT)
    .orderBy('seq')
    .execute();
  return { ...customer, machines };
}
