import type { GestureResponderEvent } from 'react-native';
import { DOUBLE_TAP } from '@/theme';

let last = { x: NaN, y: NaN, at: -Infinity };

/** Notes a press, and says whether it is the second half of a double tap. */
export function isSecondTap(event: GestureResponderEvent | undefined): boolean {
  const { pageX: x = NaN, pageY: y = NaN, timestamp: at = NaN } = event?.nativeEvent ?? {};
  if (at - last.at < DOUBLE_TAP.ms && Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP.radius)
    return true;
  last = { x, y, at };
  return false;
}
