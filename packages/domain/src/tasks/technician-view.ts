import type { FieldChange, TaskEvent } from '../records/event';
import type { Task } from '../records/task';
import { fieldsThatAre, pick } from '../records/task-fields';
import type { Actor } from './rules';

const SHOWN_OF_TASK = fieldsThatAre('shown');

/** All that someone may read of a task that is in their scope. An admin reads the whole. */
export function taskFor(viewer: Actor, task: Task): Task {
  return viewer.role === 'admin' ? task : { ...pick(task, SHOWN_OF_TASK), declineReason: null };
}

const SHOWN_OF_ENTRY = [
  'id',
  'taskId',
  'kind',
  'fromStatus',
  'toStatus',
  'byUserId',
  'byName',
  'note',
  'at',
  'receivedAt',
  'timeUncertain',
  'version',
  'fromTechnician',
  'toTechnician',
  'refusalCode',
  'acceptedEventId',
  'isLate',
  'isAutomatic',
] as const;
const NO_PLACE = { lat: null, lon: null, distanceToPinM: null };
/** A title or description that was typed for a customer often names them. */
const ABOUT_CUSTOMER: FieldChange['field'][] = [
  'customer',
  'address',
  'pin',
  'machine',
  'title',
  'description',
];

/**
 * All that a technician may read of a timeline entry: no colleague's position, and nothing of a
 * customer that the task had up to the version `switchedAt`.
 */
export function technicianView(event: TaskEvent, technicianId: string, switchedAt = -1): TaskEvent {
  const { lat, lon, distanceToPinM } = event.byUserId === technicianId ? event : NO_PLACE;
  const changes = event.changes.filter(
    ({ field }) => event.version > switchedAt || !ABOUT_CUSTOMER.includes(field),
  );
  return {
    ...pick(event, SHOWN_OF_ENTRY),
    lat,
    lon,
    distanceToPinM,
    changes,
    workCustomerId: null,
  };
}
