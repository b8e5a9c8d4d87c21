import { isOnVisit, type Task, type TaskEvent } from '@dispatch/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, useRef } from 'react';
import { ErrorBanner } from '@/components/banner';
import { Card, Section } from '@/components/layout';
import { Loaded } from '@/components/loaded';
import { NotLoaded, OutOfDateBanner } from '@/components/load-state';
import { Page } from '@/components/page';
import { TaskMap } from '@/components/map/task-place';
import { NotesBanner } from '@/components/tasks/unread-note';
import { NoteComposer } from '@/components/timeline/note-composer';
import { Timeline } from '@/components/timeline/timeline';
import { useGuardedMutation } from '@/components/use-guarded-mutation';
import type { ScreenProps } from '@/navigation/routes';
import { useTitle } from '@/navigation/use-title';
import { newId } from '@/platform/ids';
import { useNow } from '@/queries/session';
import { ArrivalPin } from '../../customers/pin/arrival-pin';
import { technicianPins } from '../../live/contact';
import { useLiveRow, useTrail } from '../../queries/live';
import { useUnreadNoteIds } from '../../queries/notes';
import { useWrite } from '../../queries/use-write';
import { useEvents, useTask } from '../../queries/tasks';
import { RefusedWork } from './refused-work';
import { TaskActions } from './task-actions';
import { TaskFacts } from './task-facts';
import { Visits } from './visits';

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

function UnreadNotes({ task, events = [] }: { task: Task; events?: TaskEvent[] }): ReactElement {
  const write = useWrite();
  const unread = useUnreadNoteIds([task]);
  const notes = events.filter(({ id }) => unread.includes(id));
  const reading = useGuardedMutation(() =>
    write('readNotes', { body: { ids: notes.map(({ id }) => id) } }),
  );
  return (
    <>
      <NotesBanner notes={notes} onSeen={() => reading.mutate()} />
      <ErrorBanner message={reading.errorMessage} />
    </>
  );
}

function Whereabouts({ task }: { task: Task }): ReactElement {
  const live = useLiveRow(task);
  const trail = useTrail(task, live?.lastSeenAt);
  const [pin] = technicianPins(live ? [live] : [], useNow());
  return (
    <Section title="Map">
      <TaskMap task={task} technicianPin={pin} trail={trail} />
    </Section>
  );
}

export function TaskScreen({ route, navigation }: ScreenProps<'Task'>): ReactElement {
  const { id } = route.params;
  const query = useTask(id);
  const events = useEvents(id);
  useTitle(query.data?.customer.name);
  return (
    <Loaded query={query}>
      {(task) => (
        <Page
          key={id}
          banners={<OutOfDateBanner query={query} />}
          footer={
            <TaskActions
              task={task}
              onEdit={() => navigation.navigate('EditTask', { id })}
              onOpenCustomer={() => navigation.navigate('Customer', { id: task.customerId })}
              onDeleted={navigation.goBack}
            />
          }
        >
          <RefusedWork task={task} events={events.data} />
          <UnreadNotes task={task} events={events.data} />
          <ArrivalPin task={task} events={events.data} />
          <TaskFacts task={task} onOpen={(other) => navigation.push('Task', { id: other })} />
          <Visits task={task} />
          {isOnVisit(task.status) && <Whereabouts task={task} />}
          <TaskTimeline taskId={id} events={events} />
          {!isOnVisit(task.status) && <Whereabouts task={task} />}
        </Page>
      )}
    </Loaded>
  );
}
