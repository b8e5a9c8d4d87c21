import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { LANGUAGES } from '@dispatch/domain';
import { build } from 'esbuild';
import { exportApp } from './expo';
import { filesIn } from './files';
import { writeIconSubset } from './icon-subset';

const APP_FILE = /\.(js|css|html|ttf|wasm)$/;

/** A technician with no signal needs none of these. The app itself keeps the language in use. */
const ONLINE_ONLY = new RegExp(
  `^(${['admin-app', 'google-surface', 'sentry-sdk', ...Object.keys(LANGUAGES)].join('|')})-`,
);

const appFilesIn = (outDir: string): string[] =>
  filesIn(outDir).filter((file) => APP_FILE.test(file));

async function addServiceWorker(outDir: string, revision: string): Promise<void> {
  const files = appFilesIn(outDir)
    .filter((file) => !ONLINE_ONLY.test(path.basename(file)))
    .map((file) => ({
      url: path.relative(outDir, file).replaceAll(path.sep, '/'),
      // Every other file has a hash in its name.
      revision: file.endsWith('.html') ? revision : null,
    }));
  await build({
    entryPoints: ['apps/mobile/service-worker.ts'],
    outdir: outDir,
    bundle: true,
    minify: true,
    define: { APP_FILES: JSON.stringify(files) },
  });
}

async function compress(file: string): Promise<void> {
  const content = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
}

export async function buildWeb(outDir: string, revision: string): Promise<void> {
  await writeIconSubset();
  exportApp(outDir, '--platform', 'web');
  await addServiceWorker(outDir, revision);
  await Promise.all(appFilesIn(outDir).map(compress));
}
