import { chmod } from 'node:fs/promises';
import path from 'node:path';
import { build, type BuildOptions } from 'esbuild';

const OPTIONS: BuildOptions = {
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'cjs',
  // Names and lines stay, so that a stack trace can be read.
  minifyWhitespace: true,
  lineLimit: 200,
  logLevel: 'warning',
  // A library's manifest has a harmless slip, which every first start would report.
  logOverride: { 'package.json': 'silent' },
};

/** Bundles the command into `outDir/cli.js`, which looks for the browser app in `outDir/../web`. */
export async function buildServer(outDir: string): Promise<string> {
  const outfile = path.resolve(outDir, 'cli.js');
  await build({
    ...OPTIONS,
    entryPoints: [path.join(import.meta.dirname, 'src/main.ts')],
    outfile,
    // The one native module, and so the one thing that an installed package depends on.
    external: ['better-sqlite3', 'pg-native'],
    define: { 'import.meta.dirname': '__dirname' },
    banner: { js: '#!/usr/bin/env node' },
  });
  await build({
    ...OPTIONS,
    entryPoints: [path.join(import.meta.dirname, 'src/customers/import/worker.ts')],
    outfile: path.resolve(outDir, 'import-worker.cjs'),
  });
  await chmod(outfile, 0o755);
  return outfile;
}
