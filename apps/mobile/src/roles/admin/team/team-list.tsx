import type { Member } from '@dispatch/domain';
import { useIsFocused } from '@react-navigation/native';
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
import { useNow } from '@/queries/session';
import { ExportJobsButton } from '../customers/export-buttons';
import { useLiveTechnicians } from '../queries/live';
import { useTeam, useWorkTotals } from '../queries/team';
import { ActivityLines, isWorking, MemberBadge, TotalsRow } from './member-lines';
import { periodIn } from './period';
import { PeriodBar } from './period-bar';

const NO_TECHNICIANS = {
  icon: 'groups',
  title: 'No technicians yet',
  hint: 'Tap + to invite one by e-mail or with a link.',
} as const;

/** Working technicians come first and disabled accounts last, each by name. */
function rankOf(member: Member): number {
  if (isWorking(member)) return 0;
  return member.state === 'disabled' ? 2 : 1;
}

export function TeamList({
  open,
  selectedId,
  params,
  setParams,
  isNarrow,
}: HomeProps): ReactElement {
  const team = useTeam();
  const period = periodIn(params, useNow());
  const totals = useWorkTotals(period);
  const { data: visits } = useLiveTechnicians(useIsFocused());
  const members = team.data && [...team.data].sort((a, b) => rankOf(a) - rankOf(b));
  const hasOnlyAdmins = members?.every(({ role }) => role === 'admin');

  function cardOf(member: Member): ReactElement {
    const { id, name, email, role, state, openTaskCount } = member;
    // Someone who has since left or become an admin still shows what they did then.
    const hasTotals = isWorking(member) || totals.data?.some((row) => row.technicianId === id);
    return (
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
        {isWorking(member) ? (
          <ActivityLines isBrief member={member} visits={visits} />
        ) : (
          <DetailLine isBrief icon="mail-outline">
            {email}
          </DetailLine>
        )}
        {hasTotals && <TotalsRow id={id} totals={totals.data} />}
      </ListCard>
    );
  }

  return (
    <View style={surfaces.page}>
      <CardList
        items={members}
        query={team}
        keyOf={(member) => member.id}
        empty={NO_TECHNICIANS}
        pinned={
          members && (
            <>
              <OutOfDateBanner query={team.error ? team : totals} />
              {!hasOnlyAdmins && <PeriodBar period={period} setParams={setParams} />}
            </>
          )
        }
        header={hasOnlyAdmins === false && <ExportJobsButton from={period.from} to={period.to} />}
        footer={hasOnlyAdmins ? <EmptyState {...NO_TECHNICIANS} /> : null}
        renderItem={cardOf}
      />
      {isNarrow && <AddButton label="Invite" onPress={() => open('Invite')} />}
    </View>
  );
}
