import { type InferResult, type RawBuilder, sql as raw } from 'kysely';
import type { Sql } from '../database/database';

/** Taken under the write lock, so changes commit in the order of their numbers on both engines. */
export const NEXT_CHANGE: RawBuilder<number> = raw`(select coalesce(max("changeSeq"), 0) + 1 from tasks)`;

/** The tasks that changed after a point, oldest change first, with all that search reads. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely infers the row.
export function selectChangedTasks(sql: Sql, after: number) {
  return sql
    .selectFrom('tasks')
    .innerJoin('customers', 'customers.id', 'tasks.customerId')
    .leftJoin('machines', 'machines.id', 'tasks.machineId')
    .select(['changeSeq', 'tasks.seq', 'tasks.id', 'tasks.deletedAt', 'status', 'scheduledFor'])
    .select(['tasks.customerId', 'machineId', 'technicianId', 'followsTaskId'])
    .select(['title', 'description', 'machineText', 'resolutionNote', 'closedAddress'])
    .select(['name', 'addressText', 'phone', 'customers.deletedAt as customerDeletedAt'])
    .select(['brand', 'model', 'serial'])
    .where('changeSeq', '>', after)
    .orderBy('changeSeq');
}

export type ChangedTask = InferResult<ReturnType<typeof selectChangedTasks>>[number];

/** The index reads a customer and machine with any task of theirs, so marking one task is enough. */
export async function markOneTaskChanged(
  sql: Sql,
  owner: 'customerId' | 'machineId',
  id: string,
): Promise<void> {
  const newest = sql
    .selectFrom('tasks')
    .select('seq')
    .where(owner, '=', id)
    .orderBy('seq', 'desc')
    .limit(1);
  await sql
    .updateTable('tasks')
    .set({ changeSeq: NEXT_CHANGE })
    .where('seq', '=', newest)
    .execute();
}
