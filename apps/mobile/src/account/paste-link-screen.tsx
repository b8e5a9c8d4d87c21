import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/button';
import { TextField } from '@/components/forms/text-field';
import { type AccountLink, readAccountLink } from './account-link';
import { AccountPage } from './account-page';
import { LinkScreen } from './link-screen';

export function PasteLinkScreen({ onDone }: { onDone: () => void }): ReactElement {
  const [text, setText] = useState('');
  // Undefined until Continue is pressed.
  const [link, setLink] = useState<AccountLink | null>();
  const read = (): void => setLink(readAccountLink(text));

  if (link) return <LinkScreen link={link} signedInAs={null} onDone={onDone} />;
  return (
    <AccountPage
      title={t`Use your link`}
      intro={t`Paste the invite or reset link that your admin sent you.`}
    >
      <TextField
        isOnDark
        autoFocus
        kind="url"
        label={t`Invite link`}
        value={text}
        onChangeText={setText}
        onSubmitEditing={read}
        error={
          link === null
            ? t`Paste the whole link. It starts with “http” and contains “token=”`
            : null
        }
      />
      <Button label={t`Continue`} onPress={read} />
      <Button isSmall look="onDark" label={t`Back`} onPress={onDone} />
    </AccountPage>
  );
}
