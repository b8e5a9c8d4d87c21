import { DAY, LIMITS } from '@dispatch/domain';
import { ADMINS } from '../context/change-feed';
import { commit, type Transaction } from '../context/commit';
import type { Handler } from '../context/handler';
import { activeAdminIds } from '../rows/user-rows';

const MOST_LISTED = 500;

/** A new note is unread for every admin but its writer. */
export async function markNoteUnread(
  tx: Transaction,
  eventId: string,
  writerId: string,
): Promise<void> {
  const readers = (await activeAdminIds(tx.sql)).filter((id) => id !== writerId);
  if (readers.length === 0) return;
  await tx.sql
    .insertInto('unreadNotes')
    .values(readers.map((userId) => ({ userId, eventId })))
    .execute();
  tx.announce(ADMINS, 'notifications');
}

/** Old notes on closed tasks are left out, or they would crowd out those that still matter. */
export const listUnreadNotes: Handler<'listUnreadNotes'> = async ({ db, now }, { caller }) => ({
  notes: await db.sql
    .selectFrom('unreadNotes')
    .innerJoin('events', 'events.id', 'unreadNotes.eventId')
    .innerJoin('tasks', 'tasks.id', 'events.taskId')
    .select(['events.id', 'events.taskId'])
    .where('unreadNotes.userId', '=', caller.id)
    .where('tasks.deletedAt', 'is', null)
    .where((eb) =>
      eb('tasks.closedAt', 'is', null).or(
        'events.receivedAt',
        '>',
        now() - LIMITS.notificationDays * DAY,
      ),
    )
    .orderBy((eb) => eb('tasks.closedAt', 'is', null), 'desc')
    .orderBy('events.seq', 'desc')
    .limit(MOST_LISTED)
    .execute(),
});

export const readNotes: Handler<'readNotes'> = (context, { caller, body }) =>
  commit(context, async ({ sql, announce }) => {
    await sql
      .deleteFrom('unreadNotes')
      .where('userId', '=', caller.id)
      .where('eventId', 'in', body.ids)
      .execute();
    announce(ADMINS, 'notifications');
    return { ok: true };
  });
