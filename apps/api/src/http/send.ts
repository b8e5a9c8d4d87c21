import { hash } from 'node:crypto';
import { constants, gzipSync } from 'node:zlib';
import { DELTA } from '@dispatch/domain';
import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';
import type { Context } from '../context/context';
import { deltaOf } from './delta';

// Short on purpose: an unchanged poll is little more than these. The app's pages get helmet's set.
const HEADERS = { 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' };
/** For the replies that a browser can be sent to by a link or a frame. */
const GET_HEADERS = {
  ...HEADERS,
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
};

/** Below this, compression saves less than a reply's headers cost. */
const COMPRESS_FROM_BYTES = 1024;

/** A reply's bytes. They may answer several requests, which then share the hash and the gzip. */
export class JsonBody {
  readonly body: Buffer;
  gzipped?: Buffer;
  etag?: string;

  constructor(readonly value: object) {
    this.body = Buffer.from(JSON.stringify(value));
  }
}

function startReply({ now }: Context, reply: FastifyReply, status: number): FastifyReply {
  const headers = reply.request.method === 'GET' ? GET_HEADERS : HEADERS;
  // Phones set their clocks by `Date`, so it comes from the clock that judges their steps.
  return reply.code(status).headers(headers).header('date', new Date(now()).toUTCString());
}

export function sendFile(
  context: Context,
  reply: FastifyReply,
  { contentType, name }: { contentType: string; name: string },
  bytes: Uint8Array,
): FastifyReply {
  return startReply(context, reply, 200)
    .header('content-type', contentType)
    .header('content-disposition', `attachment; filename="${name}"`)
    .send(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length));
}

/** Sends any API reply. A GET that the caller already has is answered 304. */
export function sendJson(
  context: Context,
  reply: FastifyReply,
  status: number,
  value: object | undefined,
): FastifyReply {
  startReply(context, reply, status);
  if (value === undefined) return reply.send();

  let encoded = value instanceof JsonBody ? value : new JsonBody(value);
  if (status === 200 && reply.request.method === 'GET') {
    const etag = (encoded.etag ??= `"${hash('sha1', encoded.body, 'base64url')}"`);
    reply.header('etag', etag);
    const { headers, routeOptions } = reply.request;
    // A proxy that compresses marks the tag as weak.
    const copyTag = headers['if-none-match']?.replace('W/', '');
    const takesDelta = headers['a-im'] === DELTA.name && routeOptions.config.sendsDeltas;
    const delta = takesDelta && deltaOf(encoded.value, etag, copyTag);
    if (copyTag?.includes(etag)) return reply.code(304).send();
    if (delta) {
      reply.code(DELTA.status).header('im', DELTA.name);
      encoded = new JsonBody(delta);
    }
  }
  reply.header('content-type', 'application/json; charset=utf-8');
  const isCompressed =
    encoded.body.length >= COMPRESS_FROM_BYTES &&
    negotiate(reply.request.headers['accept-encoding'] ?? '', ['gzip']);
  if (!isCompressed) return reply.send(encoded.body);
  encoded.gzipped ??= gzipSync(encoded.body, { level: constants.Z_BEST_SPEED });
  return reply.header('content-encoding', 'gzip').send(encoded.gzipped);
}
