import { sizes, space, widths } from '@/theme';

/** A tall tile has a line for the machine. A short one sets its three lines close together. */
export const TILE_HEIGHTS = { tall: 72, usual: 56, short: sizes.touch } as const;
export const TILE_GAP = space.xs;
export const LANE_HEAD_WIDTH = 208;

const TILE_WIDTHS = { roomy: 160, tight: 132 };
/** A lane's padding and its rule. */
const LANE_FRAME = 3 * TILE_GAP + 1;
/** What surrounds the tiles at a desk: the bars, the margins and the lanes' heads. */
const SURROUND = {
  width: widths.rail + 2 * space.lg + LANE_HEAD_WIDTH + space.sm,
  height: sizes.header + 128,
  /** In a narrower window, the overview has a line of its own. */
  overview: 64,
};

export interface Density {
  size: keyof typeof TILE_HEIGHTS;
  columns: number;
}

export const NARROW: Density = { size: 'tall', columns: 2 };

/** How high lanes with so many tiles each are together. */
export function heightOf(tileCounts: number[], { size, columns }: Density): number {
  const laneHeight = (tiles: number): number =>
    Math.max(1, Math.ceil(tiles / columns)) * (TILE_HEIGHTS[size] + TILE_GAP) -
    TILE_GAP +
    LANE_FRAME;
  return tileCounts.reduce((sum, tiles) => sum + laneHeight(tiles), 0);
}

/** The fullest tiles with which the whole day fits the window. A day that never fits scrolls. */
export function densityFor(
  tileCounts: number[],
  window: { width: number; height: number },
): Density {
  const columnsOf = (tileWidth: number): number =>
    Math.max(1, Math.floor((window.width - SURROUND.width) / tileWidth));
  const roomy = columnsOf(TILE_WIDTHS.roomy);
  const tight = columnsOf(TILE_WIDTHS.tight);
  const usual: Density = { size: 'usual', columns: roomy };
  const choices: Density[] = [
    { size: 'tall', columns: roomy },
    usual,
    { size: 'usual', columns: tight },
    { size: 'short', columns: roomy },
    { size: 'short', columns: tight },
  ];

  const room =
    window.height - SURROUND.height - (window.width < widths.twoColumns ? SURROUND.overview : 0);
  return choices.find((choice) => heightOf(tileCounts, choice) <= room) ?? usual;
}
