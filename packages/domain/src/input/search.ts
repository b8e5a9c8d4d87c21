import { withPlainDigits } from './digits';

/** What Unicode does not decompose, and the apostrophes that phones put in. */
const PLAIN: Record<string, string> = { ς: 'σ', ł: 'l', ø: 'o', đ: 'd', '‘': "'", '’': "'" };

/**
 * The form in which text is both indexed and searched: no case in any script, no accents.
 * Upper-casing first makes "ß" meet "ss", "ς" meet "σ" and "ı" meet "i".
 */
export function foldForSearch(text: string): string {
  return withPlainDigits(text.normalize('NFKD'))
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .replace(/[ςłøđ‘’]/g, (letter) => PLAIN[letter] ?? letter)
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}
