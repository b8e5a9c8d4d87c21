import { withPlainDigits } from './digits';

/**
 * The form in which text is both indexed and searched: no case in any script, no accents.
 * Upper-casing first makes "ß" meet "ss", "ς" meet "σ" and "ı" meet "i".
 */
export function foldForSearch(text: string): string {
  return withPlainDigits(text.normalize('NFKD'))
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .replace(/ς/g, 'σ')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}
