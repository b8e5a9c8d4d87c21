import * as z from 'zod';
import { LIMITS } from '../limits';
import { withPlainDigits } from './digits';
import { worded } from './fields';

const { min, max } = LIMITS.phoneDigits;
const COUNTRY_CODE = /^\W*(?:\+|00) ?\d{1,3}\b/;
const LIST_SEPARATOR = /[/\\,;|&\n\t]|\bor\b|\band\b/i;
const EXTENSION = /\d\W*(?:x|ext|extension|#)\W*\d+\W*$/i;
const BRACKETED_END = /[([]\s*\d+\s*[)\]]\s*$/;
/** "555 0100 555 0101", with every digit written as 9. */
const SAME_GROUPS_TWICE = /^(9[9 ]{7,}) \1$/;

const countDigits = (text: string): number => text.replace(/\D/g, '').length;
const isWholeNumber = (text: string): boolean => countDigits(text.replace(COUNTRY_CODE, '')) >= min;

function isSameGroupsTwice(phone: string): boolean {
  const isLongEnough = countDigits(phone) >= 2 * min && !phone.startsWith('00');
  return isLongEnough && SAME_GROUPS_TWICE.test(phone.replace(/\d/g, '9'));
}

function hasExtension(text: string): boolean {
  const number = text.replace(BRACKETED_END, '');
  return EXTENSION.test(text) || (number !== text && isWholeNumber(number));
}

/**
 * A slash after an area code is part of one number. After a whole number it starts another, which
 * may be only the digits that differ: "555-0100/01".
 */
function holdsSeveralNumbers(text: string): boolean {
  const listed = text.split(LIST_SEPARATOR).filter((part) => countDigits(part) > 0);
  return (
    listed.slice(0, -1).some(isWholeNumber) ||
    isSameGroupsTwice(tidyPhone(text)) ||
    [/ /, / \p{Pd} | {2}| (?=[(+])/u].some(
      (gap) => text.split(gap).filter(isWholeNumber).length > 1,
    )
  );
}

function tidyPhone(text: string): string {
  return (
    text
      .replace(/^\s*(tel|phone)[.:\s]*/i, '')
      // "+49 (0) 89": the bracketed zero is not dialled after a country code.
      .replace(/^(\s*\(?(?:\+|00) ?\d{1,3}\)?)[\s-]*\(0\)/, '$1 ')
      .replace(/[\p{Pd}−.()[\]/\s]+/gu, ' ')
      .trim()
      .replace(/^\+ /, '+')
  );
}

function hasDiallableLength(phone: string): boolean {
  return phone === '' || (countDigits(phone) >= min && countDigits(phone) <= max);
}

export const optionalPhone = z
  .string('Enter a phone number as text')
  .max(LIMITS.name, { ...worded(/*i18n*/ 'This is too long for a phone number'), abort: true })
  .overwrite((typed) => withPlainDigits(typed.normalize('NFKC')))
  .refine((text) => !holdsSeveralNumbers(text), {
    ...worded(/*i18n*/ 'This looks like two phone numbers. Enter only one'),
    abort: true,
  })
  .refine((text) => !hasExtension(text), {
    ...worded(/*i18n*/ 'An extension cannot be dialled. Enter the number without it'),
    abort: true,
  })
  .overwrite(tidyPhone)
  .regex(/^\+?[\d ]*$/, {
    ...worded(/*i18n*/ 'Use digits and spaces, with "+" only at the start'),
    abort: true,
  })
  .refine(
    hasDiallableLength,
    worded(/*i18n*/ 'A phone number has {min} to {max} digits', { min, max }),
  )
  .transform((phone) => phone || null)
  .nullable()
  .optional();

/** Whether typed text is a phone number, or the start of one, rather than a name. */
export function looksLikePhone(typed: string): boolean {
  return /^\+?\d[\d ]{2,}$/.test(tidyPhone(withPlainDigits(typed.normalize('NFKC'))));
}
