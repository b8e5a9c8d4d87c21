import type { SignedIn } from '@dispatch/domain';
import { getCountryForTimezone } from 'countries-and-timezones';
import { commit, type Transaction } from '../context/commit';
import type { Context } from '../context/context';
import type { Call, Handler } from '../context/handler';
import { RequestError } from '../foundation/request-error';
import { findUserRow, loadUser } from '../rows/user-rows';
import { insertUser } from './users';
import { failuresOf, isRightPassword } from './failures';
import { findLink } from './links';
import { setPassword, startSession } from './sessions';

async function requireLink(
  context: Context,
  { body, address }: Pick<Call<'checkLink'>, 'body' | 'address'>,
): Promise<{ userId: string | null }> {
  const link = await findLink(context.db.sql, body.token, context.now());
  // A link cannot be guessed, so a good one works whatever else came from that address.
  if (link) return link;
  const failures = failuresOf(context, 'link', address());
  await failures.refuseIfLockedOut();
  await failures.add();
  throw new RequestError('invalid_link');
}

export const checkLink: Handler<'checkLink'> = async (context, call) => {
  const { userId } = await requireLink(context, call);
  if (!userId) return { account: null };
  const { id, name, email, language } = await loadUser(context.db.sql, userId);
  return { account: { id, name, email, language } };
};

/** Sets a password from a link and signs in. `accountFor` gives the account that it opens. */
async function redeemLink(
  context: Context,
  call: Call<'setUp'> | Call<'acceptInvite'>,
  accountFor: (tx: Transaction, linkUserId: string | null) => Promise<string>,
): Promise<SignedIn> {
  const { body } = call;
  await requireLink(context, call);
  const passwordHash = await context.passwords.withHasher(({ hash }) => hash(body.password));
  return commit(context, async (tx) => {
    const link = await findLink(tx.sql, body.token, tx.now);
    if (!link) throw new RequestError('invalid_link');
    const userId = await accountFor(tx, link.userId);
    await tx.sql.updateTable('users').set({ state: 'active' }).where('id', '=', userId).execute();
    await setPassword(tx, userId, passwordHash);
    return startSession(tx, userId);
  });
}

export const setUp: Handler<'setUp'> = (context, call) =>
  redeemLink(context, call, async (tx, linkUserId) => {
    if (linkUserId) throw new RequestError('invalid_link');
    await tx.sql.deleteFrom('links').where('userId', 'is', null).execute();
    const { shop } = call.body;
    if (shop) {
      const country = shop.country ?? getCountryForTimezone(shop.timeZone ?? '')?.id ?? null;
      await tx.sql
        .updateTable('shop')
        .set({ ...shop, country })
        .execute();
    }
    return insertUser(tx, { name: call.body.name, email: call.body.email, role: 'admin' });
  });

export const acceptInvite: Handler<'acceptInvite'> = (context, call) =>
  redeemLink(context, call, async (_, linkUserId) => {
    if (!linkUserId) throw new RequestError('invalid_link');
    return linkUserId;
  });

export const signIn: Handler<'signIn'> = async (context, { body, address }) => {
  const checked = (await findUserRow(context.db.sql, 'email', body.email))?.passwordHash;
  // Counted for each password, so that a reset also ends the lock-out that led to it.
  const failures = failuresOf(context, 'password', address(), body.email, checked ?? '');
  if (!(await isRightPassword(context, failures, body.password, checked)))
    throw new RequestError('invalid_credentials');

  return commit(context, async (tx) => {
    const user = await findUserRow(tx.sql, 'email', body.email);
    // The password may have been reset while the old one was being checked.
    if (!user || user.passwordHash !== checked) throw new RequestError('invalid_credentials');
    if (user.state !== 'active') throw new RequestError('account_disabled');
    return startSession(tx, user.id);
  });
};

export const signOut: Handler<'signOut'> = async ({ db }, { caller }) => {
  await db.write((sql) =>
    sql.deleteFrom('sessions').where('tokenHash', '=', caller.tokenHash).execute(),
  );
  return { ok: true };
};
