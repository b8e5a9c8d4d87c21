import { memo, useState, type CSSProperties, type PointerEvent, type ReactNode } from 'react';
import { colors, radii, shadows, sizes } from '@/theme';
import type { Point } from './camera';
import { pinColor, pinName } from './pin-look';
import type { MapPin } from './types';

export type LabelSide = 'above' | 'below';

interface Props {
  pin: MapPin;
  point: Point;
  labelSide: LabelSide | null;
  onFocus(): void;
  onPress?: () => void;
  onDrop?: (point: Point) => void;
}

export function WebPin({ pin, point, labelSide, onFocus, onPress, onDrop }: Props): ReactNode {
  const [drag, setDrag] = useState<{ from: Point; to: Point } | null>(null);
  const x = point.x + (drag ? drag.to.x - drag.from.x : 0);
  const y = point.y + (drag ? drag.to.y - drag.from.y : 0);
  const pointer = (event: PointerEvent): Point => ({ x: event.clientX, y: event.clientY });

  const dragging = onDrop && {
    onPointerDown(event: PointerEvent) {
      event.currentTarget.setPointerCapture(event.pointerId);
      setDrag({ from: pointer(event), to: pointer(event) });
    },
    onPointerMove: (event: PointerEvent) => drag && setDrag({ ...drag, to: pointer(event) }),
    onPointerCancel: () => setDrag(null),
    onPointerUp() {
      setDrag(null);
      if (x !== point.x || y !== point.y) onDrop({ x, y });
    },
  };
  const Element = onPress ? 'button' : 'div';

  return (
    <Element
      role={onPress ? undefined : 'img'}
      aria-label={pinName(pin)}
      title={labelSide ? undefined : pinName(pin)}
      data-testid={pin.testID}
      // Tells the grid that a press here is not a press on the map.
      className={onPress || onDrop ? 'pigeon-drag-block pigeon-click-block' : undefined}
      style={{
        ...TARGET,
        transform: `translate(${x.toFixed(1)}px, ${y.toFixed(1)}px)`,
        zIndex: pin.kind === 'technician' ? 1 : 0,
        ...(onPress && { pointerEvents: 'auto', cursor: 'pointer' }),
        ...(onDrop && { pointerEvents: 'auto', cursor: 'grab', touchAction: 'none' }),
      }}
      onClick={onPress}
      onFocus={onFocus}
      {...dragging}
    >
      <Face kind={pin.kind} color={pinColor(pin)} />
      {labelSide && <Label side={labelSide} title={pin.title} caption={pin.caption} />}
    </Element>
  );
}

const Face = memo(function Face({ kind, color }: { kind: MapPin['kind']; color: string }) {
  const look =
    kind === 'customer'
      ? { width: 28, border: `3px solid ${colors.card}`, background: color }
      : {
          width: 30,
          border: `3px solid ${color}`,
          background: `radial-gradient(${color} 7px, ${colors.card} 8px)`,
        };
  return <span style={{ ...FACE, ...look }} />;
});

const Label = memo(function Label({
  side,
  ...pin
}: { side: LabelSide } & Pick<MapPin, 'title' | 'caption'>) {
  return (
    <span style={{ ...LABEL, [side === 'above' ? 'bottom' : 'top']: sizes.touch - 2 }}>
      <span style={{ ...LINE, fontWeight: 700, color: colors.ink }}>{pin.title}</span>
      {pin.caption && <span style={{ ...LINE, color: colors.mutedOnFill }}>{pin.caption}</span>}
    </span>
  );
});

const TARGET: CSSProperties = {
  position: 'absolute',
  left: -sizes.touch / 2,
  top: -sizes.touch / 2,
  width: sizes.touch,
  height: sizes.touch,
  display: 'grid',
  placeItems: 'center',
  padding: 0,
  border: 0,
  borderRadius: '50%',
  background: 'none',
  fontFamily: 'inherit',
  userSelect: 'none',
};

const FACE: CSSProperties = {
  boxSizing: 'border-box',
  aspectRatio: '1',
  borderRadius: '50%',
  boxShadow: '0 1px 4px rgba(0, 0, 0, 0.35)',
};

const LABEL: CSSProperties = {
  position: 'absolute',
  left: '50%',
  transform: 'translateX(-50%)',
  maxWidth: 170,
  padding: '3px 8px',
  border: `1px solid ${colors.border}`,
  borderRadius: radii.small,
  background: colors.card,
  boxShadow: shadows.card,
  fontSize: 12,
  lineHeight: '16px',
  textAlign: 'center',
};

const LINE: CSSProperties = {
  display: 'block',
  overflow: 'hidden',
  textOverflow: 'ellipsis',
  whiteSpace: 'nowrap',
};
