import { receiptOf, type Task } from '@dispatch/domain';
import { joinParts } from '@/components/format';
import type { IconName } from '@/components/icon';
import { sendText } from '@/platform/links';

const HEADINGS = { assignment: 'New task', edit: 'Changed task', cancellation: 'Cancelled task' };

/** The "Text" button, for as long as a task's news has not reached its technician's phone. */
export function textAction(task: Task): { label: string; icon: IconName; onPress(): void } | null {
  const [receipt, phone] = [receiptOf(task), task.technician?.phone];
  if (!phone || !receipt || receipt.seenAt) return null;
  const lines = [
    `${HEADINGS[receipt.about]} #${task.number}: ${task.title}`,
    task.customer.name,
    task.customer.addressText,
    joinParts(task.scheduledFor, task.scheduledTime),
  ];
  const onPress = (): void => void sendText(phone, lines.filter(Boolean).join('\n'));
  return { label: 'Text', icon: 'sms', onPress };
}
