import { t } from '@lingui/core/macro';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { DetailLine } from '@/components/detail-line';
import { Card, Row } from '@/components/layout';
import { Page } from '@/components/page';
import { ConfirmSheet } from '@/components/sheets/confirm-button';
import { Text } from '@/components/text';
import { fonts } from '@/theme';
import { useGuardedMutation } from '@/components/use-guarded-mutation';
import { resetPageAddress } from '@/platform/page-address';
import { useSession } from '@/queries/session';
import { languageStore, reportLanguage } from '@/runtime/language';
import { signOut } from '@/runtime/session';
import { LanguagePicker } from './language-picker';
import { PasswordSheet } from './password-sheet';
import { PhoneSheet } from './phone-sheet';

interface Props {
  /** What signing out now would leave behind; it is asked about first. */
  signOutWarning?: string | null;
  children?: ReactNode;
}

export function Profile({ signOutWarning, children }: Props): ReactElement {
  const { api, user } = useSession();
  const [sheet, setSheet] = useState<'phone' | 'password' | 'sign_out' | null>(null);
  const close = (): void => setSheet(null);
  const leave = (): Promise<void> => signOut().then(resetPageAddress);
  const leaving = useGuardedMutation(leave);
  const isTechnician = user.role === 'technician';

  useEffect(() => languageStore.subscribe(() => reportLanguage({ api, user })), [api, user]);

  return (
    <Page>
      <Card>
        <Text style={fonts.heading}>{user.name}</Text>
        {/* eslint-disable-next-line lingui/no-unlocalized-strings -- Only an admin reads it. */}
        <DetailLine icon="badge">{isTechnician ? t`Technician` : 'Admin'}</DetailLine>
        <DetailLine icon="mail-outline">{user.email}</DetailLine>
        <DetailLine icon="call">{user.phone ?? t`No phone number`}</DetailLine>
        <Row>
          <Button
            isSmall
            look="tinted"
            label={t`Change phone number`}
            onPress={() => setSheet('phone')}
          />
          <Button
            isSmall
            look="tinted"
            label={t`Change password`}
            onPress={() => setSheet('password')}
          />
          {isTechnician && <LanguagePicker />}
        </Row>
      </Card>
      {children}
      <ErrorBanner message={leaving.errorMessage} />
      <Button
        look="danger"
        icon="logout"
        label={t`Sign out`}
        isBusy={leaving.isPending}
        onPress={() => (signOutWarning ? setSheet('sign_out') : leaving.mutate())}
      />

      {sheet === 'phone' && <PhoneSheet onClose={close} />}
      {sheet === 'password' && <PasswordSheet onClose={close} />}
      {sheet === 'sign_out' && (
        <ConfirmSheet
          title={t`Sign out now?`}
          consequence={signOutWarning ?? t`Everything has been sent.`}
          confirmLabel={t`Sign out anyway`}
          onConfirm={leave}
          onClose={close}
        />
      )}
    </Page>
  );
}
