import type { Position } from '@dispatch/domain';
import { type ReactElement, type Ref, useImperativeHandle, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { colors, radii } from '@/theme';
import {
  type Camera,
  metersPerPixel,
  type Point,
  roundZoomDown,
  type Size,
  toPoint,
  toPosition,
} from './camera';
import { GroupPin, MAX_FONT_SCALE } from './group-pin';
import { groupPins, type PinGroup } from './groups';
import { boxesAlong, isInView, type Label, overlaps, pinBox, placeLabels } from './labels';
import { reservedBoxes } from './map-controls';
import { pinColor } from './pin-face';
import type { MapLine, MapPin, PinOptions } from './types';

/** A smaller circle would hide behind its pin, and a larger one only tint the whole map. */
const CIRCLE_PX = { min: 20, max: 1500 };
/** Each gliding pin costs the browser a layer. */
const MOST_GLIDING = 40;
const TAP_MARK_PX = 12;
const AVOIDED_TRAIL_POINTS = 40;

export interface PinLayerHandle {
  /** Presses the nearest pin whose face or label is there, and says whether there was one. */
  pressAt(position: Position): boolean;
}

interface Props extends PinOptions {
  ref: Ref<PinLayerHandle>;
  pins: MapPin[];
  lines: MapLine[];
  camera: Camera;
  size: Size;
  /** Where a pin is about to be placed. */
  tapped: Position | null;
  onShow(position: Position): void;
  onPress?: (group: PinGroup) => void;
  onPlace?: (position: Position) => void;
}

/**
 * The pins of every form of the map, as views above it. Google's web markers need a map id from its
 * console; react-native-maps' markers lose their picture on iOS, and cannot carry text on Android.
 */
export function PinLayer(props: Props): ReactElement {
  const { ref, pins, lines, camera, size, tapped, onShow, onPress, onPlace } = props;
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  // A surface reports the zoom that it was given a little off.
  const zoom = roundZoomDown(camera.zoom + 0.01);
  const groups = useMemo(() => groupPins(pins, zoom), [pins, zoom]);

  const movingStyle = groups.length <= MOST_GLIDING ? props.movingStyle : undefined;

  const pointOf = (position: Position): Point => toPoint(position, camera, size);
  // A technician out of view is kept, for the keyboard and the screen reader to reach.
  const placed = groups
    .map((group) => {
      const [{ status, destinationId }] = group.pins;
      const pin =
        status === 'en_route' ? group.pins.find(({ id }) => id === destinationId) : undefined;
      const ahead = pin && { pin, point: pointOf(pin.position) };
      return { group, point: pointOf(group.position), ahead };
    })
    .filter(
      ({ group, point }) =>
        group.pins[0].kind === 'technician' || overlaps(pinBox(point), { x: 0, y: 0, ...size }),
    );
  const avoided = lines.flatMap(({ kind, points }) => {
    const [from, to] = points.slice(0, 2).map(pointOf);
    if (kind === 'ahead' && from && to) return [...boxesAlong(from, to), ...boxesAlong(to, from)];
    return points
      .slice(-AVOIDED_TRAIL_POINTS)
      .map((at) => ({ ...pointOf(at), width: 1, height: 1 }));
  });
  const reserved = [
    ...reservedBoxes(size),
    ...placed.flatMap(({ ahead }) => (ahead ? pinBox(ahead.point) : [])),
  ];
  const labels = placeLabels(placed, { view: size, reserved, avoided, fontScale });

  useImperativeHandle(ref, () => ({
    pressAt(position) {
      const hit = onPress && groupAt(pointOf(position), placed, labels);
      if (hit) onPress(hit);
      return !!hit;
    },
  }));

  return (
    <View style={styles.layer}>
      {pins.map((pin) => {
        const radius = (pin.accuracyM ?? 0) / metersPerPixel(camera);
        if (radius < CIRCLE_PX.min || radius > CIRCLE_PX.max) return null;
        const look = { borderColor: `${pinColor(pin)}80`, backgroundColor: `${pinColor(pin)}24` };
        return (
          <View
            key={pin.id}
            testID="accuracy"
            style={[styles.circle, around(pointOf(pin.position), radius), look, movingStyle]}
          />
        );
      })}
      {placed.map(({ group, point, ahead }) => (
        <GroupPin
          key={group.pins[0].id}
          group={group}
          point={point}
          label={labels.get(group)}
          ahead={ahead}
          letsTouchesThrough={props.letsTouchesThrough}
          movingStyle={movingStyle}
          onFocus={() => isInView(point, size) || onShow(group.position)}
          onPress={onPress && group.choices.length > 0 ? () => onPress(group) : undefined}
          onDrop={onPlace && ((at) => onPlace(toPosition(at, camera, size)))}
        />
      ))}
      {tapped && (
        <View style={[styles.circle, styles.tapped, around(pointOf(tapped), TAP_MARK_PX)]} />
      )}
    </View>
  );
}

function groupAt(
  at: Point,
  placed: { group: PinGroup; point: Point }[],
  labels: Map<PinGroup, Label>,
): PinGroup | undefined {
  const tap = { ...at, width: 1, height: 1 };
  const away = ({ x, y }: Point): number => Math.hypot(x - at.x, y - at.y);
  const hits = placed.filter(({ group, point }) => {
    const label = labels.get(group);
    const isOnLabel =
      label && overlaps(tap, { ...label, x: point.x + label.x, y: point.y + label.y });
    return group.choices.length > 0 && (isOnLabel || overlaps(tap, pinBox(point)));
  });
  return hits.sort((a, b) => away(a.point) - away(b.point))[0]?.group;
}

function around({ x, y }: Point, radius: number): ViewStyle {
  return {
    width: 2 * radius,
    height: 2 * radius,
    borderRadius: radius,
    transform: [{ translateX: x - radius }, { translateY: y - radius }],
  };
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  circle: { position: 'absolute', left: 0, top: 0, borderWidth: 1, pointerEvents: 'none' },
  tapped: { borderWidth: 2, borderColor: colors.accent, borderRadius: radii.round },
});
