import {
  type FieldChange,
  isUrgent,
  MINUTE,
  type NotificationToSend,
  ROUTINE_KINDS,
  shorten,
  type Task,
  toInstant,
} from '@dispatch/domain';
import { sql as raw } from 'kysely';
import { v7 as newId } from 'uuid';
import { commit, type Transaction } from '../context/commit';
import { nextSeq, type Sql } from '../database/database';
import { prepared } from '../database/prepared';
import type { Tables } from '../database/tables';
import type { Handler } from '../context/handler';
import { pageOf, readCursor, seqCursor } from '../foundation/paging';
import { activeAdminIds } from '../rows/user-rows';
import { ADMINS, audienceOf } from '../context/change-feed';

/** A technician who accepts a whole day sends a step for each task, and the admins need one line. */
const MERGE_WITHIN_MS = MINUTE;
const LONGEST_TEXT = 200;

type Repeated = Pick<Tables['notifications'], 'taskCount' | 'customerName' | 'hasOtherCustomers'>;

interface Details {
  taskCount?: number;
  hasOtherCustomers?: boolean;
  text?: string | null;
  changes?: FieldChange[];
}

/** Removes the recipient's newest notification if this one repeats it, and returns it. */
async function takeRepeated(
  { sql, now }: Transaction,
  userId: string,
  byName: string,
): Promise<Repeated | undefined> {
  const newest = sql
    .selectFrom('notifications')
    .select('seq')
    .where('userId', '=', userId)
    .orderBy('seq', 'desc')
    .limit(1);
  return sql
    .deleteFrom('notifications')
    .where('seq', '=', newest)
    .where('kind', '=', 'accepted')
    .where('byName', '=', byName)
    .where('isRead', '=', 0)
    .where('at', '>', now - MERGE_WITHIN_MS)
    .returning(['taskCount', 'customerName', 'hasOtherCustomers'])
    .executeTakeFirst();
}

/** A push is a row in the recipient's inbox, committed with the change that it tells of. */
export async function notify(
  tx: Transaction,
  { kind, to }: NotificationToSend,
  task: Task,
  by: { name: string },
  { taskCount = 1, hasOtherCustomers, text, changes }: Details = {},
): Promise<void> {
  for (const userId of to === 'admins' ? await activeAdminIds(tx.sql) : [to.userId]) {
    const earlier = kind === 'accepted' ? await takeRepeated(tx, userId, by.name) : undefined;
    const wasForOthers =
      earlier && (earlier.hasOtherCustomers || earlier.customerName !== task.customer.name);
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
        taskCount: (earlier?.taskCount ?? 0) + taskCount,
        customerName: task.customer.name,
        hasOtherCustomers: hasOtherCustomers || wasForOthers ? 1 : 0,
        isUrgent: isUrgent(task) ? 1 : 0,
        changes: changes?.length ? JSON.stringify(changes) : null,
        text: text ? shorten(text, LONGEST_TEXT) : null,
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
    .selectAll()
    .where('userId', '=', caller.id)
    .orderBy('seq', 'desc')
    .limit(query.limit + 1);
  if (query.cursor) select = select.where('seq', '<', readCursor(query.cursor, seqCursor));
  const { rows, nextCursor } = pageOf(await select.execute(), query.limit, (row) => row.seq);
  const unread = await db.sql
    .selectFrom('notifications')
    .select(({ fn }) => [
      fn.countAll<number>().as('unreadCount'),
      fn.countAll<number>().filterWhere('kind', 'not in', ROUTINE_KINDS).as('bellCount'),
    ])
    .where('userId', '=', caller.id)
    .where('isRead', '=', raw.lit(0))
    .executeTakeFirstOrThrow();
  return {
    notifications: rows.map(({ seq, userId, ...row }) => ({
      ...row,
      hasOtherCustomers: row.hasOtherCustomers === 1,
      isUrgent: row.isUrgent === 1,
      changes: JSON.parse(row.changes ?? '[]') as FieldChange[],
      isRead: row.isRead === 1,
      at: toInstant(row.at),
    })),
    ...unread,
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
      .where('id', '=', body.throughId ?? null);
    await sql
      .updateTable('notifications')
      .set({ isRead: 1 })
      .where('userId', '=', caller.id)
      .where('isRead', '=', raw.lit(0))
      .where((eb) => (body.ids ? eb('id', 'in', body.ids) : eb('seq', '<=', through)))
      .execute();
    announce(audienceOf(caller), 'notifications');
    return { ok: true };
  });
