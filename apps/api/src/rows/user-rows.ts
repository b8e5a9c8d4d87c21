import { toInstant, type User } from '@dispatch/domain';
import type { Sql } from '../database/database';
import type { Tables } from '../database/tables';
import { found } from '../foundation/request-error';

export type UserRow = Tables['users'];

const collator = new Intl.Collator('en');

export function byName(a: { name: string; id: string }, b: { name: string; id: string }): number {
  return collator.compare(a.name, b.name) || (a.id < b.id ? -1 : 1);
}

export function toUser(row: UserRow): User {
  return {
    id: row.id,
    // This server is its own identity provider.
    authId: row.id,
    role: row.role,
    name: row.name,
    phone: row.phone,
    email: row.email,
    state: row.state,
    pushToken: row.pushToken,
    hasAlerts: row.hasAlerts === null ? null : row.hasAlerts === 1,
    awayFrom: row.awayFrom,
    awayUntil: row.awayUntil,
    language: row.language,
    version: row.version,
    createdAt: toInstant(row.createdAt),
  };
}

export function findUserRow(
  sql: Sql,
  by: 'id' | 'email',
  value: string,
): Promise<UserRow | undefined> {
  return sql.selectFrom('users').selectAll().where(by, '=', value).executeTakeFirst();
}

export async function loadUser(sql: Sql, id: string): Promise<User> {
  return toUser(found(await findUserRow(sql, 'id', id)));
}

export async function activeAdminIds(sql: Sql): Promise<string[]> {
  const admins = await sql
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'admin')
    .where('state', '=', 'active')
    .execute();
  return admins.map(({ id }) => id);
}
