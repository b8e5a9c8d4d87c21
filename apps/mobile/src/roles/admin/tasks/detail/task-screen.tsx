import type { Task } from '@dispatch/domain';
import { type ReactElement, useRef } from 'react';
import { Button } from '@/components/button';
import { Card, Section } from '@/components/layout';
import { Loaded } from '@/components/loaded';
import { NotLoaded, OutOfDateBanner } from '@/components/load-state';
import { Columns, Page } from '@/components/page';
import { TaskPlace } from '@/components/map/task-place';
import { TaskSummary } from '@/components/tasks/task-summary';
import { NoteComposer } from '@/components/timeline/note-composer';
import { Timeline } from '@/components/timeline/timeline';
import type { ScreenProps } from '@/navigation/routes';
import { newId } from '@/platform/ids';
import { useNow } from '@/queries/session';
import { technicianPins } from '../../live/contact';
import { useLiveRow, useTrail } from '../../queries/live';
import { useWrite } from '../../queries/use-write';
import { useEvents, useTask } from '../../queries/tasks';
import { TaskActions } from './task-actions';
import { TechnicianLines } from './technician-lines';

function TaskTimeline({ taskId }: { taskId: string }): ReactElement {
  const events = useEvents(taskId);
  const write = useWrite();
  const unconfirmed = useRef<{ id: string; note: string } | null>(null);

  async function add(note: string): Promise<void> {
    // Sent again after a lost reply, the same note keeps its id and is stored once.
    if (unconfirmed.current?.note !== note) unconfirmed.current = { id: newId(), note };
    await write('addNote', { id: taskId, body: unconfirmed.current });
    unconfirmed.current = null;
  }

  return (
    <Section title="Timeline">
      <Card>
        {events.data ? <Timeline events={events.data} /> : <NotLoaded query={events} />}
        <NoteComposer taskId={taskId} onAdd={add} />
      </Card>
    </Section>
  );
}

function Whereabouts({
  task,
  onEditCustomer,
}: {
  task: Task;
  onEditCustomer: () => void;
}): ReactElement {
  const live = useLiveRow(task);
  const trail = useTrail(task, live?.lastSeenAt);
  const [pin] = technicianPins(live ? [live] : [], useNow());
  return (
    <TaskPlace
      task={task}
      technicianPin={pin}
      trail={trail}
      action={
        <Button isSmall look="tinted" icon="storefront" label="Customer" onPress={onEditCustomer} />
      }
    />
  );
}

export function TaskScreen({ route, navigation }: ScreenProps<'Task'>): ReactElement {
  const { id } = route.params;
  const query = useTask(id);
  return (
    <Loaded query={query}>
      {(task) => (
        <Page isWide key={id}>
          <OutOfDateBanner query={query} />
          <Columns
            top={
              <TaskSummary task={task}>
                <TechnicianLines task={task} />
                <TaskActions
                  task={task}
                  onEdit={() => navigation.navigate('EditTask', { id })}
                  onDeleted={navigation.goBack}
                />
              </TaskSummary>
            }
            aside={
              <Whereabouts
                task={task}
                onEditCustomer={() => navigation.navigate('Customer', { id: task.customerId })}
              />
            }
            bottom={<TaskTimeline taskId={id} />}
          />
        </Page>
      )}
    </Loaded>
  );
}
