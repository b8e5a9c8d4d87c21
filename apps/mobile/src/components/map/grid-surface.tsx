import { Map as PigeonMap, type PigeonProps, type TileComponentProps } from 'pigeon-maps';
import {
  useImperativeHandle,
  useRef,
  useState,
  type ComponentProps,
  type CSSProperties,
  type ReactElement,
  type ReactNode,
} from 'react';
import { colors, space } from '@/theme';
import { clampZoom, metersPerPixel, ZOOM, type Camera } from './camera';
import { PinLayer } from './pin-layer';
import type { SurfaceProps } from './types';

/** A map lower than this is part of a page, whose scrolling it must not swallow. */
const FULL_MAP_HEIGHT = 400;
const SCALE_BAR_MAX_PX = 150;

const noTileAddress = (): string => '';

/** The map with no key: pins and trails on squared paper, with no request to anyone. */
export function GridSurface({ ref, size, initialCamera, ...content }: SurfaceProps): ReactNode {
  const map = useRef<PigeonMap>(null);
  const [{ center, zoom }] = useState(initialCamera);
  const isInPage = size.height < FULL_MAP_HEIGHT;
  const moveTo = (camera: Camera): void =>
    map.current?.setCenterZoomTarget([camera.center.lat, camera.center.lon], camera.zoom, true);
  useImperativeHandle(ref, () => ({
    moveTo,
    zoomBy(levels) {
      const now = map.current?.state;
      if (!now) return;
      // Rounding onwards lets a second tap count while the first is still animating.
      const from = levels > 0 ? Math.ceil(now.zoom) : Math.floor(now.zoom);
      map.current?.setCenterZoomTarget(now.center, clampZoom(from + levels));
    },
  }));

  return (
    <PigeonMap
      ref={map}
      {...size}
      defaultCenter={[center.lat, center.lon]}
      defaultZoom={zoom}
      minZoom={ZOOM.min}
      maxZoom={ZOOM.max}
      provider={noTileAddress}
      tileComponent={GridTile}
      attribution={false}
      metaWheelZoom={isInPage}
      metaWheelZoomWarning=""
      twoFingerDrag={isInPage && !content.onPlace}
      twoFingerDragWarning=""
      onClick={({ latLng: [lat, lon] }) => content.onPlace?.({ lat, lon })}
    >
      <Overlay size={size} moveTo={moveTo} {...content} />
    </PigeonMap>
  );
}

function GridTile({
  tile: { left, top, width, height, active },
}: TileComponentProps): ReactElement {
  return <div style={{ ...TILE, left, top, width, height, display: active ? 'block' : 'none' }} />;
}

type OverlayProps = PigeonProps & Omit<ComponentProps<typeof PinLayer>, 'camera'>;

/** Pigeon hands its children the view, also in the middle of a drag. */
function Overlay({ pixelToLatLng, mapState, ...layer }: OverlayProps): ReactNode {
  if (!pixelToLatLng || !mapState) return null;
  const [lat, lon] = pixelToLatLng([mapState.width / 2, mapState.height / 2]);
  const camera = { center: { lat, lon }, zoom: mapState.zoom };
  return (
    <>
      <PinLayer camera={camera} {...layer} />
      <ScaleBar camera={camera} />
    </>
  );
}

function ScaleBar({ camera }: { camera: Camera }): ReactNode {
  const longestM = SCALE_BAR_MAX_PX * metersPerPixel(camera);
  const magnitude = 10 ** Math.floor(Math.log10(longestM));
  const lengthM = magnitude * ([5, 2].find((step) => step * magnitude <= longestM) ?? 1);
  return (
    <div aria-hidden style={{ ...SCALE_BAR, width: lengthM / metersPerPixel(camera) }}>
      {lengthM < 1000 ? `${lengthM} m` : `${lengthM / 1000} km`}
    </div>
  );
}

const lines = (color: string, gap: number): string =>
  `linear-gradient(${color} 1px, transparent 0) 0 0 / ${gap}px ${gap}px,
   linear-gradient(90deg, ${color} 1px, transparent 0) 0 0 / ${gap}px ${gap}px`;

const TILE: CSSProperties = {
  position: 'absolute',
  background: `${lines(`${colors.borderStrong}B0`, 128)}, ${lines(`${colors.border}B0`, 32)}, ${colors.fill}`,
};

const SCALE_BAR: CSSProperties = {
  position: 'absolute',
  left: space.md,
  bottom: space.md,
  boxSizing: 'border-box',
  padding: '0 4px 2px',
  border: `2px solid ${colors.mutedOnFill}`,
  borderTop: 0,
  fontSize: 12,
  fontWeight: 600,
  color: colors.mutedOnFill,
  whiteSpace: 'nowrap',
  pointerEvents: 'none',
};
