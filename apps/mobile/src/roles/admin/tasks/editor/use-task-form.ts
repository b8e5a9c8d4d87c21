import {
  type CustomerDetail,
  describeMachine,
  isOnVisit,
  lockedReason,
  type Member,
  STATUS_LABELS,
  type Task,
  USUAL_MINUTES,
} from '@dispatch/domain';
import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { v5 as derivedId } from 'uuid';
import { formatDay, formatMinutes, formatTime } from '@/components/format';
import { dayProblem, pickedTime } from '@/components/forms/day-picker';
import { type DraftForm, useDraftForm } from '@/components/forms/use-draft-form';
import { priorityLabels, typeLabels } from '@/components/labels';
import type { StackParams } from '@/navigation/routes';
import { keys } from '@/queries/keys';
import { useSession } from '@/queries/session';

import { withFirstPin } from '../../customers/pin/first-pin';
import {
  type CheckedTask,
  TASK_FIELDS,
  taskFormSchema,
  type TaskValues,
  valuesOf,
} from './task-values';

export type TaskForm = DraftForm<Task, TaskValues, CheckedTask>;

/** The values that the form holds as ids and codes, as the screen words them. */
function wordsFor(
  values: TaskValues,
  saved: Task | undefined,
  queries: QueryClient,
  now: number,
): Partial<Record<keyof TaskValues, string>> {
  const { customerId, machineIds, technicianId, scheduledFor: day, scheduledTime: time } = values;
  const customer = queries.getQueryData<CustomerDetail>(keys.customer(customerId));
  const machine = [saved?.machine, ...(customer?.machines ?? [])].find(
    (known) => known && known.id === machineIds[0],
  );
  const technician = [saved?.technician, ...(queries.getQueryData<Member[]>(keys.team) ?? [])].find(
    (known) => known?.id === technicianId,
  );
  const { name, addressText } =
    (saved?.customerId === customerId ? saved.customer : customer) ?? {};
  return {
    customerId: [name, addressText].filter(Boolean).join(', '),
    machineIds: machine ? describeMachine(machine) : (values.machineText ?? ''),
    type: typeLabels()[values.type],
    priority: priorityLabels()[values.priority ?? 'normal'],
    scheduledFor: day && !dayProblem(day) ? formatDay(day, now) : '',
    scheduledTime: time && pickedTime.safeParse(time).success ? formatTime(time) : '',
    plannedMinutes: formatMinutes(values.plannedMinutes ?? USUAL_MINUTES),
    showsEarlierRepairs: values.showsEarlierRepairs ? 'Shown' : 'Not shown',
    technicianId: technician?.name ?? '',
  };
}

/** Edits `latest`. Without one it creates a task, or one for each machine that is ticked. */
export function useTaskForm(
  latest: Task | undefined,
  first: StackParams['NewTask'] = {},
): TaskForm {
  const { api, clock } = useSession();
  const queries = useQueryClient();

  async function create(values: CheckedTask, id: string): Promise<Task> {
    const { machineIds, ...details } = values;
    const bodyFor = (index: number): typeof details & { id: string; machineId?: string } => ({
      ...details,
      // The same ids on every attempt, so that none is stored twice.
      id: index === 0 ? id : derivedId(String(index), id),
      machineId: machineIds[index],
    });
    if (machineIds.length <= 1) return api.call('createTask', { body: bodyFor(0) });
    const body = { tasks: machineIds.map((_, index) => bodyFor(index)) };
    return (await api.call('createTasks', { body })).tasks[0] as Task;
  }

  async function update(changes: Partial<CheckedTask>, saved: Task, seen?: Task): Promise<Task> {
    if ('technicianId' in changes || 'customerId' in changes) stopIfMovedOn(saved, seen, changes);
    const { machineIds, ...details } = changes;
    const body = { ...details, ...(machineIds && { machineId: machineIds[0] ?? null }) };
    return api.call('editTask', { id: saved.id, body: { ...body, version: saved.version } });
  }

  /** Taking a task from someone is not merged in silence when they have set off or finished. */
  function stopIfMovedOn(saved: Task, seen: Task | undefined, changes: Partial<CheckedTask>): void {
    const status = `This task is now ${STATUS_LABELS[saved.status]}`;
    if (lockedReason(saved)) {
      form.revert('technicianId');
      form.revert('customerId');
      if ('customerId' in changes) form.revert('machineIds');
      throw new Error(
        `${status}, so it keeps its customer and technician. Save again for the rest`,
      );
    }
    if (isOnVisit(saved.status) && !(seen && isOnVisit(seen.status)))
      throw new Error(`${status}. Saving ends that visit`);
  }

  const form: TaskForm = useDraftForm({
    noun: 'task',
    schema: taskFormSchema,
    fields: TASK_FIELDS,
    saved: latest,
    startedFor: first.customerId,
    valuesOf: (task) => valuesOf(task ?? first),
    describe: (name, values, saved) => wordsFor(values, saved, queries, clock.now())[name],
    create: (values, id) => withFirstPin(api, values.customerId, () => create(values, id)),
    update: (changes, saved, seen) =>
      withFirstPin(api, changes.customerId ?? saved.customerId, () => update(changes, saved, seen)),
    reload: async (id, conflict) => conflict.body.task ?? api.call('getTask', { id }),
    fieldFor: { customer_has_no_pin: 'customerId', technician_not_active: 'technicianId' },
  });
  return form;
}
