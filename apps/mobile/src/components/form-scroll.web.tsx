import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { FormScrollProps } from './form-scroll';

/** The browser itself keeps the focused field in view. */
export function FormScroll({
  contentContainerStyle,
  footer,
  children,
}: FormScrollProps): ReactNode {
  return (
    <View style={styles.fill}>
      <ScrollView contentContainerStyle={contentContainerStyle}>{children}</ScrollView>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
