import type { Reply, User } from '@dispatch/domain';
import { reviewAttention } from '../attention/entries';
import { issueLinkToken, linkTo, voidLink } from '../auth/links';
import { commit, type Transaction } from '../context/commit';
import type { Context } from '../context/context';
import type { Handler } from '../context/handler';
import { found, RequestError } from '../foundation/request-error';
import { linkEmail } from '../mail/emails';
import { ADMINS } from '../context/change-feed';
import { heldTaskCounts } from '../tasks/counts';
import { openTasksOf } from '../rows/task-rows';
import {
  activeAdminIds,
  byName,
  findUserRow,
  insertUser,
  loadUser,
  toUser,
} from '../rows/user-rows';

export const listTeam: Handler<'listTeam'> = async ({ db }) => {
  const users = await db.sql.selectFrom('users').selectAll().execute();
  const held = await heldTaskCounts(db.sql);
  return {
    members: users
      .sort(byName)
      .map((user) => ({ ...toUser(user), openTaskCount: held.get(user.id) ?? 0 })),
  };
};

/** The link is stored before it is mailed, and is returned whether or not the mail got out. */
async function sendLink(
  context: Context,
  accountFor: (tx: Transaction) => Promise<string>,
): Promise<Reply<'invite'>> {
  const { user, token } = await commit(context, async (tx) => {
    const user = await loadUser(tx.sql, await accountFor(tx));
    if (user.state === 'disabled')
      throw new RequestError('technician_not_active', { message: 'Enable this account first' });
    return { user, token: await issueLinkToken(tx.sql, user.id, tx.now) };
  });
  const link = linkTo(context.publicUrl(), 'invite', token);
  if (!context.mailer) return { user, link, mail: 'not_set_up' };
  const delivery = await context.mailer.send(linkEmail(user, link));
  return { user, link, mail: delivery === 'sent' ? 'sent' : 'failed' };
}

export const invite: Handler<'invite'> = (context, { body }) =>
  sendLink(context, (tx) => {
    tx.announce(ADMINS, 'team');
    return insertUser(tx, body);
  });

export const renewLink: Handler<'renewLink'> = async (context, { id }) => {
  const { link, mail } = await sendLink(context, async () => id);
  return { link, mail };
};

export const setMemberState: Handler<'setMemberState'> = (context, { id, body }) =>
  commit(context, async (tx) => {
    const row = found(await findUserRow(tx.sql, 'id', id));
    // Someone who never chose a password is still only invited.
    const state: User['state'] =
      body.state === 'active' && !row.passwordHash ? 'invited' : body.state;
    if (state === row.state) return toUser(row);

    if (state === 'disabled') {
      // The write lock keeps two admins from disabling each other at the same moment.
      const admins = await activeAdminIds(tx.sql);
      if (admins.every((adminId) => adminId === id)) throw new RequestError('last_admin');
      await voidLink(tx.sql, id);
    }
    const held = await openTasksOf(tx.sql, 'technicianId', id);
    await tx.sql.updateTable('users').set({ state }).where('id', '=', id).execute();
    for (const { task } of held) {
      const technician = task.technician && { ...task.technician, state };
      await reviewAttention(tx, task, { ...task, technician });
    }
    tx.announce(ADMINS, 'team', 'tasks', 'live');
    tx.announce(id, 'team');
    return toUser({ ...row, state });
  });
