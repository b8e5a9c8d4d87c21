import { type ReactElement, useState } from 'react';
import { Chip } from '@/components/chip';
import { dayOf, formatDay, joinParts } from '@/components/format';
import { Menu } from '@/components/menu';
import type { Filters, HomeProps } from '@/navigation/routes';
import { useNow } from '@/queries/session';
import { DaySheet } from '../parts/day-sheet';
import { DUE_FILTERS, DUE_LABELS, type ListFilter } from './filters';

const ANY_DAY = 'Any day';

interface Props extends Pick<HomeProps, 'setParams'> {
  filter: ListFilter;
}

/** One choice among open, overdue, paused and a day. */
export function DueMenu({ filter, setParams }: Props): ReactElement {
  const [isChoosingDay, setIsChoosingDay] = useState(false);
  const now = useNow();
  const { due, from: day } = filter;
  const choose = (choice: Filters): void =>
    setParams({ due: undefined, day: undefined, ...choice });
  const chosen = joinParts(due && DUE_LABELS[due], day && formatDay(day, now));
  const items = [
    { label: ANY_DAY, isSelected: !chosen, onPress: () => choose({}) },
    ...DUE_FILTERS.map((each) => ({
      label: DUE_LABELS[each],
      isSelected: each === due,
      onPress: () => choose({ due: each }),
    })),
    ...[dayOf(now), dayOf(now, 1)].map((each) => ({
      label: formatDay(each, now),
      isSelected: each === day,
      onPress: () => choose({ day: each }),
    })),
    { label: 'Another day', onPress: () => setIsChoosingDay(true) },
  ];
  return (
    <>
      <Menu
        label="When it is due"
        items={items}
        trigger={(open) => (
          <Chip icon="expand-more" label={chosen || ANY_DAY} isSelected={!!chosen} onPress={open} />
        )}
      />
      {isChoosingDay && (
        <DaySheet onChoose={(day) => choose({ day })} onClose={() => setIsChoosingDay(false)} />
      )}
    </>
  );
}
