import { foldForSearch, foldPhoneForSearch, phonesIn, readingsOf } from '@dispatch/domain';
import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';

type Text = string | null | undefined;

/** Folding can lengthen a name many times over, and an index entry or a cursor must stay short. */
const SORT_LENGTH = 120;

export function customerSearchColumns(customer: {
  name: string;
  addressText: string;
  phone?: Text;
  notes?: Text;
}): { sortName: string; search: string; addressSearch: string } {
  const name = foldForSearch(customer.name);
  const addressSearch = foldForSearch(customer.addressText);
  const phones = [customer, ...phonesIn(customer.notes ?? '')].flatMap(({ phone }) =>
    phone ? foldPhoneForSearch(phone) : [],
  );
  return {
    sortName: [...name].slice(0, SORT_LENGTH).join(''),
    search: [name, addressSearch, ...phones].join(' '),
    addressSearch,
  };
}

/**
 * The domain's `matchesSearch` for a column of folded text. `%` and `_` are plain text.
 * `elsewhere` gives the test for a word that a row may hold outside the column.
 */
export function containsWords(
  column: string,
  query: string,
  elsewhere?: (word: string) => Expression<SqlBool> | null,
): RawBuilder<SqlBool> {
  const readings = readingsOf(query).map((words) => {
    const tests = words
      // The longest word rules out the most rows.
      .sort((a, b) => b.length - a.length)
      .map((word) => {
        const pattern = `%${word.replace(/[\\%_]/g, '\\$&')}%`;
        const inColumn = sql`${sql.ref(column)} like ${pattern} escape '\\'`;
        const other = elsewhere?.(word);
        return other ? sql`(${other} or ${inColumn})` : inColumn;
      });
    return sql.join(tests, sql` and `);
  });
  return sql`(${sql.join(readings, sql` or `)})`;
}
