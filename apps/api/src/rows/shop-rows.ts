import type { Shop } from '@dispatch/domain';
import type { Sql } from '../database/database';
import { isOneNumber } from '../foundation/phone-numbers';
import { invalidAt } from '../foundation/request-error';

export async function readShop(sql: Sql): Promise<Shop> {
  const { isAskedFor, ...shop } = await sql
    .selectFrom('shop')
    .selectAll()
    .executeTakeFirstOrThrow();
  return isAskedFor ? { ...shop, isAskedFor: true } : shop;
}

/** Refuses what the shop's country shows to be a number with another, or an extension, after it. */
export async function requireOnePhone(sql: Sql, phone: string | null | undefined): Promise<void> {
  if (phone && !isOneNumber(phone, (await readShop(sql)).country))
    throw invalidAt('phone', 'more_than_a_phone');
}

/** Where "today" is: the zone that the caller gave, or else the shop's. Undefined is the server's. */
export async function zoneFor(sql: Sql, given?: string): Promise<string | undefined> {
  return given ?? (await readShop(sql)).timeZone ?? undefined;
}
