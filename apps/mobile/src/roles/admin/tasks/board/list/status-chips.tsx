import type { Query } from '@dispatch/client';
import { type Status, STATUS_LABELS, STATUSES } from '@dispatch/domain';
import { type ReactElement, type ReactNode } from 'react';
import { Chip, Chips } from '@/components/chip';
import { useTaskCounts } from '../../../queries/tasks';

interface Props extends Query<'countTasks'> {
  status?: Status;
  scrolls: boolean;
  /** A chip before the statuses. */
  children: ReactNode;
  onChange: (status: Status | undefined) => void;
}

export function StatusChips({
  children,
  status,
  onChange,
  scrolls,
  ...filter
}: Props): ReactElement {
  const counts = useTaskCounts(filter);
  const total = counts && Object.values(counts).reduce((sum, count) => sum + count);
  return (
    <Chips scrolls={scrolls}>
      {children}
      <Chip label="All" count={total} isSelected={!status} onPress={() => onChange(undefined)} />
      {STATUSES.map((chip) => (
        <Chip
          key={chip}
          label={STATUS_LABELS[chip]}
          count={counts?.[chip]}
          isSelected={chip === status}
          onPress={() => onChange(chip === status ? undefined : chip)}
        />
      ))}
    </Chips>
  );
}
