import { inSentence, isOnVisit, MINUTE, type Status, type TaskEvent } from '@dispatch/domain';
import { formatChange, formatDistance, formatDuration } from '../format';

export type TimelineEvent = TaskEvent & { isQueued?: boolean };

const STEP_NAMES: Partial<Record<Status, string>> = {
  unassigned: 'Decline',
  accepted: 'Accept or pause',
  en_route: 'Start travel',
  on_site: 'Arrived',
  completed: 'Mark complete',
};

/** A technician's step, by the button that made it. Null is a note. */
export function stepName(toStatus: Status | null, fromStatus?: Status | null): string {
  if (toStatus === 'accepted' && fromStatus === 'assigned') return 'Accept';
  if (toStatus === 'accepted' && fromStatus && isOnVisit(fromStatus)) return 'Pause';
  return (toStatus && STEP_NAMES[toStatus]) ?? 'Note';
}

function describeStatusChange({
  fromStatus,
  toStatus,
  byUserId,
  fromTechnician,
  toTechnician,
}: TaskEvent): string {
  switch (toStatus) {
    case 'assigned':
      if (!fromTechnician) return `assigned it to ${inSentence(toTechnician?.name)}`;
      if (fromTechnician.id === toTechnician?.id)
        return `assigned it again to ${inSentence(toTechnician.name)}`;
      return `reassigned it from ${inSentence(fromTechnician.name)} to ${inSentence(toTechnician?.name)}`;
    case 'unassigned':
      if (fromStatus === 'cancelled') return 'reopened it';
      return fromTechnician?.id === byUserId
        ? 'declined'
        : `took it back from ${inSentence(fromTechnician?.name)}`;
    case 'accepted':
      return fromStatus && isOnVisit(fromStatus) ? 'paused the visit' : 'accepted';
    case 'en_route':
      return 'started travel';
    case 'on_site':
      return 'arrived';
    case 'completed':
      return 'completed it';
    default:
      return 'cancelled it';
  }
}

export function headline(event: TaskEvent): string {
  const descriptions = {
    status: () => describeStatusChange(event),
    note: () => 'added a note',
    edit: () => 'changed the details',
    other: () => 'updated it',
    refused: () => `sent “${stepName(event.toStatus, event.fromStatus)}”, which was refused`,
  };
  return `${inSentence(event.byName)} ${descriptions[event.kind]()}`;
}

const REFUSALS: Record<NonNullable<TaskEvent['refusalCode']>, string> = {
  version_conflict: 'The task had changed before this arrived',
  illegal_transition: 'The task was not ready for this step',
  visit_in_progress: 'Another visit was in progress',
};

/** The plain facts under an entry. */
export function facts(event: TaskEvent): string[] {
  const { distanceToPinM, refusalCode } = event;
  return [
    ...event.changes.map(formatChange),
    ...(refusalCode ? [REFUSALS[refusalCode]] : []),
    ...(event.toStatus === 'on_site' && distanceToPinM !== null
      ? [`Tapped ${formatDistance(distanceToPinM)} from the pin`]
      : []),
  ];
}

/** Why the entry's time is not simply when the server heard of it. */
export function timeRemark(event: TimelineEvent): string | null {
  if (event.isQueued) return 'not sent yet';
  if (event.timeUncertain) return 'time uncertain: the phone’s clock was off';
  const delay = Date.parse(event.receivedAt) - Date.parse(event.at);
  return delay >= MINUTE ? `sent ${formatDuration(delay)} later` : null;
}
