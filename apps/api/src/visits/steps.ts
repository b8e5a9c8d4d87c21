import type { Status, Time, VisitStep } from '@dispatch/domain';
import type { Sql } from '../database/database';
import type { Tables } from '../database/tables';

export type VisitStepRow = VisitStep &
  Pick<
    Tables['events'],
    'seq' | 'id' | 'receivedAt' | 'timeUncertain' | 'deviceId' | 'workCustomerId'
  > & { taskStatus: Status; taskCustomerId: string };

/** A technician's steps on all tasks, in the order of the taps. Both ends are included. */
export function readVisitSteps(
  sql: Sql,
  technicianId: string,
  { from, to }: { from: Time; to: Time },
): Promise<VisitStepRow[]> {
  return sql
    .selectFrom('events')
    .innerJoin('tasks', 'tasks.id', 'events.taskId')
    .select([
      'events.seq',
      'events.id',
      'taskId',
      'fromStatus',
      'toStatus',
      'at',
      'receivedAt',
      'timeUncertain',
      'refusalCode',
      'assignmentEndedAt',
      'deviceId',
      'workCustomerId',
      'tasks.status as taskStatus',
      'tasks.customerId as taskCustomerId',
      'tasks.completedAt as taskCompletedAt',
    ])
    .$narrowType<{ toStatus: Status }>()
    .where('byUserId', '=', technicianId)
    .where((eb) => eb('isVisitStep', '=', eb.lit(1)))
    .where('at', '>=', from)
    .where('at', '<=', to)
    .orderBy('at')
    .orderBy('events.seq')
    .execute();
}

/** Returns the time of the earliest step that this concerns, or null if there is none. */
export async function endAssignmentOfSteps(
  sql: Sql,
  taskId: string,
  assignmentEndedAt: Time,
): Promise<Time | null> {
  const steps = await sql
    .updateTable('events')
    .set({ assignmentEndedAt })
    .where('taskId', '=', taskId)
    .where('isVisitStep', '=', 1)
    .where('assignmentEndedAt', 'is', null)
    .returning('at')
    .execute();
  return steps.length > 0 ? Math.min(...steps.map(({ at }) => at)) : null;
}
