import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import { runCommand, spawnServer } from '@dispatch/testing/server/command';
import { button, field, text } from './support/fixtures';
import { PASSWORD } from '@dispatch/testing/shop/shop';

test('the packed command serves the app outside the checkout, and keeps its data', async ({
  page,
}) => {
  const folder = mkdtempSync(path.join(tmpdir(), 'dispatch-package-'));
  const file = execFileSync(
    'npm',
    ['pack', '--silent', '--ignore-scripts', '--pack-destination', folder],
    { encoding: 'utf8' },
  ).trim();
  execFileSync('tar', ['xzf', file], { cwd: folder });
  const manifest = JSON.parse(readFileSync(path.join(folder, 'package/package.json'), 'utf8'));
  expect(Object.keys(manifest.dependencies)).toEqual(['better-sqlite3']);
  const command = path.join(folder, 'package', manifest.bin['technician-service-dispatch']);
  expect((await runCommand(command, ['--version'])).stdout.trim()).toBe(manifest.version);

  const settings = { DATA_DIR: path.join(folder, 'data') };
  let server = await spawnServer(command, settings);
  try {
    await page.goto(`${server.url}/app/setup?token=${server.setupToken}`);
    await field(page, 'Name').fill('Admin');
    await field(page, 'E-mail').fill('admin@example.com');
    await field(page, 'Password').fill(PASSWORD);
    await button(page, 'Create account').click();
    await expect(text(page, 'No tasks yet')).toBeVisible();

    await server.stop();
    server = await spawnServer(command, { ...settings, PORT: new URL(server.url).port });
    await page.goto(`${server.url}/app/team`);
    await expect(text(page, 'admin@example.com')).toBeVisible();
  } finally {
    await server.stop();
    rmSync(folder, { recursive: true });
  }
});
