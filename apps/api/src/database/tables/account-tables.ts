import type { Role, Time, User } from '@dispatch/domain';

export interface AccountTables {
  users: {
    id: string;
    role: Role;
    name: string;
    email: string;
    phone: string | null;
    state: User['state'];
    passwordHash: string | null;
    pushToken: string | null;
    lastContactAt: Time | null;
    createdAt: Time;
  };
  sessions: { tokenHash: string; userId: string; lastUsedAt: Time };
  /** A link with no user sets up the first admin. */
  links: { tokenHash: string; userId: string | null; expiresAt: Time };
  signInFailures: { key: string; count: number; expiresAt: Time };
}

export const ACCOUNT_TABLES = ['users', 'sessions', 'links', 'signInFailures'] as const;
