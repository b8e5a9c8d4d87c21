import { type ChildProcess, execFileSync, spawn, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';
const isRoot = process.getuid?.() === 0;

function installedBinaries(): string | undefined {
  const debian = existsSync(DEBIAN_VERSIONS)
    ? readdirSync(DEBIAN_VERSIONS)
        .sort((a, b) => Number(b) - Number(a))
        .map((version) => path.join(DEBIAN_VERSIONS, version, 'bin'))
    : [];
  return [...debian, ...(process.env.PATH ?? '').split(path.delimiter)].find((folder) =>
    ['initdb', 'postgres'].every((program) => existsSync(path.join(folder, program))),
  );
}

function installDebianPackage(): void {
  console.warn('Installing PostgreSQL with apt-get, for the tests');
  // Test files run side by side: the first installs, and the others wait for it.
  const install = `test -x ${DEBIAN_VERSIONS}/*/bin/initdb || { apt-get update -qq && apt-get install -qqy --no-install-recommends postgresql; }`;
  spawnSync('flock', [path.join(tmpdir(), 'dispatch-postgres.lock'), 'sh', '-c', install], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, DEBIAN_FRONTEND: 'noninteractive' },
  });
}

/** The folder of the system's PostgreSQL programs. As root on Debian, installs them if need be. */
export function findPostgres(): string | undefined {
  if (!installedBinaries() && isRoot && existsSync('/usr/bin/apt-get')) installDebianPackage();
  const folder = installedBinaries();
  if (folder) return folder;
  if (process.env.CI && process.env.CI !== 'false')
    throw new Error('PostgreSQL is not installed, and CI never skips its tests');
  console.warn('PostgreSQL is not installed, so what needs it is skipped');
  return undefined;
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser(): { uid: number; gid: number } | undefined {
  const idOf = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']));
  return isRoot ? { uid: idOf('-u'), gid: idOf('-g') } : undefined;
}

export interface Postgres {
  /** Makes an empty database and returns its address. */
  createDatabase(): Promise<string>;
  /** Stops with no checkpoint, as a crash does. */
  stop(): Promise<void>;
  start(): Promise<void>;
  /** Keeps every connection open and answers none, until the result is called. Linux only. */
  freeze(): () => void;
  remove(): Promise<void>;
}

/** A throwaway server on loopback. It syncs to disk only if `durable`. */
export async function startPostgres(binaries: string, { durable = false } = {}): Promise<Postgres> {
  const home = mkdtempSync(path.join(tmpdir(), 'dispatch-postgres-'));
  const user = unprivilegedUser();
  if (user) chownSync(home, user.uid, user.gid);
  const asOwner = { ...user, cwd: home, env: { PATH: process.env.PATH, LC_ALL: 'C' } };
  const password = randomUUID();
  writeFileSync(path.join(home, 'password'), password);
  execFileSync(
    path.join(binaries, 'initdb'),
    '-D data -U dispatch -E UTF8 --no-sync --auth=password --pwfile=password'.split(' '),
    asOwner,
  );

  const port = await freePort();
  const urlOf = (name: string): string =>
    `postgres://dispatch:${password}@127.0.0.1:${port}/${name}`;
  let server: ChildProcess | undefined;
  let databases = 0;
  const abandon = (): void => void server?.kill('SIGQUIT');
  process.once('exit', abandon);

  async function start(): Promise<void> {
    const flags = ['-D', 'data', '-h', '127.0.0.1', '-p', String(port), '-k', ''];
    const child = spawn(path.join(binaries, 'postgres'), durable ? flags : [...flags, '-F'], {
      ...asOwner,
      stdio: ['ignore', 'ignore', 'pipe'],
    });
    server = child;
    await new Promise<void>((resolve, reject) => {
      let output = '';
      child.stderr.on('data', (text) => {
        output = (output + text).slice(-4000);
        if (output.includes('ready to accept connections')) resolve();
      });
      child.once('exit', () => reject(new Error(`PostgreSQL did not start:\n${output}`)));
    });
  }

  async function stop(): Promise<void> {
    if (server?.kill('SIGQUIT')) await once(server, 'exit');
    server = undefined;
  }

  await start();
  return {
    start,
    stop,
    freeze() {
      const pid = Number(server?.pid);
      process.kill(pid, 'SIGSTOP');
      const children = readFileSync(`/proc/${pid}/task/${pid}/children`, 'utf8');
      const pids = children.trim().split(' ').map(Number);
      for (const child of pids) process.kill(child, 'SIGSTOP');
      return () => [...pids, pid].forEach((each) => process.kill(each, 'SIGCONT'));
    },
    async createDatabase() {
      const name = `shop_${(databases += 1)}`;
      const client = new pg.Client(urlOf('postgres'));
      await client.connect();
      await client.query(`create database ${name}`).finally(() => client.end());
      return urlOf(name);
    },
    async remove() {
      await stop();
      process.off('exit', abandon);
      rmSync(home, { recursive: true, force: true });
    },
  };
}
