import { type ReactElement, useState } from 'react';
import { useLeaveGuard } from '@/components/forms/use-leave-guard';
import { changedFrom } from '@/components/forms/use-saving-form';
import { useIsDesk } from '@/components/layout';
import type { ScreenProps } from '@/navigation/routes';
import { confirmByTouch } from '@/platform/haptics';
import { newId } from '@/platform/ids';
import { useWrite } from '../../use-write';
import { TaskEditor } from './task-editor';
import { useTaskForm } from './task-values';

export function NewTaskScreen({ route, navigation }: ScreenProps<'NewTask'>): ReactElement {
  // Made once, so that saving again after a lost reply makes no second task.
  const [id] = useState(newId);
  const [hasCustomerDraft, setHasCustomerDraft] = useState(false);
  const form = useTaskForm({ customerId: route.params?.customerId });
  const guard = useLeaveGuard(form.formState.isDirty || hasCustomerDraft);
  const write = useWrite();
  const isDesk = useIsDesk();

  const save = form.saveWith(async (values) => {
    const task = await write('createTask', { body: { ...values, id } });
    const typedSince = changedFrom(task, values);
    if (typedSince) await write('editTask', { id, body: { ...typedSince, version: task.version } });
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
