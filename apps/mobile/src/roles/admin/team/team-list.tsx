import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AddButton } from '@/components/button';
import { DetailLine } from '@/components/detail-line';
import { EmptyState } from '@/components/empty-state';
import { counted, joinParts, ROLE_LABELS } from '@/components/format';
import { surfaces } from '@/components/layout';
import { CardList } from '@/components/lists/card-list';
import { ListCard } from '@/components/lists/list-card';
import { OutOfDateBanner } from '@/components/load-state';
import type { HomeProps } from '@/navigation/routes';
import { MemberBadge } from './member-badge';
import { useTeam } from '../queries/team';

const NO_TECHNICIANS = {
  icon: 'groups',
  title: 'No technicians yet',
  hint: 'Tap + to invite one by e-mail or with a link.',
} as const;

export function TeamList({ open, selectedId }: HomeProps): ReactElement {
  const team = useTeam();
  const hasOnlyAdmins = team.data?.every(({ role }) => role === 'admin');
  return (
    <View style={surfaces.page}>
      <CardList
        items={team.data}
        query={team}
        keyOf={(member) => member.id}
        empty={NO_TECHNICIANS}
        header={team.data && <OutOfDateBanner query={team} />}
        footer={hasOnlyAdmins ? <EmptyState {...NO_TECHNICIANS} /> : null}
        renderItem={({ id, name, email, role, state, openTaskCount }) => (
          <ListCard
            testID={`member-${id}`}
            title={name}
            badge={<MemberBadge state={state} />}
            isSelected={id === selectedId}
            onPress={() => open('Member', { id })}
          >
            <DetailLine isBrief icon="badge">
              {joinParts(
                ROLE_LABELS[role],
                role === 'technician' && counted(openTaskCount, 'open task'),
              )}
            </DetailLine>
            <DetailLine isBrief icon="mail-outline">
              {email}
            </DetailLine>
          </ListCard>
        )}
      />
      <AddButton label="Invite" onPress={() => open('Invite')} />
    </View>
  );
}
