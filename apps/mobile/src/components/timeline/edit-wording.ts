import { type FieldChange, inSentence } from '@dispatch/domain';
import { msg, t } from '@lingui/core/macro';
import { i18n } from '@/i18n';
import { formatDay, formatTime } from '../format';
import { priorityLabels, typeLabels } from '../labels';

const NOUNS: Record<FieldChange['field'], ReturnType<typeof msg>> = {
  title: msg`the title`,
  description: msg`the description`,
  type: msg`the issue type`,
  priority: msg`the priority`,
  scheduledFor: msg`the date`,
  scheduledTime: msg`the time`,
  machine: msg`the machine`,
  customer: msg`the customer`,
  address: msg`the address`,
  pin: msg`the pin`,
  other: msg`another detail`,
};

function valueWords(field: FieldChange['field'], value: string, nowMs: number): string {
  if (field === 'scheduledFor') return formatDay(value, nowMs);
  if (field === 'scheduledTime') return formatTime(value);
  const choices: Partial<Record<string, string>> = { ...typeLabels(), ...priorityLabels() };
  if (field === 'type' || field === 'priority') return choices[value] ?? value;
  return field === 'title' ? `“${inSentence(value)}”` : inSentence(value);
}

/** "Changed the priority from Low to Urgent", or the same about `name`. A description is never quoted. */
export function changeSentence(
  { field, from, to }: FieldChange,
  nowMs: number,
  name?: string,
): string {
  const detail = i18n._(NOUNS[field]);
  if (field === 'pin') return name ? t`${name} moved the pin` : t`Moved the pin`;
  if (field === 'description' && !from)
    return name ? t`${name} added a description` : t`Added a description`;
  if (field === 'description' && !to)
    return name ? t`${name} removed the description` : t`Removed the description`;

  const isQuoted = field !== 'description' && field !== 'other';
  const [before, after] = [from, to].map(
    (value) => isQuoted && value && valueWords(field, value, nowMs),
  );
  if (before && after)
    return name
      ? t`${name} changed ${detail} from ${before} to ${after}`
      : t`Changed ${detail} from ${before} to ${after}`;
  if (after) return name ? t`${name} set ${detail} to ${after}` : t`Set ${detail} to ${after}`;
  if (before)
    return name
      ? t`${name} removed ${detail}, which was ${before}`
      : t`Removed ${detail}, which was ${before}`;
  return name ? t`${name} changed ${detail}` : t`Changed ${detail}`;
}
