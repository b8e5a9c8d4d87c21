import { type ReactElement, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { readAccountLink } from '@/account/account-link';
import { LinkScreen } from '@/account/link-screen';
import { SignInScreen } from '@/account/sign-in-screen';
import { CrashBoundary } from '@/components/crash-boundary';
import { startShowingToasts } from '@/components/toast-display';
import { resetPageAddress, useOpeningLink } from '@/platform/page-address';
import { Shell } from '@/components/shell';
import { SessionProvider } from '@/queries/session';
import { RoleApp } from '@/roles/role-app';
import { restoreSession, sessionStore } from '@/runtime/session';

function CurrentScreen(): ReactElement | null {
  const state = useStore(sessionStore);
  const openingLink = useOpeningLink();
  const [handledLink, setHandledLink] = useState<string | null>(null);
  if (state.phase === 'starting') return null;

  const link = openingLink && openingLink !== handledLink ? readAccountLink(openingLink) : null;
  if (link) {
    const finish = (): void => {
      resetPageAddress();
      setHandledLink(openingLink);
    };
    const signedInAs = state.phase === 'signed_in' ? state.session.user.name : null;
    return <LinkScreen link={link} signedInAs={signedInAs} onDone={finish} />;
  }
  if (state.phase === 'signed_out')
    return <SignInScreen reason={state.reason} lastServerUrl={state.serverUrl} />;
  return (
    <SessionProvider key={state.session.user.id} session={state.session}>
      <RoleApp role={state.session.user.role} />
    </SessionProvider>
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
