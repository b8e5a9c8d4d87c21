import type { ImportField } from '@dispatch/domain';
import { ADDRESS_FIELDS } from './cells';
import { addressRankOf, labelColumnsOf, wordsOf } from './headers';
import { type IndexedColumn, noteOf, type RowCells, markUsed } from './row-cells';

/** How Google's contacts put several values into one cell. */
const SEVERAL = /,? ?:::,? ?/;
const FOR_POST = /^(p\.? ?o\.? box|postfach|postbus|b\.?p\.? \d)/i;
const IS_BILLING = /^\W*(true|yes|1|billing|mailing)\W*$/i;
const STREET_FIELDS: ImportField[] = ['street', 'fullAddress'];

type Part = [field: ImportField, text: string];

function joinAddress(parts: Part[], isNumberFirst: boolean): string {
  const all = (...fields: ImportField[]): string[] =>
    fields.flatMap((wanted) => parts.filter(([field]) => field === wanted).map(([, text]) => text));
  const [street = '', ...lines] = all('street');
  const number = all('houseNumber').join(' ');
  const firstLine = (isNumberFirst ? `${number} ${street}` : `${street} ${number}`).trim();
  const pieces = [
    firstLine,
    ...lines,
    ...all('addressExtra', 'town', 'region', 'postcode', 'country'),
  ];

  const [whole = '', ...more] = all('fullAddress');
  const said = new Set(wordsOf(whole));
  const unsaid = [...more, ...pieces].filter(
    (piece) => !whole || wordsOf(piece).some((word) => !said.has(word)),
  );
  const joined = [whole, ...unsaid].flatMap((piece) => piece.split(', '));
  return [...new Set(joined.filter(Boolean))].join(', ');
}

/** Makes the function that reads the likeliest place of a visit. Other addresses go to the notes. */
export function addressReader(columns: IndexedColumn[]): (row: RowCells) => string {
  const headers = columns.map(({ header }) => header);
  const ranks = headers.map(addressRankOf);
  const labels = headers.map((header) => labelColumnsOf(headers, header));
  const streets = columns.filter(({ field }) => STREET_FIELDS.includes(field));
  const ranksWithStreet = new Set(streets.map(({ index }) => ranks[index]));
  const indexOf = (field: ImportField): number => columns.findIndex((c) => c.field === field);
  const isNumberFirst = indexOf('houseNumber') < indexOf('street');

  return (row) => {
    const cells = row.of(...ADDRESS_FIELDS);
    const rankOf = ({ column }: (typeof cells)[number]): number => ranks[column.index] ?? 0;
    const isForPost = ({ column, text }: (typeof cells)[number]): number =>
      Number(FOR_POST.test(text) || IS_BILLING.test(row.textAt(labels[column.index] ?? [])));
    // One street cell stands for each address, the best first.
    const leads = row
      .of(...STREET_FIELDS)
      .filter((cell, at, all) => all.findIndex((other) => rankOf(other) === rankOf(cell)) === at)
      .sort((a, b) => isForPost(a) - isForPost(b) || rankOf(a) - rankOf(b));

    const addresses = (leads.length > 0 ? leads : cells.slice(0, 1)).flatMap((lead, at) => {
      const own = cells.filter((cell) => leads.length === 0 || rankOf(cell) === rankOf(lead));
      // A column of a kind that has no street, such as a plain "Town", completes the first address.
      const shared = cells.filter(
        (cell) =>
          at === 0 &&
          !ranksWithStreet.has(rankOf(cell)) &&
          !own.some(({ column }) => column.field === cell.column.field),
      );
      markUsed(...own, ...shared);
      const split = [...own, ...shared].map(({ column, text }) => ({
        field: column.field,
        texts: text.split(SEVERAL),
      }));
      const count = Math.max(...split.map(({ texts }) => texts.length));
      return Array.from({ length: count }, (_, nth) => ({
        column: lead.column,
        text: joinAddress(
          split.map(({ field, texts }) => [field, texts[nth] ?? '']),
          isNumberFirst,
        ),
      }));
    });
    const [first, ...others] = addresses.filter(({ text }) => text);
    row.notes.push(...others.filter(({ text }) => text !== first?.text).map(noteOf));
    return first?.text ?? '';
  };
}
