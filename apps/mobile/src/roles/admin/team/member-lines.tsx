import {
  isAwayOn,
  type LiveTechnician,
  type Member,
  MINUTE,
  STATUS_LABELS,
  type WorkTotals,
} from '@dispatch/domain';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Badge } from '@/components/badge';
import { DetailLine } from '@/components/detail-line';
import { dayOf, joinParts } from '@/components/format';
import { useNow } from '@/queries/session';
import { colors, fonts, space, statusTones, tones } from '@/theme';
import { formatAway } from '../cards/away';

export const isWorking = ({ role, state }: Member): boolean =>
  role === 'technician' && state === 'active';

const STATES = {
  invited: { label: 'Invited', tone: tones.warning },
  active: { label: 'Active', tone: tones.good },
  disabled: { label: 'Disabled', tone: tones.neutral },
};

export function MemberBadge({ state }: Pick<Member, 'state'>): ReactElement {
  return <Badge {...STATES[state]} />;
}

interface ActivityProps {
  member: Member;
  /** Undefined until it is known who is on a visit. */
  visits: LiveTechnician[] | undefined;
  isBrief?: boolean;
}

/** What a technician is doing now. */
export function ActivityLines({ member, visits, isBrief }: ActivityProps): ReactElement | null {
  const now = useNow();
  const { id, awayUntil } = member;
  if (!isWorking(member)) return null;
  const visit = visits?.find(({ technicianId }) => technicianId === id);
  const isAway = isAwayOn(dayOf(now), member);
  return (
    <>
      {isAway && awayUntil && (
        <DetailLine isBrief={isBrief} icon="event-busy" color={colors.warning}>
          {formatAway(awayUntil, now)}
        </DetailLine>
      )}
      {visit && (
        <DetailLine
          isBrief={isBrief}
          icon={visit.status === 'en_route' ? 'directions-car' : 'build'}
          color={statusTones[visit.status].text}
        >
          {joinParts(STATUS_LABELS[visit.status], visit.customerName, visit.taskTitle)}
        </DetailLine>
      )}
      {!visit && !isAway && (
        <DetailLine isBrief={isBrief} icon="schedule">
          {visits ? 'Not on a visit' : '…'}
        </DetailLine>
      )}
    </>
  );
}

/** Hours never become days: these are hours of work. */
function formatHours(ms: number): string {
  const minutes = Math.round(ms / MINUTE);
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

/** `totals` is undefined until they are loaded, and leaves out those who did nothing. */
export function TotalsRow({ id, totals }: { id: string; totals?: WorkTotals[] }): ReactElement {
  const own = totals?.find(({ technicianId }) => technicianId === id);
  const figures = {
    'Jobs done': String(own?.jobsDone ?? 0),
    Travelling: formatHours(own?.travelMs ?? 0),
    'On site': formatHours(own?.onSiteMs ?? 0),
  };
  return (
    <View style={styles.totals}>
      {Object.entries(figures).map(([label, figure]) => (
        <View key={label} style={styles.figure}>
          <Text style={fonts.caption}>{label}</Text>
          <Text style={fonts.strong}>{totals ? figure : '–'}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  totals: {
    flexDirection: 'row',
    gap: space.xs,
    marginTop: space.xs,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  figure: { flex: 1 },
});
