import { HELD_STATUSES, isAwayOn, type Member } from '@dispatch/domain';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Text } from 'react-native';
import { Button } from '@/components/button';
import { CallButton } from '@/components/call-button';
import { DetailLine } from '@/components/detail-line';
import { EmptyState } from '@/components/empty-state';
import { dayOf, ROLE_LABELS } from '@/components/format';
import { Card, Row, Section } from '@/components/layout';
import { Loaded } from '@/components/loaded';
import { Page } from '@/components/page';
import type { ScreenProps } from '@/navigation/routes';
import { useNow } from '@/queries/session';
import { colors, fonts } from '@/theme';
import { TaskSection } from '../cards/task-section';
import { useLiveTechnicians } from '../queries/live';
import { useTeam } from '../queries/team';
import { AccountActions } from './account-actions';
import { AwaySheet } from './away-sheet';
import { EditMemberSheet } from './edit-member-sheet';
import { ActivityLines, isWorking, MemberBadge } from './member-lines';

function MemberCard({ member }: { member: Member }): ReactElement {
  const { name, email, phone, role, state, hasAlerts } = member;
  const [sheet, setSheet] = useState<'edit' | 'away' | null>(null);
  const { data: visits } = useLiveTechnicians(useIsFocused());
  const isAway = isAwayOn(dayOf(useNow()), member);
  const close = (): void => setSheet(null);
  return (
    <Card>
      <Row>
        <MemberBadge state={state} />
      </Row>
      <Text style={fonts.heading}>{name}</Text>
      <DetailLine icon="badge">{ROLE_LABELS[role]}</DetailLine>
      <DetailLine icon="mail-outline">{email}</DetailLine>
      <ActivityLines member={member} visits={visits} />
      {isWorking(member) && hasAlerts === false && (
        <DetailLine icon="notifications-off" color={colors.warning}>
          Their phone does not ring for new tasks. They use a browser, or have turned notifications
          off.
        </DetailLine>
      )}
      <Row>
        <CallButton phone={phone} />
        {isWorking(member) && (
          <Button
            isSmall
            look="tinted"
            icon="event-busy"
            label={isAway ? 'Change absence' : 'Mark away'}
            onPress={() => setSheet('away')}
          />
        )}
        <Button isSmall look="tinted" icon="edit" label="Edit" onPress={() => setSheet('edit')} />
      </Row>
      {sheet === 'edit' && <EditMemberSheet member={member} onClose={close} />}
      {sheet === 'away' && <AwaySheet member={member} onClose={close} />}
    </Card>
  );
}

export function MemberScreen({ route, navigation }: ScreenProps<'Member'>): ReactElement {
  return (
    <Loaded query={useTeam()}>
      {(members) => {
        const member = members.find(({ id }) => id === route.params.id);
        if (!member)
          return (
            <EmptyState
              icon="search-off"
              title="Not found"
              hint="The invite may have been withdrawn."
            />
          );
        return (
          <Page key={member.id}>
            <MemberCard member={member} />
            <Section title="Account">
              <AccountActions
                key={`${member.state} ${member.email}`}
                member={member}
                onWithdrawn={() => navigation.goBack()}
              />
            </Section>
            {member.role === 'technician' && member.state !== 'invited' && (
              <TaskSection
                title="Open tasks"
                filter={{ technicianId: member.id, status: HELD_STATUSES.join(',') }}
                onOpen={(id) => navigation.navigate('Task', { id })}
              />
            )}
          </Page>
        );
      }}
    </Loaded>
  );
}
