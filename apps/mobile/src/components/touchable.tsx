import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { sizes } from '@/theme';
import { isSecondTap } from './double-tap';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  isSelected?: boolean;
  /** For a control that stays put and is meant to be tapped in quick succession. */
  isRepeatable?: boolean;
}

/**
 * The base of every control: thumb-sized, announced as a button, and visibly pressed. A tap often
 * puts another control under the finger, so the second half of a double tap is ignored.
 */
export function Touchable({
  style,
  isSelected,
  isRepeatable,
  onPress,
  ...props
}: Props): ReactElement {
  return (
    <Pressable
      role="button"
      // Browsers read the first, and phones the second.
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      onPress={(event) => {
        if (isRepeatable || !isSecondTap(event)) onPress?.(event);
      }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, minWidth: sizes.touch },
  pressed: { opacity: 0.7 },
});
