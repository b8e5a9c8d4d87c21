import { toInstant, type User } from '@dispatch/domain';
import { v7 as newId } from 'uuid';
import type { Transaction } from '../context/commit';
import type { Sql } from '../database/database';
import { prepared } from '../database/prepared';
import type { Tables } from '../database/tables';
import { conflictAt, found } from '../foundation/request-error';

type UserRow = Tables['users'];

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

export async function insertUser(
  { sql, now }: Transaction,
  person: Pick<User, 'name' | 'email' | 'role'> & { phone?: string | null },
): Promise<string> {
  if (await findUserRow(sql, 'email', person.email)) throw conflictAt('email', 'email_taken');
  const id = newId();
  await sql
    .insertInto('users')
    .values({ ...person, id, state: 'invited', createdAt: now })
    .execute();
  return id;
}

export const noteContact = prepared((sql, { userId, now }: { userId: string; now: number }) =>
  sql.updateTable('users').set({ lastContactAt: now }).where('id', '=', userId),
);
