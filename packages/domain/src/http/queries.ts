import * as z from 'zod';
import * as field from '../input/fields';
import { LIMITS } from '../limits';
import { statusSchema } from '../tasks/status';

/** `?status=&q=` asks for no filter; any other value must be a valid one. */
function filter<T extends z.ZodType<unknown, string>>(
  schema: T,
): z.ZodType<z.output<T> | undefined, string | undefined> {
  return z
    .string('Give this filter once')
    .trim()
    .transform((value) => value || undefined)
    .pipe(z.optional<z.ZodType<z.output<T>, string>>(schema as z.ZodType<z.output<T>, string>))
    .optional();
}

function count(range: { default: number; max: number }): z.ZodDefault<z.ZodCoercedNumber<number>> {
  const error = `Give a whole number from 1 to ${range.max}`;
  return z.coerce
    .number<number>(error)
    .int(error)
    .min(1, error)
    .max(range.max, error)
    .default(range.default);
}

const searchText = filter(field.text(LIMITS.search));
const cursor = filter(field.text(2000));

const statusList = z
  .string()
  .transform((list) => list.split(',').map((status) => status.trim().toLowerCase()))
  .pipe(z.array(statusSchema));

// Queries are strict: a mistyped filter name must not return everybody's records.
export const pageQuery = z.strictObject({ limit: count(LIMITS.page), cursor });

export const taskCountsQuery = z.strictObject({ technicianId: filter(field.id), q: searchText });

export const tasksQuery = pageQuery.extend({
  ...taskCountsQuery.shape,
  status: filter(statusList),
  customerId: filter(field.id),
});

export const customersQuery = pageQuery.extend({ q: searchText });

export const geocodeQuery = z.strictObject({
  q: field.requiredText(LIMITS.search, 'Enter an address to look for'),
});

export const workloadQuery = z.strictObject({
  taskId: filter(field.id),
  day: filter(field.calendarDay),
});

export const workQuery = z.strictObject({ history: count(LIMITS.history) });

export const changesQuery = z.strictObject({ after: cursor });
