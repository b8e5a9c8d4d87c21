import { describeReason, newTaskInput, scheduleProblem, type Task } from '@dispatch/domain';
import * as z from 'zod';
import { pickedDay, pickedTime } from '@/components/forms/day-picker';
import type { DraftField } from '@/components/forms/merge';

export const taskFormSchema = newTaskInput
  .pick({
    customerId: true,
    machineText: true,
    type: true,
    title: true,
    description: true,
    priority: true,
    technicianId: true,
    plannedMinutes: true,
    showsEarlierRepairs: true,
  })
  .extend({ machineIds: z.array(z.string()), scheduledFor: pickedDay, scheduledTime: pickedTime })
  .superRefine((values, context) => {
    const reason = scheduleProblem(values);
    if (reason)
      context.addIssue({
        code: 'custom',
        path: ['scheduledTime'],
        message: describeReason({ reason }),
      });
  });

export type TaskValues = z.input<typeof taskFormSchema>;
export type CheckedTask = z.output<typeof taskFormSchema>;

export const TASK_FIELDS: DraftField<TaskValues>[] = [
  { label: 'Customer', names: ['customerId'] },
  { label: 'Title', names: ['title'], isText: true },
  { label: 'Issue type', names: ['type'] },
  { label: 'Machine', names: ['machineIds', 'machineText'] },
  { label: 'Description', names: ['description'], isText: true },
  { label: 'Priority', names: ['priority'] },
  { label: 'Scheduled date', names: ['scheduledFor'] },
  { label: 'Time', names: ['scheduledTime'] },
  { label: 'Length', names: ['plannedMinutes'] },
  { label: 'Earlier repairs', names: ['showsEarlierRepairs'] },
  { label: 'Technician', names: ['technicianId'] },
];

export function valuesOf(task: Partial<Task>): TaskValues {
  return {
    customerId: task.customerId ?? '',
    machineIds: task.machineId ? [task.machineId] : [],
    // A listed machine is the one that counts, where a program has stored both.
    machineText: (!task.machineId && task.machineText) || '',
    type: task.type ?? 'repair',
    title: task.title ?? '',
    description: task.description ?? '',
    priority: task.priority ?? 'normal',
    scheduledFor: task.scheduledFor ?? null,
    scheduledTime: task.scheduledTime ?? null,
    plannedMinutes: task.plannedMinutes ?? null,
    showsEarlierRepairs: task.showsEarlierRepairs ?? true,
    technicianId: task.technicianId ?? null,
  };
}
