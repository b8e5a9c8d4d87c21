import { distanceM, type Position } from '@dispatch/domain';
import { Fragment, useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import GoogleMap, {
  Circle,
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
  type Camera as NativeCamera,
  type LatLng,
} from 'react-native-maps';
import { colors } from '@/theme';
import { clampZoom, type Camera } from './camera';
import { PIN_IMAGES } from './pin-images';
import { accuracyFill, pinColor, pinName, shownStatus } from './pin-look';
import type { SurfaceProps } from './types';

const CENTER = { x: 0.5, y: 0.5 };
/** Android has no `icon`. On iOS an `image` is a view, not drawn again when the pin turns grey. */
const PICTURE_PROP = Platform.OS === 'ios' ? 'icon' : 'image';

const toLatLng = ({ lat, lon }: Position): LatLng => ({ latitude: lat, longitude: lon });
const fromLatLng = (at: LatLng): Position => ({ lat: at.latitude, lon: at.longitude });
const toNative = ({ center, zoom }: Camera): NativeCamera => ({
  center: toLatLng(center),
  zoom,
  heading: 0,
  pitch: 0,
});

/** Android measures dashes on the screen, and iOS in metres on the ground. */
function dashesFor([from, to]: Position[]): number[] {
  if (Platform.OS === 'android' || !from || !to) return [12, 16];
  const lengthM = Math.max(1, distanceM(from, to) / 25);
  return [lengthM, lengthM];
}

export function PhoneSurface({ ref, initialCamera, ...content }: SurfaceProps): ReactNode {
  const { pins, trail = [], onPinPress, onPlace } = content;
  const map = useRef<GoogleMap>(null);
  const [firstCamera] = useState(() => toNative(initialCamera));
  useImperativeHandle(ref, () => ({
    moveTo: (camera) => map.current?.animateCamera(toNative(camera)),
    zoomBy(levels) {
      void map.current?.getCamera().then((camera) => {
        map.current?.animateCamera({ ...camera, zoom: clampZoom((camera.zoom ?? 0) + levels) });
      });
    },
  }));

  return (
    <GoogleMap
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={firstCamera}
      userInterfaceStyle="light"
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
      // The map drops a move that was asked for before it was ready.
      onMapReady={() => map.current?.setCamera(toNative(initialCamera))}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') onPlace?.(fromLatLng(nativeEvent.coordinate));
      }}
      // A tap on a shop's own label arrives here instead.
      onPoiClick={({ nativeEvent }) => onPlace?.(fromLatLng(nativeEvent.coordinate))}
    >
      {trail.map(({ points, isGap }, index) => (
        <Polyline
          key={`${index}-${isGap}`}
          coordinates={points.map(toLatLng)}
          strokeColor={isGap ? colors.muted : colors.accent}
          strokeWidth={isGap ? 3 : 4}
          lineDashPattern={isGap ? dashesFor(points) : undefined}
        />
      ))}
      {pins.map((pin) => (
        <Fragment key={pin.id}>
          {pin.accuracyM ? (
            <Circle
              center={toLatLng(pin.position)}
              radius={pin.accuracyM}
              fillColor={accuracyFill(pin)}
              strokeColor={pinColor(pin)}
            />
          ) : null}
          <Marker
            testID={pin.testID}
            accessibilityLabel={pinName(pin)}
            coordinate={toLatLng(pin.position)}
            {...{ [PICTURE_PROP]: PIN_IMAGES[pin.kind][shownStatus(pin)] }}
            anchor={CENTER}
            title={pin.title}
            description={pin.caption}
            zIndex={pin.kind === 'technician' ? 2 : 1}
            tracksViewChanges={false}
            draggable={Boolean(onPlace) && pin.kind === 'customer'}
            onDragEnd={({ nativeEvent }) => onPlace?.(fromLatLng(nativeEvent.coordinate))}
            onPress={() => onPinPress?.(pin.id)}
          />
        </Fragment>
      ))}
    </GoogleMap>
  );
}
