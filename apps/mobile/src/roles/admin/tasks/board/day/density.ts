import { sizes, space, widths } from '@/theme';

/** A tile's height, by its lines of text. */
export const TILE_HEIGHTS = { 4: 72, 3: 56, 2: sizes.touch } as const;
export const TILE_GAP = space.xs;
export const LANE_HEAD_WIDTH = 208;

const TILE_WIDTHS = { roomy: 160, tight: 132 };
/** A lane's padding and its rule. */
export const LANE_FRAME = 3 * TILE_GAP + 1;
/** What surrounds the tiles at a desk: the bars, the margins and the lanes' heads. */
const SURROUND = {
  width: widths.sideBar + 2 * space.lg + LANE_HEAD_WIDTH + space.sm,
  height: sizes.header + 128,
};

export interface Density {
  lines: keyof typeof TILE_HEIGHTS;
  columns: number;
}

export const NARROW: Density = { lines: 4, columns: 2 };

/** The fullest tiles with which the whole day fits the window. A day that never fits scrolls. */
export function densityFor(
  tileCounts: number[],
  window: { width: number; height: number },
): Density {
  const columnsOf = (tileWidth: number): number =>
    Math.max(1, Math.floor((window.width - SURROUND.width) / tileWidth));
  const roomy = columnsOf(TILE_WIDTHS.roomy);
  const tight = columnsOf(TILE_WIDTHS.tight);
  const usual: Density = { lines: 3, columns: roomy };
  const choices: Density[] = [
    { lines: 4, columns: roomy },
    usual,
    { lines: 3, columns: tight },
    { lines: 2, columns: roomy },
    { lines: 2, columns: tight },
  ];

  function heightOf({ lines, columns }: Density): number {
    const laneHeight = (tiles: number): number =>
      Math.max(1, Math.ceil(tiles / columns)) * (TILE_HEIGHTS[lines] + TILE_GAP) -
      TILE_GAP +
      LANE_FRAME;
    return tileCounts.reduce((sum, tiles) => sum + laneHeight(tiles), 0);
  }
  return choices.find((choice) => heightOf(choice) <= window.height - SURROUND.height) ?? usual;
}
