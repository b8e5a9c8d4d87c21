import { LIMITS } from '@dispatch/domain';
import { useState } from 'react';
import { useDebounced } from '@/components/use-debounced';

interface Search {
  /** What to ask the server for: the text, once the typing pauses. */
  q: string;
  field: { value: string; onChangeText: (text: string) => void; maxLength: number };
}

export function useSearch(): Search {
  const [value, onChangeText] = useState('');
  const q = useDebounced(value.trim());
  return { q, field: { value, onChangeText, maxLength: LIMITS.search } };
}
