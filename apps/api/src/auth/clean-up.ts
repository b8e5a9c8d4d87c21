import type { Context } from '../context/context';
import { SESSION_IDLE_MS } from './sessions';

export function forgetExpiredSignIns({ db, now }: Context): Promise<void> {
  return db.write(async (sql) => {
    await sql
      .deleteFrom('sessions')
      .where('lastUsedAt', '<', now() - SESSION_IDLE_MS)
      .execute();
    await sql.deleteFrom('links').where('expiresAt', '<=', now()).execute();
    await sql.deleteFrom('signInFailures').where('expiresAt', '<=', now()).execute();
  });
}
