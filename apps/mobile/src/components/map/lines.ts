import { colors, statusTones } from '@/theme';
import type { MapLine, MapPin, TrailSegment } from './types';

/** More would be a tangle, so then only the followed technician has one. */
const MOST_LINES_AHEAD = 30;

/** Only a way that is known is drawn solid. Sizes are in points. */
export const LINE_LOOKS: Record<
  MapLine['kind'],
  { color: string; width: number; dashes?: [on: number, off: number] }
> = {
  gap: { color: colors.muted, width: 3, dashes: [2, 8] },
  ahead: { color: statusTones.en_route.text, width: 2, dashes: [6, 7] },
  uncertain: { color: colors.muted, width: 4 },
  driven: { color: colors.accent, width: 4 },
};

export const destinationOf = (pin: MapPin, pins: MapPin[]): MapPin | undefined =>
  pin.destinationId ? pins.find(({ id }) => id === pin.destinationId) : undefined;

/** The trail, and a line from each travelling technician to their destination. */
export function linesOf(pins: MapPin[], trail: TrailSegment[], followedId?: string): MapLine[] {
  const travelling = pins.filter((pin) => pin.kind === 'technician' && pin.status === 'en_route');
  const joined = travelling.filter(
    ({ id }) => travelling.length <= MOST_LINES_AHEAD || id === followedId,
  );
  return [
    ...trail.map(({ points, isGap, isUncertain }): MapLine => {
      if (isGap) return { kind: 'gap', points };
      return { kind: isUncertain ? 'uncertain' : 'driven', points };
    }),
    ...joined.flatMap((pin): MapLine[] => {
      const destination = destinationOf(pin, pins);
      return destination ? [{ kind: 'ahead', points: [pin.position, destination.position] }] : [];
    }),
  ];
}
