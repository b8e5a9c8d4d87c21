import {
  APILoadingStatus,
  APIProvider,
  Map as GoogleMap,
  useApiLoadingStatus,
  useMap,
} from '@vis.gl/react-google-maps';
import { useEffect, useImperativeHandle, useState, type ReactNode } from 'react';
import { create } from 'zustand';
import { ZOOM } from './camera';
import type { SurfaceProps } from './types';
import { WebOverlay } from './web-overlay';

type Props = SurfaceProps & { renderGrid(hasFailed: boolean): ReactNode };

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

function MapOrFallback({ renderGrid, ...props }: Props): ReactNode {
  const status = useApiLoadingStatus();
  const hasFailed = useIsRefused() || status === APILoadingStatus.FAILED;
  const isLoaded = status === APILoadingStatus.LOADED && !hasFailed;
  return isLoaded ? <LoadedMap {...props} /> : renderGrid(hasFailed);
}

function LoadedMap({ ref, ...props }: SurfaceProps): ReactNode {
  const { getCamera, onTapThrough, onTilesChange } = props;
  const map = useMap();
  const [camera, setCamera] = useState(getCamera);
  useImperativeHandle(ref, () => ({
    moveTo: ({ center, zoom }) =>
      map?.moveCamera({ center: { lat: center.lat, lng: center.lon }, zoom }),
  }));
  useEffect(() => () => onTilesChange?.(false), [onTilesChange]);

  return (
    <>
      <GoogleMap
        defaultCenter={{ lat: camera.center.lat, lng: camera.center.lon }}
        defaultZoom={camera.zoom}
        minZoom={ZOOM.min}
        maxZoom={ZOOM.max}
        isFractionalZoomEnabled
        disableDefaultUI
        // A tap on a shop's icon would look the place up at Google.
        clickableIcons={false}
        onTilesLoaded={() => onTilesChange?.(true)}
        onCameraChanged={({ detail: { center, zoom } }) =>
          setCamera({ center: { lat: center.lat, lon: center.lng }, zoom })
        }
        onClick={({ detail: { latLng } }) => {
          if (latLng) onTapThrough({ lat: latLng.lat, lon: latLng.lng });
        }}
      />
      <WebOverlay isOverGoogle camera={camera} {...props} />
    </>
  );
}
