import { LIMITS, MINUTE } from '@dispatch/domain';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Context } from '../context/context';
import { VERSION } from '../foundation/settings';
import { registerApiRoutes } from './api-routes';
import { sendError } from './errors';
import { acceptInput } from './input';
import { RequestError } from '../foundation/request-error';
import { sendJson } from './send';
import { registerWebApp } from './web-app';

export async function buildApp(context: Context, webRoot?: string): Promise<FastifyInstance> {
  const { settings, log } = context;
  // Fastify gets no logger: its own lines quote addresses, which hold tokens and search text.
  const app = Fastify({
    bodyLimit: LIMITS.bodyBytes,
    // Time for a file of 10 MB to arrive over a slow line.
    requestTimeout: 10 * MINUTE,
    trustProxy: settings.trustedProxies ?? false,
    // While closing, a request on an open connection is still served, and the connection ended.
    return503OnClosing: false,
    frameworkErrors: (_, __, reply) => sendError(context, reply, new RequestError('not_found')),
  });
  app.setErrorHandler<Error>((error, _, reply) => sendError(context, reply, error));
  app.setNotFoundHandler((_, reply) => sendError(context, reply, new RequestError('not_found')));
  acceptInput(app);

  if (settings.logLevel === 'debug') {
    app.addHook('onResponse', async ({ method, routeOptions, caller }, reply) => {
      const { statusCode: status, elapsedTime } = reply;
      const ms = Math.round(elapsedTime);
      log.debug({ method, route: routeOptions.url, status, ms, userId: caller?.id }, 'Answered');
    });
  }

  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Technician Service Dispatch', version: VERSION },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  await registerApiRoutes(app, context);

  const hidden = { schema: { hide: true } };
  app.get('/openapi.json', hidden, (_, reply) => sendJson(context, reply, 200, app.swagger()));
  for (const url of ['/', '/app']) app.get(url, hidden, (_, reply) => reply.redirect('/app/'));
  if (webRoot) await registerWebApp(app, settings, webRoot);
  return app;
}
