import { inSentence, isOnVisit, MINUTE, type Status, type TaskEvent } from '@dispatch/domain';
import { formatDistance, formatDuration } from '../format';
import { changeSentence, type DayWording, describeChange } from './edit-wording';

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
  acceptedEventId,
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
      return acceptedEventId
        ? `accepted the work of ${inSentence(toTechnician?.name)}, which completed it`
        : 'completed it';
    case 'cancelled':
      return 'cancelled it';
    default:
      return 'updated it';
  }
}

export function headline(event: TaskEvent, wordDay: DayWording): string {
  const [change, ...more] = event.changes;
  const descriptions = {
    status: () => describeStatusChange(event),
    note: () => 'added a note',
    edit: () =>
      change && more.length === 0 ? describeChange(change, wordDay) : 'changed the details',
    recovered: () => 'handed it in after the server was restored',
    pin_settled: () => 'worked at this address, so its pin is now exact',
    other: () => 'updated it',
    refused: () => `sent “${stepName(event.toStatus, event.fromStatus)}”, which was refused`,
  };
  return `${inSentence(event.byName)} ${descriptions[event.kind]()}`;
}

const REFUSALS: Record<NonNullable<TaskEvent['refusalCode']>, string> = {
  version_conflict: 'The task had changed before this arrived',
  illegal_transition: 'The task was not ready for this step',
  visit_in_progress: 'Another visit was in progress',
  task_lost: 'The server had lost this task or its assignment in a restore',
};

/** The lines under an entry's headline. */
export function facts(event: TaskEvent, wordDay: DayWording): string[] {
  const { changes, distanceToPinM, refusalCode } = event;
  return [
    ...(changes.length > 1 ? changes.map((change) => changeSentence(change, wordDay)) : []),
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
