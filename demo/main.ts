import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { readSettings, startServer } from '@dispatch/api';
import { systemClock } from '@dispatch/client';
import { startDemo } from './demo';
import { readGpx } from './gpx';

const USAGE = 'Usage: npm run demo [-- FILE.gpx]';
const WEB_ROOT = fileURLToPath(new URL('../dist/web', import.meta.url));

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { help: { type: 'boolean', short: 'h' } },
  });
  if (values.help) return console.log(USAGE);
  const [file, ...extra] = positionals;
  if (extra.length > 0) throw new Error(`The demo takes one recording. ${USAGE}`);
  const drive = file === undefined ? undefined : await readGpx(file);
  if (!existsSync(WEB_ROOT)) throw new Error(`The browser app is not built yet. ${USAGE}`);

  const dataDir = mkdtempSync(path.join(tmpdir(), 'dispatch-demo-'));
  process.on('exit', () => rmSync(dataDir, { recursive: true, force: true }));
  // Nothing here is worth an orderly shutdown, and Ctrl-C has to work during start-up too.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));

  // Only these are passed on: the demo must never reach a real shop's database or mail server.
  const settings = readSettings({
    PORT: process.env.PORT,
    HOST: process.env.HOST,
    GOOGLE_MAPS_WEB_KEY: process.env.GOOGLE_MAPS_WEB_KEY,
    DATA_DIR: dataDir,
    LOG_LEVEL: 'warn',
  });
  const { url, setupToken } = await startServer(settings, { webRoot: WEB_ROOT });
  const { admin, technician } = await startDemo({
    serverUrl: url,
    setupToken: setupToken ?? '',
    device: systemClock,
    drive,
  });

  console.log(`
The demo shop is open at ${url}/app/

  Admin       ${admin.user.email}         password ${admin.password}
  Technician  ${technician.user.email}  password ${technician.password}

Technicians B, C and D are simulated${file ? `, and B drives along ${file}` : ''}.
${technician.user.name} is yours, with two tasks waiting: sign in from a private window.
Ctrl-C closes the shop and deletes its data.`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
