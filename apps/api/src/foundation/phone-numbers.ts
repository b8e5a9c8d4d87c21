import { LIMITS, phonesIn } from '@dispatch/domain';
import { isSupportedCountry, isValidPhoneNumber } from 'libphonenumber-js/max';

// The numbering plans are too large for a technician's download, so only the server has them.

/** False when a whole number of its country is followed by more digits. Unknown numbers pass. */
export function isOneNumber(phone: string, country: string | null): boolean {
  const home = country && isSupportedCountry(country) ? country : undefined;
  if (isValidPhoneNumber(phone, home)) return true;
  const starts = [...phone.matchAll(/ /g)].map(({ index }) => phone.slice(0, index));
  return !starts.some((start) => phonesIn(start).length > 0 && isValidPhoneNumber(start, home));
}

/** The first readable number of a text, and whatever else it says: more numbers, an extension. */
export function readPhone(
  text: string,
  country: string | null,
): { phone: string | null; rest: string } {
  const [first] = phonesIn(text, (phone) => isOneNumber(phone, country));
  const around = first ? [text.slice(0, first.start), text.slice(first.end)] : [text];
  const rest = around.map((part) => part.replace(/^[\s,;/|&-]+|[\s,;/|&-]+$/g, '')).join(' ');
  return { phone: first?.phone ?? null, rest: rest.trim() };
}

type Phone = string | null | undefined;

/** The shortest phone number, less a leading zero. */
const FEWEST_DIGITS = LIMITS.phoneDigits.min - 1;

/** Without leading zeros, a number's national form is the end of its international one. */
const digitsOf = (phone: Phone): string => (phone ?? '').replace(/\D/g, '').replace(/^0+/, '');

/** The last digits, which every form of a number has. Empty for one that is too short. */
export function phoneKey(phone: Phone): string {
  const digits = digitsOf(phone);
  return digits.length < FEWEST_DIGITS ? '' : digits.slice(-FEWEST_DIGITS);
}

export function isSamePhone(a: Phone, b: Phone): boolean {
  const [first, second] = [digitsOf(a), digitsOf(b)];
  return !!phoneKey(a) && !!phoneKey(b) && (first.endsWith(second) || second.endsWith(first));
}
