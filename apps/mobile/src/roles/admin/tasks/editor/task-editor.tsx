import { type Customer, isOpen, type Task } from '@dispatch/domain';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { SaveButton } from '@/components/forms/save-button';
import { Page } from '@/components/page';
import { InlineCustomerEditor } from '../../customers/inline-customer-editor';
import { useCustomer } from '../../queries/customers';
import { CustomerField } from './customer-field';
import { TaskFields } from './task-fields';
import type { TaskForm } from './task-values';

interface Props {
  form: TaskForm;
  task?: Task;
  onSave: () => void;
  /** Told whether a customer is being entered, since leaving would lose that too. */
  onCustomerDraft: (isDrafting: boolean) => void;
  /** Shown above the Save button. */
  warning?: ReactNode;
  children?: ReactNode;
}

export function TaskEditor({
  form,
  task,
  onSave,
  onCustomerDraft,
  warning,
  children,
}: Props): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'customerId' });
  const loaded = useCustomer(field.value).data;
  // Shown at once, and also when its details cannot be loaded.
  const [picked, setPicked] = useState<Customer | null>(null);
  const customer = loaded ?? picked ?? undefined;
  const [customerDraft, setCustomerDraft] = useState<{ name: string } | null>(null);

  function draftCustomer(draft: { name: string } | null): void {
    setCustomerDraft(draft);
    onCustomerDraft(draft !== null);
  }

  function choose(choice: Customer | null): void {
    const customerId = choice?.id ?? '';
    setPicked(choice);
    if (customerId !== field.value)
      form.setValue('machineId', customerId === task?.customerId ? task.machineId : null, {
        shouldDirty: true,
      });
    field.onChange(customerId);
    draftCustomer(null);
  }

  if (customerDraft) {
    return (
      <InlineCustomerEditor
        customer={customer}
        name={customerDraft.name}
        onSaved={choose}
        onCancel={() => draftCustomer(null)}
      />
    );
  }

  // A task keeps its customer and machine even after they have been deleted.
  const isOwnCustomer = field.value === task?.customerId;
  const machines = loaded?.machines ?? [];
  const removedMachine =
    isOwnCustomer && task.machine && !machines.some(({ id }) => id === task.machineId)
      ? [task.machine]
      : [];
  return (
    <Page
      footer={
        <>
          {warning}
          <SaveButton form={form} onPress={onSave} />
        </>
      }
    >
      <CustomerField
        chosen={customer ?? (isOwnCustomer ? task.customer : undefined)}
        isFixed={task && !isOpen(task.status) && isOwnCustomer}
        error={fieldState.error?.message}
        onChange={choose}
        onCreate={(name) => draftCustomer({ name })}
        onPlacePin={() => draftCustomer({ name: '' })}
      />
      <TaskFields form={form} task={task} machines={[...removedMachine, ...machines]} />
      {children}
    </Page>
  );
}
