import { SECOND, shorten } from '@dispatch/domain';
import { plural, t } from '@lingui/core/macro';
import { Platform } from 'react-native';
import { isInForeground } from './app-activity';
import { notify, onNotificationTap, type TaskAlert } from './notifications';
import { showToast } from './toast';

/** Alerts that follow each other this closely share one toast. */
const BURST_MS = 6 * SECOND;

/** Null opens the list of notifications. */
type OpenListener = (taskId: string | null) => void;

export interface News extends TaskAlert {
  weight: 'routine' | 'usual' | 'pressing';
}

/** After a long absence, more than this would only be swiped away. */
const MOST_RINGS = 20;
const LONGEST_BODY = 90;

const listeners = new Set<OpenListener>();
let burst = { alerts: [] as News[], lastAt: -Infinity };

/** Shows the weightiest, and says how many more there are. */
function toast(id: string, alerts: News[]): void {
  const shown = alerts.findLast(({ weight }) => weight === 'pressing') ?? alerts.at(-1);
  if (!shown) return;
  const others = alerts.length - 1;
  const taskId = others > 0 ? null : shown.taskId;
  const open = { label: t`Open`, onPress: () => listeners.forEach((listener) => listener(taskId)) };
  const more = plural(others, { one: '# more notification', other: '# more notifications' });
  const body = shorten(shown.body, LONGEST_BODY);
  showToast(shown.title, {
    id,
    description: others > 0 ? `${body}\n+ ${more}` : body,
    action: taskId || others > 0 ? open : undefined,
  });
}

function toastAlerts(alerts: News[]): void {
  // Routine news has a toast of its own, with no running count: a later accept sums up the earlier.
  toast(
    'routine',
    alerts.filter(({ weight }) => weight === 'routine'),
  );
  const others = alerts.filter(({ weight }) => weight !== 'routine');
  if (others.length === 0) return;
  const now = Date.now();
  const earlier = Math.abs(now - burst.lastAt) < BURST_MS ? burst.alerts : [];
  burst = { alerts: [...earlier, ...others], lastAt: now };
  toast('alert', burst.alerts);
}

/** `alerts` are oldest first. A hidden phone app hands each to the system, which groups them. */
export async function showAlerts(alerts: News[]): Promise<void> {
  if (Platform.OS === 'web' || isInForeground()) return toastAlerts(alerts);
  for (const alert of alerts.slice(-MOST_RINGS)) await notify(alert);
}

export function onOpenAlert(listener: OpenListener): () => void {
  listeners.add(listener);
  const stopListening = onNotificationTap(listener);
  return () => {
    listeners.delete(listener);
    stopListening();
  };
}
