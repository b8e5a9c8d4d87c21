import { toInstant, type User } from '@dispatch/domain';
import { v7 as newId } from 'uuid';
import { ADMINS } from '../context/change-feed';
import type { Transaction } from '../context/commit';
import type { Sql } from '../database/database';
import { prepared } from '../database/prepared';
import type { Tables } from '../database/tables';
import { conflictAt, found } from '../foundation/request-error';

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

export async function requireFreeEmail(sql: Sql, email: string): Promise<void> {
  if (await findUserRow(sql, 'email', email)) throw conflictAt('email', 'email_taken');
}

export async function insertUser(
  { sql, now }: Transaction,
  person: Pick<User, 'name' | 'email' | 'role'> & { phone?: string | null },
): Promise<string> {
  await requireFreeEmail(sql, person.email);
  const id = newId();
  await sql
    .insertInto('users')
    .values({ ...person, id, state: 'invited', createdAt: now })
    .execute();
  return id;
}

/** Wakes the admins, whose tasks and map also show the person, and that person's own devices. */
export function announceUser(tx: Transaction, id: string): void {
  tx.announce(ADMINS, 'team', 'tasks', 'live');
  tx.announce(id, 'team');
}

export const noteContact = prepared((sql, { userId, now }: { userId: string; now: number }) =>
  sql.updateTable('users').set({ lastContactAt: now }).where('id', '=', userId),
);
