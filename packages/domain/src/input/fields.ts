import * as z from 'zod';
import { i18n } from '../i18n';
import { LIMITS } from '../limits';

/** NUL and half a surrogate pair cannot be stored as they are, so they are refused, not altered. */
const UNSTORABLE = /[\0\p{Cs}]/u;
const VISIBLE = /[^\s\p{Cf}]/u;

type OptionalText = z.ZodOptional<z.ZodType<string | null, string | null>>;

/** Worded when it is shown, since a schema is built before the reader's language is known. */
export function worded(template: string, values?: Record<string, number>): { error(): string } {
  return { error: () => i18n._(template, values) };
}

const TOO_LONG = /*i18n*/ 'Use at most {max} characters';

export function text(max: number, typeError = 'Enter text'): z.ZodString {
  return z
    .string(worded(typeError))
    .trim()
    .max(max, { ...worded(TOO_LONG, { max }), abort: true })
    .refine(
      (value) => !UNSTORABLE.test(value),
      worded(/*i18n*/ 'This contains a character that cannot be saved'),
    );
}

export function requiredText(max: number, missing: string): z.ZodString {
  return text(max, missing)
    .min(1, { ...worded(missing), abort: true })
    .refine((value) => VISIBLE.test(value), worded(missing));
}

/** Left out stays left out, so a PATCH can tell "unchanged" from "cleared". */
export function optionalText(max: number): OptionalText {
  return text(max)
    .transform((value) => value || null)
    .nullable()
    .optional();
}

export function idField(error = 'This is not a valid id'): z.ZodGUID {
  return z.guid(error).toLowerCase();
}

export const id = idField();
export const personName = requiredText(LIMITS.name, /*i18n*/ 'Enter a name');
export const version = z.int32('Give the version as a whole number').min(0);
export const instant = z.iso.datetime({
  offset: true,
  error: 'Give a time with seconds and a zone, such as 2027-03-01T09:30:00+01:00',
});
export const calendarDay = z.iso.date('Give a real day as YYYY-MM-DD');
/** A year outside this century is a typing mistake, such as 0027 for 27. */
export const scheduledDay = z.iso
  .date({ error: 'Give a real day as YYYY-MM-DD', abort: true })
  .regex(/^20/, 'Give a year from 2000 to 2099');
export const timeOfDay = z.iso.time({
  precision: -1,
  error: 'Give a time as HH:MM, such as 14:30',
});

const PLANNED_RANGE = 'Give a length of 5 to 1440 minutes';
export const plannedMinutes = z.int(PLANNED_RANGE).min(5, PLANNED_RANGE).max(1440, PLANNED_RANGE);

function isTimeZone(name: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone: name }));
  } catch {
    return false;
  }
}

export const timeZone = text(LIMITS.name).refine(
  isTimeZone,
  'Give a time zone such as Europe/Berlin',
);

const LATITUDE_RANGE = 'Latitude is a number from -90 to 90';
const LONGITUDE_RANGE = 'Longitude is a number from -180 to 180';
export const latitude = z.number(LATITUDE_RANGE).min(-90, LATITUDE_RANGE).max(90, LATITUDE_RANGE);
export const longitude = z
  .number(LONGITUDE_RANGE)
  .min(-180, LONGITUDE_RANGE)
  .max(180, LONGITUDE_RANGE);

export const email = requiredText(254, /*i18n*/ 'Enter an e-mail address')
  .overwrite((value) =>
    value
      .normalize('NFKC')
      .replace(/\p{Cf}/gu, '')
      .trim()
      .toLowerCase(),
  )
  .regex(
    /^[^\s@,;:<>()[\]"\\]+@[^\s@,;:<>()[\]"\\.]+(\.[^\s@,;:<>()[\]"\\.]+)+$/,
    worded(/*i18n*/ 'Enter an e-mail address such as name@example.com'),
  );

const { min, max } = LIMITS.password;
export const currentPassword = z
  .string('Enter your password')
  .min(1, worded(/*i18n*/ 'Enter your password'))
  .max(max, worded(/*i18n*/ 'A password has at most {max} characters', { max }));
export const newPassword = z
  .string('Choose a password')
  .min(min, worded(/*i18n*/ 'Use at least {min} characters', { min }))
  .max(max, worded(TOO_LONG, { max }));

/** A position is two numbers or none. */
export function requireWholePosition(
  value: { lat?: number | null; lon?: number | null },
  context: z.RefinementCtx,
): void {
  const hasLat = typeof value.lat === 'number';
  if (hasLat === (typeof value.lon === 'number')) return;
  context.addIssue({
    code: 'custom',
    path: [hasLat ? 'lon' : 'lat'],
    message: 'Give both latitude and longitude',
  });
}
