import { LANGUAGES, type Member } from '@dispatch/domain';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/button';
import { CallButton } from '@/components/call-button';
import { EmptyState } from '@/components/empty-state';
import { Fact } from '@/components/fact';
import { joinParts } from '@/components/format';
import { Card, Row, Section } from '@/components/layout';
import { Loaded } from '@/components/loaded';
import { Page } from '@/components/page';
import type { ScreenProps } from '@/navigation/routes';
import { useTitle } from '@/navigation/use-title';
import { useNow, useSession } from '@/queries/session';
import { colors } from '@/theme';
import { AwaySheet } from '../assign/away-sheet';
import { formatAbsence } from '../cards/away';
import { TaskSection } from '../cards/task-section';
import { useLiveTechnicians } from '../queries/live';
import { useTeam } from '../queries/team';
import { AccountActions } from './account-actions';
import { EditMemberSheet } from './edit-member-sheet';
import { describeActivity, isWorking, MemberBadge, ROLE_LABELS } from './member-lines';

function MemberCard({ member }: { member: Member }): ReactElement {
  const { name, email, phone, role, language, hasAlerts } = member;
  const [sheet, setSheet] = useState<'edit' | 'away' | null>(null);
  const { data: visits } = useLiveTechnicians(useIsFocused());
  const now = useNow();
  const absence = formatAbsence(member, now);
  const isOwn = useSession().user.id === member.id;
  const close = (): void => setSheet(null);
  useTitle(name);
  return (
    <Card>
      <Row>
        <MemberBadge member={member} />
      </Row>
      <Fact label="Role">{joinParts(ROLE_LABELS[role], isOwn && 'your own account')}</Fact>
      <Fact label="E-mail">{email}</Fact>
      <Fact label="Language">{role === 'technician' && language && LANGUAGES[language]}</Fact>
      <Fact label="Now">{describeActivity(member, visits, now)}</Fact>
      <Fact label="Absence" color={colors.warning}>
        {isWorking(member) && absence}
      </Fact>
      <Fact label="Alerts" color={colors.warning}>
        {isWorking(member) &&
          hasAlerts === false &&
          'Their phone does not ring for new tasks. They use a browser, or have turned notifications off.'}
      </Fact>
      <Row>
        <CallButton phone={phone} />
        {isWorking(member) && (
          <Button
            isSmall
            look="tinted"
            icon="event-busy"
            label={absence ? 'Change absence' : 'Mark away'}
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

            {member.role === 'technician' && member.state !== 'invited' && (
              <TaskSection
                title="Open tasks"
                filter={{ technicianId: member.id, due: 'open' }}
                onOpen={(id) => navigation.navigate('Task', { id })}
              />
            )}
            <Section title="Account">
              <AccountActions
                key={`${member.state} ${member.email}`}
                member={member}
                onWithdrawn={() => navigation.goBack()}
              />
            </Section>
          </Page>
        );
      }}
    </Loaded>
  );
}
