import { isAwayOn, type Workload } from '@dispatch/domain';
import { type ReactElement, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Chip, Chips } from '@/components/chip';
import { dayOf } from '@/components/format';
import { dayProblem } from '@/components/forms/day-picker';
import { Field } from '@/components/forms/field';
import { useIsDesk } from '@/components/layout';
import { Sheet } from '@/components/sheets/sheet';
import { useNow } from '@/queries/session';
import { TechnicianPicker } from '../../assign/technician-picker';
import { useWorkloads } from '../../queries/tasks';
import { useTeam } from '../../queries/team';
import type { TaskForm } from './use-task-form';

const OFFERED = { desk: 6, phone: 2 };

const bookings = ({ bookedTimes }: Workload): number => bookedTimes.length;

/** The least busy on that day. They are fixed once known, so that no chip moves under the finger. */
function useOffered(day: string): Workload[] {
  const { data = [], isFetchedAfterMount } = useWorkloads({ day });
  const [offer, setOffer] = useState({ day: '', ids: [] as string[] });
  const present = data.filter(({ isAway }) => !isAway).sort((a, b) => bookings(a) - bookings(b));
  if (isFetchedAfterMount && offer.day !== day) setOffer({ day, ids: present.map(({ id }) => id) });
  return offer.ids.flatMap((id) => present.find((person) => person.id === id) ?? []);
}

export function TechnicianField({ form }: { form: TaskForm }): ReactElement {
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'technicianId' });
  const [typedDay, customerId] = useWatch({ control, name: ['scheduledFor', 'customerId'] });
  const today = dayOf(useNow());
  const day = typedDay && !dayProblem(typedDay) && typedDay > today ? typedDay : today;
  const offered = useOffered(day).slice(0, useIsDesk() ? OFFERED.desk : OFFERED.phone);
  const chosen = useTeam().data?.find(({ id }) => id === field.value);
  const people =
    chosen && !offered.some(({ id }) => id === chosen.id) ? [...offered, chosen] : offered;
  const [isPicking, setIsPicking] = useState(false);

  function pick(id: string | null): void {
    field.onChange(id);
    setIsPicking(false);
  }

  return (
    <Field
      label="Technician"
      hint={chosen && isAwayOn(day, chosen) ? `${chosen.name} is away on that day.` : undefined}
      error={fieldState.error?.message}
    >
      <Chips>
        {people.map(({ id, name }) => (
          <Chip
            key={id}
            isNarrow
            label={name}
            isSelected={id === field.value}
            onPress={() => pick(id === field.value ? null : id)}
          />
        ))}
        <Chip
          label="All technicians"
          icon="expand-more"
          isSelected={false}
          onPress={() => setIsPicking(true)}
        />
      </Chips>
      {isPicking && (
        <Sheet title="Assign to" onClose={() => setIsPicking(false)}>
          <TechnicianPicker
            taskId={form.saved?.id}
            day={day}
            customerId={customerId || undefined}
            currentId={field.value ?? null}
            onPick={pick}
          />
        </Sheet>
      )}
    </Field>
  );
}
