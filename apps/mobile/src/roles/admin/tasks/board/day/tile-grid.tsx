import { isOpen } from '@dispatch/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { joinParts } from '@/components/format';
import { Row } from '@/components/layout';
import { useShown } from '@/components/lists/use-shown';
import { fonts, sizes, space } from '@/theme';
import { TimeControl } from '../../../assign/time-control';
import { TILE_GAP } from './clock';
import { useDaySettings } from './day-context';
import type { Tile } from './lanes';
import { DayTile } from './tile';

/** A longer lane is cut, so that it does not push the others off the screen. */
const SHOWN_AT_FIRST = 30;
const MACHINE_WIDTH = 160;

interface Props {
  tiles: Tile[];
  /** Left out on a phone, where the tiles are the rows of a list. */
  width?: number;
  height?: number;
  isInStop?: boolean;
  children?: ReactNode;
}

/** Tiles that are not on the clock, one after the other. */
export function TileGrid({
  tiles,
  width,
  height = sizes.touch,
  isInStop,
  children,
}: Props): ReactElement {
  const { shown, moreButton } = useShown(tiles, { first: SHOWN_AT_FIRST });
  return (
    <View style={width ? styles.grid : styles.list}>
      {shown.flatMap((tile) => [
        <DayTile key={tile.key} {...{ tile, width, isInStop }} height={width && height} />,
        !width && tile.isFolded && <Machines key={`${tile.key} machines`} tile={tile} />,
      ])}
      {moreButton}
      {children}
    </View>
  );
}

/** The machines of a stop, while it is unfolded. At a desk they are below their lane. */
export function Machines({ tile, isDesk }: { tile: Tile; isDesk?: boolean }): ReactElement | null {
  const { unfolded } = useDaySettings();
  if (!unfolded.has(tile.key)) return null;
  const tiles = tile.tasks.map((task) => ({
    ...tile,
    key: task.id,
    tasks: [task],
    isFolded: false,
    late: null,
    clash: null,
  }));
  const [first, ...others] = tile.tasks.filter(({ status }) => isOpen(status));
  const { name, addressText } = tile.stop.tasks[0].customer;
  return (
    <View style={[styles.machines, !isDesk && styles.indented]}>
      <Row>
        {isDesk && <Text style={fonts.label}>{joinParts(name, addressText)}</Text>}
        {first && <TimeControl tasks={[first, ...others]} />}
      </Row>
      <TileGrid isInStop tiles={tiles} width={isDesk ? MACHINE_WIDTH : undefined} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
  list: { gap: space.xs },
  indented: { paddingLeft: space.lg },
  machines: { gap: space.xs, paddingVertical: space.sm },
});
