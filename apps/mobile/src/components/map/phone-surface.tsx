import type { Position } from '@dispatch/domain';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import GoogleMap, {
  type Camera as NativeCamera,
  type LatLng,
  PROVIDER_GOOGLE,
  type Region,
} from 'react-native-maps';
import { type Camera, cameraOfBounds, ZOOM } from './camera';
import { FOOT_PX } from './map-controls';
import { PhoneLines } from './phone-lines';
import type { SurfaceProps } from './types';

const fromLatLng = (at: LatLng): Position => ({ lat: at.latitude, lon: at.longitude });
const toNative = ({ center, zoom }: Camera): NativeCamera => ({
  center: { latitude: center.lat, longitude: center.lon },
  zoom,
  heading: 0,
  pitch: 0,
});

/**
 * Mounted only while its screen is in front. A hidden screen is detached, and on Android the map
 * then forgets its children and adds them twice on return (MapView.java, onDetachedFromWindow).
 */
export function PhoneSurface(props: SurfaceProps): ReactNode {
  return useIsFocused() ? <NativeMap {...props} /> : null;
}

function NativeMap({ ref, ...props }: SurfaceProps): ReactNode {
  const { size, lines, getCamera, renderPins, onTapThrough } = props;
  const map = useRef<GoogleMap>(null);
  const [firstCamera] = useState(getCamera);
  const [camera, setCamera] = useState(firstCamera);
  useImperativeHandle(ref, () => ({
    moveTo: (target, isInstant) =>
      map.current?.[isInstant ? 'setCamera' : 'animateCamera'](toNative(target)),
  }));

  function showRegion({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): void {
    // Across the date line Android's width is negative.
    const [north, east] = [latitudeDelta / 2, ((longitudeDelta + 360) % 360) / 2];
    // Before its first layout the map reports an empty region.
    if (east === 0) return;
    const shown = cameraOfBounds(
      { lat: latitude - north, lon: longitude - east },
      { lat: latitude + north, lon: longitude + east },
      size,
    );
    setCamera(shown);
    props.onCameraChange(shown);
  }

  return (
    <>
      <GoogleMap
        ref={map}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        initialCamera={toNative(firstCamera)}
        minZoomLevel={ZOOM.min}
        maxZoomLevel={ZOOM.max}
        userInterfaceStyle="light"
        toolbarEnabled={false}
        pitchEnabled={false}
        rotateEnabled={false}
        // The map drops a move that was asked for before it was ready.
        onMapReady={() => map.current?.setCamera(toNative(getCamera()))}
        onMapLoaded={() => props.onTilesChange?.(true)}
        onRegionChangeStart={(_region, { isGesture }) => isGesture && props.onMoveByHand()}
        onRegionChange={showRegion}
        onRegionChangeComplete={showRegion}
        onPress={({ nativeEvent }) => onTapThrough(fromLatLng(nativeEvent.coordinate))}
        // A tap on a shop's own label arrives here instead.
        onPoiClick={({ nativeEvent }) => onTapThrough(fromLatLng(nativeEvent.coordinate))}
      >
        <PhoneLines lines={lines} />
      </GoogleMap>
      <View testID="above-logo" style={styles.aboveLogo}>
        {renderPins(camera, { letsTouchesThrough: true })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Google's terms forbid covering its logo.
  aboveLogo: {
    ...StyleSheet.absoluteFill,
    bottom: FOOT_PX,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
});
