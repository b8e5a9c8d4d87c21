import { inSentence, isOnVisit, MINUTE, type Status, type TaskEvent } from '@dispatch/domain';
import { msg, t } from '@lingui/core/macro';
import { i18n } from '@/i18n';
import { formatDistance, formatDuration } from '../format';
import { changeSentence } from './edit-wording';

export type TimelineEvent = TaskEvent & { isQueued?: boolean };

/** A technician's step, by the button that made it. Null is a note. */
export function stepName(toStatus: Status | null, fromStatus?: Status | null): string {
  switch (toStatus) {
    case 'unassigned':
      return t`Decline`;
    case 'accepted':
      if (fromStatus === 'assigned') return t`Accept`;
      return fromStatus && isOnVisit(fromStatus) ? t`Pause` : t`Accept or pause`;
    case 'en_route':
      return t`Start travel`;
    case 'on_site':
      return t`Arrived`;
    case 'completed':
      return t`Mark complete`;
    default:
      return t`Note`;
  }
}

function describeStatusChange(event: TaskEvent, name: string): string {
  const { fromStatus, fromTechnician, toTechnician } = event;
  const former = inSentence(fromTechnician?.name);
  const technician = inSentence(toTechnician?.name);
  switch (event.toStatus) {
    case 'assigned':
      if (!fromTechnician) return t`${name} assigned it to ${technician}`;
      return fromTechnician.id === toTechnician?.id
        ? t`${name} assigned it again to ${technician}`
        : t`${name} reassigned it from ${former} to ${technician}`;
    case 'unassigned':
      if (fromStatus === 'cancelled') return t`${name} reopened it`;
      return fromTechnician?.id === event.byUserId
        ? t`${name} declined`
        : t`${name} took it back from ${former}`;
    case 'accepted':
      if (event.isAutomatic) return t`${name} began another visit, which paused this one`;
      return fromStatus && isOnVisit(fromStatus)
        ? t`${name} paused the visit`
        : t`${name} accepted`;
    case 'en_route':
      return t`${name} started travel`;
    case 'on_site':
      return t`${name} arrived`;
    case 'completed':
      return event.acceptedEventId
        ? t`${name} accepted the work of ${technician}, which completed it`
        : t`${name} completed it`;
    case 'cancelled':
      return t`${name} cancelled it`;
    default:
      return t`${name} updated it`;
  }
}

export function headline(event: TaskEvent, nowMs: number): string {
  const name = inSentence(event.byName);
  const step = stepName(event.toStatus, event.fromStatus);
  const [change, ...more] = event.changes;
  switch (event.kind) {
    case 'status':
      return describeStatusChange(event, name);
    case 'note':
      return t`${name} added a note`;
    case 'edit':
      return change && more.length === 0
        ? changeSentence(change, nowMs, name)
        : t`${name} changed the details`;
    case 'recovered':
      return t`${name} handed it in after the server was restored`;
    case 'pin_settled':
      return t`${name} worked at this address, so its pin is now exact`;
    case 'refused':
      return t`${name} sent “${step}”, which was refused`;
    case 'other':
      return t`${name} updated it`;
  }
}

const REFUSALS = {
  version_conflict: msg`The task had changed before this arrived`,
  illegal_transition: msg`The task was not ready for this step`,
  visit_in_progress: msg`Another visit was in progress`,
  task_lost: msg`The server had lost this task or its assignment in a restore`,
};

/** The lines under an entry's headline. */
export function facts(event: TaskEvent, nowMs: number): string[] {
  const { changes, distanceToPinM, refusalCode, toStatus } = event;
  const distance =
    toStatus === 'on_site' && distanceToPinM !== null && formatDistance(distanceToPinM);
  return [
    ...(changes.length > 1 ? changes.map((change) => changeSentence(change, nowMs)) : []),
    ...(refusalCode ? [i18n._(REFUSALS[refusalCode])] : []),
    ...(distance ? [t`Tapped ${distance} from the pin`] : []),
  ];
}

/** Why the entry's time is not simply when the server heard of it. */
export function timeRemark(event: TimelineEvent): string | null {
  if (event.isQueued) return t`not sent yet`;
  if (event.timeUncertain) return t`time uncertain: the phone’s clock was off`;
  const delayMs = Date.parse(event.receivedAt) - Date.parse(event.at);
  const duration = formatDuration(delayMs);
  if (event.isLate) return t`sent after later steps, so the status stayed as it was`;
  return delayMs >= MINUTE ? t`sent ${duration} later` : null;
}
