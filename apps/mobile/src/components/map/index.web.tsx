import { lazy, Suspense, useEffect, useState, type ReactNode } from 'react';
import { readWebSettings } from '@/platform/web-settings';
import { GridSurface } from './grid-surface';
import { MapFrame } from './map-frame';
import type { MapViewProps, SurfaceProps } from './types';

const GoogleSurface = lazy(() =>
  import('./google-surface').then(
    (module) => ({ default: module.GoogleSurface }),
    () => ({ default: GridSurface }),
  ),
);

/** The grid shows at once, and gives way to Google's map if there is a key and it loads. */
function WebSurface(props: SurfaceProps): ReactNode {
  const [apiKey, setApiKey] = useState<string | null>(null);
  useEffect(() => {
    void readWebSettings().then((settings) => setApiKey(settings.googleMapsWebKey));
  }, []);
  const grid = <GridSurface {...props} />;
  if (!apiKey) return grid;
  return (
    <Suspense fallback={grid}>
      <GoogleSurface apiKey={apiKey} fallback={grid} {...props} />
    </Suspense>
  );
}

export function MapView(props: MapViewProps): ReactNode {
  return <MapFrame Surface={WebSurface} {...props} />;
}
