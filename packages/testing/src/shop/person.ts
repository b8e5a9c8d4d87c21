import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import {
  type ErrorBody,
  errorBodySchema,
  type ErrorCode,
  ERRORS,
  type Reply,
  type Route,
  type RouteName,
  routes,
  type SignedIn,
  type Status,
  type User,
} from '@dispatch/domain';
import type { FastifyInstance } from 'fastify';

export interface Args {
  id?: string;
  query?: Record<string, string | number>;
  body?: unknown;
  headers?: Record<string, string>;
}

export interface Answer<Name extends RouteName> {
  status: number;
  headers: Record<string, unknown>;
  body: Reply<Name> & ErrorBody;
}

/** A server in this process, or the address of one in another. */
export type Target = FastifyInstance | string;

async function send(
  target: Target,
  method: string,
  url: string,
  headers: Record<string, string>,
  body: string | Uint8Array<ArrayBuffer> | undefined,
) {
  if (typeof target !== 'string') {
    const reply = await target.inject({
      method: method as 'GET',
      url,
      headers,
      body: body && Buffer.from(body as string),
    });
    return { status: reply.statusCode, headers: reply.headers, bytes: reply.rawPayload };
  }
  const reply = await fetch(target + url, { method, headers, body });
  return {
    status: reply.status,
    headers: Object.fromEntries(reply.headers),
    bytes: Buffer.from(await reply.arrayBuffer()),
  };
}

/** Calls the API as one account, and holds every reply to the contract, with no field to spare. */
export class Person {
  readonly token: string;
  readonly user: User;
  readonly id: string;
  readonly email: string;

  constructor(
    readonly target: Target,
    { token = '', user = {} as User }: Partial<SignedIn> = {},
  ) {
    this.token = token;
    this.user = user;
    this.id = user.id;
    this.email = user.email;
  }

  at(target: Target) {
    return new Person(target, this);
  }

  async try<Name extends RouteName>(name: Name, args: Args = {}): Promise<Answer<Name>> {
    const route: Route = routes[name];
    const [method = '', pattern = ''] = route.endpoint.split(' ');
    const query = new URLSearchParams(args.query as Record<string, string>);
    const file = ArrayBuffer.isView(args.body) ? (args.body as Uint8Array<ArrayBuffer>) : undefined;
    const { status, headers, bytes } = await send(
      this.target,
      method,
      `${pattern.replace(':id', args.id ?? '')}?${query}`,
      {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(args.body !== undefined && {
          'content-type': file ? 'application/octet-stream' : 'application/json',
        }),
        ...args.headers,
      },
      file ?? JSON.stringify(args.body),
    );
    if (route.download && status === 200) return { status, headers, body: bytes as never };
    const body = bytes.length > 0 ? JSON.parse(bytes.toString()) : undefined;
    if (status >= 400) {
      assert.deepEqual(errorBodySchema.parse(body), body);
      assert.equal(status, ERRORS[body.code as ErrorCode].status);
    } else if (status !== 304) {
      assert.equal(status, route.status ?? 200);
      assert.deepEqual(route.reply?.parse(body), body);
    }
    return { status, headers, body };
  }

  async call<Name extends RouteName>(name: Name, args?: Args): Promise<Reply<Name>> {
    const { status, body } = await this.try(name, args);
    assert.ok(status < 300, `${name} answered ${status} ${JSON.stringify(body)}`);
    return body;
  }

  /** The error code, or "ok". */
  async outcome(name: RouteName, args?: Args) {
    const { status, body } = await this.try(name, args);
    return status < 400 ? 'ok' : (body as ErrorBody).code;
  }

  /** A status step as the app sends it: with an id, and the version that was on screen. */
  step(task: { id: string; version: number }, toStatus: Status, more: object = {}) {
    const body = { id: randomUUID(), version: task.version, toStatus, ...more };
    return this.try('transition', { id: task.id, body });
  }

  /** Takes steps that must succeed, and returns the task after them. */
  async move(task: { id: string }, ...statuses: Status[]) {
    let moved;
    for (const toStatus of statuses) {
      const note = ['completed', 'cancelled', 'unassigned'].includes(toStatus) ? 'A reason' : null;
      moved = await this.call('transition', { id: task.id, body: { toStatus, note } });
    }
    return moved!.task!;
  }

  async timeline(task: { id: string }) {
    return (await this.call('listEvents', task)).events;
  }

  async inbox() {
    return (await this.call('listNotifications')).notifications.map(({ kind }) => kind);
  }
}
