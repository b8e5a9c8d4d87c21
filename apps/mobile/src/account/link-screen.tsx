import { createApi, createServerClock } from '@dispatch/client';
import { inSentence, type Reply, type User } from '@dispatch/domain';
import { t } from '@lingui/core/macro';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { fixedServerUrl } from '@/platform/server-address';
import { keys } from '@/queries/keys';
import { createQueryClient } from '@/queries/query-client';
import { chooseLanguage, showLanguageFor } from '@/runtime/language';
import type { AccountLink } from './account-link';
import { AccountPage } from './account-page';
import { InviteForm, isDeadLink, SetUpForm } from './link-forms';

function useLinkCheck(serverUrl: string, token: string): UseQueryResult<Reply<'checkLink'>> {
  const [queryClient] = useState(createQueryClient);
  return useQuery(
    {
      queryKey: keys.link(serverUrl, token),
      queryFn: () =>
        createApi({ serverUrl, clock: createServerClock() }).call('checkLink', { body: { token } }),
      // Asked once: each check of a dead link counts against the address.
      refetchInterval: false,
      refetchOnWindowFocus: false,
      refetchOnReconnect: false,
      gcTime: 0,
    },
    queryClient,
  );
}

function wordingFor(
  account: Reply<'checkLink'>['account'],
  serverUrl: string,
): { title: string; intro: string } {
  if (!account) {
    /* eslint-disable lingui/no-unlocalized-strings -- Only an admin sets up. */
    return {
      title: 'Set up your shop',
      intro: 'Create the first admin account. You can invite the team next.',
    };
    /* eslint-enable lingui/no-unlocalized-strings */
  }
  const host = serverUrl.replace(/^\w+:\/\//, '');
  const { email } = account;
  const name = inSentence(account.name);
  return {
    title: t`Choose a password`,
    intro: t`This link is for ${name}, who signs in as ${email} at ${host}.`,
  };
}

interface Props {
  link: AccountLink;
  signedInAs: Pick<User, 'id' | 'name'> | null;
  /** `isSpent`: the link was used here, or turned out to be dead. */
  onDone: (isSpent: boolean) => void;
}

/** Where a set-up, invite or password-reset link leads. */
export function LinkScreen({ link, signedInAs, onDone }: Props): ReactElement {
  const serverUrl = fixedServerUrl ?? link.serverUrl;
  const { data, error, refetch, isFetching } = useLinkCheck(serverUrl, link.token);
  const isDead = isDeadLink(error);
  const language = signedInAs ? null : data?.account?.language;
  useEffect(() => {
    // The picker stays on the page for when this fails.
    if (language) chooseLanguage(language).catch(() => undefined);
  }, [language]);
  const isSetUp = data?.account === null;
  useEffect(() => {
    if (isSetUp) void showLanguageFor('admin');
  }, [isSetUp]);

  const leave = (label: string): ReactElement => (
    <Button
      isSmall={!isDead}
      look={isDead ? undefined : 'onDark'}
      label={signedInAs ? t`Stay signed in` : label}
      onPress={() => onDone(isDead)}
    />
  );

  if (isDead) {
    const intro = t`This link is unknown, used or expired. If you have already chosen a password, sign in with it. If not, ask for a new link.`;
    return (
      <AccountPage title={t`Link not valid`} intro={intro}>
        {leave(t`Go to sign-in`)}
      </AccountPage>
    );
  }
  if (!data) {
    return (
      <AccountPage title={t`Checking your link`} intro={error?.message ?? t`One moment.`}>
        {error && <Button label={t`Retry`} isBusy={isFetching} onPress={() => refetch()} />}
        {leave(t`Go to sign-in`)}
      </AccountPage>
    );
  }
  const { account } = data;
  const name = signedInAs && signedInAs.id !== account?.id && signedInAs.name;
  const form = { token: link.token, serverUrl, onDone: () => onDone(true) };
  return (
    <AccountPage {...wordingFor(account, serverUrl)} isEnglishOnly={isSetUp}>
      {name && (
        <Banner
          title={t`This device is signed in as ${name}`}
          lines={[t`Going on signs that account out here.`]}
        />
      )}
      {account ? <InviteForm {...form} email={account.email} /> : <SetUpForm {...form} />}
      {leave(t`I already have a password`)}
    </AccountPage>
  );
}
