import { useCallback, useRef, useState, type ReactNode, type RefObject } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { space } from '@/theme';
import { ScrollTo } from './scroll-to';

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

  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<View>(null) as RefObject<View>;
  const scrollTo = useCallback((field: View) => {
    field.measureLayout(content.current, (_x, y) =>
      scroller.current?.scrollTo({ y: Math.max(0, y - space.lg) }),
    );
  }, []);

  return (
    <View ref={frame} style={styles.fill} onLayout={measure}>
      <KeyboardAwareScrollView
        ref={scroller}
        innerViewRef={content}
        bottomOffset={footerHeight + space.xxl}
        contentContainerStyle={contentContainerStyle}
        keyboardShouldPersistTaps="handled"
      >
        <ScrollTo value={scrollTo}>{children}</ScrollTo>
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
