import { foldForSearch, type ImportField } from '@dispatch/domain';
import { HEADER_NAMES } from './header-names';
import { HEADER_SEARCH_ROWS, type Row } from './table';

/** Kinds of address, from the one where the machines most likely are. '' is one with no kind. */
const ADDRESS_KINDS = [
  /^(service|site|property|job|visit)$/,
  /^(shipping|ship|delivery|sa)$/,
  /^$/,
  /^(business|work|office)$/,
  /^home$/,
  /^(billing|bill|invoice|mailing|po|other)$/,
];
/** Words before a header's name that say only whose it is. */
const OWNER =
  /^(customers?|clients?|contact|company|primary|main|secondary|machine|equipment|asset|address|to)$/;
const FILLER = /^(\d+|value|s|optional|required)$/;
const LONGEST_HEADER = 80;

export const MACHINE_FIELDS: ImportField[] = ['brand', 'model', 'serial', 'machineNotes'];

export function wordsOf(header: string): string[] {
  const spaced = header.replace(/([a-z])([A-Z\d])|([A-Z])([A-Z][a-z])/g, '$1$3 $2$4');
  return foldForSearch(spaced).match(/[\p{L}\p{M}]+|\d+/gu) ?? [];
}

const FIELD_BY_NAME = new Map(
  Object.entries(HEADER_NAMES).flatMap(([field, names]) =>
    names.split(',').map((name) => [wordsOf(name).join(''), field as ImportField] as const),
  ),
);

const kindOf = (word: string): number => ADDRESS_KINDS.findIndex((kind) => kind.test(word));

export const isAboutMachine = (header: string): boolean =>
  /^(machine|equipment|asset)$/.test(wordsOf(header)[0] ?? '');

/** 'skip' for a header that is not known. */
export function fieldNamedBy(header: string): ImportField {
  if (header.length > LONGEST_HEADER) return 'skip';
  const words = wordsOf(header.replace(/(?<=\S)\s*[([].*[)\]]/, '')).filter(
    (word) => !FILLER.test(word),
  );
  for (const [index, word] of words.entries()) {
    const field = FIELD_BY_NAME.get(words.slice(index).join(''));
    // "Machine name" and "Billing name" are not the customer's name.
    if (field === 'name' && index > 0 && !/^(customer|client)/.test(words[0] ?? ''))
      return isAboutMachine(header) ? 'brand' : 'skip';
    if (index > 0 && isAboutMachine(header) && !MACHINE_FIELDS.includes(field ?? 'brand')) break;
    if (field) return field;
    if (!OWNER.test(word) && kindOf(word) < 0) break;
  }
  return 'skip';
}

/** Columns of one address have the same rank. A lower one is the likelier place of a visit. */
export function addressRankOf(header: string): number {
  const words = wordsOf(header);
  const kind = words.map(kindOf).find((index) => index >= 0) ?? kindOf('');
  // "Address 2 - City" belongs to a second address, but "Address 2" is the first one's next line.
  const nth = words[0] === 'address' && words.length > 2 ? Number(words[1]) || 1 : 1;
  return kind * 100 + nth;
}

/** The first row that names the most fields, if any names one. */
export function findHeader(rows: Row[]): { row: Row; score: number } | null {
  let best: { row: Row; score: number } | null = null;
  for (const row of rows.slice(0, HEADER_SEARCH_ROWS)) {
    const fields = new Set(row.cells.map(fieldNamedBy).filter((field) => field !== 'skip'));
    if (fields.size > (best?.score ?? 0)) best = { row, score: fields.size };
  }
  return best;
}

/** A row that names only one field could as well be a title. */
export const hasHeader = (rows: Row[]): boolean => (findHeader(rows)?.score ?? 0) > 1;

/** The 2 of "Serial 2". */
export function numberIn(header: string): number | undefined {
  return Number(wordsOf(header).find((word) => /^\d+$/.test(word))) || undefined;
}

/** The columns that say what kind another is, as "Phone 1 - Label" does for "Phone 1 - Value". */
export function labelColumnsOf(headers: string[], header: string): number[] {
  const subject = wordsOf(header).slice(0, 2).join();
  return headers.flatMap((other, index) => {
    const words = wordsOf(other);
    const isLabel = words.length === 3 && /^(label|type|billing)$/.test(words[2] ?? '');
    return isLabel && words.slice(0, 2).join() === subject ? index : [];
  });
}
