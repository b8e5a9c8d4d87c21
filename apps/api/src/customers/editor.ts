import { type Customer, positionOf } from '@dispatch/domain';
import { v7 as newId } from 'uuid';
import { commit } from '../context/commit';
import { searchText } from '../database/search';
import type { Tables } from '../database/tables';
import type { Handler } from '../context/handler';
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

export const createCustomer: Handler<'createCustomer'> = (context, { caller, body }) =>
  commit(context, async ({ sql, now, announce }) => {
    const existing = body.id && (await findCustomer(sql, body.id, { evenDeleted: true }));
    if (existing) return withMachines(sql, existing);

    const row = await sql
      .insertInto('customers')
      .values({
        ...body,
        ...searchColumns(body),
        id: body.id ?? newId(),
        createdBy: caller.id,
        createdAt: now,
        updatedAt: now,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    announce(ADMINS, 'customers');
    return { ...toCustomer(row), machines: [] };
  });

export const editCustomer: Handler<'editCustomer'> = (context, { caller, id, body }) =>
  commit(context, async (tx) => {
    const before = found(await findCustomer(tx.sql, id));
    const after = { ...before, ...body };
    if (positionOf(before) && !positionOf(after))
      throw invalid('lat', 'A pin can be moved, but not cleared');

    const hasMoved = (['addressText', 'lat', 'lon'] as const).some(
      (key) => before[key] !== after[key],
    );
    // A new version makes the technician's next step show them where to go now.
    for (const { task } of hasMoved ? await openTasksOf(tx.sql, 'customerId', id) : []) {
      const edited = {
        ...task,
        customer: { ...task.customer, ...body },
        version: task.version + 1,
      };
      await recordEdit(tx, caller, task, edited);
      await saveTask(tx, task, edited);
    }
    const row = await tx.sql
      .updateTable('customers')
      .set({ ...body, ...searchColumns(after), updatedAt: tx.now })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
    await refreshTasksOf(tx, id);
    tx.announce(ADMINS, 'customers');
    return withMachines(tx.sql, toCustomer(row));
  });

export const deleteCustomer: Handler<'deleteCustomer'> = (context, { id }) =>
  commit(context, async ({ sql, now, announce }) => {
    found(await findCustomer(sql, id));
    if ((await openTasksOf(sql, 'customerId', id)).length > 0)
      throw new RequestError('customer_has_open_tasks');
    await sql.updateTable('customers').set({ deletedAt: now }).where('id', '=', id).execute();
    announce(ADMINS, 'customers');
    return undefined;
  });
