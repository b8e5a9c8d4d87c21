import { DAY, LIMITS } from '@dispatch/domain';
import type { Context } from '../context/context';
import type { Sql } from '../database/database';
import { hashToken, newToken } from './tokens';

/** A browser does not send what follows the #, so no proxy can log the token. */
export function linkTo(publicUrl: string, page: 'setup' | 'invite', token: string): string {
  return `${publicUrl}/app/${page}#token=${token}`;
}

export async function voidLink(sql: Sql, userId: string): Promise<void> {
  await sql.deleteFrom('links').where('userId', '=', userId).execute();
}

/** A user has one link at most. With no user, it is a set-up link. */
export async function issueLinkToken(
  sql: Sql,
  userId: string | null,
  now: number,
): Promise<string> {
  const { token, tokenHash } = newToken();
  if (userId) await voidLink(sql, userId);
  await sql
    .insertInto('links')
    .values({ tokenHash, userId, expiresAt: now + LIMITS.linkDays * DAY })
    .execute();
  return token;
}

/** Each process prints its own set-up link, and all of them work until one is used. */
export function issueSetUpToken({ db, now }: Context): Promise<string | null> {
  return db.write(async (sql) => {
    const admin = await sql
      .selectFrom('users')
      .select('id')
      .where('role', '=', 'admin')
      .limit(1)
      .executeTakeFirst();
    return admin ? null : issueLinkToken(sql, null, now());
  });
}

export function findLink(
  sql: Sql,
  token: string,
  now: number,
): Promise<{ userId: string | null } | undefined> {
  return sql
    .selectFrom('links')
    .select('userId')
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}
