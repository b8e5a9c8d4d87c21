import {
  type Day,
  distanceM,
  estimateArrival,
  groupIntoStops,
  inWorkOrder,
  type LiveTechnician,
  pinFor,
  positionOf,
  type Stop,
  type Task,
  type WallClock,
  type Workload,
} from '@dispatch/domain';
import { memo, type ReactElement, useCallback } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { StatusBadge } from '@/components/badge';
import { DetailLine } from '@/components/detail-line';
import { counted, formatAgo, formatDistance, joinParts, shopClock } from '@/components/format';
import { Icon } from '@/components/icon';
import { SectionLabel, surfaces } from '@/components/layout';
import { CardList } from '@/components/lists/card-list';
import { Touchable } from '@/components/touchable';
import type { HomeProps } from '@/navigation/routes';
import { useNow } from '@/queries/session';
import type { Loadable } from '@/queries/use-paged';
import { colors, fonts, radii, space, statusTones } from '@/theme';
import { formatArrival } from '../live/arrival';
import { ContactLine } from '../live/contact';
import { isOnMapOf, whenDue } from './task-pins';

const NOBODY = {
  icon: 'explore',
  title: 'No technicians on a visit',
  hint: 'A technician shows here from Start travel until the task is complete.',
} as const;
const ROW_HEIGHT = 96;

type Item =
  | { key: string; type: 'visit'; row: LiveTechnician }
  | { key: string; type: 'free'; person: Workload; stops: Stop<Task>[]; today: string }
  | { key: string; type: 'heading' | 'nobody' };

function itemsOf(rows: LiveTechnician[], day: Day | undefined, now: WallClock): Item[] {
  const busy = new Set(rows.map((row) => row.technicianId));
  const visits = [...rows]
    .sort((a, b) => a.name.localeCompare(b.name))
    .map((row): Item => ({ key: row.technicianId, type: 'visit', row }));
  if (!day) return visits;

  const { today } = day;
  const stops = groupIntoStops(
    inWorkOrder(day.tasks, now).filter((task) => isOnMapOf(today, task, today)),
  );
  const free = day.technicians
    .filter(({ id, isAway }) => !isAway && !busy.has(id))
    .map((person) => ({
      person,
      stops: stops.filter(({ tasks }) => tasks[0].technicianId === person.id),
    }))
    .sort((a, b) => a.stops.length - b.stops.length)
    .map((entry): Item => ({ key: entry.person.id, type: 'free', today, ...entry }));
  if (free.length === 0) return visits;
  return [
    ...(visits.length > 0 ? visits : [{ key: 'nobody', type: 'nobody' } as const]),
    { key: 'Free now', type: 'heading' },
    ...free,
  ];
}

function WayToGo({ row }: { row: LiveTechnician }): ReactElement | null {
  const now = useNow();
  const position = positionOf(row);
  const destination = pinFor('distance', { ...row.destination, pinPrecision: row.pinPrecision });
  if (row.status !== 'en_route' || !position || !destination || !row.lastSeenAt) return null;
  const distance = formatDistance(distanceM(position, destination));
  const range = estimateArrival(row, now);
  return (
    <DetailLine isBrief icon="timer">
      {range
        ? joinParts(distance, `${formatArrival(range)} (estimate)`)
        : `About ${distance} to go, as of ${formatAgo(row.lastSeenAt, now)}`}
    </DetailLine>
  );
}

interface VisitProps extends Pick<Props, 'open' | 'onFollow'> {
  row: LiveTechnician;
  isFollowed: boolean;
}

