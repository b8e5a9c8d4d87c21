import type { FieldChange, TaskEvent } from '../records/event';
import { pick } from '../records/task-fields';

// A technician reads every field of a task that they hold, so the record has nothing that is for
// admins alone. Its timeline has.

const SHOWN = [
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
const ABOUT_CUSTOMER: FieldChange['field'][] = ['customer', 'address', 'pin', 'machine'];

/**
 * All that a technician may read of a timeline entry: no colleague's position, and nothing of a
 * customer that the task had up to the version `switchedAt`.
 */
export function technicianView(event: TaskEvent, technicianId: string, switchedAt = -1): TaskEvent {
  const { lat, lon, distanceToPinM } = event.byUserId === technicianId ? event : NO_PLACE;
  const changes = event.changes.filter(
    ({ field }) => event.version > switchedAt || !ABOUT_CUSTOMER.includes(field),
  );
  return { ...pick(event, SHOWN), lat, lon, distanceToPinM, changes, workCustomerId: null };
}
