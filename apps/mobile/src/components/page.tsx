import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { FormScroll } from './form-scroll';
import { surfaces } from './layout';
import { colors, space, widths } from '@/theme';

interface Props {
  children: ReactNode;
  /** Stay in sight at the top while the rest scrolls. */
  banners?: ReactNode;
  /** Stays at the bottom, in thumb's reach. */
  footer?: ReactNode;
  isWide?: boolean;
  /** Runs when Enter is pressed in a one-line field in a browser. */
  onEnter?: () => void;
}

const EnterContext = createContext<Props['onEnter']>(undefined);

/** The page's `onEnter`. A phone's return key only closes the keyboard, so it gets none. */
export function useOnEnter(): Props['onEnter'] {
  const onEnter = useContext(EnterContext);
  return Platform.OS === 'web' ? onEnter : undefined;
}

/** Takes no room while its children draw nothing, and scrolls when they would fill the screen. */
export function FixedBanners({
  children,
  maxWidth,
}: {
  children: ReactNode;
  maxWidth?: number;
}): ReactElement {
  return (
    <ScrollView
      style={styles.banners}
      contentContainerStyle={[styles.column, styles.bannerList, { maxWidth }]}
      keyboardShouldPersistTaps="handled"
    >
      {/* The gap after this is the top padding, which so exists only above a banner. */}
      <View />
      {children}
    </ScrollView>
  );
}

/** A scrolling screen in one centred column. */
export function Page({ children, banners, footer, isWide, onEnter }: Props): ReactElement {
  const maxWidth = isWide ? widths.page : widths.form;
  const column = [styles.column, { maxWidth }];
  return (
    <View style={surfaces.page}>
      {banners ? <FixedBanners maxWidth={maxWidth}>{banners}</FixedBanners> : null}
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
        <EnterContext value={onEnter}>{children}</EnterContext>
      </FormScroll>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: space.lg },
  banners: { flexGrow: 0, flexShrink: 0, maxHeight: '45%' },
  bannerList: { gap: space.sm },
  content: { gap: space.lg, paddingTop: space.lg, paddingBottom: space.xxl },
  footer: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.border },
  actions: { gap: space.sm, paddingVertical: space.md },
});
