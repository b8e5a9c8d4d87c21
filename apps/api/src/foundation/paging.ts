import * as z from 'zod';
import { invalid } from './request-error';

export const seqCursor = z.int32().positive();

/** A cursor is the sort key of the last row that was sent. */
export function readCursor<T>(cursor: string, key: z.ZodType<T>): T {
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid('cursor', 'Use the nextCursor of the page before');
  }
}

/** `rows` were asked for with `limit + 1`: the extra one shows that there is another page. */
export function pageOf<Row>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => unknown,
): { rows: Row[]; nextCursor: string | null } {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    rows: rows.slice(0, limit),
    nextCursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null,
  };
}
