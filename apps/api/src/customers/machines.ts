import type { Machine } from '@dispatch/domain';
import { v7 as newId } from 'uuid';
import { commit } from '../context/commit';
import { nextSeq, type Sql } from '../database/database';
import type { Handler } from '../context/handler';
import { found, RequestError } from '../foundation/request-error';
import { ADMINS } from '../context/change-feed';
import { refreshTasksOf } from '../tasks/save-task';
import { findCustomer, MACHINE_COLUMNS } from '../rows/customer-rows';

async function loadMachine(sql: Sql, id: string): Promise<Machine> {
  const machine = found(
    await sql
      .selectFrom('machines')
      .select(MACHINE_COLUMNS)
      .where('id', '=', id)
      .where('deletedAt', 'is', null)
      .executeTakeFirst(),
  );
  found(await findCustomer(sql, machine.customerId));
  return machine;
}

export const addMachine: Handler<'addMachine'> = (context, { id: customerId, body }) =>
  commit(context, async ({ sql, announce }) => {
    found(await findCustomer(sql, customerId));
    const id = body.id ?? newId();
    await sql
      .insertInto('machines')
      .values({ ...body, seq: nextSeq('machines'), id, customerId })
      .onConflict((row) => row.column('id').doNothing())
      .execute();
    const machine = await sql
      .selectFrom('machines')
      .select(MACHINE_COLUMNS)
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    if (machine.customerId !== customerId) throw new RequestError('id_reused');
    announce(ADMINS, 'customers');
    return machine;
  });

export const editMachine: Handler<'editMachine'> = (context, { id, body }) =>
  commit(context, async (tx) => {
    const machine = { ...(await loadMachine(tx.sql, id)), ...body };
    const { brand, model, serial } = machine;
    await tx.sql
      .updateTable('machines')
      .set({ brand, model, serial })
      .where('id', '=', id)
      .execute();
    await refreshTasksOf(tx, machine.customerId);
    tx.announce(ADMINS, 'customers');
    return machine;
  });

export const removeMachine: Handler<'removeMachine'> = (context, { id }) =>
  commit(context, async ({ sql, now, announce }) => {
    await loadMachine(sql, id);
    await sql.updateTable('machines').set({ deletedAt: now }).where('id', '=', id).execute();
    announce(ADMINS, 'customers');
    return undefined;
  });
