import {
  type TaskAction,
  isDeletable,
  isOpen,
  rulesFrom,
  type Rule,
  type Status,
  type Task,
} from '@dispatch/domain';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { CallButton } from '@/components/call-button';
import { Row } from '@/components/layout';
import { ConfirmButton } from '@/components/sheets/confirm-button';
import { ReasonSheet } from '@/components/sheets/reason-sheet';
import { useAction } from '@/components/use-action';
import { showToast } from '@/platform/toast';
import { useWrite } from '../../queries/use-write';
import { BookAgainSheet } from '../../assign/book-again-sheet';
import { explainConflict } from '../../assign/conflict';
import { MoveSheet } from '../../assign/move-sheet';
import { UnderWayWarning } from '../../assign/under-way-warning';

const CANCEL_REASONS = ['Customer cancelled', 'Entered twice', 'Solved by phone'];
/** The buttons fill their rows, so that the block has straight edges. */
const TILE = { isSmall: true, style: { flexGrow: 1 } };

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
  const [sheet, setSheet] = useState<'assign' | 'cancel' | 'day' | 'bookAgain' | null>(null);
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
            {...TILE}
            icon="person-add"
            label={task.technicianId ? 'Reassign' : 'Assign'}
            onPress={() => setSheet('assign')}
          />
        )}
        {reopen && (
          <Button
            {...TILE}
            icon="replay"
            label="Reopen"
            isBusy={reopening.isBusy}
            onPress={() => reopening.run(() => moveTo(reopen.to))}
          />
        )}
        {task.pauseReason && isOpen(task.status) && (
          <Button
            {...TILE}
            look="tinted"
            icon="event"
            label="New date"
            onPress={() => setSheet('day')}
          />
        )}
        <Button {...TILE} look="tinted" icon="edit" label="Edit" onPress={onEdit} />
        {!task.customer.isDeleted && (
          <Button
            {...TILE}
            look="tinted"
            icon="event-repeat"
            label="Book again"
            onPress={() => setSheet('bookAgain')}
          />
        )}
        {task.technician?.phone && (
          <View style={TILE.style}>
            <CallButton phone={task.technician.phone} label="Call technician" />
          </View>
        )}
        {cancel && (
          <Button {...TILE} look="danger" label="Cancel task" onPress={() => setSheet('cancel')} />
        )}
        {reopen && <DeleteTaskButton task={task} onDeleted={onDeleted} />}
      </Row>
      {sheet === 'assign' && <MoveSheet tasks={[task]} to="technician" onClose={close} />}
      {sheet === 'day' && <MoveSheet tasks={[task]} to="day" onClose={close} />}
      {sheet === 'bookAgain' && <BookAgainSheet tasks={[task]} onClose={close} />}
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
