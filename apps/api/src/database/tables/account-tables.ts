import type { Role, Shop, Time, User } from '@dispatch/domain';

export interface AccountTables {
  /** One row. */
  shop: Omit<Shop, 'isAskedFor'> & { isAskedFor: 0 | 1 };
  users: {
    id: string;
    role: Role;
    name: string;
    email: string;
    phone: string | null;
    state: User['state'];
    passwordHash: string | null;
    pushToken: string | null;
    hasAlerts: 0 | 1 | null;
    awayFrom: string | null;
    awayUntil: string | null;
    language: User['language'];
    version: number;
    lastContactAt: Time | null;
    createdAt: Time;
  };
  /** A revoked one is kept so that its device can be told that the account is disabled. */
  sessions: {
    tokenHash: string;
    userId: string;
    lastUsedAt: Time;
    isRevoked: 0 | 1;
    /** The account's present password was chosen in this sign-in. */
    hasSetPassword: 0 | 1;
  };
  /** A link with no user sets up the first admin. */
  links: { tokenHash: string; userId: string | null; expiresAt: Time };
  signInFailures: { key: string; count: number; expiresAt: Time };
  /** One row, which the health check rewrites. */
  healthProbe: { padding: string };
}

export const ACCOUNT_TABLES = [
  'shop',
  'users',
  'sessions',
  'links',
  'signInFailures',
  'healthProbe',
] as const;
