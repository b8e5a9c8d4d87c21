import type { ImportField } from '@dispatch/domain';
import { addressRankOf } from './headers';

export interface Column {
  header: string;
  field: ImportField;
}

const NO_VALUE =
  /^(?:[\p{Pd}_.?/\s]*|n\/a|n\.a\.?|na|nan|null|nil|none|\(?(?:blank|empty|none)\)?|unknown|undefined|tbd|k\. ?a\.|\\n|#(?:n\/a|value!|ref!|name\?|div\/0!|null!|num!))$/iu;
/** Spelled so, these are people's names and towns. */
const NAME_LIKE_NO_VALUE = /^(?:Na|Nan|Nil|Null)$/;
const NAME_FIELDS: ImportField[] = ['name', 'firstName', 'lastName', 'contact', 'town'];
const DIGIT_FIELDS: ImportField[] = ['phone', 'postcode', 'houseNumber'];
const ADDRESS_FIELDS: ImportField[] = [
  'street',
  'houseNumber',
  'town',
  'region',
  'postcode',
  'country',
  'fullAddress',
];

/** A cell without what spreadsheets and their users add: placeholders, and wrappers for digits. */
export function tidyCell(cell: string, field: ImportField): string {
  const text = cell
    .replace(/^\s*="(.*)"\s*$|^'(?=[=+\d(-])|[\u200b\u2060\ufeff]/gs, '$1')
    .replace(/\r\n?/g, '\n')
    .trim();
  if (NO_VALUE.test(text) && !(NAME_FIELDS.includes(field) && NAME_LIKE_NO_VALUE.test(text)))
    return '';
  if (field === 'notes') return text;
  // A program that took the column for numbers writes 5550100 as 5550100.0.
  if (DIGIT_FIELDS.includes(field) && /^\+?\d+[.,]0$/.test(text)) return text.slice(0, -2);
  if (!/[^\S ]| {2}/.test(text)) return text;
  const lineBreak = ADDRESS_FIELDS.includes(field) ? ', ' : field === 'phone' ? ' / ' : ' ';
  return text
    .split('\n')
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join(lineBreak)
    .replace(/,, /g, ', ');
}

/** Makes the function that joins a row's address. Of several, the best with a street is taken. */
export function addressReader(columns: Column[]): (cells: string[]) => string {
  const parts = columns
    .map(({ field, header }, index) => ({ field, index, rank: addressRankOf(header) }))
    .filter(({ field }) => ADDRESS_FIELDS.includes(field));
  const streets = parts.filter(({ field }) => field === 'street' || field === 'fullAddress');
  const ranksWithStreet = new Set(streets.map(({ rank }) => rank));
  const indexOf = (field: ImportField): number => columns.findIndex((c) => c.field === field);
  const isNumberFirst = indexOf('houseNumber') < indexOf('street');

  return (cells) => {
    const best = Math.min(...streets.filter(({ index }) => cells[index]).map(({ rank }) => rank));
    const own = parts.filter(
      ({ rank, index }) =>
        cells[index] && (rank === best || !ranksWithStreet.has(rank) || best === Infinity),
    );
    const values = (wanted: ImportField): string[] =>
      own
        .filter(({ field }) => field === wanted)
        .sort((a, b) => Number(b.rank === best) - Number(a.rank === best))
        .map(({ index }) => cells[index] ?? '');
    const [whole] = values('fullAddress');
    if (whole) return whole;

    const [street = '', ...lines] = values('street');
    const [number = ''] = values('houseNumber');
    const firstLine = (isNumberFirst ? `${number} ${street}` : `${street} ${number}`).trim();
    const rest = (['town', 'region', 'postcode', 'country'] as const).map(
      (f) => values(f)[0] ?? '',
    );
    const pieces = [firstLine, ...lines, ...rest].flatMap((piece) => piece.split(', '));
    return [...new Set(pieces.filter(Boolean))].join(', ');
  };
}
