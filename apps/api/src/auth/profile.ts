import { commit } from '../context/commit';
import type { Handler } from '../context/handler';
import { invalidAt, RequestError } from '../foundation/request-error';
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
    } = body;
    await tx.sql
      .updateTable('users')
      .set({ phone, pushToken, ...(hasAlerts !== null && { hasAlerts: hasAlerts ? 1 : 0 }) })
      .where('id', '=', caller.id)
      .execute();
    if (phone !== before.phone || hasAlerts !== before.hasAlerts) announceUser(tx, caller.id);
    return { ...before, phone, pushToken, hasAlerts };
  });

export const changePassword: Handler<'changePassword'> = async (context, { caller, body }) => {
  const checked = (await findUserRow(context.db.sql, 'id', caller.id))?.passwordHash;
  const failures = failuresOf(context, 'password', caller.id);
  // Not a 401, which would sign the user out over a typo.
  if (!(await isRightPassword(context, failures, body.currentPassword, checked)))
    throw invalidAt('currentPassword', 'wrong_password');

  const passwordHash = await context.passwords.withHasher(({ hash }) => hash(body.newPassword));
  await commit(context, async (tx) => {
    // A reset made meanwhile has ended this sign-in, and must not be undone by it.
    const user = await findUserRow(tx.sql, 'id', caller.id);
    if (user?.passwordHash !== checked) throw new RequestError('unauthenticated');
    await setPassword(tx, caller.id, passwordHash, caller.tokenHash);
  });
  return { ok: true };
};
