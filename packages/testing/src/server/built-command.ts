import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { buildServer } from '@dispatch/api/build';
import { launch, runCommand, spawnServer } from './command';
import { Shop } from '../shop/shop';

type Env = Record<string, string>;

/** Builds the real command for a test file. Its servers are killed when their test ends. */
export function builtCommand() {
  const home = mkdtempSync(path.join(tmpdir(), 'dispatch-command-'));
  let cli: string;
  beforeAll(async () => void (cli = await buildServer(path.join(home, 'server'))));
  afterAll(() => rmSync(home, { recursive: true, force: true }));

  async function serve(env: Env, runner?: string[]) {
    const server = await spawnServer(cli, env, runner);
    onTestFinished(async () => void (await server.stop('SIGKILL')));
    return server;
  }

  return {
    run: (args: string[], env?: Env) => runCommand(cli, args, env),
    /** Like `run`, for a test that signals the command while it works. */
    start: (args: string[], env: Env) => launch([process.execPath, cli, ...args], env),
    serve,
    async serveShop(env: Env, runner?: string[]) {
      const server = await serve(env, runner);
      return { server, shop: new Shop(await Shop.setUp(server.url, server.setupToken!)) };
    },
  };
}
