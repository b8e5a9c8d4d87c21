import type { Position } from '@dispatch/domain';

export const APP_SCHEME = 'servicedispatch://';

/** Fixed notation, since a maps app cannot read 1e-7. */
export const coordinates = ({ lat, lon }: Position): string =>
  `${lat.toFixed(6)},${lon.toFixed(6)}`;

export const webDirections = (position: Position): string =>
  `https://www.google.com/maps/dir/?api=1&destination=${coordinates(position)}`;

export const phoneLink = (phone: string): string => `tel:${phone.replace(/[^\d+]/g, '')}`;