const VisitCard = memo(function VisitCard({ row, isFollowed, open, onFollow }: VisitProps) {
  return (
    <View
      testID={`visit-${row.technicianId}`}
      style={[
        surfaces.card,
        styles.striped,
        { borderLeftColor: statusTones[row.status].solid },
        isFollowed && styles.followed,
      ]}
    >
      <Touchable onPress={() => open('Task', { id: row.taskId })} style={styles.body}>
        <View style={styles.titleLine}>
          <Text numberOfLines={1} style={[fonts.strong, styles.name]}>
            {row.name}
          </Text>
          <StatusBadge status={row.status} />
        </View>
        <DetailLine isBrief icon="storefront">
          {joinParts(row.customerName, row.taskTitle)}
        </DetailLine>
        <WayToGo row={row} />
        <ContactLine isBrief row={row} />
      </Touchable>
      {row.lastSeenAt && (
        <Touchable
          aria-label={`Follow ${row.name}`}
          isSelected={isFollowed}
          onPress={() => onFollow(isFollowed ? undefined : row.technicianId)}
          style={styles.follow}
        >
          <View style={[styles.followIcon, isFollowed && styles.following]}>
            <Icon name="center-focus-strong" color={isFollowed ? colors.onDark : colors.primary} />
          </View>
        </Touchable>
      )}
    </View>
  );
});

function FreeCard({
  item,
  open,
}: { item: Item & { type: 'free' } } & Pick<Props, 'open'>): ReactElement {
  const { person, stops, today } = item;
  const next = stops[0]?.tasks[0];
  return (
    <Touchable
      testID={`free-${person.id}`}
      onPress={() => (next ? open('Task', { id: next.id }) : open('Member', { id: person.id }))}
      style={[surfaces.card, styles.body, styles.wide]}
    >
      <View style={styles.freeLine}>
        <Text numberOfLines={1} style={[fonts.strong, styles.name]}>
          {person.name}
        </Text>
        <Text style={fonts.detail}>
          {next ? `${counted(stops.length, 'stop')} left today` : 'No stops left today'}
        </Text>
      </View>
      {next && (
        <DetailLine isBrief icon="storefront">
          {`Next: ${joinParts(next.customer.name, whenDue(next, today))}`}
        </DetailLine>
      )}
    </Touchable>
  );
}

interface Props extends Pick<HomeProps, 'open'> {
  query: Loadable;
  rows: LiveTechnician[] | undefined;
  day: Day | undefined;
  followedId: string | undefined;
  onFollow: (technicianId: string | undefined) => void;
}

/** Who is on a visit and where to, then who is free. */
export function PeopleList({ query, rows, day, followedId, open, onFollow }: Props): ReactElement {
  const now = shopClock(useNow());
  const items = rows && itemsOf(rows, day, now);
  const renderItem = useCallback(
    (item: Item): ReactElement => {
      switch (item.type) {
        case 'visit':
          return (
            <VisitCard
              row={item.row}
              isFollowed={item.key === followedId}
              open={open}
              onFollow={onFollow}
            />
          );
        case 'free':
          return <FreeCard item={item} open={open} />;
        case 'heading':
          return (
            <View style={styles.heading}>
              <SectionLabel>{item.key}</SectionLabel>
            </View>
          );
        case 'nobody':
          return (
            <View style={styles.nobody}>
              <Text style={fonts.empty}>{NOBODY.title}</Text>
              <Text style={fonts.detail}>{NOBODY.hint}</Text>
            </View>
          );
      }
    },
    [followedId, open, onFollow],
  );

  return (
    <CardList
      items={items}
      query={query}
      keyOf={(item) => item.key}
      typeOf={(item) => item.type}
      empty={NOBODY}
      rowHeight={ROW_HEIGHT}
      gap={space.sm}
      renderItem={renderItem}
    />
  );
}

const styles = StyleSheet.create({
  striped: { borderLeftWidth: 4 },
  followed: { boxShadow: `0 0 0 2px ${colors.accent}` },
  body: { padding: space.md, gap: 2, borderRadius: radii.card },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginRight: space.xxl,
    marginBottom: 2,
  },
  freeLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  wide: { width: '100%' },
  name: { flexShrink: 1 },
  follow: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
  followIcon: { padding: space.xs, borderRadius: radii.small },
  following: { backgroundColor: colors.primary },
  heading: { paddingTop: space.sm },
  nobody: { gap: space.xs, paddingVertical: space.sm },
});
