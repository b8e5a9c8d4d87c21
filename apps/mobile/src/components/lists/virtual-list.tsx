import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

export interface VirtualListProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  typeOf?: (item: Item) => string;
  /** While it keeps its identity, only the rows that changed are redrawn. */
  renderItem: (item: Item) => ReactElement;
  /** About how high a row is, before it has been drawn. */
  rowHeight: number;
  /** The space below each row. */
  gap?: number;
  header?: ReactElement | null;
  /** Follows the header. In a browser it stays in sight. */
  stickyHead?: ReactElement | null;
  footer?: ReactElement | null;
  contentStyle?: StyleProp<ViewStyle>;
  /** When this changes, the list returns to its top. */
  topKey?: string;
  onRefresh: () => unknown;
  /** Called some screens before the end. */
  onEndReached?: () => void;
}

/** A scrolling list that draws only the rows near the view. */
export function VirtualList<Item>({
  items,
  keyOf,
  typeOf,
  renderItem,
  gap,
  header,
  stickyHead,
  footer,
  contentStyle,
  topKey,
  onRefresh,
  onEndReached,
}: VirtualListProps<Item>): ReactElement {
  const [isPulled, setIsPulled] = useState(false);
  const list = useRef<FlashListRef<Item>>(null);

  useEffect(() => list.current?.scrollToTop(), [topKey]);

  const renderRow = useCallback(
    ({ item }: { item: Item }) => <View style={{ paddingBottom: gap }}>{renderItem(item)}</View>,
    [renderItem, gap],
  );

  async function refresh(): Promise<void> {
    setIsPulled(true);
    await onRefresh();
    setIsPulled(false);
  }

  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={renderRow}
      ListHeaderComponent={
        <>
          {header}
          {stickyHead}
        </>
      }
      ListFooterComponent={footer}
      contentContainerStyle={contentStyle}
      refreshing={isPulled}
      onRefresh={refresh}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      keyboardShouldPersistTaps="handled"
      // Left on, a new first row would arrive above the top edge, out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
