import { HELD_STATUSES, type Member, type Reply } from '@dispatch/domain';
import { type ReactElement, useState } from 'react';
import { Text } from 'react-native';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { CallButton } from '@/components/call-button';
import { DetailLine } from '@/components/detail-line';
import { EmptyState } from '@/components/empty-state';
import { counted, ROLE_LABELS } from '@/components/format';
import { Card, Row } from '@/components/layout';
import { Loaded } from '@/components/loaded';
import { Page } from '@/components/page';
import { ConfirmButton } from '@/components/sheets/confirm-button';
import { fonts } from '@/theme';
import { useAction } from '@/components/use-action';
import type { ScreenProps } from '@/navigation/routes';
import { TaskSection } from '../cards/task-section';
import { useWrite } from '../queries/use-write';
import { LinkCard } from './link-card';
import { MemberBadge } from './member-badge';
import { useTeam } from '../queries/team';

function MemberPage({
  member,
  onOpenTask,
}: {
  member: Member;
  onOpenTask: (id: string) => void;
}): ReactElement {
  const { id, name, email, phone, role, state, openTaskCount } = member;
  const [link, setLink] = useState<Reply<'renewLink'> | null>(null);
  const write = useWrite();
  const action = useAction();

  const setState = (next: 'active' | 'disabled'): Promise<void> =>
    write('setMemberState', { id, body: { state: next } }).then(() => setLink(null));
  const leftOver =
    openTaskCount > 0
      ? ` That leaves ${counted(openTaskCount, 'open task')} for you to reassign.`
      : '';
  return (
    <Page>
      <Card>
        <Row>
          <MemberBadge state={state} />
        </Row>
        <Text style={fonts.heading}>{name}</Text>
        <DetailLine icon="badge">{ROLE_LABELS[role]}</DetailLine>
        <DetailLine icon="mail-outline">{email}</DetailLine>
        <ErrorBanner message={action.error} />
        <Row>
          <CallButton phone={phone} />
          {state === 'disabled' ? (
            <Button
              isSmall
              label="Enable"
              isBusy={action.isBusy}
              onPress={() => action.run(() => setState('active'))}
            />
          ) : (
            <>
              <Button
                isSmall
                look="tinted"
                icon="link"
                label={state === 'invited' ? 'Resend invite' : 'Reset password'}
                isBusy={action.isBusy}
                onPress={() => action.run(() => write('renewLink', { id }).then(setLink))}
              />
              <ConfirmButton
                label="Disable"
                question={{
                  title: 'Disable this account?',
                  consequence: `${name} is locked out at once, until you enable the account again.${leftOver}`,
                  confirmLabel: 'Disable account',
                  onConfirm: () => setState('disabled'),
                }}
              />
            </>
          )}
        </Row>
      </Card>
      {link && <LinkCard key={link.link} {...link} email={email} />}
      {role === 'technician' && (
        <TaskSection
          title="Open tasks"
          filter={{ technicianId: id, status: HELD_STATUSES.join(',') }}
          onOpen={onOpenTask}
        />
      )}
    </Page>
  );
}

export function MemberScreen({ route, navigation }: ScreenProps<'Member'>): ReactElement {
  return (
    <Loaded query={useTeam()}>
      {(members) => {
        const member = members.find(({ id }) => id === route.params.id);
        if (!member) return <EmptyState icon="search-off" title="Not found" />;
        return (
          <MemberPage
            key={member.id}
            member={member}
            onOpenTask={(id) => navigation.navigate('Task', { id })}
          />
        );
      }}
    </Loaded>
  );
}
