import {
  type ErrorBody,
  type ErrorCode,
  ERRORS,
  type ErrorValues,
  messageOf,
  MINUTE,
  type Problem,
  type Reason,
  SECOND,
} from '@dispatch/domain';

/** Thrown anywhere below a handler, and sent as the API's error shape, with its English message. */
export class RequestError extends Error {
  readonly status: number;
  readonly body: ErrorBody;
  retryAfterSeconds: number | undefined;

  constructor(
    code: ErrorCode,
    details: Partial<Omit<ErrorBody, 'code'>> & { values?: ErrorValues } = {},
  ) {
    super(messageOf({ code, ...details }));
    this.status = ERRORS[code].status;
    this.body = { code, ...details, message: this.message };
  }
}

export function because(code: ErrorCode, reason: Reason): RequestError {
  return new RequestError(code, { values: { reason } });
}

/** A problem that one field of a form is the cause of. */
export function errorAt(field: string, { code, values }: Problem): RequestError {
  return new RequestError(code, { values, fields: { [field]: messageOf({ code, values }) } });
}

export function invalidAt(field: string, reason: Reason): RequestError {
  return errorAt(field, { code: 'invalid_request', values: { reason } });
}

/** For what a schema or a file's reader has against a value, which comes already worded. */
export function invalid(field: string, message: string): RequestError {
  return new RequestError('invalid_request', { message, fields: { [field]: message } });
}

export function conflictAt(field: string, code: ErrorCode): RequestError {
  return errorAt(field, { code });
}

export function rateLimited(retryAfterMs: number): RequestError {
  const minutes = Math.ceil(retryAfterMs / MINUTE);
  const error = new RequestError(
    'rate_limited',
    minutes > 1 ? { values: { reason: 'wait_minutes', minutes } } : {},
  );
  error.retryAfterSeconds = Math.max(1, Math.ceil(retryAfterMs / SECOND));
  return error;
}

export function found<T>(record: T | null | undefined): T {
  if (record === null || record === undefined) throw new RequestError('not_found');
  return record;
}
