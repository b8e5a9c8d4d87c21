import type { IconName } from '@/components/icon';
import type { LocationView } from '@/runtime/session';

interface Sharing {
  icon: IconName;
  label: string;
}

const SHARING: Sharing = { icon: 'near-me', label: 'Sharing your location' };
const NOT_SHARING: Sharing = { icon: 'location-off', label: 'Not sharing your location' };

export function sharingOf({ isTracking }: LocationView): Sharing {
  return isTracking ? SHARING : NOT_SHARING;
}
