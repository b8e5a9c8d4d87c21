import { inSentence, matchesSearch } from '@dispatch/domain';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { SearchField } from '@/components/forms/text-field';
import { fonts } from '@/theme';
import { useSearch } from './use-search';

const SEARCH_FROM = 9;
/** A sheet draws all its rows at once, so the rest are left to the search. */
const MOST_SHOWN = 40;

/** Narrows a sheet's list of people, once it is too long to take in at a glance. */
export function useNameSearch<Person extends { name: string }>(
  people: Person[] = [],
): { searchField: ReactElement | null; matches: Person[] } {
  const { q, field } = useSearch();
  if (people.length < SEARCH_FROM) return { searchField: null, matches: people };

  const matches = people.filter(({ name }) => !q || matchesSearch(name, q));
  return {
    searchField: (
      <>
        <SearchField label={`Search ${people.length} technicians`} {...field} />
        {matches.length === 0 && (
          <Text role="status" style={fonts.body}>
            {`No technician matches “${inSentence(q)}”. Try fewer letters.`}
          </Text>
        )}
      </>
    ),
    matches: matches.slice(0, MOST_SHOWN),
  };
}
