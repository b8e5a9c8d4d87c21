import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, brotliDecompressSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { startForTest, tempFolder } from '@dispatch/testing/engines';

const PAGE = '<!doctype html><title>App</title>';

async function serveApp(env: Record<string, string> = {}) {
  const webRoot = path.join(tempFolder(), '.hidden', 'web');
  mkdirSync(path.join(webRoot, '_expo'), { recursive: true });
  writeFileSync(path.join(webRoot, '../private.txt'), 'private');
  writeFileSync(path.join(webRoot, 'index.html'), PAGE);
  writeFileSync(path.join(webRoot, '_expo/app-1a2b.js'), 'start()');
  writeFileSync(path.join(webRoot, '_expo/app-1a2b.js.br'), brotliCompressSync('start()'));
  return (await startForTest({ webRoot, env })).app;
}

test("a link to any screen opens the app, and nothing outside the app's folder is served", async () => {
  const app = await serveApp();
  for (const url of ['/', '/app']) expect((await app.inject(url)).headers.location).toBe('/app/');
  for (const url of ['/app/', '/app/tasks/42', '/app/invite?token=a.b']) {
    expect(await app.inject({ url, headers: { 'accept-encoding': 'gzip, br' } })).toMatchObject({
      statusCode: 200,
      body: PAGE,
      headers: { 'cache-control': 'no-cache' },
    });
  }
  for (const url of ['/app/..%2fprivate.txt', '/app/%2e%2e/private.txt'])
    expect((await app.inject(url)).body).not.toBe('private');
});

test('a hashed file comes compressed and is cached for good, but a missing one is not', async () => {
  const app = await serveApp();
  const file = await app.inject({
    url: '/app/_expo/app-1a2b.js',
    headers: { 'accept-encoding': 'br' },
  });
  expect(brotliDecompressSync(file.rawPayload).toString()).toBe('start()');
  expect(file.headers['cache-control']).toContain('immutable');
  expect(await app.inject('/app/_expo/gone.js')).toMatchObject({
    statusCode: 404,
    headers: { 'cache-control': 'no-cache' },
  });
});

test('by default the page may contact only its own server, and works on plain HTTP', async () => {
  const app = await serveApp();
  const { headers } = await app.inject('/app/tasks/42');
  expect(headers['content-security-policy']).toContain("script-src 'self' 'wasm-unsafe-eval';");
  expect(headers['content-security-policy']).toContain("frame-ancestors 'none'");
  expect(headers['content-security-policy']).not.toMatch(/https?:|blob:|upgrade-insecure/);
  expect(headers).not.toHaveProperty('strict-transport-security');
  expect((await app.inject('/app/settings.json')).json()).toEqual({
    googleMapsWebKey: null,
    sentryDsn: null,
  });
});

test("a map key lets in Google's map, and a Sentry address that one host", async () => {
  const SENTRY_DSN = 'https://key@sentry.example.com/1';
  const app = await serveApp({
    GOOGLE_MAPS_WEB_KEY: 'map-key',
    SENTRY_DSN,
    PUBLIC_URL: 'https://dispatch.example.com',
  });
  const { headers } = await app.inject('/app/');
  const scripts = /script-src ([^;]*)/.exec(String(headers['content-security-policy']))![1]!;
  expect(scripts.split(' ')).toEqual(
    expect.arrayContaining(['https://*.googleapis.com', "'unsafe-eval'", 'blob:']),
  );
  expect(scripts).not.toContain('unsafe-inline');
  expect(headers['content-security-policy']).toMatch(
    /connect-src [^;]* https:\/\/sentry\.example\.com;/,
  );
  expect(headers).toMatchObject({
    'referrer-policy': 'strict-origin',
    'strict-transport-security': 'max-age=31536000',
  });
  expect((await app.inject('/app/settings.json')).json()).toEqual({
    googleMapsWebKey: 'map-key',
    sentryDsn: SENTRY_DSN,
  });
});
