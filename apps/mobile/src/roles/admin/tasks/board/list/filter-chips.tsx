import { type ReactElement, useState } from 'react';
import { Chip } from '@/components/chip';
import { formatDay } from '@/components/format';
import type { HomeProps } from '@/navigation/routes';
import { useNow } from '@/queries/session';
import { TechnicianFilter } from '../../../search/technician-filter';
import { DaySheet } from '../parts/day-sheet';
import { DUE_FILTERS, DUE_LABELS, type ListFilter } from './filters';

interface Props extends Pick<HomeProps, 'setParams'> {
  filter: ListFilter;
}

/** The filters beside the status: a technician, open or overdue, and a day. */
export function FilterChips({ filter, setParams }: Props): ReactElement {
  const [isChoosingDay, setIsChoosingDay] = useState(false);
  const now = useNow();
  return (
    <>
      <TechnicianFilter
        technicianId={filter.technicianId}
        onChange={(technicianId) => setParams({ technicianId })}
      />
      {DUE_FILTERS.map((due) => (
        <Chip
          key={due}
          label={DUE_LABELS[due]}
          isSelected={due === filter.due}
          onPress={() => setParams({ due: due === filter.due ? undefined : due })}
        />
      ))}
      <Chip
        icon="event"
        label={filter.from ? formatDay(filter.from, now) : 'Any day'}
        isSelected={!!filter.from}
        onPress={() => setIsChoosingDay(true)}
      />
      {isChoosingDay && (
        <DaySheet
          canClear={!!filter.from}
          onChoose={(day) => setParams({ day })}
          onClose={() => setIsChoosingDay(false)}
        />
      )}
    </>
  );
}
