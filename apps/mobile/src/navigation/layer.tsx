import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, type StyleProp, View, type ViewStyle } from 'react-native';
import { surfaces } from '@/components/layout';

/**
 * In a browser, the stock navigators either leave a covered screen within the keyboard's reach, or
 * collapse it, whereupon a list loses its place and draws all its rows. So screens are presented
 * as see-through there, and each hides itself while keeping its layout.
 */
export const LAYER_PRESENTATION = Platform.OS === 'web' ? 'transparentModal' : 'card';
const COVERED = Platform.OS === 'web' && ({ visibility: 'hidden' } as ViewStyle);

export function Layer({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const isFocused = useIsFocused();
  return <View style={[surfaces.page, style, !isFocused && COVERED]}>{children}</View>;
}
