import type { Status } from '@dispatch/domain';
import { statusTones } from '@/theme';
import type { MapPin } from './types';

/** A stale pin is grey, whatever its task's status. */
export const shownStatus = (pin: MapPin): Status => (pin.isStale ? 'cancelled' : pin.status);

export const pinColor = (pin: MapPin): string => statusTones[shownStatus(pin)].solid;

export const accuracyFill = (pin: MapPin): string => `${pinColor(pin)}24`;

export const pinName = ({ title, caption }: MapPin): string =>
  caption ? `${title}, ${caption}` : title;
