import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import {
  Text as SystemText,
  type StyleProp,
  StyleSheet,
  type TextProps,
  type TextStyle,
  useWindowDimensions,
} from 'react-native';
import { largeTextFactor } from '@/theme/text-size';

const Factor = createContext(1);

export interface LargeTextProps {
  isOn: boolean;
  children: ReactNode;
}

/** Enlarges the text inside it, on top of the system's own size. */
export function LargeText({ isOn, children }: LargeTextProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return <Factor value={isOn ? largeTextFactor(fontScale) : 1}>{children}</Factor>;
}

/** How many times its usual size the text is drawn, for a layout that must make room. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale * useContext(Factor);
}

export function useTextStyle(style: StyleProp<TextStyle>): StyleProp<TextStyle> {
  const factor = useContext(Factor);
  if (factor === 1) return style;
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  return [
    style,
    !!fontSize && { fontSize: fontSize * factor },
    !!lineHeight && { lineHeight: lineHeight * factor },
  ];
}

/** React Native's Text, following Large text. */
export function Text({ style, ...props }: TextProps): ReactElement {
  const enlarged = useTextStyle(style);
  return <SystemText {...props} style={props.allowFontScaling === false ? style : enlarged} />;
}
