import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { exportApp } from './expo';

const SHARED_INPUTS = ['package.json', 'package-lock.json', 'scripts', 'packages/domain'];
const NOT_INPUTS = /^(node_modules|__tests__|testing|android|ios|dist|\..*)$/;
const COMPRESSIBLE = /\.(js|css|html|ttf|wasm)$/;

function filesIn(entry: string, skipped?: RegExp): string[] {
  if (!statSync(entry).isDirectory()) return [entry];
  return readdirSync(entry)
    .filter((name) => !skipped?.test(name))
    .flatMap((name) => filesIn(path.join(entry, name), skipped));
}

function fingerprint(inputs: string[]): string {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap((input) => filesIn(input, NOT_INPUTS)))
    hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

async function buildIfChanged(
  name: string,
  inputs: string[],
  build: (outDir: string) => Promise<unknown>,
): Promise<void> {
  const outDir = path.join('dist', name);
  const stamp = `${outDir}.built`;
  const wanted = fingerprint([...SHARED_INPUTS, ...inputs]);
  if (existsSync(outDir) && existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) return;

  console.error(`Building ${outDir}`);
  rmSync(stamp, { force: true });
  await build(outDir);
  writeFileSync(stamp, wanted);
}

async function buildWeb(outDir: string): Promise<void> {
  exportApp(outDir, '--platform', 'web');
  const files = filesIn(outDir).filter((file) => COMPRESSIBLE.test(file));
  await Promise.all(
    files.map(async (file) => {
      const content = readFileSync(file);
      await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
      await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
    }),
  );
}

async function main(): Promise<void> {
  await buildIfChanged('server', ['apps/api'], async (outDir) =>
    (await import('@dispatch/api/build')).buildServer(outDir),
  );
  await buildIfChanged('web', ['apps/mobile', 'packages/client'], buildWeb);
}

void main();
