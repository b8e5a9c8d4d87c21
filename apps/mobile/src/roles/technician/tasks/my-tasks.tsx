import { isOpen } from '@dispatch/domain';
import { type ReactElement, useMemo } from 'react';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { shopClock } from '@/components/format';
import { CardList } from '@/components/lists/card-list';
import { NotificationsOffBanner } from '@/components/notifications';
import { useUnfolded } from '@/components/tasks/stops';
import { useAction } from '@/components/use-action';
import type { HomeProps } from '@/navigation/routes';
import { useNow } from '@/queries/session';
import { LocationBanner } from '../location/location-banner';
import { Notices } from '../sync/notices';
import { OfflineBanner } from '../sync/sync-marks';
import { useTechnician, useWork } from '../use-technician';
import { MyTasksRow } from './list-rows';
import { inSections } from './sections';
import { VisitBar } from '../location/visit-bar';

const NO_TASKS = {
  icon: 'task-alt',
  title: 'No tasks assigned',
  hint: 'New tasks show here as soon as the admin assigns them.',
} as const;

export function MyTasks({ open, selectedId }: HomeProps): ReactElement {
  const { work } = useTechnician();
  const tasks = useWork((state) => state.tasks);
  const hasLoaded = useWork((state) => state.hasLoaded);
  const lastError = useWork((state) => state.lastError);
  const hasOlderHistory = useWork((state) => state.hasOlderHistory);
  const { day, time } = shopClock(useNow());
  const [opened, toggle] = useUnfolded();
  const rows = useMemo(() => inSections(tasks, { day, time }, opened), [tasks, day, time, opened]);
  const older = useAction();
  const hasOnlyHistory = tasks.length > 0 && !tasks.some((task) => isOpen(task.status));

  return (
    <>
      <CardList
        items={hasLoaded ? rows : undefined}
        query={{ error: lastError ? new Error(lastError) : null, refetch: () => work.retryNow() }}
        keyOf={(row) => row.key}
        typeOf={(row) => row.type}
        empty={NO_TASKS}
        pinned={
          <>
            {/* The task that is open beside this list shows these itself. */}
            {!selectedId && <OfflineBanner onDetails={() => open('Sync')} />}
            <Notices about={(taskId) => taskId !== selectedId} />
          </>
        }
        header={
          <>
            {!selectedId && <LocationBanner isBrief />}
            <NotificationsOffBanner />
            {hasOnlyHistory && <EmptyState {...NO_TASKS} />}
          </>
        }
        renderItem={(row) => (
          <MyTasksRow
            {...{ row, selectedId }}
            onOpenTask={(id) => open('Task', { id })}
            onToggle={toggle}
          />
        )}
        footer={
          hasOlderHistory ? (
            <Button
              isSmall
              look="tinted"
              label="Show older tasks"
              isBusy={older.isBusy}
              onPress={() => older.run(() => work.loadOlderHistory())}
            />
          ) : null
        }
      />
      <VisitBar selectedId={selectedId} />
    </>
  );
}
