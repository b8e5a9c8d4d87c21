import type { TaskAction } from '@dispatch/domain';
import { useSession } from '@/queries/session';
import { useStoredText } from '@/queries/use-stored-text';

type Purpose = TaskAction | 'note';

export function draftKey(userId: string, purpose: Purpose, taskId: string): string {
  return `draft:${userId}:${purpose}:${taskId}`;
}

/** A half-written note on a task. Each user has their own. */
export function useDraft(purpose: Purpose, taskId: string): [string, (text: string) => void] {
  const [text = '', setText] = useStoredText(draftKey(useSession().user.id, purpose, taskId));
  return [text, setText];
}
