import { inSentence, type Task } from '@dispatch/domain';
import { useQueryClient } from '@tanstack/react-query';
import { formatSchedule } from '@/components/format';
import { showToast } from '@/platform/toast';
import { useSession } from '@/queries/session';
import { showInDay } from '../queries/tasks';
import { useWrite } from '../queries/use-write';
import { type BatchResult, describeTasks, inBatches } from './batch';

/** A null technician leaves the tasks unassigned. */
export type Destination = { technicianId: string | null } | { scheduledFor: string | null };

/** Moves tasks as the admin saw them: the server refuses one that has changed since. */
export function useMove(): (tasks: readonly Task[], to: Destination) => Promise<BatchResult> {
  const write = useWrite();
  const queryClient = useQueryClient();
  const { clock } = useSession();

  return async (tasks, to) => {
    const result = await inBatches(tasks, async (batch) => {
      const body = { ...to, tasks: batch.map(({ id, version }) => ({ id, version })) };
      const { moved, refused } = await write('moveTasks', { body });
      showInDay(queryClient, moved);
      return { done: moved, refused };
    });
    const [first] = result.done;
    if (first && result.refused.length === 0) {
      const place =
        'scheduledFor' in to
          ? formatSchedule(first, clock.now())
          : inSentence(first.technician?.name ?? 'Unassigned');
      showToast(`${describeTasks(result.done)} moved to ${place}`);
    }
    return result;
  };
}
