import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';

// The bundle is built into a temporary folder, from where it must still find its one dependency.
const NODE_PATH = path.join(
  createRequire(import.meta.url).resolve('better-sqlite3/package.json'),
  '../..',
);

type Env = Record<string, string>;

export interface Ended {
  code: number | null;
  stdout: string;
  stderr: string;
}

export interface RunningServer {
  pid: number;
  url: string;
  setupToken: string | undefined;
  stop(signal?: NodeJS.Signals): Promise<Ended>;
}

export function launch(
  [program = '', ...args]: string[],
  env: Env,
  onOutput?: (stdout: string) => void,
): { pid: number; ended: Promise<Ended>; kill(signal: NodeJS.Signals): void } {
  const child = spawn(program, args, { env: { PATH: process.env.PATH, NODE_PATH, ...env } });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (text) => {
    output.stdout += text;
    onOutput?.(output.stdout);
  });
  child.stderr.on('data', (text) => (output.stderr += text));
  const abandon = (): void => void child.kill('SIGKILL');
  process.once('exit', abandon);
  return {
    pid: child.pid ?? 0,
    kill: (signal) => void child.kill(signal),
    ended: once(child, 'close').then(([code]) => {
      process.off('exit', abandon);
      return { code, ...output };
    }),
  };
}

/** Runs the built command to its end, with no settings but those given. */
export function runCommand(cli: string, args: string[], env: Env = {}): Promise<Ended> {
  return launch([process.execPath, cli, ...args], env).ended;
}

/** Starts the built server in its own process. `runner` is what comes before the file's name. */
export function spawnServer(
  cli: string,
  env: Env,
  runner = [process.execPath],
): Promise<RunningServer> {
  return new Promise((resolve, reject) => {
    const { pid, ended, kill } = launch([...runner, cli], { PORT: '0', ...env }, (stdout) => {
      const url = /running at (\S+)\/app\/\n/.exec(stdout)?.[1];
      if (!url) return;
      resolve({
        pid,
        url,
        setupToken: /token=(\S+)/.exec(stdout)?.[1],
        stop(signal = 'SIGTERM') {
          kill(signal);
          return ended;
        },
      });
    });
    void ended.then(({ stderr }) => reject(new Error(`The server ended: ${stderr}`)));
  });
}
