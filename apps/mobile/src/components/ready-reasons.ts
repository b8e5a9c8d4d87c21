import { msg } from '@lingui/core/macro';
import { i18n } from '@/i18n';

const REASONS = {
  decline: [
    msg`Out of area`,
    msg`Fully booked`,
    msg`Missing parts or tools`,
    msg`Not my kind of machine`,
  ],
  pause: [msg`Wrong task`, msg`Fetching parts`, msg`Customer not there`],
};

/** In English, as they are sent: the admin's screens have no other language. */
export function readyReasons(action: keyof typeof REASONS): string[] {
  return REASONS[action].flatMap(({ message }) => message ?? []);
}

/** A ready reason has a line of its own, above anything that was typed with it. */
export function withReadyReason(reason: string | null, typed: string): string {
  return [reason, typed.trim()].filter(Boolean).join('\n');
}

/** A note with its ready reason in the reader's language. What was typed stays as it is. */
export function noteInWords(note: string): string {
  const [first, ...typed] = note.split('\n');
  const ready = [...REASONS.decline, ...REASONS.pause].find(({ message }) => message === first);
  return ready ? [i18n._(ready), ...typed].join('\n') : note;
}
