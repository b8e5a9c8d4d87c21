import { inSentence, isOnVisit, type Task } from '@dispatch/domain';
import { type ReactElement, useState } from 'react';
import type { ButtonProps } from '@/components/button';
import { Confirmation } from '@/components/sheets/confirm-button';
import { Sheet } from '@/components/sheets/sheet';
import { useWrite } from '../queries/use-write';
import { taskName } from './batch';
import { explainConflict } from './conflict';
import { UnderWayWarning } from './under-way-warning';
import { useSheetAction } from './use-sheet-action';

interface AcceptWork {
  button: Pick<ButtonProps, 'label' | 'isBusy' | 'onPress'>;
  error: string | null;
  sheet: ReactElement | null;
}

/** Accepts a refused completion. It asks first when that would end a visit that is under way. */
export function useAcceptWork(task: Task, eventId: string | null | undefined): AcceptWork {
  const write = useWrite();
  const action = useSheetAction(`The work on ${taskName(task)} may not have been accepted`);
  const [isAsking, setIsAsking] = useState(false);
  const close = (): void => setIsAsking(false);
  async function accept(): Promise<void> {
    if (!eventId) return;
    const body = { version: task.version, eventId };
    await write('acceptWork', { id: task.id, body }).catch(explainConflict);
  }

  const isUnderWay = isOnVisit(task.status);
  return {
    button: {
      label: 'Accept this work',
      isBusy: action.isBusy,
      onPress: () => (isUnderWay ? setIsAsking(true) : action.run(accept)),
    },
    error: action.error,
    sheet:
      isAsking && isUnderWay ? (
        <Sheet title="End the visit that is under way?" onClose={close}>
          <UnderWayWarning task={task} />
          <Confirmation
            consequence={`Accepting the earlier work completes the task, and ends the visit of ${inSentence(task.technician?.name)}.`}
            confirmLabel="Accept anyway"
            onConfirm={accept}
            onClose={close}
          />
        </Sheet>
      ) : null,
  };
}
