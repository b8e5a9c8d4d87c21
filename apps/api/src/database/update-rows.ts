import { sql as raw } from 'kysely';
import { inBatches } from '../foundation/batches';
import type { Sql } from './database';
import type { Tables } from './tables';

/** Gives each row its own values, a batch to a statement. All rows name the same text columns. */
export async function updateRows<Table extends 'customers' | 'tasks'>(
  sql: Sql,
  table: Table,
  rows: ({ id: string } & Partial<Record<keyof Tables[Table], string | null>>)[],
): Promise<void> {
  const { id, ...columns } = rows[0] ?? { id: '' };
  const names = Object.keys(columns) as (keyof Tables[Table] & string)[];
  const settings = names.map((name, i) => raw`${raw.ref(name)} = ${raw.ref(`column${i + 2}`)}`);
  for await (const batch of inBatches(rows)) {
    const values = batch.map((row) => raw`(${row.id}, ${raw.join(names.map((n) => row[n]))})`);
    await raw`update ${raw.table(table)} set ${raw.join(settings)}
      from (values ${raw.join(values)}) as given where id = column1`.execute(sql);
  }
}
