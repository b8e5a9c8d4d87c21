import type { Query } from '@dispatch/client';
import { type Status, STATUS_LABELS, STATUSES } from '@dispatch/domain';
import { memo, type ReactElement } from 'react';
import { Chip, Chips } from '@/components/chip';
import { useIsDesk } from '@/components/layout';
import { useTaskCounts } from '../../queries/tasks';

interface Props extends Query<'countTasks'> {
  status: Status | undefined;
  onChange: (status: Status | undefined) => void;
}

export const StatusChips = memo(function StatusChips({
  status,
  onChange,
  ...filter
}: Props): ReactElement {
  const counts = useTaskCounts(filter);
  const total = counts && Object.values(counts).reduce((sum, count) => sum + count);
  const isDesk = useIsDesk();
  return (
    <Chips scrolls={!isDesk}>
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
});
