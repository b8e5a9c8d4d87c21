import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildServer } from '@dispatch/api/build';
import { buildWeb } from './build-web';
import { filesIn } from './files';
import { prepareSqliteDriver } from './sqlite-driver';

const SHARED_INPUTS = [
  'package.json',
  'package-lock.json',
  'scripts',
  'locales',
  'packages/domain',
];
const NOT_INPUTS = /^(node_modules|__tests__|testing|android|ios|generated|dist|\..*)$/;

function fingerprint(inputs: string[]): string {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap((input) => filesIn(input, NOT_INPUTS))) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

async function buildIfChanged(
  outDir: string,
  inputs: string[],
  build: (outDir: string, revision: string) => Promise<unknown>,
): Promise<void> {
  const stamp = path.join('dist', `${path.basename(outDir)}.built`);
  const revision = fingerprint([...SHARED_INPUTS, ...inputs]);
  if (existsSync(outDir) && existsSync(stamp) && readFileSync(stamp, 'utf8') === revision) return;

  console.error(`Building ${outDir}`);
  rmSync(stamp, { force: true });
  for (const folder of ['dist', outDir]) mkdirSync(folder, { recursive: true });
  await build(outDir, revision);
  writeFileSync(stamp, revision);
}

async function compileCatalogues(): Promise<void> {
  const cli = path.join(path.dirname(require.resolve('@lingui/cli')), 'lingui-compile.js');
  execFileSync(process.execPath, [cli, '--workers', '1'], { stdio: ['ignore', 'ignore', 2] });
}

/** The source imports the catalogues, so `--catalogues` is all that a check of it needs. */
async function main(): Promise<void> {
  await buildIfChanged('packages/domain/generated', [], compileCatalogues);
  if (process.argv.includes('--catalogues')) return;
  const driver = prepareSqliteDriver();
  await buildIfChanged('dist/server', ['apps/api'], buildServer);
  await buildIfChanged('dist/web', ['apps/mobile', 'packages/client'], buildWeb);
  await driver;
}

void main();
