import { type ErrorBody, type ErrorCode, ERRORS, SECOND } from '@dispatch/domain';

/** Thrown anywhere below a handler, and sent as the API's error shape. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: ErrorBody;
  retryAfterSeconds: number | undefined;

  constructor(code: ErrorCode, details: Partial<Omit<ErrorBody, 'code'>> = {}) {
    super(details.message ?? ERRORS[code].message);
    this.status = ERRORS[code].status;
    this.body = { code, ...details, message: this.message };
  }
}

export function invalid(field: string, message: string): Refusal {
  return new Refusal('invalid_request', { message, fields: { [field]: message } });
}

/** A conflict that one field of a form is the cause of. */
export function conflictAt(field: string, code: ErrorCode): Refusal {
  return new Refusal(code, { fields: { [field]: ERRORS[code].message } });
}

export function tooMany(retryAfterMs: number): Refusal {
  const refusal = new Refusal('rate_limited');
  refusal.retryAfterSeconds = Math.max(1, Math.ceil(retryAfterMs / SECOND));
  return refusal;
}

export function found<T>(record: T | null | undefined): T {
  if (record === null || record === undefined) throw new Refusal('not_found');
  return record;
}
