import { addDays, DAY, type Reply } from '@dispatch/domain';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { IconButton } from '@/components/button';
import { counted, dayOf, formatDate, formatDay, joinParts } from '@/components/format';
import { useIsDesk } from '@/components/layout';
import { Touchable } from '@/components/touchable';
import { useNow } from '@/queries/session';
import { colors, fonts, radii, space, statusTones } from '@/theme';
import { usePrefetchDay, useWeek } from '../queries/tasks';
import { type Drop, useDropTarget, useTooltip } from './pointer';

const DAYS_IN_ROW = 7;
const DAY_WIDTH = 68;

interface Props {
  date: string;
  onChange: (date: string) => void;
  onDrop?: (drop: Drop) => void;
}

interface DayProps extends Props {
  day: string;
  counts: Reply<'getWeek'>['days'][number] | undefined;
}

function DayButton({ day, counts, date, onChange, onDrop }: DayProps): ReactElement {
  const cell = useRef<View>(null);
  const hanging = useDropTarget(cell, {
    destinationOf: () => (onDrop ? { scheduledFor: day } : null),
    onDrop: (drop) => onDrop?.(drop),
  });
  const now = useNow();
  const isDesk = useIsDesk();
  const prefetch = usePrefetchDay();
  const isShown = day === date;
  const unassigned = counts?.unassigned ?? 0;
  const weekday = formatDate(day, { weekday: 'short' });
  const name = day === dayOf(now) ? 'Today' : `${weekday} ${Number(day.slice(8))}`;
  const label = joinParts(
    formatDay(day, now),
    counts && counted(counts.stops, 'stop'),
    unassigned > 0 && `${unassigned} to assign`,
  );
  useTooltip(cell, label);
  return (
    <View ref={cell} testID={`day-${day}`} style={isDesk ? styles.deskDay : styles.phoneDay}>
      <Touchable
        isRepeatable
        isSelected={isShown}
        aria-label={label}
        onHoverIn={() => prefetch(day)}
        onPress={() => onChange(day)}
        style={[styles.day, isShown && styles.shown, hanging && styles.target]}
      >
        <Text
          numberOfLines={1}
          style={[fonts.fixed, { color: isShown ? colors.primary : colors.mutedOnFill }]}
        >
          {name}
        </Text>
        <View style={styles.counts}>
          <Text style={[fonts.strong, !counts?.stops && styles.none]}>{counts?.stops ?? ' '}</Text>
          {unassigned > 0 && <Text style={styles.unassigned}>{unassigned}</Text>}
        </View>
      </Touchable>
    </View>
  );
}

export function DayArrow({ days, date, onChange }: Props & { days: 1 | -1 }): ReactElement {
  return (
    <IconButton
      isRepeatable
      label={days > 0 ? 'Next day' : 'Previous day'}
      icon={days > 0 ? 'chevron-right' : 'chevron-left'}
      color={colors.text}
      onPress={() => onChange(addDays(date, days))}
    />
  );
}

/** Seven days with their stops. The weeks count from today, so a day keeps its place when chosen. */
export function DateRow(props: Props): ReactElement {
  const today = dayOf(useNow());
  const isDesk = useIsDesk();
  const weeks = Math.floor((Date.parse(props.date) - Date.parse(today)) / DAY / DAYS_IN_ROW);
  const from = addDays(today, weeks * DAYS_IN_ROW);
  const week = useWeek(from).data?.days;
  const days = Array.from({ length: DAYS_IN_ROW }, (_, offset) => addDays(from, offset));
  return (
    <View role="group" aria-label="Days" style={styles.row}>
      {isDesk && <DayArrow {...props} days={-1} />}
      {days.map((day) => (
        <DayButton key={day} {...props} day={day} counts={week?.find(({ date }) => date === day)} />
      ))}
      {isDesk && <DayArrow {...props} days={1} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
  deskDay: { width: DAY_WIDTH, flexShrink: 1 },
  phoneDay: { flex: 1 },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.small,
  },
  shown: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  target: { borderColor: colors.accent, borderStyle: 'dashed', backgroundColor: colors.card },
  counts: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  none: { fontWeight: '400', color: colors.mutedOnFill },
  unassigned: {
    ...fonts.fixed,
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderRadius: radii.round,
    borderColor: statusTones.unassigned.solid,
    color: statusTones.unassigned.text,
    backgroundColor: statusTones.unassigned.tint,
  },
});
