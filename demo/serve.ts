import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { readSettings, startServer } from '@dispatch/api';
import { systemClock } from '@dispatch/client';
import { type Demo, startDemo } from './demo';
import type { Drive } from './drives';
import { createShopClock } from './shop-clock';

const WEB_ROOT = fileURLToPath(new URL('../dist/web', import.meta.url));

/** Serves the demo shop from a temporary folder, until the process ends. */
export async function serveDemo(options: {
  port?: string;
  drive?: Drive;
}): Promise<Demo & { url: string }> {
  if (!existsSync(WEB_ROOT)) throw new Error('The browser app is not built yet: npm run prepare');

  const dataDir = mkdtempSync(path.join(tmpdir(), 'dispatch-demo-'));
  process.on('exit', () => rmSync(dataDir, { recursive: true, force: true }));
  // Nothing here is worth an orderly shutdown, and Ctrl-C has to work during start-up too.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));

  // Only these are passed on: the demo must never reach a real shop's database or mail server.
  const settings = readSettings({
    PORT: options.port,
    HOST: process.env.HOST,
    GOOGLE_MAPS_WEB_KEY: process.env.GOOGLE_MAPS_WEB_KEY,
    DATA_DIR: dataDir,
    LOG_LEVEL: 'warn',
  });
  const clock = createShopClock(systemClock);
  const { url, setupToken } = await startServer(settings, { webRoot: WEB_ROOT, now: clock.now });
  const demo = await startDemo({
    serverUrl: url,
    setupToken: setupToken ?? '',
    clock,
    device: systemClock,
    drive: options.drive,
  });
  return { ...demo, url };
}
