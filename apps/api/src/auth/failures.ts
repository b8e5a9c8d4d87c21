import { MINUTE } from '@dispatch/domain';
import type { Context } from '../context/context';
import { rateLimited } from '../foundation/request-error';
import { hashToken } from './tokens';

const WINDOW_MS = 10 * MINUTE;
const ALLOWED = { password: 10, link: 30 };

export interface FailureCount {
  refuseIfLockedOut(): Promise<void>;
  add(): Promise<void>;
}

/** Counted in the database, so that more processes or a restart give nobody more guesses. */
export function failuresOf(
  { db, now }: Context,
  kind: keyof typeof ALLOWED,
  ...who: string[]
): FailureCount {
  const key = hashToken([kind, ...who].join(' '));
  return {
    async refuseIfLockedOut() {
      const lockOut = await db.sql
        .selectFrom('signInFailures')
        .select('expiresAt')
        .where('key', '=', key)
        .where('count', '>=', ALLOWED[kind])
        .where('expiresAt', '>', now())
        .executeTakeFirst();
      if (lockOut) throw rateLimited(lockOut.expiresAt - now());
    },
    add: () =>
      db.writeUnordered(async (sql) => {
        await sql
          .deleteFrom('signInFailures')
          .where('key', '=', key)
          .where('expiresAt', '<=', now())
          .execute();
        await sql
          .insertInto('signInFailures')
          .values({ key, count: 1, expiresAt: now() + WINDOW_MS })
          .onConflict((row) =>
            row.column('key').doUpdateSet((eb) => ({ count: eb('signInFailures.count', '+', 1) })),
          )
          .execute();
      }),
  };
}

/** Checks a password, counting a wrong one. */
export async function isRightPassword(
  { passwords }: Context,
  failures: FailureCount,
  password: string,
  stored: string | null | undefined,
): Promise<boolean> {
  await failures.refuseIfLockedOut();
  return passwords.withHasher(async ({ matches }) => {
    // Guesses sent all at once have all passed the first check.
    await failures.refuseIfLockedOut();
    const isRight = await matches(password, stored);
    if (!isRight) await failures.add();
    return isRight;
  });
}
