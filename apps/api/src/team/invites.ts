import { type Reply, SECOND } from '@dispatch/domain';
import { issueLinkToken, linkTo, voidLink } from '../auth/links';
import { ADMINS } from '../context/change-feed';
import { commit, type Transaction } from '../context/commit';
import type { Context } from '../context/context';
import type { Handler } from '../context/handler';
import { because, found, RequestError } from '../foundation/request-error';
import { withTimeLimit } from '../foundation/time-limit';
import { linkEmail } from '../mail/emails';
import { findUserRow, loadUser } from '../rows/user-rows';
import { insertUser } from '../auth/users';
import { applyMemberEdit } from './members';

/** Under the app's own 10 s, so an admin gets the link even when the mail server hangs. */
const MAIL_WAIT_MS = 8 * SECOND;

/** The link is stored before it is mailed, and is returned whether or not the mail got out. */
async function sendLink(
  context: Context,
  accountFor: (tx: Transaction) => Promise<string>,
): Promise<Reply<'invite'>> {
  const { user, token } = await commit(context, async (tx) => {
    const user = await loadUser(tx.sql, await accountFor(tx));
    if (user.state === 'disabled') throw because('technician_not_active', 'member_disabled');
    tx.announce(ADMINS, 'team');
    return { user, token: await issueLinkToken(tx.sql, user.id, tx.now) };
  });
  const link = linkTo(context.publicUrl(), 'invite', token);
  if (!context.mailer) return { user, link, mail: 'not_set_up' };
  const sending = context.mailer.send(await linkEmail(user, link));
  const delivery = await withTimeLimit(sending, MAIL_WAIT_MS, 'unconfirmed' as const);
  return { user, link, mail: delivery === 'refused' ? 'failed' : delivery };
}

export const invite: Handler<'invite'> = (context, { body: { id, ...person } }) =>
  sendLink(context, async (tx) => {
    const earlier = id && (await findUserRow(tx.sql, 'id', id));
    if (!earlier) return insertUser(tx, person, id ?? undefined);
    // The first reply was lost. The admin may have corrected the form since.
    if (earlier.passwordHash) throw new RequestError('member_has_joined');
    return (await applyMemberEdit(tx, earlier.id, person)).id;
  });

export const renewLink: Handler<'renewLink'> = async (context, { id }) => {
  const { link, mail } = await sendLink(context, async () => id);
  return { link, mail };
};

/** Someone who never chose a password has never signed in or held a task, so no record names them. */
export const withdrawInvite: Handler<'withdrawInvite'> = (context, { id }) =>
  commit(context, async (tx) => {
    const row = found(await findUserRow(tx.sql, 'id', id));
    if (row.passwordHash) throw new RequestError('member_has_joined');
    await voidLink(tx.sql, id);
    await tx.sql.deleteFrom('changeCounters').where('audience', '=', id).execute();
    await tx.sql.deleteFrom('users').where('id', '=', id).execute();
    tx.announce(ADMINS, 'team');
    return undefined;
  });
