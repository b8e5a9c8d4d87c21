import { machineOf, positionOf, precisionOf, type Task } from '@dispatch/domain';
import { formatTime, joinParts } from '../format';
import { statusLabel } from '../labels';
import type { MapPin } from './types';

/** A task's pin at its customer, or none if the customer has no position. */
export function taskPin(task: Task, caption?: string): MapPin[] {
  const { id, status, customer, scheduledTime, technician } = task;
  const position = positionOf(customer);
  if (!position) return [];
  const choice = {
    title: task.title,
    detail: joinParts(
      machineOf(task),
      customer.name,
      statusLabel(status),
      scheduledTime && formatTime(scheduledTime),
      technician?.name,
    ),
  };
  const pinPrecision = precisionOf(customer);
  const title = customer.name;
  return [
    {
      id,
      testID: `job-${id}`,
      kind: 'customer',
      position,
      status,
      pinPrecision,
      title,
      caption,
      choice,
    },
  ];
}
