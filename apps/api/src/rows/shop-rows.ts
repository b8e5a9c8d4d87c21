import type { Shop } from '@dispatch/domain';
import type { Sql } from '../database/database';

export function readShop(sql: Sql): Promise<Shop> {
  return sql.selectFrom('shop').selectAll().executeTakeFirstOrThrow();
}

/** Where "today" is: the zone that the caller gave, or else the shop's. Undefined is the server's. */
export async function zoneFor(sql: Sql, given?: string): Promise<string | undefined> {
  return given ?? (await readShop(sql)).timeZone ?? undefined;
}
