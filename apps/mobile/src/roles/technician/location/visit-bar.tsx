import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinParts } from '@/components/format';
import { Icon } from '@/components/icon';
import { statusLabel } from '@/components/labels';
import { surfaces } from '@/components/layout';
import { Text } from '@/components/text';
import { colors, fonts, space } from '@/theme';
import { Touchable } from '@/components/touchable';
import { showTask } from '@/navigation/routes';
import { useWork } from '../use-technician';
import { useSharing } from './sharing';
import { askQuestion, useLongVisitReminder, useQuestion } from './visit-status';

/** Leads back to the current visit from every tab, and says whether the phone is sharing. */
export function VisitBar({ selectedId }: { selectedId?: string }): ReactElement | null {
  const navigation = useNavigation();
  const visit = useWork((state) => state.visit);
  const question = useQuestion();
  const reminder = useLongVisitReminder();
  const sharing = useSharing();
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
          {`${statusLabel(visit.status)}: ${visit.customer.name}`}
        </Text>
        <Text numberOfLines={2} style={[fonts.detail, styles.text]}>
          {joinParts(question && askQuestion(question), reminder, sharing.label)}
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
