import {
  errorBodySchema,
  LONG_POLL_MS,
  type Reply,
  type Route,
  type RouteName,
  type Routes,
  routes,
  SECOND,
} from '@dispatch/domain';
import axios, { type AxiosResponse, type CreateAxiosDefaults } from 'axios';
import type * as z from 'zod';
import type { ServerClock } from '../time/server-clock';
import { ApiError, type AuthLoss, authLossOf, NetworkError } from './errors';
import { exchange } from './exchange';

const REQUEST_TIMEOUT_MS = 10 * SECOND;
const REMEMBERED_REPLIES = 100;

export type Body<Name extends RouteName> = Routes[Name] extends { body: infer Schema }
  ? z.input<Schema>
  : never;
export type Query<Name extends RouteName> = Routes[Name] extends { query: infer Schema }
  ? Partial<z.input<Schema>>
  : never;

interface Args<Name extends RouteName> {
  /** Fills `:id` in the route's path. */
  id?: string;
  query?: Query<Name>;
  body?: Body<Name>;
  signal?: AbortSignal;
}

export interface Api {
  /** Rejects with an ApiError or a NetworkError. An unchanged reply is the same object as before. */
  call<Name extends RouteName>(name: Name, args?: Args<Name>): Promise<Reply<Name>>;
}

export interface ApiOptions {
  serverUrl: string;
  clock: ServerClock;
  /** Asked before each request. If it throws, as a locked iPhone does, nothing is sent. */
  getToken?(): string | null | Promise<string | null>;
  /** The server no longer takes the token. */
  onAuthLost?(reason: AuthLoss): void;
  /** The transport, where it is not the platform's own. */
  adapter?: CreateAxiosDefaults['adapter'];
}

interface Remembered {
  etag: string;
  reply: unknown;
}

/** Only the API's own shapes count: a Wi-Fi portal answers with any status it likes. */
function readReply(route: Route, response: AxiosResponse<unknown>, known?: Remembered): unknown {
  if (response.status === 304 && known) return known.reply;
  if (response.status === (route.status ?? 200)) {
    if (!route.reply) return undefined;
    const reply = route.reply.safeParse(response.data);
    if (reply.success) return reply.data;
  }
  const error = errorBodySchema.safeParse(response.data);
  if (response.status < 400 || !error.success) {
    throw new NetworkError(response.status >= 500 ? 'unreachable' : 'not_the_api');
  }
  const retryAfterMs = (Number(response.headers['retry-after']) || 0) * SECOND;
  return new ApiError(response.status, error.data, retryAfterMs);
}

export function createApi(options: ApiOptions): Api {
  const { clock } = options;
  const http = axios.create({
    baseURL: options.serverUrl,
    adapter: options.adapter,
    validateStatus: null,
    transitional: { clarifyTimeoutError: true },
  });
  const remembered = new Map<string, Remembered>();

  function remember(key: string, entry: Remembered): void {
    remembered.delete(key);
    remembered.set(key, entry);
    const [leastRecent] = remembered.keys();
    if (leastRecent && remembered.size > REMEMBERED_REPLIES) remembered.delete(leastRecent);
  }

  async function readToken(): Promise<string | null | undefined> {
    try {
      return await options.getToken?.();
    } catch {
      throw new NetworkError('token_unreadable');
    }
  }

  async function call<Name extends RouteName>(
    name: Name,
    { id = '', query, body, signal }: Args<Name> = {},
  ): Promise<Reply<Name>> {
    const route: Route = routes[name];
    const [method, path = ''] = route.endpoint.split(' ');
    const url = path.replace(':id', encodeURIComponent(id));
    const isLongPoll = name === 'waitForChanges';
    const key = method === 'GET' && !isLongPoll ? url + JSON.stringify(query ?? {}) : null;
    const known = key ? remembered.get(key) : undefined;
    const token = route.access === 'public' ? null : await readToken();

    const sentAt = clock.device.now();
    const response = await exchange(
      http,
      clock.device,
      {
        method,
        url,
        params: query,
        // Without a body, axios labels a POST as a form, which the server does not take.
        data: body ?? (method === 'POST' ? {} : undefined),
        timeout: REQUEST_TIMEOUT_MS + (isLongPoll ? LONG_POLL_MS : 0),
        headers: { Authorization: token && `Bearer ${token}`, 'If-None-Match': known?.etag },
      },
      signal,
    );
    const reply = readReply(route, response, known);
    clock.learn(String(response.headers.date), sentAt);

    if (reply instanceof ApiError) {
      const loss = route.access !== 'public' && authLossOf(reply);
      if (loss) options.onAuthLost?.(loss);
      throw reply;
    }
    const etag: unknown = response.headers.etag;
    if (key && typeof etag === 'string') remember(key, { etag, reply });
    return reply as Reply<Name>;
  }

  return { call };
}
