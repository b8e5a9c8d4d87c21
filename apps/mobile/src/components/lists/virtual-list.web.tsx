import { type VirtualItem, useVirtualizer } from '@tanstack/react-virtual';
import {
  memo,
  type ReactElement,
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';
import type { VirtualListProps } from './virtual-list';

// FlashList reuses its cells out of order, and Tab follows the order of the page's elements.

/** Enough that the next row is there when the keyboard moves on to it. */
const BEYOND_VIEW = { height: 200, rows: 2 };
const ROWS_BEFORE_END = 25;
/** Longer than a slow frame or the wait for the next page, which are no end of a scroll. */
const SCROLL_END_MS = 500;
const NEW_ROWS_PER_FRAME = 4;

const SCROLLER = { flex: 1, minHeight: 0, overflow: 'hidden auto', contain: 'strict' } as const;

type RowProps<Item> = Pick<VirtualListProps<Item>, 'renderItem'> & { item: Item };

const Row = memo(function Row<Item>({ item, renderItem }: RowProps<Item>): ReactElement {
  return renderItem(item);
}) as <Item>(props: RowProps<Item>) => ReactElement;

/** A screenful of new rows in one frame would stop a slow computer's page from answering. */
function useFewAtATime(rows: VirtualItem[], isScrolling: boolean): VirtualItem[] {
  const [keys, setKeys] = useState<ReadonlySet<VirtualItem['key']>>(new Set());
  const missing = rows.filter(({ key }) => !keys.has(key));
  const waiting = isScrolling ? missing.slice(NEW_ROWS_PER_FRAME) : [];
  const drawn = rows.filter((row) => !waiting.includes(row));
  useEffect(() => {
    if (missing.length === 0) return;
    const frame = requestAnimationFrame(() => setKeys(new Set(drawn.map(({ key }) => key))));
    return () => cancelAnimationFrame(frame);
  });
  return drawn;
}

export function VirtualList<Item>({
  items,
  keyOf,
  renderItem,
  rowHeight,
  gap = 0,
  header,
  footer,
  contentStyle,
  currentKey,
  topKey,
  onEndReached,
}: VirtualListProps<Item>): ReactElement {
  const scroller = useRef<HTMLDivElement>(null);
  const [headerHeight, setHeaderHeight] = useState(0);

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
    overscan: Math.max(BEYOND_VIEW.rows, Math.round(BEYOND_VIEW.height / rowHeight)),
    scrollMargin: headerHeight,
    useFlushSync: false,
    isScrollingResetDelay: SCROLL_END_MS,
  });
  const rows = list.getVirtualItems();
  const drawnRows = useFewAtATime(rows, list.isScrolling);

  useEffect(() => list.scrollToOffset(0), [list, topKey]);

  const showCurrent = useEffectEvent(() => {
    const index = currentKey ? items.findIndex((item) => keyOf(item) === currentKey) : -1;
    if (index >= 0) list.scrollToIndex(index, { align: 'center' });
  });
  useEffect(() => showCurrent(), [rowHeight]);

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
        <div style={{ position: 'relative', height: list.getTotalSize() }}>
          {drawnRows.map(({ key, index, start }) => (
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
