import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FormScroll } from './form-scroll';
import { surfaces } from './layout';
import { colors, space, widths } from '@/theme';

interface Props {
  children: ReactNode;
  /** Stays at the bottom, in thumb's reach. */
  footer?: ReactNode;
  isWide?: boolean;
}

/** A scrolling screen in one centred column. */
export function Page({ children, footer, isWide }: Props): ReactElement {
  const column = [styles.column, { maxWidth: isWide ? widths.page : widths.form }];
  return (
    <View style={surfaces.page}>
      <FormScroll
        contentContainerStyle={[column, styles.content]}
        footer={
          footer ? (
            <View style={styles.footer}>
              <View style={[column, styles.actions]}>{footer}</View>
            </View>
          ) : undefined
        }
      >
        {children}
      </FormScroll>
    </View>
  );
}

/** `aside` has a column of its own on a wide screen, and otherwise follows `top`. */
export function Columns({
  top,
  aside,
  bottom,
}: Record<'top' | 'aside' | 'bottom', ReactNode>): ReactElement {
  const isWide = useWindowDimensions().width >= widths.twoColumns;
  return (
    <View style={styles.columns}>
      <View style={styles.half}>
        {top}
        {!isWide && aside}
        {bottom}
      </View>
      {isWide && <View style={styles.half}>{aside}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: space.lg },
  content: { gap: space.lg, paddingTop: space.lg, paddingBottom: space.xxl },
  columns: { flexDirection: 'row', gap: space.lg },
  half: { flex: 1, minWidth: 0, gap: space.lg },
  footer: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.border },
  actions: { gap: space.sm, paddingVertical: space.md },
});
