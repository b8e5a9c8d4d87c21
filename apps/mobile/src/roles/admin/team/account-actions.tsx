import type { Member, Reply } from '@dispatch/domain';
import { type ReactElement, useState } from 'react';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { counted } from '@/components/format';
import { Row } from '@/components/layout';
import { ConfirmButton } from '@/components/sheets/confirm-button';
import { useAction } from '@/components/use-action';
import { useWrite } from '../queries/use-write';
import { LinkCard } from './link-card';

interface Props {
  member: Member;
  onWithdrawn: () => void;
}

/** Links, disabling and withdrawing. Key it by the state and e-mail, which void a link on show. */
export function AccountActions({ member, onWithdrawn }: Props): ReactElement {
  const { id, name, email, state, openTaskCount } = member;
  const [link, setLink] = useState<Reply<'renewLink'> | null>(null);
  const write = useWrite();
  const action = useAction();
  const leftOver =
    openTaskCount > 0
      ? ` That leaves ${counted(openTaskCount, 'open task')} for you to reassign.`
      : '';
  return (
    <>
      <ErrorBanner message={action.error} />
      {state === 'disabled' ? (
        <Row>
          <Button
            isSmall
            label="Enable"
            isBusy={action.isBusy}
            onPress={() =>
              action.run(() => write('setMemberState', { id, body: { state: 'active' } }))
            }
          />
        </Row>
      ) : (
        <Row>
          <Button
            isSmall
            look="tinted"
            icon="link"
            label={state === 'invited' ? 'Resend invite' : 'Reset password'}
            isBusy={action.isBusy}
            onPress={() => action.run(() => write('renewLink', { id }).then(setLink))}
          />
          {state === 'invited' && (
            <ConfirmButton
              label="Withdraw invite"
              question={{
                title: 'Withdraw this invite?',
                consequence: `The link stops working, and ${name} leaves the team list.`,
                confirmLabel: 'Withdraw',
                onConfirm: () => write('withdrawInvite', { id }).then(onWithdrawn),
              }}
            />
          )}
          <ConfirmButton
            label="Disable"
            question={{
              title: 'Disable this account?',
              consequence: `${name} is signed out on every device, and cannot sign in until you enable the account again.${leftOver}`,
              confirmLabel: 'Disable account',
              onConfirm: () => write('setMemberState', { id, body: { state: 'disabled' } }),
            }}
          />
        </Row>
      )}
      {link && <LinkCard key={link.link} {...link} email={email} />}
    </>
  );
}
