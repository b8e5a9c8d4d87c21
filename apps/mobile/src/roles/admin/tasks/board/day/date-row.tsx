import { type Day, isOnVisit, isOverdue } from '@dispatch/domain';
import dayjs from 'dayjs';
import { type ReactElement, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Button, IconButton } from '@/components/button';
import { dayOf, formatDay } from '@/components/format';
import { Touchable } from '@/components/touchable';
import { colors, fonts, radii, space, statusTones } from '@/theme';
import { DaySheet } from '../parts/day-sheet';
import type { Lane } from './lanes';

interface Props {
  date: string;
  today: string;
  isNarrow: boolean;
  onChange: (date: string) => void;
}

export function DateRow({ date, today, isNarrow, onChange }: Props): ReactElement {
  const [isChoosing, setIsChoosing] = useState(false);
  const shown = dayjs(date);
  const step = (days: number): void => onChange(dayOf(shown.valueOf(), days));
  const isNear = Math.abs(Math.round(shown.diff(today, 'day', true))) <= 1;
  const name = isNear ? formatDay(date, dayjs(today).valueOf()) : shown.format('dddd');
  const caption = shown.format(isNear ? 'ddd D MMM' : 'D MMM YYYY');

  return (
    <View style={[styles.dateRow, isNarrow && styles.fill]}>
      <IconButton
        isRepeatable
        label="Previous day"
        icon="chevron-left"
        color={colors.text}
        onPress={() => step(-1)}
      />
      <Touchable
        aria-label={`Choose a day: ${name}, ${caption}`}
        onPress={() => setIsChoosing(true)}
        style={[styles.date, isNarrow ? styles.fill : styles.steady]}
      >
        <Text numberOfLines={1} style={isNarrow ? fonts.strong : fonts.title}>
          {name}
        </Text>
        <Text numberOfLines={1} style={fonts.caption}>
          {caption}
        </Text>
      </Touchable>
      <IconButton
        isRepeatable
        label="Next day"
        icon="chevron-right"
        color={colors.text}
        onPress={() => step(1)}
      />
      {date !== today && !isNarrow && (
        <Button isSmall look="tinted" label="Today" onPress={() => onChange(today)} />
      )}
      {isChoosing && (
        <DaySheet onChoose={(day = today) => onChange(day)} onClose={() => setIsChoosing(false)} />
      )}
    </View>
  );
}

/** The day in four numbers. */
export function Overview({
  day,
  lanes,
  isCard,
}: {
  day: Day;
  lanes: Lane[];
  isCard: boolean;
}): ReactElement {
  const due = lanes.flatMap((lane) => lane.due);
  const figures = [
    {
      label: 'Under way',
      count: day.tasks.filter(({ status }) => isOnVisit(status)).length,
      color: statusTones.en_route.text,
    },
    {
      label: 'Unassigned',
      count: day.tasks.filter(({ status }) => status === 'unassigned').length,
      color: statusTones.unassigned.text,
    },
    {
      label: 'Overdue',
      count: day.tasks.filter((task) => isOverdue(task, day.today)).length,
      color: colors.danger,
    },
  ];
  return (
    <View
      role="group"
      aria-label="Overview"
      style={[styles.overview, isCard ? styles.overviewCard : styles.overviewInLine]}
    >
      <View style={styles.figure}>
        <Text style={fonts.title}>
          {due.filter(({ status }) => status === 'completed').length}
          <Text style={fonts.detail}>{` of ${due.length}`}</Text>
        </Text>
        <Text style={fonts.caption}>Done</Text>
      </View>
      {figures.map(({ label, count, color }) => (
        <View key={label} style={styles.figure}>
          <Text style={[fonts.title, { color: count > 0 ? color : colors.muted }]}>{count}</Text>
          <Text style={fonts.caption}>{label}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dateRow: { flexDirection: 'row', alignItems: 'center' },
  date: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.small },
  fill: { flex: 1, minWidth: 0 },
  /** The arrows stay under the pointer while the days go by. */
  steady: { minWidth: 120 },
  overview: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl },
  overviewInLine: { flex: 1, justifyContent: 'flex-end', paddingRight: space.lg },
  overviewCard: {
    justifyContent: 'space-around',
    columnGap: space.sm,
    padding: space.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  figure: { alignItems: 'center' },
});
