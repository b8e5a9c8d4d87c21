import type { WorkTask } from '@dispatch/client';
import { isHeld, isOnVisit, isSameStop } from '@dispatch/domain';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/empty-state';
import { Card, Section, useIsTextLarge } from '@/components/layout';
import { NotLoaded } from '@/components/load-state';
import { Page } from '@/components/page';
import { machineTag } from '@/components/tasks/stops';
import { EarlierRepairs, TaskSummary } from '@/components/tasks/task-summary';
import { NotesBanner, useUnreadNotes } from '@/components/tasks/unread-note';
import { NoteComposer } from '@/components/timeline/note-composer';
import { Timeline } from '@/components/timeline/timeline';
import type { ScreenProps } from '@/navigation/routes';
import { useTitle } from '@/navigation/use-title';
import { showToast } from '@/platform/toast';
import { NavigateTip } from '../browser-tips';
import { VisitBanners, VisitStatus } from '../location/visit-status';
import { VisitCustomer, VisitMap } from '../map/visit-place';
import { Notices } from '../sync/notices';
import { OfflineBanner, SyncBadge } from '../sync/sync-status';
import { requireStored, useTechnician, useWork, useWorkTask } from '../use-technician';
import { NextJob, StartOnSiteButton, useOffers } from './next-job';
import { StepButtons } from './step-buttons';
import { NewTimeBadge } from './task-marks';

type Navigation = Pick<ScreenProps<'Task'>, 'navigation'>;

function Messages({ taskId, navigation }: Navigation & { taskId: string }): ReactElement {
  return (
    <>
      <OfflineBanner onDetails={() => navigation.navigate('Sync')} />
      <Notices isAboutOpenTask about={(notice) => notice.taskId === taskId} />
    </>
  );
}

function TaskPage({ task, navigation }: Navigation & { task: WorkTask }): ReactElement {
  const { id } = task;
  const { work } = useTechnician();
  const { next, canStartOnSite } = useOffers(task);
  const unread = useUnreadNotes([task]);
  const openTask = (other: string): void => navigation.replace('Task', { id: other });

  function leaveDeclined(): void {
    showToast(t`Task declined`);
    navigation.goBack();
  }

  const isVisit = isOnVisit(task.status);
  const stopTasks = useWork((state) => state.tasks).filter((other) => isSameStop(other, task));
  // At a round, the machine is what tells this screen from the last one.
  useTitle(stopTasks.length > 1 ? (task.machine?.serial ?? machineTag(task)) : t`Task`);
  // Large text leaves the foot of the screen room for its buttons alone.
  const isTextLarge = useIsTextLarge();
  const status = isVisit && <VisitStatus />;
  const footer = isHeld(task.status) ? (
    <>
      {!isTextLarge && status}
      {canStartOnSite && (
        <StartOnSiteButton task={task} look="tinted" label={t`Start this machine`} />
      )}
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
      <NotesBanner {...unread} />
      {isTextLarge && status}
      {isVisit && <VisitBanners />}
      <TaskSummary
        task={task}
        stopTasks={stopTasks}
        badge={
          <>
            <NewTimeBadge tasks={[task]} />
            <SyncBadge status={task.sync} />
          </>
        }
        customer={
          <>
            <VisitCustomer task={task} hasNavigate={!isTextLarge || !isHeld(task.status)} />
            {isVisit && <NavigateTip />}
          </>
        }
      />
      <EarlierRepairs task={task} />
      <VisitMap task={task} />
      <Section title={t`Timeline`}>
        <Card>
          <Timeline folds events={task.events} />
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
          title={t`This task is not on your list`}
          hint={t`It may have been given to someone else.`}
        />
      ) : (
        <NotLoaded query={{ error: null, refetch: work.retryNow }} />
      )}
    </Page>
  );
}
