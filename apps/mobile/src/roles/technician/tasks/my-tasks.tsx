import { isOpen } from '@dispatch/domain';
import { t } from '@lingui/core/macro';
import { type ReactElement, useMemo, useState } from 'react';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { shopClock } from '@/components/format';
import { CardList } from '@/components/lists/card-list';
import { NotificationsOffBanner } from '@/components/notifications';
import { useUnfolded } from '@/components/tasks/stops';
import { useGuardedMutation } from '@/components/use-guarded-mutation';
import type { HomeProps } from '@/navigation/routes';
import { useNow } from '@/queries/session';
import { InstallOffer } from '../browser-tips';
import { LocationBanner } from '../location/location-banner';
import { VisitBar } from '../location/visit-bar';
import { Notices } from '../sync/notices';
import { StorageWarning } from '../sync/storage-warning';
import { OfflineBanner } from '../sync/sync-status';
import { describeProblem } from '../sync/use-problem';
import { useTechnician, useWork } from '../use-technician';
import { MyTasksRow } from './list-rows';
import { inSections } from './sections';

export function MyTasks({ open, selectedId }: HomeProps): ReactElement {
  const { work } = useTechnician();
  const tasks = useWork((state) => state.tasks);
  const hasLoaded = useWork((state) => state.hasLoaded);
  const lastError = useWork((state) => state.lastError);
  const hasOlderHistory = useWork((state) => state.hasOlderHistory);
  const { day, time } = shopClock(useNow());
  const [opened, toggle] = useUnfolded();
  const [queries, setQueries] = useState<Record<string, string>>({});
  const rows = useMemo(
    () => inSections(tasks, { day, time }, opened, queries),
    [tasks, day, time, opened, queries],
  );
  const older = useGuardedMutation(() => work.loadOlderHistory());
  const noTasks = {
    icon: 'task-alt',
    title: t`No tasks assigned`,
    hint: t`New tasks show here as soon as the admin assigns them.`,
  } as const;
  const hasOnlyHistory = tasks.length > 0 && !tasks.some((task) => isOpen(task.status));

  return (
    <>
      <CardList
        items={hasLoaded ? rows : undefined}
        query={{
          error: lastError ? new Error(describeProblem(lastError).title) : null,
          refetch: () => work.retryNow(),
        }}
        keyOf={(row) => row.key}
        typeOf={(row) => row.type}
        empty={noTasks}
        pinned={
          <>
            {/* The task that is open beside this list shows these itself. */}
            {!selectedId && <OfflineBanner onDetails={() => open('Sync')} />}
            <Notices about={({ taskId }) => taskId !== selectedId} />
          </>
        }
        header={
          <>
            {!selectedId && <LocationBanner isBrief />}
            <NotificationsOffBanner />
            <StorageWarning />
            <InstallOffer />
            {hasOnlyHistory && <EmptyState {...noTasks} />}
          </>
        }
        renderItem={(row) => (
          <MyTasksRow
            {...{ row, selectedId }}
            onOpenTask={(id) => {
              setQueries({});
              open('Task', { id });
            }}
            onToggle={toggle}
            onSearch={(key, query) => setQueries({ ...queries, [key]: query })}
          />
        )}
        footer={
          hasOlderHistory ? (
            <Button
              isSmall
              look="tinted"
              label={t`Show older tasks`}
              isBusy={older.isPending}
              onPress={() => older.mutate()}
            />
          ) : null
        }
      />
      <VisitBar selectedId={selectedId} />
    </>
  );
}
