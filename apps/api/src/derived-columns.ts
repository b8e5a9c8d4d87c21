import type { Database, Sql } from './database/database';
import { updateRows } from './database/update-rows';
import { customerSearchColumns } from './search/folded-text';

/** Raise it in a release that changes what a derived column holds, such as how text is folded. */
const FORMAT = 1;

async function refoldCustomers(sql: Sql): Promise<void> {
  const customers = await sql.selectFrom('customers').selectAll().execute();
  const rows = customers.map((row) => ({ id: row.id, ...customerSearchColumns(row) }));
  await updateRows(sql, 'customers', rows);
}

/** Today's rules fill these columns, so a migration, which must never change, cannot. */
export function fillDerivedColumns(db: Database): Promise<void> {
  return db.write(async (sql) => {
    const stored = await sql.selectFrom('derivedFormat').select('version').executeTakeFirst();
    if (stored?.version === FORMAT) return;
    await refoldCustomers(sql);
    await sql.deleteFrom('derivedFormat').execute();
    await sql.insertInto('derivedFormat').values({ version: FORMAT }).execute();
  });
}
