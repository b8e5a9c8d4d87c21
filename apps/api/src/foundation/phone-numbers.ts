import { phonesIn } from '@dispatch/domain';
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
