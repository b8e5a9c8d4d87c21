import { DAY, LIMITS, type Reply, toInstant } from '@dispatch/domain';
import { ADMINS } from '../context/change-feed';
import { commit, type Transaction } from '../context/commit';
import type { Context } from '../context/context';
import type { Call, Caller } from '../context/handler';
import type { Sql } from '../database/database';
import type { Tables } from '../database/tables';
import { RequestError } from '../foundation/request-error';
import { announceUser } from '../auth/users';
import { readHistoryMark, timeOfMark } from './history-marks';

const LEAST_NUMBERS_SKIPPED = 1000;

/** What a command, which runs with no server around it, can give of a transaction. */
type Writing = Pick<Transaction, 'sql' | 'now' | 'announce'>;

function readState(sql: Sql): Promise<Tables['restoreState']> {
  return sql.selectFrom('restoreState').selectAll().executeTakeFirstOrThrow();
}

function takesHandIns(confirmedAt: number | null, now: number): confirmedAt is number {
  return confirmedAt !== null && now - confirmedAt <= LIMITS.restoreDays * DAY;
}

export async function requireConfirmedRestore({ sql, now }: Transaction): Promise<void> {
  if (!takesHandIns((await readState(sql)).confirmedAt, now))
    throw new RequestError('restore_unconfirmed');
}

async function tellAdmins(tx: Transaction, caller: Caller, lostMark: string): Promise<void> {
  const { markKey, confirmedAt } = await readState(tx.sql);
  const lostAt = timeOfMark(markKey, lostMark);
  if (lostAt === null || (takesHandIns(confirmedAt, tx.now) && lostAt <= confirmedAt)) return;
  await tx.sql
    .insertInto('restoreReports')
    .values({ technicianId: caller.id, at: tx.now })
    .onConflict((row) => row.doNothing())
    .execute();
  tx.announce(ADMINS, 'team');
}

/** Awaits a request that gave a mark, and tells the admins if that shows an unconfirmed restore. */
export async function noticingRestore<T>(
  context: Context,
  caller: Caller,
  mark: string | null | undefined,
  request: Promise<T>,
): Promise<T> {
  try {
    return await request;
  } catch (error) {
    if (mark && error instanceof RequestError && error.body.code === 'server_restored')
      await commit(context, (tx) => tellAdmins(tx, caller, mark));
    throw error;
  }
}

async function missingFrom(
  sql: Sql,
  table: 'events' | 'repeatedSteps' | 'tasks' | 'users',
  ids: string[],
): Promise<string[]> {
  if (ids.length === 0) return [];
  const rows = await sql.selectFrom(table).select('id').where('id', 'in', ids).execute();
  const present = new Set(rows.map(({ id }) => id));
  return ids.filter((id) => !present.has(id));
}

export async function findLosses(
  sql: Sql,
  { stepIds, taskIds, userIds }: Call<'reportRestore'>['body'],
): Promise<Reply<'reportRestore'>> {
  const withoutEntry = await missingFrom(sql, 'events', stepIds);
  return {
    historyMark: await readHistoryMark(sql),
    lostStepIds: await missingFrom(sql, 'repeatedSteps', withoutEntry),
    lostTaskIds: await missingFrom(sql, 'tasks', taskIds),
    ...(userIds && { lostUserIds: await missingFrom(sql, 'users', userIds) }),
  };
}

export async function readRestoreNotice(sql: Sql): Promise<Reply<'getRestoreNotice'>> {
  const { confirmedAt, isTeamChecked } = await readState(sql);
  const reports = await sql
    .selectFrom('restoreReports')
    .innerJoin('users', 'users.id', 'restoreReports.technicianId')
    .select(['name', 'at'])
    .orderBy('at')
    .orderBy('name')
    .execute();
  const [first] = reports;
  return {
    notice: first
      ? { noticedAt: toInstant(first.at), technicianNames: reports.map(({ name }) => name) }
      : null,
    ...(confirmedAt !== null && !isTeamChecked && { confirmedAt: toInstant(confirmedAt) }),
  };
}

export async function dismissRestoreNotice(tx: Transaction): Promise<undefined> {
  await tx.sql.deleteFrom('restoreReports').execute();
  await tx.sql.updateTable('restoreState').set({ isTeamChecked: 1 }).execute();
  tx.announce(ADMINS, 'team');
}

/** Allows for twice as many tasks since the backup as in an equally long time before it. */
async function pastLostNumbers({ sql, now }: Writing): Promise<number> {
  const newest = await sql
    .selectFrom('tasks')
    .select(['seq', 'createdAt'])
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  const { seq = 0, createdAt = now } = newest ?? {};
  const { count } = await sql
    .selectFrom('tasks')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('createdAt', '>=', createdAt - (now - createdAt))
    .executeTakeFirstOrThrow();
  return seq + Math.max(LEAST_NUMBERS_SKIPPED, 2 * count);
}

/** A backup holds sign-ins and links that have been ended or used since. */
async function endOtherSignIns(tx: Writing, keptTokenHash = ''): Promise<void> {
  const { sql } = tx;
  await sql
    .updateTable('sessions')
    .set({ isRevoked: 1 })
    .where('tokenHash', '!=', keptTokenHash)
    .execute();
  await sql.deleteFrom('links').where('userId', 'is not', null).execute();
  for (const { id } of await sql.selectFrom('users').select('id').execute()) announceUser(tx, id);
}

interface Confirmation {
  /** The sign-in that goes on. */
  tokenHash?: string;
  /** The highest task number that is known to have been given out. */
  usedNumber?: number;
}

export async function confirmRestore(
  tx: Writing,
  { tokenHash, usedNumber = 0 }: Confirmation,
): Promise<undefined> {
  const { skippedNumber } = await readState(tx.sql);
  await tx.sql
    .updateTable('restoreState')
    .set({
      confirmedAt: tx.now,
      isTeamChecked: 0,
      skippedNumber: Math.max(skippedNumber, usedNumber, await pastLostNumbers(tx)),
    })
    .execute();
  await tx.sql.deleteFrom('restoreReports').execute();
  await endOtherSignIns(tx, tokenHash);
}
