import type { Position } from '@dispatch/domain';

export const APP_SCHEME = 'servicedispatch://';

/** Fixed notation, since a maps app cannot read 1e-7. */
const coordinates = ({ lat, lon }: Position): string => `${lat.toFixed(6)},${lon.toFixed(6)}`;

/** A position, or an address, as the value of a link's parameter. */
export const placeParameter = (place: Position | string): string =>
  typeof place === 'string' ? encodeURIComponent(place.replace(/\s+/g, ' ')) : coordinates(place);

export const webDirections = (to: Position | string): string =>
  `https://www.google.com/maps/dir/?api=1&destination=${placeParameter(to)}`;

export const webPlace = (place: Position | string): string =>
  `https://www.google.com/maps/search/?api=1&query=${placeParameter(place)}`;

export const phoneLink = (phone: string): string => `tel:${phone.replace(/[^\d+]/g, '')}`;

/** Android reads the text after a "?", and iOS after a "&". */
export const textLink = (phone: string, text: string): string =>
  `sms:${phone.replace(/[^\d+]/g, '')}?&body=${encodeURIComponent(text)}`;
