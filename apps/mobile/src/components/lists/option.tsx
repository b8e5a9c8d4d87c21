import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../icon';
import { surfaces } from '../layout';
import { colors, fonts, radii, space } from '@/theme';
import { Text } from '../text';
import { Touchable } from '../touchable';

interface Props {
  title: string;
  onPress: () => void;
  detail?: string | null;
  /** Replaces the title and detail as the control's name. */
  label?: string;
  icon?: IconName;
  isSelected?: boolean;
  isBusy?: boolean;
  disabled?: boolean;
  children?: ReactNode;
}

/** One choice in a picker, or the picked value that opens one. */
export function Option({
  title,
  onPress,
  detail,
  label,
  icon,
  isSelected,
  isBusy,
  disabled,
  children,
}: Props): ReactElement {
  const mark = isSelected ? 'check' : icon;
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      isSelected={isSelected}
      disabled={disabled}
      style={[styles.option, isSelected && styles.selected]}
    >
      <View style={[surfaces.grow, styles.text]}>
        <Text style={fonts.strong}>{title}</Text>
        {detail ? (
          <Text numberOfLines={2} style={[fonts.detail, styles.detail]}>
            {detail}
          </Text>
        ) : null}
        {children}
      </View>
      {isBusy ? (
        <ActivityIndicator aria-hidden />
      ) : (
        mark && <Icon name={mark} color={colors.primary} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  text: { gap: 2 },
  detail: { color: colors.mutedOnFill },
});
