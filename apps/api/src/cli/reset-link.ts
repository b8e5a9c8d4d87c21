import { signInInput } from '@dispatch/domain';
import { issueLinkToken, linkTo } from '../auth/links';
import { existingSqliteFile } from '../database/data-folder';
import { openDatabase } from '../database/open';
import { localUrl, type Settings } from '../foundation/settings';
import { StartupError } from '../foundation/startup-error';
import { findUserRow } from '../rows/user-rows';

export async function resetLink(settings: Settings, typedEmail: string): Promise<string> {
  if (!settings.databaseUrl) existingSqliteFile(settings.dataDir);
  const email = signInInput.shape.email.safeParse(typedEmail).data ?? '';
  const db = await openDatabase(settings);
  try {
    const token = await db.write(async (sql) => {
      const user = await findUserRow(sql, 'email', email);
      if (!user) throw new StartupError(`Nobody has the e-mail address ${typedEmail}`);
      if (user.state === 'disabled') throw new StartupError(`The account of ${email} is disabled`);
      return issueLinkToken(sql, user.id, Date.now());
    });
    return linkTo(settings.publicUrl ?? localUrl(settings), 'invite', token);
  } finally {
    await db.close();
  }
}
