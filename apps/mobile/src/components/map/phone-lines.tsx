import { distanceM, type Position } from '@dispatch/domain';
import { memo, type ReactElement, useState } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';
import { LINE_LOOKS } from './lines';
import type { MapLine } from './types';

type Kind = MapLine['kind'];

/** iOS keeps the old path when it is given none, so an unused line is given no length. */
const NOWHERE = [
  { lat: 0, lon: 0 },
  { lat: 0, lon: 0 },
];
const DASHES_ON_IOS = 16;

/** Android measures dashes in the screen's pixels, and iOS in metres on the ground. */
function dashesFor(kind: Kind, [from, to]: Position[]): number[] | undefined {
  const { dashes } = LINE_LOOKS[kind];
  if (!dashes || !from || !to) return undefined;
  const unit =
    Platform.OS === 'android'
      ? PixelRatio.get()
      : Math.max(1, distanceM(from, to) / DASHES_ON_IOS / (dashes[0] + dashes[1]));
  return dashes.map((length) => length * unit);
}

/** Gives each line a slot of its kind, and adds slots at the end where there are too few. */
function fillSlots(slots: Kind[], lines: MapLine[]): MapLine[] {
  const waiting = [...lines];
  const filled = slots.map((kind) => {
    const index = waiting.findIndex((line) => line.kind === kind);
    return (index >= 0 && waiting.splice(index, 1)[0]) || { kind, points: NOWHERE };
  });
  return [...filled, ...waiting];
}

/**
 * The native map's only children. None is ever removed or inserted before another, since on Android
 * react-native-maps overwrites the child at that index (MapView.java, safeAddFeature).
 */
export const PhoneLines = memo(function PhoneLines({ lines }: { lines: MapLine[] }): ReactElement {
  const [slots, setSlots] = useState<Kind[]>([]);
  const filled = fillSlots(slots, lines);
  if (filled.length > slots.length) setSlots(filled.map(({ kind }) => kind));

  return (
    <>
      {filled.map(({ kind, points }, slot) => (
        <Polyline
          key={slot}
          coordinates={points.map(({ lat, lon }) => ({ latitude: lat, longitude: lon }))}
          strokeColor={LINE_LOOKS[kind].color}
          strokeWidth={LINE_LOOKS[kind].width}
          // With round caps, Android draws each dash as a dot.
          lineCap={LINE_LOOKS[kind].dashes ? 'butt' : 'round'}
          lineDashPattern={dashesFor(kind, points)}
        />
      ))}
    </>
  );
});
