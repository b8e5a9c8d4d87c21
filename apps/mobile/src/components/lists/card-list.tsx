import { t } from '@lingui/core/macro';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Loadable, NextPage } from '@/queries/use-paged';
import { colors, sizes, space } from '@/theme';
import { Banner } from '../banner';
import { EmptyState, type EmptyStateProps } from '../empty-state';
import { surfaces } from '../layout';
import { NotLoaded, OutOfDateBanner } from '../load-state';
import { FixedBanners } from '../page';
import { VirtualList, type VirtualListProps } from './virtual-list';

const CARD_HEIGHT = 120;
const NO_ITEMS = [] as const;

interface Props<Item> extends Pick<
  VirtualListProps<Item>,
  | 'keyOf'
  | 'typeOf'
  | 'renderItem'
  | 'footer'
  | 'stickyHead'
  | 'onEndReached'
  | 'gap'
  | 'topKey'
  | 'contentStyle'
> {
  /** Undefined until there is something to show. */
  items: readonly Item[] | undefined;
  query: Loadable & { nextPage?: NextPage };
  empty: EmptyStateProps;
  /** Banners that stay in sight above the list. Left out, it is "Not up to date". */
  pinned?: ReactNode;
  /** Scrolls away with the rows. */
  header?: ReactNode;
  rowHeight?: number;
}

/** What follows the last row while more rows are on their way, or have failed to come. */
export function NextPageState({ page }: { page: NextPage | undefined }): ReactElement | null {
  if (!page) return null;
  if (!page.error) {
    return (
      <ActivityIndicator aria-label={t`Loading more`} color={colors.muted} style={styles.more} />
    );
  }
  return (
    <View style={styles.more}>
      <Banner
        icon="cloud-off"
        title={t`Could not load the rest`}
        lines={[page.error.message]}
        actions={[{ label: t`Retry`, onPress: page.retry, isBusy: page.isLoading }]}
      />
    </View>
  );
}

/** A list of cards with pull-to-refresh and its loading, empty and error states. */
export function CardList<Item>({
  items,
  query,
  empty,
  pinned = items && query.error && <OutOfDateBanner query={query} />,
  header,
  footer,
  rowHeight = CARD_HEIGHT,
  gap = space.md,
  contentStyle,
  ...rows
}: Props<Item>): ReactElement {
  return (
    <View style={surfaces.page}>
      {pinned ? <FixedBanners>{pinned}</FixedBanners> : null}
      <VirtualList
        {...rows}
        items={items ?? NO_ITEMS}
        rowHeight={rowHeight}
        gap={gap}
        header={header === null ? null : <View style={styles.header}>{header}</View>}
        footer={
          <>
            {!items && <NotLoaded query={query} />}
            {items?.length === 0 && <EmptyState {...empty} />}
            <NextPageState page={query.nextPage} />
            {footer}
          </>
        }
        contentStyle={[styles.content, contentStyle]}
        onRefresh={query.refetch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: sizes.floatingButton + space.xl },
  header: { gap: space.sm, paddingTop: space.sm, paddingBottom: space.sm },
  more: { paddingVertical: space.md },
});
