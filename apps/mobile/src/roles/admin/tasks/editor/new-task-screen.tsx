import { type ReactElement, useState } from 'react';
import { useLeaveGuard } from '@/components/sheets/use-leave-guard';
import { changedFrom } from '@/components/forms/use-saving-form';
import { useIsDesk } from '@/components/layout';
import type { ScreenProps } from '@/navigation/routes';
import { confirmByTouch } from '@/platform/haptics';
import { newId } from '@/platform/ids';
import { showToast } from '@/platform/toast';
import { useWrite } from '../../queries/use-write';
import { TaskEditor } from './task-editor';
import { type CheckedTask, useTaskForm } from './task-values';

export function NewTaskScreen({ route, navigation }: ScreenProps<'NewTask'>): ReactElement {
  // Made once, so that saving again after a lost reply makes no second task.
  const [id] = useState(newId);
  const [hasCustomerDraft, setHasCustomerDraft] = useState(false);
  const form = useTaskForm({ customerId: route.params?.customerId });
  const guard = useLeaveGuard(form.formState.isDirty || hasCustomerDraft);
  const [attempts, setAttempts] = useState<CheckedTask[]>([]);
  const write = useWrite();
  const isDesk = useIsDesk();

  const save = form.saveWith(async (values) => {
    setAttempts([...attempts, values]);
    const task = await write('createTask', { body: { ...values, id } });
    // An earlier attempt may be the one that was stored. Only what was typed since is sent after it.
    const typedSince: Partial<CheckedTask> = Object.assign(
      {},
      ...attempts.map((earlier) => changedFrom(earlier, values)),
    );
    const { customerId, machineId, technicianId, ...details } = typedSince;
    // Once someone has acted on the task, who has it and for whom is no longer this form's to say.
    const hasMovedOn = task.version > 1;
    const changed = changedFrom(task, hasMovedOn ? details : typedSince);
    if (changed) await write('editTask', { id, body: { ...changed, version: task.version } });
    if (hasMovedOn)
      showToast('This task was already saved', {
        description: 'Check its customer and technician',
      });
    confirmByTouch();
    guard.leave(() => (isDesk ? navigation.replace('Task', { id }) : navigation.goBack()));
  });

  return (
    <>
      <TaskEditor form={form} onSave={save} onCustomerDraft={setHasCustomerDraft} />
      {guard.question}
    </>
  );
}
