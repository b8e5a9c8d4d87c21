import type { WorkTask } from '@dispatch/client';
import { isHeld, isOnVisit, positionOf } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { DetailLine } from '@/components/detail-line';
import { EmptyState } from '@/components/empty-state';
import { Card, Section } from '@/components/layout';
import { NotLoaded } from '@/components/load-state';
import { Page } from '@/components/page';
import { TaskPlace } from '@/components/map/task-place';
import { TaskSummary } from '@/components/tasks/task-summary';
import { UnreadNote } from '@/components/tasks/unread-note';
import { NoteComposer } from '@/components/timeline/note-composer';
import { Timeline } from '@/components/timeline/timeline';
import type { ScreenProps } from '@/navigation/routes';
import { openDirections } from '@/platform/links';
import { showToast } from '@/platform/toast';
import { useNow } from '@/queries/session';
import { LocationBanner } from '../location/location-banner';
import { sharingOf } from '../location/sharing';
import { useOwnPin } from '../location/use-own-pin';
import { Notices } from '../sync/notices';
import { OfflineBanner, SyncBadge } from '../sync/sync-marks';
import { requireStored, useLocation, useTechnician, useWork, useWorkTask } from '../use-technician';
import { NextJob, StartOnSiteButton, useOffers } from './next-job';
import { StepButtons } from './step-buttons';
import { longVisitReminder } from '../location/visit-bar';

function VisitStatus({ taskId }: { taskId: string }): ReactElement {
  const { dismissArrivalPrompt } = useTechnician();
  const isNear = useLocation((view) => view.arrivalPromptTaskId === taskId);
  const sharing = useLocation(sharingOf);
  return (
    <>
      {isNear && (
        <Banner
          tone="info"
          icon="place"
          title="Arrived?"
          lines={['You are near the customer’s pin.']}
          actions={[{ label: 'Not yet', onPress: dismissArrivalPrompt }]}
        />
      )}
      <DetailLine isBrief icon={sharing.icon}>
        {sharing.label}
      </DetailLine>
    </>
  );
}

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
  const ownPin = useOwnPin();
  const now = useNow();
  const openTask = (other: string): void => navigation.replace('Task', { id: other });

  function leaveDeclined(): void {
    showToast('Task declined');
    navigation.goBack();
  }

  const pin = positionOf(task.customer);
  const reminder = longVisitReminder(task, now);
  const isVisit = isOnVisit(task.status);
  const footer = isHeld(task.status) ? (
    <>
      {isVisit && <VisitStatus taskId={id} />}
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
      {reminder && (
        <Banner
          icon="schedule"
          title={reminder}
          lines={['If you have left, complete or pause it. That also stops sharing your location.']}
        />
      )}
      <TaskSummary task={task} badge={<SyncBadge mark={task.sync} />} />
      {isVisit && <LocationBanner />}
      <TaskPlace
        task={task}
        technicianPin={isVisit ? ownPin : undefined}
        action={
          pin && (
            <Button
              isSmall
              icon="directions"
              label="Navigate"
              onPress={() => openDirections(pin)}
            />
          )
        }
      />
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
