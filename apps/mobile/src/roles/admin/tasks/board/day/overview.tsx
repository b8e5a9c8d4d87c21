import { isOnVisit, isOverdue, type Stop, type Task } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { formatLate } from '@/components/format';
import { useNow } from '@/queries/session';
import { colors, fonts, space, statusTones } from '@/theme';
import { useDaySettings } from './day-context';
import { isUnfinished, type Lane } from './lanes';

/** The day in a few numbers, each a count of stops. */
export function Overview({ lanes, isCard }: { lanes: Lane[]; isCard: boolean }): ReactElement {
  const { date, today } = useDaySettings();
  const now = useNow();
  const stops = lanes.flatMap((lane) => lane.stops);
  const countOf = (test: (stop: Stop<Task>) => unknown): number => stops.filter(test).length;
  const withTask = (test: (task: Task) => boolean): number =>
    countOf(({ tasks }) => tasks.some(test));
  const isToday = date === today;
  const figures = [
    isToday && {
      label: 'Under way',
      count: withTask(({ status }) => isOnVisit(status)),
      color: statusTones.en_route.text,
    },
    {
      label: 'Unassigned',
      count: withTask(({ status }) => status === 'unassigned'),
      color: statusTones.unassigned.text,
    },
    isToday && {
      label: 'Late',
      count: countOf(({ tasks }) => formatLate(tasks, now)),
      color: colors.danger,
    },
    date <= today && {
      label: 'Overdue',
      count: withTask((task) => isOverdue(task, today)),
      color: colors.danger,
    },
  ].filter((figure) => !!figure);
  return (
    <View role="group" aria-label="Overview" style={[styles.overview, isCard && styles.spread]}>
      <View style={styles.figure}>
        <Text style={fonts.strong}>
          {date > today
            ? stops.length
            : `${stops.length - countOf(isUnfinished)} of ${stops.length}`}
        </Text>
        <Text style={fonts.caption}>{date > today ? 'Booked' : 'Done'}</Text>
      </View>
      {figures.map(({ label, count, color }) => (
        <View key={label} style={styles.figure}>
          <Text style={[fonts.strong, { color: count > 0 ? color : colors.muted }]}>{count}</Text>
          <Text style={fonts.caption}>{label}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { flexDirection: 'row', columnGap: space.md },
  spread: { flexWrap: 'wrap', justifyContent: 'space-around', columnGap: space.sm },
  figure: { alignItems: 'center' },
});
