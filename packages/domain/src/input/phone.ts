import * as z from 'zod';
import { LIMITS } from '../limits';
import { withPlainDigits } from './digits';

const { min, max } = LIMITS.phoneDigits;

function tidyPhone(typed: string): string {
  return (
    withPlainDigits(typed.normalize('NFKC'))
      .replace(/^\s*(tel|phone)[.:\s]*/i, '')
      // "+49 (0) 89": the bracketed zero is not dialled after a country code.
      .replace(/^(\s*\(?(?:\+|00) ?\d{1,3}\)?)[\s-]*\(0\)/, '$1 ')
      .replace(/[\p{Pd}−.()[\]/\s]+/gu, ' ')
      .trim()
      .replace(/^\+ /, '+')
  );
}

function hasDiallableLength(phone: string): boolean {
  const digits = phone.replace(/\D/g, '').length;
  return phone === '' || (digits >= min && digits <= max);
}

export const optionalPhone = z
  .string('Enter a phone number as text')
  .max(LIMITS.name, { error: 'This is too long for a phone number', abort: true })
  .overwrite(tidyPhone)
  .regex(/^\+?[\d ]*$/, { error: 'Use digits and spaces, with "+" only at the start', abort: true })
  .refine(hasDiallableLength, `A phone number has ${min} to ${max} digits`)
  .transform((phone) => phone || null)
  .nullable()
  .optional();
