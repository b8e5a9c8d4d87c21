import { useVirtualizer } from '@tanstack/react-virtual';
import {
  memo,
  type ReactElement,
  startTransition,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';
import type { VirtualListProps } from './virtual-list';

// FlashList reuses its cells out of order, and Tab follows the order of the page's elements.

/** The browser scrolls ahead of the script, and the keyboard needs the next row to be there. */
const BEYOND_VIEW = { height: 480, rows: 2 };
const ROWS_BEFORE_END = 25;
/** Rows are drawn in the same frame only during a scroll, so a slow frame must not end it. */
const SCROLL_END_MS = 500;

const SCROLLER = { flex: 1, minHeight: 0, overflow: 'hidden auto', contain: 'strict' } as const;

const STICKY = { position: 'sticky', top: 0, zIndex: 1 } as const;

type RowProps<Item> = Pick<VirtualListProps<Item>, 'renderItem'> & { item: Item };

const Row = memo(function Row<Item>({ item, renderItem }: RowProps<Item>): ReactElement {
  return renderItem(item);
}) as <Item>(props: RowProps<Item>) => ReactElement;

export function VirtualList<Item>({
  items,
  keyOf,
  renderItem,
  rowHeight,
  gap = 0,
  header,
  stickyHead,
  footer,
  contentStyle,
  topKey,
  onEndReached,
}: VirtualListProps<Item>): ReactElement {
  const scroller = useRef<HTMLDivElement>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  // The rows in view are painted first, and those beyond it in the next frame.
  const hasItems = items.length > 0;
  const [isPainted, setIsPainted] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setIsPainted(hasItems)));
    return () => cancelAnimationFrame(frame);
  }, [hasItems]);

  // eslint-disable-next-line react-hooks/incompatible-library -- Nothing memoises what it returns.
  const list = useVirtualizer({
    count: items.length,
    getScrollElement: () => scroller.current,
    getItemKey: useCallback(
      // A row that is still drawn can be measured after the list has shrunk.
      (index: number) => (index < items.length ? keyOf(items[index] as Item) : index),
      [items, keyOf],
    ),
    estimateSize: () => rowHeight + gap,
    overscan: isPainted
      ? Math.max(BEYOND_VIEW.rows, Math.round(BEYOND_VIEW.height / rowHeight))
      : 0,
    scrollMargin: headerHeight,
    isScrollingResetDelay: SCROLL_END_MS,
  });
  const rows = list.getVirtualItems();

  useEffect(() => list.scrollToOffset(0), [list, topKey]);

  const isNearEnd = (rows.at(-1)?.index ?? -Infinity) >= items.length - ROWS_BEFORE_END;
  useEffect(() => {
    if (isNearEnd) onEndReached?.();
  }, [isNearEnd, items, onEndReached]);

  return (
    <div ref={scroller} style={SCROLLER}>
      <View style={contentStyle}>
        <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
          {header}
        </View>
        {stickyHead && <div style={STICKY}>{stickyHead}</div>}
        <div style={{ position: 'relative', height: list.getTotalSize() }}>
          {rows.map(({ key, index, start }) => (
            <div
              key={key}
              ref={list.measureElement}
              data-index={index}
              style={{
                position: 'absolute',
                contain: 'layout style',
                top: start - headerHeight,
                width: '100%',
                paddingBottom: gap,
              }}
            >
              <Row item={items[index] as Item} renderItem={renderItem} />
            </div>
          ))}
        </div>
        {footer}
      </View>
    </div>
  );
}
