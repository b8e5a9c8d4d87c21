import { instantOrNull } from '@dispatch/domain';
import type { Database, Sql } from './database/database';
import { updateRows } from './database/update-rows';
import { customerSearchColumns } from './search/folded-text';
import { earlierRepairsOf, refoldTasks, repairsColumn } from './tasks/derived';

/** Raise it in a release that changes what a derived column holds, such as how text is folded. */
const FORMAT = 1;

async function refoldCustomers(sql: Sql): Promise<void> {
  const customers = await sql.selectFrom('customers').selectAll().execute();
  const rows = customers.map((row) => ({ id: row.id, ...customerSearchColumns(row) }));
  await updateRows(sql, 'customers', rows);
}

async function fillEarlierRepairs(sql: Sql): Promise<void> {
  const tasks = await sql
    .selectFrom('tasks')
    .select(['id', 'machineId', 'completedAt'])
    .where('showsEarlierRepairs', '=', 1)
    .execute();
  const rows = [];
  for (const { id, machineId, completedAt } of tasks) {
    const task = { showsEarlierRepairs: true, machineId, completedAt: instantOrNull(completedAt) };
    rows.push({ id, earlierRepairs: repairsColumn(await earlierRepairsOf(sql, task)) });
  }
  await updateRows(sql, 'tasks', rows);
}

/** Today's rules fill these columns, so a migration, which must never change, cannot. */
export function fillDerivedColumns(db: Database): Promise<void> {
  return db.write(async (sql) => {
    const stored = await sql.selectFrom('derivedFormat').select('version').executeTakeFirst();
    if (stored?.version === FORMAT) return;
    await refoldCustomers(sql);
    await refoldTasks(sql);
    await fillEarlierRepairs(sql);
    await sql.deleteFrom('derivedFormat').execute();
    await sql.insertInto('derivedFormat').values({ version: FORMAT }).execute();
  });
}
