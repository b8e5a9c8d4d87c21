import { SECOND } from '@dispatch/domain';
import { lockDataFolder } from '../database/data-folder';
import type { Settings } from '../foundation/settings';
import { withTimeLimit } from '../foundation/time-limit';
import { startServer } from '../server';

/** Just past the time that requests get, and within the 10 s after which Docker kills. */
const STOP_LIMIT_MS = 9 * SECOND;

export async function serve(settings: Settings, webRoot: string): Promise<void> {
  // A closed pipe or a full disk under the log must not take the server down.
  for (const stream of [process.stdout, process.stderr]) stream.on('error', () => {});

  // Taken before the database is opened, so that a newer program migrates nothing under an older one.
  if (!settings.databaseUrl) process.once('exit', lockDataFolder(settings.dataDir));
  const server = await startServer(settings, { webRoot });

  async function stop(): Promise<void> {
    // Whatever was acknowledged is on disk already, so leaving early loses nothing.
    if ((await withTimeLimit(server.close(), STOP_LIMIT_MS, 'late')) === 'late')
      server.context.log.warn('Stopped without waiting for the database or the mail server');
    process.exit(0);
  }
  // `on`, not `once`: npm forwards a terminal's signal, so it arrives twice.
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => void stop());

  const setUp = server.setupLink ? `\nCreate the first admin at ${server.setupLink}` : '';
  console.log(`Service Dispatch is running at ${server.url}/app/${setUp}`);
}
