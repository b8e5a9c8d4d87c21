import { describeMachine, isOpen, type Machine, type Task } from '@dispatch/domain';
import { type ReactElement, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Chip, Chips } from '@/components/chip';
import { dayOf, PRIORITY_LABELS, TYPE_LABELS } from '@/components/format';
import { Field } from '@/components/forms/field';
import { FormChoice, FormText } from '@/components/forms/form-fields';
import { Option } from '@/components/lists/option';
import { Sheet } from '@/components/sheets/sheet';
import { DayPicker } from '@/components/forms/day-picker';
import { useNow } from '@/queries/session';
import { useTeam } from '../../queries/team';
import { TechnicianPicker } from '../../assign/technician-picker';
import type { TaskForm } from './task-values';

interface Props {
  form: TaskForm;
  /** The saved task, when one is being edited. */
  task?: Task;
}

function MachineField({ form, machines }: Props & { machines: Machine[] }): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'machineId' });

  function pick(id: string): void {
    field.onChange(id === field.value ? null : id);
    form.setValue('machineText', '', { shouldDirty: true });
  }

  return (
    <>
      {machines.length > 0 && (
        <Field label="Machine" error={fieldState.error?.message}>
          {machines.map((machine) => (
            <Option
              key={machine.id}
              title={describeMachine(machine)}
              isSelected={machine.id === field.value}
              onPress={() => pick(machine.id)}
            />
          ))}
        </Field>
      )}
      {!field.value && (
        <FormText
          control={form.control}
          name="machineText"
          label={machines.length > 0 ? 'Another machine' : 'Machine'}
          placeholder="Brand and model, if known"
        />
      )}
    </>
  );
}

function DayField({ form }: Props): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'scheduledFor' });
  const now = useNow();
  const shortcuts = { 'No date': null, Today: dayOf(now), Tomorrow: dayOf(now, 1) };
  return (
    <Field label="Scheduled date" error={fieldState.error?.message}>
      <DayPicker label="Scheduled date" value={field.value ?? null} onChange={field.onChange} />
      <Chips>
        {Object.entries(shortcuts).map(([label, day]) => (
          <Chip
            key={label}
            label={label}
            isSelected={field.value === day}
            onPress={() => field.onChange(day)}
          />
        ))}
      </Chips>
    </Field>
  );
}

function TechnicianField({ form, task }: Props): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'technicianId' });
  const day = useWatch({ control: form.control, name: 'scheduledFor' });
  const team = useTeam();
  const [isPicking, setIsPicking] = useState(false);
  const name = field.value
    ? (team.data?.find(({ id }) => id === field.value)?.name ?? '…')
    : 'No technician yet';

  function pick(id: string | null): void {
    field.onChange(id);
    setIsPicking(false);
  }

  return (
    <Field label="Technician" error={fieldState.error?.message}>
      <Option
        label={`Technician: ${name}`}
        title={name}
        icon="expand-more"
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <Sheet title="Assign to" onClose={() => setIsPicking(false)}>
          <TechnicianPicker
            taskId={task?.id}
            day={day}
            currentId={field.value ?? null}
            onPick={pick}
          />
        </Sheet>
      )}
    </Field>
  );
}

/** Everything in the editor below the customer. */
export function TaskFields({
  form,
  task,
  machines,
}: Props & { machines: Machine[] }): ReactElement {
  const { control } = form;
  return (
    <>
      <FormText
        control={control}
        name="title"
        label="Title"
        placeholder="Skips stitches on denim"
      />
      <FormChoice control={control} name="type" label="Issue type" choices={TYPE_LABELS} />
      <MachineField form={form} machines={machines} />
      <FormText control={control} name="description" kind="multiline" label="Description" />
      <FormChoice control={control} name="priority" label="Priority" choices={PRIORITY_LABELS} />
      <DayField form={form} />
      {(!task || isOpen(task.status)) && <TechnicianField form={form} task={task} />}
    </>
  );
}
