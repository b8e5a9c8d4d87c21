import type { FastifyError, FastifyReply } from 'fastify';
import type { Context } from '../context';
import { Refusal } from './refusal';
import { sendJson } from './send';

function asRefusal({ db, log }: Context, error: FastifyError, route?: string): Refusal {
  if (error instanceof Refusal) return error;
  const status = error.statusCode ?? 500;
  if (status === 413) return new Refusal('too_large');
  if (status === 403 || status === 404 || status === 414) return new Refusal('not_found');
  if (status < 500) return new Refusal('invalid_request', { message: error.message, fields: {} });
  log.error({ err: error, route }, 'A request failed');
  return new Refusal(db.isOutage(error) ? 'unavailable' : 'internal');
}

export function sendError(context: Context, reply: FastifyReply, error: Error): FastifyReply {
  const refusal = asRefusal(context, error as FastifyError, reply.request.routeOptions.url);
  if (refusal.retryAfterSeconds) reply.header('retry-after', refusal.retryAfterSeconds);
  if (refusal.status === 401) reply.header('www-authenticate', 'Bearer');
  return sendJson(context, reply, refusal.status, refusal.body);
}
