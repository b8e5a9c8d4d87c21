import type { User } from '@dispatch/domain';
import { v7 as newId } from 'uuid';
import { ADMINS } from '../context/change-feed';
import type { Transaction } from '../context/commit';
import type { Sql } from '../database/database';
import { prepared } from '../database/prepared';
import { conflictAt } from '../foundation/request-error';
import { requireOnePhone } from '../rows/shop-rows';
import { findUserRow } from '../rows/user-rows';

export async function requireFreeEmail(sql: Sql, email: string): Promise<void> {
  if (await findUserRow(sql, 'email', email)) throw conflictAt('email', 'email_taken');
}

export async function insertUser(
  { sql, now }: Transaction,
  person: Pick<User, 'name' | 'email' | 'role'> & Partial<Pick<User, 'phone' | 'language'>>,
  id = newId(),
): Promise<string> {
  await requireFreeEmail(sql, person.email);
  await requireOnePhone(sql, person.phone);
  await sql
    .insertInto('users')
    .values({ ...person, id, state: 'invited', version: 1, createdAt: now })
    .execute();
  return id;
}

/** Wakes the admins, whose tasks and map also show the person, and that person's own devices. */
export function announceUser(tx: Pick<Transaction, 'announce'>, id: string): void {
  tx.announce(ADMINS, 'team', 'tasks', 'live');
  tx.announce(id, 'team');
}

export const noteContact = prepared((sql, { userId, now }: { userId: string; now: number }) =>
  sql.updateTable('users').set({ lastContactAt: now }).where('id', '=', userId),
);
