import { newTaskInput, type Task } from '@dispatch/domain';
import type * as z from 'zod';
import { type SavingForm, useSavingForm } from '@/components/forms/use-saving-form';

type TaskValues = z.input<typeof newTaskInput>;
export type CheckedTask = z.output<typeof newTaskInput>;
export type TaskForm = SavingForm<TaskValues, CheckedTask>;

export function valuesOf(task: Partial<Task>): TaskValues {
  return {
    customerId: task.customerId ?? '',
    machineId: task.machineId ?? null,
    machineText: task.machineText ?? '',
    type: task.type ?? 'repair',
    title: task.title ?? '',
    description: task.description ?? '',
    priority: task.priority ?? 'normal',
    scheduledFor: task.scheduledFor ?? null,
    technicianId: task.technicianId ?? null,
  };
}

export function useTaskForm(task: Partial<Task>): TaskForm {
  return useSavingForm({
    schema: newTaskInput,
    initial: valuesOf(task),
    fieldFor: { customer_has_no_pin: 'customerId', technician_not_active: 'technicianId' },
  });
}
