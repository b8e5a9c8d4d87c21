import { useRef, useState, type ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { space } from '@/theme';

export interface FormScrollProps {
  contentContainerStyle?: StyleProp<ViewStyle>;
  footer?: ReactNode;
  children: ReactNode;
}

export function FormScroll({
  contentContainerStyle,
  footer,
  children,
}: FormScrollProps): ReactNode {
  const frame = useRef<View>(null);
  const windowHeight = useWindowDimensions().height;
  const [footerHeight, setFooterHeight] = useState(0);
  // The keyboard covers a tab bar first, so the footer rises by that much less.
  const [spaceBelow, setSpaceBelow] = useState(0);
  const measure = (): void =>
    frame.current?.measureInWindow((_x, y, _width, height) =>
      setSpaceBelow(Math.max(0, windowHeight - y - height)),
    );

  return (
    <View ref={frame} style={styles.fill} onLayout={measure}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + space.xxl}
        contentContainerStyle={contentContainerStyle}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: spaceBelow }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
