import type { Customer, Machine } from '@dispatch/domain';
import { sql as raw } from 'kysely';
import { IS_CURRENT } from '../database/current';
import type { Sql } from '../database/database';
import { BATCH_SIZE, readInBatches } from '../foundation/batches';
import { MACHINE_COLUMNS, toCustomer } from '../rows/customer-rows';

/** Every customer by name, with their machines, without keeping other requests waiting. */
export async function* allCustomers(sql: Sql): AsyncGenerator<[Customer, Machine[]]> {
  const select = sql
    .selectFrom('customers')
    .selectAll()
    .where(IS_CURRENT)
    .orderBy('sortName')
    .orderBy('id')
    .limit(BATCH_SIZE);
  const batches = readInBatches<Parameters<typeof toCustomer>[0]>((last) =>
    (last
      ? select.where(raw<boolean>`("sortName", id) > (${last.sortName}, ${last.id})`)
      : select
    ).execute(),
  );
  for await (const rows of batches) {
    const machines = new Map(rows.map(({ id }) => [id, [] as Machine[]]));
    const found = await sql
      .selectFrom('machines')
      .select(MACHINE_COLUMNS)
      .where('customerId', 'in', [...machines.keys()])
      .where(IS_CURRENT)
      .orderBy('seq')
      .execute();
    for (const machine of found) machines.get(machine.customerId)?.push(machine);
    for (const row of rows) yield [toCustomer(row), machines.get(row.id) ?? []];
  }
}
