import { type ReactElement, type ReactNode, useState } from 'react';
import { Text } from 'react-native';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { DetailLine } from '@/components/detail-line';
import { ROLE_LABELS } from '@/components/format';
import { Card, Row } from '@/components/layout';
import { Page } from '@/components/page';
import { ConfirmSheet } from '@/components/sheets/confirm-button';
import { fonts } from '@/theme';
import { useAction } from '@/components/use-action';
import { resetPageAddress } from '@/platform/page-address';
import { useSession } from '@/queries/session';
import { signOut } from '@/runtime/session';
import { PasswordSheet } from './password-sheet';
import { PhoneSheet } from './phone-sheet';

interface Props {
  /** What signing out now would leave behind; it is asked about first. */
  signOutWarning?: string | null;
  children?: ReactNode;
}

export function Profile({ signOutWarning, children }: Props): ReactElement {
  const { user } = useSession();
  const [sheet, setSheet] = useState<'phone' | 'password' | 'sign_out' | null>(null);
  const leaving = useAction();
  const close = (): void => setSheet(null);
  const leave = (): Promise<void> => signOut().then(resetPageAddress);
  return (
    <Page>
      <Card>
        <Text style={fonts.heading}>{user.name}</Text>
        <DetailLine icon="badge">{ROLE_LABELS[user.role]}</DetailLine>
        <DetailLine icon="mail-outline">{user.email}</DetailLine>
        <DetailLine icon="call">{user.phone ?? 'No phone number'}</DetailLine>
        <Row>
          <Button
            isSmall
            look="tinted"
            label="Change phone number"
            onPress={() => setSheet('phone')}
          />
          <Button
            isSmall
            look="tinted"
            label="Change password"
            onPress={() => setSheet('password')}
          />
        </Row>
      </Card>
      {children}
      <ErrorBanner message={leaving.error} />
      <Button
        look="danger"
        icon="logout"
        label="Sign out"
        isBusy={leaving.isBusy}
        onPress={() => (signOutWarning ? setSheet('sign_out') : leaving.run(leave))}
      />

      {sheet === 'phone' && <PhoneSheet onClose={close} />}
      {sheet === 'password' && <PasswordSheet onClose={close} />}
      {sheet === 'sign_out' && (
        <ConfirmSheet
          title="Sign out now?"
          consequence={signOutWarning ?? 'Everything has been sent.'}
          confirmLabel="Sign out anyway"
          onConfirm={leave}
          onClose={close}
        />
      )}
    </Page>
  );
}
