import * as z from 'zod';

export const STATUSES = [
  'unassigned',
  'assigned',
  'accepted',
  'en_route',
  'on_site',
  'completed',
  'cancelled',
] as const;

export const statusSchema = z.enum(STATUSES, `A status is one of ${STATUSES.join(', ')}`);
export type Status = z.infer<typeof statusSchema>;

export const STATUS_LABELS: Record<Status, string> = {
  unassigned: /*i18n*/ 'Unassigned',
  assigned: /*i18n*/ 'Assigned',
  accepted: /*i18n*/ 'Accepted',
  en_route: /*i18n*/ 'En route',
  on_site: /*i18n*/ 'On site',
  completed: /*i18n*/ 'Completed',
  cancelled: /*i18n*/ 'Cancelled',
};

export const VISIT_STATUSES: readonly Status[] = ['en_route', 'on_site'];
export const HELD_STATUSES: readonly Status[] = ['assigned', 'accepted', ...VISIT_STATUSES];
export const OPEN_STATUSES: readonly Status[] = ['unassigned', ...HELD_STATUSES];

export const isOnVisit = (status: Status): boolean => VISIT_STATUSES.includes(status);
export const isHeld = (status: Status): boolean => HELD_STATUSES.includes(status);
export const isOpen = (status: Status): boolean => OPEN_STATUSES.includes(status);
export const isDeletable = (status: Status): boolean =>
  status === 'unassigned' || status === 'cancelled';
