import * as z from 'zod';
import * as field from '../input/fields';
import { LIMITS } from '../limits';
import type { Role } from '../records/user';

export interface Route {
  /** The method, a space and the path. */
  endpoint: `${'GET' | 'POST' | 'PATCH' | 'DELETE'} /${string}`;
  summary: string;
  /** `member` is either role; a technician is then held to their own scope. */
  access: 'public' | 'member' | Role;
  query?: z.ZodType;
  body?: z.ZodType;
  /** 200 unless given. A 204 has no reply. */
  status?: 201 | 204;
  reply?: z.ZodType;
  /** Its lists are long and polled, so a caller may ask for only what changed. */
  sendsDeltas?: true;
  /** The body is a file's `bytes`, sent as application/octet-stream. */
  upload?: { maxBytes: number; tooLarge: string };
  /** The reply is a file's `bytes`. Errors are JSON all the same. */
  download?: { contentType: string; name: string };
  /** How long a caller waits, where the usual time is too short. */
  timeoutMs?: number;
}

export const bytes = z.custom<Uint8Array>(
  (value) => ArrayBuffer.isView(value),
  'Send the bytes of the file as application/octet-stream',
);

export const ok = z.object({ ok: z.literal(true) });
export const nextCursor = z.string().nullable();

/** `?status=&q=` asks for no filter; any other value must be a valid one. */
export function filter<T extends z.ZodType<unknown, string>>(
  schema: T,
): z.ZodType<z.output<T> | undefined, string | undefined> {
  return z
    .string('Give this filter once')
    .trim()
    .transform((value) => value || undefined)
    .pipe(z.optional<z.ZodType<z.output<T>, string>>(schema as z.ZodType<z.output<T>, string>))
    .optional();
}

export function count(range: {
  default: number;
  max: number;
}): z.ZodDefault<z.ZodCoercedNumber<number>> {
  const error = `Give a whole number from 1 to ${range.max}`;
  return z.coerce
    .number<number>(error)
    .int(error)
    .min(1, error)
    .max(range.max, error)
    .default(range.default);
}

export const searchText = filter(field.text(LIMITS.search));
export const cursor = filter(field.text(2000));

// Queries are strict: a mistyped filter name must not return everybody's records.
export const pageQuery = z.strictObject({ limit: count(LIMITS.page), cursor });
