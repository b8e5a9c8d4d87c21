import { canAcceptWork, inSentence, isHeld, type Task, type TaskEvent } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { Banner } from '@/components/banner';
import { formatMoment } from '@/components/format';
import { FieldError } from '@/components/forms/field';
import { useAction } from '@/components/use-action';
import { useNow } from '@/queries/session';
import { fonts } from '@/theme';
import { explainConflict } from '../../assign/conflict';
import { useWrite } from '../../queries/use-write';

/** Offers to accept a completion that reached the server too late to count. */
export function RefusedWork({
  task,
  events = [],
}: {
  task: Task;
  events: TaskEvent[] | undefined;
}): ReactElement | null {
  const write = useWrite();
  const action = useAction();
  const now = useNow();
  const work = events.findLast((event) => canAcceptWork(task, event));
  if (!work) return null;

  const body = { version: task.version, eventId: work.id };
  const accept = (): Promise<void> =>
    action.run(() => write('acceptWork', { id: task.id, body }).catch(explainConflict));
  const holder = isHeld(task.status) && task.technicianId !== work.byUserId && task.technician;
  return (
    <Banner
      icon="assignment-turned-in"
      title={`${inSentence(work.byName)} has already done this work · ${formatMoment(work.at, now)}`}
      lines={[
        `It was refused when it came in. Accepting completes the task${holder ? `, and tells ${inSentence(holder.name)}` : ''}.`,
      ]}
      actions={[
        { label: 'Accept this work', icon: 'check', isBusy: action.isBusy, onPress: accept },
      ]}
    >
      <Text selectable style={fonts.body}>
        {work.note}
      </Text>
      <FieldError error={action.error} />
    </Banner>
  );
}
