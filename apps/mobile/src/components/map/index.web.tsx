import { t } from '@lingui/core/macro';
import {
  type ComponentProps,
  lazy,
  type ReactNode,
  Suspense,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { readWebSettings } from '@/platform/web-settings';
import type { GoogleSurface as Google } from './google-surface';
import { GridSurface } from './grid-surface';
import { MapFrame } from './map-frame';
import type { MapViewProps, SurfaceHandle, SurfaceProps } from './types';

const GoogleSurface = lazy(() =>
  import('./google-surface').then(
    (module) => ({ default: module.GoogleSurface }),
    () => ({ default: ({ renderGrid }: ComponentProps<typeof Google>) => renderGrid(true) }),
  ),
);

/** Undefined until the server has said. */
function useMapKey(): string | null | undefined {
  const [apiKey, setApiKey] = useState<string | null>();
  useEffect(() => {
    void readWebSettings().then((settings) => setApiKey(settings.googleMapsWebKey));
  }, []);
  return apiKey;
}

export const useHasMapKey = (): boolean => Boolean(useMapKey());

/** The grid shows at once, and gives way to Google's map if there is a key and it loads. */
function GridOrGoogle(props: SurfaceProps): ReactNode {
  const apiKey = useMapKey();
  if (!apiKey) {
    return (
      <GridSurface note={apiKey === null ? t`Streets need a map key` : undefined} {...props} />
    );
  }
  const renderGrid = (hasFailed: boolean): ReactNode => (
    <GridSurface note={hasFailed ? t`Streets did not load` : undefined} {...props} />
  );
  return (
    <Suspense fallback={renderGrid(false)}>
      <GoogleSurface apiKey={apiKey} renderGrid={renderGrid} {...props} />
    </Suspense>
  );
}

/** Neither library says who moved the map. It was the user, if they touched it after the app last moved it. */
function WebSurface({ ref, ...props }: SurfaceProps): ReactNode {
  const surface = useRef<SurfaceHandle>(null);
  const isTouched = useRef(false);
  const touch = (): void => void (isTouched.current = true);
  useImperativeHandle(ref, () => ({
    moveTo(camera, isInstant) {
      isTouched.current = false;
      surface.current?.moveTo(camera, isInstant);
    },
  }));

  return (
    <div
      // Without this, the page would scroll under a finger that drags the pin.
      style={{ height: '100%', touchAction: props.onTap ? 'none' : undefined }}
      onPointerMoveCapture={(event) => event.buttons > 0 && touch()}
      onPointerDownCapture={(event) => (event.target as Element).closest('button') ?? touch()}
      onWheelCapture={touch}
      onKeyDownCapture={touch}
    >
      <GridOrGoogle
        {...props}
        ref={surface}
        onCameraChange={(camera) => {
          props.onCameraChange(camera);
          if (isTouched.current) props.onMoveByHand();
        }}
      />
    </div>
  );
}

export function MapView(props: MapViewProps): ReactNode {
  return <MapFrame Surface={WebSurface} {...props} />;
}
