import { execFileSync } from 'node:child_process';
import path from 'node:path';

export function exportApp(outDir: string, ...flags: string[]): void {
  const cli = require.resolve('expo/bin/cli');
  execFileSync(process.execPath, [cli, 'export', '--output-dir', path.resolve(outDir), ...flags], {
    cwd: 'apps/mobile',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    // Standard output is left to the server, whose set-up link is read from it.
    stdio: ['ignore', process.stderr, process.stderr],
  });
}
