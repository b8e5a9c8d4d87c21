import { BATCH_LIMITS, inSentence, type RefusedTask, type Task } from '@dispatch/domain';
import { counted } from '@/components/format';
import { showToast } from '@/platform/toast';

/** What became of several tasks that were changed in one action. */
export interface BatchResult {
  done: Task[];
  refused: { task: Task; message: string }[];
}

interface BatchReply {
  done: Task[];
  refused: RefusedTask[];
}

/** Sends the tasks in as many requests as the server's limit asks for. */
export async function inBatches(
  tasks: readonly Task[],
  send: (batch: Task[]) => Promise<BatchReply>,
): Promise<BatchResult> {
  const result: BatchResult = { done: [], refused: [] };
  for (let start = 0; start < tasks.length; start += BATCH_LIMITS.selection) {
    const batch = tasks.slice(start, start + BATCH_LIMITS.selection);
    const { done, refused } = await send(batch);
    const messages = new Map(refused.map(({ id, message }) => [id, message]));
    result.done.push(...done);
    for (const task of batch) {
      const message = messages.get(task.id);
      if (message !== undefined) result.refused.push({ task, message });
    }
  }
  return result;
}

export function taskName({ number, title }: Task): string {
  return `#${number} ${inSentence(title)}`;
}

/** One task by its name, and several by their count. */
export function describeTasks(tasks: readonly Task[]): string {
  const [first] = tasks;
  return first && tasks.length === 1 ? taskName(first) : counted(tasks.length, 'task');
}

/** For a failure that has no screen left to show on. */
export function showFailure(title: string, description: string): void {
  showToast(title, { description, staysUntilClosed: true });
}

export function showRefusals({ refused }: BatchResult, verb = 'moved'): void {
  if (refused.length === 0) return;
  const reasons = refused.slice(0, 3).map(({ task, message }) => `${taskName(task)}: ${message}`);
  showFailure(`${counted(refused.length, 'task')} could not be ${verb}`, reasons.join('. '));
}
