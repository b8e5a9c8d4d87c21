import { createHmac } from 'node:crypto';
import type { Time } from '@dispatch/domain';
import type { Sql } from '../database/database';
import { RequestError } from '../foundation/request-error';

const SIGNATURE_LENGTH = 16;

/** Signed with a key that backups hold too, so that nobody can make up the proof of a restore. */
function signed(key: string, ...parts: (string | number)[]): string {
  const text = parts.join('.');
  const signature = createHmac('sha256', key).update(text).digest('base64url');
  return `${text}.${signature.slice(0, SIGNATURE_LENGTH)}`;
}

/**
 * Names the newest timeline entry. Entries commit in order and are never deleted, so a server that
 * has this one has all that it had written by then, and one that lacks it was restored. The id alone
 * would not do: it comes back after a restore, when its phone sends the step again.
 */
export async function readHistoryMark(sql: Sql): Promise<string | null> {
  const entry = await sql
    .selectFrom('events')
    .select(['id', 'seq', 'receivedAt'])
    .select((eb) => eb.selectFrom('restoreState').select('markKey').$asScalar().as('key'))
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  return entry ? signed(entry.key, entry.id, entry.seq, entry.receivedAt) : null;
}

export async function requireMark(sql: Sql, mark: string | null | undefined): Promise<void> {
  if (!mark) return;
  const [id = '', seq, receivedAt] = mark.split('.');
  const entry = await sql
    .selectFrom('events')
    .select(['seq', 'receivedAt'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (entry?.seq !== Number(seq) || entry.receivedAt !== Number(receivedAt))
    throw new RequestError('server_restored');
}

/** When the mark's entry was written, or null if this shop never gave the mark out. */
export function timeOfMark(key: string, mark: string): Time | null {
  const [id = '', seq = '', receivedAt = ''] = mark.split('.');
  return signed(key, id, seq, receivedAt) === mark ? Number(receivedAt) : null;
}
