import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './icon';
import { colors, fonts, radii, shadows, sizes, space } from '@/theme';
import { Text } from './text';
import { Touchable } from './touchable';

const LOOKS = {
  primary: { fill: colors.primary, text: colors.onDark },
  success: { fill: colors.success, text: colors.onDark },
  danger: { fill: colors.dangerTint, text: colors.danger },
  tinted: { fill: colors.primaryTint, text: colors.primary },
  quiet: { fill: colors.fill, text: colors.text },
  onBanner: { fill: colors.card, text: colors.primary },
  onDark: { fill: 'transparent', text: colors.darkBrand },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  isSmall?: boolean;
  isBusy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  look = 'primary',
  icon,
  isSmall,
  isBusy,
  disabled,
  style,
}: ButtonProps): ReactElement {
  const { fill, text } = LOOKS[look];
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, isSmall && styles.small, { backgroundColor: fill }, style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={text} />
      ) : (
        icon && <Icon name={icon} color={text} />
      )}
      <Text style={[styles.label, isSmall && styles.smallLabel, { color: text }]}>{label}</Text>
    </Touchable>
  );
}

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  color?: string;
  isRepeatable?: boolean;
}

export function IconButton({ label, icon, color, ...press }: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} {...press} style={styles.centred}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

export function AddButton({
  label,
  onPress,
}: Pick<ButtonProps, 'label' | 'onPress'>): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.centred, styles.floating]}>
      <Icon name="add" size={28} color={colors.onDark} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.button,
    maxWidth: '100%',
  },
  small: { minHeight: sizes.touch, borderRadius: radii.card, gap: space.xs },
  label: { ...fonts.button, flexShrink: 1, textAlign: 'center' },
  smallLabel: { fontSize: fonts.body.fontSize, fontWeight: '600' },
  centred: { alignItems: 'center', justifyContent: 'center' },
  floating: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
});
