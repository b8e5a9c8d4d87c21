import { SECOND } from '@dispatch/domain';
import { Platform } from 'react-native';
import { isInForeground } from './app-activity';
import { notify, onNotificationTap, type TaskAlert } from './notifications';
import { showToast } from './toast';

/** Alerts that follow each other this closely share one toast. */
const BURST_MS = 6 * SECOND;

/** Null opens the list of notifications. */
type OpenListener = (taskId: string | null) => void;

const listeners = new Set<OpenListener>();
let burst = { count: 0, lastAt: -Infinity };

function toastAlerts(alerts: TaskAlert[], latest: TaskAlert): void {
  const now = Date.now();
  const continues = Math.abs(now - burst.lastAt) < BURST_MS;
  burst = { count: (continues ? burst.count : 0) + alerts.length, lastAt: now };
  const { title, body, taskId } =
    burst.count > 1
      ? { title: latest.title, body: `and ${burst.count - 1} more`, taskId: null }
      : latest;
  const open = { label: 'Open', onPress: () => listeners.forEach((listener) => listener(taskId)) };
  showToast(title, {
    id: 'alert',
    description: body,
    action: taskId || burst.count > 1 ? open : undefined,
  });
}

/** `alerts` are oldest first. A hidden phone app hands each to the system, which groups them. */
export async function showAlerts(alerts: TaskAlert[]): Promise<void> {
  const latest = alerts.at(-1);
  if (!latest) return;
  if (Platform.OS === 'web' || isInForeground()) return toastAlerts(alerts, latest);
  for (const alert of alerts) await notify(alert);
}

export function onOpenAlert(listener: OpenListener): () => void {
  listeners.add(listener);
  const stopListening = onNotificationTap(listener);
  return () => {
    listeners.delete(listener);
    stopListening();
  };
}
