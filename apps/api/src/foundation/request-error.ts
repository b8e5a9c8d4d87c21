import { type ErrorBody, type ErrorCode, ERRORS, MINUTE, SECOND } from '@dispatch/domain';

/** Thrown anywhere below a handler, and sent as the API's error shape. */
export class RequestError extends Error {
  readonly status: number;
  readonly body: ErrorBody;
  retryAfterSeconds: number | undefined;

  constructor(code: ErrorCode, details: Partial<Omit<ErrorBody, 'code'>> = {}) {
    super(details.message ?? ERRORS[code].message);
    this.status = ERRORS[code].status;
    this.body = { code, ...details, message: this.message };
  }
}

export function invalid(field: string, message: string): RequestError {
  return new RequestError('invalid_request', { message, fields: { [field]: message } });
}

/** A conflict that one field of a form is the cause of. */
export function conflictAt(field: string, code: ErrorCode): RequestError {
  return new RequestError(code, { fields: { [field]: ERRORS[code].message } });
}

export function rateLimited(retryAfterMs: number): RequestError {
  const minutes = Math.ceil(retryAfterMs / MINUTE);
  const error = new RequestError(
    'rate_limited',
    minutes > 1 ? { message: `Too many attempts. Try again in ${minutes} minutes` } : {},
  );
  error.retryAfterSeconds = Math.max(1, Math.ceil(retryAfterMs / SECOND));
  return error;
}

export function found<T>(record: T | null | undefined): T {
  if (record === null || record === undefined) throw new RequestError('not_found');
  return record;
}
