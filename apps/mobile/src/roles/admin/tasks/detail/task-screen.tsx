import type { Task, TaskEvent } from '@dispatch/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, useRef } from 'react';
import { Button } from '@/components/button';
import { Card, Section } from '@/components/layout';
import { Loaded } from '@/components/loaded';
import { NotLoaded, OutOfDateBanner } from '@/components/load-state';
import { Columns, Page } from '@/components/page';
import { TaskPlace } from '@/components/map/task-place';
import { TaskSummary } from '@/components/tasks/task-summary';
import { UnreadNote } from '@/components/tasks/unread-note';
import { NoteComposer } from '@/components/timeline/note-composer';
import { Timeline } from '@/components/timeline/timeline';
import type { ScreenProps } from '@/navigation/routes';
import { newId } from '@/platform/ids';
import { useNow } from '@/queries/session';
import { ArrivalPin } from '../../customers/pin/arrival-pin';
import { technicianPins } from '../../live/contact';
import { useLiveRow, useTrail } from '../../queries/live';
import { useWrite } from '../../queries/use-write';
import { useEvents, useTask } from '../../queries/tasks';
import { LinkedTasks } from './linked-tasks';
import { PrintReport } from './print-report';
import { RefusedWork } from './refused-work';
import { TaskActions } from './task-actions';
import { TechnicianLines } from './technician-lines';

function TaskTimeline({
  taskId,
  events,
}: {
  taskId: string;
  events: UseQueryResult<TaskEvent[]>;
}): ReactElement {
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
  onOpenCustomer,
}: {
  task: Task;
  onOpenCustomer: () => void;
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
        !task.customer.isDeleted && (
          <Button
            isSmall
            look="tinted"
            icon="storefront"
            label="Customer"
            onPress={onOpenCustomer}
          />
        )
      }
    />
  );
}

export function TaskScreen({ route, navigation }: ScreenProps<'Task'>): ReactElement {
  const { id } = route.params;
  const query = useTask(id);
  const events = useEvents(id);
  return (
    <Loaded query={query}>
      {(task) => (
        <Page isWide key={id} banners={<OutOfDateBanner query={query} />}>
          <RefusedWork task={task} events={events.data} />
          <UnreadNote taskId={id} events={events.data} />
          <ArrivalPin task={task} events={events.data} />
          <Columns
            top={
              <TaskSummary task={task} corner={<PrintReport task={task} events={events.data} />}>
                <TechnicianLines task={task} />
                <LinkedTasks
                  task={task}
                  onOpen={(other) => navigation.push('Task', { id: other })}
                />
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
                onOpenCustomer={() => navigation.navigate('Customer', { id: task.customerId })}
              />
            }
            bottom={<TaskTimeline taskId={id} events={events} />}
          />
        </Page>
      )}
    </Loaded>
  );
}
