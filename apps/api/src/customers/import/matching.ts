import { foldForSearch, type NewMachine } from '@dispatch/domain';
import { addressKey } from '../address';

export const SAME_PLACE_M = 100;

export const compact = (text: string | null | undefined): string =>
  foldForSearch(text ?? '').replace(/[\s\p{P}]/gu, '');

/** Equal for one customer: the same name at the same address, in any case and punctuation. */
export function customerKey(customer: { name: string; addressText: string }): string {
  return `${compact(customer.name) || customer.name}\n${addressKey(customer.addressText)}`;
}

/** Equal for machines that cannot be told apart. A customer may own several such. */
export function machineKey({ brand, model, serial }: Omit<NewMachine, 'notes'>): string {
  return `${compact(brand)}${compact(model)}\n${compact(serial)}`;
}
