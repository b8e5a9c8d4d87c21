import {
  IMPORT_PROBLEMS,
  type ImportProblem,
  type ImportResult,
  pick,
  shorten,
} from '@dispatch/domain';
import type { Context } from '../../context/context';
import type { Handler } from '../../context/handler';
import { limitConcurrency } from '../../foundation/concurrency-limit';
import { invalid } from '../../foundation/request-error';
import { readShop } from '../../rows/shop-rows';
import { type Decisions, type ImportPlan, planImport } from './plan';
import type { CustomerFile } from './read-file';
import { readInWorker } from './read-in-worker';
import { ABANDONED_AFTER_MS, countFinishedImports, writePlan } from './write';

const LISTED = 100;
const QUOTED_LENGTH = 60;

/** Each import may need much memory, and must see what the one before it added. */
const imports = limitConcurrency(1);

async function planAndWrite(
  context: Context,
  adminId: string,
  file: CustomerFile,
  decisions: Decisions,
): Promise<ImportPlan> {
  if (file.missingColumn) throw invalid('columns', IMPORT_PROBLEMS[file.missingColumn]);
  for (;;) {
    const finishedImports = await countFinishedImports(context.db.sql);
    const plan = await planImport(context.db.sql, file.customers, decisions);
    if (await writePlan(context, adminId, plan, finishedImports)) return plan;
  }
}

function withMessage(problem: ImportProblem): ImportResult['problems'][number] {
  const { text } = problem.values;
  return {
    ...problem,
    message: IMPORT_PROBLEMS[problem.code] + (text && `: “${shorten(text, QUOTED_LENGTH)}”`),
  };
}

function resultOf(file: CustomerFile, plan: ImportPlan): ImportResult {
  return {
    customersAdded: plan.added.length,
    customersMatched: plan.matched.length,
    machinesAdded: plan.machines.length,
    problems: [...file.problems, ...plan.problems].sort((a, b) => a.row - b.row).map(withMessage),
    addedWithoutPin: plan.added.filter(({ hasPin }) => !hasPin).length,
    added: plan.added.slice(0, LISTED),
    matched: plan.matched.slice(0, LISTED),
    similar: plan.similar,
    otherSheets: file.otherSheets,
    headerRow: file.headerRow,
    columns: file.columns.map((column) =>
      pick(column, ['header', 'examples', 'field', 'isUnsure']),
    ),
  };
}

export const importCustomers: Handler<'importCustomers'> = (context, { caller, query, body }) =>
  imports.run(async () => {
    const { preview, columns, headerRow, ...decisions } = query;
    const { country } = await readShop(context.db.sql);
    const file = await readInWorker({ bytes: body, columns, headerRow, country });
    const plan = preview
      ? await planImport(context.db.sql, file.customers, decisions)
      : await planAndWrite(context, caller.id, file, decisions);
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
