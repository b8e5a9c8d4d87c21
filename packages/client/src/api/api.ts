import {
  DELTA,
  LONG_POLL_MS,
  type Reply,
  type Route,
  type RouteName,
  type Routes,
  routes,
  SECOND,
} from '@dispatch/domain';
import axios, { type CreateAxiosDefaults } from 'axios';
import type * as z from 'zod';
import type { ServerClock } from '../time/server-clock';
import { ApiError, type AuthLoss, authLossOf, NetworkError } from './errors';
import { exchange } from './exchange';
import { readReply } from './read-reply';

const SILENCE_MS = 10 * SECOND;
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
  /** Names a page in place of its cursor, which shifts whenever the list before it does. */
  pageNumber?: number;
  /** In a browser, the request goes out even if its page is closing. */
  outlivesPage?: boolean;
  /** For a file upload, from 0 to 1. */
  onUploadProgress?(fraction: number): void;
}

export interface Api {
  /** Rejects with an ApiError or a NetworkError. An unchanged reply or item is the same object. */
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

function requestData(route: Route, body: unknown): unknown {
  // Given a view, axios would send the whole buffer behind it.
  if (route.upload) return new Uint8Array(body as Uint8Array).buffer;
  // Without a body, axios labels a POST as a form, which the server does not take.
  return body ?? (route.endpoint.startsWith('POST') ? {} : undefined);
}

export function createApi(options: ApiOptions): Api {
  const { clock } = options;
  const http = axios.create({
    baseURL: options.serverUrl,
    adapter: options.adapter,
    validateStatus: null,
    // Only Node obeys this. Phones and browsers follow a redirect by themselves.
    maxRedirects: 0,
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
    { id = '', query, body, signal, pageNumber, outlivesPage, onUploadProgress }: Args<Name> = {},
  ): Promise<Reply<Name>> {
    const route: Route = routes[name];
    const [method, path = ''] = route.endpoint.split(' ');
    const url = path.replace(':id', encodeURIComponent(id));
    const isLongPoll = name === 'waitForChanges';
    const asked = pageNumber === undefined ? query : { ...query, cursor: pageNumber };
    const isRemembered = method === 'GET' && !isLongPoll && !route.download;
    const key = isRemembered ? url + JSON.stringify(asked ?? {}) : null;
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
        data: requestData(route, body),
        responseType: route.download && 'arraybuffer',
        ...(outlivesPage && { adapter: 'fetch', fetchOptions: { keepalive: true } }),
        headers: {
          // The default lists three types, in every request of a metered phone.
          Accept: '*/*',
          Authorization: token && `Bearer ${token}`,
          'If-None-Match': known?.etag,
          'A-IM': route.sendsDeltas && DELTA.name,
          ...(route.upload && { 'Content-Type': 'application/octet-stream' }),
        },
        onUploadProgress: onUploadProgress && (({ progress = 0 }) => onUploadProgress(progress)),
      },
      { silenceMs: route.timeoutMs ?? SILENCE_MS + (isLongPoll ? LONG_POLL_MS : 0), signal },
    );
    const reply = readReply(route, response, known?.reply);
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
