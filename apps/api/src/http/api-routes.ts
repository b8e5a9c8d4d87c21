import { errorBodySchema, MINUTE, type Route, type RouteName, routes } from '@dispatch/domain';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import * as z from 'zod';
import { authenticate } from '../auth/sessions';
import type { Context } from '../context/context';
import type { Caller, Call } from '../context/handler';
import { handlers } from './handlers';
import { RequestError, rateLimited } from '../foundation/request-error';
import { zoneFor } from '../rows/shop-rows';
import { JsonBody, sendFile, sendJson } from './send';
import { createSharedReads } from './shared-reads';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | undefined;
  }
}

type AnyHandler = (context: Context, call: Call<RouteName>) => Promise<object | undefined>;

const pathParams = z.object({ id: z.guid().toLowerCase() });
const ACCOUNTS_TRACKED = 20_000;

const BINARY = { type: 'string', format: 'binary' };

function schemaOf(name: string, route: Route): FastifySchema {
  const { upload, download, body, reply = z.undefined() } = route;
  const success = download
    ? { content: { [download.contentType]: { schema: reply.meta(BINARY) } } }
    : reply;
  return {
    operationId: name,
    summary: route.summary,
    tags: [route.access],
    security: route.access === 'public' ? [] : [{ bearer: [] }],
    ...(route.endpoint.includes(':id') && { params: pathParams }),
    ...(route.query && { querystring: route.query }),
    ...(body && { body: upload ? body.meta(BINARY) : body }),
    ...(upload && { consumes: ['application/octet-stream'] }),
    response: { [route.status ?? 200]: success, default: errorBodySchema },
  };
}

export async function registerApiRoutes(app: FastifyInstance, context: Context): Promise<void> {
  const { requestsPerMinute } = context.settings;
  await app.register(rateLimit, {
    global: false,
    max: requestsPerMinute,
    timeWindow: MINUTE,
    cache: ACCOUNTS_TRACKED,
    keyGenerator: (request) => request.caller?.id ?? '',
  });
  const countRequest = app.createRateLimit();
  app.decorateRequest('caller');
  // The reply schemas are for the OpenAPI document. The compiler holds handlers to them.
  app.setSerializerCompiler(() => JSON.stringify);

  /** Runs before the body is read, so a stranger cannot make the server parse anything. */
  async function guard(route: Route, request: FastifyRequest): Promise<void> {
    if (route.access === 'public') return;
    request.caller = await authenticate(context, request.headers.authorization);
    if (requestsPerMinute > 0) {
      const rate = await countRequest(request);
      if (!rate.isAllowed && rate.isExceeded) throw rateLimited(rate.ttl);
    }
    if (route.access !== 'member' && route.access !== request.caller.role)
      throw new RequestError('forbidden');
    if (route.endpoint.includes(':id') && !pathParams.safeParse(request.params).success)
      throw new RequestError('not_found');
    if (route.upload && Number(request.headers['content-length']) > route.upload.maxBytes)
      throw new RequestError('too_large', { message: route.upload.tooLarge });
  }

  const shareRead = createSharedReads<JsonBody>();
  for (const [name, route] of Object.entries(routes) as [RouteName, Route][]) {
    const [method = '', url = ''] = route.endpoint.split(' ');
    const handler = handlers[name] as AnyHandler;
    const takesZone = route.query instanceof z.ZodObject && 'timeZone' in route.query.shape;
    app.route<{ Params: { id: string }; Querystring: { timeZone?: string } }>({
      method,
      url,
      schema: schemaOf(name, route),
      bodyLimit: route.upload?.maxBytes,
      config: { takesFile: !!route.upload, sendsDeltas: route.sendsDeltas },
      onRequest: (request) => guard(route, request),
      async handler(request, reply) {
        if (takesZone)
          request.query.timeZone = await zoneFor(context.db.sql, request.query.timeZone);
        const call = {
          caller: request.caller,
          id: request.params.id,
          query: request.query,
          body: request.body,
          address: () => request.ip,
          onDisconnect: (listener) =>
            reply.raw.destroyed ? listener() : void reply.raw.once('close', listener),
        } as Call<RouteName>;
        const result = await (name === 'listLive'
          ? shareRead(request.url, async () => new JsonBody((await handler(context, call)) ?? {}))
          : handler(context, call));
        if (route.download && result instanceof Uint8Array)
          return sendFile(context, reply, route.download, result);
        return sendJson(context, reply, route.status ?? 200, result);
      },
    });
  }
}
