import { LIMITS, type Reply } from '@dispatch/domain';
import { type ReactElement, useState } from 'react';
import { Platform, Text } from 'react-native';
import { Button } from '@/components/button';
import { DetailLine } from '@/components/detail-line';
import { TextField } from '@/components/forms/text-field';
import { Card } from '@/components/layout';
import { colors, fonts } from '@/theme';
import { shareLink } from '@/platform/links';

const MAIL = {
  sent: (email: string) => `It was e-mailed to ${email}. You can also pass it on yourself.`,
  unconfirmed: (email: string) =>
    `The mail server has not confirmed the e-mail to ${email} yet. If it does not arrive, pass the link on yourself.`,
  failed: (email: string) => `The e-mail to ${email} could not be sent. Pass the link on yourself.`,
  not_set_up: (email: string) =>
    `This server sends no e-mail, so pass the link on to ${email} yourself.`,
};

const OUTCOMES = {
  copied: 'Copied',
  shared: undefined,
  failed: 'Select the link and copy it by hand',
};

export function LinkCard({
  link,
  mail,
  email,
}: Reply<'renewLink'> & { email: string }): ReactElement {
  const [outcome, setOutcome] = useState<keyof typeof OUTCOMES>();
  return (
    <Card>
      <Text style={fonts.title}>The link is ready</Text>
      <DetailLine icon="mail-outline" color={mail === 'failed' ? colors.danger : undefined}>
        {MAIL[mail](email)}
      </DetailLine>
      <TextField
        kind="multiline"
        label="Link"
        readOnly
        selectTextOnFocus
        value={link}
        hint={`It works once, within ${LIMITS.linkDays} days.`}
      />
      <Button
        icon="link"
        label={Platform.OS === 'web' ? 'Copy link' : 'Share link'}
        onPress={() => shareLink(link).then(setOutcome)}
      />
      {outcome && (
        <Text role="status" style={fonts.strong}>
          {OUTCOMES[outcome]}
        </Text>
      )}
    </Card>
  );
}
