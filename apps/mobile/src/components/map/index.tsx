import type { ReactNode } from 'react';
import { hasMapKey } from '@/platform/build-settings';
import { MapFrame } from './map-frame';
import { PhoneSurface } from './phone-surface';
import { PlacesPanel } from './places-panel';
import type { MapViewProps } from './types';

export type { MapPin } from './types';

export const useHasMapKey: () => boolean = hasMapKey;

export function MapView(props: MapViewProps): ReactNode {
  // Mounting Google's map without a key crashes Android.
  return hasMapKey() ? <MapFrame Surface={PhoneSurface} {...props} /> : <PlacesPanel {...props} />;
}
