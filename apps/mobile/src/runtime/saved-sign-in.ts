import type { AuthLoss } from '@dispatch/client';
import type { SignedIn, User } from '@dispatch/domain';
import { newId } from '@/platform/ids';
import { readPreference, writePreference } from '@/platform/preferences';
import { builtInServerUrl } from '@/platform/server-address';
import { readToken, writeToken } from '@/platform/token-vault';

const KEY = 'sign-in';

export interface SignIn {
  /** Tells this sign-in from a later one, which another browser tab may have made. */
  id: string;
  serverUrl: string;
  user: User;
}

export interface NoSignIn {
  serverUrl: string | null;
  reason: AuthLoss | null;
}

/** A sign-in with its token, or with null while the keychain is locked. */
export type Credentials = SignIn & { token: string | null };

async function read(): Promise<SignIn | NoSignIn | null> {
  return JSON.parse((await readPreference(KEY)) ?? 'null') as SignIn | NoSignIn | null;
}

const write = (value: SignIn | NoSignIn): Promise<void> =>
  writePreference(KEY, JSON.stringify(value));

async function isCurrent(id: string): Promise<boolean> {
  const saved = await read();
  return saved !== null && 'id' in saved && saved.id === id;
}

export async function loadSignIn(): Promise<Credentials | NoSignIn> {
  const saved = await read();
  if (!saved) {
    // The iOS keychain outlives the app, so a new install may find the last one's token.
    await writeToken(null).catch(() => undefined);
    return { serverUrl: builtInServerUrl(), reason: null };
  }
  if (!('user' in saved)) return saved;
  return readToken().then(
    (token) => (token ? { ...saved, token } : { serverUrl: saved.serverUrl, reason: 'expired' }),
    () => ({ ...saved, token: null }),
  );
}

export async function saveSignIn(serverUrl: string, signedIn: SignedIn): Promise<Credentials> {
  const signIn = { id: newId(), serverUrl, user: signedIn.user };
  // In this order, a crash in between never pairs one person's token with another's work.
  await write({ serverUrl, reason: null });
  await writeToken(signedIn.token);
  await write(signIn);
  return { ...signIn, token: signedIn.token };
}

export async function saveUser({ id, serverUrl }: SignIn, user: User): Promise<void> {
  if (await isCurrent(id)) await write({ id, serverUrl, user });
}

/** Either half is enough to end it, so a full disk or a locked keychain cannot keep it alive. */
export async function forgetSignIn(signIn: SignIn, reason: AuthLoss | null): Promise<void> {
  if (!(await isCurrent(signIn.id))) return;
  await Promise.all([
    write({ serverUrl: signIn.serverUrl, reason }),
    // The server has revoked a disabled account's token, which now only asks whether it still is.
    reason !== 'disabled' && writeToken(null),
  ]);
}

export async function forgetDisabled(): Promise<void> {
  const saved = await read();
  if (!saved || 'user' in saved) return;
  await Promise.all([write({ ...saved, reason: 'expired' }), writeToken(null)]);
}
