import type { WorkTask } from '@dispatch/client';
import { isOnVisit, VISIT_REMINDER_MS, STATUS_LABELS, visitStartIn } from '@dispatch/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { formatDuration, joinParts } from '@/components/format';
import { Icon } from '@/components/icon';
import { surfaces } from '@/components/layout';
import { colors, fonts, space } from '@/theme';
import { Touchable } from '@/components/touchable';
import { showTask } from '@/navigation/routes';
import { useNow } from '@/queries/session';
import { sharingOf } from './sharing';
import { useLocation, useWork } from '../use-technician';

/** A reminder, once a visit has been open for so long that it was probably forgotten. */
export function longVisitReminder({ status, events }: WorkTask, nowMs: number): string | null {
  const start = visitStartIn(events);
  const openFor = start && isOnVisit(status) ? nowMs - Date.parse(start.at) : 0;
  return openFor >= VISIT_REMINDER_MS
    ? `This visit has been open for ${formatDuration(openFor)}`
    : null;
}

/** Leads back to the current visit from every tab, and says whether the phone is sharing. */
export function VisitBar({ selectedId }: { selectedId?: string }): ReactElement | null {
  const navigation = useNavigation();
  const visit = useWork((state) => state.visit);
  const isNear = useLocation((view) => view.arrivalPromptTaskId !== null);
  const sharing = useLocation(sharingOf);
  const now = useNow();
  if (!visit || visit.id === selectedId) return null;

  return (
    <Touchable
      testID="visit-bar"
      onPress={() => navigation.dispatch(showTask(visit.id))}
      style={styles.bar}
    >
      <Icon name={sharing.icon} color={colors.onDark} />
      <View style={surfaces.grow}>
        <Text numberOfLines={1} style={[fonts.strong, styles.text]}>
          {`${STATUS_LABELS[visit.status]}: ${visit.title}`}
        </Text>
        <Text style={[fonts.detail, styles.text]}>
          {joinParts(isNear && 'Arrived?', longVisitReminder(visit, now), sharing.label)}
        </Text>
      </View>
      <Icon name="chevron-right" size={24} color={colors.onDark} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: colors.primary,
  },
  text: { color: colors.onDark },
});
