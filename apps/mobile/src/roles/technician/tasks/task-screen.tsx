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

export function TaskScreen({ route, navigation }: ScreenProps<'Task'>): ReactElement {
  const { id } = route.params;
  const { work } = useTechnician();
  const task = useWorkTask(id);
  const hasLoaded = useWork((state) => state.hasLoaded);
  const ownPin = useOwnPin();
  const now = useNow();

  const messages = (
    <>
      <OfflineBanner onDetails={() => navigation.navigate('Sync')} />
      <Notices about={(taskId) => taskId === id} />
    </>
  );
  if (!task) {
    return (
      <Page>
        {messages}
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

  function leaveDeclined(): void {
    showToast('Task declined');
    navigation.goBack();
  }

  const pin = positionOf(task.customer);
  const reminder = longVisitReminder(task, now);
  const isVisit = isOnVisit(task.status);
  return (
    <Page
      key={id}
      footer={
        isHeld(task.status) && (
          <>
            {isVisit && <VisitStatus taskId={id} />}
            <StepButtons
              key={task.assignedVersion}
              task={task}
              onDeclined={leaveDeclined}
              onOpenTask={(visitId) => navigation.replace('Task', { id: visitId })}
            />
          </>
        )
      }
    >
      {messages}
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
