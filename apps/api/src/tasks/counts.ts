import { HELD_STATUSES, type Status } from '@dispatch/domain';
import type { Sql } from '../database/database';
import { WHOLE_SHOP } from '../context/task-counts';

export function storedCounts(
  sql: Sql,
  technicianId: string | undefined,
): Promise<{ status: Status; count: number }[]> {
  return sql
    .selectFrom('taskCounts')
    .select(['status', 'count'])
    .where('owner', '=', technicianId ?? WHOLE_SHOP)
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
