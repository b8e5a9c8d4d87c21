import {
  isAwayOn,
  type LiveTechnician,
  type Member,
  MINUTE,
  type Role,
  STATUS_LABELS,
  type WorkTotals,
} from '@dispatch/domain';
import type { ReactElement } from 'react';
import { Badge } from '@/components/badge';
import { dayOf, joinParts } from '@/components/format';
import { tones } from '@/theme';

export const isWorking = ({ role, state }: Member): boolean =>
  role === 'technician' && state === 'active';

export const ROLE_LABELS: Record<Role, string> = { technician: 'Technician', admin: 'Admin' };

const STATES = {
  invited: { label: 'Invited', tone: tones.warning },
  expired: { label: 'Invite expired', tone: tones.danger },
  active: { label: 'Active', tone: tones.good },
  disabled: { label: 'Disabled', tone: tones.neutral },
};

export function MemberBadge({ member }: { member: Member }): ReactElement {
  return <Badge {...STATES[member.isInviteExpired ? 'expired' : member.state]} />;
}

/** What a technician is doing now. `visits` is undefined until it is known who is on one. */
export function describeActivity(
  member: Member,
  visits: LiveTechnician[] | undefined,
  nowMs: number,
): string {
  if (!isWorking(member) || !visits) return '';
  const visit = visits.find(({ technicianId }) => technicianId === member.id);
  if (!visit) return isAwayOn(dayOf(nowMs), member) ? '' : 'Not on a visit';
  return joinParts(STATUS_LABELS[visit.status], visit.customerName, visit.taskTitle);
}

/** Hours never become days: these are hours of work. */
function formatHours(ms: number): string {
  const minutes = Math.round(ms / MINUTE);
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

/** Each is given nothing for someone who did nothing. */
export const FIGURES: Record<string, (totals?: WorkTotals) => string> = {
  'Tasks done': (totals) => String(totals?.jobsDone ?? 0),
  Travelling: (totals) => formatHours(totals?.travelMs ?? 0),
  'On site': (totals) => formatHours(totals?.onSiteMs ?? 0),
};
