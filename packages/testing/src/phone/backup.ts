import { TABLE_ORDER } from '@dispatch/api/database/tables/index';
import { sql } from 'kysely';
import type { TestServer } from '../server/test-server';

const copyOf = (table: string) => sql.table(`backup_${table}`);

/**
 * Copies every table of a running server, and returns a function that puts the copy back. It stands
 * for any way of restoring, and is much quicker than a restart. A server has one copy at a time.
 */
export async function backUp({ context: { db } }: Pick<TestServer, 'context'>) {
  await db.write(async (tx) => {
    for (const table of TABLE_ORDER) {
      await sql`drop table if exists ${copyOf(table)}`.execute(tx);
      await sql`create table ${copyOf(table)} as select * from ${sql.table(table)}`.execute(tx);
    }
  });
  return () =>
    db.write(async (tx) => {
      for (const table of TABLE_ORDER.toReversed()) await tx.deleteFrom(table).execute();
      for (const table of TABLE_ORDER) {
        await sql`insert into ${sql.table(table)} select * from ${copyOf(table)}`.execute(tx);
      }
    });
}
