import { MINUTE } from '@dispatch/domain';
import { v7 as newId } from 'uuid';
import { ADMINS } from '../../context/change-feed';
import { commit } from '../../context/commit';
import type { Context } from '../../context/context';
import { type DatabaseJob, nextSeq, type Sql } from '../../database/database';
import { inBatches } from '../../foundation/batches';
import { newCustomerRow } from '../editor';
import type { ImportPlan } from './plan';

// One transaction would keep the write lock from every technician until the last row. So rows are
// written a batch at a time, hidden by their `importId`, and one short transaction clears it.

/** An import that has written nothing for this long was cut off with its server. */
export const ABANDONED_AFTER_MS = 2 * MINUTE;

export async function countFinishedImports(sql: Sql): Promise<number> {
  const { count } = await sql
    .selectFrom('imports')
    .select((row) => row.fn.count<number>('finishedAt').as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

/** Leaves a finished import alone, since a commit that seemed to fail may have gone through. */
function discard({ db }: Context, importId: string): Promise<void> {
  return db.write(async (sql) => {
    const { numDeletedRows } = await sql
      .deleteFrom('imports')
      .where('id', '=', importId)
      .where('finishedAt', 'is', null)
      .executeTakeFirstOrThrow();
    if (Number(numDeletedRows) === 0) return;
    const hidden = sql.selectFrom('customers').select('id').where('importId', '=', importId);
    await sql.deleteFrom('machines').where('customerId', 'in', hidden).execute();
    for (const table of ['machines', 'customers'] as const)
      await sql.deleteFrom(table).where('importId', '=', importId).execute();
  });
}

export async function discardAbandonedImports(context: Context): Promise<void> {
  const abandoned = await context.db.sql
    .selectFrom('imports')
    .select('id')
    .where('finishedAt', 'is', null)
    .where('updatedAt', '<', context.now() - ABANDONED_AFTER_MS)
    .execute();
  for (const { id } of abandoned) await discard(context, id);
}

/** Throws if the import was discarded meanwhile, so that no part of it can ever show. */
async function recordProgress(
  sql: Sql,
  importId: string,
  change: { updatedAt: number; written?: number; finishedAt?: number },
): Promise<void> {
  await sql
    .updateTable('imports')
    .set(change)
    .where('id', '=', importId)
    .returning('id')
    .executeTakeFirstOrThrow();
}

async function writeHidden(
  { db, now }: Context,
  importId: string,
  adminId: string,
  { customers, machines }: ImportPlan,
): Promise<void> {
  const startedAt = now();
  let written = 0;
  const writeBatch = (size: number, insert: DatabaseJob<unknown>): Promise<void> =>
    db.write(async (sql) => {
      await insert(sql);
      await recordProgress(sql, importId, { written: (written += size), updatedAt: now() });
    });

  const total = customers.length + machines.length;
  await db.write((sql) =>
    sql
      .insertInto('imports')
      .values({ id: importId, written, total, updatedAt: startedAt })
      .execute(),
  );
  for await (const batch of inBatches(customers)) {
    const rows = batch.map((input) => ({
      ...newCustomerRow(input, adminId, startedAt),
      importId,
    }));
    await writeBatch(rows.length, (sql) => sql.insertInto('customers').values(rows).execute());
  }
  for await (const batch of inBatches(machines)) {
    await writeBatch(batch.length, async (sql) => {
      const { seq } = await sql
        .selectNoFrom(nextSeq('machines').as('seq'))
        .executeTakeFirstOrThrow();
      const rows = batch.map(({ customerId, isCustomerNew, fields }, index) => ({
        ...fields,
        id: newId(),
        seq: seq + index,
        customerId,
        // A new customer's machines are hidden with the customer.
        importId: isCustomerNew ? null : importId,
      }));
      await sql.insertInto('machines').values(rows).execute();
    });
  }
}

/**
 * Writes all of a plan or nothing. It resolves false, with nothing written, when another server has
 * finished an import since `finishedImports` was counted: the plan may repeat its customers.
 */
export async function writePlan(
  context: Context,
  adminId: string,
  plan: ImportPlan,
  finishedImports: number,
): Promise<boolean> {
  if (plan.customers.length + plan.machines.length === 0) return true;
  const importId = newId();
  try {
    await writeHidden(context, importId, adminId, plan);
    return await commit(context, async ({ sql, now, announce }) => {
      if ((await countFinishedImports(sql)) !== finishedImports) return false;
      await recordProgress(sql, importId, { updatedAt: now, finishedAt: now });
      for (const table of ['customers', 'machines'] as const) {
        await sql
          .updateTable(table)
          .set({ importId: null })
          .where('importId', '=', importId)
          .execute();
      }
      announce(ADMINS, 'customers');
      return true;
    });
  } finally {
    // If this fails too, the rows stay hidden until the hourly clean-up.
    await discard(context, importId).catch((err: unknown) =>
      context.log.error({ err }, 'An unfinished import could not be removed yet'),
    );
  }
}
