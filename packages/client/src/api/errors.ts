import { type ErrorBody, i18n, messageOf } from '@dispatch/domain';

/** A reply in the API's error shape. Its `message` is in the reader's language. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string>;
  readonly body: ErrorBody;
  readonly retryAfterMs: number;

  constructor(status: number, body: ErrorBody, retryAfterMs = 0) {
    super(messageOf(body));
    this.status = status;
    this.code = body.code;
    // A field that is the error's only cause repeats its message.
    const fields = Object.entries(body.fields ?? {});
    this.fields = Object.fromEntries(
      fields.map(([name, text]) => [name, text === body.message ? this.message : text]),
    );
    this.body = body;
    this.retryAfterMs = retryAfterMs;
  }
}

const NETWORK_MESSAGES = {
  unreachable: /*i18n*/ 'Cannot reach the server. Check your connection',
  timeout: /*i18n*/ 'The server took too long to answer',
  server_down: /*i18n*/ 'The server is not answering. Try again in a while',
  redirected:
    /*i18n*/ 'This address leads somewhere else. The server may have moved, or this network may need a sign-in',
  not_the_api: /*i18n*/ 'The answer did not come from the server. This network may need a sign-in',
  cancelled: /*i18n*/ 'The request was cancelled',
  token_unreadable: /*i18n*/ 'Unlock the phone to reach the server',
};

/** No valid reply came. A write may have been applied all the same. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
  readonly reason: keyof typeof NETWORK_MESSAGES;

  constructor(reason: NetworkError['reason'] = 'unreachable') {
    super(i18n._(NETWORK_MESSAGES[reason]));
    this.reason = reason;
  }
}

export type AuthLoss = 'expired' | 'disabled';

/** By code, not status: a mistyped password and a gateway answer 401 too, and end no sign-in. */
export function authLossOf(error: unknown): AuthLoss | null {
  if (!(error instanceof ApiError)) return null;
  if (error.code === 'account_disabled') return 'disabled';
  return error.code === 'unauthenticated' ? 'expired' : null;
}
