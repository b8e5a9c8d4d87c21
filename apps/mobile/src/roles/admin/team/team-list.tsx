import type { Member, WorkTotals } from '@dispatch/domain';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { AddButton } from '@/components/button';
import { DetailLine } from '@/components/detail-line';
import { EmptyState } from '@/components/empty-state';
import { counted, joinParts } from '@/components/format';
import { Row, surfaces } from '@/components/layout';
import { ListCard } from '@/components/lists/list-card';
import { Cell, type Column, Table } from '@/components/lists/table';
import { OutOfDateBanner } from '@/components/load-state';
import type { HomeProps } from '@/navigation/routes';
import { useNow } from '@/queries/session';
import { colors, fonts, space } from '@/theme';
import { formatAbsence } from '../cards/away';
import { ExportTasksButton } from '../customers/export-buttons';
import { useLiveTechnicians } from '../queries/live';
import { useTeam, useWorkTotals } from '../queries/team';
import { describeActivity, FIGURES, isWorking, MemberBadge, ROLE_LABELS } from './member-lines';
import { periodIn } from './period';
import { PeriodBar } from './period-bar';

const NO_TECHNICIANS = {
  icon: 'groups',
  title: 'No technicians yet',
  hint: 'Invite one by e-mail or with a link.',
} as const;

const TO_CHECK =
  'A visit to check was cut short, or its time is uncertain. The export’s Visits sheet says which, and why.';

interface Line {
  member: Member;
  activity: string;
  absence: string | null;
  hasTotals: boolean;
  totals: WorkTotals | undefined;
  /** The visits whose minutes are in doubt. */
  toCheck: string | null;
}

function warning(words: string | null): ReactElement | null {
  return words ? <Text style={styles.warning}>{words}</Text> : null;
}

const COLUMNS: Column<Line>[] = [
  {
    title: 'Name',
    share: 3,
    cell: ({ member: { name, role, email } }) => (
      <Cell isStrong detail={joinParts(role === 'admin' && ROLE_LABELS.admin, email)}>
        {name}
      </Cell>
    ),
  },
  { title: 'Phone', width: 150, from: 1600, cell: ({ member }) => member.phone ?? '' },
  { title: 'Status', width: 120, cell: ({ member }) => <MemberBadge member={member} /> },
  {
    title: 'Now',
    share: 5,
    cell: ({ activity, absence }) => (
      <Cell detail={activity && warning(absence)}>{activity || warning(absence)}</Cell>
    ),
  },
  {
    title: 'Open tasks',
    width: 72,
    isNumber: true,
    cell: ({ member }) =>
      isWorking(member) || member.openTaskCount > 0 ? member.openTaskCount : '',
  },
  ...Object.entries(FIGURES).map(([title, figure]) => ({
    title,
    width: 88,
    isNumber: true,
    cell: ({ hasTotals, totals }: Line) => (hasTotals ? figure(totals) : ''),
  })),
  { title: 'To check', width: 64, isNumber: true, cell: ({ toCheck }) => warning(toCheck) },
];

function MemberCard({ line, onPress }: { line: Line; onPress: () => void }): ReactElement {
  const { member, activity, absence, hasTotals, totals, toCheck } = line;
  const { id, name, email, role, openTaskCount } = member;
  return (
    <ListCard
      testID={`member-${id}`}
      title={name}
      badge={<MemberBadge member={member} />}
      onPress={onPress}
    >
      <DetailLine isBrief icon="badge">
        {joinParts(ROLE_LABELS[role], role === 'technician' && counted(openTaskCount, 'open task'))}
      </DetailLine>
      <DetailLine isBrief icon={activity ? 'schedule' : 'mail-outline'}>
        {activity || email}
      </DetailLine>
      {absence && (
        <DetailLine isBrief icon="event-busy" color={colors.warning}>
          {absence}
        </DetailLine>
      )}
      {hasTotals && (
        <View style={styles.totals}>
          {Object.entries(FIGURES).map(([label, figure]) => (
            <View key={label} style={surfaces.grow}>
              <Text style={fonts.caption}>{label}</Text>
              <Text style={fonts.strong}>{figure(totals)}</Text>
            </View>
          ))}
        </View>
      )}
      {toCheck && (
        <DetailLine isBrief icon="error-outline" color={colors.warning}>
          {`${toCheck} to check`}
        </DetailLine>
      )}
    </ListCard>
  );
}

/** Working technicians come first and disabled accounts last, each by name. */
function rankOf(member: Member): number {
  if (isWorking(member)) return 0;
  return member.state === 'disabled' ? 2 : 1;
}

export function TeamList(props: HomeProps): ReactElement {
  const { open, selectedId, params, setParams, isNarrow } = props;
  const now = useNow();
  const team = useTeam();
  const period = periodIn(params, now);
  const work = useWorkTotals(period);
  const { data: visits } = useLiveTechnicians(useIsFocused());
  const hasOnlyAdmins = team.data?.every(({ role }) => role === 'admin');
  const invite = (): void => open('Invite');
  const openMember = ({ member }: Line): void => open('Member', { id: member.id });

  // Whoever has been invited since the list opened comes first, or would be out of sight on a phone.
  const [known, setKnown] = useState(team.data);
  if (!known && team.data) setKnown(team.data);
  const isNew = ({ id, state }: Member): boolean =>
    state === 'invited' && !known?.some((member) => member.id === id);
  const members =
    team.data &&
    [...team.data].sort((a, b) => Number(isNew(b)) - Number(isNew(a)) || rankOf(a) - rankOf(b));

  function lineOf(member: Member): Line {
    const totals = work.data?.find(({ technicianId }) => technicianId === member.id);
    return {
      member,
      activity: describeActivity(member, visits, now),
      absence: isWorking(member) ? formatAbsence(member, now) : null,
      // Someone who has since left or become an admin still shows what they did then.
      hasTotals: !!totals || (!!work.data && isWorking(member)),
      totals,
      toCheck: totals?.visitsToCheck ? counted(totals.visitsToCheck, 'visit') : null,
    };
  }

  return (
    <View style={surfaces.page}>
      <Table
        items={members?.map(lineOf)}
        topKey={members?.find(isNew) && String(members.length)}
        columns={COLUMNS}
        query={team}
        keyOf={({ member }) => member.id}
        testIdOf={({ member }) => `member-${member.id}`}
        selectedKey={selectedId}
        onOpen={openMember}
        renderCard={(line) => <MemberCard line={line} onPress={() => openMember(line)} />}
        empty={NO_TECHNICIANS}
        pinned={team.data && <OutOfDateBanner query={team.error ? team : work} />}
        header={
          hasOnlyAdmins === false && (
            <Row>
              <PeriodBar period={period} setParams={setParams} />
              <ExportTasksButton from={period.from} to={period.to} />
            </Row>
          )
        }
        footer={
          <>
            {hasOnlyAdmins && (
              <EmptyState
                {...NO_TECHNICIANS}
                action={{ label: 'Invite a technician', onPress: invite }}
              />
            )}
            {work.data?.some(({ visitsToCheck }) => visitsToCheck > 0) && (
              <Text style={styles.footnote}>{TO_CHECK}</Text>
            )}
          </>
        }
      />
      {isNarrow && <AddButton label="Invite" onPress={invite} />}
    </View>
  );
}

const styles = StyleSheet.create({
  warning: { ...fonts.detail, color: colors.warning },
  footnote: { ...fonts.detail, paddingVertical: space.md },
  totals: {
    flexDirection: 'row',
    gap: space.xs,
    marginTop: space.xs,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
