import { type Api, ApiError } from '@dispatch/client';
import {
  acceptInviteInput,
  LIMITS,
  setUpInput,
  shopEditInput,
  type SignedIn,
} from '@dispatch/domain';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { FormText } from '@/components/forms/form-fields';
import { SaveButton } from '@/components/forms/save-button';
import type { TextFieldProps } from '@/components/forms/text-field';
import { useSavingForm } from '@/components/forms/use-saving-form';
import { openInPhoneApp } from '@/platform/links';
import { currentPosition } from '@/platform/location';
import { languageStore, reportLanguage } from '@/runtime/language';
import { type Session, signInWith } from '@/runtime/session';
import { deviceZone } from '@/runtime/shop';

export function isDeadLink(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'invalid_link';
}

/** An attempt whose reply was lost has used the link up, and has set this very password. */
function redeem(
  serverUrl: string,
  body: { email: string; password: string },
  request: (api: Api) => Promise<SignedIn>,
): Promise<Session> {
  return signInWith(serverUrl, (api) =>
    request(api).catch((error: unknown) => {
      if (!isDeadLink(error)) throw error;
      return api.call('signIn', { body }).catch((second: unknown) => {
        throw second instanceof ApiError ? error : second;
      });
    }),
  );
}

function passwordField(): TextFieldProps & { name: 'password' } {
  const { min } = LIMITS.password;
  return {
    name: 'password',
    kind: 'newPassword',
    label: t`Password`,
    hint: t`At least ${min} characters`,
  };
}

/** The shop is most likely where it is set up. A device that will not say leaves the place empty. */
async function placeShopHere({ api }: Session): Promise<void> {
  const { lat, lon } = await currentPosition();
  // The browser's question can stay open while the admin enters the place by hand.
  if ((await api.call('getShop')).lat === null) await api.call('editShop', { body: { lat, lon } });
}

interface Props {
  token: string;
  serverUrl: string;
  onDone: () => void;
}

const setUpFields = setUpInput.omit({ shop: true }).extend({ shopName: shopEditInput.shape.name });

/* eslint-disable lingui/no-unlocalized-strings -- Only an admin sets up. */
export function SetUpForm({ token, serverUrl, onDone }: Props): ReactElement {
  const form = useSavingForm({
    schema: setUpFields,
    initial: { token, shopName: '', name: '', email: '', password: '' },
  });
  const submit = form.saveWith(async ({ shopName, ...account }) => {
    const { email, password } = account;
    const body = { ...account, shop: { name: shopName, timeZone: deviceZone } };
    const session = await redeem(serverUrl, { email, password }, (api) =>
      api.call('setUp', { body }),
    );
    placeShopHere(session).catch(() => undefined);
    onDone();
  });
  const field = { control: form.control, isOnDark: true, onSubmitEditing: submit };
  return (
    <>
      <FormText
        {...field}
        name="shopName"
        kind="name"
        label="Your shop"
        autoComplete="organization"
        placeholder="What it is called"
      />
      <FormText {...field} name="name" kind="name" label="Name" autoComplete="name" />
      <FormText {...field} name="email" kind="email" label="E-mail" autoComplete="username" />
      <FormText {...field} {...passwordField()} />
      <SaveButton isOnDark form={form} label="Create account" onPress={submit} />
    </>
  );
}
/* eslint-enable lingui/no-unlocalized-strings */

export function InviteForm({
  token,
  serverUrl,
  email,
  onDone,
}: Props & { email: string }): ReactElement {
  const form = useSavingForm({ schema: acceptInviteInput, initial: { token, password: '' } });
  const submit = form.saveWith(async (body) => {
    const { password } = body;
    const session = await redeem(serverUrl, { email, password }, (api) =>
      api.call('acceptInvite', { body }),
    );
    if (languageStore.getState() !== (session.user.language ?? 'en')) reportLanguage(session);
    onDone();
  });
  return (
    <>
      <FormText isOnDark control={form.control} onSubmitEditing={submit} {...passwordField()} />
      <SaveButton isOnDark form={form} label={t`Continue`} onPress={submit} />
      {openInPhoneApp && (
        <Button
          isSmall
          look="onDark"
          icon="smartphone"
          label={t`Open in the phone app`}
          onPress={() => openInPhoneApp?.(token)}
        />
      )}
    </>
  );
}
