import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { colors, fonts, radii, space } from '@/theme';
import { useIsDesk } from '../layout';
import { Touchable } from '../touchable';
import { CardList } from './card-list';

export const TABLE_ROW_HEIGHT = 48;

export interface Column<Item> {
  title: string;
  /** Text is cut to one line. */
  cell: (item: Item) => ReactNode;
  /** A fixed width. Without one, it has `share` parts of what is left. */
  width?: number;
  share?: number;
  isNumber?: boolean;
  /** The narrowest window that has room for this column. */
  from?: number;
}

function boxOf({ width, share = 1, isNumber }: Omit<Column<never>, 'cell'>): ViewStyle {
  return {
    ...(width ? { width } : { flex: share, minWidth: 0 }),
    alignItems: isNumber ? 'flex-end' : 'flex-start',
  };
}

/** A cell's text, with a smaller line under it if there is more to say. */
export function Cell({
  children,
  detail,
  isStrong,
}: {
  children: ReactNode;
  detail?: ReactNode;
  isStrong?: boolean;
}): ReactElement {
  return (
    <>
      <Text numberOfLines={1} style={isStrong ? styles.strong : styles.text}>
        {children}
      </Text>
      {!!detail && (
        <Text numberOfLines={1} style={styles.detail}>
          {detail}
        </Text>
      )}
    </>
  );
}

export function Cells<Item>({
  columns,
  item,
}: {
  columns: readonly Column<Item>[];
  item: Item;
}): ReactNode {
  return columns.map((column, index) => {
    const content = column.cell(item);
    return (
      <View key={column.title} style={boxOf(column)}>
        {typeof content === 'object' ? content : <Cell isStrong={index === 0}>{content}</Cell>}
      </View>
    );
  });
}

export function TableHead<Item>({
  columns,
  children,
}: {
  columns: readonly Column<Item>[];
  /** A control before the first column. */
  children?: ReactNode;
}): ReactElement {
  return (
    <View style={styles.head}>
      {children}
      <View style={[tableStyles.cells, !children && styles.padded]}>
        {columns.map((column) => (
          <View key={column.title} style={boxOf(column)}>
            <Text numberOfLines={1} style={styles.heading}>
              {column.title}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

type Props<Item> = Omit<ComponentProps<typeof CardList<Item>>, 'renderItem'> & {
  columns: readonly Column<Item>[];
  /** Draws an item on a phone, which has no room for columns. */
  renderCard: (item: Item) => ReactElement;
  onOpen: (item: Item) => void;
  /** The key of the row that is open in the pane. */
  selectedKey?: string;
  testIdOf?: (item: Item) => string;
};

/** Like things: rows under a head that stays in sight at a desk, and cards on a phone. */
export function Table<Item>({
  columns: allColumns,
  renderCard,
  onOpen,
  selectedKey,
  testIdOf,
  ...list
}: Props<Item>): ReactElement {
  const { width } = useWindowDimensions();
  if (!useIsDesk()) return <CardList {...list} renderItem={renderCard} />;

  const columns = allColumns.filter(({ from = 0 }) => width >= from);
  return (
    <CardList
      {...list}
      gap={0}
      rowHeight={TABLE_ROW_HEIGHT}
      stickyHead={list.items?.length ? <TableHead columns={columns} /> : null}
      renderItem={(item) => {
        const isSelected = list.keyOf(item) === selectedKey;
        return (
          <View
            testID={testIdOf?.(item)}
            style={[tableStyles.row, isSelected && tableStyles.marked]}
          >
            <Touchable
              aria-current={isSelected}
              onPress={() => onOpen(item)}
              style={[tableStyles.cells, styles.padded]}
            >
              <Cells columns={columns} item={item} />
            </Touchable>
          </View>
        );
      }}
    />
  );
}

export const tableStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    minHeight: TABLE_ROW_HEIGHT,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  marked: { backgroundColor: colors.primaryTint },
  cells: {
    flex: 1,
    minWidth: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingRight: space.lg,
    outlineOffset: -2,
  },
});

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    minHeight: 36,
    borderWidth: 1,
    borderColor: colors.border,
    borderTopLeftRadius: radii.small,
    borderTopRightRadius: radii.small,
    backgroundColor: colors.fill,
  },
  padded: { paddingLeft: space.lg },
  heading: { ...fonts.caption, fontWeight: '600' },
  text: { ...fonts.cell, maxWidth: '100%' },
  strong: { ...fonts.cell, maxWidth: '100%', fontWeight: '600', color: colors.ink },
  detail: { ...fonts.caption, maxWidth: '100%' },
});
