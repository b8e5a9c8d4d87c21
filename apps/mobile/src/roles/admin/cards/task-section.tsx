import type { Query } from '@dispatch/client';
import { byWorkOrder } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { shopClock } from '@/components/format';
import { Section } from '@/components/layout';
import { NextPageState } from '@/components/lists/card-list';
import { useShown } from '@/components/lists/use-shown';
import { NotLoaded } from '@/components/load-state';
import { stopRows, useUnfolded } from '@/components/tasks/stops';
import { useNow } from '@/queries/session';
import { fonts } from '@/theme';
import { useTasks } from '../queries/tasks';
import { AdminTaskCard } from './admin-task-card';
import { contentOfRow, partialSummary } from './task-content';

interface Props {
  title: string;
  filter: Query<'listTasks'>;
  onOpen: (id: string) => void;
}

/** The tasks of one customer or technician, inside their screen. */
export function TaskSection({ title, filter, onOpen }: Props): ReactElement {
  const tasks = useTasks(filter);
  const [unfolded, toggle] = useUnfolded();
  const lastLoaded = tasks.hasMore ? tasks.items?.at(-1) : undefined;
  const now = shopClock(useNow());
  const items = [...(tasks.items ?? [])];
  if (filter.due === 'open') items.sort(byWorkOrder(now));
  const { shown, moreButton } = useShown(stopRows(items, unfolded), {
    first: 4,
    label: `Show more ${title.toLowerCase()}`,
    hasMore: tasks.hasMore && !tasks.nextPage,
    onNearEnd: tasks.loadMore,
  });
  return (
    <Section title={title}>
      {!tasks.items && <NotLoaded query={tasks} />}
      {tasks.items?.length === 0 && <Text style={fonts.detail}>None.</Text>}
      {shown.map((row) => (
        <AdminTaskCard
          key={row.key}
          content={contentOfRow(row, row.stop && partialSummary(row.stop, filter, lastLoaded))}
          isAtCustomer={!!filter.customerId}
          isExpanded={row.stop && row.isUnfolded}
          onPress={() => (row.stop ? toggle : onOpen)(row.key)}
        />
      ))}
      {moreButton ?? <NextPageState page={tasks.nextPage} />}
    </Section>
  );
}
