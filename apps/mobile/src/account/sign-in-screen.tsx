import type { AuthLoss } from '@dispatch/client';
import { messageOf, SECOND, signInInput } from '@dispatch/domain';
import { t } from '@lingui/core/macro';
import { type ReactElement, useEffect, useState } from 'react';
import * as z from 'zod';
import { Button } from '@/components/button';
import { FormText } from '@/components/forms/form-fields';
import { SaveButton } from '@/components/forms/save-button';
import { useSavingForm } from '@/components/forms/use-saving-form';
import { isInForeground } from '@/platform/app-activity';
import { fixedServerUrl } from '@/platform/server-address';
import { languageStore, reportLanguage } from '@/runtime/language';
import { recheckDisabledAccount, signInWith } from '@/runtime/session';
import { readServerAddress } from './account-link';
import { AccountPage } from './account-page';
import { PasteLinkScreen } from './paste-link-screen';

function describeLoss(reason: AuthLoss): string {
  return reason === 'disabled'
    ? messageOf({ code: 'account_disabled' })
    : t`Your sign-in has ended. Sign in again to carry on where you were.`;
}

const EXAMPLE_ADDRESS = 'dispatch.example.com';
const RECHECK_MS = 5 * SECOND;

const schema = signInInput.extend({
  server: z
    .string()
    .transform(readServerAddress)
    .pipe(z.string({ error: () => t`Enter your shop’s address, such as ${EXAMPLE_ADDRESS}` })),
});

interface Props {
  reason: AuthLoss | null;
  lastServerUrl: string | null;
}

export function SignInScreen({ reason, lastServerUrl }: Props): ReactElement {
  const [hasLink, setHasLink] = useState(false);
  const form = useSavingForm({
    schema,
    initial: { server: fixedServerUrl ?? lastServerUrl ?? '', email: '', password: '' },
  });
  const submit = form.saveWith(async ({ server, ...body }) => {
    const session = await signInWith(server, (api) => api.call('signIn', { body }));
    // English may only be the device's, which is no reason to undo what the admin chose.
    if (languageStore.getState() !== 'en') reportLanguage(session);
  });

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
    form.problem ?? (reason && !form.formState.isSubmitted ? describeLoss(reason) : undefined);
  return (
    <AccountPage
      title={t`Welcome back`}
      intro={t`Sewing machine repairs, from the first call to the last stitch.`}
    >
      {!fixedServerUrl && (
        <FormText
          {...field}
          name="server"
          kind="url"
          label={t`Server address`}
          placeholder={EXAMPLE_ADDRESS}
        />
      )}
      <FormText {...field} name="email" kind="email" label={t`E-mail`} autoComplete="username" />
      <FormText
        {...field}
        name="password"
        kind="password"
        label={t`Password`}
        hint={t`Forgot it? Ask your admin for a reset link.`}
      />
      <SaveButton isOnDark form={{ ...form, problem }} label={t`Sign in`} onPress={submit} />
      <Button
        isSmall
        look="onDark"
        label={t`I have an invite link`}
        onPress={() => setHasLink(true)}
      />
    </AccountPage>
  );
}
