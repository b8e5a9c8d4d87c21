import { type ComponentProps, type ReactElement, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/** A browser reports a row's size late, and FlashList throws if that row has left meanwhile. */
export function ListCell({ onLayout, ...props }: ComponentProps<typeof View>): ReactElement {
  const report = useRef(onLayout);

  useLayoutEffect(() => {
    report.current = onLayout;
    return () => {
      report.current = undefined;
    };
  }, [onLayout]);

  return <View {...props} onLayout={(event) => report.current?.(event)} />;
}
