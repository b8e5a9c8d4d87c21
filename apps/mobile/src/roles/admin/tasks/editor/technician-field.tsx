import { type ReactElement, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { dayProblem } from '@/components/forms/day-picker';
import { Field } from '@/components/forms/field';
import { Option } from '@/components/lists/option';
import { Sheet } from '@/components/sheets/sheet';
import { TechnicianPicker } from '../../assign/technician-picker';
import { useTeam } from '../../queries/team';
import type { TaskForm } from './use-task-form';

export function TechnicianField({ form }: { form: TaskForm }): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'technicianId' });
  const [day, customerId] = useWatch({
    control: form.control,
    name: ['scheduledFor', 'customerId'],
  });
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
            taskId={form.saved?.id}
            day={dayProblem(day) ? null : day}
            customerId={customerId || undefined}
            currentId={field.value ?? null}
            onPick={pick}
          />
        </Sheet>
      )}
    </Field>
  );
}
