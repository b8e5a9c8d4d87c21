import type { Machine, MachineEdit, NewMachine } from '@dispatch/domain';
import { v7 as newId } from 'uuid';
import type { Transaction } from '../context/commit';
import type { Caller } from '../context/handler';
import { nextSeq, type Sql } from '../database/database';
import { because, found, RequestError } from '../foundation/request-error';
import { ADMINS } from '../context/change-feed';
import { recordMachineChange } from '../tasks/customer-change';
import { findCustomer, findMachine, MACHINE_COLUMNS } from '../rows/customer-rows';

async function loadMachine(sql: Sql, id: string): Promise<Machine> {
  const machine = found(await findMachine(sql, id));
  found(await findCustomer(sql, machine.customerId));
  return machine;
}

export async function addMachine(
  { sql, announce }: Transaction,
  customerId: string,
  input: NewMachine,
): Promise<Machine> {
  found(await findCustomer(sql, customerId));
  const id = input.id ?? newId();
  await sql
    .insertInto('machines')
    .values({ ...input, seq: nextSeq('machines'), id, customerId })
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
}

export async function editMachine(
  tx: Transaction,
  caller: Caller,
  id: string,
  { version, ...edit }: MachineEdit,
): Promise<Machine> {
  const before = await loadMachine(tx.sql, id);
  const names = Object.keys(edit) as (keyof typeof edit)[];
  // Before the version is checked, so that an edit whose reply was lost can be repeated.
  if (names.every((name) => edit[name] === before[name])) return before;
  if (version !== undefined && version !== before.version)
    throw because('version_conflict', 'machine_changed');

  const changes = { ...edit, version: before.version + 1 };
  await tx.sql.updateTable('machines').set(changes).where('id', '=', id).execute();
  const machine = { ...before, ...changes };
  await recordMachineChange(tx, caller, before, machine);
  tx.announce(ADMINS, 'customers');
  return machine;
}

export async function removeMachine(tx: Transaction, id: string): Promise<undefined> {
  await loadMachine(tx.sql, id);
  await tx.sql.updateTable('machines').set({ deletedAt: tx.now }).where('id', '=', id).execute();
  tx.announce(ADMINS, 'customers');
}
