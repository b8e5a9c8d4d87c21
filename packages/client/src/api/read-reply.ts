import {
  DELTA,
  deltaSchema,
  errorBodySchema,
  type Route,
  SECOND,
  withKeptItems,
} from '@dispatch/domain';
import type { AxiosResponse } from 'axios';
import { ApiError, NetworkError } from './errors';

type Response = AxiosResponse<unknown>;

const siteOf = (url: string): string => new URL(url).origin;

function wasRedirected({ status, config, request }: Response): boolean {
  const { responseURL } = (request ?? {}) as { responseURL?: string };
  const wasFollowed =
    responseURL && config.baseURL && siteOf(responseURL) !== siteOf(config.baseURL);
  return !!wasFollowed || (status >= 300 && status < 400);
}

function jsonIn(file: unknown): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(file as ArrayBuffer));
  } catch {
    return undefined;
  }
}

function successOf(
  route: Route,
  { status, headers, data }: Response,
  copy: unknown,
): { reply: unknown } | null {
  if (copy && status === 304) return { reply: copy };
  if (copy && status === DELTA.status) {
    const delta = deltaSchema.safeParse(data).data;
    const changes = route.reply?.safeParse(delta?.reply).data;
    return delta && changes ? { reply: withKeptItems(changes, delta.kept, copy) } : null;
  }
  if (status !== (route.status ?? 200)) return null;
  if (route.download) {
    const isFile = String(headers['content-type']).startsWith(route.download.contentType);
    return isFile ? { reply: new Uint8Array(data as ArrayBuffer) } : null;
  }
  const parsed = route.reply?.safeParse(data) ?? { success: true, data: undefined };
  return parsed.success ? { reply: parsed.data } : null;
}

/**
 * Returns the route's reply or an ApiError, and throws a NetworkError for anything else. Only the
 * API's own shapes count, since a Wi-Fi portal answers with any status it likes. `copy` is the
 * earlier reply that the request named.
 */
export function readReply(route: Route, response: Response, copy?: unknown): unknown {
  const success = successOf(route, response, copy);
  if (success) return success.reply;
  // A redirect turns a POST into a GET and drops the token, so its error is not about this request.
  if (wasRedirected(response)) throw new NetworkError('redirected');

  const { status, data, headers } = response;
  const error = errorBodySchema.safeParse(route.download ? jsonIn(data) : data);
  if (status < 400 || !error.success) {
    throw new NetworkError(status >= 500 ? 'server_down' : 'not_the_api');
  }
  return new ApiError(status, error.data, (Number(headers['retry-after']) || 0) * SECOND);
}
