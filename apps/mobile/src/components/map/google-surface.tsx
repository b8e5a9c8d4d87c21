import {
  APILoadingStatus,
  APIProvider,
  Map as GoogleMap,
  useApiLoadingStatus,
  useMap,
} from '@vis.gl/react-google-maps';
import { useImperativeHandle, useState, type ReactNode } from 'react';
import { create } from 'zustand';
import { clampZoom, ZOOM, type Camera } from './camera';
import { PinLayer } from './pin-layer';
import type { SurfaceProps } from './types';

type Props = SurfaceProps & { fallback: ReactNode };

/** Left to its default, the provider asks for a failed script again at every redraw. */
const MAP_ONLY: string[] = [];

// Google calls this global when it refuses the key, and the library does not listen for it.
const useIsRefused = create(() => false);
Object.assign(window, { gm_authFailure: () => useIsRefused.setState(true) });

export function GoogleSurface({ apiKey, ...props }: Props & { apiKey: string }): ReactNode {
  return (
    <APIProvider apiKey={apiKey} libraries={MAP_ONLY} disableUsageAttribution>
      <MapOrFallback {...props} />
    </APIProvider>
  );
}

function MapOrFallback({ fallback, ...props }: Props): ReactNode {
  const isLoaded = useApiLoadingStatus() === APILoadingStatus.LOADED;
  const isRefused = useIsRefused();
  return isLoaded && !isRefused ? <LoadedMap {...props} /> : fallback;
}

// The pins are the app's own layer: Google's markers would need a map id from its console.
function LoadedMap({ ref, size, initialCamera, ...content }: SurfaceProps): ReactNode {
  const map = useMap();
  const [camera, setCamera] = useState(initialCamera);
  const moveTo = ({ center, zoom }: Camera): void =>
    map?.moveCamera({ center: { lat: center.lat, lng: center.lon }, zoom });
  useImperativeHandle(ref, () => ({
    moveTo,
    zoomBy: (levels) => moveTo({ ...camera, zoom: clampZoom(camera.zoom + levels) }),
  }));

  return (
    <>
      <GoogleMap
        defaultCenter={{ lat: camera.center.lat, lng: camera.center.lon }}
        defaultZoom={camera.zoom}
        minZoom={ZOOM.min}
        maxZoom={ZOOM.max}
        disableDefaultUI
        // A tap on a shop's icon would look the place up at Google.
        clickableIcons={false}
        onCameraChanged={({ detail: { center, zoom } }) =>
          setCamera({ center: { lat: center.lat, lon: center.lng }, zoom })
        }
        onClick={({ detail: { latLng } }) => {
          if (latLng) content.onPlace?.({ lat: latLng.lat, lon: latLng.lng });
        }}
      />
      <PinLayer camera={camera} size={size} moveTo={moveTo} {...content} />
    </>
  );
}
