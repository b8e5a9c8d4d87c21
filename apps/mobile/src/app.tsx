import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';
import { AccountLinkGate } from '@/account/account-link-gate';
import { SignInScreen } from '@/account/sign-in-screen';
import { CrashBoundary } from '@/components/crash-boundary';
import { startShowingToasts } from '@/components/toast-display';
import { Shell } from '@/components/shell';
import { SessionProvider } from '@/queries/session';
import { RoleApp } from '@/roles/role-app';
import { languageStore } from '@/runtime/language';
import { restoreSession, sessionStore } from '@/runtime/session';

function CurrentScreen(): ReactElement | null {
  const state = useStore(sessionStore);
  // Draws the signed-out screens again in a new language, with what was typed still in them.
  useStore(languageStore);
  if (state.phase === 'starting') return null;
  if (state.phase === 'signed_out') {
    return (
      <AccountLinkGate user={null}>
        <SignInScreen reason={state.reason} lastServerUrl={state.serverUrl} />
      </AccountLinkGate>
    );
  }
  const { user } = state.session;
  return (
    <AccountLinkGate user={user}>
      <SessionProvider key={`${user.id} ${user.role}`} session={state.session}>
        <RoleApp role={user.role} />
      </SessionProvider>
    </AccountLinkGate>
  );
}

export function App(): ReactElement {
  useEffect(() => {
    startShowingToasts();
    void restoreSession();
  }, []);

  return (
    <Shell>
      <CrashBoundary>
        <CurrentScreen />
      </CrashBoundary>
    </Shell>
  );
}
