import { DAY, HOUR, SECOND, type SignedIn } from '@dispatch/domain';
import type { Transaction } from '../context/commit';
import type { Context } from '../context/context';
import type { Caller } from '../context/handler';
import { prepared } from '../database/prepared';
import { RequestError } from '../foundation/request-error';
import { loadUser } from '../rows/user-rows';
import { announceUser, noteContact } from './users';
import { voidLink } from './links';
import { hashToken, newToken } from './tokens';

export const SESSION_IDLE_MS = 90 * DAY;
/** How far the two "last used" times may lag, so that most requests write nothing. */
const SESSION_PRECISION_MS = HOUR;
const CONTACT_PRECISION_MS = 20 * SECOND;

const selectSession = prepared((sql, { tokenHash }: { tokenHash: string }) =>
  sql
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'role', 'name', 'state', 'lastContactAt', 'lastUsedAt', 'isRevoked'])
    .where('tokenHash', '=', tokenHash),
);

/** Reads the account on every request, so that disabling it takes effect in every process at once. */
export async function authenticate(context: Context, header: string | undefined): Promise<Caller> {
  const token = /^Bearer +(\S+)$/i.exec(header ?? '')?.[1];
  if (!token) throw new RequestError('unauthenticated');
  const tokenHash = hashToken(token);
  const [session] = await selectSession(context.db.sql, { tokenHash });
  const now = context.now();
  if (!session || now - session.lastUsedAt > SESSION_IDLE_MS)
    throw new RequestError('unauthenticated');
  if (session.state !== 'active') throw new RequestError('account_disabled');
  if (session.isRevoked) throw new RequestError('unauthenticated');

  const caller = { id: session.id, role: session.role, name: session.name, tokenHash };
  if (
    now - session.lastUsedAt > SESSION_PRECISION_MS ||
    (caller.role === 'technician' && now - (session.lastContactAt ?? 0) > CONTACT_PRECISION_MS)
  ) {
    await noteUse(context, caller, now);
  }
  return caller;
}

async function noteUse({ db, log }: Context, caller: Caller, now: number): Promise<void> {
  try {
    await db.writeUnordered(async (sql) => {
      await noteContact(sql, { userId: caller.id, now });
      await sql
        .updateTable('sessions')
        .set({ lastUsedAt: now })
        .where('tokenHash', '=', caller.tokenHash)
        .where('lastUsedAt', '<', now - SESSION_PRECISION_MS)
        .execute();
    });
  } catch (error) {
    // With a full disk, everyone can still read.
    if (!db.isOutage(error)) throw error;
    log.warn({ err: error }, 'Could not record when an account was last used');
  }
}

export async function startSession({ sql, now }: Transaction, userId: string): Promise<SignedIn> {
  const { token, tokenHash } = newToken();
  await sql
    .insertInto('sessions')
    .values({ tokenHash, userId, lastUsedAt: now, isRevoked: 0, hasSetPassword: 0 })
    .execute();
  return { token, user: await loadUser(sql, userId) };
}

/** The tokens stay refused after the account is enabled again: one may be on a lost phone. */
export async function revokeSessions({ sql }: Transaction, userId: string): Promise<void> {
  await sql.updateTable('sessions').set({ isRevoked: 1 }).where('userId', '=', userId).execute();
}

/** A new password ends the account's link and its sign-ins, except the one given. */
export async function setPassword(
  tx: Transaction,
  userId: string,
  passwordHash: string,
  keptTokenHash = '',
): Promise<void> {
  const { sql } = tx;
  await sql.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
  await voidLink(sql, userId);
  await sql
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('tokenHash', '!=', keptTokenHash)
    .execute();
  await sql
    .updateTable('sessions')
    .set({ hasSetPassword: 1 })
    .where('userId', '=', userId)
    .execute();
  // The other devices find out now, not when their long polls run out.
  announceUser(tx, userId);
}
