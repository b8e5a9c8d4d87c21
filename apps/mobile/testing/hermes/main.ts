import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { transformSync } from '@babel/core';
import { build } from 'esbuild';

// Runs the domain's and the client's tests that need no server on Hermes, the phones' JavaScript
// engine. Takes the path of a `hermes` program; docs/phone-builds.md says how to build one.

const OUT = path.resolve('.cache/hermes/tests.js');
const here = (file: string): string => path.join(__dirname, file);

function pureTests(): string[] {
  return ['packages/domain/src', 'packages/client/src']
    .flatMap((root) =>
      readdirSync(root, { recursive: true, encoding: 'utf8' }).map((file) =>
        path.resolve(root, file),
      ),
    )
    .filter((file) => file.endsWith('.test.ts'))
    .filter((file) => !/from '(node:|@dispatch\/testing)/.test(readFileSync(file, 'utf8')));
}

async function bundle(): Promise<string> {
  const imports = [here('globals.ts'), ...pureTests()].map(
    (file) => `import ${JSON.stringify(file)};`,
  );
  const { outputFiles } = await build({
    stdin: {
      contents: `${imports.join('')} import { run } from 'vitest'; run();`,
      resolveDir: '.',
    },
    alias: { vitest: here('runner.ts') },
    conditions: ['react-native', 'browser'],
    define: { 'process.env.NODE_ENV': '"production"' },
    bundle: true,
    // The packages declare no side effects, which would drop their test files.
    ignoreAnnotations: true,
    write: false,
    logLevel: 'error',
  });
  // The same rewriting as in the app's own bundle.
  const options = {
    filename: OUT,
    cwd: path.resolve('apps/mobile'),
    configFile: false as const,
    compact: false,
    presets: [['babel-preset-expo', { enableBabelRuntime: false }]],
    caller: { name: 'metro', bundler: 'metro', engine: 'hermes', platform: 'android' },
  };
  return transformSync(outputFiles[0]?.text ?? '', options)?.code ?? '';
}

async function main([hermes]: string[]): Promise<void> {
  if (!hermes) throw new Error('Give the path of a hermes program');
  mkdirSync(path.dirname(OUT), { recursive: true });
  writeFileSync(OUT, await bundle());
  const output = execFileSync(hermes, ['-w', '-Xmicrotask-queue', OUT], { encoding: 'utf8' });
  process.stdout.write(output);
  process.exitCode = /^[1-9]\d* passed, 0 failed\n$/.test(output) ? 0 : 1;
}

void main(process.argv.slice(2));
