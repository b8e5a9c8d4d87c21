import {
  ApiError,
  createApi,
  createServerClock,
  oneAtATime,
  type Api,
  type AuthLoss,
} from '@dispatch/client';
import type { SignedIn, User } from '@dispatch/domain';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { stopPolls } from '@/platform/background-poll';
import { reportCrash, setCrashReportUser } from '@/platform/crash-reports';
import { stopFixes } from '@/platform/location';
import { askForNotifications, withdrawAllNotifications } from '@/platform/notifications';
import { removePreferences } from '@/platform/preferences';
import { builtInServerUrl } from '@/platform/server-address';
import { dismissToasts } from '@/platform/toast';
import { readToken } from '@/platform/token-vault';
import { showLanguageFor } from './language';
import { openSession, type OpenSession, type Session } from './open-session';
import {
  forgetDisabled,
  forgetSignIn,
  loadSignIn,
  saveSignIn,
  saveUser,
  type Credentials,
  type NoSignIn,
} from './saved-sign-in';
import { followShop, forgetShop } from './shop';

export type { Session } from './open-session';
export type { LocationView, TechnicianRuntime } from './tracking';

export type SessionState =
  | { phase: 'starting' }
  | ({ phase: 'signed_out' } & NoSignIn)
  | { phase: 'signed_in'; session: Session };

export const sessionStore = createStore<SessionState>(() => ({ phase: 'starting' }));

// The screens and the background tasks can ask at the same moment, and must get the same session.
const inTurn = oneAtATime();
let current: { credentials: Credentials; open: OpenSession } | null = null;

async function begin(credentials: Credentials): Promise<Session> {
  const whileCurrent = (job: () => Promise<void>): void =>
    void inTurn(async () => {
      if (current?.credentials.id === credentials.id) await job();
    }).catch(reportCrash);

  setCrashReportUser(credentials.user.id);
  await showLanguageFor(credentials.user.role).catch(reportCrash);
  const open = await openSession(credentials, {
    onAuthLost: (reason) => whileCurrent(() => end(reason)),
    onStorageAvailable: () =>
      whileCurrent(async () => {
        if (current?.open.session.storageProblem) await reopen();
      }),
  });
  // One at a time, so that an older reply never replaces a newer one.
  const profileReads = oneAtATime();
  open.session.onChange((topics) => {
    if (!topics.includes('team')) return;
    // A read that fails is repeated when the long poll next starts, which reports every topic.
    profileReads(() => open.session.api.call('me').then(updateUser)).catch(() => undefined);
  });
  await followShop(open.session).catch(reportCrash);
  current = { credentials, open };
  sessionStore.setState({ phase: 'signed_in', session: open.session }, true);
  return open.session;
}

async function reopen(): Promise<void> {
  if (!current) return;
  await current.open.close();
  await begin(current.credentials);
}

async function showSignedOut(state: NoSignIn): Promise<void> {
  setCrashReportUser(null);
  await showLanguageFor(null).catch(reportCrash);
  await Promise.all([stopFixes(), stopPolls(), withdrawAllNotifications(), forgetShop()]).catch(
    reportCrash,
  );
  sessionStore.setState({ phase: 'signed_out', ...state }, true);
}

async function end(reason: AuthLoss | null): Promise<void> {
  if (!current) return;
  const { credentials, open } = current;
  current = null;
  await open.close();
  await forgetSignIn(credentials, reason).catch(reportCrash);
  // A desk is often shared. A technician's drafts are work, and wait for them as their steps do.
  const { id, role } = credentials.user;
  if (role === 'admin' && reason !== 'expired')
    await removePreferences(`draft:${id}:`, `form:${id}:`).catch(reportCrash);
  // Not waited for: signing out works with no network.
  if (!reason) open.session.api.call('signOut').catch(() => undefined);
  dismissToasts();
  await showSignedOut({ serverUrl: credentials.serverUrl, reason });
}

/** The session as the background tasks need it, restored first after a cold start. */
export function wakeSession(): Promise<OpenSession | null> {
  return inTurn(async () => {
    if (current) return current.open;
    const saved = await loadSignIn().catch((error: unknown): NoSignIn => {
      reportCrash(error);
      return { serverUrl: builtInServerUrl(), reason: null };
    });
    await ('user' in saved ? begin(saved) : showSignedOut(saved));
    return openNow();
  });
}

const openNow = (): OpenSession | null => current?.open ?? null;

/** Needs no network. */
export async function restoreSession(): Promise<void> {
  await wakeSession();
}

/** Rejects as `request` does, and then leaves any present sign-in as it is. */
export async function signInWith(
  serverUrl: string,
  request: (api: Api) => Promise<SignedIn>,
): Promise<Session> {
  const signedIn = await request(createApi({ serverUrl, clock: createServerClock() }));
  const session = await inTurn(async () => {
    await end(null);
    return begin(await saveSignIn(serverUrl, signedIn));
  });
  askForNotifications().catch(reportCrash);
  return session;
}

const lastSends = new Set<() => Promise<void>>();

/** For what must still be sent under this sign-in. Returns a way to withdraw it. */
export function beforeSignOut(send: () => Promise<void>): () => void {
  lastSends.add(send);
  return () => lastSends.delete(send);
}

/** Unsent work stays on the device for this user's next sign-in. */
export async function signOut(): Promise<void> {
  await Promise.allSettled([...lastSends].map((send) => send()));
  return inTurn(() => end(null));
}

/** Takes the server's newer copy of the signed-in user. */
export function updateUser(user: User): Promise<void> {
  return inTurn(async () => {
    const before = current?.credentials.user;
    if (!current || before?.id !== user.id || shallow(before, user)) return;
    current.credentials = { ...current.credentials, user };
    await saveUser(current.credentials, user).catch(reportCrash);
    if (user.role !== before.role) return reopen();
    sessionStore.setState({ phase: 'signed_in', session: { ...current.open.session, user } }, true);
  });
}

/** Asks whether a disabled account still is, and once it is not, stops saying so. Never rejects. */
export async function recheckDisabledAccount(serverUrl: string): Promise<void> {
  const api = createApi({ serverUrl, clock: createServerClock(), getToken: readToken });
  const answer = await api.call('me').catch((error: unknown) => error);
  if (!(answer instanceof ApiError) || answer.code !== 'unauthenticated') return;
  await inTurn(async () => {
    if (current) return;
    await forgetDisabled();
    sessionStore.setState({ phase: 'signed_out', serverUrl, reason: 'expired' }, true);
  }).catch(reportCrash);
}
