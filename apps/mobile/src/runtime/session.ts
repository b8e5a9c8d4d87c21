import {
  createApi,
  createServerClock,
  oneAtATime,
  type Api,
  type AuthLoss,
} from '@dispatch/client';
import type { SignedIn, User } from '@dispatch/domain';
import { createStore } from 'zustand/vanilla';
import { stopPolls } from '@/platform/background-poll';
import { reportCrash, setCrashReportUser } from '@/platform/crash-reports';
import { stopFixes } from '@/platform/location';
import { askForNotifications, withdrawAllNotifications } from '@/platform/notifications';
import { builtInServerUrl } from '@/platform/server-address';
import { dismissToasts } from '@/platform/toast';
import { openSession, type OpenSession, type Session } from './open-session';
import {
  forgetSignIn,
  loadSignIn,
  saveSignIn,
  saveUser,
  type Credentials,
  type NoSignIn,
} from './saved-sign-in';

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

async function begin(credentials: Credentials): Promise<void> {
  const whileCurrent = (job: () => Promise<void>): void =>
    void inTurn(async () => {
      if (current?.credentials.id === credentials.id) await job();
    }).catch(reportCrash);

  setCrashReportUser(credentials.user.id);
  const open = await openSession(credentials, {
    onAuthLost: (reason) => whileCurrent(() => end(reason)),
    onStorageAvailable: () => whileCurrent(reopen),
  });
  current = { credentials, open };
  sessionStore.setState({ phase: 'signed_in', session: open.session }, true);
}

async function reopen(): Promise<void> {
  if (!current?.open.session.storageProblem) return;
  await current.open.close();
  await begin(current.credentials);
}

async function showSignedOut(state: NoSignIn): Promise<void> {
  setCrashReportUser(null);
  await Promise.all([stopFixes(), stopPolls(), withdrawAllNotifications()]).catch(reportCrash);
  sessionStore.setState({ phase: 'signed_out', ...state }, true);
}

async function end(reason: AuthLoss | null): Promise<void> {
  if (!current) return;
  const { credentials, open } = current;
  current = null;
  await open.close();
  await forgetSignIn(credentials, reason).catch(reportCrash);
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
): Promise<void> {
  const signedIn = await request(createApi({ serverUrl, clock: createServerClock() }));
  await inTurn(async () => {
    await end(null);
    await begin(await saveSignIn(serverUrl, signedIn));
  });
  askForNotifications().catch(reportCrash);
}

/** Unsent work stays on the device for this user's next sign-in. */
export function signOut(): Promise<void> {
  return inTurn(() => end(null));
}

export function updateUser(user: User): Promise<void> {
  return inTurn(async () => {
    if (current?.credentials.user.id !== user.id) return;
    current.credentials = { ...current.credentials, user };
    sessionStore.setState({ phase: 'signed_in', session: { ...current.open.session, user } }, true);
    await saveUser(current.credentials, user);
  });
}
