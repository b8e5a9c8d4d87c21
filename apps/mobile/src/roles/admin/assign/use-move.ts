import { type Day, inSentence, isHeld, type Task, type Workload } from '@dispatch/domain';
import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { formatMinutes, formatSchedule, messageOf } from '@/components/format';
import { newId } from '@/platform/ids';
import { dismissToast, showToast } from '@/platform/toast';
import { keys } from '@/queries/keys';
import { useSession } from '@/queries/session';
import {
  afterMove,
  type Destination,
  type PendingMove,
  type Place,
  usePendingMoves,
} from '../queries/pending-moves';
import { type BatchResult, describeTasks, showFailure, showRefusals } from './batch';
import { createMoveSender, isAt, type MoveSender } from './move-sender';

export const MoveSenderContext = createContext<MoveSender | null>(null);

/** Mount once, above every screen, so that a waiting move outlives the screen that made it. */
export function useNewMoveSender(): MoveSender {
  const session = useSession();
  const queryClient = useQueryClient();
  const [sender] = useState(() => createMoveSender(session, queryClient));
  useEffect(() => sender.start(), [sender]);
  return sender;
}

export function useMoveSender(): MoveSender {
  const sender = useContext(MoveSenderContext);
  if (!sender) throw new Error('Tasks are moved only inside the admin’s app');
  return sender;
}

function placeOf({ technicianId, scheduledFor, scheduledTime, plannedMinutes }: Task): Place {
  return { technicianId, scheduledFor, scheduledTime, plannedMinutes };
}

/** Clearing a day clears its time too, so that comes back with it. */
function wayBack(before: Task, to: Destination): Destination {
  const changed = { ...to, ...(to.scheduledFor === null && { scheduledTime: null }) };
  return Object.fromEntries(Object.entries(placeOf(before)).filter(([field]) => field in changed));
}

/** Whoever was chosen came from the lanes or the picker, and so is among the replies at hand. */
function technicianAtHand(queryClient: QueryClient, id: string): Task['technician'] {
  const person = queryClient
    .getQueriesData<Partial<Day> | Workload[]>({ queryKey: keys.allTasks })
    .flatMap(([, reply]) => (Array.isArray(reply) ? reply : (reply?.technicians ?? [])))
    .find((each) => each.id === id);
  return person ? { id, name: person.name, phone: person.phone, state: 'active' } : null;
}

const costsAcceptance = ({ from, to }: PendingMove): boolean =>
  isHeld(from.status) &&
  from.status !== 'assigned' &&
  to.technicianId !== undefined &&
  to.technicianId !== from.technicianId;

interface Plan {
  task: Task;
  to: Destination;
  technician: Task['technician'];
}

/** A move that has not been sent is merged with the next one of its task, and so can come to nothing. */
async function carryOut(
  sender: MoveSender,
  plans: Plan[],
  onLeaving = (): void => {},
): Promise<BatchResult> {
  const unsent = usePendingMoves
    .getState()
    .moves.filter(({ stage }) => stage === 'waiting' || stage === 'failed')
    .filter(({ taskId }) => plans.some(({ task }) => task.id === taskId));
  const shown: Task[] = [];
  const moves = plans.flatMap(({ task, to, technician }) => {
    const earlier = unsent.find(({ taskId }) => taskId === task.id);
    const move: PendingMove = {
      taskId: task.id,
      version: earlier?.version ?? task.version,
      from: earlier?.from ?? { ...placeOf(task), status: task.status },
      to: { ...earlier?.to, ...to },
      technician: to.technicianId === undefined ? (earlier?.technician ?? null) : technician,
      stage: earlier?.stage ?? 'waiting',
    };
    shown.push(afterMove(task, move));
    return earlier?.stage === 'waiting' && isAt(move.from, move.to) ? [] : move;
  });
  sender.withdraw(unsent);
  if (moves.some((move) => costsAcceptance(move) || move.stage === 'failed')) {
    sender.sendSoon(moves, onLeaving);
    // A refusal that is certain should come while the admin is still looking at the task.
    const [only] = moves.length === 1 ? moves : [];
    if (!only || !(await sender.isOutdated(only))) return { done: shown, refused: [] };
    sender.withdraw(moves);
  }
  if (moves.length === 0) return { done: shown, refused: [] };

  const { done, refused } = await sender.sendNow(moves);
  const answered = new Set([...done, ...refused.map(({ task }) => task)].map(({ id }) => id));
  const returned = shown.filter(({ id }) => !moves.some(({ taskId }) => taskId === id));
  const deleted = shown.filter((task) => !answered.has(task.id) && !returned.includes(task));
  return {
    done: [...done, ...returned],
    refused: [...refused, ...deleted.map((task) => ({ task, message: 'It has been deleted' }))],
  };
}

function describeMove(tasks: Task[], to: Destination, nowMs: number): string {
  const [first] = tasks as [Task];
  const subject = describeTasks(tasks);
  const isRetimed = to.scheduledTime !== undefined || tasks.length === 1;
  const places = [
    to.technicianId !== undefined && inSentence(first.technician?.name ?? 'Unassigned'),
    (to.scheduledFor !== undefined || to.scheduledTime !== undefined) &&
      formatSchedule(isRetimed ? first : { ...first, scheduledTime: null }, nowMs),
  ].filter(Boolean);
  return places.length === 0 && to.plannedMinutes
    ? `${subject} planned for ${formatMinutes(to.plannedMinutes)}`
    : `${subject} moved to ${places.join(', ')}`;
}

export function showMoveFailure(tasks: readonly Task[], error: unknown): void {
  showFailure(`${describeTasks(tasks)} may not have been moved`, messageOf(error));
}

/** Only the latest move offers Undo, so that toasts do not pile up over the lanes. */
let latestToast: string | undefined;

/**
 * Moves tasks as the admin saw them, and offers Undo. A move that would cost a technician their
 * acceptance resolves at once, and is sent when that offer ends.
 */
export function useMove(): (tasks: readonly Task[], to: Destination) => Promise<BatchResult> {
  const sender = useMoveSender();
  const queryClient = useQueryClient();
  const { clock } = useSession();

  return useCallback(
    async (tasks, to) => {
      const id = newId();
      const technician = to.technicianId ? technicianAtHand(queryClient, to.technicianId) : null;
      const plans = tasks.map((task) => ({ task, to, technician }));
      const result = await carryOut(sender, plans, () => dismissToast(id));
      if (result.done.length === 0) return result;

      function undo(): void {
        const back = result.done.flatMap((task) =>
          tasks
            .filter((before) => before.id === task.id)
            .map((before) => ({ task, to: wayBack(before, to), technician: before.technician })),
        );
        carryOut(sender, back).then(
          (undone) => (undone.refused.length > 0 ? showRefusals(undone) : showToast('Move undone')),
          (error: unknown) => showMoveFailure(tasks, error),
        );
      }
      dismissToast(latestToast);
      latestToast = id;
      const title = describeMove(result.done, to, clock.now());
      showToast(title, { id, action: { label: 'Undo', onPress: undo } });
      return result;
    },
    [sender, queryClient, clock],
  );
}
