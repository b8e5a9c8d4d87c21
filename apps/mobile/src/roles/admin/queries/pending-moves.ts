import { isOpen, type Task } from '@dispatch/domain';
import { useCallback } from 'react';
import { create } from 'zustand';

export type Place = Pick<
  Task,
  'technicianId' | 'scheduledFor' | 'scheduledTime' | 'plannedMinutes'
>;
/** What is left out stays as it is. A null technician leaves the tasks unassigned. */
export type Destination = Partial<Place>;

/** One task's move, from the admin's action until the screens have read its outcome. */
export interface PendingMove {
  taskId: string;
  version: number;
  from: Place & Pick<Task, 'status'>;
  to: Destination;
  /** The holder after the move, if it names one. */
  technician: Task['technician'];
  /** A `waiting` move has never left this device. A `failed` one may have, and is tried again. */
  stage: 'waiting' | 'sending' | 'failed' | 'sent';
}

export const usePendingMoves = create<{ moves: readonly PendingMove[] }>(() => ({ moves: [] }));

export function afterMove(task: Task, { to, technician }: PendingMove): Task {
  if (!isOpen(task.status)) return task;
  const moved = { ...task, ...to, ...(to.scheduledFor === null && { scheduledTime: null }) };
  if (moved.technicianId === task.technicianId) return moved;
  return {
    ...moved,
    technician,
    status: moved.technicianId ? 'assigned' : 'unassigned',
    seenAt: null,
  };
}

/** Shows a task where it was moved to, ahead of the server. Any other task stays the same object. */
export function useAsMoved(): (task: Task) => Task {
  const { moves } = usePendingMoves();
  return useCallback(
    (task) => moves.filter(({ taskId }) => taskId === task.id).reduce(afterMove, task),
    [moves],
  );
}
