import type { ImportField } from '@dispatch/domain';
import type { CellDetails } from './table';

export interface Column {
  header: string;
  field: ImportField;
  /** It goes to the notes only because nobody knows what it holds. */
  isUnknown: boolean;
}

const NO_VALUE =
  /^(?:[\p{Pd}_.?/\s]*|n\/a|n\.a\.?|na|nan|null|nil|none|\(?(?:blank|empty|none)\)?|unknown|undefined|tbd|k\. ?a\.|\\n|#(?:n\/a|value!|ref!|name\?|div\/0!|null!|num!))$/iu;
/** Spelled so, these are people's names and towns. */
const NAME_LIKE_NO_VALUE = /^(?:Na|Nan|Nil|Null)$/;
const NAME_FIELDS: ImportField[] = ['name', 'firstName', 'lastName', 'contact', 'town'];
const DIGIT_FIELDS: ImportField[] = ['phone', 'postcode', 'houseNumber', 'serial', 'customerId'];
const AMOUNT = /^[1-9]\d*(,\d{3})*(\.0+)?$/;
const MONTH = 'jan|feb|m[aä]r|mrz|apr|ma[iy]|jun|jul|aug|sep|o[ck]t|nov|de[cz]';
const DAY_AND_MONTH = new RegExp(`^(\\d\\d?(-|\\. )(${MONTH})|(${MONTH})-\\d\\d)$`, 'i');
export const ADDRESS_FIELDS: ImportField[] = [
  'street',
  'houseNumber',
  'addressExtra',
  'town',
  'region',
  'postcode',
  'country',
  'fullAddress',
];

/** A cell without what spreadsheets and their users add: placeholders, and wrappers for digits. */
export function tidyCell(cell: string, field: ImportField, details?: CellDetails): string {
  // A format for amounts shows the postcode 1067 as 1,067.00.
  if (DIGIT_FIELDS.includes(field) && details?.number && AMOUNT.test(cell.trim()))
    return String(details.number);
  const text = cell
    .replace(/^\s*="(.*)"\s*$|^'(?=[=+\d(-])|[\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/gs, '$1')
    .replace(/\r\n?/g, '\n')
    .trim();
  if (NO_VALUE.test(text) && !(NAME_FIELDS.includes(field) && NAME_LIKE_NO_VALUE.test(text)))
    return '';
  if (field === 'notes' || field === 'machineNotes') return text;
  // A program that took the column for numbers writes 5550100 as 5550100.0.
  if (DIGIT_FIELDS.includes(field) && /^\+?\d+[.,]0$/.test(text)) return text.slice(0, -2);
  if (field === 'houseNumber' && /^\d\d?[\s,.]\d{3}$/.test(text)) return text.replace(/\D/, '');
  if (!/[^\S ]| {2}/.test(text)) return text;
  const lineBreak = ADDRESS_FIELDS.includes(field) ? ', ' : field === 'phone' ? '; ' : ' ';
  return text
    .split('\n')
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join(lineBreak)
    .replace(/,, /g, ', ');
}

/** Why a cell that should hold a number or a code no longer does, if a spreadsheet has changed it. */
export function damageOf(
  text: string,
  field: ImportField,
  details: CellDetails | undefined,
): 'number_cut' | 'became_date' | undefined {
  if (!DIGIT_FIELDS.includes(field) && field !== 'model') return undefined;
  if (/^\d([.,]\d+)?E\+\d+$/i.test(text)) return 'number_cut';
  return details?.isDate || DAY_AND_MONTH.test(text) ? 'became_date' : undefined;
}
