import { HOUR, inSentence, type Workload } from '@dispatch/domain';
import { type ReactElement, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { StatusBadge } from '@/components/badge';
import { Button } from '@/components/button';
import { Chip, Chips } from '@/components/chip';
import { EmptyState } from '@/components/empty-state';
import { dayOf, formatAgo, formatDistance, formatTime, joinParts } from '@/components/format';
import { Icon } from '@/components/icon';
import { NotLoaded } from '@/components/load-state';
import { Touchable } from '@/components/touchable';
import { useNow } from '@/queries/session';
import { useStoredText } from '@/queries/use-stored-text';
import { colors, fonts, radii, space } from '@/theme';
import { formatAbsence } from '../cards/away';
import { useWorkloads } from '../queries/tasks';
import { useNameSearch } from '../search/use-name-search';

const SILENT_AFTER_MS = HOUR;

interface Props {
  taskId?: string;
  /** The customer to measure distances to, where it is not the task's saved one. */
  customerId?: string;
  day?: string | null;
  currentId: string | null;
  /** Offers "No technician" although there is no current one. */
  canClear?: boolean;
  /** Null takes the task off its technician. */
  onPick: (technicianId: string | null) => void;
  disabled?: boolean;
}

function describeBookings({ bookedTimes }: Workload): string {
  const times = bookedTimes.flatMap((time) => (time ? formatTime(time) : []));
  const untimed = bookedTimes.length - times.length;
  return joinParts(times.join(', '), untimed > 0 && `${untimed} at any time`) || 'Nothing booked';
}

function describeDistance({
  metres,
  source,
  customerName,
}: NonNullable<Workload['distance']>): string {
  return `${formatDistance(metres)} ${source === 'live' ? 'away now' : `from ${inSentence(customerName ?? '')}`}`;
}

const metresOf = ({ distance }: Workload): number => distance?.metres ?? Number.MAX_SAFE_INTEGER;

/**
 * Keeps the order in which people were first shown. Distances and loads change with every refresh,
 * and a row that moved under the finger would give the task to someone else.
 */
function useSteadyOrder(people: Workload[], isByDistance: boolean): Workload[] {
  const rankOf = isByDistance ? metresOf : ({ bookedTimes }: Workload) => bookedTimes.length;
  const sorted = [...people].sort(
    (a, b) => Number(a.isAway) - Number(b.isAway) || rankOf(a) - rankOf(b),
  );
  const ids = sorted.map(({ id }) => id);
  const [order, setOrder] = useState({ isByDistance, ids });
  if (order.isByDistance !== isByDistance) setOrder({ isByDistance, ids });
  const known = [...new Set([...order.ids, ...ids])];
  return [...people].sort((a, b) => known.indexOf(a.id) - known.indexOf(b.id));
}

/** What speaks against this person, if anything. */
function warningFor(person: Workload, isForNow: boolean, now: number): string {
  const { isAway, declineReason, lastContactAt } = person;
  const isSilent = isForNow && !isAway && now - Date.parse(lastContactAt ?? '') > SILENT_AFTER_MS;
  return joinParts(
    isAway && formatAbsence(person, now),
    declineReason && `Declined this task: ${declineReason}`,
    isSilent && lastContactAt && `Last contact ${formatAgo(lastContactAt, now)}`,
  );
}

function People({ people, ...props }: Props & { people: Workload[] }): ReactElement {
  const { day, currentId, canClear, onPick, disabled } = props;
  const [sort, setSort] = useStoredText('technician-sort');
  const hasDistances = people.length > 1 && people.some(({ distance }) => distance);
  const isByDistance = hasDistances && sort === 'distance';
  const { searchField, matches } = useNameSearch(useSteadyOrder(people, isByDistance));
  const now = useNow();
  const isForNow = day === dayOf(now);

  return (
    <>
      {hasDistances && (
        <Chips>
          <Chip label="Least busy" isSelected={!isByDistance} onPress={() => setSort('')} />
          <Chip label="Nearest" isSelected={isByDistance} onPress={() => setSort('distance')} />
        </Chips>
      )}
      {searchField}
      {people.length === 0 && (
        <EmptyState
          icon="groups"
          title="No active technicians"
          hint="Invite one under Team. They show here once they have opened their link."
        />
      )}
      <View style={styles.people}>
        {matches.map((person) => {
          const { id, name, visit, distance } = person;
          const warning = warningFor(person, isForNow, now);
          return (
            <Touchable
              key={id}
              isSelected={id === currentId}
              disabled={disabled}
              onPress={() => onPick(id)}
              style={[styles.person, id === currentId && styles.current]}
            >
              <View style={styles.nameLine}>
                <Text numberOfLines={1} style={[fonts.strong, styles.name]}>
                  {name}
                </Text>
                {id === currentId && <Icon name="check" size={18} color={colors.primary} />}
                {isForNow && visit && <StatusBadge status={visit.status} />}
                <Text numberOfLines={1} style={[fonts.detail, styles.distance]}>
                  {distance && describeDistance(distance)}
                </Text>
              </View>
              <Text style={[fonts.detail, styles.times]}>{describeBookings(person)}</Text>
              {warning ? <Text style={[fonts.detail, styles.warning]}>{warning}</Text> : null}
            </Touchable>
          );
        })}
      </View>
      {(currentId || canClear) && (
        <Button
          look="quiet"
          label="No technician"
          disabled={disabled}
          onPress={() => onPick(null)}
        />
      )}
    </>
  );
}

/** Who could take a task: the least busy or the nearest first, and those who are away last. */
export function TechnicianPicker(props: Props): ReactElement {
  const { taskId, customerId } = props;
  // Work that is overdue or has no date would be fitted into today.
  const today = dayOf(useNow());
  const day = props.day && props.day > today ? props.day : today;
  const workloads = useWorkloads({
    taskId,
    customerId: customerId || undefined,
    day,
  });
  if (!workloads.data) return <NotLoaded query={workloads} />;
  // What an earlier sheet left in the cache must not fix the order.
  return (
    <People
      key={String(workloads.isFetchedAfterMount)}
      people={workloads.data}
      {...props}
      day={day}
    />
  );
}

const styles = StyleSheet.create({
  people: { gap: space.xs },
  person: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  current: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flexShrink: 1 },
  distance: { flex: 1, minWidth: 96, textAlign: 'right', color: colors.text },
  times: { color: colors.mutedOnFill },
  warning: { color: colors.warning },
});
