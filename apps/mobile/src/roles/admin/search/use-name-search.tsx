import { foldForSearch } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { SearchField } from '@/components/forms/text-field';
import { useSearch } from './use-search';

const SEARCH_FROM = 9;
/** A sheet draws all its rows at once, so the rest are left to the search. */
const MOST_SHOWN = 40;

/** Narrows a sheet's list of people, once it is too long to take in at a glance. */
export function useNameSearch<Person extends { name: string }>(
  people: Person[] = [],
): { searchField: ReactElement | null; matches: Person[] } {
  const { q, field } = useSearch();
  const wanted = foldForSearch(q);
  return {
    searchField:
      people.length >= SEARCH_FROM ? (
        <SearchField label={`Search ${people.length} technicians`} {...field} />
      ) : null,
    matches: people
      .filter(({ name }) => !wanted || foldForSearch(name).includes(wanted))
      .slice(0, MOST_SHOWN),
  };
}
