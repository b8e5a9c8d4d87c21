import { startServer } from '../server';
import type { Settings } from '../foundation/settings';

export async function serve(settings: Settings, webRoot: string): Promise<void> {
  // A closed pipe or a full disk under the log must not take the server down.
  for (const stream of [process.stdout, process.stderr]) stream.on('error', () => {});

  const server = await startServer(settings, { webRoot });
  // `on`, not `once`: npm forwards a terminal's signal, so it arrives twice.
  for (const signal of ['SIGTERM', 'SIGINT'])
    process.on(signal, () => void server.close().then(() => process.exit(0)));

  const setUp = server.setupLink ? `\nCreate the first admin at ${server.setupLink}` : '';
  console.log(`Service Dispatch is running at ${server.url}/app/${setUp}`);
}
