import type { Query } from '@dispatch/client';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { Button } from '@/components/button';
import { Section } from '@/components/layout';
import { NextPageState } from '@/components/lists/card-list';
import { NotLoaded } from '@/components/load-state';
import { stopRows, useUnfolded } from '@/components/tasks/stops';
import { fonts } from '@/theme';
import { AdminTaskCard } from './admin-task-card';
import { AdminStopCard, partialSummary } from './admin-stop-card';
import { useTasks } from '../queries/tasks';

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
  return (
    <Section title={title}>
      {!tasks.items && <NotLoaded query={tasks} />}
      {tasks.items?.length === 0 && <Text style={fonts.detail}>None.</Text>}
      {stopRows(tasks.items ?? [], unfolded).map((row) =>
        row.task ? (
          <AdminTaskCard key={row.key} task={row.task} onPress={() => onOpen(row.key)} />
        ) : (
          <AdminStopCard
            key={row.key}
            stop={row.stop}
            isUnfolded={row.isUnfolded}
            summary={partialSummary(row.stop, filter, lastLoaded)}
            onPress={() => toggle(row.key)}
          />
        ),
      )}
      <NextPageState page={tasks.nextPage} />
      {tasks.hasMore && !tasks.nextPage && (
        <Button isSmall look="tinted" label="Show older tasks" onPress={tasks.loadMore} />
      )}
    </Section>
  );
}
