import { MINUTE, minutesOfDay } from '@dispatch/domain';
import { type ReactElement, type ReactNode, useCallback, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { Banner } from '@/components/banner';
import { EmptyState } from '@/components/empty-state';
import { dayOf, formatDate, shopClock } from '@/components/format';
import { Icon } from '@/components/icon';
import { surfaces } from '@/components/layout';
import { CardList } from '@/components/lists/card-list';
import { keyOfRow, useUnfolded } from '@/components/tasks/stops';
import { Touchable } from '@/components/touchable';
import { useNow } from '@/queries/session';
import { colors, fonts, radii, sizes, space, widths } from '@/theme';
import { DateRow, DayArrow } from '../../../days/date-row';
import { dayFromAddress } from '../../../days/day-from-address';
import { useDay, useIsNewShop } from '../../../queries/tasks';
import { DaySheet } from '../parts/day-sheet';
import { type BoardViewProps, Toolbar } from '../parts/toolbar';
import { useSelectionOrder } from '../selection/selection';
import { SelectionBarSpace } from '../selection/selection-bar';
import { AwayFlow } from './away-flow';
import { type Clock, clockFor, HEAD_WIDTH, LANE_FRAME, tileRoomFor } from './clock';
import { DayContext, type DaySettings } from './day-context';
import { Ruler } from './lane-clock';
import { LaneList, LaneRow, Sliding, UnassignedLane } from './lane-row';
import { type Lane, lanesOf } from './lanes';
import { Overview } from './overview';
import { PrintDay } from './print-day';
import { useDrop } from './use-drop';

const NO_TECHNICIANS = {
  icon: 'groups',
  title: 'No technicians yet',
  hint: 'Invite one under Team, and they get a lane here.',
} as const;
const LIST_LANE_HEIGHT = 400;

type Query = ReturnType<typeof useDay>;

/** At a desk: the unassigned work, then the technicians on one clock. */
function ClockLanes({
  lanes,
  query,
  nowMinutes,
  children,
}: {
  children: ReactNode;
  lanes: Lane[] | undefined;
  query: Query;
  nowMinutes: number | null;
}): ReactElement {
  const window = useWindowDimensions();
  const [height, setHeight] = useState(window.height);
  const width = window.width - widths.rail - 2 * (space.lg + 1);
  const [unassigned] = lanes ?? [];
  const crew = useMemo(() => lanes?.slice(1), [lanes]);
  // By its values, so that a step which leaves the clock as it is redraws none of it.
  const values = JSON.stringify(clockFor(crew ?? [], width, nowMinutes));
  const clock = useMemo(() => JSON.parse(values) as Clock, [values]);
  const room = useMemo(() => tileRoomFor(crew ?? [], clock, height), [crew, clock, height]);
  const renderLane = useCallback(
    (lane: Lane) => <LaneRow {...{ lane, clock, room }} />,
    [clock, room],
  );

  return (
    <>
      <View style={[styles.gutters, styles.aboveLanes]}>
        {unassigned && <UnassignedLane lane={unassigned} width={width} />}
        {!!crew?.length && (
          <View style={styles.ruler}>
            <Sliding>
              <Text style={[styles.untimed, { width: clock.untimedWidth }]}>Any time</Text>
              <Ruler clock={clock} />
            </Sliding>
            {children}
          </View>
        )}
      </View>
      <View
        style={surfaces.grow}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        <CardList
          items={crew}
          query={query}
          keyOf={keyOfRow}
          renderItem={renderLane}
          rowHeight={room + LANE_FRAME}
          gap={0}
          empty={NO_TECHNICIANS}
          header={null}
          footer={<SelectionBarSpace isNarrow={false} />}
          contentStyle={styles.lanes}
        />
      </View>
    </>
  );
}

const renderList = (lane: Lane): ReactElement => <LaneList lane={lane} />;

/** One date, with a lane for the unassigned work and one for each technician. */
export function DayView(props: BoardViewProps): ReactElement {
  const { params, setParams, isNarrow, selectedId, onOpen, toolbar, attention } = props;
  const { openOrUpdate, coveredWidth } = props;
  const now = useNow();
  const minute = now - (now % MINUTE);
  const today = dayOf(minute);
  const date = useMemo(() => dayFromAddress(params.date) ?? today, [params.date, today]);
  const query = useDay(date);
  const day = query.data;
  const lanes = useMemo(() => day && lanesOf(day, minute, params.q), [day, minute, params.q]);
  useSelectionOrder(
    useMemo(() => lanes?.flatMap(({ tiles }) => tiles.flatMap(({ tasks }) => tasks)), [lanes]),
  );
  // The first steps take the lanes' place.
  const isBare = useIsNewShop() && lanes?.length === 1;
  const [unfolded, onUnfold] = useUnfolded();
  const [isChoosing, setIsChoosing] = useState(false);
  const [away, onAway] = useState<Lane>();
  const { onDrop, sheet } = useDrop(today);
  const [isSlid, setIsSlid] = useState(false);
  if (isSlid && !coveredWidth) setIsSlid(false);
  const slide = isSlid ? coveredWidth - space.lg : 0;
  const settings = useMemo<DaySettings>(
    () => ({
      ...{ date, today, slide, unfolded, onUnfold, onOpen, onDrop, onAway },
      currentId: selectedId,
      onBook: (technicianId, scheduledTime) =>
        openOrUpdate('NewTask', { technicianId, scheduledFor: date, scheduledTime }),
    }),
    [date, today, slide, selectedId, unfolded, onUnfold, openOrUpdate, onOpen, onDrop, onAway],
  );

  // With no date in the address, a tab left open moves on to the next morning.
  const onChange = (next = today): void => setParams({ date: next === today ? undefined : next });
  const dates = { date, onChange, onDrop };
  const hasOverviewInLine = useWindowDimensions().width >= widths.twoColumns;
  const overview = lanes && !isBare && <Overview lanes={lanes} isCard={!hasOverviewInLine} />;
  const notices = (
    <>
      {!hasOverviewInLine && overview}
      {attention}
      {day?.isTruncated && (
        <Banner title="Not every task fits here" lines={['List shows them all.']} />
      )}
    </>
  );
  const name = formatDate(date, {
    day: 'numeric',
    month: 'short',
    ...(date.slice(0, 4) !== today.slice(0, 4) && { year: 'numeric' }),
  });
  const chooser = (
    <Touchable
      aria-label={`Choose a day: ${name}`}
      onPress={() => setIsChoosing(true)}
      style={[styles.date, isNarrow && surfaces.grow]}
    >
      <Text numberOfLines={1} style={[fonts.strong, { color: colors.primary }]}>
        {name}
      </Text>
    </Touchable>
  );

  return (
    <DayContext value={settings}>
      <Toolbar {...toolbar}>
        {isNarrow ? (
          <View style={styles.stepper}>
            <DayArrow {...dates} days={-1} />
            {chooser}
            <DayArrow {...dates} days={1} />
          </View>
        ) : (
          <>
            {chooser}
            <DateRow {...dates} />
            <View style={surfaces.grow} />
            {hasOverviewInLine && overview}
          </>
        )}
        <PrintDay day={day} hasButton={!isNarrow} isInFront={!coveredWidth} />
      </Toolbar>
      <View style={[styles.gutters, styles.notices]}>
        {isNarrow ? <DateRow {...dates} /> : notices}
      </View>
      {isBare ? (
        isNarrow && <ScrollView style={styles.gutters}>{attention}</ScrollView>
      ) : isNarrow ? (
        <CardList
          items={lanes}
          query={query}
          keyOf={keyOfRow}
          renderItem={renderList}
          rowHeight={LIST_LANE_HEIGHT}
          empty={NO_TECHNICIANS}
          header={notices}
          footer={
            <>
              {lanes?.length === 1 && <EmptyState {...NO_TECHNICIANS} />}
              <SelectionBarSpace isNarrow />
            </>
          }
          contentStyle={styles.lanes}
        />
      ) : (
        <ClockLanes
          {...{ lanes, query }}
          nowMinutes={date === today ? minutesOfDay(shopClock(minute).time) : null}
        >
          {coveredWidth > 0 && (
            <Touchable onPress={() => setIsSlid(!isSlid)} style={styles.slider}>
              <View style={[styles.sliderFace, isSlid && styles.reversed]}>
                <Text style={styles.sliderLabel}>{isSlid ? 'Earlier hours' : 'Later hours'}</Text>
                <Icon
                  name={isSlid ? 'chevron-left' : 'chevron-right'}
                  size={16}
                  color={colors.onDark}
                />
              </View>
            </Touchable>
          )}
        </ClockLanes>
      )}
      {sheet}
      {isChoosing && <DaySheet onChoose={onChange} onClose={() => setIsChoosing(false)} />}
      {away?.person && (
        <AwayFlow person={away.person} from={date} onClose={() => onAway(undefined)} />
      )}
    </DayContext>
  );
}

const styles = StyleSheet.create({
  gutters: { paddingHorizontal: space.lg },
  notices: { gap: space.xs, paddingBottom: space.xs },
  stepper: { flex: 1, flexDirection: 'row' },
  /** The days stay under the pointer while the date changes. */
  date: { minWidth: 60, alignItems: 'center', justifyContent: 'center' },
  aboveLanes: { zIndex: 1 },
  ruler: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: HEAD_WIDTH + 1,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  slider: { position: 'absolute', left: sizes.touch, justifyContent: 'center' },
  sliderFace: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: 2,
    borderRadius: radii.round,
    backgroundColor: colors.ink,
  },
  reversed: { flexDirection: 'row-reverse' },
  sliderLabel: { ...fonts.fixed, paddingHorizontal: space.xs, color: colors.onDark },
  untimed: { ...fonts.fixed, padding: space.xs, color: colors.mutedOnFill },
  lanes: { paddingBottom: 0 },
});
