import { commit } from '../context/commit';
import type { Context } from '../context/context';
import type { Caller, Handler } from '../context/handler';
import { invalidAt, RequestError } from '../foundation/request-error';
import { requireOnePhone } from '../rows/shop-rows';
import { findUserRow, loadUser } from '../rows/user-rows';
import { announceUser } from './users';
import { failuresOf, isRightPassword } from './failures';
import { setPassword } from './sessions';

export const me: Handler<'me'> = ({ db }, { caller }) => loadUser(db.sql, caller.id);

export const editProfile: Handler<'editProfile'> = (context, { caller, body }) =>
  commit(context, async (tx) => {
    const before = await loadUser(tx.sql, caller.id);
    const {
      phone = before.phone,
      pushToken = before.pushToken,
      hasAlerts = before.hasAlerts,
      language = before.language,
    } = body;
    await requireOnePhone(tx.sql, body.phone);
    const version = before.version + Number(phone !== before.phone || language !== before.language);
    await tx.sql
      .updateTable('users')
      .set({
        phone,
        pushToken,
        language,
        version,
        ...(hasAlerts !== null && { hasAlerts: hasAlerts ? 1 : 0 }),
      })
      .where('id', '=', caller.id)
      .execute();
    if (version !== before.version || hasAlerts !== before.hasAlerts) announceUser(tx, caller.id);
    return { ...before, phone, pushToken, hasAlerts, language, version };
  });

async function hasSetPassword({ db }: Context, { tokenHash }: Caller): Promise<boolean> {
  const session = await db.sql
    .selectFrom('sessions')
    .select('hasSetPassword')
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  return session?.hasSetPassword === 1;
}

export const changePassword: Handler<'changePassword'> = async (context, { caller, body }) => {
  const checked = (await findUserRow(context.db.sql, 'id', caller.id))?.passwordHash;
  const failures = failuresOf(context, 'password', caller.id);
  const isRight = (password: string): Promise<boolean> =>
    isRightPassword(context, failures, password, checked);
  if (!(await isRight(body.currentPassword))) {
    // This sign-in has already made the change, and its reply was lost.
    if ((await hasSetPassword(context, caller)) && (await isRight(body.newPassword)))
      return { ok: true };
    // Not a 401, which would sign the user out over a typo.
    throw invalidAt('currentPassword', 'wrong_password');
  }

  const passwordHash = await context.passwords.withHasher(({ hash }) => hash(body.newPassword));
  await commit(context, async (tx) => {
    // A reset made meanwhile has ended this sign-in, and must not be undone by it.
    const user = await findUserRow(tx.sql, 'id', caller.id);
    if (user?.passwordHash !== checked) throw new RequestError('unauthenticated');
    await setPassword(tx, caller.id, passwordHash, caller.tokenHash);
  });
  return { ok: true };
};
