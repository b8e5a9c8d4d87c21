import { LIMITS } from '@dispatch/domain';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SearchField } from '@/components/forms/text-field';
import { useDebounced } from '@/components/use-debounced';
import { colors, sizes } from '@/theme';

interface Props {
  label: string;
  /** The words in the address. */
  q: string | undefined;
  onSearch: (q: string | undefined) => void;
}

export function HeaderSearch({ label, q = '', onSearch }: Props): ReactElement {
  const [text, setText] = useState(q);
  const typed = useDebounced(text.trim());
  const search = useEffectEvent(() => typed !== q && onSearch(typed || undefined));
  useEffect(() => void search(), [typed]);

  // The address also changes by itself, as with the browser's Back.
  const [lastQ, setLastQ] = useState(q);
  if (q !== lastQ) {
    setLastQ(q);
    if (q !== typed) setText(q);
  }

  return (
    <SearchField
      label={label}
      value={text}
      onChangeText={setText}
      maxLength={LIMITS.search}
      placeholderTextColor={colors.darkMuted}
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: sizes.touch,
    paddingVertical: 0,
    borderColor: colors.darkBorder,
    backgroundColor: colors.darkField,
    color: colors.onDark,
  },
});
