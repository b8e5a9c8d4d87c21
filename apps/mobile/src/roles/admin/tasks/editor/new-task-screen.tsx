import { type ReactElement, useState } from 'react';
import { useIsDesk } from '@/components/layout';
import { useLeaveGuard } from '@/components/sheets/use-leave-guard';
import type { ScreenProps } from '@/navigation/routes';
import { confirmByTouch } from '@/platform/haptics';
import { showToast } from '@/platform/toast';
import { TaskEditor } from './task-editor';
import { useTaskForm } from './use-task-form';

export function NewTaskScreen({ route, navigation }: ScreenProps<'NewTask'>): ReactElement {
  const [hasCustomerDraft, setHasCustomerDraft] = useState(false);
  const form = useTaskForm(undefined, route.params);
  const guard = useLeaveGuard(form.hasChanges || hasCustomerDraft);
  const isDesk = useIsDesk();

  function save(): void {
    const count = form.getValues('machineIds').length;
    form.saveThen(({ id }) => {
      confirmByTouch();
      if (count > 1) showToast(`${count} tasks created`);
      guard.leave(() =>
        isDesk && count <= 1 ? navigation.replace('Task', { id }) : navigation.goBack(),
      );
    })();
  }

  return (
    <>
      <TaskEditor form={form} onSave={save} onCustomerDraft={setHasCustomerDraft} />
      {guard.question}
    </>
  );
}
