import * as z from 'zod';
import * as field from '../input/fields';
import { optionalPhone } from '../input/phone';
import { type Language, LANGUAGES } from '../languages';
import { shopEditInput } from './shop';

const roleSchema = z.enum(['admin', 'technician'], 'The role is admin or technician');
export type Role = z.infer<typeof roleSchema>;

const CODES = Object.keys(LANGUAGES) as Language[];
const languageSchema = z.enum(CODES, `The language is one of ${CODES.join(', ')}`);

export const userSchema = z.object({
  id: z.string(),
  authId: z.string(),
  role: roleSchema,
  name: z.string(),
  phone: z.string().nullable(),
  email: z.string(),
  state: z.enum(['invited', 'active', 'disabled']),
  pushToken: z.string().nullable(),
  /** Whether their latest device can ring for a notification. Null until one has said. */
  hasAlerts: z.boolean().nullable(),
  /** The first and last day of an absence, which may be over. With no first day it has begun. */
  awayFrom: z.string().nullable().default(null),
  awayUntil: z.string().nullable(),
  /** What their e-mails are written in. Null is English. */
  language: languageSchema.nullable().catch(null),
  /** Rises with each change to what an admin can edit. */
  version: z.number().default(1),
  createdAt: z.string(),
});
export type User = z.infer<typeof userSchema>;

export type Absence = Pick<User, 'awayFrom' | 'awayUntil'>;

export function isAwayOn(day: string, { awayFrom, awayUntil }: Absence): boolean {
  return awayUntil !== null && (awayFrom ?? day) <= day && day <= awayUntil;
}

/** Why these days are no absence, if they are not. */
export function absenceProblem({
  awayFrom,
  awayUntil,
}: Absence): 'absence_without_end' | 'absence_backwards' | null {
  if (awayFrom === null) return null;
  if (awayUntil === null) return 'absence_without_end';
  return awayUntil < awayFrom ? 'absence_backwards' : null;
}

export const memberSchema = userSchema.extend({
  openTaskCount: z.number(),
  /** They have not joined, and have no link that still works. */
  isInviteExpired: z.boolean(),
});
export type Member = z.infer<typeof memberSchema>;

/** What one person did on a range of days. */
export const workTotalsSchema = z.object({
  technicianId: z.string(),
  jobsDone: z.number(),
  travelMs: z.number(),
  onSiteMs: z.number(),
  /** How many of the visits have a reason to be checked. */
  visitsToCheck: z.number(),
});
export type WorkTotals = z.infer<typeof workTotalsSchema>;

export const signedInSchema = z.object({ token: z.string(), user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

const linkToken = field.requiredText(200, 'Open the link that you were sent');

export const signInInput = z.object({ email: field.email, password: field.currentPassword });

export const linkInput = z.object({ token: linkToken });

/** Whom a link is for. A set-up link has no account yet. */
export const linkCheckSchema = z.object({
  account: userSchema.pick({ id: true, name: true, email: true, language: true }).nullable(),
});

export const acceptInviteInput = linkInput.extend({ password: field.newPassword });

export const setUpInput = acceptInviteInput.extend({
  name: field.personName,
  email: field.email,
  /** With a time zone and no country, the zone gives the country. */
  shop: shopEditInput.optional(),
});

export const inviteInput = z.strictObject({
  /** Sent again with the same id, an open invite gets a new link. */
  id: field.id.nullish(),
  email: field.email,
  name: field.personName,
  role: roleSchema.nullish().transform((role) => role ?? 'technician'),
  phone: optionalPhone,
  language: languageSchema.nullish(),
});

export const memberEditInput = z
  .strictObject({
    name: field.personName,
    email: field.email,
    phone: optionalPhone,
    role: roleSchema,
    state: z.enum(['active', 'disabled'], 'The state is active or disabled'),
    awayFrom: field.scheduledDay.nullable(),
    awayUntil: field.scheduledDay.nullable(),
    language: languageSchema.nullable(),
    version: field.version,
  })
  .partial();
export type MemberEdit = z.output<typeof memberEditInput>;

export const profileInput = z.strictObject({
  phone: optionalPhone,
  language: languageSchema.optional(),
  pushToken: field.optionalText(200),
  hasAlerts: z.boolean('Give true or false').optional(),
});

export const passwordChangeInput = z.strictObject({
  currentPassword: field.currentPassword,
  newPassword: field.newPassword,
});
