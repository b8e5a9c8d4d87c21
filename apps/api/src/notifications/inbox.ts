import { type NotificationToSend, type Task, toInstant } from '@dispatch/domain';
import { v7 as newId } from 'uuid';
import type { Transaction } from '../context/commit';
import { nextSeq, type Sql } from '../database/database';
import { prepared } from '../database/prepared';
import type { Handler } from '../context/handler';
import { pageOf, readCursor, seqCursor } from '../foundation/paging';
import { activeAdminIds } from '../rows/user-rows';
import { ADMINS } from '../context/change-feed';

/** A push is a row in the recipient's inbox, committed with the change that it tells of. */
export async function notify(
  tx: Transaction,
  { kind, to }: NotificationToSend,
  task: Task,
  by: { name: string },
): Promise<void> {
  const about = { kind, taskId: task.id, taskTitle: task.title, byName: by.name, at: tx.now };
  for (const userId of to === 'admins' ? await activeAdminIds(tx.sql) : [to.userId]) {
    await tx.sql
      .insertInto('notifications')
      .values({ seq: nextSeq('notifications'), id: newId(), userId, ...about })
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
    .select(['seq', 'id', 'kind', 'taskId', 'taskTitle', 'byName', 'at'])
    .where('userId', '=', caller.id)
    .orderBy('seq', 'desc')
    .limit(query.limit + 1);
  if (query.cursor) select = select.where('seq', '<', readCursor(query.cursor, seqCursor));
  const { rows, nextCursor } = pageOf(await select.execute(), query.limit, (row) => row.seq);
  return {
    notifications: rows.map(({ seq, at, ...rest }) => ({ ...rest, at: toInstant(at) })),
    nextCursor,
  };
};
