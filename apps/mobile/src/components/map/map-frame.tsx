import { distanceM, type Position } from '@dispatch/domain';
import { type ComponentType, type ReactElement, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, fonts, radii, space } from '@/theme';
import { Text } from '../text';
import { type Camera, fitCamera, type Size, ZOOM } from './camera';
import type { PinGroup } from './groups';
import { destinationOf, linesOf } from './lines';
import { MapControls } from './map-controls';
import { usePinChooser } from './pin-chooser';
import { PinLayer, type PinLayerHandle } from './pin-layer';
import type { MapViewProps, PinOptions, SurfaceHandle, SurfaceProps } from './types';
import { useFollowing } from './use-following';
import { canPlaceAt, usePlacing } from './use-placing';

type Props = MapViewProps & { Surface: ComponentType<SurfaceProps> };

/** A larger group is opened by zooming in, if that parts it. */
const MOST_CHOICES = 8;
const ONE_PLACE_M = 30;
const NONE: never[] = [];

/** What every drawn map shares: its size, its pins, its controls, and when the view may move. */
export function MapFrame({ label, style, ...props }: Props): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      role="group"
      aria-label={label}
      style={[styles.frame, style]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden tab has no size, and should come back as it was left.
        if (layout.width && layout.height) setSize({ width: layout.width, height: layout.height });
      }}
    >
      {size && <SizedMap size={size} {...props} />}
    </View>
  );
}

function SizedMap(props: Omit<Props, 'label' | 'style'> & { size: Size }): ReactElement {
  const { Surface, size, pins, trail = NONE, followedId, onPinPress, onPlace } = props;
  const surface = useRef<SurfaceHandle>(null);
  const pinLayer = useRef<PinLayerHandle>(null);
  const lines = useMemo(() => linesOf(pins, trail, followedId), [pins, trail, followedId]);
  const picked = pins.find(({ id }) => id === followedId);
  const followed = useMemo(
    () =>
      picked
        ? [picked.position, destinationOf(picked, pins)?.position ?? picked.position]
        : [...pins.map((pin) => pin.position), ...trail.flatMap(({ points }) => points)],
    [picked, pins, trail],
  );
  const view = useFollowing({
    surface,
    size,
    followed,
    pinCount: pins.length,
    startNear: props.startNear ?? NONE,
    resumeKey: `${props.fitKey}`,
    picked,
    onUnpick: props.onFitAll,
  });

  function place(position: Position): void {
    view.stop();
    onPlace?.(position);
  }
  const placing = usePlacing({ getCamera: view.getCamera, moveTo: view.stop, onPlace: place });
  const { openGroup, chooser } = usePinChooser(onPinPress);

  function pressGroup(group: PinGroup): void {
    const positions = group.pins.map((pin) => pin.position);
    const closer = fitCamera(positions, size, ZOOM.max);
    const isSpread = positions.some((at) => distanceM(at, group.position) > ONE_PLACE_M);
    if (group.choices.length > MOST_CHOICES && isSpread) view.stop(closer);
    else openGroup(group);
  }

  const renderPins = (camera: Camera, options?: PinOptions): ReactElement => (
    <>
      <PinLayer
        pins={pins}
        lines={lines}
        camera={camera}
        size={size}
        {...options}
        ref={pinLayer}
        tapped={placing.tapped}
        onShow={(center) => view.stop({ ...camera, center })}
        onPress={onPinPress && pressGroup}
        onPlace={onPlace && canPlaceAt(camera.zoom) ? place : undefined}
      />
      {onPlace && !canPlaceAt(camera.zoom) && (
        // eslint-disable-next-line lingui/no-unlocalized-strings -- Only admins place pins.
        <Text style={styles.hint}>Zoom in to place the pin</Text>
      )}
    </>
  );

  const [onlyCustomer, another] = pins.filter(({ kind }) => kind === 'customer');
  return (
    <>
      {/* Flattened away, it would let a pin's zIndex lift it over the controls. */}
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Surface
          ref={surface}
          size={size}
          lines={lines}
          renderPins={renderPins}
          mainPosition={(picked ?? (another ? undefined : onlyCustomer))?.position}
          getCamera={view.getCamera}
          onCameraChange={view.onCameraChange}
          onMoveByHand={() => {
            placing.cancel();
            view.onMoveByHand();
          }}
          onTap={onPlace && placing.tap}
          onTapThrough={(position) => {
            if (!pinLayer.current?.pressAt(position) && onPlace) placing.tap(position);
          }}
          onTilesChange={props.onTilesChange}
        />
      </View>
      <MapControls
        isFollowingAll={view.isFollowing && !picked}
        onZoom={view.zoomBy}
        onFitAll={
          pins.length > 0
            ? () => {
                view.resume();
                props.onFitAll?.();
              }
            : undefined
        }
      />
      {chooser}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: 180, overflow: 'hidden', backgroundColor: colors.fill },
  hint: {
    ...fonts.label,
    position: 'absolute',
    top: space.md,
    left: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.small,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
});
