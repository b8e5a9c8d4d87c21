import { HELD_STATUSES, type Status, type Task } from '@dispatch/domain';
import type { Sql } from '../database/database';
import { prepared } from '../database/prepared';
import type { Tables } from '../database/tables';

/** The owner under which every task is counted, besides its technician. */
const SHOP = 'shop';

const addToCount = prepared((sql, { owner, status, count }: Tables['taskCounts']) =>
  sql
    .insertInto('taskCounts')
    .values({ owner, status, count })
    .onConflict((row) =>
      row
        .columns(['owner', 'status'])
        .doUpdateSet((eb) => ({ count: eb('taskCounts.count', '+', eb.ref('excluded.count')) })),
    ),
);

/** Null is a task that does not exist, or is deleted. */
export async function recount(sql: Sql, before: Task | null, after: Task | null): Promise<void> {
  if (before?.status === after?.status && before?.technicianId === after?.technicianId) return;
  for (const [task, count] of [
    [before, -1],
    [after, 1],
  ] as const) {
    if (!task) continue;
    await addToCount(sql, { owner: SHOP, status: task.status, count });
    if (task.technicianId)
      await addToCount(sql, { owner: task.technicianId, status: task.status, count });
  }
}

export function storedCounts(
  sql: Sql,
  technicianId: string | undefined,
): Promise<{ status: Status; count: number }[]> {
  return sql
    .selectFrom('taskCounts')
    .select(['status', 'count'])
    .where('owner', '=', technicianId ?? SHOP)
    .execute();
}

/** By technician id. */
export async function heldTaskCounts(sql: Sql): Promise<Map<string, number>> {
  const rows = await sql
    .selectFrom('taskCounts')
    .select((eb) => ['owner', eb.fn.sum<number>('count').as('held')])
    .where('status', 'in', HELD_STATUSES)
    .groupBy('owner')
    .execute();
  return new Map(rows.map((row) => [row.owner, row.held]));
}
