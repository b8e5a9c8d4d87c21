import { colors, statusTones } from '@/theme';
import type { MapLine } from './types';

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
