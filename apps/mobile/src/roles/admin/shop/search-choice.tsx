import { matchesSearch } from '@dispatch/domain';
import { type ReactElement, useState } from 'react';
import { Field } from '@/components/forms/field';
import { SearchField } from '@/components/forms/text-field';
import { Option } from '@/components/lists/option';

const MOST_SHOWN = 5;

interface Props {
  label: string;
  hint: string;
  error?: string;
  /** By value, the likeliest first. */
  choices: Record<string, string>;
  value: string | null | undefined;
  onChange: (value: string) => void;
}

/** One of hundreds, found by typing. */
export function SearchChoice({
  label,
  hint,
  error,
  choices,
  value,
  onChange,
}: Props): ReactElement {
  // Null while the list is closed.
  const [search, setSearch] = useState<string | null>(null);
  const chosen = value ? (choices[value] ?? value) : 'Choose';
  if (search === null) {
    return (
      <Field label={label} hint={hint} error={error}>
        <Option
          title={chosen}
          label={`${label}: ${chosen}`}
          icon="expand-more"
          onPress={() => setSearch('')}
        />
      </Field>
    );
  }
  const matches = Object.entries(choices).filter(([, name]) => matchesSearch(name, search));
  return (
    <Field
      label={label}
      hint={matches.length === 0 ? 'Nothing matches. Try other words.' : undefined}
    >
      <SearchField
        autoFocus
        label={`Search for a ${label.toLowerCase()}`}
        value={search}
        onChangeText={setSearch}
      />
      {matches.slice(0, MOST_SHOWN).map(([choice, name]) => (
        <Option
          key={choice}
          title={name}
          isSelected={choice === value}
          onPress={() => {
            onChange(choice);
            setSearch(null);
          }}
        />
      ))}
    </Field>
  );
}
