import { customerSearchText, foldForSearch, readingsOf } from '@dispatch/domain';
import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';

/** Folding can lengthen a name many times over, and an index entry or a cursor must stay short. */
const SORT_LENGTH = 120;

export function customerSearchColumns(customer: Parameters<typeof customerSearchText>[0]): {
  sortName: string;
  search: string;
  addressSearch: string;
} {
  return {
    sortName: [...foldForSearch(customer.name)].slice(0, SORT_LENGTH).join(''),
    search: customerSearchText(customer),
    addressSearch: foldForSearch(customer.addressText),
  };
}

/** `%` and `_` are plain text. */
export function containsWord(text: Expression<unknown>, word: string): RawBuilder<SqlBool> {
  return sql`${text} like ${`%${word.replace(/[\\%_]/g, '\\$&')}%`} escape '\\'`;
}

/**
 * The domain's `matchesSearch` for a column of folded text. `elsewhere` has, for a word, the tests
 * by which a row may hold it outside the column.
 */
export function containsWords(
  column: string,
  query: string,
  elsewhere?: Map<string, Expression<SqlBool>[]>,
): RawBuilder<SqlBool> {
  const readings = readingsOf(query).map((words) => {
    const tests = words
      // The longest word rules out the most rows.
      .sort((a, b) => b.length - a.length)
      .map((word) => [...(elsewhere?.get(word) ?? []), containsWord(sql.ref(column), word)])
      .map((places) => sql`(${sql.join(places, sql` or `)})`);
    return sql.join(tests, sql` and `);
  });
  return sql`(${sql.join(readings, sql` or `)})`;
}
