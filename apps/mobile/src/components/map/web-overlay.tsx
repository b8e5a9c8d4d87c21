import { type CSSProperties, type ReactElement, useEffect, useEffectEvent } from 'react';
import type { ViewStyle } from 'react-native';
import { useDebounced } from '../use-debounced';
import { type Camera, cameraKey, toPoint } from './camera';
import { LINE_LOOKS } from './lines';
import { FOOT_PX } from './map-controls';
import type { MapLine, SurfaceProps } from './types';

const GLIDE = { transitionDuration: '900ms', transitionTimingFunction: 'ease-in-out' };
const PIN_GLIDE = { ...GLIDE, transitionProperty: 'transform' } as ViewStyle;
const SETTLE_MS = 100;

type Props = Pick<SurfaceProps, 'size' | 'lines' | 'renderPins' | 'onCameraChange'> & {
  camera: Camera;
  isOverGoogle?: boolean;
};

/** Everything that the browser draws on top of a map, whichever map that is. */
export function WebOverlay(props: Props): ReactElement {
  const { camera, size, lines, renderPins, isOverGoogle } = props;
  const view = cameraKey(camera);
  const key = `${view} ${size.width} ${size.height}`;
  const settledKey = useDebounced(key, SETTLE_MS);
  const report = useEffectEvent(() => props.onCameraChange(camera));
  useEffect(() => report(), [view]);
  // While the map itself moves, pins have to stick to it.
  const glides = settledKey === key && !matchMedia('(prefers-reduced-motion: reduce)').matches;

  const pathOf = ({ points }: MapLine): string =>
    points
      .map((position, index) => {
        const { x, y } = toPoint(position, camera, size);
        return `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`;
      })
      .join('');

  return (
    // The classes tell the grid that a press on a pin is not a press on the map.
    <div className="pigeon-drag-block pigeon-click-block" style={isOverGoogle ? ABOVE_LOGO : LAYER}>
      <svg aria-hidden {...size} fill="none" strokeLinecap="round" strokeLinejoin="round">
        {Object.entries(LINE_LOOKS).map(([kind, { color, width, dashes }]) => (
          <path
            key={kind}
            data-testid={`line-${kind}`}
            d={lines
              .filter((line) => line.kind === kind)
              .map(pathOf)
              .join('')}
            stroke={color}
            strokeWidth={width}
            strokeDasharray={dashes?.join(' ')}
            style={glides && kind === 'ahead' ? { ...GLIDE, transitionProperty: 'd' } : undefined}
          />
        ))}
      </svg>
      {renderPins(camera, {
        movingStyle: glides ? PIN_GLIDE : undefined,
        letsTouchesThrough: isOverGoogle,
      })}
    </div>
  );
}

// `clip`, since the browser would scroll a `hidden` box towards a focused pin outside it.
const LAYER: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'clip',
  contain: 'strict',
  pointerEvents: 'none',
};

/** Google's terms forbid covering its logo. */
const ABOVE_LOGO: CSSProperties = { ...LAYER, bottom: FOOT_PX };
