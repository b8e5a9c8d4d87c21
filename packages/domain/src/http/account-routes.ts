import * as z from 'zod';
import * as field from '../input/fields';
import * as user from '../records/user';
import { DAY } from '../time';
import { filter, ok, type Route } from './route';

const MAX_TOTALS_DAYS = 93;

const totalsQuery = z
  .strictObject({
    from: field.scheduledDay,
    to: field.scheduledDay,
    timeZone: filter(field.timeZone),
  })
  .refine(
    ({ from, to }) => from <= to && Date.parse(to) - Date.parse(from) < MAX_TOTALS_DAYS * DAY,
    {
      path: ['to'],
      error: `Give a range of 1 to ${MAX_TOTALS_DAYS} days`,
    },
  );

const accountLink = z.object({
  link: z.string(),
  mail: z.enum(['sent', 'unconfirmed', 'failed', 'not_set_up']),
});

export const accountRoutes = {
  health: {
    endpoint: 'GET /health',
    summary: 'Whether the database can be read and written',
    access: 'public',
    reply: ok,
  },
  appSettings: {
    endpoint: 'GET /app/settings.json',
    summary: 'What the browser app reads at start',
    access: 'public',
    reply: z.object({ googleMapsWebKey: z.string().nullable(), sentryDsn: z.string().nullable() }),
  },
  setUp: {
    endpoint: 'POST /auth/setup',
    summary: 'Create the first admin',
    access: 'public',
    body: user.setUpInput,
    reply: user.signedInSchema,
  },
  signIn: {
    endpoint: 'POST /auth/login',
    summary: 'Sign in',
    access: 'public',
    body: user.signInInput,
    reply: user.signedInSchema,
  },
  checkLink: {
    endpoint: 'POST /auth/link',
    summary: 'Whom a set-up, invite or reset link is for, without using it',
    access: 'public',
    body: user.linkInput,
    reply: user.linkCheckSchema,
  },
  acceptInvite: {
    endpoint: 'POST /auth/invite/accept',
    summary: 'Choose a password from an invite or reset link',
    access: 'public',
    body: user.acceptInviteInput,
    reply: user.signedInSchema,
  },
  signOut: {
    endpoint: 'POST /auth/logout',
    summary: 'End this token',
    access: 'member',
    reply: ok,
  },
  me: {
    endpoint: 'GET /me',
    summary: 'The signed-in user',
    access: 'member',
    reply: user.userSchema,
  },
  editProfile: {
    endpoint: 'PATCH /me',
    summary: 'Change your phone number or language, or what your device says about itself',
    access: 'member',
    body: user.profileInput,
    reply: user.userSchema,
  },
  changePassword: {
    endpoint: 'POST /me/password',
    summary: 'Change your password and end your other sign-ins',
    access: 'member',
    body: user.passwordChangeInput,
    reply: ok,
  },
  listTeam: {
    endpoint: 'GET /team',
    summary: 'Everyone, by name',
    access: 'admin',
    reply: z.object({ members: z.array(user.memberSchema) }),
  },
  listWorkTotals: {
    endpoint: 'GET /team/totals',
    summary: 'Jobs done, and time travelling and on site, for each person on these days',
    access: 'admin',
    query: totalsQuery,
    reply: z.object({ totals: z.array(user.workTotalsSchema) }),
  },
  invite: {
    endpoint: 'POST /team/invites',
    summary: 'Invite a technician or an admin',
    access: 'admin',
    body: user.inviteInput,
    status: 201,
    reply: accountLink.extend({ user: user.userSchema }),
  },
  renewLink: {
    endpoint: 'POST /team/:id/link',
    summary: 'A new invite or password-reset link, voiding the last',
    access: 'admin',
    reply: accountLink,
  },
  setMemberState: {
    endpoint: 'PATCH /team/:id',
    summary: 'Change a member, mark them away, or disable or enable their account',
    access: 'admin',
    body: user.memberEditInput,
    reply: user.userSchema,
  },
  withdrawInvite: {
    endpoint: 'DELETE /team/:id',
    summary: 'Remove someone who never joined',
    access: 'admin',
    status: 204,
  },
} as const satisfies Record<string, Route>;
