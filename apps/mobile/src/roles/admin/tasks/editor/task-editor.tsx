import { type Customer, describeMachine, lockedReason, type Machine } from '@dispatch/domain';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, Text, View } from 'react-native';
import { Banner } from '@/components/banner';
import { dayOf } from '@/components/format';
import { FormChoice, FormText } from '@/components/forms/form-fields';
import { SaveButton } from '@/components/forms/save-button';
import { dayProblem } from '@/components/forms/day-picker';
import { priorityLabels, typeLabels } from '@/components/labels';
import { useIsDesk } from '@/components/layout';
import { Page } from '@/components/page';
import { ConfirmSheet } from '@/components/sheets/confirm-button';
import { useNow } from '@/queries/session';
import { fonts, space } from '@/theme';
import { describePastDay } from '../../assign/day-choice';
import { InlineCustomerEditor } from '../../customers/inline-customer-editor';
import { useCustomer } from '../../queries/customers';
import { CustomerField } from './customer-field';
import { MachineField, MachineText } from './machine-field';
import { RepairsField } from './repairs-field';
import { ScheduleFields } from './schedule-fields';
import { TechnicianField } from './technician-field';
import { TitleField } from './title-field';
import type { TaskForm } from './use-task-form';

interface Props {
  form: TaskForm;
  onSave: () => void;
  /** Told whether a customer is being entered, since leaving would lose that too. */
  onCustomerDraft: (isDrafting: boolean) => void;
  /** Shown above the Save button. */
  warning?: ReactNode;
  children?: ReactNode;
}

/** Stands beside Save, since the list of machines may be scrolled out of sight. */
function describeTicked(ids: string[], machines: Machine[] = []): string | undefined {
  if (ids.length > 1) return `${ids.length} machines, one task each`;
  const ticked = machines.find(({ id }) => id === ids[0]);
  if (ticked) return `For ${describeMachine(ticked)}`;
  return machines.length > 0 ? 'None of their machines is ticked' : undefined;
}

export function TaskEditor({
  form,
  onSave,
  onCustomerDraft,
  warning,
  children,
}: Props): ReactElement {
  const { control, saved: task } = form;
  const { field, fieldState } = useController({ control, name: 'customerId' });
  const machineIds = useWatch({ control, name: 'machineIds' });
  const taskCount = machineIds.length;
  const loaded = useCustomer(field.value).data;
  // Shown at once, and also when its details cannot be loaded.
  const [picked, setPicked] = useState<Customer | null>(null);
  const customer = loaded ?? (picked?.id === field.value ? picked : undefined);
  const [customerDraft, setCustomerDraft] = useState<{ name: string } | null>(null);

  const [pastDay, setPastDay] = useState<string>();
  const today = dayOf(useNow());
  const isDesk = useIsDesk();

  function save(): void {
    const day = form.getValues('scheduledFor');
    const isNewDay = day && day !== task?.scheduledFor && !dayProblem(day);
    if (isNewDay && day < today) setPastDay(day);
    else onSave();
  }

  function bringForward(priority: string): void {
    if (priority !== 'urgent' || form.getValues('scheduledFor') === today) return;
    // A time that was given for another day says nothing about today.
    if (form.getValues('scheduledFor')) form.setValue('scheduledTime', null);
    form.setValue('scheduledFor', today);
    form.clearErrors(['scheduledFor', 'scheduledTime']);
  }

  function draftCustomer(draft: { name: string } | null): void {
    setCustomerDraft(draft);
    onCustomerDraft(draft !== null);
  }

  function choose(choice: Customer | null): void {
    const customerId = choice?.id ?? '';
    setPicked(choice);
    if (customerId !== field.value) {
      if (customerId === task?.customerId && !form.getValues('machineText'))
        form.revert('machineIds');
      else form.setValue('machineIds', []);
    }
    field.onChange(customerId);
    draftCustomer(null);
    // On a phone, the keyboard would cover the usual titles.
    if (choice && isDesk && !form.getValues('title'))
      requestAnimationFrame(() => form.setFocus('title'));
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

  const ticked = !task && describeTicked(machineIds, loaded?.machines);
  const footer = (
    <>
      {warning}
      {ticked && <Text style={fonts.detail}>{ticked}</Text>}
      <SaveButton form={form} onPress={save} />
      {pastDay && (
        <ConfirmSheet
          title={describePastDay(pastDay)}
          consequence="Is that the day you meant?"
          confirmLabel="Save anyway"
          onConfirm={async () => onSave()}
          onClose={() => setPastDay(undefined)}
        />
      )}
    </>
  );
  // A changed list of machines could no longer be matched with the tasks that may be stored.
  if (form.isUnconfirmed && taskCount > 1) {
    return (
      <Page footer={footer}>
        <Banner
          icon="cloud-off"
          title={`These ${taskCount} tasks may already be saved`}
          lines={['No answer came. Save again to make sure: none is stored twice.']}
        />
      </Page>
    );
  }

  // A task keeps its customer and machine even after they have been deleted.
  const own = field.value === task?.customerId ? task : undefined;
  const machines =
    own?.machine && !loaded?.machines.some(({ id }) => id === own.machineId)
      ? [own.machine, ...(loaded?.machines ?? [])]
      : loaded?.machines;
  const isLocked = !!task && lockedReason(task) !== null;
  return (
    <Page footer={footer} onEnter={save}>
      <CustomerField
        chosen={customer ?? own?.customer}
        taskId={task?.id}
        isFixed={isLocked && !!own}
        error={fieldState.error?.message}
        onChange={choose}
        onCreate={(name) => draftCustomer({ name })}
        onPlacePin={() => draftCustomer({ name: '' })}
      />
      <TitleField form={form} />
      <ScheduleFields form={form} />
      {!isLocked && <TechnicianField form={form} />}
      <View style={styles.choices}>
        <FormChoice
          control={control}
          name="priority"
          label="Priority"
          choices={priorityLabels()}
          onChoose={isLocked ? undefined : bringForward}
        />
        <FormChoice control={control} name="type" label="Issue type" choices={typeLabels()} />
      </View>
      {machines ? (
        <MachineField
          key={field.value}
          form={form}
          customerId={field.value}
          machines={machines}
          allowsSeveral={!task && !form.isUnconfirmed}
        />
      ) : (
        <MachineText form={form} label="Machine" />
      )}
      <RepairsField form={form} />
      <FormText control={control} name="description" kind="multiline" label="Description" />
      {children}
    </Page>
  );
}

const styles = StyleSheet.create({
  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.lg,
  },
});
