import { inWorkOrder, isOpen, STATUS_LABELS } from '@dispatch/domain';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { counted, formatTime, joinParts } from '@/components/format';
import { Icon, type IconName } from '@/components/icon';
import { surfaces } from '@/components/layout';
import { colors, fonts, sizes, space, statusTones } from '@/theme';
import { formatAway } from '../../../cards/away';
import { CheckBox } from '../selection/check-box';
import { type DaySettings, useDaySettings } from './day-context';
import { LANE_HEAD_WIDTH, TILE_HEIGHTS } from './density';
import type { Lane } from './lanes';

interface Activity {
  words: string;
  icon: IconName;
  color?: string;
}

/** What the person is doing now, or why they cannot work. */
function activitiesOf(lane: Lane, { date, today }: DaySettings): Activity[] {
  const { visit, awayUntil, due } = lane;
  if (!lane.technicianId) {
    const count = lane.stops.flatMap(({ tasks }) => tasks).length;
    return count > 0
      ? [{ icon: 'inbox', words: `${count} to assign`, color: statusTones.unassigned.text }]
      : [{ icon: 'done-all', words: 'Nothing to assign' }];
  }

  const activities: Activity[] = [];
  if (lane.isDisabled)
    activities.push({ icon: 'block', words: 'Account disabled', color: colors.danger });
  if (awayUntil) {
    const words = formatAway(awayUntil, dayjs(today).valueOf());
    activities.push({ icon: 'event-busy', words, color: colors.warning });
  }
  if (visit) {
    activities.push({
      icon: visit.status === 'en_route' ? 'directions-car' : 'build',
      words: joinParts(STATUS_LABELS[visit.status], visit.customer.name),
      color: statusTones[visit.status].text,
    });
  }
  if (activities.length > 0) return activities;

  if (due.length === 0) return [{ icon: 'event-available', words: 'Free' }];
  const left = inWorkOrder(due, { day: today, time: '00:00' });
  if (left.length === 0) return [{ icon: 'done-all', words: 'All done', color: colors.success }];
  if (date !== today) return [{ icon: 'event', words: counted(left.length, 'open task') }];
  const next = left.find(
    (task) => task.scheduledFor === today && task.scheduledTime,
  )?.scheduledTime;
  return [
    {
      icon: 'schedule',
      words: next ? `Free, next at ${formatTime(next)}` : `Free, ${left.length} to do`,
    },
  ];
}

export function LaneHead({ lane }: { lane: Lane }): ReactElement {
  const day = useDaySettings();
  const open = lane.due.filter(({ status }) => isOpen(status));
  const doneCount = lane.due.length - open.length;
  return (
    <View
      style={[
        styles.head,
        !day.isNarrow && { width: LANE_HEAD_WIDTH, minHeight: TILE_HEIGHTS[day.size] },
      ]}
    >
      <View style={styles.box}>
        {open.length > 0 && (
          <CheckBox
            tasks={open}
            label={
              lane.technicianId
                ? `Select the day of ${lane.name}`
                : 'Select the day’s unassigned tasks'
            }
          />
        )}
      </View>
      <View style={surfaces.grow}>
        <View style={styles.line}>
          <Text
            role="heading"
            aria-level={2}
            numberOfLines={1}
            style={[fonts.strong, surfaces.grow]}
          >
            {lane.name}
          </Text>
          {lane.technicianId && lane.due.length > 0 && (
            <Text style={fonts.caption}>{`${doneCount}/${lane.due.length}`}</Text>
          )}
        </View>
        {activitiesOf(lane, day).map(({ icon, words, color = colors.mutedOnFill }) => (
          <View key={icon} style={styles.activity}>
            <Icon name={icon} size={fonts.caption.lineHeight} color={color} />
            <Text
              numberOfLines={day.size === 'short' ? 1 : 2}
              style={[fonts.caption, surfaces.grow, { color }]}
            >
              {words}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touch,
    paddingRight: space.sm,
  },
  box: { width: sizes.touch },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  activity: { flexDirection: 'row', gap: space.xs },
});
