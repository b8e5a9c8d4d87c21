import { sql as raw } from 'kysely';
import * as z from 'zod';
import { IS_CURRENT } from '../database/current';
import type { Sql } from '../database/database';
import { containsWords } from '../search/folded-text';
import type { Handler } from '../context/handler';
import { pageOf, readCursor } from '../foundation/paging';
import { found, RequestError } from '../foundation/request-error';
import { findCustomer, toCustomer, withMachines } from '../rows/customer-rows';

const nameCursor = z.tuple([z.string().refine((name) => !name.includes('\0')), z.guid()]);

export const listCustomers: Handler<'listCustomers'> = async ({ db }, { query }) => {
  let select = db.sql
    .selectFrom('customers')
    .selectAll()
    .where(IS_CURRENT)
    .orderBy('sortName')
    .orderBy('id')
    .limit(query.limit + 1);
  if (query.q) select = select.where(containsWords('search', query.q));
  if (query.cursor) {
    const [name, id] = readCursor(query.cursor, nameCursor);
    select = select.where(raw<boolean>`("sortName", id) > (${name}, ${id})`);
  }
  const { rows, nextCursor } = pageOf(await select.execute(), query.limit, (row) => [
    row.sortName,
    row.id,
  ]);
  return { customers: rows.map(toCustomer), nextCursor };
};

async function hasTaskAt(sql: Sql, technicianId: string, customerId: string): Promise<boolean> {
  const task = await sql
    .selectFrom('tasks')
    .select('seq')
    .where('customerId', '=', customerId)
    .where('technicianId', '=', technicianId)
    .where('deletedAt', 'is', null)
    .limit(1)
    .executeTakeFirst();
  return task !== undefined;
}

export const getCustomer: Handler<'getCustomer'> = async ({ db }, { caller, id }) => {
  if (caller.role === 'technician' && !(await hasTaskAt(db.sql, caller.id, id)))
    throw new RequestError('not_found');
  return withMachines(db.sql, found(await findCustomer(db.sql, id)));
};
