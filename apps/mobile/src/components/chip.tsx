import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { colors, fonts, radii, space } from '@/theme';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  count?: number;
  icon?: IconName;
  /** Leaves room for a field on the same line. */
  isNarrow?: boolean;
}

export function Chip({ label, isSelected, onPress, count, icon, isNarrow }: Props): ReactElement {
  const color = isSelected ? colors.primary : colors.text;
  return (
    <Touchable
      aria-label={label}
      isSelected={isSelected}
      onPress={onPress}
      style={[styles.target, isNarrow && styles.narrow]}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text numberOfLines={1} style={[styles.label, { color }]}>
          {label}
        </Text>
        {count !== undefined && <Text style={[styles.count, { color }]}>{count}</Text>}
      </View>
    </Touchable>
  );
}

/** Wraps, or with `scrolls` keeps to one line that scrolls sideways. */
export function Chips({
  children,
  scrolls,
}: {
  children: ReactNode;
  scrolls?: boolean;
}): ReactElement {
  if (!scrolls) return <View style={[styles.chips, styles.wrapping]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.line}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: 260, borderRadius: radii.sheet },
  narrow: { maxWidth: 150 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: 9,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.fill,
  },
  selected: { backgroundColor: colors.primaryTint, borderColor: colors.primary },
  label: { ...fonts.label, flexShrink: 1 },
  count: { ...fonts.label, fontWeight: '400' },
  chips: { flexDirection: 'row', columnGap: 6 },
  wrapping: { flexWrap: 'wrap' },
  line: { flexGrow: 0, flexShrink: 0 },
});
