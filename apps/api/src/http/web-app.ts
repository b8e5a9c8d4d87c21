import helmet, { type FastifyHelmetOptions } from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../foundation/settings';
import { RequestError } from '../foundation/request-error';

/** These files have a hash in their name, so they never change. */
const HASHED = /^\/app\/(_expo|assets)\//;

const GOOGLE_HOSTS = [
  'https://*.googleapis.com',
  'https://*.gstatic.com',
  'https://*.google.com',
  'https://*.ggpht.com',
  'https://*.googleusercontent.com',
];

/** Google's allowlist policy for its map script, without the inline scripts of its sample page. */
const GOOGLE_MAP = {
  script: [...GOOGLE_HOSTS, "'unsafe-eval'", 'blob:'],
  data: GOOGLE_HOSTS,
  style: ['https://fonts.googleapis.com'],
  font: ['https://fonts.gstatic.com'],
  frame: ['https://*.google.com'],
  inline: ['data:', 'blob:'],
};

function securityHeaders({
  googleMapsWebKey,
  sentryDsn,
  publicUrl,
}: Settings): FastifyHelmetOptions {
  const map = (part: keyof typeof GOOGLE_MAP): string[] =>
    googleMapsWebKey ? GOOGLE_MAP[part] : [];
  const sentry = sentryDsn ? [new URL(sentryDsn).origin] : [];
  const isHttps = publicUrl?.startsWith('https:') ?? false;
  return {
    contentSecurityPolicy: {
      // The defaults upgrade every request to HTTPS, which leaves a blank page on a LAN.
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // The outbox's SQLite is WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'", ...map('script')],
        workerSrc: ["'self'", ...(googleMapsWebKey ? ['blob:'] : [])],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'", ...map('style')],
        imgSrc: ["'self'", 'data:', ...map('data')],
        fontSrc: ["'self'", ...map('font')],
        connectSrc: ["'self'", ...map('data'), ...map('inline'), ...sentry],
        frameSrc: googleMapsWebKey ? GOOGLE_MAP.frame : ["'none'"],
        frameAncestors: ["'none'"],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
      },
    },
    // Google checks a key against the origin. The path, which may hold a token, stays private.
    referrerPolicy: { policy: 'strict-origin' },
    xFrameOptions: { action: 'deny' },
    // Browsers refuse these three on plain HTTP, and say so in the console.
    strictTransportSecurity: isHttps && { includeSubDomains: false },
    crossOriginOpenerPolicy: isHttps,
    originAgentCluster: isHttps,
  };
}

/** Serves the browser app. Any path that is not a file is one of the app's own screens. */
export async function registerWebApp(
  app: FastifyInstance,
  settings: Settings,
  root: string,
): Promise<void> {
  await app.register(
    async (web) => {
      await web.register(helmet, securityHeaders(settings));
      await web.register(staticFiles, {
        root,
        preCompressed: true,
        cacheControl: false,
        dotfiles: 'ignore',
        schemaHide: true,
      });
      web.addHook('onSend', async (request, reply) => {
        const isForever = reply.statusCode < 400 && HASHED.test(request.url);
        reply.header(
          'cache-control',
          isForever ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
        reply.header('vary', 'Accept-Encoding');
      });
      web.setNotFoundHandler((request, reply) => {
        const isScreen = ['GET', 'HEAD'].includes(request.method) && !HASHED.test(request.url);
        if (!isScreen) throw new RequestError('not_found');
        return reply.code(200).sendFile('index.html');
      });
    },
    { prefix: '/app' },
  );
}
