import { isOnVisit, type Task } from '@dispatch/domain';
import { type ReactElement, useState } from 'react';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { DetailLine } from '@/components/detail-line';
import { Sheet } from '@/components/sheets/sheet';
import { confirmByTouch } from '@/platform/haptics';
import { useWrite } from '../queries/use-write';
import { taskName } from './batch';
import { explainConflict, newerTaskIn } from './conflict';
import { TechnicianPicker } from './technician-picker';
import { UnderWayWarning } from './under-way-warning';
import { useSheetAction } from './use-sheet-action';

export function AssignSheet({
  task: opened,
  onClose,
}: {
  task: Task;
  onClose: () => void;
}): ReactElement {
  // The pick applies to the task as the admin saw it, never to one that changed behind the sheet.
  const [task, setTask] = useState(opened);
  const [isWarned, setIsWarned] = useState(false);
  const write = useWrite();
  const action = useSheetAction(`${taskName(task)} may not have been assigned`);

  async function assign(technicianId: string | null): Promise<void> {
    await write('editTask', { id: task.id, body: { version: task.version, technicianId } }).catch(
      (error: unknown) => {
        setTask(newerTaskIn(error) ?? task);
        explainConflict(error);
      },
    );
    confirmByTouch();
    if (action.isOpen()) onClose();
  }

  return (
    <Sheet title={task.technicianId ? 'Reassign to' : 'Assign to'} onClose={onClose}>
      <DetailLine icon="assignment">{taskName(task)}</DetailLine>
      <ErrorBanner message={action.error} />
      {isOnVisit(task.status) && !isWarned ? (
        <>
          <UnderWayWarning task={task} />
          <Button look="danger" label="Reassign anyway" onPress={() => setIsWarned(true)} />
        </>
      ) : (
        <TechnicianPicker
          taskId={task.id}
          day={task.scheduledFor}
          currentId={task.technicianId}
          disabled={action.isBusy}
          onPick={(id) => action.run(() => assign(id))}
        />
      )}
    </Sheet>
  );
}
