import { ERRORS, SECOND, signInInput } from '@dispatch/domain';
import { type ReactElement, useEffect, useState } from 'react';
import * as z from 'zod';
import { Button } from '@/components/button';
import { FormText } from '@/components/forms/form-fields';
import { SaveButton } from '@/components/forms/save-button';
import { useSavingForm } from '@/components/forms/use-saving-form';
import { isInForeground } from '@/platform/app-activity';
import { fixedServerUrl } from '@/platform/server-address';
import { recheckDisabledAccount, signInWith } from '@/runtime/session';
import { readServerAddress } from './account-link';
import { AccountPage } from './account-page';
import { PasteLinkScreen } from './paste-link-screen';

const REASONS = {
  expired: 'Your sign-in has ended. Sign in again to carry on where you were.',
  disabled: ERRORS.account_disabled.message,
};

const RECHECK_MS = 5 * SECOND;

const schema = signInInput.extend({
  server: z
    .string()
    .transform(readServerAddress)
    .pipe(z.string('Enter your shop’s address, such as dispatch.example.com')),
});

interface Props {
  reason: keyof typeof REASONS | null;
  lastServerUrl: string | null;
}

export function SignInScreen({ reason, lastServerUrl }: Props): ReactElement {
  const [hasLink, setHasLink] = useState(false);
  const form = useSavingForm({
    schema,
    initial: { server: fixedServerUrl ?? lastServerUrl ?? '', email: '', password: '' },
  });
  const submit = form.saveWith(({ server, ...body }) =>
    signInWith(server, (api) => api.call('signIn', { body })),
  );

  const { reset } = form;
  useEffect(() => {
    if (reason !== 'disabled' || !lastServerUrl) return undefined;
    const recheck = (): void => void (isInForeground() && recheckDisabledAccount(lastServerUrl));
    const timer = setInterval(recheck, RECHECK_MS);
    recheck();
    return () => {
      clearInterval(timer);
      // Clears a refused attempt's "Account disabled" too, and keeps what was typed.
      reset(undefined, { keepValues: true });
    };
  }, [reason, lastServerUrl, reset]);

  if (hasLink) return <PasteLinkScreen onDone={() => setHasLink(false)} />;
  const field = { control: form.control, isOnDark: true, onSubmitEditing: submit };
  const problem =
    form.problem ?? (reason && !form.formState.isSubmitted ? REASONS[reason] : undefined);
  return (
    <AccountPage
      title="Welcome back"
      intro="Sewing machine repairs, from the first call to the last stitch."
    >
      {!fixedServerUrl && (
        <FormText
          {...field}
          name="server"
          kind="url"
          label="Server address"
          placeholder="dispatch.example.com"
        />
      )}
      <FormText {...field} name="email" kind="email" label="E-mail" autoComplete="username" />
      <FormText
        {...field}
        name="password"
        kind="password"
        label="Password"
        hint="Forgot it? Ask your admin for a reset link."
      />
      <SaveButton isOnDark form={{ ...form, problem }} label="Sign in" onPress={submit} />
      <Button
        isSmall
        look="onDark"
        label="I have an invite link"
        onPress={() => setHasLink(true)}
      />
    </AccountPage>
  );
}
