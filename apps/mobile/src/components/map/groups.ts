import { isOnVisit, type Position } from '@dispatch/domain';
import Supercluster from 'supercluster';
import { sizes } from '@/theme';
import type { MapPin } from './types';

/** Pins that would hide each other. They are drawn as the first of them. */
export interface PinGroup {
  pins: [MapPin, ...MapPin[]];
  /** What a tap can open. A technician and the task that they are on are one choice. */
  choices: MapPin[];
  position: Position;
}

const TILE_PX = 256;
const WHOLE_WORLD: [number, number, number, number] = [-180, -90, 180, 90];

function rankOf({ kind, status, isFaint }: MapPin): number {
  if (kind === 'technician') return 0;
  if (isFaint) return 4;
  if (status === 'unassigned') return 1;
  return isOnVisit(status) ? 2 : 3;
}

export function groupOf(pins: PinGroup['pins']): PinGroup {
  const destinations = new Set(pins.map((pin) => pin.destinationId));
  return {
    pins,
    choices: pins.filter((pin) => !pin.isInert && !destinations.has(pin.id)),
    position: pins[0].position,
  };
}

/**
 * Supercluster gathers neighbours around the pins in the order given. A group stays at its first
 * pin rather than at their mean, so a technician is never drawn where they are not, and no two
 * groups are nearer than a touch target.
 */
export function groupPins(pins: readonly MapPin[], zoom: number): PinGroup[] {
  const ranked = pins.filter((pin) => !pin.isInert).sort((a, b) => rankOf(a) - rankOf(b));
  const level = Math.floor(zoom);
  const clusters = new Supercluster<{ rank: number }>({
    minZoom: level,
    maxZoom: level,
    extent: TILE_PX,
    radius: sizes.touch / 2 ** (zoom - level),
  }).load(
    ranked.map(({ position: { lat, lon } }, rank) => ({
      type: 'Feature',
      properties: { rank },
      geometry: { type: 'Point', coordinates: [lon, lat] },
    })),
  );

  const groups = clusters
    .getClusters(WHOLE_WORLD, level)
    .map(({ properties }) =>
      'cluster' in properties
        ? clusters
            .getLeaves(properties.cluster_id, Infinity)
            .map((leaf) => leaf.properties.rank)
            .sort((a, b) => a - b)
        : [properties.rank],
    )
    .sort(([a = 0], [b = 0]) => a - b)
    .flatMap((ranks) => {
      const [first, ...others] = ranks.flatMap((rank) => ranked[rank] ?? []);
      return first ? groupOf([first, ...others]) : [];
    });
  return [...pins.filter((pin) => pin.isInert).map((pin) => groupOf([pin])), ...groups];
}
