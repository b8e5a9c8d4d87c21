import type { Status } from '@dispatch/domain';
import type { Sql } from '../database/database';
import { prepared } from '../database/prepared';
import type { Tables } from '../database/tables';

/** The owner under which every task is counted, besides its technician. */
export const WHOLE_SHOP = 'shop';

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

/** Adds up a transaction's changes to the stored counts, so that each count is written once. */
export class CountChanges {
  private readonly rows = new Map<string, Tables['taskCounts']>();

  add({ status, technicianId }: { status: Status; technicianId: string | null }, by: 1 | -1): void {
    for (const owner of technicianId ? [WHOLE_SHOP, technicianId] : [WHOLE_SHOP]) {
      const key = `${owner} ${status}`;
      this.rows.set(key, { owner, status, count: (this.rows.get(key)?.count ?? 0) + by });
    }
  }

  async save(sql: Sql): Promise<void> {
    for (const row of this.rows.values()) if (row.count !== 0) await addToCount(sql, row);
  }
}
