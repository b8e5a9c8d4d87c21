import { usesMiles } from '@dispatch/domain';
import { t } from '@lingui/core/macro';
import { Map as PigeonMap, type PigeonProps, type TileComponentProps } from 'pigeon-maps';
import {
  type CSSProperties,
  type ReactElement,
  type ReactNode,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { openInMaps } from '@/platform/links';
import { shopStore } from '@/runtime/shop';
import { colors, fonts, space } from '@/theme';
import { METRES_IN } from '../format';
import { Text } from '../text';
import { Touchable } from '../touchable';
import { type Camera, metersPerPixel, ZOOM } from './camera';
import type { SurfaceProps } from './types';
import { WebOverlay } from './web-overlay';

/** A map lower than this is part of a page, whose scrolling it must not swallow. */
const FULL_MAP_HEIGHT = 400;
const SCALE_BAR_MAX_PX = 72;

const noTileAddress = (): string => '';

/** The map with no streets: pins and trails on squared paper, with no request to anyone. */
export function GridSurface({ ref, note, ...props }: SurfaceProps & { note?: string }): ReactNode {
  const { size, getCamera, mainPosition, onTap } = props;
  const map = useRef<PigeonMap>(null);
  const [{ center, zoom }] = useState(getCamera);
  const isInPage = size.height < FULL_MAP_HEIGHT;
  useImperativeHandle(ref, () => ({
    moveTo({ center: { lat, lon }, zoom: level }, isInstant) {
      map.current?.stopAnimating();
      if (isInstant) map.current?.setCenterZoom([lat, lon], level, true);
      else map.current?.setCenterZoomTarget([lat, lon], level, true);
    },
  }));

  return (
    <>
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
        twoFingerDrag={isInPage && !onTap}
        twoFingerDragWarning=""
        onClick={({ latLng: [lat, lon] }) => onTap?.({ lat, lon })}
      >
        <Overlay {...props} />
      </PigeonMap>
      {note && (
        <View style={styles.foot}>
          <Text style={styles.note}>{note}</Text>
          <Touchable
            onPress={() => openInMaps(mainPosition ?? getCamera().center)}
            style={styles.link}
          >
            <Text style={[styles.note, styles.linkText]}>{t`Open in Maps`}</Text>
          </Touchable>
        </View>
      )}
    </>
  );
}

function GridTile({
  tile: { left, top, width, height, active },
}: TileComponentProps): ReactElement {
  return <div style={{ ...TILE, left, top, width, height, display: active ? 'block' : 'none' }} />;
}

type OverlayProps = PigeonProps & Omit<SurfaceProps, 'ref'>;

/** Pigeon hands its children the view, also in the middle of a drag. */
function Overlay({ pixelToLatLng, mapState, ...props }: OverlayProps): ReactNode {
  if (!pixelToLatLng || !mapState) return null;
  const [lat, lon] = pixelToLatLng([mapState.width / 2, mapState.height / 2]);
  const camera = { center: { lat, lon }, zoom: mapState.zoom };
  return (
    <>
      <WebOverlay camera={camera} {...props} />
      <ScaleBar camera={camera} />
    </>
  );
}

function ScaleBar({ camera }: { camera: Camera }): ReactNode {
  const longestM = SCALE_BAR_MAX_PX * metersPerPixel(camera);
  const [small, large] = usesMiles(useStore(shopStore))
    ? (['ft', 'mi'] as const)
    : (['m', 'km'] as const);
  const unit = longestM < METRES_IN[large] ? small : large;
  const unitM = METRES_IN[unit];
  const longest = longestM / unitM;
  const magnitude = 10 ** Math.floor(Math.log10(longest));
  const length = magnitude * ([5, 2].find((step) => step * magnitude <= longest) ?? 1);
  return (
    <div
      aria-hidden
      style={{ ...SCALE_BAR, width: (length * unitM) / metersPerPixel(camera) }}
    >{`${length} ${unit}`}</div>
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
  // Above the foot line, which fills the width of a narrow map.
  bottom: 36,
  boxSizing: 'border-box',
  padding: '0 0 1px 2px',
  border: `1px solid ${colors.mutedOnFill}`,
  borderTop: 0,
  fontSize: 11,
  color: colors.mutedOnFill,
  whiteSpace: 'nowrap',
  pointerEvents: 'none',
};

const styles = StyleSheet.create({
  foot: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  note: { fontSize: fonts.fixed.fontSize, color: colors.mutedOnFill, pointerEvents: 'none' },
  link: { justifyContent: 'center', paddingLeft: space.sm, paddingRight: space.md },
  linkText: { fontWeight: '600', color: colors.primary },
});
