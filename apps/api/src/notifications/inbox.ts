import { MINUTE, type NotificationToSend, type Task, toInstant } from '@dispatch/domain';
import { sql as raw } from 'kysely';
import { v7 as newId } from 'uuid';
import { commit, type Transaction } from '../context/commit';
import { nextSeq, type Sql } from '../database/database';
import { prepared } from '../database/prepared';
import type { Handler } from '../context/handler';
import { pageOf, readCursor, seqCursor } from '../foundation/paging';
import { activeAdminIds } from '../rows/user-rows';
import { ADMINS, audienceOf } from '../context/change-feed';

/** A technician who accepts a whole day sends a step for each task, and the admins need one line. */
const MERGE_WITHIN_MS = MINUTE;
const LONGEST_TEXT = 200;

/** Removes the recipient's newest notification if this one repeats it, and returns its task count. */
async function takeRepeated(
  { sql, now }: Transaction,
  userId: string,
  byName: string,
): Promise<number> {
  const newest = sql
    .selectFrom('notifications')
    .select('seq')
    .where('userId', '=', userId)
    .orderBy('seq', 'desc')
    .limit(1);
  const repeated = await sql
    .deleteFrom('notifications')
    .where('seq', '=', newest)
    .where('kind', '=', 'accepted')
    .where('byName', '=', byName)
    .where('isRead', '=', 0)
    .where('at', '>', now - MERGE_WITHIN_MS)
    .returning('taskCount')
    .executeTakeFirst();
  return repeated?.taskCount ?? 0;
}

/** A push is a row in the recipient's inbox, committed with the change that it tells of. */
export async function notify(
  tx: Transaction,
  { kind, to }: NotificationToSend,
  task: Pick<Task, 'id' | 'title'>,
  by: { name: string },
  { taskCount = 1, text }: { taskCount?: number; text?: string | null } = {},
): Promise<void> {
  for (const userId of to === 'admins' ? await activeAdminIds(tx.sql) : [to.userId]) {
    const earlier = kind === 'accepted' ? await takeRepeated(tx, userId, by.name) : 0;
    await tx.sql
      .insertInto('notifications')
      .values({
        seq: nextSeq('notifications'),
        id: newId(),
        userId,
        kind,
        taskId: task.id,
        taskTitle: task.title,
        byName: by.name,
        taskCount: earlier + taskCount,
        text: text ? [...text].slice(0, LONGEST_TEXT).join('') : null,
        isRead: 0,
        at: tx.now,
      })
      .execute();
  }
  tx.announce(to === 'admins' ? ADMINS : to.userId, 'notifications');
}

const selectLatest = prepared((sql, { userId }: { userId: string }) =>
  sql
    .selectFrom('notifications')
    .select('id')
    .where('userId', '=', userId)
    .orderBy('seq', 'desc')
    .limit((eb) => eb.lit(1)),
);

export async function latestNotificationId(sql: Sql, userId: string): Promise<string | null> {
  const [latest] = await selectLatest(sql, { userId });
  return latest?.id ?? null;
}

export const listNotifications: Handler<'listNotifications'> = async (
  { db },
  { caller, query },
) => {
  let select = db.sql
    .selectFrom('notifications')
    .select([
      'seq',
      'id',
      'kind',
      'taskId',
      'taskTitle',
      'byName',
      'taskCount',
      'text',
      'isRead',
      'at',
    ])
    .where('userId', '=', caller.id)
    .orderBy('seq', 'desc')
    .limit(query.limit + 1);
  if (query.cursor) select = select.where('seq', '<', readCursor(query.cursor, seqCursor));
  const { rows, nextCursor } = pageOf(await select.execute(), query.limit, (row) => row.seq);
  const unread = await db.sql
    .selectFrom('notifications')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('userId', '=', caller.id)
    .where('isRead', '=', raw.lit(0))
    .executeTakeFirstOrThrow();
  return {
    notifications: rows.map(({ seq, at, isRead, ...rest }) => ({
      ...rest,
      isRead: isRead === 1,
      at: toInstant(at),
    })),
    unreadCount: unread.count,
    nextCursor,
  };
};

/** One that came after the list was drawn stays unread. */
export const readNotifications: Handler<'readNotifications'> = (context, { caller, body }) =>
  commit(context, async ({ sql, announce }) => {
    const through = sql
      .selectFrom('notifications')
      .select('seq')
      .where('userId', '=', caller.id)
      .where('id', '=', body.throughId);
    await sql
      .updateTable('notifications')
      .set({ isRead: 1 })
      .where('userId', '=', caller.id)
      .where('isRead', '=', raw.lit(0))
      .where('seq', '<=', through)
      .execute();
    announce(audienceOf(caller), 'notifications');
    return { ok: true };
  });
