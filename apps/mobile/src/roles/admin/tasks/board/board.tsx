import { type Status, type Task } from '@dispatch/domain';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AddButton } from '@/components/button';
import { SearchField } from '@/components/forms/text-field';
import { surfaces } from '@/components/layout';
import { CardList } from '@/components/lists/card-list';
import { space } from '@/theme';
import type { HomeProps } from '@/navigation/routes';
import { TechnicianFilter } from '../../search/technician-filter';
import { useSearch } from '../../search/use-search';
import { AdminTaskCard } from '../../cards/admin-task-card';
import { AssignSheet } from '../../assign/assign-sheet';
import { useTasks } from '../../queries/tasks';
import { NeedsAttention } from './needs-attention';
import { StatusChips } from './status-chips';

const NO_TASKS = {
  icon: 'assignment',
  title: 'No tasks yet, create the first one',
  hint: 'Tap + to add a repair and assign it.',
} as const;
const NO_MATCH = {
  icon: 'search-off',
  title: 'No tasks match',
  hint: 'Try other words, or another filter.',
} as const;

export function Board({ open, selectedId }: HomeProps): ReactElement {
  const search = useSearch();
  const [status, setStatus] = useState<Status>();
  const [technicianId, setTechnicianId] = useState<string>();
  const [assigning, setAssigning] = useState<Task | null>(null);

  const filter = { q: search.q || undefined, technicianId };
  const tasks = useTasks({ ...filter, status });
  const openTask = useCallback((id: string) => open('Task', { id }), [open]);
  const renderTask = useCallback(
    (task: Task) => (
      <AdminTaskCard
        task={task}
        isSelected={task.id === selectedId}
        onPress={() => openTask(task.id)}
        onAssign={() => setAssigning(task)}
      />
    ),
    [openTask, selectedId],
  );

  return (
    <View style={surfaces.page}>
      <CardList
        items={tasks.items}
        query={tasks}
        keyOf={(task) => task.id}
        onEndReached={tasks.loadMore}
        empty={search.q || status || technicianId ? NO_MATCH : NO_TASKS}
        header={
          <>
            <NeedsAttention onOpen={openTask} onAssign={setAssigning} />
            <View style={styles.searchLine}>
              <View style={surfaces.grow}>
                <SearchField label="Search tasks" {...search.field} />
              </View>
              <TechnicianFilter technicianId={technicianId} onChange={setTechnicianId} />
            </View>
            <StatusChips {...filter} status={status} onChange={setStatus} />
          </>
        }
        renderItem={renderTask}
      />
      <AddButton label="New task" onPress={() => open('NewTask')} />
      {assigning && <AssignSheet task={assigning} onClose={() => setAssigning(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  searchLine: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
