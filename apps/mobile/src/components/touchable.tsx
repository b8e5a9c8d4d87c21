import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { sizes } from '@/theme';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  isSelected?: boolean;
}

/** The base of every control: thumb-sized, announced as a button, and visibly pressed. */
export function Touchable({ style, isSelected, ...props }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      // Browsers read the first, and phones the second.
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, minWidth: sizes.touch },
  pressed: { opacity: 0.7 },
});
