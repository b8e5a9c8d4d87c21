import type { CSSProperties, ReactNode } from 'react';
import { colors } from '@/theme';
import { metersPerPixel, toPoint, toPosition, type Camera, type Point, type Size } from './camera';
import { accuracyFill, pinColor } from './pin-look';
import type { MapContent, MapPin, TrailSegment } from './types';
import { WebPin, type LabelSide } from './web-pin';

/** With more pins than this in view, labels would only cover each other. */
const MOST_LABELS = 30;
/** A smaller circle would hide behind its pin. */
const SMALLEST_CIRCLE_PX = 18;
const LABEL_REACH_PX = 170;

interface Placed {
  pin: MapPin;
  point: Point;
}

interface Props extends MapContent {
  camera: Camera;
  size: Size;
  moveTo(camera: Camera): void;
}

/** Everything that the browser draws on top of a map, whichever map that is. */
export function PinLayer(props: Props): ReactNode {
  const { camera, size, moveTo, pins, trail = [], onPinPress, onPlace } = props;
  const isInView = ({ x, y }: Point): boolean =>
    x >= 0 && y >= 0 && x <= size.width && y <= size.height;
  const placed = pins.map((pin) => ({ pin, point: toPoint(pin.position, camera, size) }));
  const inView = placed.filter(({ point }) => isInView(point));

  const path = (isGap: boolean): string =>
    trail
      .filter((segment) => segment.isGap === isGap)
      .map((segment) => toPath(segment, camera, size))
      .join('');
  const driven = path(false);

  return (
    <div style={LAYER}>
      <svg aria-hidden {...size} fill="none" strokeLinecap="round" strokeLinejoin="round">
        {placed.map(({ pin, point }) => {
          const radius = (pin.accuracyM ?? 0) / metersPerPixel(camera);
          return radius < SMALLEST_CIRCLE_PX ? null : (
            <circle
              key={pin.id}
              cx={point.x}
              cy={point.y}
              r={radius}
              fill={accuracyFill(pin)}
              stroke={pinColor(pin)}
              strokeOpacity={0.5}
            />
          );
        })}
        <path d={driven} stroke={colors.card} strokeWidth={8} />
        <path d={path(true)} stroke={colors.muted} strokeWidth={3} strokeDasharray="2 8" />
        <path d={driven} stroke={colors.accent} strokeWidth={4} />
      </svg>
      {placed.map(({ pin, point }) => (
        <WebPin
          key={pin.id}
          pin={pin}
          point={point}
          labelSide={inView.length > MOST_LABELS ? null : labelSideOf({ pin, point }, inView)}
          onPress={onPinPress && (() => onPinPress(pin.id))}
          onFocus={() => isInView(point) || moveTo({ ...camera, center: pin.position })}
          onDrop={
            onPlace && pin.kind === 'customer'
              ? (at) => onPlace(toPosition(at, camera, size))
              : undefined
          }
        />
      ))}
    </div>
  );
}

/** Away from the nearest pin, so that a technician who arrives does not cover the customer. */
function labelSideOf({ pin, point }: Placed, all: Placed[]): LabelSide {
  const distance = (other: Placed): number =>
    Math.hypot(other.point.x - point.x, other.point.y - point.y);
  const [nearest] = all
    .filter((other) => other.pin !== pin && distance(other) < LABEL_REACH_PX)
    .sort((a, b) => distance(a) - distance(b));
  if (!nearest) return 'above';
  const drop = point.y - nearest.point.y;
  return drop > 0 || (drop === 0 && pin.id > nearest.pin.id) ? 'below' : 'above';
}

function toPath({ points }: TrailSegment, camera: Camera, size: Size): string {
  return points
    .map((position, index) => {
      const { x, y } = toPoint(position, camera, size);
      return `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`;
    })
    .join('');
}

// `clip`, since the browser would scroll a `hidden` box towards a focused pin outside it.
const LAYER: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'clip',
  contain: 'strict',
  pointerEvents: 'none',
};
