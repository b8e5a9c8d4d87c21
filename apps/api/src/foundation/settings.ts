import { isIP } from 'node:net';
import path from 'node:path';
import * as z from 'zod';
import manifest from '../../../../package.json' with { type: 'json' };
import { StartupError } from './startup-error';

export const VERSION = manifest.version;

function wholeNumber(max: number): z.ZodType<number, string> {
  const error = `must be a whole number from 0 to ${max}`;
  return z.string().regex(/^\d+$/, error).transform(Number).pipe(z.number(error).max(max, error));
}

function address(protocol: RegExp, example: string): z.ZodURL {
  return z.url({ protocol, error: `must be an address such as ${example}`, abort: true });
}

const PROXY_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

function isProxyAddress(entry: string): boolean {
  const [, ip = '', bits] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(entry) ?? [];
  const family = isIP(ip);
  return family ? Number(bits ?? 0) <= (family === 4 ? 32 : 128) : PROXY_RANGES.includes(entry);
}

const environment = z
  .object({
    PORT: wholeNumber(65535).default(4000),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z.string().default('./data'),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must be an address such as postgres://user@host/database')
      .optional(),
    PUBLIC_URL: address(/^https?$/, 'https://dispatch.example.com')
      .regex(/^https?:\/\/[^?#@]+$/i, 'must have no user name, "?" or "#"')
      .transform((url) => url.replace(/\/+$/, ''))
      .optional(),
    SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com').optional(),
    MAIL_FROM: z
      .string()
      .regex(/^.*\S@\S.*$/, 'must be a sender such as dispatch@example.com')
      .optional(),
    GOOGLE_MAPS_WEB_KEY: z.string().optional(),
    SENTRY_DSN: address(/^https?$/, 'https://KEY@sentry.example.com/1').optional(),
    REQUESTS_PER_MINUTE: wholeNumber(1_000_000_000).default(3000),
    TRUST_PROXY: z
      .string()
      .transform((list) => list.split(',').map((entry) => entry.trim()))
      .refine(
        (entries) => entries.every(isProxyAddress),
        'must list the addresses of your proxies, such as loopback or 10.0.0.0/8',
      )
      .optional(),
    LOG_LEVEL: z
      .enum(
        ['debug', 'info', 'warn', 'error', 'silent'],
        'must be debug, info, warn, error or silent',
      )
      .default('info'),
  })
  .refine((env) => !env.SMTP_URL || env.MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'must be set when SMTP_URL is',
  })
  .transform((env) => ({
    port: env.PORT,
    host: env.HOST,
    dataDir: path.resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL ?? null,
    publicUrl: env.PUBLIC_URL ?? null,
    mail: env.SMTP_URL && env.MAIL_FROM ? { url: env.SMTP_URL, from: env.MAIL_FROM } : null,
    googleMapsWebKey: env.GOOGLE_MAPS_WEB_KEY ?? null,
    sentryDsn: env.SENTRY_DSN ?? null,
    requestsPerMinute: env.REQUESTS_PER_MINUTE,
    trustedProxies: env.TRUST_PROXY ?? null,
    logLevel: env.LOG_LEVEL,
  }));

export type Settings = z.output<typeof environment>;

/** An empty variable counts as unset. A complaint never repeats the value, which may be a secret. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = environment.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new StartupError(
    result.error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}`).join('; '),
  );
}

export function localUrl({ host, port }: Pick<Settings, 'host' | 'port'>): string {
  const name = host === '0.0.0.0' || host === '::' ? 'localhost' : host;
  return `http://${isIP(name) === 6 ? `[${name}]` : name}:${port}`;
}
