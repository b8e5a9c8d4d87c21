import {
  type TaskAction,
  isDeletable,
  rulesFrom,
  type Rule,
  type Status,
  type Task,
} from '@dispatch/domain';
import { type ReactElement, useState } from 'react';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { CallButton } from '@/components/call-button';
import { Row } from '@/components/layout';
import { ConfirmButton } from '@/components/sheets/confirm-button';
import { ReasonSheet } from '@/components/sheets/reason-sheet';
import { useAction } from '@/components/use-action';
import { showToast } from '@/platform/toast';
import { useWrite } from '../../queries/use-write';
import { AssignSheet } from '../../assign/assign-sheet';
import { explainConflict } from '../../assign/conflict';
import { UnderWayWarning } from '../../assign/under-way-warning';

const CANCEL_REASONS = ['Customer cancelled', 'Entered twice', 'Solved by phone'];

export function DeleteTaskButton({
  task,
  onDeleted,
}: {
  task: Task;
  onDeleted: () => void;
}): ReactElement | null {
  const write = useWrite();
  if (!isDeletable(task.status)) return null;

  async function onConfirm(): Promise<void> {
    await write('deleteTask', { id: task.id });
    showToast('Task deleted');
    onDeleted();
  }

  return (
    <ConfirmButton
      label="Delete"
      icon="delete-outline"
      question={{
        title: 'Delete this task?',
        consequence: `“${task.title}” and its timeline leave the board.`,
        confirmLabel: 'Delete task',
        onConfirm,
      }}
    />
  );
}

interface Props {
  task: Task;
  onEdit: () => void;
  onDeleted: () => void;
}

/** What the task rules let an admin do now. */
export function TaskActions({ task, onEdit, onDeleted }: Props): ReactElement {
  const write = useWrite();
  const reopening = useAction();
  const [sheet, setSheet] = useState<'assign' | 'cancel' | null>(null);
  const close = (): void => setSheet(null);

  const ruleFor = (action: TaskAction): Rule | undefined =>
    rulesFrom(task.status, 'admin').find((rule) => rule.action === action);
  const cancel = ruleFor('cancel');
  const reopen = ruleFor('reopen');
  // Someone else has closed the task; the sheet must not come back when it is reopened.
  if (sheet === 'cancel' && !cancel) close();
  const moveTo = (toStatus: Status, note?: string): Promise<unknown> =>
    write('transition', { id: task.id, body: { toStatus, note, version: task.version } }).catch(
      explainConflict,
    );

  return (
    <>
      <ErrorBanner message={reopening.error} />
      <Row>
        {ruleFor('assign') && (
          <Button
            isSmall
            icon="person-add"
            label={task.technicianId ? 'Reassign' : 'Assign'}
            onPress={() => setSheet('assign')}
          />
        )}
        {reopen && (
          <Button
            isSmall
            icon="replay"
            label="Reopen"
            isBusy={reopening.isBusy}
            onPress={() => reopening.run(() => moveTo(reopen.to))}
          />
        )}
        <Button isSmall look="tinted" icon="edit" label="Edit" onPress={onEdit} />
        {cancel && (
          <Button isSmall look="danger" label="Cancel task" onPress={() => setSheet('cancel')} />
        )}
        <CallButton phone={task.technician?.phone} label="Call technician" />
        {reopen && <DeleteTaskButton task={task} onDeleted={onDeleted} />}
      </Row>
      {sheet === 'assign' && <AssignSheet task={task} onClose={close} />}
      {sheet === 'cancel' && cancel && (
        <ReasonSheet
          taskId={task.id}
          rule={cancel}
          title="Why cancel this task?"
          fieldLabel="Reason"
          presets={CANCEL_REASONS}
          button={{ label: 'Confirm cancellation', look: 'danger' }}
          onSubmit={(note) => moveTo(cancel.to, note)}
          onClose={close}
        >
          <UnderWayWarning task={task} />
        </ReasonSheet>
      )}
    </>
  );
}
