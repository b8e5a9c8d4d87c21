import { routes } from '@dispatch/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context/context';
import { RequestError } from '../foundation/request-error';
import { sendJson } from './send';

function asRequestError({ db, log }: Context, error: FastifyError, route?: string): RequestError {
  if (error instanceof RequestError) return error;
  const status = error.statusCode ?? 500;
  if (status === 413) return new RequestError('too_large');
  if (status === 403 || status === 404 || status === 414) return new RequestError('not_found');
  if (status < 500)
    return new RequestError('invalid_request', { message: error.message, fields: {} });
  log.error({ err: error, route }, 'A request failed');
  return new RequestError(db.isOutage(error) ? 'unavailable' : 'internal');
}

const STEP_ENDPOINTS: string[] = [routes.transition.endpoint, routes.addNote.endpoint];
const MAX_ID_ECHOED = 100;

/** Names the step that an error is the verdict on. Other errors only say "not now". */
function stepNamedBy(
  { method, routeOptions, body }: FastifyRequest,
  failure: RequestError,
): object {
  const id = (body as { id?: unknown } | null | undefined)?.id;
  const isVerdict =
    STEP_ENDPOINTS.includes(`${method} ${routeOptions.url}`) &&
    [400, 404, 409].includes(failure.status) &&
    failure.body.code !== 'server_restored';
  return isVerdict && typeof id === 'string' && id.length <= MAX_ID_ECHOED ? { stepId: id } : {};
}

export function sendError(context: Context, reply: FastifyReply, error: Error): FastifyReply {
  const failure = asRequestError(context, error as FastifyError, reply.request.routeOptions.url);
  if (failure.retryAfterSeconds) reply.header('retry-after', failure.retryAfterSeconds);
  if (failure.status === 401) reply.header('www-authenticate', 'Bearer');
  return sendJson(context, reply, failure.status, {
    ...failure.body,
    ...stepNamedBy(reply.request, failure),
  });
}
