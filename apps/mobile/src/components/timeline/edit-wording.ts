import { type FieldChange, inSentence } from '@dispatch/domain';
import { formatDay, formatTime, PRIORITY_LABELS, TYPE_LABELS } from '../format';

const NOUNS: Record<FieldChange['field'], string> = {
  title: 'the title',
  description: 'the description',
  type: 'the issue type',
  priority: 'the priority',
  scheduledFor: 'the date',
  scheduledTime: 'the time',
  machine: 'the machine',
  customer: 'the customer',
  address: 'the address',
  pin: 'the pin',
  other: 'another detail',
};

const LABELS: Partial<Record<string, string>> = { ...TYPE_LABELS, ...PRIORITY_LABELS };

/** Words a calendar day. A printed page needs one that is still true tomorrow. */
export type DayWording = (day: string) => string;

export function relativeTo(nowMs: number): DayWording {
  return (day) => formatDay(day, nowMs);
}

function valueWords(field: FieldChange['field'], value: string, wordDay: DayWording): string {
  if (field === 'scheduledFor') return wordDay(value);
  if (field === 'scheduledTime') return formatTime(value);
  if (field === 'type' || field === 'priority') return LABELS[value] ?? value;
  return field === 'title' ? `“${inSentence(value)}”` : inSentence(value);
}

/** Follows a name: "changed the priority from Low to Urgent". A description is never quoted. */
export function describeChange({ field, from, to }: FieldChange, wordDay: DayWording): string {
  const noun = NOUNS[field];
  if (field === 'pin') return 'moved the pin';
  if (field === 'description' && !from) return 'added a description';
  if (field === 'description') return `${to ? 'changed' : 'removed'} ${noun}`;
  if (field === 'other') return `changed ${noun}`;

  const [before, after] = [from, to].map((value) => value && valueWords(field, value, wordDay));
  if (before && after) return `changed ${noun} from ${before} to ${after}`;
  if (after) return `set ${noun} to ${after}`;
  return before ? `removed ${noun}, which was ${before}` : `changed ${noun}`;
}

/** The same as a line of its own. */
export function changeSentence(change: FieldChange, wordDay: DayWording): string {
  const words = describeChange(change, wordDay);
  return words.charAt(0).toUpperCase() + words.slice(1);
}
