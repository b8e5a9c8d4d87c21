import { canAcceptWork, inSentence, isHeld, type Task, type TaskEvent } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { Banner } from '@/components/banner';
import { FoldedText } from '@/components/folded-text';
import { formatMoment } from '@/components/format';
import { FieldError } from '@/components/forms/field';
import { useNow } from '@/queries/session';
import { useAcceptWork } from '../../assign/use-accept-work';

/** Offers to accept a completion that reached the server too late to count. */
export function RefusedWork({
  task,
  events = [],
}: {
  task: Task;
  events: TaskEvent[] | undefined;
}): ReactElement | null {
  const now = useNow();
  const work = events.findLast((event) => canAcceptWork(task, event));
  const accepting = useAcceptWork(task, work?.id);
  if (!work) return null;

  const holder = isHeld(task.status) && task.technicianId !== work.byUserId && task.technician;
  return (
    <Banner
      icon="assignment-turned-in"
      title={`${inSentence(work.byName)} has already done this work · ${formatMoment(work.at, now)}`}
      lines={[
        `It was refused when it came in. Accepting completes the task${holder ? `, and tells ${inSentence(holder.name)}` : ''}.`,
      ]}
      actions={[{ ...accepting.button, icon: 'check' }]}
    >
      <FoldedText>{work.note ?? ''}</FoldedText>
      <FieldError error={accepting.error} />
      {accepting.sheet}
    </Banner>
  );
}
