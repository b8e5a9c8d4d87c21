import { expect, test } from 'vitest';
import { localUrl, readSettings } from '../settings';

test('with nothing set, the server is private to this machine', () => {
  expect(readSettings({ PORT: '', SMTP_URL: ' ' })).toMatchObject({
    host: '127.0.0.1',
    port: 4000,
    requestsPerMinute: 3000,
    trustedProxies: null,
    mail: null,
  });
});

test.each([
  ['PORT', '70000'],
  ['PORT', '80a'],
  ['DATABASE_URL', 'mysql://shop:secret@localhost/shop'],
  ['PUBLIC_URL', 'dispatch.example.com'],
  ['PUBLIC_URL', 'https://example.com/?a=b'],
  ['SMTP_URL', 'mail.example.com:25'],
  ['MAIL_FROM', 'nobody'],
  ['SENTRY_DSN', 'abc'],
  ['REQUESTS_PER_MINUTE', '-1'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '10.1.0.0/33'],
  ['LOG_LEVEL', 'loud'],
])('%s=%s is refused by name, without repeating the value', (name, value) => {
  const read = () => readSettings({ MAIL_FROM: 'a@example.com', [name]: value });
  expect(read).toThrow(new RegExp(`^${name} must `));
  if (name !== 'PUBLIC_URL') expect(read).not.toThrow(value);
});

test('mail needs a sender', () => {
  expect(() => readSettings({ SMTP_URL: 'smtp://127.0.0.1:25' })).toThrow('MAIL_FROM must be set');
});

test('the printed address can be opened whatever the server listens on', () => {
  expect(['0.0.0.0', '::1'].map((host) => localUrl({ host, port: 80 }))).toEqual([
    'http://localhost:80',
    'http://[::1]:80',
  ]);
});
