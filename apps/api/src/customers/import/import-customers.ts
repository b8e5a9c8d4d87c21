import type { ImportResult } from '@dispatch/domain';
import type { Context } from '../../context/context';
import type { Handler } from '../../context/handler';
import { limitConcurrency } from '../../foundation/concurrency-limit';
import { invalid } from '../../foundation/request-error';
import { type ImportPlan, planImport } from './plan';
import type { CustomerFile } from './read-file';
import { readInWorker } from './read-in-worker';
import { ABANDONED_AFTER_MS, countFinishedImports, writePlan } from './write';

const LISTED = 100;

/** Each import may need much memory, and must see what the one before it added. */
const imports = limitConcurrency(1);

async function planAndWrite(
  context: Context,
  adminId: string,
  file: CustomerFile,
): Promise<ImportPlan> {
  if (file.missingColumn) throw invalid('columns', file.missingColumn);
  for (;;) {
    const finishedImports = await countFinishedImports(context.db.sql);
    const plan = await planImport(context.db.sql, file.customers);
    if (await writePlan(context, adminId, plan, finishedImports)) return plan;
  }
}

function resultOf({ headerRow, columns, problems }: CustomerFile, plan: ImportPlan): ImportResult {
  return {
    customersAdded: plan.added.length,
    customersMatched: plan.matched.length,
    machinesAdded: plan.machines.length,
    problems,
    addedWithoutPin: plan.added.filter(({ hasPin }) => !hasPin).length,
    added: plan.added.slice(0, LISTED),
    matched: plan.matched.slice(0, LISTED),
    headerRow,
    columns,
  };
}

export const importCustomers: Handler<'importCustomers'> = (context, { caller, query, body }) =>
  imports.run(async () => {
    const { preview, columns, headerRow } = query;
    const file = await readInWorker({ bytes: body, columns, headerRow });
    const plan = preview
      ? await planImport(context.db.sql, file.customers)
      : await planAndWrite(context, caller.id, file);
    return resultOf(file, plan);
  });

export const getImportProgress: Handler<'getImportProgress'> = async ({ db, now }) => {
  const progress = await db.sql
    .selectFrom('imports')
    .select(['written', 'total'])
    .where('finishedAt', 'is', null)
    .where('updatedAt', '>=', now() - ABANDONED_AFTER_MS)
    .orderBy('updatedAt', 'desc')
    .executeTakeFirst();
  return { progress: progress ?? null };
};
