import { LIMITS } from '@dispatch/domain';
import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 150;

interface Search {
  /** What to ask the server for: the text, once the typing pauses. */
  q: string;
  field: { value: string; onChangeText: (text: string) => void; maxLength: number };
}

export function useSearch(initial = ''): Search {
  const [value, onChangeText] = useState(initial);
  const [q, setQ] = useState(initial);

  useEffect(() => {
    const timer = setTimeout(() => setQ(value.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);

  return { q, field: { value, onChangeText, maxLength: LIMITS.search } };
}
