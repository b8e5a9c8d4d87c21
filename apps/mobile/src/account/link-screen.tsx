import { ApiError, createApi, createServerClock } from '@dispatch/client';
import {
  acceptInviteInput,
  inSentence,
  LIMITS,
  type Reply,
  setUpInput,
  type User,
} from '@dispatch/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { FormText } from '@/components/forms/form-fields';
import { SaveButton } from '@/components/forms/save-button';
import { useSavingForm } from '@/components/forms/use-saving-form';
import { openInPhoneApp } from '@/platform/links';
import { fixedServerUrl } from '@/platform/server-address';
import { createQueryClient } from '@/queries/query-client';
import { signInWith } from '@/runtime/session';
import type { AccountLink } from './account-link';
import { AccountPage } from './account-page';

const PASSWORD_FIELD = {
  name: 'password',
  kind: 'newPassword',
  label: 'Password',
  hint: `At least ${LIMITS.password.min} characters`,
} as const;

interface FormProps {
  token: string;
  serverUrl: string;
  onDone: () => void;
}

function SetUpForm({ token, serverUrl, onDone }: FormProps): ReactElement {
  const form = useSavingForm({
    schema: setUpInput,
    initial: { token, name: '', email: '', password: '' },
  });
  const submit = form.saveWith((body) =>
    signInWith(serverUrl, (api) => api.call('setUp', { body })).then(onDone),
  );
  const field = { control: form.control, isOnDark: true, onSubmitEditing: submit };
  return (
    <>
      <FormText {...field} name="name" kind="name" label="Name" autoComplete="name" />
      <FormText {...field} name="email" kind="email" label="E-mail" autoComplete="username" />
      <FormText {...field} {...PASSWORD_FIELD} />
      <SaveButton isOnDark form={form} label="Create account" onPress={submit} />
    </>
  );
}

function InviteForm({ token, serverUrl, onDone }: FormProps): ReactElement {
  const form = useSavingForm({ schema: acceptInviteInput, initial: { token, password: '' } });
  const submit = form.saveWith((body) =>
    signInWith(serverUrl, (api) => api.call('acceptInvite', { body })).then(onDone),
  );
  return (
    <>
      <FormText isOnDark control={form.control} onSubmitEditing={submit} {...PASSWORD_FIELD} />
      <SaveButton isOnDark form={form} label="Continue" onPress={submit} />
      {openInPhoneApp && (
        <Button
          isSmall
          look="onDark"
          icon="smartphone"
          label="Open in the phone app"
          onPress={() => openInPhoneApp?.(token)}
        />
      )}
    </>
  );
}

function useLinkCheck(serverUrl: string, token: string): UseQueryResult<Reply<'checkLink'>> {
  const [queryClient] = useState(createQueryClient);
  return useQuery(
    {
      queryKey: ['link', serverUrl, token],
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
    return {
      title: 'Set up your shop',
      intro: 'Create the first admin account. You can invite the team next.',
    };
  }
  const host = serverUrl.replace(/^\w+:\/\//, '');
  return {
    title: 'Choose a password',
    intro: `This link is for ${inSentence(account.name)}, who signs in as ${account.email} at ${host}.`,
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
  const isDead = error instanceof ApiError && error.code === 'invalid_link';
  const leave = (label: string): ReactElement => (
    <Button
      isSmall={!isDead}
      look={isDead ? undefined : 'onDark'}
      label={signedInAs ? 'Stay signed in' : label}
      onPress={() => onDone(isDead)}
    />
  );

  if (!data) {
    return (
      <AccountPage
        title={isDead ? 'Link not valid' : 'Checking your link'}
        intro={error?.message ?? 'One moment.'}
      >
        {error && !isDead && <Button label="Retry" isBusy={isFetching} onPress={() => refetch()} />}
        {leave('Go to sign-in')}
      </AccountPage>
    );
  }
  const Form = data.account ? InviteForm : SetUpForm;
  return (
    <AccountPage {...wordingFor(data.account, serverUrl)}>
      {signedInAs && signedInAs.id !== data.account?.id && (
        <Banner
          title={`This device is signed in as ${signedInAs.name}`}
          lines={['Going on signs that account out here.']}
        />
      )}
      <Form token={link.token} serverUrl={serverUrl} onDone={() => onDone(true)} />
      {leave('I already have a password')}
    </AccountPage>
  );
}
