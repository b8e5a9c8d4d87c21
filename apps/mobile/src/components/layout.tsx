import type { ReactElement, ReactNode } from 'react';
import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { i18n } from '@/i18n';
import { colors, fonts, radii, shadows, space, widths } from '@/theme';
import { Text, useTextScale } from './text';

export function useIsDesk(): boolean {
  return useWindowDimensions().width >= widths.desk;
}

/** From this size on, what usually shares a line needs one each. */
export function useIsTextLarge(): boolean {
  return useTextScale() >= 1.5;
}

interface BoxProps {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Side by side, and onto the next line when the screen is narrow or the text is large. */
export function Row({ children, style }: BoxProps): ReactElement {
  return <View style={[styles.row, style]}>{children}</View>;
}

export function Card({ children, style }: BoxProps): ReactElement {
  return <View style={[surfaces.card, styles.padded, style]}>{children}</View>;
}

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <Text
      role="heading"
      aria-level={2}
      style={[fonts.section, i18n.locale === 'en' && fonts.capitals]}
    >
      {children}
    </Text>
  );
}

export function Section({ title, children }: BoxProps & { title: string }): ReactElement {
  return (
    <View style={styles.section}>
      <SectionLabel>{title}</SectionLabel>
      {children}
    </View>
  );
}

export const surfaces = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  card: { backgroundColor: colors.card, borderRadius: radii.card, boxShadow: shadows.card },
  insetMap: { height: 340, borderRadius: radii.card, overflow: 'hidden' },
  grow: { flex: 1, minWidth: 0 },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  padded: { padding: space.lg, gap: space.md },
  section: { gap: space.sm },
});
