import { STATUSES, type Status } from '@dispatch/domain';
import type { Filters } from '@/navigation/routes';
import { dayFromAddress } from '../../../days/day-from-address';

export const DUE_LABELS = { open: 'Open', overdue: 'Overdue', paused: 'Paused' } as const;
export const DUE_FILTERS = ['open', 'overdue', 'paused'] as const;

export interface ListFilter {
  q?: string;
  technicianId?: string;
  status?: Status;
  due?: (typeof DUE_FILTERS)[number];
  from?: string;
  to?: string;
}

export function filterIn(params: Filters): ListFilter {
  const day = dayFromAddress(params.day);
  return {
    q: params.q || undefined,
    technicianId: params.technicianId || undefined,
    status: STATUSES.find((status) => status === params.status),
    due: DUE_FILTERS.find((due) => due === params.due),
    from: day,
    to: day,
  };
}
