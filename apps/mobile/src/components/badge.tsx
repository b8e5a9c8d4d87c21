import type { Status } from '@dispatch/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { colors, fonts, radii, space, statusTones, type Tone } from '@/theme';
import { statusLabel } from './labels';
import { Text } from './text';

interface Props {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export const Badge = memo(function Badge({ label, tone, icon }: Props): ReactElement {
  return (
    <View style={[styles.pill, { backgroundColor: tone.tint }]}>
      {icon ? (
        <Icon name={icon} size={14} color={tone.text} />
      ) : (
        <View style={[styles.dot, { backgroundColor: tone.solid }]} />
      )}
      <Text style={[styles.label, { color: tone.text }]}>{label}</Text>
    </View>
  );
});

export function StatusBadge({ status }: { status: Status }): ReactElement {
  return <Badge label={statusLabel(status)} tone={statusTones[status]} />;
}

/** A number over the corner of an icon. */
export function CornerCount({ count }: { count: number }): ReactElement | null {
  if (count === 0) return null;
  return (
    <View style={styles.corner}>
      <Text allowFontScaling={false} style={styles.count}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radii.sheet,
  },
  corner: {
    position: 'absolute',
    top: -4,
    right: -10,
    minWidth: 18,
    paddingHorizontal: space.xs,
    borderRadius: radii.round,
    backgroundColor: colors.danger,
  },
  count: { ...fonts.fixed, lineHeight: 18, color: colors.onDark, textAlign: 'center' },
  dot: { width: 6, height: 6, borderRadius: radii.round },
  label: { ...fonts.badge, flexShrink: 1 },
});
