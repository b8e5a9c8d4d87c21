import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, type EmptyStateProps } from '../empty-state';
import { surfaces } from '../layout';
import { NotLoaded } from '../load-state';
import { sizes, space } from '@/theme';
import { ListCell } from './list-cell';
import type { Loadable } from '@/queries/use-paged';

interface Props<Item> {
  /** Undefined until there is something to show. */
  items: readonly Item[] | undefined;
  query: Loadable;
  keyOf: (item: Item) => string;
  typeOf?: (item: Item) => string;
  /** While it keeps its identity, only the rows that changed are redrawn. */
  renderItem: (item: Item) => ReactElement;
  empty: EmptyStateProps;
  header?: ReactNode;
  footer?: ReactElement | null;
  onEndReached?: () => void;
}

/** A list of cards with pull-to-refresh and its loading, empty and error states. */
export function CardList<Item>({
  items,
  query,
  keyOf,
  typeOf,
  renderItem,
  empty,
  header,
  footer,
  onEndReached,
}: Props<Item>): ReactElement {
  const [isPulled, setIsPulled] = useState(false);

  const renderRow = useCallback(
    ({ item }: { item: Item }) => <View style={styles.item}>{renderItem(item)}</View>,
    [renderItem],
  );

  async function refresh(): Promise<void> {
    setIsPulled(true);
    await query.refetch();
    setIsPulled(false);
  }

  return (
    <View style={surfaces.page}>
      <FlashList
        data={items}
        keyExtractor={keyOf}
        getItemType={typeOf}
        CellRendererComponent={ListCell}
        renderItem={renderRow}
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        ListEmptyComponent={items ? <EmptyState {...empty} /> : <NotLoaded query={query} />}
        ListFooterComponent={footer}
        contentContainerStyle={styles.content}
        refreshing={isPulled}
        onRefresh={refresh}
        onEndReached={onEndReached}
        onEndReachedThreshold={2}
        keyboardShouldPersistTaps="handled"
        // Left on, a new first row would arrive above the top edge, out of sight.
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: sizes.floatingButton + space.xl },
  header: { gap: space.sm, paddingTop: space.md, paddingBottom: space.sm },
  item: { paddingBottom: space.md },
});
