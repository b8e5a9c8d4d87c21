import { Platform } from 'react-native';
import { isInForeground } from './app-activity';
import { notify, onNotificationTap } from './notifications';
import { showToast } from './toast';

export interface TaskAlert {
  id: string;
  title: string;
  body: string;
  /** Null when there is nothing to open, as for a task that went to someone else. */
  taskId: string | null;
}

const listeners = new Set<(taskId: string) => void>();

export async function showAlert(alert: TaskAlert): Promise<void> {
  if (Platform.OS !== 'web' && !isInForeground()) return notify(alert);
  const { title, body, taskId } = alert;
  showToast(title, {
    description: body,
    action: taskId
      ? { label: 'Open', onPress: () => listeners.forEach((listener) => listener(taskId)) }
      : undefined,
  });
}

export function onOpenTask(listener: (taskId: string) => void): () => void {
  listeners.add(listener);
  const stopListening = onNotificationTap(listener);
  return () => {
    listeners.delete(listener);
    stopListening();
  };
}
