import { foldForSearch } from '@dispatch/domain';
import { type RawBuilder, sql, type SqlBool } from 'kysely';

/** What goes into a `search` column. */
export function searchText(...parts: (string | null | undefined)[]): string {
  return foldForSearch(parts.filter(Boolean).join(' '));
}

/** True where the column holds every word of the query. `%` and `_` are plain text; a word's closing comma or full stop is not. */
export function containsWords(column: string, query: string): RawBuilder<SqlBool> {
  const words = [
    ...new Set((foldForSearch(query).replace(/(?<=\S)[,.;]+(?= |$)/g, '') || query).split(' ')),
  ];
  const tests = words
    // The longest word rules out the most rows.
    .sort((a, b) => b.length - a.length)
    .map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`)
    .map((pattern) => sql`${sql.ref(column)} like ${pattern} escape '\\'`);
  return sql`(${sql.join(tests, sql` and `)})`;
}
