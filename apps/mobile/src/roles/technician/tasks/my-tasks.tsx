import { isOpen } from '@dispatch/domain';
import { type ReactElement, useMemo } from 'react';
import { Button } from '@/components/button';
import { DetailLine } from '@/components/detail-line';
import { EmptyState } from '@/components/empty-state';
import { Row, SectionLabel } from '@/components/layout';
import { CardList } from '@/components/lists/card-list';
import { TaskCard } from '@/components/tasks/task-card';
import { useAction } from '@/components/use-action';
import type { HomeProps } from '@/navigation/routes';
import { LocationBanner } from '../location/location-banner';
import { Notices } from '../sync/notices';
import { OfflineBanner, SyncBadge } from '../sync/sync-marks';
import { useTechnician, useWork } from '../use-technician';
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
  const rows = useMemo(() => inSections(tasks), [tasks]);
  const older = useAction();
  const hasOnlyHistory = tasks.length > 0 && !tasks.some((task) => isOpen(task.status));

  return (
    <>
      <CardList
        items={hasLoaded ? rows : undefined}
        query={{ error: lastError ? new Error(lastError) : null, refetch: () => work.retryNow() }}
        keyOf={(row) => (typeof row === 'string' ? row : row.id)}
        typeOf={(row) => typeof row}
        empty={NO_TASKS}
        header={
          <>
            {/* The task that is open beside this list shows these itself. */}
            {!selectedId && <OfflineBanner onDetails={() => open('Sync')} />}
            {!selectedId && <LocationBanner isBrief />}
            <Notices about={(taskId) => taskId !== selectedId} />
            {hasOnlyHistory && <EmptyState {...NO_TASKS} />}
          </>
        }
        renderItem={(row) =>
          typeof row === 'string' ? (
            <SectionLabel>{row}</SectionLabel>
          ) : (
            <TaskCard
              task={row}
              isSelected={row.id === selectedId}
              onPress={() => open('Task', { id: row.id })}
            >
              <DetailLine isBrief icon="place">
                {row.customer.addressText}
              </DetailLine>
              {row.sync !== 'synced' && (
                <Row>
                  <SyncBadge mark={row.sync} />
                </Row>
              )}
            </TaskCard>
          )
        }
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
