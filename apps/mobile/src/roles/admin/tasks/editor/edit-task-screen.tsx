import { describeEdits, isOpen, STATUS_LABELS, type Task } from '@dispatch/domain';
import { type ReactElement, useState } from 'react';
import { Banner } from '@/components/banner';
import { formatChange } from '@/components/format';
import { useLeaveGuard } from '@/components/sheets/use-leave-guard';
import { changedFrom } from '@/components/forms/use-saving-form';
import { Row } from '@/components/layout';
import { Loaded } from '@/components/loaded';
import type { ScreenProps } from '@/navigation/routes';
import { useWrite } from '../../queries/use-write';
import { newerTaskIn } from '../../assign/conflict';
import { UnderWayWarning } from '../../assign/under-way-warning';
import { DeleteTaskButton } from '../detail/task-actions';
import { useTask } from '../../queries/tasks';
import { TaskEditor } from './task-editor';
import { useTaskForm, valuesOf } from './task-values';

const LONGEST_CHANGE = 160;

function describeMeanwhile(before: Task, after: Task): string[] {
  const holder = (task: Task): string => task.technician?.name ?? 'none';
  const changes = describeEdits(before, after).map(formatChange);
  if (before.status !== after.status)
    changes.push(`Status: ${STATUS_LABELS[before.status]} → ${STATUS_LABELS[after.status]}`);
  if (before.technicianId !== after.technicianId)
    changes.push(`Technician: ${holder(before)} → ${holder(after)}`);
  return changes.map((change) =>
    change.length > LONGEST_CHANGE ? `${change.slice(0, LONGEST_CHANGE)}…` : change,
  );
}

function EditForm({
  latest,
  navigation,
}: { latest: Task } & Pick<ScreenProps<'EditTask'>, 'navigation'>): ReactElement {
  // The copy that the draft was typed against. Only a conflict, which is shown, moves it.
  const [base, setBase] = useState(latest);
  const [meanwhile, setMeanwhile] = useState<string[] | null>(null);
  const [hasCustomerDraft, setHasCustomerDraft] = useState(false);
  const form = useTaskForm(base);
  const { isDirty, dirtyFields } = form.formState;
  const guard = useLeaveGuard(isDirty || hasCustomerDraft);
  const write = useWrite();

  const save = form.saveWith(async (values) => {
    const changed = changedFrom(base, values);
    try {
      if (changed)
        await write('editTask', { id: base.id, body: { ...changed, version: base.version } });
      guard.leave(navigation.goBack);
    } catch (error) {
      const newer = newerTaskIn(error);
      if (!newer) throw error;
      setMeanwhile(describeMeanwhile(base, newer));
      setBase(newer);
      form.reset(valuesOf(newer), { keepDirtyValues: true });
      if (!isOpen(newer.status))
        form.setValue('technicianId', newer.technicianId, { shouldDirty: true });
    }
  });

  const warning = (
    <>
      {(dirtyFields.technicianId || dirtyFields.customerId) && <UnderWayWarning task={latest} />}
      {meanwhile && (
        <Banner
          title="This task changed while you were editing"
          lines={[...meanwhile, 'Your draft is kept. Save again to apply it.']}
        />
      )}
    </>
  );
  return (
    <>
      <TaskEditor
        form={form}
        task={base}
        onSave={save}
        onCustomerDraft={setHasCustomerDraft}
        warning={warning}
      >
        <Row>
          <DeleteTaskButton task={latest} onDeleted={() => guard.leave(navigation.popToTop)} />
        </Row>
      </TaskEditor>
      {guard.question}
    </>
  );
}

export function EditTaskScreen({ route, navigation }: ScreenProps<'EditTask'>): ReactElement {
  const query = useTask(route.params.id);
  // Even if the task is deleted meanwhile, the draft stays on the screen.
  return (
    <Loaded query={query.data ? { ...query, error: null } : query}>
      {(task) => <EditForm key={task.id} latest={task} navigation={navigation} />}
    </Loaded>
  );
}
