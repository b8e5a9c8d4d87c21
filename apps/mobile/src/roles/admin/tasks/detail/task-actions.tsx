import {
  isDeletable,
  isOpen,
  type Rule,
  rulesFrom,
  type Status,
  type Task,
  type TaskAction,
} from '@dispatch/domain';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { surfaces } from '@/components/layout';
import { Menu, type MenuItem } from '@/components/menu';
import { openPrintDialog } from '@/components/print-page';
import { ConfirmButton, ConfirmSheet } from '@/components/sheets/confirm-button';
import { ReasonSheet } from '@/components/sheets/reason-sheet';
import { useGuardedMutation } from '@/components/use-guarded-mutation';
import { callPhone } from '@/platform/links';
import { showToast } from '@/platform/toast';
import { space } from '@/theme';
import { BookAgainSheet } from '../../assign/book-again-sheet';
import { explainConflict } from '../../assign/conflict';
import { MoveSheet } from '../../assign/move-sheet';
import { UnderWayWarning } from '../../assign/under-way-warning';
import { useWrite } from '../../queries/use-write';

const CANCEL_REASONS = ['Customer cancelled', 'Entered twice', 'Solved by phone'];

interface DeleteProps {
  task: Task;
  onDeleted: () => void;
}

function useDeleteQuestion({
  task,
  onDeleted,
}: DeleteProps): ComponentProps<typeof ConfirmButton>['question'] {
  const write = useWrite();
  return {
    title: 'Delete this task?',
    consequence: `“${task.title}” and its timeline leave the board.`,
    confirmLabel: 'Delete task',
    async onConfirm() {
      await write('deleteTask', { id: task.id });
      showToast('Task deleted');
      onDeleted();
    },
  };
}

export function DeleteTaskButton(props: DeleteProps): ReactElement | null {
  const question = useDeleteQuestion(props);
  if (!isDeletable(props.task.status)) return null;
  return <ConfirmButton label="Delete" icon="delete-outline" question={question} />;
}

interface Props extends DeleteProps {
  onEdit: () => void;
  onOpenCustomer: () => void;
}

/** The next thing to do with a task, Edit, and a menu of all else that its rules allow. */
export function TaskActions({ task, onEdit, onOpenCustomer, onDeleted }: Props): ReactElement {
  const write = useWrite();
  const deleting = useDeleteQuestion({ task, onDeleted });
  const [sheet, setSheet] = useState<'technician' | 'day' | 'cancel' | 'book' | 'delete'>();
  const close = (): void => setSheet(undefined);
  const opens = (name: typeof sheet) => () => setSheet(name);

  const ruleFor = (action: TaskAction): Rule | undefined =>
    rulesFrom(task.status, 'admin').find((rule) => rule.action === action);
  const cancel = ruleFor('cancel');
  // Someone else has closed the task; the sheet must not come back when it is reopened.
  if (sheet === 'cancel' && !cancel) close();
  const moveTo = (toStatus: Status, note?: string): Promise<unknown> =>
    write('transition', { id: task.id, body: { toStatus, note, version: task.version } }).catch(
      explainConflict,
    );
  const reopening = useGuardedMutation(() => moveTo('unassigned'));

  const phone = task.technician?.phone;
  const hasCustomer = !task.customer.isDeleted;
  const actions = {
    reopen: hasCustomer &&
      ruleFor('reopen') && {
        label: 'Reopen',
        icon: 'replay',
        onPress: () => reopening.mutate(),
      },
    assign: ruleFor('assign') && {
      label: task.technicianId ? 'Reassign' : 'Assign',
      icon: 'person-add',
      onPress: opens('technician'),
    },
    newDate: isOpen(task.status) && { label: 'New date', icon: 'event', onPress: opens('day') },
    print: openPrintDialog && { label: 'Print', icon: 'print', onPress: openPrintDialog },
    book: hasCustomer && { label: 'Book again', icon: 'event-repeat', onPress: opens('book') },
    call: !!phone && { label: 'Call technician', icon: 'call', onPress: () => callPhone(phone) },
    customer: hasCustomer && { label: 'Customer', icon: 'storefront', onPress: onOpenCustomer },
    cancel: cancel && {
      label: 'Cancel task',
      icon: 'block',
      isDanger: true,
      onPress: opens('cancel'),
    },
    delete: isDeletable(task.status) && {
      label: 'Delete',
      icon: 'delete-outline',
      isDanger: true,
      onPress: opens('delete'),
    },
  } satisfies Record<string, MenuItem | false | undefined>;
  const main =
    actions.reopen ||
    (task.pauseReason && actions.newDate) ||
    actions.assign ||
    // A service comes round again, and a repair ends with its report.
    (task.type === 'repair' && actions.print) ||
    actions.book ||
    actions.print;

  return (
    <>
      <ErrorBanner message={reopening.errorMessage} />
      <View style={styles.buttons}>
        {main && <Button isSmall {...main} isBusy={reopening.isPending} style={surfaces.grow} />}
        <Button isSmall look="quiet" icon="edit" label="Edit" onPress={onEdit} />
        <Menu items={Object.values(actions).filter((action) => action !== main)} />
      </View>
      {(sheet === 'technician' || sheet === 'day') && (
        <MoveSheet tasks={[task]} to={sheet} onClose={close} />
      )}
      {sheet === 'book' && <BookAgainSheet tasks={[task]} onClose={close} />}
      {sheet === 'delete' && <ConfirmSheet {...deleting} onClose={close} />}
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

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.sm },
});
