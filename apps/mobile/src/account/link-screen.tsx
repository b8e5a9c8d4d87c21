import { acceptInviteInput, LIMITS, setUpInput } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { FormText } from '@/components/forms/form-fields';
import { SaveButton } from '@/components/forms/save-button';
import { useSavingForm } from '@/components/forms/use-saving-form';
import { openInPhoneApp } from '@/platform/links';
import { fixedServerUrl } from '@/platform/server-address';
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

interface Props {
  link: AccountLink;
  signedInAs: string | null;
  onDone: () => void;
}

/** Where a set-up, invite or password-reset link leads. */
export function LinkScreen({ link, signedInAs, onDone }: Props): ReactElement {
  const serverUrl = fixedServerUrl ?? link.serverUrl;
  const host = serverUrl.replace(/^\w+:\/\//, '');
  const { Form, ...wording } =
    link.kind === 'setup'
      ? {
          Form: SetUpForm,
          title: 'Set up your shop',
          intro: 'Create the first admin account. You can invite the team next.',
        }
      : {
          Form: InviteForm,
          title: 'Choose a password',
          intro: `You will use it with your e-mail address at ${host}.`,
        };
  return (
    <AccountPage {...wording}>
      {signedInAs && (
        <Banner
          title={`This device is signed in as ${signedInAs}`}
          lines={['Going on signs that account out here.']}
        />
      )}
      <Form token={link.token} serverUrl={serverUrl} onDone={onDone} />
      <Button
        isSmall
        look="onDark"
        label={signedInAs ? 'Stay signed in' : 'I already have a password'}
        onPress={onDone}
      />
    </AccountPage>
  );
}
