import type { Status } from '@dispatch/domain';
import type { Sql } from '../database/database';
import type { Tables } from '../database/tables';

/** The owner under which every task is counted, besides its technician. */
export const WHOLE_SHOP = 'shop';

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
    const rows = [...this.rows.values()].filter(({ count }) => count !== 0);
    if (rows.length === 0) return;
    await sql
      .insertInto('taskCounts')
      .values(rows)
      .onConflict((row) =>
        row
          .columns(['owner', 'status'])
          .doUpdateSet((eb) => ({ count: eb('taskCounts.count', '+', eb.ref('excluded.count')) })),
      )
      .execute();
  }
}
