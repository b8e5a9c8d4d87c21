import {
  dueOf,
  groupIntoStops,
  isFolded,
  isOnVisit,
  isOpen,
  machineOf,
  type Stop,
  type Task,
} from '@dispatch/domain';
import { t } from '@lingui/core/macro';
import { useCallback, useState } from 'react';
import { joinParts } from '../format';

/** A task, or the head of a stop. An unfolded stop is followed by its tasks. */
export type StopRow =
  | { key: string; task: Task; isInStop: boolean; stop?: undefined }
  | { key: string; stop: Stop<Task>; isUnfolded: boolean; task?: undefined };

export const keyOfRow = ({ key }: { key: string }): string => key;

export function stopRows(tasks: readonly Task[], unfolded: ReadonlySet<string>): StopRow[] {
  return groupIntoStops(tasks).flatMap((stop) => rowsOfStop(stop, unfolded));
}

function rowsOfStop(stop: Stop<Task>, unfolded: ReadonlySet<string>): StopRow[] {
  const isInStop = isFolded(stop);
  const isUnfolded = !isInStop || unfolded.has(stop.key);
  const tasks = isUnfolded ? stop.tasks.map((task) => ({ key: task.id, task, isInStop })) : [];
  return isInStop ? [{ key: stop.key, stop, isUnfolded }, ...tasks] : tasks;
}

/** The task that stands for a stop: the one under way, else the first to do, else the last done. */
export function leadingTask({ tasks }: Stop<Task>): Task {
  return (
    tasks.find(({ status }) => isOnVisit(status)) ??
    tasks.find(({ status }) => isOpen(status)) ??
    tasks.reduce((last, task) =>
      (task.completedAt ?? '') > (last.completedAt ?? '') ? task : last,
    )
  );
}

export function formatProgress({ tasks, doneCount }: Stop<unknown>): string {
  const total = tasks.length;
  return t`${doneCount} of ${total} done`;
}

/** What tells a machine from the others at its stop: its serial, and its place from its notes. */
export function machineTag(task: Task): string {
  const place = task.machine?.notes?.split('\n')[0];
  return joinParts(task.machine?.serial, place) || (machineOf(task) ?? task.title);
}

/** Booked for a later day, and not begun early. */
export function isLater(task: Task, today: string): boolean {
  return !isOnVisit(task.status) && dueOf(task, today) === 'later';
}

/** The keys of what is unfolded, and a way to fold or unfold one. */
export function useUnfolded(): [ReadonlySet<string>, (key: string) => void] {
  const [unfolded, setUnfolded] = useState<ReadonlySet<string>>(new Set());
  const toggle = useCallback(
    (key: string) =>
      setUnfolded((before) => {
        const after = new Set(before);
        if (!after.delete(key)) after.add(key);
        return after;
      }),
    [],
  );
  return [unfolded, toggle];
}
