import type { TaskAction } from '@dispatch/domain';
import { useSession } from '@/queries/session';
import { useStoredText } from '@/queries/use-stored-text';

/** A half-written note on a task. Each user has their own. */
export function useDraft(
  purpose: TaskAction | 'note',
  taskId: string,
): [string, (text: string) => void] {
  const [text = '', setText] = useStoredText(`draft:${useSession().user.id}:${purpose}:${taskId}`);
  return [text, setText];
}
