import { Platform } from 'react-native';

/** A browser's text size, unless its reader has chosen another. */
export const USUAL_REM = 16;

/** Large text adds half, but stops at twice the usual size, which is what the screens are made for. */
export function largeTextFactor(systemScale: number): number {
  return Math.max(1, Math.min(1.5, 2 / systemScale));
}

/** Text in the header and the tab bar, whose width is shared out, grows only a little. */
export function barTextSize(points: number, textScale: number): number {
  return points * Math.min(textScale, 1.2);
}

/**
 * A size that follows the reader's setting. A phone scales points by itself; a browser scales only
 * `rem`, so there this is a CSS length, which can be passed on but not calculated with.
 */
export function scaled(points: number): number {
  if (Platform.OS !== 'web') return points;
  return `calc(${points / USUAL_REM}rem * var(--large-text, 1))` as unknown as number;
}
