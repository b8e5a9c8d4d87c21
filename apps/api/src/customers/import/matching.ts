import { foldForSearch, LIMITS, type NewMachine } from '@dispatch/domain';
import { addressKey } from '../address';

type Text = string | null | undefined;

export const SAME_PLACE_M = 100;

export const compact = (text: Text): string => foldForSearch(text ?? '').replace(/[\s\p{P}]/gu, '');

/** Without leading zeros, a number's national form is the end of its international one. */
const digitsOf = (phone: Text): string => (phone ?? '').replace(/\D/g, '').replace(/^0+/, '');

export const phoneKey = (phone: Text): string => digitsOf(phone).slice(1 - LIMITS.phoneDigits.min);

export function isSamePhone(a: Text, b: Text): boolean {
  const [first, second] = [digitsOf(a), digitsOf(b)];
  return !!first && !!second && (first.endsWith(second) || second.endsWith(first));
}

/** Equal for one customer: the same name at the same address, in any case and punctuation. */
export function customerKey(customer: { name: string; addressText: string }): string {
  return `${compact(customer.name) || customer.name}\n${addressKey(customer.addressText)}`;
}

/** Equal for machines that cannot be told apart. A customer may own several such. */
export function machineKey({ brand, model, serial }: Omit<NewMachine, 'notes'>): string {
  return `${compact(brand)}${compact(model)}\n${compact(serial)}`;
}
