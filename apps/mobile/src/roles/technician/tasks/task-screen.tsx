import type { WorkTask } from '@dispatch/client';
import { isHeld, isOnVisit } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/empty-state';
import { Card, Section } from '@/components/layout';
import { NotLoaded } from '@/components/load-state';
import { Page } from '@/components/page';
import { TaskSummary } from '@/components/tasks/task-summary';
import { UnreadNote } from '@/components/tasks/unread-note';
import { NoteComposer } from '@/components/timeline/note-composer';
import { Timeline } from '@/components/timeline/timeline';
import type { ScreenProps } from '@/navigation/routes';
import { showToast } from '@/platform/toast';
import { VisitBanners, VisitStatus } from '../location/visit-status';
import { VisitPlace } from '../map/visit-place';
import { Notices } from '../sync/notices';
import { OfflineBanner, SyncBadge } from '../sync/sync-marks';
import { requireStored, useTechnician, useWork, useWorkTask } from '../use-technician';
import { NextJob, StartOnSiteButton, useOffers } from './next-job';
import { StepButtons } from './step-buttons';

type Navigation = Pick<ScreenProps<'Task'>, 'navigation'>;

function Messages({ taskId, navigation }: Navigation & { taskId: string }): ReactElement {
  return (
    <>
      <OfflineBanner onDetails={() => navigation.navigate('Sync')} />
      <Notices about={(id) => id === taskId} />
    </>
  );
}

function TaskPage({ task, navigation }: Navigation & { task: WorkTask }): ReactElement {
  const { id } = task;
  const { work } = useTechnician();
  const { next, canStartOnSite } = useOffers(task);
  const openTask = (other: string): void => navigation.replace('Task', { id: other });

  function leaveDeclined(): void {
    showToast('Task declined');
    navigation.goBack();
  }

  const isVisit = isOnVisit(task.status);
  const footer = isHeld(task.status) ? (
    <>
      {isVisit && <VisitStatus />}
      {canStartOnSite && <StartOnSiteButton task={task} look="tinted" label="Start this machine" />}
      <StepButtons
        key={task.assignedVersion}
        task={task}
        onDeclined={leaveDeclined}
        onOpenTask={openTask}
      />
    </>
  ) : (
    next && <NextJob completed={task} next={next} onOpenTask={openTask} />
  );
  return (
    <Page banners={<Messages taskId={id} navigation={navigation} />} footer={footer}>
      <UnreadNote taskId={id} events={task.events} />
      {isVisit && <VisitBanners />}
      <TaskSummary task={task} badge={<SyncBadge mark={task.sync} />} />
      <VisitPlace task={task} />
      <Section title="Timeline">
        <Card>
          <Timeline events={task.events} />
          {task.status !== 'cancelled' && (
            <NoteComposer
              taskId={id}
              onAdd={(note) => work.addNote(id, note).then(requireStored)}
            />
          )}
        </Card>
      </Section>
    </Page>
  );
}

export function TaskScreen({ route, navigation }: ScreenProps<'Task'>): ReactElement {
  const { id } = route.params;
  const { work } = useTechnician();
  const task = useWorkTask(id);
  const hasLoaded = useWork((state) => state.hasLoaded);
  if (task) return <TaskPage key={id} task={task} navigation={navigation} />;
  return (
    <Page banners={<Messages taskId={id} navigation={navigation} />}>
      {hasLoaded ? (
        <EmptyState
          icon="assignment-return"
          title="This task is not on your list"
          hint="It may have been given to someone else."
        />
      ) : (
        <NotLoaded query={{ error: null, refetch: work.retryNow }} />
      )}
    </Page>
  );
}
