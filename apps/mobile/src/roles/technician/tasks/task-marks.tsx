import type { WorkTask } from '@dispatch/client';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Badge } from '@/components/badge';
import { Row } from '@/components/layout';
import { NoteBadge, useUnreadNotes } from '@/components/tasks/unread-note';
import { tones } from '@/theme';
import { SyncBadge } from '../sync/sync-status';

/** Once the task is accepted, a notice tells of such a change instead. */
function hasNewTime({ status, events, assignedVersion }: WorkTask): boolean {
  return (
    status === 'assigned' &&
    events
      .flatMap(({ version, changes }) => (version > assignedVersion ? changes : []))
      .some(({ field }) => field === 'scheduledFor' || field === 'scheduledTime')
  );
}

export function NewTimeBadge({ tasks }: { tasks: readonly WorkTask[] }): ReactElement | null {
  if (!tasks.some(hasNewTime)) return null;
  return <Badge label={t`New time`} icon="update" tone={tones.warning} />;
}

/** What is new or unsent on the tasks that a row stands for. */
export function TaskMarks({ tasks }: { tasks: readonly WorkTask[] }): ReactElement | null {
  const { notes } = useUnreadNotes(tasks);
  const waiting = tasks.find(({ sync }) => sync !== 'synced');
  if (notes.length === 0 && !waiting && !tasks.some(hasNewTime)) return null;
  return (
    <Row>
      <NoteBadge count={notes.length} />
      <NewTimeBadge tasks={tasks} />
      {waiting && <SyncBadge status={waiting.sync} />}
    </Row>
  );
}
