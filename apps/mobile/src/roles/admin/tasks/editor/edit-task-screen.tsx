import type { Task } from '@dispatch/domain';
import { type ReactElement, useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner } from '@/components/banner';
import { Row } from '@/components/layout';
import { isGone } from '@/components/load-state';
import { Loaded } from '@/components/loaded';
import { useLeaveGuard } from '@/components/sheets/use-leave-guard';
import type { ScreenProps } from '@/navigation/routes';
import { useTitle } from '@/navigation/use-title';
import { UnderWayWarning } from '../../assign/under-way-warning';
import { useMoveSender } from '../../assign/use-move';
import { useTask } from '../../queries/tasks';
import { DeleteTaskButton } from '../detail/task-actions';
import { TaskEditor } from './task-editor';
import { useTaskForm } from './use-task-form';

interface Props extends Pick<ScreenProps<'EditTask'>, 'navigation'> {
  latest: Task;
  isDeleted: boolean;
}

function EditForm({ latest, isDeleted, navigation }: Props): ReactElement {
  const [hasCustomerDraft, setHasCustomerDraft] = useState(false);
  const form = useTaskForm(latest);
  useTitle(`Edit #${latest.number}, ${latest.customer.name}`);
  const guard = useLeaveGuard(form.hasChanges || hasCustomerDraft);
  const [customerId, technicianId] = useWatch({
    control: form.control,
    name: ['customerId', 'technicianId'],
  });

  const save = form.saveThen(({ id }) =>
    guard.leave(() => {
      if (id === latest.id) return navigation.goBack();
      navigation.popToTop();
      navigation.push('Task', { id });
    }),
  );

  function saveAsNew(): void {
    form.detach();
    save();
  }

  const task = form.saved?.id === latest.id ? form.saved : undefined;
  const isLost = !!task && (isDeleted || form.isDeleted);
  const takesOver = task && (technicianId !== task.technicianId || customerId !== task.customerId);
  return (
    <>
      <TaskEditor
        form={isLost ? { ...form, problem: undefined } : form}
        onSave={save}
        onCustomerDraft={setHasCustomerDraft}
        warning={
          isLost ? (
            <Banner
              icon="delete-outline"
              title="This task has been deleted"
              lines={['What you typed is still here.']}
              actions={[{ label: 'Save as a new task', onPress: saveAsNew }]}
            />
          ) : (
            takesOver && <UnderWayWarning task={task} />
          )
        }
      >
        {task && !isLost && (
          <Row>
            <DeleteTaskButton task={task} onDeleted={() => guard.leave(navigation.popToTop)} />
          </Row>
        )}
      </TaskEditor>
      {guard.question}
    </>
  );
}

export function EditTaskScreen({ route, navigation }: ScreenProps<'EditTask'>): ReactElement {
  const query = useTask(route.params.id);
  // Saving would outdate a move of this task that still waits for Undo.
  const sender = useMoveSender();
  useEffect(() => void sender.sendAll(), [sender]);
  return (
    <Loaded keepsDeleted query={query}>
      {(task) => (
        <EditForm
          key={task.id}
          latest={task}
          isDeleted={isGone(query.error)}
          navigation={navigation}
        />
      )}
    </Loaded>
  );
}
