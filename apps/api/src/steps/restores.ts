import { type Reply, toInstant } from '@dispatch/domain';
import { ADMINS } from '../context/change-feed';
import type { Transaction } from '../context/commit';
import type { Call, Caller } from '../context/handler';
import type { Sql } from '../database/database';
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

async function missingEntries(sql: Sql, ids: string[]): Promise<string[]> {
  return missingFrom(sql, 'repeatedSteps', await missingFrom(sql, 'events', ids));
}

/** Timeline entries are never deleted, so one that is gone shows a restore, however it was made. */
export async function requireKnownEntries(
  sql: Sql,
  ids: string[] | null | undefined,
): Promise<void> {
  if ((await missingEntries(sql, ids ?? [])).length > 0) throw new RequestError('server_restored');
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
  return {
    lostStepIds: await missingEntries(tx.sql, stepIds),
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
