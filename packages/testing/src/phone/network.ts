import type { TestServer } from '@dispatch/testing/server/test-server';
import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';
import type { FakeTime } from './fake-time';

export interface Request {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  query: Record<string, string>;
  headers: Record<string, string>;
  body?: Record<string, unknown>;
}

export interface Answer {
  status: number;
  data: unknown;
  headers?: Record<string, string>;
}

/** What the network does to one request. Infinity loses the request or the reply. */
export interface Fate {
  upMs?: number;
  downMs?: number;
  isOffline?: boolean;
  /** Given by something in between; the server never hears of the request. */
  answer?: Answer;
  /** A 301 that the phone follows, with a GET. */
  isRedirected?: boolean;
  /** From the reply's first byte to its last. */
  transferMs?: number;
}

export const errorAnswer = (status: number, code: string, headers = {}): Fate => ({
  answer: { status, data: { code, message: `Refused: ${code}` }, headers },
});

/** As the API answers a step that it will never take. */
export const verdictAnswer = ({ body }: Request): Fate => ({
  answer: {
    status: 400,
    data: { code: 'invalid_request', message: 'Refused: invalid_request', stepId: body?.id },
  },
});

export const FATES = {
  delivered: {},
  offline: { isOffline: true },
  redirected: { isRedirected: true },
  filtered: { answer: { status: 403, data: '<html>Blocked by policy</html>' } },
  lostRequest: { upMs: Infinity },
  lostReply: { downMs: Infinity },
  portal: {
    answer: {
      status: 200,
      data: '<html>Sign in to use this Wi-Fi</html>',
      headers: { date: 'Sat, 01 Jan 2000 00:00:00 GMT' },
    },
  },
  unavailable: errorAnswer(503, 'unavailable'),
} satisfies Record<string, Fate>;

const present = (values: object) =>
  Object.fromEntries(
    Object.entries(values).flatMap(([name, value]) => (value ? [[name, String(value)]] : [])),
  );

function requestOf(config: InternalAxiosRequestConfig): Request {
  return {
    method: config.method!.toUpperCase() as Request['method'],
    path: config.url!,
    query: present(config.params ?? {}),
    headers: present(config.headers.toJSON()),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : undefined,
  };
}

async function serve({ app }: TestServer, { path, ...request }: Request): Promise<Answer> {
  const reply = await app.inject({ ...request, url: path });
  return { status: reply.statusCode, data: reply.body, headers: present(reply.headers) };
}

const responseTo = (config: InternalAxiosRequestConfig, answer: Answer) => ({
  headers: {},
  ...answer,
  statusText: '',
  config,
});

/** A perfect connection that takes no time. */
export function directAdapter(server: TestServer): AxiosAdapter {
  return async (config) => responseTo(config, await serve(server, requestOf(config)));
}

const USUAL_LEG_MS = 20;
const PROGRESS_EVERY_MS = 4000;

/** One phone's connection to the real server, in fake time. */
export class Network {
  fate: (request: Request) => Fate = () => FATES.delivered;
  /** `answer` is set once the server has answered, whether or not the phone hears it. */
  readonly log: { sentAt: number; request: Request; answer?: Answer; answeredAt?: number }[] = [];

  constructor(
    private readonly server: TestServer,
    private readonly time: FakeTime,
  ) {}

  set(fate: Fate) {
    this.fate = () => fate;
  }

  /** The next `count` requests whose path ends so meet this fate, and all others get through. */
  spoil(pathEnd: string, fate: Fate, count = 1) {
    let left = count;
    this.fate = ({ path }) => (path.endsWith(pathEnd) && left-- > 0 ? fate : FATES.delivered);
  }

  sent(pathEnd: string) {
    return this.log.filter(({ request }) => request.path.endsWith(pathEnd));
  }

  /** It ignores aborts, as a real network does with a request that has left. */
  adapter: AxiosAdapter = (config) =>
    new Promise((resolve, reject) => {
      const entry: Network['log'][number] = { sentAt: this.time.now(), request: requestOf(config) };
      this.log.push(entry);
      const fate = this.fate(entry.request);
      const { upMs = USUAL_LEG_MS, downMs = USUAL_LEG_MS } = fate;
      if (fate.isOffline) return reject(new Error('Network Error'));
      if (upMs === Infinity) return;
      for (let ms = 0; config.onUploadProgress && ms < upMs; ms += PROGRESS_EVERY_MS)
        this.time.after(ms, () =>
          config.onUploadProgress?.({ loaded: 1, bytes: 1, lengthComputable: false }),
        );
      this.time.after(upMs, async () => {
        const { server } = this;
        const answer = fate.isRedirected
          ? await serve(server, { ...entry.request, method: 'GET', body: undefined })
          : (fate.answer ?? (entry.answer = await serve(server, entry.request)));
        entry.answeredAt = this.time.now();
        if (downMs === Infinity) return;
        const lastByteMs = downMs + (fate.transferMs ?? 0);
        for (let ms = downMs; ms < lastByteMs; ms += PROGRESS_EVERY_MS) {
          const progress = { loaded: 1, bytes: 1, lengthComputable: false };
          this.time.after(ms, () => config.onDownloadProgress?.(progress));
        }
        this.time.after(lastByteMs, () => resolve(responseTo(config, answer)));
      });
    });
}
