import { type ReactElement, useEffect, useState } from 'react';
import { dayOf } from '@/components/format';
import { dayProblem } from '@/components/forms/day-picker';
import { Loaded } from '@/components/loaded';
import { useLeaveGuard } from '@/components/sheets/use-leave-guard';
import type { ScreenProps, StackParams } from '@/navigation/routes';
import { confirmByTouch } from '@/platform/haptics';
import { showToast } from '@/platform/toast';
import { useNow } from '@/queries/session';
import { useCustomer } from '../../queries/customers';
import { TaskEditor } from './task-editor';
import { useTaskForm } from './use-task-form';

interface Props extends Pick<ScreenProps<'NewTask'>, 'navigation'> {
  first: StackParams['NewTask'];
}

function NewTaskForm({ first, navigation }: Props): ReactElement {
  const [hasCustomerDraft, setHasCustomerDraft] = useState(false);
  const form = useTaskForm(undefined, first);
  const guard = useLeaveGuard(form.hasChanges || hasCustomerDraft);

  // A slot that is picked on the lanes meanwhile joins what has been typed.
  const { technicianId = null, scheduledFor = null, scheduledTime = null } = first ?? {};
  const { setValue } = form;
  useEffect(() => {
    setValue('technicianId', technicianId);
    setValue('scheduledFor', scheduledFor);
    setValue('scheduledTime', scheduledTime);
  }, [setValue, technicianId, scheduledFor, scheduledTime]);

  function save(): void {
    const count = form.getValues('machineIds').length;
    form.saveThen(({ id }) => {
      confirmByTouch();
      if (count > 1) showToast(`${count} tasks created`);
      guard.leave(() => navigation.replace('Task', { id }));
    })();
  }

  return (
    <>
      <TaskEditor form={form} onSave={save} onCustomerDraft={setHasCustomerDraft} />
      {guard.question}
    </>
  );
}

/** Starts from the params. Any day but a coming one, such as "today" or a past one, is today. */
export function NewTaskScreen({ route, navigation }: ScreenProps<'NewTask'>): ReactElement {
  const { params = {} } = route;
  const { scheduledFor: day, customerId = '' } = params;
  const customer = useCustomer(customerId);
  const [today] = useState(dayOf(useNow()));
  const scheduledFor = day && (dayProblem(day) || day < today ? today : day);

  const form = (soleMachineId?: string): ReactElement => (
    <NewTaskForm
      key={`${customerId} ${params.machineId}`}
      first={{ machineId: soleMachineId, ...params, scheduledFor }}
      navigation={navigation}
    />
  );
  if (!customerId) return form();
  return (
    <Loaded keepsDeleted query={customer}>
      {({ machines }) => form(machines.length === 1 ? machines[0]?.id : undefined)}
    </Loaded>
  );
}
