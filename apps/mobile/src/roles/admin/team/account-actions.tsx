import type { Member, Reply } from '@dispatch/domain';
import { type ReactElement, useState } from 'react';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { counted } from '@/components/format';
import { Row } from '@/components/layout';
import { ConfirmButton } from '@/components/sheets/confirm-button';
import { useGuardedMutation } from '@/components/use-guarded-mutation';
import { useSession } from '@/queries/session';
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
  const isOwn = useSession().user.id === id;
  const enabling = useGuardedMutation(() =>
    write('setMemberState', { id, body: { state: 'active' } }),
  );
  const renewing = useGuardedMutation(() => write('renewLink', { id }).then(setLink));
  const leftOver =
    openTaskCount > 0
      ? ` That leaves ${counted(openTaskCount, 'open task')} for you to reassign.`
      : '';
  return (
    <>
      <ErrorBanner message={enabling.errorMessage ?? renewing.errorMessage} />
      {state === 'disabled' ? (
        <Row>
          <Button
            isSmall
            label="Enable"
            isBusy={enabling.isPending}
            onPress={() => enabling.mutate()}
          />
        </Row>
      ) : (
        <Row>
          <Button
            isSmall
            look="tinted"
            icon="link"
            label={state === 'invited' ? 'Resend invite' : 'Reset password'}
            isBusy={renewing.isPending}
            onPress={() => renewing.mutate()}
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
              title: isOwn ? 'Disable your own account?' : 'Disable this account?',
              consequence: isOwn
                ? 'You are signed out at once, and only another admin can let you back in.'
                : `${name} is signed out on every device, and cannot sign in until you enable the account again.${leftOver}`,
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
