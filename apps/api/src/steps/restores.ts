import { type Reply, toInstant } from '@dispatch/domain';
import { ADMINS } from '../context/change-feed';
import type { Transaction } from '../context/commit';
import type { Call, Caller } from '../context/handler';
import type { Sql } from '../database/database';
import type { Tables } from '../database/tables';
import { RequestError } from '../foundation/request-error';

async function missingFrom(
  sql: Sql,
  table: 'events' | 'repeatedSteps' | 'tasks',
  ids: string[],
): Promise<string[]> {
  if (ids.length === 0) return [];
  const rows = await sql.selectFrom(table).select('id').where('id', 'in', ids).execute();
  const present = new Set(rows.map(({ id }) => id));
  return ids.filter((id) => !present.has(id));
}

const MARK_COLUMNS = ['id', 'seq', 'receivedAt'] as const;

/** More than the id, which comes back after a restore when its phone sends the step again. */
function markOf(
  entry: Pick<Tables['events'], 'id' | 'seq' | 'receivedAt'> | undefined,
): string | null {
  return entry ? MARK_COLUMNS.map((column) => entry[column]).join('.') : null;
}

/**
 * Names the newest timeline entry. Entries commit in order and are never deleted, so a server that
 * has this one has all that it had written by then, and one that lacks it was restored.
 */
export async function readHistoryMark(sql: Sql): Promise<string | null> {
  return markOf(
    await sql
      .selectFrom('events')
      .select(MARK_COLUMNS)
      .orderBy('seq', 'desc')
      .limit(1)
      .executeTakeFirst(),
  );
}

export async function requireMark(sql: Sql, mark: string | null | undefined): Promise<void> {
  if (!mark) return;
  const [id = ''] = mark.split('.');
  const entry = await sql
    .selectFrom('events')
    .select(MARK_COLUMNS)
    .where('id', '=', id)
    .executeTakeFirst();
  if (markOf(entry) !== mark) throw new RequestError('server_restored');
}

export async function tellAdminsOfRestore(tx: Transaction, caller: Caller): Promise<void> {
  await tx.sql
    .insertInto('restoreReports')
    .values({ technicianId: caller.id, at: tx.now })
    .onConflict((row) => row.doNothing())
    .execute();
  tx.announce(ADMINS, 'team');
}

export async function reportRestore(
  tx: Transaction,
  caller: Caller,
  { stepIds, taskIds }: Call<'reportRestore'>['body'],
): Promise<Reply<'reportRestore'>> {
  await tellAdminsOfRestore(tx, caller);
  const withoutEntry = await missingFrom(tx.sql, 'events', stepIds);
  return {
    historyMark: await readHistoryMark(tx.sql),
    lostStepIds: await missingFrom(tx.sql, 'repeatedSteps', withoutEntry),
    lostTaskIds: await missingFrom(tx.sql, 'tasks', taskIds),
  };
}

export async function readRestoreNotice(sql: Sql): Promise<Reply<'getRestoreNotice'>> {
  const reports = await sql
    .selectFrom('restoreReports')
    .innerJoin('users', 'users.id', 'restoreReports.technicianId')
    .select(['name', 'at'])
    .orderBy('at')
    .orderBy('name')
    .execute();
  const [first] = reports;
  if (!first) return { notice: null };
  return {
    notice: { noticedAt: toInstant(first.at), technicianNames: reports.map(({ name }) => name) },
  };
}

export async function dismissRestoreNotice(tx: Transaction): Promise<undefined> {
  await tx.sql.deleteFrom('restoreReports').execute();
  tx.announce(ADMINS, 'team');
}
