import { isOpen, type Task } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { DetailLine } from '@/components/detail-line';
import { formatMoment } from '@/components/format';
import { colors } from '@/theme';
import { useNow } from '@/queries/session';
import { ContactLine } from '../../live/contact';
import { useLiveRow } from '../../queries/live';

/** Who has the task, and whether their phone knows. */
export function TechnicianLines({ task }: { task: Task }): ReactElement {
  const now = useNow();
  const live = useLiveRow(task);
  const { technician, status, seenAt } = task;
  if (!technician) return <DetailLine icon="engineering">No technician</DetailLine>;

  const news = status === 'cancelled' ? 'Cancellation' : 'Assignment';
  return (
    <>
      <DetailLine icon="engineering">{technician.name}</DetailLine>
      {technician.state === 'disabled' && isOpen(status) && (
        <DetailLine icon="block" color={colors.danger}>
          This account is disabled. Reassign the task.
        </DetailLine>
      )}
      {seenAt ? (
        <DetailLine icon="done-all">{`${news} reached their phone: ${formatMoment(seenAt, now)}`}</DetailLine>
      ) : (
        <DetailLine
          icon="hourglass-empty"
          color={colors.warning}
        >{`${news} has not reached their phone yet`}</DetailLine>
      )}
      {live && <ContactLine row={live} />}
    </>
  );
}
