import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormScroll } from '@/platform/form-scroll';
import { surfaces } from './layout';
import { colors, space, widths } from './theme';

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

/** Two parts side by side where the page is wide enough, else one above the other. */
export function Columns({ children }: { children: [ReactNode, ReactNode] }): ReactElement {
  return (
    <View style={styles.columns}>
      <View style={styles.half}>{children[0]}</View>
      <View style={styles.half}>{children[1]}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: space.lg },
  content: { gap: space.lg, paddingTop: space.lg, paddingBottom: space.xxl },
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: space.lg },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 330, minWidth: 0, gap: space.lg },
  footer: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.border },
  actions: { gap: space.sm, paddingVertical: space.md },
});
