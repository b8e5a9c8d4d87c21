import type { User } from '@dispatch/domain';
import { type ReactNode, useEffect, useState } from 'react';
import { reportCrash } from '@/platform/crash-reports';
import {
  onLinkOpened,
  readSpentLink,
  rememberSpentLink,
  resetPageAddress,
  useOpeningLink,
} from '@/platform/page-address';
import { readAccountLink } from './account-link';
import { LinkScreen } from './link-screen';

interface Props {
  user: User | null;
  children: ReactNode;
}

/** Shows a set-up, invite or reset link that opened the app, in place of the other screens. */
export function AccountLinkGate({ user, children }: Props): ReactNode {
  const address = useOpeningLink();
  // Undefined until storage has been read.
  const [handled, setHandled] = useState<string | null>();

  useEffect(() => {
    void readSpentLink()
      .catch(() => null)
      .then((spent) => setHandled((latest) => (latest === undefined ? spent : latest)));
    // A link that is tapped again is meant, unlike one that the system repeats.
    return onLinkOpened((tapped) => setHandled((latest) => (latest === tapped ? null : latest)));
  }, []);

  const link = address && address !== handled && readAccountLink(address);
  if (!link) return children;
  if (handled === undefined) return null;
  const finish = (isSpent: boolean): void => {
    resetPageAddress();
    setHandled(address);
    if (isSpent) rememberSpentLink(address).catch(reportCrash);
  };
  return <LinkScreen key={address} link={link} signedInAs={user} onDone={finish} />;
}
